package extra

import (
	"fmt"
	"time"

	"alcove/server/internal/apperror"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

const (
	maxBookingOrderCount = 100
	maxEarlyDelivery     = 2 * time.Hour
)

// getEarliestDelivery returns the first time for which an order for booking can be placed at now.
func getEarliestDelivery(booking model.Booking, now time.Time) time.Time {
	return localtime.GetLater(booking.StartsAt.Add(-maxEarlyDelivery), localtime.TruncateToMinute(now))
}

func isWithinBooking(deliverAt time.Time, booking model.Booking) bool {
	return !deliverAt.Before(booking.StartsAt.Add(-maxEarlyDelivery)) && !deliverAt.After(booking.EndsAt)
}

func clampDelivery(deliverAt time.Time, booking model.Booking, now time.Time) time.Time {
	return localtime.GetEarlier(localtime.GetLater(deliverAt, getEarliestDelivery(booking, now)), booking.EndsAt)
}

func validateDelivery(deliverAt time.Time, booking model.Booking, now time.Time) error {
	if clampDelivery(deliverAt, booking, now).Equal(deliverAt) {
		return nil
	}
	return ErrTimeInvalid.Errorf("deliverAt %s must be from %s to %s", localtime.FormatInstant(deliverAt),
		localtime.FormatInstant(getEarliestDelivery(booking, now)), localtime.FormatInstant(booking.EndsAt))
}

func markCancelled(order *model.ExtraOrder, now time.Time) {
	order.Status, order.CancelledLate = model.ExtraCancelled, order.IsLocked(now)
}

func requireNotCancelled(order model.ExtraOrder) error {
	if order.Status == model.ExtraCancelled {
		return ErrConflict.Errorf("order has status %s", order.Status)
	}
	return nil
}

func newLockedError(order model.ExtraOrder) error {
	return &apperror.Error{
		Code:         ErrLocked,
		Detail:       fmt.Sprintf("order %s could be changed until %s; contact facilities", order.ID, localtime.FormatInstant(order.GetChangeDeadline())),
		ContactEmail: order.Building.FacilitiesEmail,
	}
}
