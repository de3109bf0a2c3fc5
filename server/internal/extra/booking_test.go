package extra_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
	"alcove/server/internal/booking"
	"alcove/server/internal/extra"
	"alcove/server/internal/model"
)

func moveBooking(t *testing.T, fixture *apptest.Fixture, bookingID, start, end string) error {
	t.Helper()
	times := booking.Times{Start: new(fixture.ParseTime(start)), End: new(fixture.ParseTime(end))}
	_, err := fixture.Bookings.UpdateBooking(t.Context(), fixture.Employee, bookingID, booking.UpdateInput{Version: 1, Times: times})
	return err
}

func TestUpdateBooking_MovesDelivery(t *testing.T) {
	// The booking is from 14:00 to 15:00.
	for _, test := range []struct {
		name, now, deliverAt, start, end, expectedDeliverAt string
		expectedStatus                                      model.ExtraStatus
	}{
		{"by as much as the start", "08:00", "13:45", "16:00", "17:00", "15:45", model.ExtraRequested},
		{"not when only the end moves", "08:00", "14:00", "14:00", "16:00", "14:00", model.ExtraConfirmed},
		{"to the end at the latest", "08:00", "14:45", "14:00", "14:30", "14:30", model.ExtraRequested},
		{"to now at the earliest", "08:00", "13:00", "08:30", "09:30", "08:00", model.ExtraRequested},
		{"not when it is locked", "13:00", "14:00", "16:00", "17:00", "14:00", model.ExtraConfirmed},
	} {
		t.Run(test.name, func(t *testing.T) {
			fixture := apptest.NewFixture(t)
			order := fixture.BookRoomWithExtra("14:00", "15:00", test.deliverAt)
			confirmOrder(t, fixture, order)
			fixture.SetTime(test.now)

			require.NoError(t, moveBooking(t, fixture, order.BookingID, test.start, test.end))

			moved := getOrder(fixture, order.BookingID)
			assert.Equal(t, fixture.ParseTime(test.expectedDeliverAt), moved.DeliverAt)
			assert.Equal(t, test.expectedStatus, moved.Status)
		})
	}
}

func TestUpdateBooking_RefusesMoveThatLeavesLockedDeliveryOutside(t *testing.T) {
	fixture := apptest.NewFixture(t)
	order := fixture.BookRoomWithExtra("14:00", "15:00", "14:00")
	fixture.SetTime("13:00")

	err := moveBooking(t, fixture, order.BookingID, "16:01", "17:00")

	require.ErrorIs(t, err, extra.ErrLocked)
	assert.Equal(t, fixture.ParseTime("14:00"), fixture.GetBooking(fixture.Employee, order.BookingID).StartsAt)
}

func TestCancelBooking_CancelsOrdersAndMarksLateOnes(t *testing.T) {
	for now, expectedLate := range map[string]bool{"12:00": false, "12:01": true} {
		fixture := apptest.NewFixture(t)
		order := fixture.BookRoomWithExtra("14:00", "15:00", "14:00")
		fixture.SetTime(now)

		cancelled, err := fixture.Bookings.CancelBooking(t.Context(), fixture.Employee, order.BookingID)

		require.NoError(t, err)
		assert.Equal(t, model.ExtraCancelled, cancelled.Extras[0].Status, now)
		assert.Equal(t, expectedLate, cancelled.Extras[0].CancelledLate, now)
	}
}

func TestCheckOut_CancelsOnlyOrdersThatAreNotDue(t *testing.T) {
	for deliverAt, expectedStatus := range map[string]model.ExtraStatus{"14:00": model.ExtraRequested, "14:45": model.ExtraCancelled} {
		fixture := apptest.NewFixture(t)
		order := fixture.BookRoomWithExtra("14:00", "15:00", deliverAt)
		fixture.SetTime("14:10")
		_, err := fixture.Bookings.CheckIn(t.Context(), fixture.Employee, order.BookingID)
		require.NoError(t, err)

		checkedOut, err := fixture.Bookings.CheckOut(t.Context(), fixture.Employee, order.BookingID)

		require.NoError(t, err)
		assert.Equal(t, expectedStatus, checkedOut.Extras[0].Status, deliverAt)
	}
}

func TestReleaseOverdueBookings_KeepsOrders(t *testing.T) {
	fixture := apptest.NewFixture(t)
	order := fixture.BookRoomWithExtra("14:00", "15:00", "14:30")
	fixture.SetTime("14:15")

	require.NoError(t, fixture.Bookings.ReleaseOverdueBookings(t.Context()))

	kept := getOrder(fixture, order.BookingID)
	assert.Equal(t, model.ExtraRequested, kept.Status)
	assert.Equal(t, model.BookingReleased, kept.Booking.Status)
}

func TestCreateBooking_TakesOverOrdersOfReleasedBooking(t *testing.T) {
	for start, expectedDeliverAt := range map[string]string{"14:20": "14:00", "17:00": "17:00"} {
		fixture := apptest.NewFixture(t)
		order := fixture.BookRoomWithExtra("14:00", "15:00", "14:00")
		fixture.SetTime("14:20")
		input := fixture.NewRoomInput(model.Space{ID: order.Booking.SpaceID}, start, "18:00")
		input.ReplacesBookingID = order.BookingID

		replacement := fixture.CreateBooking(fixture.Employee, input)

		require.Len(t, replacement.Extras, 1)
		assert.Equal(t, order.ID, replacement.Extras[0].ID)
		assert.Equal(t, fixture.ParseTime(expectedDeliverAt), replacement.Extras[0].DeliverAt, start)
	}
}

func TestCreateBooking_RequestsOrderAgainForReplacementInOtherRoom(t *testing.T) {
	fixture := apptest.NewFixture(t)
	order := fixture.BookRoomWithExtra("14:00", "15:00", "14:30")
	confirmOrder(t, fixture, order)
	fixture.SetTime("14:20")
	input := fixture.NewRoomInput(fixture.CreateSpace(model.SpaceRoom, "Dune"), "14:20", "15:00")
	input.ReplacesBookingID = order.BookingID

	replacement := fixture.CreateBooking(fixture.Employee, input)

	assert.Equal(t, model.ExtraRequested, replacement.Extras[0].Status)
}

func TestCreateSeries_RepeatsDeliveryAtLocalTimeAcrossClockChange(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := fixture.NewRoomInput(fixture.CreateRoom(), "2027-03-23 10:00", "2027-03-23 11:00")
	input.Extras = []extra.Input{fixture.NewExtraInput()}
	input.Extras[0].DeliverAt = new(fixture.ParseTime("2027-03-23 09:45"))

	results, err := fixture.Bookings.CreateSeries(t.Context(), fixture.Employee, booking.SeriesInput{Items: []booking.CreateInput{input}, WeekCount: 2})

	require.NoError(t, err)
	assert.Equal(t, fixture.ParseTime("2027-03-23 09:45"), results[0].Booking.Extras[0].DeliverAt)
	assert.Equal(t, fixture.ParseTime("2027-03-30 09:45"), results[1].Booking.Extras[0].DeliverAt)
}
