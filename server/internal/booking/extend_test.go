package booking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
	"alcove/server/internal/booking"
	"alcove/server/internal/model"
)

func extendBooking(t *testing.T, fixture *apptest.Fixture, current model.Booking) (model.Booking, error) {
	t.Helper()
	return fixture.Bookings.ExtendBooking(t.Context(), fixture.Employee, current.ID, current.EndsAt)
}

func TestExtendBooking_Adds15Minutes(t *testing.T) {
	fixture := apptest.NewFixture(t)
	meeting := fixture.StartMeeting(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")

	_, err := extendBooking(t, fixture, meeting)

	require.NoError(t, err)
	assert.Equal(t, fixture.ParseTime("11:15"), fixture.GetBooking(fixture.Employee, meeting.ID).EndsAt)
}

func TestExtendBooking_RefusesWhenRoomIsBookedNext(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	meeting := fixture.StartMeeting(fixture.Employee, room, "10:00", "11:00")
	fixture.BookRoom(fixture.Manager, room, "11:14", "12:00")

	_, err := extendBooking(t, fixture, meeting)

	assert.ErrorIs(t, err, booking.ErrExtensionBlocked)
}

func TestExtendBooking_RefusesRetry(t *testing.T) {
	fixture := apptest.NewFixture(t)
	meeting := fixture.StartMeeting(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")
	_, err := extendBooking(t, fixture, meeting)
	require.NoError(t, err)

	_, err = extendBooking(t, fixture, meeting)

	assert.ErrorIs(t, err, booking.ErrVersionConflict)
}

func TestExtendBooking_RefusesFifthExtensionEvenAfterEdit(t *testing.T) {
	fixture := apptest.NewFixture(t)
	meeting := fixture.StartMeeting(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")
	var err error
	for range 4 {
		meeting, err = extendBooking(t, fixture, meeting)
		require.NoError(t, err)
	}
	meeting, err = updateTimes(t, fixture, meeting, booking.Times{End: new(fixture.ParseTime("11:00"))})
	require.NoError(t, err)

	_, err = extendBooking(t, fixture, meeting)

	assert.ErrorIs(t, err, booking.ErrExtensionLimit)
}

func TestExtendBooking_StaysWithin8Hours(t *testing.T) {
	fixture := apptest.NewFixture(t)
	meeting := fixture.StartMeeting(fixture.Employee, fixture.CreateRoom(), "10:00", "17:46")

	_, err := extendBooking(t, fixture, meeting)

	assert.ErrorIs(t, err, booking.ErrExtensionLimit)
}

func TestExtendBooking_RefusesBeforeStart(t *testing.T) {
	fixture := apptest.NewFixture(t)

	_, err := extendBooking(t, fixture, fixture.BookRoom(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00"))

	assert.ErrorIs(t, err, booking.ErrNotRunning)
}

func TestExtendBooking_RefusesDesk(t *testing.T) {
	fixture := apptest.NewFixture(t)

	_, err := extendBooking(t, fixture, fixture.BookDay(fixture.Employee, fixture.CreateDesk(), apptest.Today))

	assert.ErrorIs(t, err, booking.ErrNotRunning)
}
