package visitor_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/booking"
	"alcove/server/internal/model"
	"alcove/server/internal/visitor"
)

var visitorInput = visitor.Input{Contact: apptest.VisitorContact}

func moveBooking(t *testing.T, fixture *apptest.Fixture, source model.Booking, start, end string) model.Booking {
	t.Helper()
	times := booking.Times{Start: new(fixture.ParseTime(start)), End: new(fixture.ParseTime(end))}
	moved, err := fixture.Bookings.UpdateBooking(t.Context(), fixture.Employee, source.ID, booking.UpdateInput{Version: source.Version, Times: times})
	require.NoError(t, err)
	return moved
}

func cancelBooking(t *testing.T, fixture *apptest.Fixture, bookingID string) model.Booking {
	t.Helper()
	cancelled, err := fixture.Bookings.CancelBooking(t.Context(), fixture.Employee, bookingID)
	require.NoError(t, err)
	return cancelled
}

func TestCreateBooking_ExpectsVisitorAtStart(t *testing.T) {
	fixture := apptest.NewFixture(t)

	created := fixture.BookRoomWithVisitor("10:00", "11:00")

	require.Len(t, created.Visitors, 1)
	assert.Equal(t, model.VisitorExpected, created.Visitors[0].Status)
	assert.Equal(t, fixture.ParseTime("10:00"), created.Visitors[0].ExpectedAt)
}

func TestCreateBooking_StoresNothingWhenOneVisitorIsInvalid(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := fixture.NewRoomInput(fixture.CreateRoom(), "10:00", "11:00")
	input.Visitors = []visitor.Input{visitorInput, {Contact: model.Contact{Name: " "}}}

	_, err := fixture.Bookings.CreateBooking(t.Context(), fixture.Employee, input)

	require.ErrorIs(t, err, apperror.InvalidRequest)
	assert.Zero(t, fixture.CountRows("bookings")+fixture.CountRows("visitors")+fixture.CountRows("outbox_mails"))
}

func TestCreateBooking_InvitesOnceWhenRetried(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := fixture.NewRoomInput(fixture.CreateRoom(), "10:00", "11:00")
	input.Visitors, input.IdempotencyKey = []visitor.Input{visitorInput}, "first"
	fixture.CreateBooking(fixture.Employee, input)

	retried := fixture.CreateBooking(fixture.Employee, input)

	assert.Len(t, retried.Visitors, 1)
	assert.Len(t, fixture.DeliverMail(), 1)
}

func TestAddVisitor_RefusesDeskBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	desk := fixture.BookDay(fixture.Employee, fixture.CreateDesk(), apptest.Today)

	_, err := fixture.Bookings.AddVisitor(t.Context(), fixture.Employee, desk.ID, visitorInput)

	assert.ErrorIs(t, err, apperror.InvalidRequest)
}

func TestAddVisitor_RefusesCancelledBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	cancelled := cancelBooking(t, fixture, fixture.BookRoomWithVisitor("10:00", "11:00").ID)

	_, err := fixture.Bookings.AddVisitor(t.Context(), fixture.Employee, cancelled.ID, visitorInput)

	assert.ErrorIs(t, err, booking.ErrNotActive)
}

func TestAddVisitor_RefusesArrivalAtEndOfBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	created := fixture.BookRoomWithVisitor("10:00", "11:00")
	input := visitor.Input{Contact: apptest.VisitorContact, ExpectedAt: &created.EndsAt}

	_, err := fixture.Bookings.AddVisitor(t.Context(), fixture.Employee, created.ID, input)

	assert.ErrorIs(t, err, visitor.ErrTimeInvalid)
}

func TestAddVisitor_RefusesMoreThan100Visitors(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := fixture.NewRoomInput(fixture.CreateRoom(), "10:00", "11:00")
	input.Visitors = slices.Repeat([]visitor.Input{visitorInput}, 100)
	created := fixture.CreateBooking(fixture.Employee, input)

	_, err := fixture.Bookings.AddVisitor(t.Context(), fixture.Employee, created.ID, visitorInput)

	assert.ErrorIs(t, err, visitor.ErrLimit)
	assert.ErrorContains(t, err, "at most 100 visitors")
}

func TestUpdateBooking_MovesVisitBySameAmount(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := fixture.NewRoomInput(fixture.CreateRoom(), "10:00", "11:00")
	input.Visitors = []visitor.Input{{Contact: apptest.VisitorContact, ExpectedAt: new(fixture.ParseTime("09:45"))}}

	moved := moveBooking(t, fixture, fixture.CreateBooking(fixture.Employee, input), "14:00", "15:00")

	assert.Equal(t, fixture.ParseTime("13:45"), moved.Visitors[0].ExpectedAt)
}

func TestUpdateBooking_KeepsVisitBeforeShortenedEnd(t *testing.T) {
	for now, expected := range map[string]string{"08:00": "10:00", "10:05": "10:05"} {
		fixture := apptest.NewFixture(t)
		input := fixture.NewRoomInput(fixture.CreateRoom(), "10:00", "12:00")
		input.Visitors = []visitor.Input{{Contact: apptest.VisitorContact, ExpectedAt: new(fixture.ParseTime("11:00"))}}
		created := fixture.CreateBooking(fixture.Employee, input)
		fixture.SetTime(now)

		shortened := moveBooking(t, fixture, created, "10:00", "11:00")

		assert.Equal(t, fixture.ParseTime(expected), shortened.Visitors[0].ExpectedAt, now)
	}
}

func TestCancelBooking_CancelsExpectedVisitor(t *testing.T) {
	fixture := apptest.NewFixture(t)

	cancelled := cancelBooking(t, fixture, fixture.BookRoomWithVisitor("10:00", "11:00").ID)

	assert.Equal(t, model.VisitorCancelled, cancelled.Visitors[0].Status)
}

func TestCancelBooking_KeepsArrivedVisitorOnSite(t *testing.T) {
	fixture := apptest.NewFixture(t)
	created := fixture.BookRoomWithVisitor("10:00", "11:00")
	fixture.SetVisitorStatus(created.Visitors[0].ID, model.VisitorArrived)

	cancelled := cancelBooking(t, fixture, created.ID)

	assert.Equal(t, model.VisitorArrived, cancelled.Visitors[0].Status)
}

func TestSetStatus_CancelsVisitorOfCancelledBookingOnUndo(t *testing.T) {
	fixture := apptest.NewFixture(t)
	created := fixture.BookRoomWithVisitor("10:00", "11:00")
	fixture.SetVisitorStatus(created.Visitors[0].ID, model.VisitorArrived)
	cancelBooking(t, fixture, created.ID)

	updated := fixture.SetVisitorStatus(created.Visitors[0].ID, model.VisitorExpected)

	assert.Equal(t, model.VisitorCancelled, updated.Status)
}

func TestGetVisitor_StaysExpectedWhenRoomIsReleased(t *testing.T) {
	fixture := apptest.NewFixture(t)
	created := fixture.BookRoomWithVisitor("10:00", "11:00")
	fixture.SetTime("10:15")

	actual := fixture.GetVisitor(created.Visitors[0].ID)

	assert.Equal(t, model.VisitorExpected, actual.Status)
	assert.Equal(t, model.BookingReleased, actual.Booking.Status)
}

func TestCreateBooking_TakesOverVisitorsOfReleasedBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	released := fixture.BookRoomWithVisitor("10:00", "11:00")
	fixture.SetTime("10:20")
	input := fixture.NewRoomInput(fixture.CreateSpace(model.SpaceRoom, "Dune"), "10:30", "11:30")
	input.ReplacesBookingID = released.ID

	replacement := fixture.CreateBooking(fixture.Employee, input)

	require.Len(t, replacement.Visitors, 1)
	assert.Equal(t, released.Visitors[0].ID, replacement.Visitors[0].ID)
	assert.Equal(t, fixture.ParseTime("10:30"), replacement.Visitors[0].ExpectedAt)
}
