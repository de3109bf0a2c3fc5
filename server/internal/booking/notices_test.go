package booking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
)

func TestCancelBooking_NotifiesOwnerOnceWhenManagerCancels(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.SignInWithPushToken(fixture.Employee, "phone")
	created := fixture.BookRoom(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")

	for range 2 {
		_, err := fixture.Bookings.CancelBooking(t.Context(), fixture.Manager, created.ID)
		require.NoError(t, err)
	}

	pushes := fixture.DeliverNotices()
	require.Len(t, pushes, 1)
	assert.Equal(t, "An office manager cancelled your booking of Fjord on Tuesday 9 February 2027 at 10:00.", pushes[0].Body)
}

func TestCancelBooking_SendsNoNoticeForOwnBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	created := fixture.BookRoom(fixture.Manager, fixture.CreateRoom(), "10:00", "11:00")

	_, err := fixture.Bookings.CancelBooking(t.Context(), fixture.Manager, created.ID)

	require.NoError(t, err)
	assert.Zero(t, fixture.CountRows("pending_notices"))
}

func TestCancelSpaceBookings_CancelsActiveBookingsOfSpaceOnly(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	ended := fixture.StartMeeting(fixture.Employee, room, "08:00", "09:00")
	running := fixture.StartMeeting(fixture.Employee, room, "09:00", "10:00")
	upcoming := fixture.BookRoom(fixture.Manager, room, "14:00", "15:00")
	desk := fixture.BookDay(fixture.Employee, fixture.CreateDesk(), "2027-02-10")

	fixture.Write(func(tx *gorm.DB) error { return fixture.Bookings.CancelSpaceBookings(tx, room.ID) })

	assert.Equal(t, model.BookingCheckedOut, fixture.GetBooking(fixture.Employee, ended.ID).Status)
	assert.Equal(t, model.BookingCancelled, fixture.GetBooking(fixture.Employee, running.ID).Status)
	assert.Equal(t, model.BookingCancelled, fixture.GetBooking(fixture.Manager, upcoming.ID).Status)
	assert.Equal(t, model.BookingReserved, fixture.GetBooking(fixture.Employee, desk.ID).Status)
}

func TestCancelSpaceBookings_SendsOneNoticePerHolder(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.SignInWithPushToken(fixture.Employee, "phone")
	desk := fixture.CreateDesk()
	fixture.BookDay(fixture.Employee, desk, "2027-02-11")
	fixture.BookDay(fixture.Employee, desk, "2027-02-10")

	fixture.Write(func(tx *gorm.DB) error { return fixture.Bookings.CancelSpaceBookings(tx, desk.ID) })

	pushes := fixture.DeliverNotices()
	require.Len(t, pushes, 1)
	assert.Equal(t, "Bookings cancelled", pushes[0].Title)
	assert.Equal(t, "Desk 2.11 is no longer available. Your 2 bookings have been cancelled, "+
		"the first on Wednesday 10 February 2027.", pushes[0].Body)
}

func TestCancelUserBookings_CancelsBookingsOfUserOnly(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	own := fixture.BookRoom(fixture.Employee, room, "10:00", "11:00")
	other := fixture.BookRoom(fixture.Manager, room, "14:00", "15:00")

	fixture.Write(func(tx *gorm.DB) error { return fixture.Bookings.CancelUserBookings(tx, fixture.Employee.UserID) })

	assert.Equal(t, model.BookingCancelled, fixture.GetBooking(fixture.Employee, own.ID).Status)
	assert.Equal(t, model.BookingReserved, fixture.GetBooking(fixture.Manager, other.ID).Status)
}
