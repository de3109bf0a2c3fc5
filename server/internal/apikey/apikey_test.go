package apikey_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apikey"
	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
)

func createKey(t *testing.T, fixture *apptest.Fixture, name string) string {
	t.Helper()
	token, err := fixture.APIKeys.CreateKey(t.Context(), fixture.Organisation.ID, name, model.ScopeSensor)
	require.NoError(t, err)
	return token
}

func TestAuthenticate_ReturnsActorWithoutUser(t *testing.T) {
	fixture := apptest.NewFixture(t)

	actor, err := fixture.APIKeys.Authenticate(t.Context(), createKey(t, fixture, "gateway"))

	require.NoError(t, err)
	assert.Equal(t, model.Actor{
		OrganisationID: fixture.Organisation.ID, APIKeyScope: model.ScopeSensor, Licences: model.Licences{Room: true, Desk: true},
	}, actor)
}

func TestCreateKey_DoesNotStoreToken(t *testing.T) {
	fixture := apptest.NewFixture(t)
	token := createKey(t, fixture, "gateway")

	keys, err := fixture.APIKeys.ListKeys(t.Context(), fixture.Organisation.ID)

	require.NoError(t, err)
	require.Len(t, keys, 1)
	assert.NotContains(t, fmt.Sprint(keys), strings.TrimPrefix(token, apikey.TokenPrefix))
}

func TestCreateKey_RefusesInvalidInput(t *testing.T) {
	fixture := apptest.NewFixture(t)
	createKey(t, fixture, "gateway")

	for _, testCase := range []struct {
		name          string
		scope         model.APIKeyScope
		expectedError string
	}{
		{"gateway", model.ScopeDisplay, `API key "gateway" already exists`},
		{"lobby", "admin", `scope "admin" must be one of [sensor display portal facility]`},
		{"", model.ScopeDisplay, "1 to 200 printable characters"},
		{"two\nlines", model.ScopeDisplay, "1 to 200 printable characters"},
		{strings.Repeat("a", 201), model.ScopeDisplay, "1 to 200 printable characters"},
	} {
		_, err := fixture.APIKeys.CreateKey(t.Context(), fixture.Organisation.ID, testCase.name, testCase.scope)

		assert.ErrorContains(t, err, testCase.expectedError)
	}
}

func TestRevokeKey_EndsOnlyThatKey(t *testing.T) {
	fixture := apptest.NewFixture(t)
	revokedToken, otherToken := createKey(t, fixture, "old gateway"), createKey(t, fixture, "new gateway")

	require.NoError(t, fixture.APIKeys.RevokeKey(t.Context(), fixture.Organisation.ID, "old gateway"))

	_, err := fixture.APIKeys.Authenticate(t.Context(), revokedToken)
	assert.ErrorIs(t, err, apperror.Unauthenticated)
	_, err = fixture.APIKeys.Authenticate(t.Context(), otherToken)
	assert.NoError(t, err)
}

func TestRevokeKey_DoesNotFindKeyOfOtherOrganisation(t *testing.T) {
	fixture := apptest.NewFixture(t)
	createKey(t, fixture, "gateway")

	err := fixture.APIKeys.RevokeKey(t.Context(), fixture.CreateOffice().Organisation.ID, "gateway")

	assert.EqualError(t, err, `API key "gateway" not found`)
}
