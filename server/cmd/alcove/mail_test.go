package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/dev/fake"
)

// startSMTPServer points the commands at a local server and returns the messages that it receives.
func startSMTPServer(t *testing.T) <-chan string {
	t.Helper()
	messages := make(chan string, 1)
	variables, err := fake.StartSMTPServer(t.Context(), func(_, content string) { messages <- content })
	require.NoError(t, err)
	for _, variable := range variables {
		name, value, _ := strings.Cut(variable, "=")
		t.Setenv(name, value)
	}
	return messages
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
