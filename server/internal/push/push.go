// Package push sends remote notifications to the devices that users are signed in on.
package push

import (
	"context"
	"errors"
	"time"
)

// Platform selects the push network of a device.
type Platform string

// The platforms.
const (
	PlatformIOS     Platform = "ios"
	PlatformAndroid Platform = "android"
)

// Category selects the action buttons of a notification. The app registers the same identifiers.
type Category string

// The categories.
const (
	CategoryNotice        Category = "notice"
	CategoryMeetingEnding Category = "meetingEnding"
	CategoryCheckInDue    Category = "checkInDue"
)

// Device is the address of one app installation.
type Device struct {
	Platform Platform `json:"platform"`
	// Token is the APNs device token or the FCM registration token.
	Token string `json:"token"`
}

// Message is a notification for every device of one user.
type Message struct {
	// ID has at most 64 bytes. A device replaces a notification that has the same ID.
	ID       string   `json:"id"`
	UserID   string   `json:"userId"`
	Category Category `json:"category"`
	Title    string   `json:"title"`
	Body     string   `json:"body"`
	Data     Data     `json:"data"`
	// TimeToLive is how long the push network keeps the message for a device that is offline.
	TimeToLive time.Duration `json:"-"`
}

// Data is what the app needs to respond to a notification.
type Data struct {
	BookingID string `json:"bookingId,omitempty"`
	// Deadline is the end or the check-in deadline that a reminder is about.
	Deadline time.Time `json:"deadline,omitzero"`
	// Route is the screen of the app that a tap on a notice opens.
	Route string `json:"route,omitempty"`
}

// ErrTokenUnregistered means that a token will never work again, as after an uninstall.
var ErrTokenUnregistered = errors.New("device token is no longer registered")

// Sender hands a message to the push network of a device. It is called concurrently.
type Sender interface {
	Send(ctx context.Context, device Device, message Message) error
}
