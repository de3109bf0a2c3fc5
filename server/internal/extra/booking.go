package extra

import (
	"slices"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/apperror"
	"alcove/server/internal/database"
	"alcove/server/internal/idempotency"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

// Input describes a new order.
type Input struct {
	ServiceItemID string
	Quantity      int
	// DeliverAt defaults to the start of the booking, or to now if that is later.
	DeliverAt *time.Time
}

// AddBookingOrders adds orders to booking in tx. A repeated call with the same inputs and a
// non-empty idempotencyKey changes nothing.
func (service *Service) AddBookingOrders(tx *gorm.DB, booking model.Booking, inputs []Input, idempotencyKey string, now time.Time) error {
	if len(inputs) == 0 {
		return nil
	}
	checksum, err := idempotency.GetChecksum(booking.UserID, idempotencyKey, inputs)
	if err != nil {
		return err
	}
	isRetry, err := database.HasRows(tx.Model(&model.ExtraOrder{}).
		Where("booking_id = ? AND request_checksum = ? AND request_checksum <> ''", booking.ID, checksum))
	if isRetry || err != nil {
		return err
	}
	if err := requireCapacity(tx, booking, len(inputs)); err != nil {
		return err
	}
	template, err := buildTemplate(tx, booking)
	if err != nil {
		return err
	}
	template.RequestChecksum = checksum
	catalogue, err := findServiceItems(tx, template.BuildingID)
	if err != nil {
		return err
	}

	changes := make([]change, len(inputs))
	for index, input := range inputs {
		if changes[index].after, err = buildOrder(template, catalogue, input, now); err != nil {
			return err
		}
	}
	return service.saveChanges(tx, changes...)
}

// MoveBookingOrders makes the orders of previous follow current, which is either the same booking
// with other times or its replacement. A replacement to which they cannot be delivered cancels them.
func (service *Service) MoveBookingOrders(tx *gorm.DB, previous, current model.Booking, now time.Time) error {
	if current.Space.Type != model.SpaceRoom || current.Space.BuildingID != previous.Space.BuildingID {
		return service.CancelBookingOrders(tx, previous.ID, time.Time{})
	}
	isReplacement := current.ID != previous.ID
	return service.changeBookingOrders(tx, previous.ID, now, func(order *model.ExtraOrder) error {
		order.BookingID, order.Booking = current.ID, current
		switch {
		case order.IsLocked(now) && isWithinBooking(order.DeliverAt, current):
		case order.IsLocked(now) && !isReplacement:
			return newLockedError(*order)
		default:
			order.DeliverAt = clampDelivery(order.DeliverAt.Add(current.StartsAt.Sub(previous.StartsAt)), current, now)
		}
		return nil
	})
}

// CancelBookingOrders cancels the orders of a booking that are due after dueAfter, locked or not.
// The zero time selects them all.
func (service *Service) CancelBookingOrders(tx *gorm.DB, bookingID string, dueAfter time.Time) error {
	now := service.clock.Now()
	return service.changeBookingOrders(tx, bookingID, now, func(order *model.ExtraOrder) error {
		if order.DeliverAt.After(dueAfter) {
			markCancelled(order, now)
		}
		return nil
	})
}

// changeBookingOrders runs apply on each order of a booking that is not cancelled, and saves the results.
func (service *Service) changeBookingOrders(tx *gorm.DB, bookingID string, now time.Time, apply func(order *model.ExtraOrder) error) error {
	orders, err := findOrders(tx.Where("booking_id = ? AND status <> 'cancelled'", bookingID), now)
	if err != nil {
		return err
	}
	changes := make([]change, len(orders))
	for index, order := range orders {
		changes[index] = change{before: order, after: order}
		if err := apply(&changes[index].after); err != nil {
			return err
		}
	}
	return service.saveChanges(tx, changes...)
}

func requireCapacity(db *gorm.DB, booking model.Booking, addedCount int) error {
	var existingCount int64
	err := db.Model(&model.ExtraOrder{}).Where("booking_id = ? AND status <> 'cancelled'", booking.ID).Count(&existingCount).Error
	if err == nil && int(existingCount)+addedCount > maxBookingOrderCount {
		return ErrLimit.Errorf("a booking has at most %d extras", maxBookingOrderCount)
	}
	return err
}

// buildTemplate returns an order that has only the relations that follow from booking.
func buildTemplate(db *gorm.DB, booking model.Booking) (order model.ExtraOrder, err error) {
	if booking.Space.Type != model.SpaceRoom {
		return order, apperror.InvalidRequest.Errorf("extras are for rooms only, not for a %s", booking.Space.Type)
	}
	order = model.ExtraOrder{
		OrganisationID: booking.OrganisationID, BuildingID: booking.Space.BuildingID,
		HostID: booking.UserID, BookingID: booking.ID, Booking: booking,
	}
	if order.Building, err = database.GetInOrganisation[model.Building](db, order.OrganisationID, order.BuildingID, "building"); err != nil {
		return order, err
	}
	order.Host, err = database.GetInOrganisation[model.User](db, order.OrganisationID, order.HostID, "host")
	return order, err
}

func buildOrder(template model.ExtraOrder, catalogue []model.ServiceItem, input Input, now time.Time) (model.ExtraOrder, error) {
	itemIndex := slices.IndexFunc(catalogue, func(item model.ServiceItem) bool { return item.ID == input.ServiceItemID })
	if itemIndex < 0 {
		return model.ExtraOrder{}, apperror.InvalidRequest.Errorf("serviceItemId %q is not in the catalogue of the building", input.ServiceItemID)
	}
	order := template
	order.ID, order.Quantity = model.NewID(), input.Quantity
	order.ServiceItemID, order.ServiceItem = input.ServiceItemID, catalogue[itemIndex]
	order.DeliverAt = clampDelivery(order.Booking.StartsAt, order.Booking, now)
	if input.DeliverAt != nil {
		order.DeliverAt = localtime.TruncateToMinute(*input.DeliverAt)
	}
	return order, validateDelivery(order.DeliverAt, order.Booking, now)
}
