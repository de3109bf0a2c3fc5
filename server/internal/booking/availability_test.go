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

func listBusyIntervals(t *testing.T, fixture *apptest.Fixture, start, end string) []booking.BusyInterval {
	t.Helper()
	intervals, err := fixture.Bookings.ListBusyIntervals(t.Context(), fixture.Employee, fixture.Floor.ID, fixture.ParseTime(start), fixture.ParseTime(end))
	require.NoError(t, err)
	return intervals
}

func getOnlyTimelineEntry(t *testing.T, fixture *apptest.Fixture, actor model.Actor, space model.Space, date string) booking.TimelineEntry {
	t.Helper()
	entries, err := fixture.Bookings.GetTimeline(t.Context(), actor, space.ID, new(fixture.ParseDate(date)))
	require.NoError(t, err)
	require.Len(t, entries, 1)
	return entries[0]
}

func TestListBusyIntervals_MarksOwnBookings(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	own := fixture.BookRoom(fixture.Employee, room, "10:00", "11:00")
	other := fixture.BookRoom(fixture.Manager, room, "11:00", "12:00")

	assert.Equal(t, []booking.BusyInterval{
		{SpaceID: room.ID, StartsAt: own.StartsAt, EndsAt: own.EndsAt, IsOwnBooking: true},
		{SpaceID: room.ID, StartsAt: other.StartsAt, EndsAt: other.EndsAt},
	}, listBusyIntervals(t, fixture, "00:00", "23:59"))
}

func TestListBusyIntervals_KeepsWholeDayDeskOffAdjacentDays(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.SetTime("2027-02-08 08:00")

	fixture.BookDay(fixture.Employee, fixture.CreateDesk(), "2027-02-09")

	assert.Empty(t, listBusyIntervals(t, fixture, "2027-02-08 00:00", "2027-02-09 00:00"))
	assert.Empty(t, listBusyIntervals(t, fixture, "2027-02-10 00:00", "2027-02-11 00:00"))
}

func TestListBusyIntervals_OmitsOverdueBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.BookRoom(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")

	fixture.SetTime("10:15")

	assert.Empty(t, listBusyIntervals(t, fixture, "00:00", "23:59"))
}

func TestListBusyIntervals_FollowsSpaceToOtherFloor(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	fixture.BookRoom(fixture.Employee, room, "10:00", "11:00")
	fixture.Floor = fixture.CreateFloor(fixture.Building, "Floor 3", 3)

	fixture.UpdateColumn(&room, "floor_id", fixture.Floor.ID)

	assert.Len(t, listBusyIntervals(t, fixture, "00:00", "23:59"), 1)
}

func TestListBusyIntervals_RefusesWindowOver14Days(t *testing.T) {
	fixture := apptest.NewFixture(t)
	start := fixture.ParseTime("00:00")

	_, err := fixture.Bookings.ListBusyIntervals(t.Context(), fixture.Employee, fixture.Floor.ID, start, start.AddDate(0, 0, 15))

	assert.ErrorIs(t, err, apperror.InvalidRequest)
	assert.ErrorContains(t, err, "14 days")
}

func TestGetTimeline_ShowsTitleToOwnerOnly(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	input := fixture.NewRoomInput(room, "10:00", "11:00")
	input.Title = "Salary review"

	fixture.CreateBooking(fixture.Employee, input)

	assert.Equal(t, "Salary review", getOnlyTimelineEntry(t, fixture, fixture.Employee, room, apptest.Today).Title)
	assert.Empty(t, getOnlyTimelineEntry(t, fixture, fixture.Manager, room, apptest.Today).Title)
}

func TestGetTimeline_ShowsBookingIDOfOtherUserToManagersOnly(t *testing.T) {
	fixture := apptest.NewFixture(t)
	desk := fixture.CreateDesk()

	created := fixture.BookDay(fixture.CreateUser("Kim Vos"), desk, apptest.Today)

	assert.Equal(t, created.ID, getOnlyTimelineEntry(t, fixture, fixture.Manager, desk, apptest.Today).BookingID)
	assert.Empty(t, getOnlyTimelineEntry(t, fixture, fixture.Employee, desk, apptest.Today).BookingID)
}

func TestGetTimeline_NamesHolder(t *testing.T) {
	testCases := []struct {
		name          string
		spaceType     model.SpaceType
		date          string
		shareLocation bool
		expectedName  string
	}{
		{"who shares, today", model.SpaceDesk, apptest.Today, true, "Kim Vos"},
		{"not without sharing", model.SpaceDesk, apptest.Today, false, ""},
		{"not tomorrow", model.SpaceDesk, "2027-02-10", true, ""},
		{"not for a locker", model.SpaceLocker, apptest.Today, true, ""},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			fixture := apptest.NewFixture(t)
			space := fixture.CreateSpace(testCase.spaceType, "Space")
			holder := fixture.CreateUser("Kim Vos", func(user *model.User) { user.ShareLocation = testCase.shareLocation })

			fixture.BookDay(holder, space, testCase.date)

			assert.Equal(t, testCase.expectedName, getOnlyTimelineEntry(t, fixture, fixture.Manager, space, testCase.date).HolderName)
		})
	}
}
