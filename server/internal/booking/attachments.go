package booking

import (
	"context"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/model"
	"alcove/server/internal/visitor"
)

// The attachments of a booking are the rows that follow it when it is created, moved, replaced or cancelled.

// AddVisitor invites a visitor to an active room booking of actor.
func (service *Service) AddVisitor(ctx context.Context, actor model.Actor, bookingID string, input visitor.Input) (model.Visitor, error) {
	return service.visitors.InviteToBooking(ctx, actor, bookingID, input, func(tx *gorm.DB, now time.Time) (model.Booking, error) {
		booking, err := GetOwnBooking(tx, actor, bookingID, now)
		if err != nil {
			return model.Booking{}, err
		}
		return booking, requireActive(booking)
	})
}

func (service *Service) createAttachments(tx *gorm.DB, booking model.Booking, input CreateInput, now time.Time) error {
	return service.visitors.AddBookingVisitors(tx, booking, input.Visitors, now)
}

// moveAttachments follows a change of times, or the replacement of a released booking.
func (service *Service) moveAttachments(tx *gorm.DB, previous, current model.Booking, now time.Time) error {
	return service.visitors.MoveBookingVisitors(tx, previous, current, now)
}

func (service *Service) cancelAttachments(tx *gorm.DB, booking model.Booking) error {
	return service.visitors.CancelBookingVisitors(tx, booking.ID)
}

// loadAttachments sets the attachments of each of bookings, with a fixed number of queries.
func loadAttachments(db *gorm.DB, bookings []model.Booking, now time.Time) error {
	return visitor.LoadBookingVisitors(db, bookings, now)
}

func withAttachments(db *gorm.DB, booking model.Booking, now time.Time) (model.Booking, error) {
	bookings := []model.Booking{booking}
	err := loadAttachments(db, bookings, now)
	return bookings[0], err
}
