package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"alcove/server/internal/apptest"
	"alcove/server/internal/httpapi/api"
)

func TestRequest_RefusesInvalidBodyAndNamesCause(t *testing.T) {
	expectedDetailsByBody := map[string]string{
		`{`:                                      "failed to decode",
		`{}`:                                     `"spaceId" is missing`,
		`{"spaceId": 1}`:                         "/spaceId",
		`{"spaceId": "a", "start": "tomorrow"}`:  "/start",
		`{"spaceId": "a", "date": "2027-02-30"}`: "2027-02-30",
		`{"spaceId": "a", "title": "` + strings.Repeat("x", 201) + `"}`: "200",
	}
	fixture := apptest.NewFixture(t)
	client := fixture.SignIn(fixture.Employee)

	for body, expectedDetail := range expectedDetailsByBody {
		problem := apptest.DecodeBody[api.Problem](client.Post("/bookings", strings.NewReader(body)), http.StatusBadRequest)

		assert.Contains(t, problem.Detail, expectedDetail)
	}
}

func TestRequest_RefusesBodyOver1MB(t *testing.T) {
	fixture := apptest.NewFixture(t)

	response := fixture.SignIn(fixture.Employee).Post("/bookings", object{"title": strings.Repeat("x", 1<<20)})

	assert.Equal(t, api.ErrorCodePayloadTooLarge, response.GetErrorCode(http.StatusRequestEntityTooLarge))
}

func TestRequest_GetsProblemDocumentForUnknownRoute(t *testing.T) {
	response := apptest.NewFixture(t).NewClient("").Get("/unknown")

	assert.Equal(t, api.ErrorCodeNotFound, response.GetErrorCode(http.StatusNotFound))
	assert.Equal(t, "application/problem+json", response.Header().Get("Content-Type"))
}

func TestRequest_RefusesUndeclaredMethod(t *testing.T) {
	response := apptest.NewFixture(t).NewClient("").Send(http.MethodDelete, "/healthz", nil)

	assert.Equal(t, api.ErrorCodeMethodNotAllowed, response.GetErrorCode(http.StatusMethodNotAllowed))
}

func TestRequest_IsLoggedByRoutePattern(t *testing.T) {
	fixture := apptest.NewFixture(t)

	fixture.SignIn(fixture.Employee).Get("/spaces/private-id/timeline?date=2027-03-04")

	assert.Contains(t, fixture.GetLog(), "route=/spaces/:spaceId/timeline status=404")
	assert.NotContains(t, fixture.GetLog(), "private-id")
}

func TestGetReadiness_FailsWithoutRevealingDatabaseError(t *testing.T) {
	fixture := apptest.NewFixture(t)
	assert.NoError(t, fixture.DB.Close())

	problem := apptest.DecodeBody[api.Problem](fixture.NewClient("").Get("/readyz"), http.StatusInternalServerError)

	assert.NotContains(t, problem.Detail, "sql")
}

func TestUpdateCurrentUser_AcceptsEmptyChanges(t *testing.T) {
	fixture := apptest.NewFixture(t)

	response := fixture.SignIn(fixture.Employee).Send(http.MethodPatch, "/me", object{})

	assert.Equal(t, "Maya Chen", apptest.DecodeBody[api.User](response, http.StatusOK).DisplayName)
}

func TestSignIn_UsesForwardedAddressOnlyFromTrustedProxy(t *testing.T) {
	// httptest requests come from 192.0.2.1.
	expectedStatusesByProxies := map[string]int{
		"192.0.2.0/24":    http.StatusOK,
		"198.51.100.0/24": http.StatusTooManyRequests,
	}
	for trustedProxies, expectedStatus := range expectedStatusesByProxies {
		t.Run(trustedProxies, func(t *testing.T) {
			fixture := apptest.NewFixture(t, map[string]string{"ALCOVE_TRUSTED_PROXIES": trustedProxies})
			client := fixture.NewClient("")
			client.Header.Set("X-Forwarded-For", "203.0.113.1")
			for index := range 40 {
				email := fixture.GetUser(fixture.CreateUser(fmt.Sprint("User ", index))).Email
				for range 5 {
					client.Post("/auth/password", object{"email": email, "password": "wrong"})
				}
			}
			client.Header.Set("X-Forwarded-For", "203.0.113.2")

			response := client.Post("/auth/password", object{"email": fixture.GetUser(fixture.Employee).Email, "password": apptest.Password})

			assert.Equal(t, expectedStatus, response.Code)
		})
	}
}
