package extra_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/extra"
	"alcove/server/internal/model"
)

func getOrder(fixture *apptest.Fixture, bookingID string) model.ExtraOrder {
	return fixture.GetBooking(fixture.Employee, bookingID).Extras[0]
}

func confirmOrder(t *testing.T, fixture *apptest.Fixture, order model.ExtraOrder) {
	t.Helper()
	_, err := fixture.Extras.ConfirmOrder(t.Context(), fixture.Manager, order.ID, order.Version)
	require.NoError(t, err)
}

func addExtras(t *testing.T, fixture *apptest.Fixture, bookingID string, inputs ...extra.Input) (model.Booking, error) {
	t.Helper()
	return fixture.Bookings.AddExtras(t.Context(), fixture.Employee, bookingID, inputs, "")
}

func TestAddExtras_AcceptsDeliveryFromTwoHoursBeforeStartToEnd(t *testing.T) {
	fixture := apptest.NewFixture(t)
	meeting := fixture.BookRoom(fixture.Employee, fixture.CreateRoom(), "14:00", "15:00")
	input := fixture.NewExtraInput()

	for deliverAt, expectedErr := range map[string]error{"11:59": extra.ErrTimeInvalid, "12:00": nil, "15:00": nil, "15:01": extra.ErrTimeInvalid} {
		input.DeliverAt = new(fixture.ParseTime(deliverAt))

		_, err := addExtras(t, fixture, meeting.ID, input)

		assert.ErrorIs(t, err, expectedErr, deliverAt)
	}
}

func TestAddExtras_RefusesDeliveryInPast(t *testing.T) {
	fixture := apptest.NewFixture(t)
	meeting := fixture.BookRoom(fixture.Employee, fixture.CreateRoom(), "08:30", "09:00")
	input := fixture.NewExtraInput()
	input.DeliverAt = new(fixture.ParseTime("07:59"))

	_, err := addExtras(t, fixture, meeting.ID, input)

	assert.ErrorIs(t, err, extra.ErrTimeInvalid)
}

func TestAddExtras_DefaultsToNowDuringMeeting(t *testing.T) {
	fixture := apptest.NewFixture(t)
	meeting := fixture.StartMeeting(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")
	fixture.SetTime("10:20")

	updated, err := addExtras(t, fixture, meeting.ID, fixture.NewExtraInput())

	require.NoError(t, err)
	assert.Equal(t, fixture.ParseTime("10:20"), updated.Extras[0].DeliverAt)
}

func TestAddExtras_RefusesDesk(t *testing.T) {
	fixture := apptest.NewFixture(t)
	desk := fixture.BookDay(fixture.Employee, fixture.CreateDesk(), apptest.Today)

	_, err := addExtras(t, fixture, desk.ID, fixture.NewExtraInput())

	assert.ErrorIs(t, err, apperror.InvalidRequest)
}

func TestAddExtras_RefusesMoreThan100(t *testing.T) {
	fixture := apptest.NewFixture(t)
	order := fixture.BookRoomWithExtra("14:00", "15:00", "14:00")

	_, err := addExtras(t, fixture, order.BookingID, slices.Repeat([]extra.Input{fixture.NewExtraInput()}, 100)...)

	assert.ErrorIs(t, err, extra.ErrLimit)
	assert.ErrorContains(t, err, "at most 100 extras")
}

func TestAddExtras_OrdersOnceForRetry(t *testing.T) {
	fixture := apptest.NewFixture(t)
	meeting := fixture.BookRoom(fixture.Employee, fixture.CreateRoom(), "14:00", "15:00")
	inputs := []extra.Input{fixture.NewExtraInput()}

	for range 2 {
		_, err := fixture.Bookings.AddExtras(t.Context(), fixture.Employee, meeting.ID, inputs, "key")
		require.NoError(t, err)
	}

	assert.Equal(t, 1, fixture.CountRows("extra_orders"))
}

func TestCreateBooking_StoresNothingForItemOfOtherBuilding(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := fixture.NewRoomInput(fixture.CreateRoom(), "14:00", "15:00")
	otherItem := fixture.CreateServiceItem(fixture.CreateOffice().Building)
	input.Extras = []extra.Input{fixture.NewExtraInput(), {ServiceItemID: otherItem.ID, Quantity: 1}}

	_, err := fixture.Bookings.CreateBooking(t.Context(), fixture.Employee, input)

	require.ErrorIs(t, err, apperror.InvalidRequest)
	assert.Zero(t, fixture.CountRows("bookings"))
	assert.Empty(t, fixture.DeliverMail())
}

func TestUpdateOrder_ReturnsToRequestedAtDeadline(t *testing.T) {
	fixture := apptest.NewFixture(t)
	order := fixture.BookRoomWithExtra("14:00", "15:00", "14:00")
	confirmOrder(t, fixture, order)
	fixture.SetTime("12:00")

	updated, err := fixture.Extras.UpdateOrder(t.Context(), fixture.Employee, order.ID, extra.UpdateInput{Quantity: new(8)})

	require.NoError(t, err)
	assert.Equal(t, 8, updated.Quantity)
	assert.Equal(t, model.ExtraRequested, updated.Status)
}

func TestUpdateOrder_KeepsConfirmationForEqualValues(t *testing.T) {
	fixture := apptest.NewFixture(t)
	order := fixture.BookRoomWithExtra("14:00", "15:00", "14:00")
	confirmOrder(t, fixture, order)

	updated, err := fixture.Extras.UpdateOrder(t.Context(), fixture.Employee, order.ID, extra.UpdateInput{Quantity: new(6)})

	require.NoError(t, err)
	assert.Equal(t, model.ExtraConfirmed, updated.Status)
}

func TestUpdateAndCancelOrder_RefuseAfterDeadline(t *testing.T) {
	fixture := apptest.NewFixture(t)
	order := fixture.BookRoomWithExtra("14:00", "15:00", "14:00")
	fixture.SetTime("12:01")

	_, updateErr := fixture.Extras.UpdateOrder(t.Context(), fixture.Employee, order.ID, extra.UpdateInput{DeliverAt: new(fixture.ParseTime("15:00"))})
	_, cancelErr := fixture.Extras.CancelOrder(t.Context(), fixture.Employee, order.ID)

	assert.ErrorIs(t, updateErr, extra.ErrLocked)
	assert.ErrorIs(t, cancelErr, extra.ErrLocked)
}

func TestCancelOrder_HidesOrderOfOtherUser(t *testing.T) {
	fixture := apptest.NewFixture(t)
	order := fixture.BookRoomWithExtra("14:00", "15:00", "14:00")

	_, err := fixture.Extras.CancelOrder(t.Context(), fixture.CreateUser("Noah Bakker"), order.ID)

	assert.ErrorIs(t, err, apperror.NotFound)
}

func TestCancelOrder_AllowsLockedOrderOfReleasedBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	order := fixture.BookRoomWithExtra("14:00", "15:00", "14:30")
	fixture.SetTime("14:15")

	cancelled, err := fixture.Extras.CancelOrder(t.Context(), fixture.Employee, order.ID)

	require.NoError(t, err)
	assert.Equal(t, model.ExtraCancelled, cancelled.Status)
	assert.True(t, cancelled.CancelledLate)
}

func TestConfirmOrder_RefusesStaleVersion(t *testing.T) {
	fixture := apptest.NewFixture(t)
	order := fixture.BookRoomWithExtra("14:00", "15:00", "14:00")
	_, err := fixture.Extras.UpdateOrder(t.Context(), fixture.Employee, order.ID, extra.UpdateInput{Quantity: new(60)})
	require.NoError(t, err)

	_, err = fixture.Extras.ConfirmOrder(t.Context(), fixture.Manager, order.ID, order.Version)

	assert.ErrorIs(t, err, extra.ErrConflict)
}

func TestListBuildingOrders_ReturnsLocalDayByDeliveryTime(t *testing.T) {
	fixture := apptest.NewFixture(t)
	late := fixture.BookRoomWithExtra("2027-02-10 00:30", "2027-02-10 01:30", "23:59")
	early := fixture.BookRoomWithExtra("10:00", "11:00", "10:00")
	fixture.BookRoomWithExtra("2027-02-10 00:30", "2027-02-10 01:30", "2027-02-10 00:00")

	orders, err := fixture.Extras.ListBuildingOrders(t.Context(), fixture.Manager, fixture.Building.ID, nil)

	require.NoError(t, err)
	require.Len(t, orders, 2)
	assert.Equal(t, []string{early.ID, late.ID}, []string{orders[0].ID, orders[1].ID})
}

func TestEraseUser_DeletesOrders(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.BookRoomWithExtra("14:00", "15:00", "14:00")

	require.NoError(t, fixture.Offboarding.EraseUser(t.Context(), fixture.GetUser(fixture.Employee).Email))

	assert.Zero(t, fixture.CountRows("extra_orders"))
}
