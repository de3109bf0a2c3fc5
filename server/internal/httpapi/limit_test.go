package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"alcove/server/internal/apptest"
	"alcove/server/internal/httpapi/api"
)

func TestCreateBooking_NamesExceededLimitOfAttachments(t *testing.T) {
	longText := strings.Repeat("x", 201)
	testCases := []struct {
		name, field   string
		items         []object
		expectedLimit string
	}{
		{"visitor name", "visitors", []object{{"name": longText}}, "200"},
		{"company", "visitors", []object{{"name": "Jonas Berg", "company": longText}}, "200"},
		{"visitor count", "visitors", slices.Repeat([]object{{"name": "Jonas Berg"}}, 101), "100"},
		{"extra count", "extras", slices.Repeat([]object{{"serviceItemId": "coffee", "quantity": 1}}, 101), "100"},
		{"quantity", "extras", []object{{"serviceItemId": "coffee", "quantity": 1000}}, "999"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			fixture := apptest.NewFixture(t)

			response := fixture.SignIn(fixture.Employee).Post("/bookings", object{
				"spaceId": fixture.CreateRoom().ID, "start": fixture.ParseTime("14:00"), "end": fixture.ParseTime("15:00"),
				testCase.field: testCase.items,
			})

			assert.Contains(t, apptest.DecodeBody[api.Problem](response, http.StatusBadRequest).Detail, testCase.expectedLimit)
		})
	}
}
