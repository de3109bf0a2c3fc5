package mail

import (
	"bytes"
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/textproto"
	"os"
	"time"

	gomail "github.com/go-mail/mail/v2"
)

// The values of ALCOVE_SMTP_SECURITY.
const (
	SecurityStartTLS = "starttls"
	SecurityTLS      = "tls"
	SecurityNone     = "none"
)

// SMTPConfig holds the ALCOVE_SMTP_* settings. Mail is off while Host is empty.
type SMTPConfig struct {
	Host     string        `env:"HOST"`
	Port     int           `env:"PORT" envDefault:"587"`
	Security string        `env:"SECURITY" envDefault:"starttls"`
	Username string        `env:"USERNAME"`
	Password string        `env:"PASSWORD"`
	From     string        `env:"FROM"`
	CAFile   string        `env:"CA_FILE"`
	Timeout  time.Duration `env:"TIMEOUT" envDefault:"20s"`
}

// The timeout of go-mail does not cover the greeting, and this variable is its only dial hook.
func init() {
	gomail.NetDialTimeout = func(network, address string, timeout time.Duration) (net.Conn, error) {
		connection, err := net.DialTimeout(network, address, timeout)
		if err != nil {
			return nil, err
		}
		return connection, connection.SetDeadline(time.Now().Add(timeout))
	}
}

type smtpSender struct {
	dialer gomail.Dialer
	from   Address
}

// NewSMTPSender returns a sender for config, or nil when config has no host.
func NewSMTPSender(config SMTPConfig) (Sender, error) {
	if config.Host == "" {
		return nil, nil
	}
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("ALCOVE_SMTP_FROM %q must be a mail address: %w", config.From, err)
	}
	if config.Timeout <= 0 {
		return nil, fmt.Errorf("ALCOVE_SMTP_TIMEOUT %s must be positive", config.Timeout)
	}
	dialer := gomail.Dialer{
		Host: config.Host, Port: config.Port, Username: config.Username, Password: config.Password, Timeout: config.Timeout,
	}
	if err := applySecurity(&dialer, config); err != nil {
		return nil, err
	}
	return &smtpSender{dialer: dialer, from: Address{Name: from.Name, Email: from.Address}}, nil
}

func applySecurity(dialer *gomail.Dialer, config SMTPConfig) error {
	switch config.Security {
	case SecurityStartTLS:
		dialer.StartTLSPolicy = gomail.MandatoryStartTLS
	case SecurityTLS:
		dialer.SSL = true
	case SecurityNone:
		if config.Username != "" {
			return errors.New("ALCOVE_SMTP_USERNAME needs ALCOVE_SMTP_SECURITY starttls or tls, or the password is sent unencrypted")
		}
		dialer.StartTLSPolicy = gomail.NoStartTLS
	default:
		return fmt.Errorf("ALCOVE_SMTP_SECURITY %q must be starttls, tls or none", config.Security)
	}
	if config.CAFile == "" {
		return nil
	}
	certificates, err := os.ReadFile(config.CAFile)
	if err != nil {
		return fmt.Errorf("read ALCOVE_SMTP_CA_FILE: %w", err)
	}
	dialer.TLSConfig = &tls.Config{ServerName: config.Host, RootCAs: x509.NewCertPool()}
	if !dialer.TLSConfig.RootCAs.AppendCertsFromPEM(certificates) {
		return fmt.Errorf("ALCOVE_SMTP_CA_FILE %s holds no PEM certificate", config.CAFile)
	}
	return nil
}

// Send delivers message on its own connection. go-mail takes no context; the timeout bounds the call.
func (sender *smtpSender) Send(_ context.Context, message Message) error {
	content, err := Compose(message, sender.from)
	if err != nil {
		return err
	}
	dialer := sender.dialer // Dial writes to its receiver.
	connection, err := dialer.Dial()
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	defer connection.Close()
	return classifySendError(connection.Send(sender.from.Email, []string{message.To.Email}, bytes.NewReader(content)))
}

// classifySendError drops the text of an SMTP reply, which often quotes the recipient.
func classifySendError(err error) error {
	reply, isReply := errors.AsType[*textproto.Error](err)
	switch {
	case !isReply:
		return err
	case reply.Code >= 550: // Lower 5xx codes include a missing login, which the operator can fix.
		return fmt.Errorf("SMTP reply %d: %w", reply.Code, ErrRejected)
	default:
		return fmt.Errorf("SMTP reply %d", reply.Code)
	}
}
