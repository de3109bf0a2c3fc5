package extra

import (
	"fmt"
	"slices"

	"gorm.io/gorm"

	"alcove/server/internal/i18n"
	"alcove/server/internal/mail"
	"alcove/server/internal/model"
)

var (
	newHeading       = i18n.Text{EN: "New order", NL: "Nieuwe bestelling", DE: "Neue Bestellung"}
	changedHeading   = i18n.Text{EN: "Changed order", NL: "Gewijzigde bestelling", DE: "Geänderte Bestellung"}
	cancelledHeading = i18n.Text{EN: "Cancelled order", NL: "Geannuleerde bestelling", DE: "Stornierte Bestellung"}
	roomLabel        = i18n.Text{EN: "Room", NL: "Ruimte", DE: "Raum"}
	hostLabel        = i18n.Text{EN: "Ordered by", NL: "Besteld door", DE: "Bestellt von"}
	// The arguments are the new and the previous order.
	changedText = i18n.Text{EN: "%s (was: %s)", NL: "%s (was: %s)", DE: "%s (vorher: %s)"}
	// The argument is the order.
	cancelledLateText = i18n.Text{EN: "%s (late cancellation)", NL: "%s (laat geannuleerd)", DE: "%s (kurzfristig storniert)"}
	replyFootnote     = i18n.Text{
		EN: "Reply to this e-mail to reach the person who ordered.",
		NL: "Beantwoord deze e-mail om de besteller te bereiken.",
		DE: "Antworten Sie auf diese E-Mail, um die bestellende Person zu erreichen.",
	}
)

// enqueueFacilitiesMail reports changes of one kind to the orders of one booking in one mail, in
// the language of the host. A confirmation is not reported.
func (service *Service) enqueueFacilitiesMail(tx *gorm.DB, changes []change) error {
	changes = slices.DeleteFunc(changes, func(change change) bool {
		return !change.affectsDelivery() && change.after.Status != model.ExtraCancelled
	})
	if len(changes) == 0 || changes[0].after.Building.FacilitiesEmail == "" {
		return nil
	}
	order := changes[0].after
	room := order.Booking.Space
	formatter := i18n.Formatter{Language: order.Host.Language, Location: order.Building.Location()}
	heading := formatter.Translate(getHeading(changes[0]))

	var paragraphs []string
	for _, change := range changes {
		paragraphs = append(paragraphs, formatChange(change, formatter))
	}
	return service.outbox.Enqueue(tx, mail.Message{
		To:         mail.Address{Email: order.Building.FacilitiesEmail},
		ReplyTo:    mail.Address{Name: order.Host.DisplayName, Email: order.Host.Email},
		Language:   order.Host.Language,
		Subject:    fmt.Sprintf("%s: %s, %s", heading, room.Name, formatter.FormatDateTime(order.DeliverAt)),
		Heading:    heading,
		Paragraphs: paragraphs,
		Details: []mail.Detail{
			{Label: formatter.Translate(roomLabel), Value: fmt.Sprintf("%s, %s, %s", room.Name, room.FloorName, room.BuildingName)},
			{Label: formatter.Translate(hostLabel), Value: order.Host.DisplayName},
		},
		Footnote:       formatter.Translate(replyFootnote),
		IsCancellation: order.Status == model.ExtraCancelled,
	})
}

func getHeading(change change) i18n.Text {
	switch {
	case change.isNew():
		return newHeading
	case change.after.Status == model.ExtraCancelled:
		return cancelledHeading
	default:
		return changedHeading
	}
}

func formatChange(change change, formatter i18n.Formatter) string {
	text := formatOrder(change.after, formatter)
	switch {
	case change.after.CancelledLate:
		return formatter.Translate(cancelledLateText, text)
	case change.affectsDelivery() && !change.isNew():
		return formatter.Translate(changedText, text, formatOrder(change.before, formatter))
	default:
		return text
	}
}

func formatOrder(order model.ExtraOrder, formatter i18n.Formatter) string {
	return fmt.Sprintf("%d × %s (%s), %s, %s", order.Quantity, order.ServiceItem.Name, order.ServiceItem.Unit,
		order.Booking.Space.Name, formatter.FormatDateTime(order.DeliverAt))
}
