package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/model"
)

// expectedOperationIDs repeats x-api-key-scopes on purpose: widening a scope takes a change in both.
var expectedOperationIDs = map[model.APIKeyScope][]string{
	model.ScopeSensor: {"recordOccupancy"},
	model.ScopeDisplay: {
		"listBuildings", "getFloorPlan", "listFloorSpaces", "searchSpaces", "getFloorAvailability",
		"getSpaceTimeline", "listOccupancy",
	},
	model.ScopeFacility: {"listBuildings", "listServiceItems", "listBuildingExtras", "confirmExtra"},
	model.ScopePortal: {
		"listBuildings", "getFloorPlan", "listFloorSpaces", "searchSpaces", "getFloorAvailability",
		"listBookings", "createBooking", "getBooking", "updateBooking", "cancelBooking",
	},
}

func TestAPIKey_CallsOnlyOperationsOfItsScope(t *testing.T) {
	for _, scope := range model.APIKeyScopes {
		t.Run(string(scope), func(t *testing.T) {
			fixture := apptest.NewFixture(t)
			pathValues := createPathValues(t, fixture)
			client := fixture.NewKeyClient(scope)

			var admittedOperationIDs []string
			for _, operation := range listOperations(t, "signedIn", "licensed", "manager", "apiKey") {
				response := sendValidRequest(t, client, operation, pathValues)
				if response.Code != http.StatusForbidden {
					admittedOperationIDs = append(admittedOperationIDs, operation.OperationID)
				}
				assert.NotContains(t, []int{http.StatusUnauthorized, http.StatusNotFound, http.StatusInternalServerError},
					response.Code, operation.OperationID)
			}

			assert.ElementsMatch(t, expectedOperationIDs[scope], admittedOperationIDs)
		})
	}
}

func TestAPIKey_HidesIDsOfOtherOrganisation(t *testing.T) {
	fixture := apptest.NewFixture(t)
	token, err := fixture.APIKeys.CreateKey(t.Context(), fixture.CreateOffice().Organisation.ID, "lobby", model.ScopeDisplay)
	require.NoError(t, err)

	response := fixture.NewClient(token).Get("/floors/" + fixture.Floor.ID + "/spaces")

	assert.Equal(t, api.ErrorCodeNotFound, response.GetErrorCode(http.StatusNotFound))
}

func TestAPIKey_RequiresActiveLicence(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.UpdateColumn(&fixture.Organisation, "licence_expires", "2026-12-31")

	response := fixture.NewKeyClient(model.ScopeDisplay).Get("/buildings")

	assert.Equal(t, api.ErrorCodeNoActiveLicence, response.GetErrorCode(http.StatusForbidden))
}

func TestOperationsForAPIKeys_RefuseUsersAndAnonymousCallers(t *testing.T) {
	fixture := apptest.NewFixture(t)
	pathValues := createPathValues(t, fixture)

	for _, operation := range listOperations(t, "apiKey") {
		managerResponse := sendValidRequest(t, fixture.SignIn(fixture.Manager), operation, pathValues)
		anonymousResponse := sendValidRequest(t, fixture.NewClient(""), operation, pathValues)

		assert.Equal(t, http.StatusForbidden, managerResponse.Code, operation.OperationID)
		assert.Equal(t, http.StatusUnauthorized, anonymousResponse.Code, operation.OperationID)
	}
}

func TestDisplayKey_ReadsTimelineWithoutPersonalData(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	holder := fixture.CreateUser("Anders Lind", func(user *model.User) { user.ShareLocation = true })
	input := fixture.NewRoomInput(room, "10:00", "11:00")
	input.Title = "Salary review"
	fixture.CreateBooking(holder, input)

	response := fixture.NewKeyClient(model.ScopeDisplay).Get("/spaces/" + room.ID + "/timeline")

	assert.JSONEq(t, `{"items": [{"start": "2027-02-09T09:00:00Z", "end": "2027-02-09T10:00:00Z", "isOwnBooking": false}]}`,
		response.Body.String())
}
