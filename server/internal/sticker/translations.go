package sticker

import "golang.org/x/text/language"

// translation holds the text on a sticker and on its page in one language.
type translation struct {
	Language string
	Caption  string
	Heading  string
	Button   string
	Hint     string
}

var translations = []translation{
	{
		Language: "en",
		Caption:  "Scan to check in",
		Heading:  "Check in with Alcove",
		Button:   "Open the app",
		Hint:     "No app yet? Ask your office manager how to get it.",
	},
	{
		Language: "nl",
		Caption:  "Scan om in te checken",
		Heading:  "Check in met Alcove",
		Button:   "Open de app",
		Hint:     "Nog geen app? Vraag je officemanager hoe je die krijgt.",
	},
	{
		Language: "de",
		Caption:  "Zum Einchecken scannen",
		Heading:  "Mit Alcove einchecken",
		Button:   "App öffnen",
		Hint:     "Noch keine App? Frag dein Office-Management danach.",
	},
}

// languageMatcher has the order of translations.
var languageMatcher = language.NewMatcher([]language.Tag{language.English, language.Dutch, language.German})

// findTranslation takes a language code or an Accept-Language value, and falls back to English.
func findTranslation(preferredLanguages string) translation {
	_, index := language.MatchStrings(languageMatcher, preferredLanguages)
	return translations[index]
}
