package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAPIKeyCreate_PrintsToken(t *testing.T) {
	importExampleOffice(t)

	assert.Regexp(t, `(?m)^alcove_key_[A-Z2-7]{26}$`, mustExecuteCommand(t, "api-key", "create", "lobby-screen", "--scope", "display"))
}

func TestAPIKeyList_OmitsToken(t *testing.T) {
	importExampleOffice(t)
	mustExecuteCommand(t, "api-key", "create", "lobby-screen", "--scope", "display")

	assert.Regexp(t, `^NAME +SCOPE +CREATED\nlobby-screen +display +\S+\n$`, mustExecuteCommand(t, "api-key", "list"))
}

func TestAPIKeyRevoke_RemovesKey(t *testing.T) {
	importExampleOffice(t)
	mustExecuteCommand(t, "api-key", "create", "lobby-screen", "--scope", "display")

	mustExecuteCommand(t, "api-key", "revoke", "lobby-screen")

	assert.NotContains(t, mustExecuteCommand(t, "api-key", "list"), "lobby-screen")
}

func TestAPIKey_RefusesUnknownOrganisation(t *testing.T) {
	importExampleOffice(t)

	_, err := executeCommand(t, "api-key", "list", "--organisation", "contoso")

	assert.ErrorContains(t, err, `--organisation: key "contoso" must be one of`)
}
