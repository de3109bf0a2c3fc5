package booking

import (
	"gorm.io/gorm"

	"alcove/server/internal/model"
)

// CancelSpaceBookings cancels, in tx, the upcoming and running bookings of a space that can no
// longer be used. Each holder gets one notice.
func (service *Service) CancelSpaceBookings(tx *gorm.DB, spaceID string) error {
	cancelled, err := service.cancelUnendedBookings(tx, model.BookingStatus.IsActive, "bookings.space_id IN ?", spaceID)
	if err != nil {
		return err
	}
	bookingsByUserID := map[string][]model.Booking{}
	for _, booking := range cancelled {
		if booking.UserID != "" {
			bookingsByUserID[booking.UserID] = append(bookingsByUserID[booking.UserID], booking)
		}
	}
	for _, bookings := range bookingsByUserID {
		if err := sendSpaceUnavailableNotice(tx, bookings); err != nil {
			return err
		}
	}
	return nil
}

// CancelUserBookings cancels, in tx, the upcoming and running bookings of users, without a notice.
// That includes released ones, whose extras nobody else could cancel.
func (service *Service) CancelUserBookings(tx *gorm.DB, userIDs ...string) error {
	isActiveOrReleased := func(status model.BookingStatus) bool { return status.IsActive() || status == model.BookingReleased }
	_, err := service.cancelUnendedBookings(tx, isActiveOrReleased, "bookings.user_id IN ?", userIDs...)
	return err
}

// cancelUnendedBookings returns the bookings that it has cancelled, by start.
func (service *Service) cancelUnendedBookings(
	tx *gorm.DB, matchesStatus func(model.BookingStatus) bool, condition string, ids ...string,
) ([]model.Booking, error) {
	now := service.clock.Now()
	bookings, err := findBookings(joinSpace(tx).
		Where(condition, ids).
		Where("bookings.starts_at > ? AND bookings.ends_at > ? AND bookings.status <> 'cancelled'", now.Add(-model.MaxBookingLength), now).
		Order("bookings.starts_at"), now)
	if err != nil {
		return nil, err
	}
	var cancelled []model.Booking
	for _, booking := range bookings {
		if !matchesStatus(booking.Status) {
			continue
		}
		if err := service.cancelBooking(tx, &booking); err != nil {
			return nil, err
		}
		cancelled = append(cancelled, booking)
	}
	return cancelled, nil
}
