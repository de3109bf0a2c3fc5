package sticker

import (
	_ "embed" // For the page template.
	"html/template"
	"io"

	"golang.org/x/text/language"

	"alcove/server/internal/model"
)

//go:embed page.html
var pageSource string

var (
	pageTemplate    = template.Must(template.New("page").Parse(pageSource))
	languageMatcher = language.NewMatcher([]language.Tag{language.English, language.Dutch, language.German})
)

// WritePage writes the page that a browser shows for a sticker. It does not look tagCode up,
// so it reveals neither the space nor whether the code exists.
func WritePage(output io.Writer, tagCode, acceptLanguage string) error {
	tag, _ := language.MatchStrings(languageMatcher, acceptLanguage)
	base, _ := tag.Base()
	pageLanguage := model.Language(base.String())
	return pageTemplate.Execute(output, map[string]any{
		"Language": pageLanguage,
		"Heading":  headingText.Translate(pageLanguage),
		"Button":   buttonText.Translate(pageLanguage),
		"Hint":     hintText.Translate(pageLanguage),
		"TagCode":  tagCode,
	})
}
