package calendar_test

import (
	"net/http"
	"testing"

	ics "github.com/arran4/golang-ical"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
)

func createFeedURL(fixture *apptest.Fixture) string {
	response := fixture.SignIn(fixture.Employee).Post("/me/calendar-feed", nil)
	return apptest.DecodeBody[struct{ URL string }](response, http.StatusCreated).URL
}

func readFeedEvents(t *testing.T, fixture *apptest.Fixture) []*ics.VEvent {
	t.Helper()
	feed, err := ics.ParseCalendar(fixture.NewClient("").Get(createFeedURL(fixture)).Body)
	require.NoError(t, err)
	return feed.Events()
}

func TestFeed_OmitsReleasedBookingsAndThoseOfOtherUsers(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	fixture.BookRoom(fixture.Employee, room, "08:00", "09:00")
	own := fixture.BookRoom(fixture.Employee, room, "10:00", "11:00")
	fixture.BookRoom(fixture.Manager, room, "11:00", "12:00")
	fixture.SetTime("08:15")

	events := readFeedEvents(t, fixture)

	require.Len(t, events, 1)
	assert.Equal(t, own.ID+"@alcove", events[0].Id())
	assert.Equal(t, "20270209T090000Z", events[0].GetProperty(ics.ComponentPropertyDtStart).Value)
}

func TestFeed_ShowsDeskAsAllDayEventOnDateOfBuilding(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.BookDay(fixture.Employee, fixture.CreateDesk(), "2027-02-10")

	event := readFeedEvents(t, fixture)[0]

	assert.Equal(t, "20270210", event.GetProperty(ics.ComponentPropertyDtStart).Value)
	assert.Equal(t, "20270211", event.GetProperty(ics.ComponentPropertyDtEnd).Value)
}

func TestFeed_KeepsTitleAsText(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := fixture.NewRoomInput(fixture.CreateRoom(), "10:00", "11:00")
	input.Title = "Plan; review,\r\nEND:VEVENT"
	fixture.CreateBooking(fixture.Employee, input)

	event := readFeedEvents(t, fixture)[0]

	assert.Equal(t, "Plan; review, END:VEVENT · Fjord", event.GetProperty(ics.ComponentPropertySummary).Value)
}

func TestFeed_StopsWorking(t *testing.T) {
	revocationsByCause := map[string]func(*apptest.Fixture){
		"replaced": func(fixture *apptest.Fixture) { createFeedURL(fixture) },
		"revoked": func(fixture *apptest.Fixture) {
			fixture.SignIn(fixture.Employee).Send(http.MethodDelete, "/me/calendar-feed", nil)
		},
		"deactivated, even after reactivation": func(fixture *apptest.Fixture) {
			fixture.UpdateColumn(&model.User{ID: fixture.Employee.UserID}, "active", false)
			fixture.UpdateColumn(&model.User{ID: fixture.Employee.UserID}, "active", true)
		},
	}
	for cause, revokeFeed := range revocationsByCause {
		t.Run(cause, func(t *testing.T) {
			fixture := apptest.NewFixture(t)
			feedURL := createFeedURL(fixture)

			revokeFeed(fixture)

			assert.Equal(t, http.StatusNotFound, fixture.NewClient("").Get(feedURL).Code)
		})
	}
}
