package account_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/account"
	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
)

const day = 24 * time.Hour

func authenticate(t *testing.T, fixture *apptest.Fixture, token string) model.Actor {
	t.Helper()
	actor, err := fixture.Accounts.Authenticate(t.Context(), token)
	require.NoError(t, err)
	return actor
}

func assertTokenRefused(t *testing.T, fixture *apptest.Fixture, token string) {
	t.Helper()
	_, err := fixture.Accounts.Authenticate(t.Context(), token)
	assert.ErrorIs(t, err, apperror.Unauthenticated)
}

func TestSignOut_EndsOnlyItsSession(t *testing.T) {
	fixture := apptest.NewFixture(t)
	phoneToken, tabletToken := fixture.SignIn(fixture.Employee).Token, fixture.SignIn(fixture.Employee).Token

	require.NoError(t, fixture.Accounts.SignOut(t.Context(), authenticate(t, fixture, phoneToken)))

	assertTokenRefused(t, fixture, phoneToken)
	assert.Equal(t, fixture.Employee.UserID, authenticate(t, fixture, tabletToken).UserID)
}

func TestAuthenticate_RefusesDeactivatedUser(t *testing.T) {
	fixture := apptest.NewFixture(t)
	token := fixture.SignIn(fixture.Employee).Token

	fixture.UpdateColumn(&model.User{ID: fixture.Employee.UserID}, "active", false)

	assertTokenRefused(t, fixture, token)
}

func TestAuthenticate_RefusesTokenWithOtherSignature(t *testing.T) {
	fixture := apptest.NewFixture(t)
	sessionID := authenticate(t, fixture, fixture.SignIn(fixture.Employee).Token).SessionID

	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: sessionID}).SignedString([]byte("other secret"))

	require.NoError(t, err)
	assertTokenRefused(t, fixture, token)
}

func TestAuthenticate_RefusesSessionUnusedFor90Days(t *testing.T) {
	fixture := apptest.NewFixture(t)
	token := fixture.SignIn(fixture.Employee).Token

	fixture.Clock.Set(fixture.Clock.Now().Add(90 * day))

	assertTokenRefused(t, fixture, token)
}

func TestAuthenticate_RenewsSessionOnUse(t *testing.T) {
	fixture := apptest.NewFixture(t)
	token := fixture.SignIn(fixture.Employee).Token
	fixture.Clock.Set(fixture.Clock.Now().Add(89 * day))
	authenticate(t, fixture, token)

	fixture.Clock.Set(fixture.Clock.Now().Add(89 * day))

	assert.Equal(t, fixture.Employee.UserID, authenticate(t, fixture, token).UserID)
}

func TestNewService_KeepsSigningSecretAcrossRestarts(t *testing.T) {
	fixture := apptest.NewFixture(t)
	token := fixture.SignIn(fixture.Employee).Token

	restarted := apptest.NewFixture(t, map[string]string{"ALCOVE_DATA_DIR": fixture.Config.DataDirectory})

	assert.Equal(t, fixture.Employee.UserID, authenticate(t, restarted, token).UserID)
}

func TestAuthenticate_KeepsLicenceThroughExpiryDateOfBuilding(t *testing.T) {
	expectedLicencesByTime := map[string]model.Licences{
		"2027-02-09 23:59": {Room: true, Desk: true},
		"2027-02-10 00:00": {},
	}
	for localTime, expected := range expectedLicencesByTime {
		t.Run(localTime, func(t *testing.T) {
			fixture := apptest.NewFixture(t)
			fixture.SetTimezone("America/Los_Angeles")
			fixture.UpdateColumn(&fixture.Organisation, "licence_expires", "2027-02-09")

			fixture.SetTime(localTime)

			assert.Equal(t, expected, authenticate(t, fixture, fixture.SignIn(fixture.Employee).Token).Licences)
		})
	}
}

func TestUpdatePreferences_TurnsSharingOffAndKeepsOtherFields(t *testing.T) {
	fixture := apptest.NewFixture(t)
	actor := fixture.CreateUser("Kim Vos", func(user *model.User) { user.ShareLocation, user.ReminderMinutes = true, 5 })

	profile, err := fixture.Accounts.UpdatePreferences(t.Context(), actor, account.PreferenceChanges{ShareLocation: new(false)})

	require.NoError(t, err)
	assert.False(t, profile.User.ShareLocation)
	assert.Equal(t, 5, profile.User.ReminderMinutes)
}
