package passkey_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"alcove/server/dev/fake"
	"alcove/server/internal/apptest"
	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/model"
	"alcove/server/internal/passkey"
)

const verifyPath = "/auth/passkey/verify"

// passkeyFixture has an employee whose phone holds one registered passkey.
type passkeyFixture struct {
	*apptest.Fixture
	phone     *fake.Authenticator
	passkey   api.Passkey
	employee  *apptest.Client
	anonymous *apptest.Client
}

func newFixture(t *testing.T) passkeyFixture {
	t.Helper()
	fixture := passkeyFixture{Fixture: apptest.NewFixture(t, apptest.AppEnvironment), phone: &fake.Authenticator{}}
	fixture.employee, fixture.anonymous = fixture.SignIn(fixture.Employee), fixture.NewClient("")
	fixture.passkey = fixture.employee.AddPasskey("Phone", fixture.phone)
	return fixture
}

func (fixture passkeyFixture) signInWithPhone() apptest.Response {
	return fixture.anonymous.Post(verifyPath, fixture.anonymous.GetCredential(fixture.phone))
}

func assertInvalidPasskey(t *testing.T, response apptest.Response) {
	t.Helper()
	assert.Equal(t, api.ErrorCodeInvalidPasskey, response.GetErrorCode(http.StatusUnauthorized))
}

func TestSignIn_StartsSessionOfOwner(t *testing.T) {
	fixture := newFixture(t)

	session := apptest.DecodeBody[api.SessionJSONResponse](fixture.signInWithPhone(), http.StatusOK)

	user := apptest.DecodeBody[api.User](fixture.NewClient(session.Token).Get("/me"), http.StatusOK)
	assert.Equal(t, fixture.Employee.UserID, user.ID)
}

func TestSignIn_AcceptsPasskeyRepeatedlyAndRecordsLastUse(t *testing.T) {
	fixture := newFixture(t)
	require.Equal(t, http.StatusOK, fixture.signInWithPhone().Code)
	fixture.SetTime("09:30")

	require.Equal(t, http.StatusOK, fixture.signInWithPhone().Code)

	passkeys := apptest.DecodeItems[api.Passkey](fixture.employee.Get("/me/passkeys"))
	assert.Equal(t, new(fixture.ParseTime("09:30")), passkeys[0].LastUsedAt)
}

func TestSignIn_AcceptsConfiguredAndroidApp(t *testing.T) {
	fixture := newFixture(t)
	fixture.phone.Origin = "android:apk-key-hash:-_-_AAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxw"
	fixture.employee.AddPasskey("Tablet", &fake.Authenticator{Origin: fixture.phone.Origin})

	assert.Equal(t, http.StatusOK, fixture.signInWithPhone().Code)
}

func TestSignIn_RefusesReplayedChallenge(t *testing.T) {
	fixture := newFixture(t)
	credential := fixture.anonymous.GetCredential(fixture.phone)
	require.Equal(t, http.StatusOK, fixture.anonymous.Post(verifyPath, credential).Code)

	assertInvalidPasskey(t, fixture.anonymous.Post(verifyPath, credential))
}

func TestSignIn_RefusesExpiredChallenge(t *testing.T) {
	fixture := newFixture(t)
	credential := fixture.anonymous.GetCredential(fixture.phone)
	fixture.SetTime("08:05")

	assertInvalidPasskey(t, fixture.anonymous.Post(verifyPath, credential))
}

func TestSignIn_RefusesOtherOrigin(t *testing.T) {
	for _, origin := range []string{"https://other.example.org", "android:apk-key-hash:AAAAAAECAwQFBgcICQoLDA0ODxAREhMUFRYXGBkaGxw"} {
		fixture := newFixture(t)
		fixture.phone.Origin = origin

		assertInvalidPasskey(t, fixture.signInWithPhone())
	}
}

func TestSignIn_RequiresUserVerification(t *testing.T) {
	fixture := newFixture(t)
	fixture.phone.SkipsVerification = true

	assertInvalidPasskey(t, fixture.signInWithPhone())
}

func TestSignIn_RefusesSignatureOfOtherChallenge(t *testing.T) {
	fixture := newFixture(t)
	var first, second map[string]any
	require.NoError(t, json.Unmarshal(fixture.anonymous.GetCredential(fixture.phone), &first))
	require.NoError(t, json.Unmarshal(fixture.anonymous.GetCredential(fixture.phone), &second))
	second["response"].(map[string]any)["signature"] = first["response"].(map[string]any)["signature"]

	assertInvalidPasskey(t, fixture.anonymous.Post(verifyPath, second))
}

func TestSignIn_RefusesSignatureCounterThatFellBack(t *testing.T) {
	fixture := newFixture(t)
	fixture.UpdateColumn(&passkey.Passkey{ID: fixture.passkey.ID}, "credential",
		gorm.Expr("json_set(credential, '$.authenticator.signCount', 7)"))

	assertInvalidPasskey(t, fixture.signInWithPhone())
}

func TestSignIn_RefusesDeactivatedUser(t *testing.T) {
	fixture := newFixture(t)
	fixture.UpdateColumn(&model.User{ID: fixture.Employee.UserID}, "active", false)

	assertInvalidPasskey(t, fixture.signInWithPhone())
}

func TestSignIn_RefusesMalformedCredential(t *testing.T) {
	assertInvalidPasskey(t, newFixture(t).anonymous.Post(verifyPath, map[string]any{"id": "abc"}))
}

func TestBeginSignIn_LimitsUnfinishedSignInsPerAddress(t *testing.T) {
	fixture := newFixture(t)
	for range 200 {
		require.Equal(t, http.StatusOK, fixture.anonymous.Post("/auth/passkey/options", nil).Code)
	}

	assert.Equal(t, http.StatusTooManyRequests, fixture.anonymous.Post("/auth/passkey/options", nil).Code)
}

func TestBeginSignIn_IsUnavailableWithoutAssociatedApp(t *testing.T) {
	response := apptest.NewFixture(t).NewClient("").Post("/auth/passkey/options", nil)

	assert.Equal(t, api.ErrorCodePasskeysUnavailable, response.GetErrorCode(http.StatusConflict))
}
