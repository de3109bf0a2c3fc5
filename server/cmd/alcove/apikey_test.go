package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAPIKey_CreatesListsAndRevokes(t *testing.T) {
	importExampleOffice(t)

	createOutput := mustExecuteCommand(t, "api-key", "create", "lobby-screen", "--scope", "display")
	listOutput := mustExecuteCommand(t, "api-key", "list")
	mustExecuteCommand(t, "api-key", "revoke", "lobby-screen")

	assert.Regexp(t, `(?m)^alcove_key_[A-Z2-7]{26}$`, createOutput)
	assert.Regexp(t, `^NAME +SCOPE +CREATED\nlobby-screen +display +\S+\n$`, listOutput)
	assert.NotContains(t, mustExecuteCommand(t, "api-key", "list"), "lobby-screen")
}

func TestAPIKey_RefusesUnknownOrganisation(t *testing.T) {
	importExampleOffice(t)

	_, err := executeCommand(t, "api-key", "list", "--organisation", "contoso")

	assert.ErrorContains(t, err, `--organisation: key "contoso" must be one of`)
}
