package push_test

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/push"
)

const successReply = `{"success": "ok", "counts": 1, "logs": []}`

var (
	iPhone       = push.Device{Platform: push.PlatformIOS, Token: "apns-token"}
	androidPhone = push.Device{Platform: push.PlatformAndroid, Token: "fcm-token"}
	reminder     = push.Message{
		ID:         "reminder-1",
		Category:   push.CategoryMeetingEnding,
		Title:      "Fjord",
		Body:       "Your meeting ends at 11:00.",
		Data:       push.Data{BookingID: "booking-1", Deadline: time.Date(2027, 2, 9, 10, 0, 0, 0, time.UTC)},
		TimeToLive: 10 * time.Minute,
	}
)

type mockGateway struct {
	sender  push.Sender
	request struct{ Notifications []json.RawMessage }
}

func startMockGateway(t *testing.T, status int, reply string) *mockGateway {
	t.Helper()
	gateway := &mockGateway{}
	router := http.NewServeMux()
	router.HandleFunc("POST /gorush/api/push", func(response http.ResponseWriter, request *http.Request) {
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&gateway.request))
		response.WriteHeader(status)
		_, err := io.WriteString(response, reply)
		assert.NoError(t, err)
	})
	server := httptest.NewServer(router)
	t.Cleanup(server.Close)
	var err error
	gateway.sender, err = push.NewGorushSender(push.GorushConfig{URL: server.URL + "/gorush/", IOSBundleID: "org.example.alcove"})
	require.NoError(t, err)
	return gateway
}

func TestGorushSender_SendsDataOnlyMessageToAndroid(t *testing.T) {
	gateway := startMockGateway(t, http.StatusOK, successReply)

	require.NoError(t, gateway.sender.Send(t.Context(), androidPhone, reminder))

	assert.JSONEq(t, `{
		"platform": 2,
		"tokens": ["fcm-token"],
		"android": {"priority": "high", "ttl": "600s"},
		"data": {
			"tag": "reminder-1", "categoryId": "meetingEnding", "channelId": "meetingEnding",
			"title": "Fjord", "message": "Your meeting ends at 11:00.",
			"body": {"bookingId": "booking-1", "deadline": "2027-02-09T10:00:00Z"}
		}
	}`, string(gateway.request.Notifications[0]))
}

func TestGorushSender_SendsCategoryAndTopicToIOS(t *testing.T) {
	gateway := startMockGateway(t, http.StatusOK, successReply)

	require.NoError(t, gateway.sender.Send(t.Context(), iPhone, reminder))

	var actual map[string]any
	require.NoError(t, json.Unmarshal(gateway.request.Notifications[0], &actual))
	assert.Subset(t, actual, map[string]any{
		"platform": 1.0, "tokens": []any{"apns-token"}, "topic": "org.example.alcove",
		"category": "meetingEnding", "title": "Fjord", "message": "Your meeting ends at 11:00.",
		"data": map[string]any{"body": map[string]any{"bookingId": "booking-1", "deadline": "2027-02-09T10:00:00Z"}},
	})
}

func TestGorushSender_ReportsFailure(t *testing.T) {
	testCases := map[string]struct {
		status               int
		reply, expectedError string
	}{
		"failure in logs":   {http.StatusOK, `{"counts": 1, "logs": [{"error": "BadDeviceToken"}]}`, "BadDeviceToken"},
		"platform disabled": {http.StatusOK, `{"counts": 0, "logs": []}`, "ios is not enabled"},
		"error status":      {http.StatusBadGateway, "", "status 502"},
		"reply is not JSON": {http.StatusOK, "<html>", "decode gorush reply"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			gateway := startMockGateway(t, testCase.status, testCase.reply)

			assert.ErrorContains(t, gateway.sender.Send(t.Context(), iPhone, reminder), testCase.expectedError)
		})
	}
}

func TestGorushSender_RecognisesUnregisteredToken(t *testing.T) {
	gateway := startMockGateway(t, http.StatusOK, `{"counts": 1, "logs": [{"error": "Unregistered"}]}`)

	assert.ErrorIs(t, gateway.sender.Send(t.Context(), iPhone, reminder), push.ErrTokenUnregistered)
}

func TestNewGorushSender_ReturnsNilWithoutURL(t *testing.T) {
	sender, err := push.NewGorushSender(push.GorushConfig{})

	require.NoError(t, err)
	assert.Nil(t, sender)
}

func TestNewGorushSender_RefusesURLWithoutScheme(t *testing.T) {
	_, err := push.NewGorushSender(push.GorushConfig{URL: "localhost:8088"})

	assert.ErrorContains(t, err, "ALCOVE_GORUSH_URL")
}
