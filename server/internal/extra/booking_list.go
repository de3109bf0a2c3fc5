package extra

import (
	"maps"
	"slices"

	"gorm.io/gorm"

	"alcove/server/internal/database"
	"alcove/server/internal/model"
)

const selectBookingOrders = `
	SELECT extra_orders.id, booking_id, quantity, deliver_at, status, cancelled_late, version, users.display_name,
	       item.id, item.key, item.kind, item.name, item.unit
	FROM extra_orders
	JOIN users ON users.id = host_id
	JOIN service_items AS item ON item.id = service_item_id
	WHERE booking_id IN ?
	ORDER BY deliver_at, extra_orders.id`

func listBookingOrderFields(row *model.ExtraOrder) []any {
	item := &row.ServiceItem
	return []any{
		&row.ID, &row.BookingID, &row.Quantity, &row.DeliverAt, &row.Status, &row.CancelledLate, &row.Version, &row.Host.DisplayName,
		&item.ID, &item.Key, &item.Kind, &item.Name, &item.Unit,
	}
}

// LoadBookingOrders sets the Extras of each of bookingsByID, with the fields that their host is shown.
func LoadBookingOrders(db *gorm.DB, bookingsByID map[string]*model.Booking) error {
	orders, err := database.ScanRows(db.Raw(selectBookingOrders, slices.Collect(maps.Keys(bookingsByID))), listBookingOrderFields)
	for _, order := range orders {
		booking := bookingsByID[order.BookingID]
		order.Booking, order.ServiceItemID = *booking, order.ServiceItem.ID
		booking.Extras = append(booking.Extras, order)
	}
	return err
}
