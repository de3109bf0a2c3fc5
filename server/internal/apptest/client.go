package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/model"
)

// Client sends requests to the handler of a fixture.
type Client struct {
	Token string
	// Header is added to every request.
	Header  http.Header
	fixture *Fixture
}

// Response is the recorded reply to a request.
type Response struct {
	*httptest.ResponseRecorder
	t testing.TB
}

// NewClient returns a client that sends token, or no credentials when token is empty.
func (fixture *Fixture) NewClient(token string) *Client {
	return &Client{Token: token, Header: http.Header{}, fixture: fixture}
}

// SignIn returns a client with a new session of actor.
func (fixture *Fixture) SignIn(actor model.Actor) *Client {
	fixture.t.Helper()
	signIn, err := fixture.Accounts.StartSession(fixture.t.Context(), fixture.GetUser(actor))
	require.NoError(fixture.t, err)
	return fixture.NewClient(signIn.Token)
}

// Get sends a GET request.
func (client *Client) Get(path string) Response { return client.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (client *Client) Post(path string, body any) Response {
	return client.Send(http.MethodPost, path, body)
}

// Send sends a request. A body that is neither nil nor an io.Reader is encoded as JSON.
func (client *Client) Send(method, path string, body any) Response {
	t := client.fixture.t
	t.Helper()
	reader, isReader := body.(io.Reader)
	if body != nil && !isReader {
		encoded, err := json.Marshal(body)
		require.NoError(t, err)
		reader = bytes.NewReader(encoded)
	}
	request := httptest.NewRequestWithContext(t.Context(), method, path, reader)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if client.Token != "" {
		request.Header.Set("Authorization", "Bearer "+client.Token)
	}
	maps.Copy(request.Header, client.Header)

	recorder := httptest.NewRecorder()
	client.fixture.Handler.ServeHTTP(recorder, request)
	return Response{ResponseRecorder: recorder, t: t}
}

// DecodeBody requires response to have expectedStatus and returns its JSON body.
func DecodeBody[Body any](response Response, expectedStatus int) Body {
	response.t.Helper()
	require.Equal(response.t, expectedStatus, response.Code, response.Body.String())
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}

// DecodeItems requires response to be a 200 with a list and returns its items.
func DecodeItems[Item any](response Response) []Item {
	response.t.Helper()
	return DecodeBody[struct{ Items []Item }](response, http.StatusOK).Items
}

// GetErrorCode requires response to be a problem with expectedStatus and returns its code.
func (response Response) GetErrorCode(expectedStatus int) api.ErrorCode {
	response.t.Helper()
	return DecodeBody[api.Problem](response, expectedStatus).Code
}
