package booking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
	"alcove/server/internal/visitor"
)

func listOwnBookingIDs(t *testing.T, fixture *apptest.Fixture) []string {
	t.Helper()
	bookings, err := fixture.Bookings.ListBookings(t.Context(), fixture.Employee)
	require.NoError(t, err)
	var ids []string
	for _, listed := range bookings {
		ids = append(ids, listed.ID)
	}
	return ids
}

func TestListBookings_ReturnsOwnBookingsByStart(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	later := fixture.BookRoom(fixture.Employee, room, "14:00", "15:00")
	earlier := fixture.BookRoom(fixture.Employee, room, "10:00", "11:00")
	fixture.BookRoom(fixture.Manager, room, "12:00", "13:00")

	assert.Equal(t, []string{earlier.ID, later.ID}, listOwnBookingIDs(t, fixture))
}

func TestListBookings_OrdersEqualStartsByCreation(t *testing.T) {
	fixture := apptest.NewFixture(t)
	desk := fixture.BookDay(fixture.Employee, fixture.CreateDesk(), "2027-02-10")
	locker := fixture.BookDay(fixture.Employee, fixture.CreateLocker(), "2027-02-10")

	assert.Equal(t, []string{desk.ID, locker.ID}, listOwnBookingIDs(t, fixture))
}

func TestListBookings_StartsAtMidnightOfBuilding(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.BookDay(fixture.Employee, fixture.CreateDesk(), apptest.Today)
	overnight := fixture.BookRoom(fixture.Employee, fixture.CreateRoom(), "23:00", "2027-02-10 01:00")

	fixture.SetTime("2027-02-10 00:00")

	assert.Equal(t, []string{overnight.ID}, listOwnBookingIDs(t, fixture))
}

func TestListBookings_OmitsCancelledBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	created := fixture.BookRoom(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")

	_, err := fixture.Bookings.CancelBooking(t.Context(), fixture.Employee, created.ID)

	require.NoError(t, err)
	assert.Empty(t, listOwnBookingIDs(t, fixture))
}

func TestListBookings_OmitsReplacedBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	released := fixture.BookRoom(fixture.Employee, room, "10:00", "11:00")
	fixture.SetTime("10:20")
	input := fixture.NewRoomInput(room, "10:20", "11:00")
	input.ReplacesBookingID = released.ID

	replacement := fixture.CreateBooking(fixture.Employee, input)

	assert.Equal(t, []string{replacement.ID}, listOwnBookingIDs(t, fixture))
}

func TestListBookings_OmitsUnlicensedType(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.BookDay(fixture.Employee, fixture.CreateDesk(), apptest.Today)

	fixture.Employee.Licences.Desk = false

	assert.Empty(t, listOwnBookingIDs(t, fixture))
}

func TestListBookings_MatchesGetBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := fixture.NewRoomInput(fixture.CreateRoom(), "08:00", "09:00")
	input.Title, input.CheckIn, input.Visitors = "Planning", true, []visitor.Input{{Contact: model.Contact{Name: "Jonas Berg"}}}
	meeting := fixture.CreateBooking(fixture.Employee, input)
	desk := fixture.BookDay(fixture.Employee, fixture.CreateDesk(), "2027-02-10")

	actual, err := fixture.Bookings.ListBookings(t.Context(), fixture.Employee)

	require.NoError(t, err)
	assert.Equal(t, []model.Booking{fixture.GetBooking(fixture.Employee, meeting.ID), fixture.GetBooking(fixture.Employee, desk.ID)}, actual)
}
