package mail_test

import (
	"crypto/tls"
	"encoding/pem"
	"io"
	"log"
	"net"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/mail"
)

type receivedMail struct {
	username, password, recipient, content string
	isEncrypted                            bool
}

// smtpBackend offers AUTH LOGIN only, as Microsoft 365 does.
type smtpBackend struct {
	received       chan receivedMail
	recipientError error
}

type smtpSession struct {
	backend    *smtpBackend
	connection *smtp.Conn
	mail       receivedMail
	loginStep  int
}

func (backend *smtpBackend) NewSession(connection *smtp.Conn) (smtp.Session, error) {
	return &smtpSession{backend: backend, connection: connection}, nil
}

func (*smtpSession) AuthMechanisms() []string                 { return []string{sasl.Login} }
func (session *smtpSession) Auth(string) (sasl.Server, error) { return session, nil }
func (*smtpSession) Mail(string, *smtp.MailOptions) error     { return nil }
func (*smtpSession) Reset()                                   {}
func (*smtpSession) Logout() error                            { return nil }

// Next implements the server side of AUTH LOGIN, which go-sasl lacks.
func (session *smtpSession) Next(response []byte) (challenge []byte, isDone bool, err error) {
	session.loginStep++
	switch session.loginStep {
	case 1:
		return []byte("Username:"), false, nil
	case 2:
		session.mail.username = string(response)
		return []byte("Password:"), false, nil
	default:
		session.mail.password = string(response)
		return nil, true, nil
	}
}

func (session *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	session.mail.recipient = recipient
	return session.backend.recipientError
}

func (session *smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	session.mail.content = string(content)
	_, session.mail.isEncrypted = session.connection.TLSConnectionState()
	session.backend.received <- session.mail
	return err
}

// listenOnLoopback returns a listener and the settings of a sender that connects to it.
func listenOnLoopback(t *testing.T, security string) (net.Listener, mail.SMTPConfig) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	return listener, mail.SMTPConfig{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: security,
		From: "Alcove <alcove@example.org>", Timeout: time.Minute,
	}
}

// startSMTPServer serves with security and returns the settings of a sender that trusts its certificate.
func startSMTPServer(t *testing.T, security string, recipientError error) (mail.SMTPConfig, <-chan receivedMail) {
	t.Helper()
	certificateSource := httptest.NewTLSServer(nil) // Its certificate is valid for 127.0.0.1.
	certificateSource.Close()
	tlsConfig := &tls.Config{Certificates: certificateSource.TLS.Certificates}

	listener, config := listenOnLoopback(t, security)
	config.CAFile = filepath.Join(t.TempDir(), "ca.pem")
	certificate := pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateSource.Certificate().Raw})
	require.NoError(t, os.WriteFile(config.CAFile, certificate, 0o600))

	backend := &smtpBackend{received: make(chan receivedMail, 1), recipientError: recipientError}
	server := smtp.NewServer(backend)
	server.ErrorLog = log.New(io.Discard, "", 0)
	switch security {
	case mail.SecurityStartTLS:
		server.TLSConfig = tlsConfig
	case mail.SecurityTLS:
		listener = tls.NewListener(listener, tlsConfig)
	default:
		server.AllowInsecureAuth = true
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return config, backend.received
}
