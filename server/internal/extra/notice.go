package extra

import (
	"gorm.io/gorm"

	"alcove/server/internal/i18n"
	"alcove/server/internal/model"
	"alcove/server/internal/notice"
)

// The argument is the order.
var cancelledByManagerText = i18n.Text{
	EN: "An office manager cancelled your order: %s.",
	NL: "Een officemanager heeft je bestelling geannuleerd: %s.",
	DE: "Das Office-Management hat deine Bestellung storniert: %s.",
}

func sendCancellationNotice(tx *gorm.DB, order model.ExtraOrder) error {
	return notice.Send(tx, order.HostID, func(language model.Language) notice.Content {
		formatter := i18n.Formatter{Language: language, Location: order.Building.Location()}
		return notice.Content{
			Title: formatter.Translate(cancelledHeading),
			Body:  formatter.Translate(cancelledByManagerText, formatOrder(order, formatter)),
			Route: "/bookings/" + order.BookingID,
		}
	})
}
