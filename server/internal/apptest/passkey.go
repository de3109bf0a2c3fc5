package apptest

import (
	"encoding/json"
	"net/http"

	"github.com/stretchr/testify/require"

	"alcove/server/dev/fake"
	"alcove/server/internal/httpapi/api"
)

// AppEnvironment associates a fixture with an iOS and an Android app, which enables passkeys.
var AppEnvironment = map[string]string{
	"ALCOVE_PUBLIC_URL":           "https://alcove.example.org",
	"ALCOVE_IOS_APP_IDS":          "ABCDE12345.org.example.alcove",
	"ALCOVE_ANDROID_PACKAGE":      "org.example.alcove",
	"ALCOVE_ANDROID_FINGERPRINTS": "fb:ff:bf:00:01:02:03:04:05:06:07:08:09:0a:0b:0c:0d:0e:0f:10:11:12:13:14:15:16:17:18:19:1a:1b:1c",
}

// CreateCredential begins a passkey registration and returns the answer of authenticator.
func (client *Client) CreateCredential(authenticator *fake.Authenticator) json.RawMessage {
	return answerOptions(client.Post("/me/passkeys/options", map[string]any{"password": Password}), authenticator.CreateCredential)
}

// GetCredential begins a passkey sign-in and returns the answer of authenticator.
func (client *Client) GetCredential(authenticator *fake.Authenticator) json.RawMessage {
	return answerOptions(client.Post("/auth/passkey/options", nil), authenticator.GetCredential)
}

// AddPasskey registers a new passkey of authenticator, which must succeed.
func (client *Client) AddPasskey(name string, authenticator *fake.Authenticator) api.Passkey {
	response := client.Post("/me/passkeys", api.AddPasskeyJSONBody{Name: name, Credential: client.CreateCredential(authenticator)})
	return DecodeBody[api.Passkey](response, http.StatusCreated)
}

func answerOptions(response Response, answer func(optionsJSON []byte) (json.RawMessage, error)) json.RawMessage {
	response.t.Helper()
	credential, err := answer(DecodeBody[struct{ PublicKey json.RawMessage }](response, http.StatusOK).PublicKey)
	require.NoError(response.t, err)
	return credential
}
