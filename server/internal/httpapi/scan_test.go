package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"alcove/server/internal/apptest"
	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/model"
)

func TestResolveScan_DoesNotCheckIn(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	created := fixture.BookRoom(fixture.Employee, room, "08:05", "09:00")

	result := apptest.DecodeBody[api.ScanResult](fixture.SignIn(fixture.Employee).Get("/scan/"+room.TagCode), http.StatusOK)

	assert.Equal(t, api.ScanOutcomeCheckIn, result.Outcome)
	assert.Equal(t, model.BookingReserved, fixture.GetBooking(fixture.Employee, created.ID).Status)
}

func TestGetStickerPage_LinksToApp(t *testing.T) {
	response := apptest.NewFixture(t).NewClient("").Get("/s/ABC123")

	assert.Equal(t, http.StatusOK, response.Code)
	assert.Contains(t, response.Body.String(), `<a href="alcove://s/ABC123">Open the app</a>`)
}

func TestGetStickerPage_IsSameForKnownAndUnknownCode(t *testing.T) {
	fixture := apptest.NewFixture(t)
	tagCode := fixture.CreateDesk().TagCode
	client := fixture.NewClient("")

	knownPage, unknownPage := client.Get("/s/"+tagCode).Body.String(), client.Get("/s/UNKNOWN").Body.String()

	assert.Equal(t, unknownPage, strings.ReplaceAll(knownPage, tagCode, "UNKNOWN"))
}

func TestGetStickerPage_FollowsAcceptLanguage(t *testing.T) {
	client := apptest.NewFixture(t).NewClient("")

	for acceptLanguage, expected := range map[string]string{"de-AT,en;q=0.5": "App öffnen", "nl-BE": "Open de app", "ja": "Open the app"} {
		client.Header.Set("Accept-Language", acceptLanguage)

		assert.Contains(t, client.Get("/s/ABC123").Body.String(), expected)
	}
}

func TestGetStickerPage_RefusesMarkupAsCode(t *testing.T) {
	response := apptest.NewFixture(t).NewClient("").Get("/s/%22%3E%3Cb%3E")

	assert.Equal(t, api.ErrorCodeInvalidRequest, response.GetErrorCode(http.StatusBadRequest))
}
