package apptest

import (
	"io"
	"log"
	"net"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// StartSMTPServer accepts every message on a loopback port until the test ends, and passes each
// complete one to onMessage. It returns the ALCOVE_SMTP_* variables that select the server.
func StartSMTPServer(t *testing.T, onMessage func(recipient, content string)) map[string]string {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{onMessage: onMessage}, nil
	}))
	server.ErrorLog = log.New(io.Discard, "", 0)
	go func() { _ = server.Serve(listener) }() // Serve returns when the listener closes.
	t.Cleanup(func() { require.NoError(t, listener.Close()) })

	host, port, err := net.SplitHostPort(listener.Addr().String())
	require.NoError(t, err)
	return map[string]string{
		"ALCOVE_SMTP_HOST": host, "ALCOVE_SMTP_PORT": port, "ALCOVE_SMTP_SECURITY": "none", "ALCOVE_SMTP_FROM": "alcove@example.org",
	}
}

type smtpSession struct {
	onMessage func(recipient, content string)
	recipient string
}

func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }

func (session *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	session.recipient = recipient
	return nil
}

func (session *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	if err == nil {
		session.onMessage(session.recipient, string(content))
	}
	return err
}
