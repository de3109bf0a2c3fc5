// Package i18n translates the texts, dates and times of mail and pushes. Each feature declares its own texts.
package i18n

import (
	"fmt"

	"alcove/server/internal/model"
)

// Text is one message in every language. A translation may hold fmt verbs, such as %s or %[2]s.
type Text struct {
	EN string
	NL string
	DE string
}

// Translate returns the text in language, with arguments in place of its verbs.
func (text Text) Translate(language model.Language, arguments ...any) string {
	return fmt.Sprintf(text.getFormat(language), arguments...)
}

func (text Text) getFormat(language model.Language) string {
	switch language {
	case model.LanguageDutch:
		return text.NL
	case model.LanguageGerman:
		return text.DE
	default:
		return text.EN
	}
}
