package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func importOfficeWithPublicURL(t *testing.T) {
	t.Helper()
	importExampleOffice(t)
	t.Setenv("ALCOVE_PUBLIC_URL", "https://alcove.example.org")
}

// exportStickerFile runs the export and returns the content of one of its files.
func exportStickerFile(t *testing.T, fileName string, flags ...string) string {
	t.Helper()
	outputDirectory := filepath.Join(t.TempDir(), "stickers")
	mustExecuteCommand(t, append([]string{"sticker", "export", outputDirectory}, flags...)...)
	content, err := os.ReadFile(filepath.Join(outputDirectory, fileName))
	require.NoError(t, err)
	return string(content)
}

func TestStickerExport_WritesPDFOnChosenPaper(t *testing.T) {
	importOfficeWithPublicURL(t)

	assert.Contains(t, exportStickerFile(t, "stickers.pdf", "--paper", "letter"), "/MediaBox [0 0 612.00 792.00]")
}

func TestStickerExport_IgnoresCaseOfKeys(t *testing.T) {
	importOfficeWithPublicURL(t)

	table := exportStickerFile(t, "stickers.csv", "--organisation", "Acme", "--floor", "Mill-Ground", "--space", "Loom")

	assert.Contains(t, table, "\nloom,")
}

func TestStickerExport_RefusesUnknownOption(t *testing.T) {
	for flag, value := range map[string]string{"--paper": "a5", "--language": "fr"} {
		_, err := executeCommand(t, "sticker", "export", t.TempDir(), flag, value)

		assert.ErrorContains(t, err, flag+` "`+value+`" must be`)
	}
}

func TestStickerRotate_ChangesOnlyNamedSpace(t *testing.T) {
	importOfficeWithPublicURL(t)
	rowsBefore := strings.Split(exportStickerFile(t, "stickers.csv"), "\n")
	spaceKey, _, _ := strings.Cut(rowsBefore[1], ",")

	mustExecuteCommand(t, "sticker", "rotate", spaceKey)

	rowsAfter := strings.Split(exportStickerFile(t, "stickers.csv"), "\n")
	assert.NotEqual(t, rowsBefore[1], rowsAfter[1])
	assert.Equal(t, rowsBefore[2:], rowsAfter[2:])
}
