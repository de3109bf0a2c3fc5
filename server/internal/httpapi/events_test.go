package httpapi_test

import (
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"alcove/server/internal/account"
	"alcove/server/internal/apptest"
	"alcove/server/internal/httpapi/api"
)

func dialEvents(t *testing.T, fixture *apptest.Fixture, token string) *websocket.Conn {
	t.Helper()
	server := httptest.NewServer(fixture.Handler)
	t.Cleanup(server.Close)
	socket, response, err := websocket.DefaultDialer.DialContext(t.Context(), strings.Replace(server.URL, "http", "ws", 1)+"/events", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { assert.NoError(t, socket.Close()) })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(time.Minute)))
	require.NoError(t, socket.WriteJSON(object{"token": token}))
	return socket
}

func subscribeToEvents(t *testing.T, fixture *apptest.Fixture, client *apptest.Client) *websocket.Conn {
	t.Helper()
	socket := dialEvents(t, fixture, client.Token)
	require.Equal(t, api.EventTypeReady, readEvent(t, socket).Type)
	return socket
}

func readEvent(t *testing.T, socket *websocket.Conn) api.Event {
	t.Helper()
	var event api.Event
	require.NoError(t, socket.ReadJSON(&event))
	return event
}

func assertClosedAsUnauthenticated(t *testing.T, socket *websocket.Conn) {
	t.Helper()
	_, _, err := socket.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, 4401), err)
}

func TestEvents_NameFloorOfAnotherUsersBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	socket := subscribeToEvents(t, fixture, fixture.SignIn(fixture.Employee))

	fixture.BookRoom(fixture.Manager, fixture.CreateRoom(), "10:00", "11:00")

	assert.Equal(t, api.Event{Type: api.EventTypeFloorChanged, FloorID: &fixture.Floor.ID}, readEvent(t, socket))
}

func TestEvents_NameOwnBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	socket := subscribeToEvents(t, fixture, fixture.SignIn(fixture.Employee))

	created := fixture.BookRoom(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")

	assert.Equal(t, api.Event{Type: api.EventTypeBookingChanged, BookingID: &created.ID}, readEvent(t, socket))
}

func TestEvents_RefuseInvalidToken(t *testing.T) {
	socket := dialEvents(t, apptest.NewFixture(t), "invalid")

	assertClosedAsUnauthenticated(t, socket)
}

func TestEvents_CloseOnSignOut(t *testing.T) {
	fixture := apptest.NewFixture(t)
	client := fixture.SignIn(fixture.Employee)
	socket := subscribeToEvents(t, fixture, client)

	client.Post("/auth/signout", nil)

	assertClosedAsUnauthenticated(t, socket)
}

func TestEvents_CloseAfterRevocationByAnotherProcess(t *testing.T) {
	fixture := apptest.NewFixture(t)
	socket := subscribeToEvents(t, fixture, fixture.SignIn(fixture.Employee))

	fixture.Write(func(tx *gorm.DB) error { return account.RevokeSessions(tx, fixture.Employee.UserID) })
	require.NoError(t, fixture.RunJobs(t.Context()))

	assertClosedAsUnauthenticated(t, socket)
}
