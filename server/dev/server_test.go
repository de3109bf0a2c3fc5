package main

import (
	"bufio"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/dev/demo"
	"alcove/server/internal/httpapi/api"
)

// startTime is a Tuesday, 09:50 in Amsterdam.
const startTime = "2027-01-12T08:50:00Z"

type testClient struct {
	t     *testing.T
	url   string
	token string
}

// startServer runs the command until the test ends.
func startServer(t *testing.T, arguments ...string) *testClient {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	reader, writer := io.Pipe()
	command := newCommand()
	command.SetArgs(append([]string{"--listen", "127.0.0.1:0", "--now", startTime}, arguments...))
	command.SetOut(writer)
	result := make(chan error, 1)
	go func() {
		err := command.ExecuteContext(ctx)
		writer.CloseWithError(err)
		result <- err
	}()
	t.Cleanup(func() {
		cancel()
		assert.NoError(t, <-result)
	})

	line, err := bufio.NewReader(reader).ReadString('\n')
	require.NoError(t, err)
	return &testClient{t: t, url: strings.TrimSpace(strings.TrimPrefix(line, "Listening on "))}
}

// send requires a 2xx reply, and decodes its body into result unless that is nil.
func (client *testClient) send(method, path, body string, result any) http.Header {
	client.t.Helper()
	request, err := http.NewRequestWithContext(client.t.Context(), method, client.url+path, strings.NewReader(body))
	require.NoError(client.t, err)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+client.token)
	response, err := http.DefaultClient.Do(request)
	require.NoError(client.t, err)
	defer response.Body.Close()
	require.Less(client.t, response.StatusCode, http.StatusMultipleChoices, path)
	if result != nil {
		require.NoError(client.t, json.NewDecoder(response.Body).Decode(result))
	}
	return response.Header
}

func (client *testClient) signIn(email, password string) *testClient {
	client.t.Helper()
	var result struct{ Token string }
	client.send(http.MethodPost, "/auth/password", fmt.Sprintf(`{"email": %q, "password": %q}`, email, password), &result)
	return &testClient{t: client.t, url: client.url, token: result.Token}
}

func (client *testClient) setClock(now string) {
	client.t.Helper()
	client.send(http.MethodPut, "/dev/clock", fmt.Sprintf(`{"now": %q}`, now), nil)
}

func listItems[Item any](client *testClient, path string) []Item {
	client.t.Helper()
	var result struct{ Items []Item }
	client.send(http.MethodGet, path, "", &result)
	return result.Items
}

func listBookingStatuses(client *testClient) (statuses []string) {
	client.t.Helper()
	for _, booking := range listItems[api.Booking](client, "/bookings") {
		statuses = append(statuses, booking.Space.Name+" "+string(booking.Status))
	}
	return statuses
}

func TestServer_AcceptsEveryTestLogin(t *testing.T) {
	client := startServer(t)

	for _, login := range demo.Logins {
		assert.NotEmpty(t, client.signIn(login.Email, defaultPassword).token)
	}
}

func TestServer_ReplacesDemoOffice(t *testing.T) {
	client := startServer(t, "--office", "../../docs/example-office", "--password", "other password")

	buildings := listItems[api.Building](client.signIn("ada@example.com", "other password"), "/buildings")

	require.Len(t, buildings, 1)
	assert.Equal(t, "The Mill", buildings[0].Name)
}

func TestServer_AnswersPreflightRequest(t *testing.T) {
	header := startServer(t).send(http.MethodOptions, "/bookings", "", nil)

	assert.Equal(t, "*", header.Get("Access-Control-Allow-Origin"))
	assert.Contains(t, header.Get("Access-Control-Allow-Headers"), "Authorization")
}

func TestServer_RemovesDataDirectoryOnExit(t *testing.T) {
	temporaryDirectory := t.TempDir()
	t.Setenv("TMPDIR", temporaryDirectory)

	t.Run("start and stop", func(t *testing.T) { startServer(t) })

	entries, err := os.ReadDir(temporaryDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestDemo_GivesNewEmployeeNoBookings(t *testing.T) {
	assert.Empty(t, listBookingStatuses(startServer(t).signIn(demo.NewEmployeeEmail, defaultPassword)))
}

func TestDemo_ReleasesMeetingThatEmployeeMisses(t *testing.T) {
	client := startServer(t).signIn(demo.EmployeeEmail, defaultPassword)

	client.setClock("2027-01-12T09:15:00Z")

	assert.Contains(t, listBookingStatuses(client), "Fjord released")
}

func TestDemo_IsBookedAfterClockJumps(t *testing.T) {
	client := startServer(t).signIn(demo.EmployeeEmail, defaultPassword)

	// The next afternoon, a Sunday night, and the hour after a clock change.
	for _, now := range []string{"2027-01-13T15:00:00Z", "2027-01-31T22:30:00Z", "2027-03-28T01:30:00Z"} {
		client.setClock(now)

		assert.Subset(t, listBookingStatuses(client), []string{"Desk 2.05 checkedIn", "Fjord reserved"}, now)
		start, err := time.Parse(time.RFC3339, now)
		require.NoError(t, err)
		query := "/availability?start=" + now + "&end=" + start.Add(time.Minute).Format(time.RFC3339)
		for _, building := range listItems[api.Building](client, "/buildings") {
			for _, floor := range building.Floors {
				assert.GreaterOrEqual(t, len(listItems[any](client, "/floors/"+floor.ID+query)), 4, "%s at %s", floor.Name, now)
			}
		}
	}
}
