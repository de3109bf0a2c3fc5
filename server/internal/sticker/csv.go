package sticker

import (
	"encoding/csv"
	"io"
	"strings"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

// WriteCSV writes a row with the NFC payload for each of stickers.
func WriteCSV(output io.Writer, stickers []Sticker) error {
	rows := [][]string{{"key", "name", "type", "floor", "building", "url"}}
	for _, sticker := range stickers {
		rows = append(rows, []string{
			escapeFormula(sticker.SpaceKey), escapeFormula(sticker.SpaceName), string(sticker.SpaceType),
			escapeFormula(sticker.FloorName), escapeFormula(sticker.BuildingName), sticker.URL,
		})
	}
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	return csv.NewWriter(output).WriteAll(rows)
}

// escapeFormula prefixes an apostrophe to a cell that a spreadsheet would evaluate.
func escapeFormula(cell string) string {
	if strings.IndexAny(strings.TrimSpace(cell), "=+-@") == 0 {
		return "'" + cell
	}
	return cell
}
