package main

import (
	"io"
	"net"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// smtpInbox accepts every message.
type smtpInbox struct{ messages chan string }

func (smtpInbox) Mail(string, *smtp.MailOptions) error { return nil }
func (smtpInbox) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (smtpInbox) Reset()                               {}
func (smtpInbox) Logout() error                        { return nil }

func (inbox smtpInbox) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	inbox.messages <- string(content)
	return err
}

// startSMTPServer points the commands at a local server and returns the messages that it receives.
func startSMTPServer(t *testing.T) <-chan string {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	inbox := smtpInbox{messages: make(chan string, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return inbox, nil }))
	go func() { _ = server.Serve(listener) }() // Serve returns when the listener closes.
	t.Cleanup(func() { assert.NoError(t, listener.Close()) })

	host, port, err := net.SplitHostPort(listener.Addr().String())
	require.NoError(t, err)
	t.Setenv("ALCOVE_SMTP_HOST", host)
	t.Setenv("ALCOVE_SMTP_PORT", port)
	t.Setenv("ALCOVE_SMTP_SECURITY", "none")
	t.Setenv("ALCOVE_SMTP_FROM", "alcove@example.com")
	return inbox.messages
}

func TestSendTest_DeliversMessage(t *testing.T) {
	messages := startSMTPServer(t)

	mustExecuteCommand(t, "mail", "send-test", "ada@example.com")

	assert.Contains(t, <-messages, "To: <ada@example.com>")
}

func TestSendTest_ReportsFailureOfSMTPServer(t *testing.T) {
	startSMTPServer(t)
	t.Setenv("ALCOVE_SMTP_SECURITY", "starttls")

	_, err := executeCommand(t, "mail", "send-test", "ada@example.com")

	assert.ErrorContains(t, err, "STARTTLS")
}

func TestSendTest_NamesMissingSetting(t *testing.T) {
	_, err := executeCommand(t, "mail", "send-test", "ada@example.com")

	assert.EqualError(t, err, "ALCOVE_SMTP_HOST is not set")
}
