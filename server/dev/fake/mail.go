package fake

import (
	"context"
	"sync"

	"alcove/server/internal/mail"
)

var senderAddress = mail.Address{Name: "Alcove", Email: "alcove@example.org"}

// SentMail is a message that a MailSender has accepted.
type SentMail struct {
	mail.Message `json:"-"`
	Recipient    string `json:"recipient"`
	RawMessage   string `json:"rawMessage"`
}

// MailSender records messages instead of sending them.
type MailSender struct {
	mutex sync.Mutex
	sent  []SentMail
	err   error
}

// Send records message, or returns the error passed to SetError.
func (sender *MailSender) Send(_ context.Context, message mail.Message) error {
	content, err := mail.Compose(message, senderAddress)
	if err != nil {
		return err
	}
	sender.mutex.Lock()
	defer sender.mutex.Unlock()
	if sender.err == nil {
		sender.sent = append(sender.sent, SentMail{Message: message, Recipient: message.To.Email, RawMessage: string(content)})
	}
	return sender.err
}

// SetError makes Send fail with err. A nil err ends the outage.
func (sender *MailSender) SetError(err error) {
	sender.mutex.Lock()
	defer sender.mutex.Unlock()
	sender.err = err
}

// ListMail returns the recorded messages, oldest first.
func (sender *MailSender) ListMail() []SentMail {
	sender.mutex.Lock()
	defer sender.mutex.Unlock()
	return append([]SentMail{}, sender.sent...)
}
