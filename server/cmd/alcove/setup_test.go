package main

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/dev/binary"
	"alcove/server/internal/httpapi/api"
)

type object = map[string]any

// installation is the production binary, serving the example office from a new data directory.
type installation struct {
	t         *testing.T
	alcove    binary.Binary
	serverURL string
	token     string
}

func newInstallation(t *testing.T) *installation {
	t.Helper()
	alcove, err := binary.Build(t.Context(), t.TempDir())
	require.NoError(t, err)
	installation := &installation{t: t, alcove: alcove.WithEnvironment("ALCOVE_DATA_DIR=" + filepath.Join(t.TempDir(), "data"))}
	installation.runCommand("import", exampleOffice)

	server, err := installation.alcove.Serve(context.WithoutCancel(t.Context()))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, server.Stop()) })
	installation.serverURL = server.URL
	return installation
}

func (installation *installation) runCommand(arguments ...string) string {
	installation.t.Helper()
	output, err := installation.alcove.Run(installation.t.Context(), arguments...)
	require.NoError(installation.t, err)
	return strings.TrimSpace(output)
}

// setFirstPassword redeems a code from the operator and keeps the session.
func (installation *installation) setFirstPassword(email, password string) {
	body := object{"email": email, "code": installation.runCommand("user", "issue-code", email), "newPassword": password}
	installation.token = callAPI[api.SessionJSONResponse](installation, http.MethodPost, "/auth/password/reset", body, http.StatusOK).Token
}

func callAPI[Reply any](installation *installation, method, path string, body object, expectedStatus int) (reply Reply) {
	t := installation.t
	t.Helper()
	var encoded bytes.Buffer
	if body != nil {
		require.NoError(t, json.NewEncoder(&encoded).Encode(body))
	}
	request, err := http.NewRequestWithContext(t.Context(), method, installation.serverURL+path, &encoded)
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+installation.token)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	require.Equal(t, expectedStatus, response.StatusCode, string(content))
	require.NoError(t, json.Unmarshal(content, &reply))
	return reply
}

func TestBinary_AcceptsFirstBookingAfterSetup(t *testing.T) {
	installation := newInstallation(t)
	installation.setFirstPassword("cleo@example.com", "three plain words")
	credentials := object{"email": "cleo@example.com", "password": "three plain words"}
	installation.token = callAPI[api.SessionJSONResponse](installation, http.MethodPost, "/auth/password", credentials, http.StatusOK).Token
	room := callAPI[struct{ Items []api.SpaceSummary }](installation, http.MethodGet, "/spaces?q=Loom", nil, http.StatusOK).Items[0]
	start := time.Now().Add(48 * time.Hour).Truncate(time.Hour)

	request := object{"spaceId": room.ID, "start": start, "end": start.Add(time.Hour)}
	booking := callAPI[api.Booking](installation, http.MethodPost, "/bookings", request, http.StatusCreated)

	assert.Equal(t, "Loom", booking.Space.Name)
	assert.Equal(t, []api.Booking{booking}, callAPI[struct{ Items []api.Booking }](installation, http.MethodGet, "/bookings", nil, http.StatusOK).Items)
}

func TestBinary_RefusesCodeRequestWithoutSMTP(t *testing.T) {
	body := object{"email": "cleo@example.com", "language": "en"}

	problem := callAPI[api.Problem](newInstallation(t), http.MethodPost, "/auth/code", body, http.StatusConflict)

	assert.Equal(t, api.ErrorCodeMailUnavailable, problem.Code)
}

func TestBinary_EndsAccessWhenCommandDeactivatesUser(t *testing.T) {
	installation := newInstallation(t)
	installation.setFirstPassword("cleo@example.com", "three plain words")

	installation.runCommand("user", "deactivate", "cleo@example.com")

	problem := callAPI[api.Problem](installation, http.MethodGet, "/me", nil, http.StatusUnauthorized)
	assert.Equal(t, api.ErrorCodeUnauthenticated, problem.Code)
}
