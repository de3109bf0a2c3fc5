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

func TestCreateBooking_NamesLimitOfAttachments(t *testing.T) {
	fixture := apptest.NewFixture(t)
	client, room := fixture.SignIn(fixture.Employee), fixture.CreateRoom()
	itemID, longText := fixture.CreateServiceItem(fixture.Building).ID, strings.Repeat("x", 201)
	testCases := []struct {
		field          string
		items          []object
		expectedDetail string
	}{
		{"visitors", slices.Repeat([]object{{"name": "Kim"}}, 101), `/visitors\b.* 100$`},
		{"visitors", []object{{"name": longText}}, `/name\b.* 200$`},
		{"visitors", []object{{"name": "Kim", "company": longText}}, `/company\b.* 200$`},
		{"extras", slices.Repeat([]object{{"serviceItemId": itemID, "quantity": 1}}, 101), `/extras\b.* 100$`},
		{"extras", []object{{"serviceItemId": itemID, "quantity": 0}}, `/quantity\b.* 1$`},
		{"extras", []object{{"serviceItemId": itemID, "quantity": 1000}}, `/quantity\b.* 999$`},
	}

	for _, testCase := range testCases {
		response := client.Post("/bookings", object{
			"spaceId": room.ID, "start": fixture.ParseTime("14:00"), "end": fixture.ParseTime("15:00"), testCase.field: testCase.items,
		})

		assert.Regexp(t, testCase.expectedDetail, apptest.DecodeBody[api.Problem](response, http.StatusBadRequest).Detail)
	}
}

func TestVisitorOperations_NameLimitOfTexts(t *testing.T) {
	fixture := apptest.NewFixture(t)
	client, buildingPath := fixture.SignIn(fixture.Manager), "/buildings/"+fixture.Building.ID
	methodsByPath := map[string]string{
		buildingPath + "/visitors":                                        http.MethodPost,
		buildingPath + "/walk-ins":                                        http.MethodPost,
		"/visitors/" + fixture.InviteVisitor(fixture.Manager, "14:00").ID: http.MethodPatch,
	}

	for path, method := range methodsByPath {
		for _, field := range []string{"name", "company"} {
			body := object{"name": "Kim"}
			body[field] = strings.Repeat("x", 201)

			problem := apptest.DecodeBody[api.Problem](client.Send(method, path, body), http.StatusBadRequest)

			assert.Regexp(t, "/"+field+`\b.* 200$`, problem.Detail, path)
		}
	}
}
