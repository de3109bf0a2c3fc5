package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"
	"time"

	"alcove/server/internal/httpurl"
)

const (
	gorushTimeout         = 10 * time.Second
	maxGorushReplyBytes   = 64 << 10
	gorushPlatformIOS     = 1
	gorushPlatformAndroid = 2
)

// unregisteredTokenErrors are the reasons by which APNs and FCM report an uninstalled app.
var unregisteredTokenErrors = []string{"Unregistered", "ExpiredToken", "NotRegistered", "Requested entity was not found."}

// GorushConfig holds the settings of the gateway.
type GorushConfig struct {
	// URL is empty when the server has no gateway.
	URL string `env:"URL"`
	// IOSBundleID is the APNs topic.
	IOSBundleID string `env:"IOS_BUNDLE_ID" envDefault:"app.alcove.mobile"`
}

// gorushSender sends messages in the form that expo-notifications reads.
type gorushSender struct {
	endpoint    string
	iosBundleID string
	client      *http.Client
}

// NewGorushSender returns a sender for a gorush gateway, or nil when config has no URL.
func NewGorushSender(config GorushConfig) (Sender, error) {
	if config.URL == "" {
		return nil, nil
	}
	if !httpurl.IsValid(config.URL) {
		return nil, errors.New("ALCOVE_GORUSH_URL must be an http or https URL, such as http://127.0.0.1:8088")
	}
	return &gorushSender{
		endpoint:    strings.TrimRight(config.URL, "/") + "/api/push",
		iosBundleID: config.IOSBundleID,
		client:      &http.Client{Timeout: gorushTimeout},
	}, nil
}

type object = map[string]any

type gorushReply struct {
	// Counts is the number of tokens of an enabled platform in the request.
	Counts int `json:"counts"`
	// Logs has an entry for each failure. It is filled only when the gateway runs with core.sync.
	Logs []struct {
		Error string `json:"error"`
	} `json:"logs"`
}

// Send implements Sender. gorush replies 200 to a failed push, so the body decides.
func (sender *gorushSender) Send(ctx context.Context, device Device, message Message) error {
	notification := buildAndroidNotification(device, message)
	if device.Platform == PlatformIOS {
		notification = buildIOSNotification(device, message, sender.iosBundleID)
	}
	reply, err := sender.postNotification(ctx, notification)
	switch {
	case err != nil:
		return err
	case reply.Counts == 0:
		return fmt.Errorf("platform %s is not enabled in gorush", device.Platform)
	case len(reply.Logs) == 0:
		return nil
	case slices.Contains(unregisteredTokenErrors, reply.Logs[0].Error):
		return ErrTokenUnregistered
	default:
		return fmt.Errorf("gorush reported %q", reply.Logs[0].Error)
	}
}

func (sender *gorushSender) postNotification(ctx context.Context, notification object) (gorushReply, error) {
	body, err := json.Marshal(object{"notifications": []object{notification}})
	if err != nil {
		return gorushReply{}, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, sender.endpoint, bytes.NewReader(body))
	if err != nil {
		return gorushReply{}, err
	}
	request.Header.Set("Content-Type", "application/json")
	response, err := sender.client.Do(request)
	if err != nil {
		return gorushReply{}, err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return gorushReply{}, fmt.Errorf("gorush replied with status %d", response.StatusCode)
	}

	var reply gorushReply
	if err := json.NewDecoder(io.LimitReader(response.Body, maxGorushReplyBytes)).Decode(&reply); err != nil {
		return gorushReply{}, fmt.Errorf("decode gorush reply: %w", err)
	}
	return reply, nil
}

func buildIOSNotification(device Device, message Message, bundleID string) object {
	return object{
		"platform":    gorushPlatformIOS,
		"tokens":      []string{device.Token},
		"topic":       bundleID,
		"priority":    "high",
		"collapse_id": message.ID,
		"expiration":  time.Now().Add(message.TimeToLive).Unix(),
		"category":    message.Category,
		"title":       message.Title,
		"message":     message.Body,
		"sound":       "default",
		"data":        object{"body": message.Data},
	}
}

// buildAndroidNotification returns a data-only message: with a top-level title or sound, Android
// shows the notification itself, without action buttons. A topic would broadcast it.
func buildAndroidNotification(device Device, message Message) object {
	return object{
		"platform": gorushPlatformAndroid,
		"tokens":   []string{device.Token},
		"android":  object{"priority": "high", "ttl": fmt.Sprintf("%.0fs", message.TimeToLive.Seconds())},
		"data": object{
			"tag":        message.ID,
			"categoryId": message.Category,
			// The app creates one notification channel for each category.
			"channelId": message.Category,
			"title":     message.Title,
			"message":   message.Body,
			// gorush encodes this object as the JSON string that FCM requires.
			"body": message.Data,
		},
	}
}
