package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestUserCommands_ExplainRefusal(t *testing.T) {
	importExampleOffice(t)

	for expectedError, arguments := range map[string][]string{
		`user "nobody@example.com" not found`: {"user", "issue-code", "nobody@example.com"},
		"ALCOVE_SMTP_HOST is not set":         {"user", "invite"},
		"must be one of [en nl de]":           {"user", "invite", "--language", "fr"},
		"must be an absolute URL":             {"user", "invite", "--download-url", "intranet"},
		"confirm with --yes":                  {"user", "erase", "ada@example.com"},
	} {
		_, err := executeCommand(t, arguments...)

		assert.ErrorContains(t, err, expectedError)
	}
}

func TestInvite_NeedsPublicURL(t *testing.T) {
	importExampleOffice(t)
	startSMTPServer(t)

	_, err := executeCommand(t, "user", "invite")

	assert.ErrorContains(t, err, "ALCOVE_PUBLIC_URL must be set")
}

func TestInvite_QueuesInvitationsForNewUsers(t *testing.T) {
	importExampleOffice(t)
	startSMTPServer(t)
	t.Setenv("ALCOVE_PUBLIC_URL", "https://alcove.example.com")

	assert.Contains(t, mustExecuteCommand(t, "user", "invite"), "Invitations queued: 3.")
}

func TestDeactivate_StopsCodesFromBeingIssued(t *testing.T) {
	importExampleOffice(t)

	mustExecuteCommand(t, "user", "deactivate", "Ada@example.com")

	_, err := executeCommand(t, "user", "issue-code", "ada@example.com")
	assert.ErrorContains(t, err, "is deactivated")
}

func TestErase_RemovesUser(t *testing.T) {
	importExampleOffice(t)

	mustExecuteCommand(t, "user", "erase", "ada@example.com", "--yes")

	_, err := executeCommand(t, "user", "issue-code", "ada@example.com")
	assert.ErrorContains(t, err, "not found")
}
