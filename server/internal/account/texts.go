package account

import "alcove/server/internal/i18n"

var (
	codeSubject     = i18n.Text{EN: "Your Alcove code", NL: "Je code voor Alcove", DE: "Dein Code für Alcove"}
	codeInstruction = i18n.Text{
		EN: "Enter this code in the app to choose your password. It works once, for the next %d minutes.",
		NL: "Vul deze code in de app in om je wachtwoord te kiezen. Hij werkt één keer en is %d minuten geldig.",
		DE: "Gib diesen Code in der App ein, um dein Passwort festzulegen. Er funktioniert einmal und gilt %d Minuten.",
	}
	codeFootnote = i18n.Text{
		EN: "Never share this code. If you didn’t ask for it, ignore this e-mail: nothing has changed.",
		NL: "Deel deze code met niemand. Heb je er niet om gevraagd? Negeer deze e-mail dan: er is niets veranderd.",
		DE: "Gib diesen Code nie weiter. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail: Es hat sich nichts geändert.",
	}

	invitationSubject      = i18n.Text{EN: "Welcome to Alcove", NL: "Welkom bij Alcove", DE: "Willkommen bei Alcove"}
	invitationIntroduction = i18n.Text{
		EN: "Hi %s, %s uses the Alcove app for bookings at the office. Your account is ready.",
		NL: "Hoi %s, %s gebruikt de Alcove-app om plekken op kantoor te boeken. Je account staat klaar.",
		DE: "Hallo %s, %s nutzt die Alcove-App, um Plätze im Büro zu buchen. Dein Konto ist bereit.",
	}
	invitationSteps = i18n.Text{
		EN: "Install the app, and enter the server address if it asks for one. " +
			"Then tap “First time, or forgot your password?” and we’ll send you a code to choose your password.",
		NL: "Installeer de app en vul het serveradres in als de app erom vraagt. " +
			"Tik daarna op ‘Eerste keer of wachtwoord vergeten?’, dan sturen we je een code om je wachtwoord te kiezen.",
		DE: "Installiere die App und gib die Serveradresse ein, falls sie danach fragt. " +
			"Tippe dann auf „Neu oder Passwort vergessen?“, und wir senden dir einen Code, um dein Passwort festzulegen.",
	}
	downloadLabel = i18n.Text{EN: "Get the app", NL: "App downloaden", DE: "App herunterladen"}
	serverLabel   = i18n.Text{EN: "Server address", NL: "Serveradres", DE: "Serveradresse"}
	emailLabel    = i18n.Text{EN: "Work e-mail", NL: "Zakelijk e-mailadres", DE: "Geschäftliche E-Mail"}
)
