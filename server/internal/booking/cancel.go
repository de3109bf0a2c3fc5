package booking

import (
	"context"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

// CancelBooking cancels a booking of actor or, for a manager, any user's booking in the
// organisation, whose owner then gets a notice. Repeating it changes nothing.
func (service *Service) CancelBooking(ctx context.Context, actor model.Actor, bookingID string) (model.Booking, error) {
	return service.writeBooking(ctx, func(tx *gorm.DB, now time.Time) (model.Booking, error) {
		query := tx.Where("bookings.user_id = ?", actor.UserID)
		if actor.IsManager() {
			query = tx.Where("bookings.user_id IS NOT NULL")
		}
		booking, err := getBooking(query, actor, bookingID, now)
		if err != nil || booking.Status == model.BookingCancelled {
			return booking, err
		}
		if booking.Status == model.BookingCheckedOut {
			return model.Booking{}, ErrNotActive.Errorf("booking ended at %s", localtime.FormatInstant(booking.EndsAt))
		}
		if err := service.cancelBooking(tx, &booking); err != nil || actor.IsUser(booking.UserID) {
			return booking, err
		}
		return booking, sendCancelledByManagerNotice(tx, booking)
	})
}

// cancelBooking is the one path by which a booking is cancelled.
func (service *Service) cancelBooking(tx *gorm.DB, booking *model.Booking) error {
	booking.Status = model.BookingCancelled
	if err := service.cancelAttachments(tx, *booking); err != nil {
		return err
	}
	return service.saveBooking(tx, booking)
}
