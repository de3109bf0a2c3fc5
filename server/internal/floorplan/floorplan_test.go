package floorplan_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"alcove/server/internal/floorplan"
)

const (
	documentStart = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300">`
	wall          = `<path d="M0 0h9"/>`
)

func newDocument(content string) string {
	return documentStart + content + `</svg>`
}

func sanitizeDocument(t *testing.T, document string) floorplan.Plan {
	t.Helper()
	plan, err := floorplan.Sanitize([]byte(document))
	require.NoError(t, err)
	return plan
}

func TestSanitize_ReadsViewBox(t *testing.T) {
	testCases := map[string]struct {
		attributes string
		expected   [4]float64
	}{
		"small":             {`viewBox="0 0 40 30"`, [4]float64{0, 0, 40, 30}},
		"large":             {`viewBox="0 0 4e4 30000" width="10mm"`, [4]float64{0, 0, 40000, 30000}},
		"offset origin":     {`viewBox="-0.5,-20, 100,50"`, [4]float64{-0.5, -20, 100, 50}},
		"only size present": {`width="2in" height="100px"`, [4]float64{0, 0, 192, 100}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			plan := sanitizeDocument(t, `<svg `+testCase.attributes+`>`+wall+`</svg>`)

			assert.Equal(t, testCase.expected, [4]float64{plan.MinX, plan.MinY, plan.Width, plan.Height})
		})
	}
}

func TestSanitize_DetectsCurrentColor(t *testing.T) {
	testCases := map[string]bool{
		`<rect stroke="currentColor"/>`:                    true,
		`<rect style="fill:currentcolor"/>`:                true,
		`<rect stroke="#000"/>`:                            false,
		`<g color="red"><rect stroke="currentColor"/></g>`: false,
		`<text>currentColor</text>`:                        false,
	}
	for content, expected := range testCases {
		t.Run(content, func(t *testing.T) {
			assert.Equal(t, expected, sanitizeDocument(t, newDocument(content)).UsesCurrentColor)
		})
	}
}

func TestSanitize_ExpandsIllustratorEntities(t *testing.T) {
	plan := sanitizeDocument(t, `<!DOCTYPE svg [<!ENTITY ns_svg "http://www.w3.org/2000/svg"><!ENTITY st0 "fill:#eef;">]>
		<svg xmlns="&ns_svg;" viewBox="0 0 4 3"><rect style="&st0;"/></svg>`)

	assert.Contains(t, plan.SVG, `<rect fill="#eef"/>`)
}

func TestSanitize_DecodesCharacterEncodings(t *testing.T) {
	utf16Document, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().
		String(`<?xml version="1.0" encoding="UTF-16"?>` + newDocument("<text>Café</text>"))
	require.NoError(t, err)
	testCases := map[string]string{
		"Latin-1":        `<?xml version="1.0" encoding="iso-8859-1"?>` + newDocument("<text>Caf\xe9</text>"),
		"UTF-8 with BOM": "\ufeff" + newDocument("<text>Café</text>"),
		"UTF-16":         utf16Document,
	}
	for name, document := range testCases {
		t.Run(name, func(t *testing.T) {
			assert.Contains(t, sanitizeDocument(t, document).SVG, "<text>Café</text>")
		})
	}
}

func TestSanitize_RejectsInvalidInput(t *testing.T) {
	exponentialUses := `<rect id="u0"/>`
	for level := range 30 {
		exponentialUses += fmt.Sprintf(`<g id="u%d"><use href="#u%d"/><use href="#u%[2]d"/></g>`, level+1, level)
	}
	longPath := "M0 0" + strings.Repeat("h1", 5000)
	testCases := map[string]struct{ document, expectedMessage string }{
		"empty":           {"", "not an SVG file"},
		"HTML":            {"<html></html>", "not an SVG file"},
		"truncated":       {documentStart + "<rect", "not well-formed XML"},
		"oversized":       {strings.Repeat(" ", floorplan.MaxSize+1), "limit of 5 MB"},
		"no size":         {`<svg width="100%" height="100%">` + wall + `</svg>`, "needs a viewBox"},
		"zero width":      {`<svg viewBox="0 0 0 5">` + wall + `</svg>`, `viewBox "0 0 0 5"`},
		"linked image":    {newDocument(`<image href="floor.png"/>`), "must be embedded"},
		"deep nesting":    {newDocument(strings.Repeat("<g>", 101) + strings.Repeat("</g>", 101)), "nesting limit of 100"},
		"reference cycle": {newDocument(`<g id="loop"><use href="#loop"/></g>`), `circular reference through id "loop"`},
		"exponential use": {newDocument(exponentialUses), "limit of 250000 drawn elements"},
		"external entity": {`<!DOCTYPE svg [<!ENTITY a SYSTEM "a.txt">]>` + newDocument("<text>&a;</text>"), "not well-formed XML"},
		"entity expansion": {
			`<!DOCTYPE svg [<!ENTITY a "` + longPath + `">]>` + newDocument(strings.Repeat("&a;", 600)), "entities expand to",
		},
		"cascade size": {
			newDocument("<style>" + strings.Repeat("a{fill:red}", 10_001) + "</style>" + strings.Repeat(wall, 10_000)),
			"too many CSS declarations",
		},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := floorplan.Sanitize([]byte(testCase.document))

			assert.ErrorContains(t, err, testCase.expectedMessage)
		})
	}
}
