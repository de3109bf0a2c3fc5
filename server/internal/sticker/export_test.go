package sticker_test

import (
	"bytes"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/sticker"
)

func countPDFPages(t *testing.T, spaceNames ...string) int {
	t.Helper()
	var stickers []sticker.Sticker
	for index, name := range spaceNames {
		stickers = append(stickers, sticker.Sticker{SpaceName: name, URL: fmt.Sprint("https://alcove.example.org/s/", index)})
	}
	var output bytes.Buffer
	require.NoError(t, sticker.WritePDF(&output, stickers, sticker.PDFOptions{PaperSize: "a4"}))
	return bytes.Count(output.Bytes(), []byte("/Type /Page\n"))
}

func TestWritePDF_Puts12StickersOnPage(t *testing.T) {
	assert.Equal(t, 1, countPDFPages(t, make([]string, 12)...))
	assert.Equal(t, 2, countPDFPages(t, make([]string, 13)...))
}

func TestWritePDF_AcceptsAnyName(t *testing.T) {
	assert.Equal(t, 1, countPDFPages(t, "🚀 Launch", "🚀", "会議室", "Москва (2)\\", strings.Repeat("W", 200)))
}

func TestWriteCSV_WritesPayloadAfterHeader(t *testing.T) {
	var output strings.Builder

	err := sticker.WriteCSV(&output, []sticker.Sticker{{
		SpaceKey: "cafe", SpaceName: "Café, north", SpaceType: "room", FloorName: "Floor 2", BuildingName: "Harbour House",
		URL: "https://alcove.example.org/s/ABC",
	}})

	require.NoError(t, err)
	assert.Equal(t, "\uFEFFkey,name,type,floor,building,url\n"+
		"cafe,\"Café, north\",room,Floor 2,Harbour House,https://alcove.example.org/s/ABC\n", output.String())
}

func TestWriteCSV_EscapesFormulas(t *testing.T) {
	var output strings.Builder

	err := sticker.WriteCSV(&output, []sticker.Sticker{{SpaceKey: "@a", SpaceName: "=1+1", FloorName: "-1", BuildingName: "+31"}})

	require.NoError(t, err)
	assert.Contains(t, output.String(), "'@a,'=1+1,,'-1,'+31,")
}
