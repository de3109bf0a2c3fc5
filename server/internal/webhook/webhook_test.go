package webhook_test

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"
	"time"

	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
	"alcove/server/internal/visitor"
)

type receivedEvent struct {
	Type   string
	Data   map[string]any
	body   []byte
	header http.Header
}

// receiver is a local endpoint that replies with statuses in turn, then with 204.
type receiver struct {
	secret   string
	mutex    sync.Mutex
	statuses []int
	events   []receivedEvent
}

func registerReceiver(t *testing.T, fixture *apptest.Fixture, organisationID string, statuses ...int) *receiver {
	t.Helper()
	receiver := &receiver{statuses: statuses}
	server := httptest.NewServer(receiver)
	t.Cleanup(server.Close)
	var err error
	receiver.secret, err = fixture.Webhooks.CreateEndpoint(t.Context(), organisationID, model.NewID(), server.URL)
	require.NoError(t, err)
	return receiver
}

func (receiver *receiver) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	receiver.mutex.Lock()
	defer receiver.mutex.Unlock()
	event := receivedEvent{header: request.Header}
	event.body, _ = io.ReadAll(request.Body)
	_ = json.Unmarshal(event.body, &event)
	receiver.events = append(receiver.events, event)
	status := http.StatusNoContent
	if len(receiver.statuses) > 0 {
		status, receiver.statuses = receiver.statuses[0], receiver.statuses[1:]
	}
	writer.WriteHeader(status)
}

// deliverEvents runs the jobs after delay and returns every event received so far.
func (receiver *receiver) deliverEvents(t *testing.T, fixture *apptest.Fixture, delay time.Duration) []receivedEvent {
	t.Helper()
	fixture.Clock.Set(fixture.Clock.Now().Add(delay))
	require.NoError(t, fixture.RunJobs(t.Context()))
	receiver.mutex.Lock()
	defer receiver.mutex.Unlock()
	return receiver.events
}

func bookNextMonth(fixture *apptest.Fixture) model.Booking {
	input := fixture.NewRoomInput(fixture.CreateRoom(), "2027-03-09 10:00", "2027-03-09 11:00")
	input.Title = "Merger talks"
	input.Visitors = []visitor.Input{{Contact: model.Contact{Name: "Jonas Berg", Company: "Nordlys", Email: "jonas@example.com"}}}
	return fixture.CreateBooking(fixture.Employee, input)
}

func TestDeliverDueEvents_SignsEvent(t *testing.T) {
	fixture := apptest.NewFixture(t)
	receiver := registerReceiver(t, fixture, fixture.Organisation.ID)
	created := fixture.BookDay(fixture.Employee, fixture.CreateDesk(), "2027-03-09")

	event := receiver.deliverEvents(t, fixture, 0)[0]

	verifier, err := standardwebhooks.NewWebhook(receiver.secret)
	require.NoError(t, err)
	assert.NoError(t, verifier.Verify(event.body, event.header))
	assert.Equal(t, created.ID, event.Data["id"])
}

func TestDeliverDueEvents_SendsEachChange(t *testing.T) {
	fixture := apptest.NewFixture(t)
	receiver := registerReceiver(t, fixture, fixture.Organisation.ID)
	_, err := fixture.Bookings.CancelBooking(t.Context(), fixture.Employee, bookNextMonth(fixture).ID)
	require.NoError(t, err)

	var eventTypes []string
	for _, event := range receiver.deliverEvents(t, fixture, 0) {
		eventTypes = append(eventTypes, event.Type)
	}

	assert.ElementsMatch(t, []string{"booking.created", "visitor.created", "booking.cancelled", "visitor.cancelled"}, eventTypes)
}

func TestDeliverDueEvents_SendsNoTitleOrIdentity(t *testing.T) {
	fixture := apptest.NewFixture(t)
	receiver := registerReceiver(t, fixture, fixture.Organisation.ID)
	bookNextMonth(fixture)

	events := receiver.deliverEvents(t, fixture, 0)

	require.Len(t, events, 2)
	assert.NotRegexp(t, "(?i)merger|jonas|nordlys|maya|"+fixture.Employee.UserID, string(events[0].body)+string(events[1].body))
}

func TestDeliverDueEvents_RetriesWithSameIDAfterDelay(t *testing.T) {
	fixture := apptest.NewFixture(t)
	receiver := registerReceiver(t, fixture, fixture.Organisation.ID, http.StatusBadGateway)
	fixture.BookDay(fixture.Employee, fixture.CreateDesk(), "2027-03-09")
	receiver.deliverEvents(t, fixture, 0)
	require.Len(t, receiver.deliverEvents(t, fixture, time.Second), 1)

	receiver.deliverEvents(t, fixture, time.Minute)

	events := receiver.deliverEvents(t, fixture, time.Hour)
	require.Len(t, events, 2)
	assert.Equal(t, events[0].header.Get("webhook-id"), events[1].header.Get("webhook-id"))
}

func TestDeliverDueEvents_DropsEventAfterEleventhAttempt(t *testing.T) {
	fixture := apptest.NewFixture(t)
	receiver := registerReceiver(t, fixture, fixture.Organisation.ID, slices.Repeat([]int{http.StatusFound}, 20)...)
	fixture.BookDay(fixture.Employee, fixture.CreateDesk(), "2027-03-09")

	for range 12 {
		receiver.deliverEvents(t, fixture, 24*time.Hour)
	}

	assert.Len(t, receiver.deliverEvents(t, fixture, 0), 11)
	assert.Zero(t, fixture.CountRows("webhook_deliveries"))
}

func TestDeliverDueEvents_LogsFailedRequestWithoutURL(t *testing.T) {
	fixture := apptest.NewFixture(t)
	server := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }))
	t.Cleanup(server.Close)
	_, err := fixture.Webhooks.CreateEndpoint(t.Context(), fixture.Organisation.ID, "facilities", server.URL+"/secret-path")
	require.NoError(t, err)
	fixture.BookDay(fixture.Employee, fixture.CreateDesk(), "2027-03-09")

	require.NoError(t, fixture.Webhooks.DeliverDueEvents(t.Context()))

	assert.Contains(t, fixture.GetLog(), "webhook not delivered")
	assert.NotContains(t, fixture.GetLog(), "secret-path")
}

func TestDeliverDueEvents_SkipsOtherOrganisations(t *testing.T) {
	fixture := apptest.NewFixture(t)
	receiver := registerReceiver(t, fixture, fixture.CreateOffice().Organisation.ID)

	bookNextMonth(fixture)

	assert.Empty(t, receiver.deliverEvents(t, fixture, 0))
}

func TestCreateEndpoint_RefusesURLWithoutScheme(t *testing.T) {
	fixture := apptest.NewFixture(t)

	_, err := fixture.Webhooks.CreateEndpoint(t.Context(), fixture.Organisation.ID, "facilities", "example.org/hook")

	assert.ErrorContains(t, err, "absolute https or http URL")
}
