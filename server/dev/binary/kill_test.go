package binary_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/dev/binary"
	"alcove/server/dev/fake"
	"alcove/server/internal/apptest"
	"alcove/server/internal/httpapi/api"
)

const (
	killCount            = 5
	writerCount          = 8
	acknowledgedPerRound = 20
)

// bookingWriter books consecutive slots of one room, each with a visitor of its own.
type bookingWriter struct {
	token, roomID string
	firstStart    time.Time
	slotCount     atomic.Int64
}

func (writer *bookingWriter) createBooking(serverURL string) (created api.Booking, err error) {
	slot := writer.slotCount.Add(1)
	start := writer.firstStart.Add(time.Duration(slot) * time.Hour)
	body, _ := json.Marshal(map[string]any{
		"spaceId": writer.roomID, "start": start, "end": start.Add(time.Hour),
		"visitors": []any{map[string]any{"name": "Jonas Berg", "email": fmt.Sprintf("visitor%d@example.com", slot)}},
	})
	request, _ := http.NewRequest(http.MethodPost, serverURL+"/bookings", bytes.NewReader(body))
	request.Header = http.Header{"Authorization": {"Bearer " + writer.token}, "Content-Type": {"application/json"}}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return created, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusCreated {
		return created, fmt.Errorf("status %d", response.StatusCode)
	}
	err = json.NewDecoder(response.Body).Decode(&created)
	return created, err
}

// writeUntilKilled kills server while requests are running, and returns the acknowledged bookings.
func (writer *bookingWriter) writeUntilKilled(t *testing.T, server *binary.Server) (acknowledged []api.Booking) {
	t.Helper()
	var mutex sync.Mutex
	var writers sync.WaitGroup
	for range writerCount {
		writers.Go(func() {
			for created, err := writer.createBooking(server.URL); err == nil; created, err = writer.createBooking(server.URL) {
				mutex.Lock()
				if acknowledged = append(acknowledged, created); len(acknowledged) == acknowledgedPerRound {
					assert.NoError(t, server.Kill())
				}
				mutex.Unlock()
			}
		})
	}
	writers.Wait()
	require.GreaterOrEqual(t, len(acknowledged), acknowledgedPerRound)
	return acknowledged
}

func TestServe_KeepsAcknowledgedBookingsAndTheirMailAfterSIGKILL(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.Clock.Set(time.Now())
	writer := &bookingWriter{token: fixture.SignIn(fixture.Employee).Token, roomID: fixture.CreateRoom().ID, firstStart: time.Now()}
	require.NoError(t, fixture.DB.Close())
	var recipients sync.Map
	alcove, err := binary.Build(t.Context(), t.TempDir())
	require.NoError(t, err)
	smtpVariables, err := fake.StartSMTPServer(t.Context(), func(recipient, _ string) { recipients.Store(recipient, true) })
	require.NoError(t, err)
	alcove = alcove.WithEnvironment(append(smtpVariables, "ALCOVE_DATA_DIR="+fixture.Config.DataDirectory)...)

	var acknowledged []api.Booking
	for range killCount {
		server, err := alcove.Serve(t.Context())
		require.NoError(t, err)
		acknowledged = append(acknowledged, writer.writeUntilKilled(t, server)...)
	}

	server, err := alcove.Serve(t.Context())
	require.NoError(t, err)
	defer func() { assert.NoError(t, server.Stop()) }()
	reopened := apptest.NewFixture(t, map[string]string{"ALCOVE_DATA_DIR": fixture.Config.DataDirectory})
	for _, created := range acknowledged {
		email := reopened.GetBooking(fixture.Employee, created.ID).Visitors[0].Email
		require.Eventually(t, func() bool { _, isSent := recipients.Load(email); return isSent }, 2*time.Minute, 10*time.Millisecond, email)
	}
}
