package i18n_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"alcove/server/internal/i18n"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

func TestTranslate_InsertsArguments(t *testing.T) {
	text := i18n.Text{EN: "%s has arrived", NL: "%s is er", DE: "%s ist da"}

	assert.Equal(t, "100% Kim ist da", text.Translate(model.LanguageGerman, "100% Kim"))
}

func TestFormatDateTime_UsesLanguageAndTimeZone(t *testing.T) {
	instant := time.Date(2027, time.February, 28, 23, 30, 0, 0, time.UTC)
	for language, expected := range map[model.Language]string{
		model.LanguageEnglish: "Monday 1 March 2027 at 00:30",
		model.LanguageDutch:   "maandag 1 maart 2027 om 00:30",
		model.LanguageGerman:  "Montag, 1. März 2027 um 00:30",
	} {
		formatter := i18n.Formatter{Language: language, Location: localtime.MustLoadLocation("Europe/Amsterdam")}

		assert.Equal(t, expected, formatter.FormatDateTime(instant))
	}
}
