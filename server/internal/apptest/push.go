package apptest

import (
	"net/http"

	"github.com/stretchr/testify/require"

	"alcove/server/dev/fake"
	"alcove/server/internal/model"
	"alcove/server/internal/push"
)

// SignInWithPushToken returns a client with a new session of actor that has registered token.
func (fixture *Fixture) SignInWithPushToken(actor model.Actor, token string) *Client {
	fixture.t.Helper()
	client := fixture.SignIn(actor)
	response := client.Send(http.MethodPut, "/me/push", push.Device{Platform: push.PlatformIOS, Token: token})
	require.Equal(fixture.t, http.StatusNoContent, response.Code, response.Body.String())
	return client
}

// DeliverNotices delivers the stored notices and returns all pushes sent so far. The notice for
// a user without a push token is among the results of DeliverMail afterwards.
func (fixture *Fixture) DeliverNotices() []fake.Push {
	fixture.t.Helper()
	require.NoError(fixture.t, fixture.Notices.DeliverNotices(fixture.t.Context()))
	return fixture.PushSender.ListPushes()
}
