package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v5"

	"alcove/server/internal/apperror"
	"alcove/server/internal/realtime"
)

const (
	socketAuthenticationTimeout = 10 * time.Second
	socketWriteTimeout          = 10 * time.Second
	socketPingInterval          = 30 * time.Second
	socketPongTimeout           = 75 * time.Second
	socketBufferBytes           = 1024

	closeUnauthenticated = 4401
	closeNoActiveLicence = 4403
)

var upgrader = websocket.Upgrader{
	ReadBufferSize:  socketBufferBytes,
	WriteBufferSize: socketBufferBytes,
	// The first message authenticates the socket, not a cookie, so the origin grants nothing.
	CheckOrigin: func(*http.Request) bool { return true },
	// streamEvents returns the error, which is then sent as a problem document.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// streamEvents handles GET /events.
func (server *Server) streamEvents(c *echo.Context) error {
	socket, err := upgrader.Upgrade(batchingHijacker{c.Response()}, c.Request(), nil)
	if err != nil {
		return apperror.InvalidRequest.Errorf("%s", err)
	}
	socket.SetReadLimit(socketBufferBytes)
	ctx, cancel := context.WithCancelCause(context.WithoutCancel(c.Request().Context()))
	ctx, subscription, err := server.subscribeSocket(ctx, socket)
	if err != nil {
		cancel(err)
		closeSocket(socket, err)
		return nil
	}
	// Returning frees the request's buffers and its stack, which the database query has grown.
	// Closing the socket ends the reader, and so the subscription.
	go func() { cancel(readUntilDisconnected(socket)) }()
	go func() { closeSocket(socket, writeEvents(ctx, socket, subscription)) }()
	return nil
}

func closeSocket(socket *websocket.Conn, cause error) {
	closeMessage := websocket.FormatCloseMessage(getCloseCode(cause), "")
	// A failure means that the client has disconnected.
	_ = socket.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(socketWriteTimeout))
	_ = socket.Close()
}

// subscribeSocket subscribes the user whose token is the first message, as Hub.Subscribe does.
func (server *Server) subscribeSocket(ctx context.Context, socket *websocket.Conn) (context.Context, *realtime.Subscription, error) {
	token, err := readToken(socket)
	if err != nil {
		return nil, nil, err
	}
	actor, err := server.authorizeToken(ctx, token, accessLicensed)
	if err != nil {
		return nil, nil, err
	}
	ctx, subscription := server.Hub.Subscribe(ctx, actor)
	// A revocation since the first check has found no subscription to end.
	_, err = server.authorizeToken(ctx, token, accessLicensed)
	return ctx, subscription, err
}

func readToken(socket *websocket.Conn) (string, error) {
	var message struct {
		Token string `json:"token"`
	}
	if err := socket.SetReadDeadline(time.Now().Add(socketAuthenticationTimeout)); err != nil {
		return "", err
	}
	err := socket.ReadJSON(&message)
	return message.Token, err
}

// readUntilDisconnected processes pongs and discards other messages.
func readUntilDisconnected(socket *websocket.Conn) error {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(socketPongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = socket.NextReader()
	}
	return err
}

func writeEvents(ctx context.Context, socket *websocket.Conn, subscription *realtime.Subscription) error {
	pingTicker := time.NewTicker(socketPingInterval)
	defer pingTicker.Stop()
	for {
		var err error
		select {
		case <-ctx.Done():
			return context.Cause(ctx)
		case <-pingTicker.C:
			err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
		case event := <-subscription.Events():
			err = writeQueuedEvents(socket, event, subscription.Events())
		}
		if err != nil {
			return err
		}
	}
}

// writeQueuedEvents sends first together with the events that are queued behind it.
func writeQueuedEvents(socket *websocket.Conn, first *realtime.Event, queue <-chan *realtime.Event) error {
	return socket.NetConn().(*batchingConn).batchWrites(func() error {
		err := errors.Join(socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)), socket.WriteJSON(first))
		for range len(queue) {
			err = errors.Join(err, socket.WriteJSON(<-queue))
		}
		return err
	})
}

func getCloseCode(cause error) int {
	switch {
	case errors.Is(cause, apperror.Unauthenticated), errors.Is(cause, realtime.ErrSessionRevoked):
		return closeUnauthenticated
	case errors.Is(cause, apperror.NoActiveLicence):
		return closeNoActiveLicence
	default:
		return websocket.CloseGoingAway
	}
}
