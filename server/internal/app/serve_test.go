package app_test

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
)

func TestServe_FinishesRunningRequestOnShutdown(t *testing.T) {
	fixture := apptest.NewFixture(t)
	serveCtx, stopServing := context.WithCancel(t.Context())
	subscriptionCtx, _ := fixture.Hub.Subscribe(t.Context(), fixture.Employee)
	fixture.Handler = http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		stopServing()
		<-subscriptionCtx.Done() // Shutdown has begun.
		writer.WriteHeader(http.StatusNoContent)
	})
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	serveResult := make(chan error)
	go func() { serveResult <- fixture.Serve(serveCtx, listener) }()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+listener.Addr().String(), http.NoBody)
	require.NoError(t, err)

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveResult)
}
