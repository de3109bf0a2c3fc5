package passkey_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/dev/fake"
	"alcove/server/internal/apptest"
	"alcove/server/internal/httpapi/api"
)

func beginRegistration(client *apptest.Client, password string) apptest.Response {
	return client.Post("/me/passkeys/options", map[string]any{"password": password})
}

func TestListPasskeys_ReturnsOwnPasskeysOldestFirst(t *testing.T) {
	fixture := newFixture(t)
	tablet := fixture.employee.AddPasskey("Tablet", &fake.Authenticator{})
	fixture.SignIn(fixture.Manager).AddPasskey("Other phone", &fake.Authenticator{})

	passkeys := apptest.DecodeItems[api.Passkey](fixture.employee.Get("/me/passkeys"))

	assert.Equal(t, []api.Passkey{fixture.passkey, tablet}, passkeys)
}

func TestBeginRegistration_RequiresPassword(t *testing.T) {
	response := beginRegistration(newFixture(t).employee, "wrong")

	assert.Equal(t, api.ErrorCodeInvalidCredentials, response.GetErrorCode(http.StatusUnauthorized))
}

func TestBeginRegistration_ExcludesRegisteredPasskeys(t *testing.T) {
	fixture := newFixture(t)

	_, err := fixture.phone.CreateCredential(beginRegistration(fixture.employee, apptest.Password).Body.Bytes())

	assert.ErrorIs(t, err, fake.ErrPasskeyExists)
}

func TestBeginRegistration_RefusesTwentyFirstPasskey(t *testing.T) {
	fixture := newFixture(t)
	for range 19 {
		fixture.employee.AddPasskey("Phone", &fake.Authenticator{})
	}

	response := beginRegistration(fixture.employee, apptest.Password)

	assert.Equal(t, api.ErrorCodePasskeyLimit, response.GetErrorCode(http.StatusConflict))
}

func TestAddPasskey_RefusesReplayedChallenge(t *testing.T) {
	fixture := newFixture(t)
	body := api.AddPasskeyJSONBody{Name: "Tablet", Credential: fixture.employee.CreateCredential(&fake.Authenticator{})}
	added := apptest.DecodeBody[api.Passkey](fixture.employee.Post("/me/passkeys", body), http.StatusCreated)
	fixture.employee.Send(http.MethodDelete, "/me/passkeys/"+added.ID, nil)

	assertInvalidPasskey(t, fixture.employee.Post("/me/passkeys", body))
}

func TestAddPasskey_RefusesChallengeOfOtherUser(t *testing.T) {
	fixture := newFixture(t)
	body := api.AddPasskeyJSONBody{Name: "Tablet", Credential: fixture.employee.CreateCredential(&fake.Authenticator{})}

	assertInvalidPasskey(t, fixture.SignIn(fixture.Manager).Post("/me/passkeys", body))
}

func TestRemovePasskey_StopsItFromSigningIn(t *testing.T) {
	fixture := newFixture(t)

	response := fixture.employee.Send(http.MethodDelete, "/me/passkeys/"+fixture.passkey.ID, nil)

	require.Equal(t, http.StatusNoContent, response.Code)
	assertInvalidPasskey(t, fixture.signInWithPhone())
}

func TestRemovePasskey_HidesPasskeyOfColleague(t *testing.T) {
	fixture := newFixture(t)

	response := fixture.SignIn(fixture.Manager).Send(http.MethodDelete, "/me/passkeys/"+fixture.passkey.ID, nil)

	assert.Equal(t, http.StatusNotFound, response.Code)
}
