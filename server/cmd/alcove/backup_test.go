package main

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestRestore_RestoresImportedOffice(t *testing.T) {
	useNewDataDirectory(t)
	archivePath := filepath.Join(t.TempDir(), "backup.zip")
	mustExecuteCommand(t, "import", exampleOffice)
	mustExecuteCommand(t, "backup", archivePath)
	useNewDataDirectory(t)

	mustExecuteCommand(t, "restore", archivePath)

	assert.Contains(t, mustExecuteCommand(t, "import", exampleOffice), "15 unchanged")
}
