package extra

import (
	"context"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

// UpdateInput holds the fields to change. A nil field keeps its value.
type UpdateInput struct {
	Quantity  *int
	DeliverAt *time.Time
}

// UpdateOrder changes an order of actor, which then needs a new confirmation.
func (service *Service) UpdateOrder(ctx context.Context, actor model.Actor, orderID string, input UpdateInput) (model.ExtraOrder, error) {
	return service.changeOrder(ctx, actor, orderID, filterByHost(actor), func(order *model.ExtraOrder, now time.Time) error {
		if err := requireNotCancelled(*order); err != nil {
			return err
		}
		before := *order
		if input.Quantity != nil {
			order.Quantity = *input.Quantity
		}
		if input.DeliverAt != nil {
			order.DeliverAt = localtime.TruncateToMinute(*input.DeliverAt)
		}
		switch {
		case (change{before: before, after: *order}).isEmpty():
			return nil
		case before.IsLocked(now):
			return newLockedError(before)
		default:
			return validateDelivery(order.DeliverAt, order.Booking, now)
		}
	})
}

// CancelOrder cancels an order of actor. The order of a released booking can be cancelled even
// when it is locked. Repeating it changes nothing.
func (service *Service) CancelOrder(ctx context.Context, actor model.Actor, orderID string) (model.ExtraOrder, error) {
	return service.changeOrder(ctx, actor, orderID, filterByHost(actor), func(order *model.ExtraOrder, now time.Time) error {
		if order.Status == model.ExtraCancelled {
			return nil
		}
		if order.IsLocked(now) && order.Booking.Status != model.BookingReleased {
			return newLockedError(*order)
		}
		markCancelled(order, now)
		return nil
	})
}

// ConfirmOrder confirms an order of the organisation, unless it has changed since the caller read
// version. Repeating it changes nothing.
func (service *Service) ConfirmOrder(ctx context.Context, actor model.Actor, orderID string, version int) (model.ExtraOrder, error) {
	return service.changeOrder(ctx, actor, orderID, nil, func(order *model.ExtraOrder, _ time.Time) error {
		if err := requireNotCancelled(*order); err != nil {
			return err
		}
		if order.Status == model.ExtraRequested && order.Version != version {
			return ErrConflict.Errorf("version %d is not the current version %d", version, order.Version)
		}
		order.Status = model.ExtraConfirmed
		return nil
	})
}

// changeOrder runs apply on an order of the organisation that matches filter, and saves the result.
func (service *Service) changeOrder(
	ctx context.Context, actor model.Actor, orderID string, filter map[string]any,
	apply func(order *model.ExtraOrder, now time.Time) error,
) (order model.ExtraOrder, err error) {
	err = service.db.Write(ctx, func(tx *gorm.DB) error {
		now := service.clock.Now()
		before, err := getOrder(tx.Where(filter), actor, orderID, now)
		if err != nil {
			return err
		}
		after := before
		if err := apply(&after, now); err != nil {
			return err
		}
		if err := service.saveChanges(tx, change{before: before, after: after}); err != nil {
			return err
		}
		order, err = getOrder(tx, actor, orderID, now)
		return err
	})
	return order, err
}

func filterByHost(actor model.Actor) map[string]any { return map[string]any{"host_id": actor.UserID} }
