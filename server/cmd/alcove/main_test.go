package main

import (
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const exampleOffice = "../../../docs/example-office"

// useNewDataDirectory points the commands at a directory that does not exist yet.
func useNewDataDirectory(t *testing.T) string {
	t.Helper()
	dataDirectory := filepath.Join(t.TempDir(), "data")
	t.Setenv("ALCOVE_DATA_DIR", dataDirectory)
	return dataDirectory
}

func importExampleOffice(t *testing.T) {
	t.Helper()
	useNewDataDirectory(t)
	mustExecuteCommand(t, "import", exampleOffice)
}

func executeCommand(t *testing.T, arguments ...string) (string, error) {
	t.Helper()
	var output strings.Builder
	command := newRootCommand()
	command.SetArgs(arguments)
	command.SetOut(&output)
	command.SetErr(&output)
	err := command.ExecuteContext(t.Context())
	return output.String(), err
}

func mustExecuteCommand(t *testing.T, arguments ...string) string {
	t.Helper()
	output, err := executeCommand(t, arguments...)
	require.NoError(t, err, output)
	return output
}

func TestCommands_RefuseDataDirectoryWithoutDatabase(t *testing.T) {
	for _, commandLine := range []string{
		"user issue-code ada@example.com", "user invite", "api-key list", "webhook list", "calendar sync",
		"sticker rotate loom", "backup backup.zip",
	} {
		dataDirectory := useNewDataDirectory(t)

		_, err := executeCommand(t, strings.Fields(commandLine)...)

		assert.ErrorContains(t, err, "has no database; check ALCOVE_DATA_DIR", commandLine)
		assert.NoDirExists(t, dataDirectory, commandLine)
	}
}

func TestCommands_RefuseUnknownSubcommand(t *testing.T) {
	for _, groupName := range []string{"user", "mail", "api-key", "sticker", "calendar", "webhook"} {
		_, err := executeCommand(t, groupName, "remove", "ada@example.com")

		assert.ErrorContains(t, err, `unknown command "remove"`, groupName)
	}
}

func TestCommands_PrintUsageForMissingArgument(t *testing.T) {
	output, err := executeCommand(t, "webhook", "create", "facilities")

	require.Error(t, err)
	assert.Contains(t, output, "alcove webhook create NAME URL")
}

func TestCommands_OmitUsageForFailedRun(t *testing.T) {
	importExampleOffice(t)

	output, err := executeCommand(t, "webhook", "delete", "facilities")

	require.Error(t, err)
	assert.Equal(t, "Error: webhook \"facilities\" not found\n", output)
}
