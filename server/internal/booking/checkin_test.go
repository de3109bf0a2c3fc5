package booking_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
	"alcove/server/internal/booking"
	"alcove/server/internal/model"
)

func TestCheckIn_ChecksWindow(t *testing.T) {
	expectedErrorsByTime := map[string]error{
		"08:44": booking.ErrCheckInNotOpen,
		"08:45": nil,
		"09:14": nil,
		"09:15": booking.ErrReleased,
		"09:21": booking.ErrReleased,
	}
	for localTime, expectedError := range expectedErrorsByTime {
		t.Run(localTime, func(t *testing.T) {
			fixture := apptest.NewFixture(t)
			created := fixture.BookRoom(fixture.Employee, fixture.CreateRoom(), "09:00", "10:00")
			fixture.SetTime(localTime)

			_, err := fixture.Bookings.CheckIn(t.Context(), fixture.Employee, created.ID)

			assert.ErrorIs(t, err, expectedError)
		})
	}
}

func TestCheckIn_ChangesNothingWhenRepeated(t *testing.T) {
	fixture := apptest.NewFixture(t)
	meeting := fixture.StartMeeting(fixture.Employee, fixture.CreateRoom(), "09:00", "10:00")
	fixture.SetTime("09:30")

	actual, err := fixture.Bookings.CheckIn(t.Context(), fixture.Employee, meeting.ID)

	require.NoError(t, err)
	assert.Equal(t, meeting, actual)
}

func TestCreateBooking_RefusesCheckInBeforeWindow(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := fixture.NewRoomInput(fixture.CreateRoom(), "10:00", "11:00")
	input.CheckIn = true

	_, err := fixture.Bookings.CreateBooking(t.Context(), fixture.Employee, input)

	assert.ErrorIs(t, err, booking.ErrCheckInNotOpen)
}

func TestCreateBooking_TakesOverdueSpaceBeforeReleaseJobRuns(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	fixture.BookRoom(fixture.Employee, room, "09:00", "10:00")
	fixture.SetTime("09:21")

	_, err := fixture.Bookings.CreateBooking(t.Context(), fixture.Manager, fixture.NewRoomInput(room, "09:21", "10:00"))

	assert.NoError(t, err)
}

func TestReleaseOverdueBookings_StoresRelease(t *testing.T) {
	fixture := apptest.NewFixture(t)
	created := fixture.BookRoom(fixture.Employee, fixture.CreateRoom(), "09:00", "10:00")
	fixture.SetTime("09:15")

	require.NoError(t, fixture.Bookings.ReleaseOverdueBookings(t.Context()))

	fixture.SetTime("09:00")
	assert.Equal(t, model.BookingReleased, fixture.GetBooking(fixture.Employee, created.ID).Status)
}

func TestReleaseOverdueBookings_KeepsCheckedInBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	meeting := fixture.StartMeeting(fixture.Employee, fixture.CreateRoom(), "09:00", "10:00")
	fixture.SetTime("09:30")

	require.NoError(t, fixture.Bookings.ReleaseOverdueBookings(t.Context()))

	assert.Equal(t, model.BookingCheckedIn, fixture.GetBooking(fixture.Employee, meeting.ID).Status)
}

func TestGetBooking_ChecksOutAtEnd(t *testing.T) {
	fixture := apptest.NewFixture(t)
	meeting := fixture.StartMeeting(fixture.Employee, fixture.CreateRoom(), "09:00", "10:00")

	fixture.SetTime("10:00")

	assert.Equal(t, model.BookingCheckedOut, fixture.GetBooking(fixture.Employee, meeting.ID).Status)
}

func TestCheckOut_RoundsEndUpToMinute(t *testing.T) {
	fixture := apptest.NewFixture(t)
	meeting := fixture.StartMeeting(fixture.Employee, fixture.CreateRoom(), "09:00", "10:00")
	fixture.Clock.Set(fixture.ParseTime("09:20").Add(time.Second))

	checkedOut, err := fixture.Bookings.CheckOut(t.Context(), fixture.Employee, meeting.ID)

	require.NoError(t, err)
	assert.Equal(t, fixture.ParseTime("09:21"), checkedOut.EndsAt)
}

func TestCheckOut_BeforeStartBlocksNothing(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	input := fixture.NewRoomInput(room, "08:10", "09:00")
	input.CheckIn = true
	created := fixture.CreateBooking(fixture.Employee, input)

	_, err := fixture.Bookings.CheckOut(t.Context(), fixture.Employee, created.ID)

	require.NoError(t, err)
	assert.Equal(t, model.BookingReserved, fixture.BookRoom(fixture.Manager, room, "08:00", "09:00").Status)
}

func TestCheckOut_RequiresCheckIn(t *testing.T) {
	fixture := apptest.NewFixture(t)
	created := fixture.BookRoom(fixture.Employee, fixture.CreateRoom(), "08:00", "09:00")

	_, err := fixture.Bookings.CheckOut(t.Context(), fixture.Employee, created.ID)

	assert.ErrorIs(t, err, booking.ErrNotCheckedIn)
}
