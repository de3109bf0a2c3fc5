package visitor

import (
	ics "github.com/arran4/golang-ical"

	"alcove/server/internal/i18n"
)

// invitationKind holds what differs between an invitation, its update and its cancellation.
type invitationKind struct {
	method ics.Method
	// The arguments of subject are the organisation and the date.
	subject i18n.Text
	heading i18n.Text
	// The arguments of body are the host and the organisation.
	body i18n.Text
}

var kindNew = invitationKind{
	method:  ics.MethodRequest,
	subject: i18n.Text{EN: "Your visit to %s on %s", NL: "Je bezoek aan %s op %s", DE: "Ihr Besuch bei %s am %s"},
	heading: i18n.Text{EN: "You’re invited", NL: "Je bent uitgenodigd", DE: "Sie sind eingeladen"},
	body: i18n.Text{
		EN: "%s has invited you to %s. Please give your name at reception when you arrive.",
		NL: "%s heeft je uitgenodigd bij %s. Meld je na aankomst bij de receptie.",
		DE: "%s hat Sie zu einem Besuch bei %s eingeladen. Bitte melden Sie sich bei Ihrer Ankunft am Empfang.",
	},
}

var kindUpdate = invitationKind{
	method: ics.MethodRequest,
	subject: i18n.Text{
		EN: "Updated: your visit to %s on %s", NL: "Gewijzigd: je bezoek aan %s op %s", DE: "Geändert: Ihr Besuch bei %s am %s",
	},
	heading: i18n.Text{EN: "Your visit has changed", NL: "Je bezoek is gewijzigd", DE: "Ihr Besuch wurde geändert"},
	body: i18n.Text{
		EN: "Your visit to %s at %s has changed. Please give your name at reception when you arrive.",
		NL: "Je bezoek aan %s bij %s is gewijzigd. Meld je na aankomst bij de receptie.",
		DE: "Ihr Termin mit %s bei %s wurde geändert. Bitte melden Sie sich bei Ihrer Ankunft am Empfang.",
	},
}

var kindCancellation = invitationKind{
	method: ics.MethodCancel,
	subject: i18n.Text{
		EN: "Cancelled: your visit to %s on %s", NL: "Geannuleerd: je bezoek aan %s op %s", DE: "Abgesagt: Ihr Besuch bei %s am %s",
	},
	heading: i18n.Text{EN: "Your visit is cancelled", NL: "Je bezoek gaat niet door", DE: "Ihr Besuch wurde abgesagt"},
	body: i18n.Text{
		EN: "Your visit to %s at %s has been cancelled.",
		NL: "Je bezoek aan %s bij %s is geannuleerd.",
		DE: "Ihr Termin mit %s bei %s wurde abgesagt.",
	},
}

var (
	greetingText     = i18n.Text{EN: "Hello %s,", NL: "Beste %s,", DE: "Guten Tag %s,"}
	eventSummaryText = i18n.Text{EN: "Visit to %s", NL: "Bezoek aan %s", DE: "Besuch bei %s"}
	footnoteText     = i18n.Text{
		EN: "Questions? Reply to this e-mail to reach %s.",
		NL: "Vragen? Beantwoord deze e-mail om %s te bereiken.",
		DE: "Fragen? Antworten Sie auf diese E-Mail, um %s zu erreichen.",
	}

	dateLabel     = i18n.Text{EN: "Date", NL: "Datum", DE: "Datum"}
	timeLabel     = i18n.Text{EN: "Time", NL: "Tijd", DE: "Uhrzeit"}
	buildingLabel = i18n.Text{EN: "Building", NL: "Gebouw", DE: "Gebäude"}
	addressLabel  = i18n.Text{EN: "Address", NL: "Adres", DE: "Adresse"}
	hostLabel     = i18n.Text{EN: "Host", NL: "Contactpersoon", DE: "Kontaktperson"}

	arrivalTitle = i18n.Text{EN: "Your visitor has arrived", NL: "Je bezoeker is er", DE: "Dein Gast ist da"}
	// The arguments are the visitor and the building.
	arrivalText = i18n.Text{
		EN: "%s is waiting for you at %s.", NL: "%s wacht op je in %s.", DE: "%s wartet am Empfang auf dich (%s).",
	}
)
