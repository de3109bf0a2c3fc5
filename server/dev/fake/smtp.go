package fake

import (
	"context"
	"io"
	"log"
	"net"

	"github.com/emersion/go-smtp"
)

// StartSMTPServer accepts every message on a loopback port until ctx ends, and passes each complete
// one to onMessage. It returns the ALCOVE_SMTP_* variables that select the server, each as NAME=value.
func StartSMTPServer(ctx context.Context, onMessage func(recipient, content string)) ([]string, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{onMessage: onMessage}, nil
	}))
	server.ErrorLog = log.New(io.Discard, "", 0)
	go func() { _ = server.Serve(listener) }() // Serve returns when the listener closes.
	context.AfterFunc(ctx, func() { _ = listener.Close() })

	host, port, err := net.SplitHostPort(listener.Addr().String())
	return []string{
		"ALCOVE_SMTP_HOST=" + host, "ALCOVE_SMTP_PORT=" + port, "ALCOVE_SMTP_SECURITY=none", "ALCOVE_SMTP_FROM=alcove@example.org",
	}, err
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
