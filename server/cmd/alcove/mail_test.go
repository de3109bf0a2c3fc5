package main

import (
	"testing"

	"alcove/server/internal/apptest"

	"github.com/stretchr/testify/assert"
)

// startSMTPServer points the commands at a local server and returns the messages that it receives.
func startSMTPServer(t *testing.T) <-chan string {
	t.Helper()
	messages := make(chan string, 1)
	for name, value := range apptest.StartSMTPServer(t, func(_, content string) { messages <- content }) {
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
