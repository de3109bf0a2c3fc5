package booking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/booking"
	"alcove/server/internal/model"
)

func TestCancelBooking_FreesSpace(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	created := fixture.BookRoom(fixture.Employee, room, "10:00", "11:00")

	_, err := fixture.Bookings.CancelBooking(t.Context(), fixture.Employee, created.ID)

	require.NoError(t, err)
	assert.Equal(t, model.BookingReserved, fixture.BookRoom(fixture.Manager, room, "10:00", "11:00").Status)
}

func TestCancelBooking_AllowsManager(t *testing.T) {
	fixture := apptest.NewFixture(t)
	created := fixture.BookRoom(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")

	_, err := fixture.Bookings.CancelBooking(t.Context(), fixture.Manager, created.ID)

	require.NoError(t, err)
	assert.Equal(t, model.BookingCancelled, fixture.GetBooking(fixture.Employee, created.ID).Status)
}

func TestCancelBooking_HidesBookingFromOtherEmployee(t *testing.T) {
	fixture := apptest.NewFixture(t)
	created := fixture.BookRoom(fixture.Manager, fixture.CreateRoom(), "10:00", "11:00")

	_, err := fixture.Bookings.CancelBooking(t.Context(), fixture.Employee, created.ID)

	assert.ErrorIs(t, err, apperror.NotFound)
}

func TestCancelBooking_RefusesEndedBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	meeting := fixture.StartMeeting(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")
	fixture.SetTime("11:00")

	_, err := fixture.Bookings.CancelBooking(t.Context(), fixture.Employee, meeting.ID)

	assert.ErrorIs(t, err, booking.ErrNotActive)
}
