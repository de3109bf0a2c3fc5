// Package mail lays out mail, queues it in an outbox and sends it over SMTP.
package mail

import (
	"context"
	"errors"
	"time"

	"alcove/server/internal/model"
)

// ErrRejected is wrapped by the error of a Sender when a retry cannot succeed.
var ErrRejected = errors.New("mail was rejected")

// Sender delivers one message. It must be safe for concurrent use.
// Its errors are logged, so they must not hold addresses or content.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Address is a mailbox with an optional display name.
type Address struct {
	Name  string
	Email string
}

// Message is a mail to one recipient. Every string is plain text; the layout escapes it.
type Message struct {
	To       Address
	ReplyTo  Address
	Language model.Language
	Subject  string
	// Heading defaults to Subject.
	Heading    string
	Paragraphs []string
	// Code is a short value to copy, such as a sign-in code.
	Code    string
	Details []Detail
	// Footnote is small print below the details.
	Footnote string
	Calendar *CalendarPart
	// IsCancellation exempts the message from DeleteByAddress.
	IsCancellation bool

	// Key makes the status readable. A message replaces the earlier one with the same key, sent or not.
	Key string
	// ExpiresAt ends the retries. It defaults to three days after the message was queued.
	ExpiresAt time.Time

	// ID and Date are set by the outbox and stay the same across retries.
	ID   string
	Date time.Time
}

// Detail is a labelled row of a message. A row with an empty Value is omitted.
type Detail struct {
	Label string
	Value string
}

// CalendarPart is an iCalendar object. Method must equal its METHOD property.
type CalendarPart struct {
	Method  string
	Content string
}
