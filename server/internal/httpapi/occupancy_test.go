package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"alcove/server/internal/apptest"
	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/model"
)

func TestRecordOccupancy_ReportsAcceptedAndSkippedReadings(t *testing.T) {
	fixture := apptest.NewFixture(t)

	response := fixture.NewKeyClient(model.ScopeSensor).Post("/occupancy", object{"items": []object{
		{"spaceKey": fixture.CreateRoom().Key, "occupied": true},
		{"spaceKey": "demolished-room", "occupied": true},
	}})

	assert.JSONEq(t, `{"acceptedCount": 1, "skipped": [{"index": 1, "reason": "unknown_space"}]}`, response.Body.String())
}

func TestRecordOccupancy_LimitsReadingsPerRequest(t *testing.T) {
	fixture := apptest.NewFixture(t)
	client := fixture.NewKeyClient(model.ScopeSensor)
	readings := slices.Repeat([]object{{"spaceId": fixture.CreateRoom().ID, "occupied": true}}, 5001)

	responseAtLimit := client.Post("/occupancy", object{"items": readings[:5000]})
	responseOverLimit := client.Post("/occupancy", object{"items": readings})

	assert.Equal(t, http.StatusOK, responseAtLimit.Code)
	assert.Contains(t, apptest.DecodeBody[api.Problem](responseOverLimit, http.StatusBadRequest).Detail, "5000")
}

func TestListOccupancy_ReturnsReadingInUTCWithExpiry(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	fixture.NewKeyClient(model.ScopeSensor).Post("/occupancy", object{"items": []object{
		{"spaceId": room.ID, "occupied": true, "measuredAt": "2027-02-09T07:58:00+01:00"},
	}})

	response := fixture.SignIn(fixture.Employee).Get("/occupancy")

	assert.JSONEq(t, `{"items": [{"spaceId": "`+room.ID+`", "occupied": true,
		"measuredAt": "2027-02-09T06:58:00Z", "expiresAt": "2027-02-09T07:08:00Z"}]}`, response.Body.String())
}
