package booking_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/booking"
)

func TestCreateBooking_BooksWholeDayDeskAcrossClockChange(t *testing.T) {
	fixture := apptest.NewFixture(t)

	created := fixture.BookDay(fixture.Employee, fixture.CreateDesk(), "2027-03-28")

	assert.Equal(t, "2027-03-27T23:00:00Z", created.StartsAt.Format(time.RFC3339))
	assert.Equal(t, "2027-03-28T21:59:00Z", created.EndsAt.Format(time.RFC3339))
}

func TestCreateBooking_BooksDeskOnConsecutiveDaysWestOfUTC(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.SetTimezone("America/Los_Angeles")
	fixture.SetTime("2027-02-08 08:00")
	desk := fixture.CreateDesk()
	for _, date := range []string{"2027-02-08", "2027-02-09", "2027-02-10", "2027-02-11", "2027-02-12"} {
		fixture.BookDay(fixture.Employee, desk, date)
	}

	bookings, err := fixture.Bookings.ListBookings(t.Context(), fixture.Employee)

	require.NoError(t, err)
	require.Len(t, bookings, 5)
	assert.Equal(t, fixture.ParseTime("2027-02-12 00:00"), bookings[4].StartsAt)
}

func TestCreateBooking_StartsWholeDayDeskNowWhenForToday(t *testing.T) {
	fixture := apptest.NewFixture(t)

	created := fixture.BookDay(fixture.Employee, fixture.CreateDesk(), apptest.Today)

	assert.Equal(t, fixture.ParseTime("08:00"), created.StartsAt)
}

func TestCreateBooking_KeepsWholeDayCheckInOpenUntilAfterArrival(t *testing.T) {
	fixture := apptest.NewFixture(t)

	created := fixture.BookDay(fixture.Employee, fixture.CreateDesk(), "2027-02-10")

	assert.Equal(t, fixture.ParseTime("2027-02-10 00:00"), created.CheckInOpensAt)
	assert.Equal(t, fixture.ParseTime("2027-02-10 09:15"), created.CheckInClosesAt)
}

func TestCreateBooking_DefaultsArrivalToLastChoice(t *testing.T) {
	fixture := apptest.NewFixture(t)
	desk := fixture.CreateDesk()
	input := fixture.NewDayInput(desk, "2027-02-10")
	input.ArrivalAt = new(fixture.ParseTime("2027-02-10 07:30"))
	fixture.CreateBooking(fixture.Employee, input)

	created := fixture.BookDay(fixture.Employee, desk, "2027-02-11")

	assert.Equal(t, fixture.ParseTime("2027-02-11 07:30"), *created.ArrivalAt)
}

func TestCreateBooking_MovesPastArrivalToNow(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.SetTime("13:07")

	created := fixture.BookDay(fixture.Employee, fixture.CreateDesk(), apptest.Today)

	assert.Equal(t, fixture.ParseTime("13:07"), *created.ArrivalAt)
}

func TestCreateBooking_DoesNotKeepArrivingNowAsDefault(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.SetTime("13:07")

	fixture.BookDay(fixture.Employee, fixture.CreateDesk(), apptest.Today)

	assert.Equal(t, "09:00", fixture.GetUser(fixture.Employee).DefaultArrivalTime)
}

func TestCreateBooking_RefusesArrivalOnOtherDate(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := fixture.NewDayInput(fixture.CreateDesk(), "2027-02-10")
	input.ArrivalAt = new(fixture.ParseTime("2027-02-11 09:00"))

	_, err := fixture.Bookings.CreateBooking(t.Context(), fixture.Employee, input)

	assert.ErrorIs(t, err, apperror.InvalidRequest)
}

func TestCreateBooking_BooksDeskFromStartUntilLastMinute(t *testing.T) {
	fixture := apptest.NewFixture(t)

	created := fixture.CreateBooking(fixture.Employee, booking.CreateInput{
		SpaceID: fixture.CreateDesk().ID, Times: booking.Times{Start: new(fixture.ParseTime("13:00"))},
	})

	assert.Equal(t, fixture.ParseTime("23:59"), created.EndsAt)
}

func TestCreateBooking_RefusesDeskForYesterday(t *testing.T) {
	fixture := apptest.NewFixture(t)

	_, err := fixture.Bookings.CreateBooking(t.Context(), fixture.Employee, fixture.NewDayInput(fixture.CreateDesk(), "2027-02-08"))

	assert.ErrorIs(t, err, booking.ErrInPast)
}

func TestCreateBooking_RefusesTitleForDesk(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := fixture.NewDayInput(fixture.CreateDesk(), apptest.Today)
	input.Title = "Focus"

	_, err := fixture.Bookings.CreateBooking(t.Context(), fixture.Employee, input)

	assert.ErrorIs(t, err, apperror.InvalidRequest)
}

func TestCreateBooking_DetectsConflictLateOnLongestDay(t *testing.T) {
	fixture := apptest.NewFixture(t)
	desk := fixture.CreateDesk()
	held := fixture.BookDay(fixture.Manager, desk, "2027-10-31")

	_, err := fixture.Bookings.CreateBooking(t.Context(), fixture.Employee, booking.CreateInput{
		SpaceID: desk.ID, Times: booking.Times{Start: new(held.EndsAt.Add(-time.Minute))},
	})

	assert.ErrorIs(t, err, booking.ErrConflict)
}
