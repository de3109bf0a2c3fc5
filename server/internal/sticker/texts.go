package sticker

import "alcove/server/internal/i18n"

var (
	captionText = i18n.Text{EN: "Scan to check in", NL: "Scan om in te checken", DE: "Zum Einchecken scannen"}
	headingText = i18n.Text{EN: "Check in with Alcove", NL: "Check in met Alcove", DE: "Mit Alcove einchecken"}
	buttonText  = i18n.Text{EN: "Open the app", NL: "Open de app", DE: "App öffnen"}
	hintText    = i18n.Text{
		EN: "No app yet? Ask your office manager how to get it.",
		NL: "Nog geen app? Vraag je officemanager hoe je die krijgt.",
		DE: "Noch keine App? Frag dein Office-Management danach.",
	}
)
