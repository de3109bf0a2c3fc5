package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
	"alcove/server/internal/httpapi/api"
)

func changePassword(client *apptest.Client, currentPassword string) apptest.Response {
	return client.Send(http.MethodPut, "/me/password", api.ChangePasswordJSONBody{CurrentPassword: currentPassword, NewPassword: newPassword})
}

func TestChangePassword_ReplacesPassword(t *testing.T) {
	fixture, kim := newFixtureWithKim(t)

	require.Equal(t, http.StatusNoContent, changePassword(fixture.SignIn(kim), apptest.Password).Code)

	assert.NoError(t, signInAsKim(t, fixture, newPassword))
	assert.Error(t, signInAsKim(t, fixture, apptest.Password))
}

func TestChangePassword_EndsOnlyOtherSessions(t *testing.T) {
	fixture, kim := newFixtureWithKim(t)
	phone, tablet := fixture.SignIn(kim), fixture.SignIn(kim)

	changePassword(phone, apptest.Password)

	assert.Equal(t, http.StatusOK, phone.Get("/me").Code)
	assert.Equal(t, http.StatusUnauthorized, tablet.Get("/me").Code)
}

func TestChangePassword_LimitsGuessesOfCurrentPassword(t *testing.T) {
	fixture, kim := newFixtureWithKim(t)
	client := fixture.SignIn(kim)
	for range 5 {
		require.Equal(t, api.ErrorCodeInvalidCredentials, changePassword(client, "wrong").GetErrorCode(http.StatusUnauthorized))
	}

	assert.Equal(t, http.StatusTooManyRequests, changePassword(client, apptest.Password).Code)
}

func TestSignOutOtherSessions_KeepsCurrentSessionAndOtherUsers(t *testing.T) {
	fixture, kim := newFixtureWithKim(t)
	phone, tablet, manager := fixture.SignIn(kim), fixture.SignIn(kim), fixture.SignIn(fixture.Manager)

	require.Equal(t, http.StatusNoContent, phone.Post("/auth/signout-others", nil).Code)

	assert.Equal(t, http.StatusUnauthorized, tablet.Get("/me").Code)
	assert.Equal(t, http.StatusOK, phone.Get("/me").Code)
	assert.Equal(t, http.StatusOK, manager.Get("/me").Code)
}
