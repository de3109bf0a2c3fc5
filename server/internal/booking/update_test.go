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

func updateTimes(t *testing.T, fixture *apptest.Fixture, current model.Booking, times booking.Times) (model.Booking, error) {
	t.Helper()
	return fixture.Bookings.UpdateBooking(t.Context(), fixture.Employee, current.ID, booking.UpdateInput{Version: current.Version, Times: times})
}

func TestUpdateBooking_StoresNewEndUnderNewVersion(t *testing.T) {
	fixture := apptest.NewFixture(t)
	created := fixture.BookRoom(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")

	_, err := updateTimes(t, fixture, created, booking.Times{End: new(fixture.ParseTime("11:30"))})

	require.NoError(t, err)
	stored := fixture.GetBooking(fixture.Employee, created.ID)
	assert.Equal(t, fixture.ParseTime("11:30"), stored.EndsAt)
	assert.Equal(t, created.Version+1, stored.Version)
}

func TestUpdateBooking_RefusesStaleVersion(t *testing.T) {
	fixture := apptest.NewFixture(t)
	created := fixture.BookRoom(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")
	_, err := updateTimes(t, fixture, created, booking.Times{End: new(fixture.ParseTime("11:30"))})
	require.NoError(t, err)

	_, err = updateTimes(t, fixture, created, booking.Times{End: new(fixture.ParseTime("12:00"))})

	assert.ErrorIs(t, err, booking.ErrVersionConflict)
}

func TestUpdateBooking_RefusesOverlap(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	created := fixture.BookRoom(fixture.Employee, room, "10:00", "11:00")
	fixture.BookRoom(fixture.Manager, room, "11:00", "12:00")

	_, err := updateTimes(t, fixture, created, booking.Times{End: new(fixture.ParseTime("11:01"))})

	assert.ErrorIs(t, err, booking.ErrConflict)
}

func TestUpdateBooking_KeepsUnchangedStartInPast(t *testing.T) {
	fixture := apptest.NewFixture(t)
	meeting := fixture.StartMeeting(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")
	fixture.SetTime("10:30")

	updated, err := updateTimes(t, fixture, meeting, booking.Times{Start: &meeting.StartsAt, End: new(fixture.ParseTime("12:00"))})

	require.NoError(t, err)
	assert.Equal(t, fixture.ParseTime("10:00"), updated.StartsAt)
}

func TestUpdateBooking_RefusesNewStartAfterCheckIn(t *testing.T) {
	fixture := apptest.NewFixture(t)
	meeting := fixture.StartMeeting(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")

	_, err := updateTimes(t, fixture, meeting, booking.Times{Start: new(fixture.ParseTime("10:15"))})

	assert.ErrorIs(t, err, booking.ErrStartLocked)
}

func TestUpdateBooking_PostponesReleaseWithLaterArrival(t *testing.T) {
	fixture := apptest.NewFixture(t)
	created := fixture.BookDay(fixture.Employee, fixture.CreateDesk(), apptest.Today)
	fixture.SetTime("09:10")

	updated, err := updateTimes(t, fixture, created, booking.Times{ArrivalAt: new(fixture.ParseTime("10:00"))})

	require.NoError(t, err)
	assert.Equal(t, created.StartsAt, updated.StartsAt)
	assert.Equal(t, fixture.ParseTime("10:15"), updated.CheckInClosesAt)
}

func TestUpdateBooking_KeepsArrivalTimeOnNewDate(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := fixture.NewDayInput(fixture.CreateDesk(), "2027-03-26")
	input.ArrivalAt = new(fixture.ParseTime("2027-03-26 07:30"))
	created := fixture.CreateBooking(fixture.Employee, input)

	updated, err := updateTimes(t, fixture, created, booking.Times{Date: new(fixture.ParseDate("2027-03-29"))})

	require.NoError(t, err)
	assert.Equal(t, fixture.ParseTime("2027-03-29 07:30"), *updated.ArrivalAt)
}

func TestUpdateBooking_TurnsWholeDayDeskIntoPartOfDay(t *testing.T) {
	fixture := apptest.NewFixture(t)
	created := fixture.BookDay(fixture.Employee, fixture.CreateDesk(), apptest.Today)

	_, err := updateTimes(t, fixture, created, booking.Times{Start: new(fixture.ParseTime("13:00"))})

	require.NoError(t, err)
	assert.Nil(t, fixture.GetBooking(fixture.Employee, created.ID).ArrivalAt)
}

func TestUpdateBooking_RefusesReleasedBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	created := fixture.BookRoom(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")
	fixture.SetTime("10:15")

	_, err := updateTimes(t, fixture, created, booking.Times{Start: new(fixture.ParseTime("10:30"))})

	assert.ErrorIs(t, err, booking.ErrReleased)
}

func TestUpdateBooking_RemovesTitle(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := fixture.NewRoomInput(fixture.CreateRoom(), "10:00", "11:00")
	input.Title = "Planning"
	created := fixture.CreateBooking(fixture.Employee, input)

	_, err := fixture.Bookings.UpdateBooking(t.Context(), fixture.Employee, created.ID, booking.UpdateInput{Version: 1, Title: new("")})

	require.NoError(t, err)
	assert.Empty(t, fixture.GetBooking(fixture.Employee, created.ID).Title)
}

func TestUpdateBooking_HidesBookingFromManager(t *testing.T) {
	fixture := apptest.NewFixture(t)
	created := fixture.BookRoom(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")

	_, err := fixture.Bookings.UpdateBooking(t.Context(), fixture.Manager, created.ID, booking.UpdateInput{Version: 1, Title: new("Mine")})

	assert.ErrorIs(t, err, apperror.NotFound)
}
