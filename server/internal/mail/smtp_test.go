package mail_test

import (
	"os"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/mail"
)

func sendOverSMTP(t *testing.T, config mail.SMTPConfig) error {
	t.Helper()
	sender, err := mail.NewSMTPSender(config)
	require.NoError(t, err)
	return sender.Send(t.Context(), newMessage(""))
}

func TestSMTPSender_DeliversWithStartTLSAndAuthLogin(t *testing.T) {
	config, received := startSMTPServer(t, mail.SecurityStartTLS, nil)
	config.Username, config.Password = "alcove", "secret"

	require.NoError(t, sendOverSMTP(t, config))

	actual := <-received
	assert.True(t, actual.isEncrypted)
	assert.Equal(t, []string{"alcove", "secret", "kim@example.org"}, []string{actual.username, actual.password, actual.recipient})
	assert.Contains(t, actual.content, "Subject: Your visit\r\n")
}

func TestSMTPSender_DeliversWithImplicitTLS(t *testing.T) {
	config, received := startSMTPServer(t, mail.SecurityTLS, nil)

	require.NoError(t, sendOverSMTP(t, config))

	assert.True(t, (<-received).isEncrypted)
}

func TestSMTPSender_DeliversToRelayWithoutEncryption(t *testing.T) {
	config, received := startSMTPServer(t, mail.SecurityNone, nil)

	require.NoError(t, sendOverSMTP(t, config))

	assert.Equal(t, "kim@example.org", (<-received).recipient)
}

func TestSMTPSender_RefusesServerWithoutStartTLS(t *testing.T) {
	config, _ := startSMTPServer(t, mail.SecurityNone, nil)
	config.Security, config.Username, config.Password = mail.SecurityStartTLS, "alcove", "secret"

	assert.ErrorContains(t, sendOverSMTP(t, config), "does not support STARTTLS")
}

func TestSMTPSender_RefusesUntrustedCertificate(t *testing.T) {
	config, _ := startSMTPServer(t, mail.SecurityStartTLS, nil)
	config.CAFile = ""

	assert.ErrorContains(t, sendOverSMTP(t, config), "certificate")
}

func TestSMTPSender_ReportsUnknownRecipientWithoutAddress(t *testing.T) {
	config, _ := startSMTPServer(t, mail.SecurityNone, &smtp.SMTPError{Code: 550, Message: "kim@example.org is unknown"})

	err := sendOverSMTP(t, config)

	require.ErrorIs(t, err, mail.ErrRejected)
	assert.NotContains(t, err.Error(), "kim@")
}

func TestSMTPSender_AllowsRetryAfterTemporaryRefusal(t *testing.T) {
	config, _ := startSMTPServer(t, mail.SecurityNone, &smtp.SMTPError{Code: 451, Message: "greylisted"})

	err := sendOverSMTP(t, config)

	require.Error(t, err)
	assert.NotErrorIs(t, err, mail.ErrRejected)
}

func TestSMTPSender_TimesOutWithoutGreeting(t *testing.T) {
	_, config := listenOnLoopback(t, mail.SecurityNone)
	config.Timeout = 200 * time.Millisecond

	assert.ErrorIs(t, sendOverSMTP(t, config), os.ErrDeadlineExceeded)
}

func TestNewSMTPSender_ReturnsNilWithoutHost(t *testing.T) {
	sender, err := mail.NewSMTPSender(mail.SMTPConfig{})

	require.NoError(t, err)
	assert.Nil(t, sender)
}

func TestNewSMTPSender_NamesInvalidSetting(t *testing.T) {
	for variable, invalidate := range map[string]func(*mail.SMTPConfig){
		"ALCOVE_SMTP_FROM":     func(config *mail.SMTPConfig) { config.From = "" },
		"ALCOVE_SMTP_SECURITY": func(config *mail.SMTPConfig) { config.Security = "ssl" },
		"ALCOVE_SMTP_USERNAME": func(config *mail.SMTPConfig) { config.Username = "alcove" },
		"ALCOVE_SMTP_TIMEOUT":  func(config *mail.SMTPConfig) { config.Timeout = 0 },
		"ALCOVE_SMTP_CA_FILE":  func(config *mail.SMTPConfig) { config.CAFile = "missing.pem" },
	} {
		_, config := listenOnLoopback(t, mail.SecurityNone)
		invalidate(&config)

		_, err := mail.NewSMTPSender(config)

		assert.ErrorContains(t, err, variable)
	}
}
