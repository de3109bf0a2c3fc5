package booking

import (
	"gorm.io/gorm"

	"alcove/server/internal/i18n"
	"alcove/server/internal/model"
	"alcove/server/internal/notice"
)

var (
	cancelledTitle       = i18n.Text{EN: "Booking cancelled", NL: "Boeking geannuleerd", DE: "Buchung storniert"}
	cancelledPluralTitle = i18n.Text{EN: "Bookings cancelled", NL: "Boekingen geannuleerd", DE: "Buchungen storniert"}
	// The arguments are the space and the time of the booking.
	cancelledByManagerText = i18n.Text{
		EN: "An office manager cancelled your booking of %s on %s.",
		NL: "Een officemanager heeft je boeking voor %s op %s geannuleerd.",
		DE: "Das Office-Management hat deine Buchung für %s am %s storniert.",
	}
	// The arguments are the space and the time of the booking.
	spaceUnavailableText = i18n.Text{
		EN: "%s is no longer available. Your booking on %s has been cancelled.",
		NL: "%s is niet meer beschikbaar. Je boeking op %s is geannuleerd.",
		DE: "%s ist nicht mehr verfügbar. Deine Buchung am %s wurde storniert.",
	}
	// The arguments are the space, the number of bookings and the time of the first.
	spaceUnavailablePluralText = i18n.Text{
		EN: "%s is no longer available. Your %d bookings have been cancelled, the first on %s.",
		NL: "%s is niet meer beschikbaar. Je %d boekingen zijn geannuleerd, de eerste op %s.",
		DE: "%s ist nicht mehr verfügbar. Deine %d Buchungen wurden storniert, die erste am %s.",
	}
)

func sendCancelledByManagerNotice(tx *gorm.DB, booking model.Booking) error {
	return notice.Send(tx, booking.UserID, func(language model.Language) notice.Content {
		body := cancelledByManagerText.Translate(language, booking.Space.Name, formatBookingTime(booking, language))
		return notice.Content{Title: cancelledTitle.Translate(language), Body: body, Route: "/bookings/" + booking.ID}
	})
}

// sendSpaceUnavailableNotice takes the cancelled bookings of one user in one space, by start.
func sendSpaceUnavailableNotice(tx *gorm.DB, bookings []model.Booking) error {
	first := bookings[0]
	return notice.Send(tx, first.UserID, func(language model.Language) notice.Content {
		firstTime := formatBookingTime(first, language)
		if len(bookings) == 1 {
			body := spaceUnavailableText.Translate(language, first.Space.Name, firstTime)
			return notice.Content{Title: cancelledTitle.Translate(language), Body: body}
		}
		body := spaceUnavailablePluralText.Translate(language, first.Space.Name, len(bookings), firstTime)
		return notice.Content{Title: cancelledPluralTitle.Translate(language), Body: body}
	})
}

func formatBookingTime(booking model.Booking, language model.Language) string {
	formatter := i18n.Formatter{Language: language, Location: booking.Space.Location()}
	if booking.Space.Type == model.SpaceRoom {
		return formatter.FormatDateTime(booking.StartsAt)
	}
	return formatter.FormatDate(booking.StartsAt)
}
