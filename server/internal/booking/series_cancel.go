package booking

import (
	"context"
	"slices"

	"gorm.io/gorm"

	"alcove/server/internal/model"
)

// CancelFollowingBookings cancels a booking of actor and the later ones of its series, and
// returns those that it cancelled.
func (service *Service) CancelFollowingBookings(ctx context.Context, actor model.Actor, bookingID string) ([]model.Booking, error) {
	var bookings []model.Booking
	err := service.db.Write(ctx, func(tx *gorm.DB) error {
		now := service.clock.Now()
		first, err := getOwnBooking(tx, actor, bookingID, now)
		if err != nil {
			return err
		}
		bookings, err = findBookings(joinSpace(tx).
			Where("bookings.user_id = ? AND bookings.starts_at >= ?", actor.UserID, first.StartsAt).
			Where("bookings.id = ? OR (bookings.series_id = ? AND bookings.series_id <> '')", first.ID, first.SeriesID).
			Order("bookings.starts_at"), now)
		if err != nil {
			return err
		}
		bookings = slices.DeleteFunc(bookings, func(booking model.Booking) bool {
			return booking.Status == model.BookingCancelled || booking.Status == model.BookingCheckedOut
		})
		for index := range bookings {
			if err := service.cancelBooking(tx, &bookings[index]); err != nil {
				return err
			}
		}
		return nil
	})
	return bookings, err
}
