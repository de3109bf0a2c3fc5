package httpapi_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"alcove/server/internal/apptest"
	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/model"
)

func postDeskBooking(fixture *apptest.Fixture, client *apptest.Client, fields object) apptest.Response {
	body := object{"spaceId": fixture.CreateDesk().ID, "date": apptest.Today}
	maps.Copy(body, fields)
	return client.Post("/bookings", body)
}

func TestPortalKey_BooksForNamedUserWithCalendarEvent(t *testing.T) {
	fixture := apptest.NewFixture(t)
	client := fixture.NewKeyClient(model.ScopePortal)
	client.Header.Set("On-Behalf-Of", strings.ToUpper(fixture.GetUser(fixture.Manager).Email))

	response := postDeskBooking(fixture, client, object{"source": "calendar", "calendarEventId": "AAMkAGI2"})

	stored := fixture.GetBooking(fixture.Manager, apptest.DecodeBody[api.Booking](response, http.StatusCreated).ID)
	assert.Equal(t, model.SourceCalendar, stored.Source)
	assert.Equal(t, "AAMkAGI2", stored.CalendarEventID)
}

func TestPortalKey_DefaultsSourceToPortal(t *testing.T) {
	fixture := apptest.NewFixture(t)

	response := postDeskBooking(fixture, fixture.NewKeyClient(model.ScopePortal), nil)

	assert.Equal(t, api.BookingSourcePortal, apptest.DecodeBody[api.Booking](response, http.StatusCreated).Source)
}

func TestCreateBooking_RefusesPortalFieldsFromUser(t *testing.T) {
	fixture := apptest.NewFixture(t)

	for _, fields := range []object{{"source": "calendar"}, {"calendarEventId": "AAMkAGI2"}} {
		response := postDeskBooking(fixture, fixture.SignIn(fixture.Employee), fields)

		assert.Equal(t, api.ErrorCodeForbidden, response.GetErrorCode(http.StatusForbidden), fields)
	}
}

func TestPortalKey_RequiresNamedUser(t *testing.T) {
	client := apptest.NewFixture(t).NewKeyClient(model.ScopePortal)
	client.Header.Del("On-Behalf-Of")

	assert.Equal(t, api.ErrorCodeInvalidRequest, client.Get("/bookings").GetErrorCode(http.StatusBadRequest))
}

func TestPortalKey_ActsOnlyForActiveUsersOfItsOrganisation(t *testing.T) {
	fixture := apptest.NewFixture(t)
	client := fixture.NewKeyClient(model.ScopePortal)
	deactivated := fixture.CreateUser("Anders Lind", func(user *model.User) { user.Active = false })

	for _, actor := range []model.Actor{deactivated, fixture.CreateOtherOrganisationManager()} {
		client.Header.Set("On-Behalf-Of", fixture.GetUser(actor).Email)

		assert.Equal(t, api.ErrorCodeNotFound, client.Get("/bookings").GetErrorCode(http.StatusNotFound))
	}
}

func TestPortalKey_GainsNoRightsByNamingManager(t *testing.T) {
	fixture := apptest.NewFixture(t)
	booking := fixture.BookDay(fixture.Employee, fixture.CreateDesk(), apptest.Today)
	client := fixture.NewKeyClient(model.ScopePortal)
	client.Header.Set("On-Behalf-Of", fixture.GetUser(fixture.Manager).Email)

	response := client.Post("/bookings/"+booking.ID+"/cancel", nil)

	assert.Equal(t, api.ErrorCodeNotFound, response.GetErrorCode(http.StatusNotFound))
}

func TestSession_IgnoresOnBehalfOfHeader(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.BookDay(fixture.Employee, fixture.CreateDesk(), apptest.Today)
	client := fixture.SignIn(fixture.Manager)
	client.Header.Set("On-Behalf-Of", fixture.GetUser(fixture.Employee).Email)

	assert.Empty(t, apptest.DecodeItems[api.Booking](client.Get("/bookings")))
}
