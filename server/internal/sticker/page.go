package sticker

import (
	_ "embed" // For the page template.
	"html/template"
	"io"
)

//go:embed page.html
var pageSource string

var pageTemplate = template.Must(template.New("page").Parse(pageSource))

// WritePage writes the page that a browser shows for a sticker. It does not look tagCode up,
// so it reveals neither the space nor whether the code exists.
func WritePage(output io.Writer, tagCode, acceptLanguage string) error {
	return pageTemplate.Execute(output, struct {
		translation
		TagCode string
	}{findTranslation(acceptLanguage), tagCode})
}
