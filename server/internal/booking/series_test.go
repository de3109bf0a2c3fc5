package booking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/booking"
	"alcove/server/internal/model"
	"alcove/server/internal/visitor"
)

func createSeries(t *testing.T, fixture *apptest.Fixture, input booking.SeriesInput, items ...booking.CreateInput) []booking.SeriesResult {
	t.Helper()
	input.Items = items
	results, err := fixture.Bookings.CreateSeries(t.Context(), fixture.Employee, input)
	require.NoError(t, err)
	return results
}

// describeResults returns "date space" for each booking and "date code" for each refusal.
func describeResults(results []booking.SeriesResult) []string {
	descriptions := make([]string, len(results))
	for index, result := range results {
		if result.Refusal != nil {
			descriptions[index] = result.Day.String() + " " + result.Refusal.Name
		} else {
			descriptions[index] = result.Day.String() + " " + result.Booking.Space.Name
		}
	}
	return descriptions
}

func TestCreateSeries_KeepsLocalTimeAcrossClockChange(t *testing.T) {
	fixture := apptest.NewFixture(t)
	item := fixture.NewRoomInput(fixture.CreateRoom(), "2027-03-23 10:00", "2027-03-23 11:00")

	results := createSeries(t, fixture, booking.SeriesInput{WeekCount: 2}, item)

	assert.Equal(t, fixture.ParseTime("2027-03-30 10:00"), results[1].Booking.StartsAt)
	assert.Equal(t, fixture.ParseTime("2027-03-30 11:00"), results[1].Booking.EndsAt)
}

func TestCreateSeries_ReportsEveryDateInOrder(t *testing.T) {
	fixture := apptest.NewFixture(t)
	desk := fixture.CreateDesk()
	fixture.BookDay(fixture.Manager, desk, "2027-02-15")

	results := createSeries(t, fixture, booking.SeriesInput{WeekCount: 2},
		fixture.NewDayInput(desk, "2027-02-10"), fixture.NewDayInput(desk, "2027-02-08"))

	assert.Equal(t, []string{
		"2027-02-08 booking_in_past", "2027-02-10 Desk 2.11", "2027-02-15 booking_conflict", "2027-02-17 Desk 2.11",
	}, describeResults(results))
	assert.Len(t, listOwnBookingIDs(t, fixture), 2)
}

func TestCreateSeries_StoresNothingInDryRun(t *testing.T) {
	fixture := apptest.NewFixture(t)

	results := createSeries(t, fixture, booking.SeriesInput{DryRun: true}, fixture.NewDayInput(fixture.CreateDesk(), "2027-02-10"))

	assert.Equal(t, []string{"2027-02-10 Desk 2.11"}, describeResults(results))
	assert.Zero(t, fixture.CountRows("bookings"))
}

func TestCreateSeries_ReturnsFirstResultsForRetry(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := booking.SeriesInput{WeekCount: 3, IdempotencyKey: "key"}
	item := fixture.NewRoomInput(fixture.CreateRoom(), "10:00", "11:00")
	first := createSeries(t, fixture, input, item)

	second := createSeries(t, fixture, input, item)

	assert.Equal(t, first, second)
}

func TestCreateSeries_AddsDateThatSucceedsOnRetryToSameSeries(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	input, item := booking.SeriesInput{WeekCount: 2, IdempotencyKey: "key"}, fixture.NewRoomInput(room, "10:00", "11:00")
	conflicting := fixture.BookRoom(fixture.Manager, room, "10:00", "11:00")
	createSeries(t, fixture, input, item)
	fixture.UpdateColumn(&model.Booking{ID: conflicting.ID}, "status", model.BookingCancelled)

	results := createSeries(t, fixture, input, item)

	assert.Equal(t, results[1].Booking.SeriesID, results[0].Booking.SeriesID)
}

func TestCreateSeries_PreviewsNearestDeskInPlaceOfTakenOne(t *testing.T) {
	fixture := apptest.NewFixture(t)
	desk := fixture.CreateDesk()
	fixture.CreateSpace(model.SpaceDesk, "Far desk", func(space *model.Space) { space.X = 300 })
	fixture.CreateSpace(model.SpaceDesk, "Near desk", func(space *model.Space) { space.X = 30 })
	fixture.BookDay(fixture.Manager, desk, "2027-02-17")
	fixture.BookDay(fixture.Employee, desk, "2027-02-24")

	results := createSeries(t, fixture, booking.SeriesInput{WeekCount: 3, DryRun: true, ReplaceTakenDesks: true},
		fixture.NewDayInput(desk, "2027-02-10"))

	assert.Equal(t, []string{"2027-02-10 Desk 2.11", "2027-02-17 Near desk", "2027-02-24 desk_already_booked"}, describeResults(results))
}

func TestCreateSeries_RefusesInvalidRequestAsWhole(t *testing.T) {
	fixture := apptest.NewFixture(t)
	item := fixture.NewDayInput(fixture.CreateDesk(), "2027-02-10")
	inputsByCause := map[string]booking.SeriesInput{
		"at most 100":     {Items: []booking.CreateInput{item, item, item, item, item, item, item, item, item}, WeekCount: 12},
		"requires dryRun": {Items: []booking.CreateInput{item}, ReplaceTakenDesks: true},
		"a room takes":    {Items: []booking.CreateInput{item, fixture.NewDayInput(fixture.CreateRoom(), "2027-02-11")}},
	}

	for cause, input := range inputsByCause {
		_, err := fixture.Bookings.CreateSeries(t.Context(), fixture.Employee, input)

		assert.ErrorIs(t, err, apperror.InvalidRequest)
		assert.ErrorContains(t, err, cause)
	}
	assert.Zero(t, fixture.CountRows("bookings"))
}

func TestCancelFollowingBookings_KeepsEarlierAndUnrelatedBookings(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	series := createSeries(t, fixture, booking.SeriesInput{WeekCount: 3}, fixture.NewRoomInput(room, "10:00", "11:00"))
	unrelated := fixture.BookRoom(fixture.Employee, room, "2027-03-02 10:00", "2027-03-02 11:00")

	_, err := fixture.Bookings.CancelFollowingBookings(t.Context(), fixture.Employee, series[1].Booking.ID)

	require.NoError(t, err)
	assert.Equal(t, []string{series[0].Booking.ID, unrelated.ID}, listOwnBookingIDs(t, fixture))
}

func TestCancelFollowingBookings_CancelsOnlyItselfOutsideSeries(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	first := fixture.BookRoom(fixture.Employee, room, "10:00", "11:00")
	second := fixture.BookRoom(fixture.Employee, room, "12:00", "13:00")

	_, err := fixture.Bookings.CancelFollowingBookings(t.Context(), fixture.Employee, first.ID)

	require.NoError(t, err)
	assert.Equal(t, []string{second.ID}, listOwnBookingIDs(t, fixture))
}

func TestCreateSeries_RepeatsVisitorsAtSameLocalTime(t *testing.T) {
	fixture := apptest.NewFixture(t)
	item := fixture.NewRoomInput(fixture.CreateRoom(), "10:00", "11:00")
	item.Visitors = []visitor.Input{{Contact: model.Contact{Name: "Jonas Berg"}, ExpectedAt: new(fixture.ParseTime("09:45"))}}

	results := createSeries(t, fixture, booking.SeriesInput{WeekCount: 2}, item)

	assert.Equal(t, fixture.ParseTime("2027-02-16 09:45"), fixture.GetBooking(fixture.Employee, results[1].Booking.ID).Visitors[0].ExpectedAt)
}
