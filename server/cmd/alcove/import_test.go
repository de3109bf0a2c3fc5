package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func copyExampleOffice(t *testing.T, fileName, content string) string {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, os.DirFS(exampleOffice)))
	require.NoError(t, os.WriteFile(filepath.Join(directory, fileName), []byte(content), 0o600))
	return directory
}

func TestImport_DryRunLeavesEverythingToCreate(t *testing.T) {
	useNewDataDirectory(t)

	assert.Contains(t, mustExecuteCommand(t, "import", exampleOffice, "--dry-run"), "Dry run: nothing was saved.")
	assert.Contains(t, mustExecuteCommand(t, "import", exampleOffice), "15 created")
}

func TestImport_DryRunCreatesNoDataDirectory(t *testing.T) {
	dataDirectory := useNewDataDirectory(t)

	mustExecuteCommand(t, "import", exampleOffice, "--dry-run")

	assert.NoDirExists(t, dataDirectory)
}

func TestImport_AnnouncesOnlyNewDatabase(t *testing.T) {
	useNewDataDirectory(t)

	assert.Contains(t, mustExecuteCommand(t, "import", exampleOffice), "has no database yet")
	assert.NotContains(t, mustExecuteCommand(t, "import", exampleOffice), "has no database yet")
}

func TestImport_DeactivatesMissingUsers(t *testing.T) {
	useNewDataDirectory(t)
	mustExecuteCommand(t, "import", exampleOffice)
	directory := copyExampleOffice(t, "users.csv", "email,display_name\ncleo@example.com,Cleo Park")

	output := mustExecuteCommand(t, "import", directory, "--deactivate-missing")

	assert.Contains(t, output, "deactivated user ada@example.com")
}

func TestImport_WritesPreviewDespiteInvalidSpacesAndSavesNothing(t *testing.T) {
	dataDirectory := useNewDataDirectory(t)
	directory := copyExampleOffice(t, "spaces.csv", "key,floor_key,type,name,x,y\na,mill-ground,desk,A,,1")
	previewDirectory := filepath.Join(t.TempDir(), "previews")

	_, err := executeCommand(t, "import", directory, "--preview", previewDirectory)

	require.ErrorContains(t, err, "spaces.csv, row 2, x: value is required")
	assert.FileExists(t, filepath.Join(previewDirectory, "mill-ground.preview.svg"))
	assert.NoDirExists(t, dataDirectory)
}

func TestImport_RefusesFileInPlaceOfDirectory(t *testing.T) {
	_, err := executeCommand(t, "import", filepath.Join(exampleOffice, "users.csv"))

	assert.ErrorContains(t, err, "must be a directory that holds office.yaml")
}
