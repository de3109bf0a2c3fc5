package booking

import (
	"context"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/database"
	"alcove/server/internal/extra"
	"alcove/server/internal/model"
	"alcove/server/internal/visitor"
)

// The attachments of a booking are the rows that follow it when it is created, moved, replaced or cancelled.

// hasAttachmentsCondition lets most bookings skip the queries of loadAttachments.
const hasAttachmentsCondition = `(EXISTS (SELECT 1 FROM visitors WHERE booking_id = bookings.id)
	OR EXISTS (SELECT 1 FROM extra_orders WHERE booking_id = bookings.id))`

// AddVisitor invites a visitor to an active room booking of actor.
func (service *Service) AddVisitor(ctx context.Context, actor model.Actor, bookingID string, input visitor.Input) (model.Visitor, error) {
	return service.visitors.InviteToBooking(ctx, actor, bookingID, input, func(tx *gorm.DB, now time.Time) (model.Booking, error) {
		booking, err := getOwnBooking(tx, actor, bookingID, now)
		if err != nil {
			return model.Booking{}, err
		}
		return booking, requireActive(booking)
	})
}

// AddExtras orders extras for an active room booking of actor. A repeated call with the same inputs
// and a non-empty idempotencyKey changes nothing.
func (service *Service) AddExtras(ctx context.Context, actor model.Actor, bookingID string, inputs []extra.Input, idempotencyKey string) (model.Booking, error) {
	return service.changeOwnBooking(ctx, actor, bookingID, func(tx *gorm.DB, booking *model.Booking, now time.Time) error {
		if err := requireActive(*booking); err != nil {
			return err
		}
		return service.extras.AddBookingOrders(tx, *booking, inputs, idempotencyKey, now)
	})
}

func (service *Service) createAttachments(tx *gorm.DB, booking model.Booking, input CreateInput, now time.Time) error {
	if err := service.extras.AddBookingOrders(tx, booking, input.Extras, "", now); err != nil {
		return err
	}
	return service.visitors.AddBookingVisitors(tx, booking, input.Visitors, now)
}

// moveAttachments follows a change of times, or the replacement of a released booking.
func (service *Service) moveAttachments(tx *gorm.DB, previous, current model.Booking, now time.Time) error {
	if err := service.extras.MoveBookingOrders(tx, previous, current, now); err != nil {
		return err
	}
	return service.visitors.MoveBookingVisitors(tx, previous, current, now)
}

func (service *Service) cancelAttachments(tx *gorm.DB, booking model.Booking) error {
	if err := service.extras.CancelBookingOrders(tx, booking.ID, time.Time{}); err != nil {
		return err
	}
	return service.visitors.CancelBookingVisitors(tx, booking.ID)
}

// loadAttachments sets the attachments of each of bookingsByID, with a fixed number of queries.
func loadAttachments(db *gorm.DB, bookingsByID map[string]*model.Booking) error {
	if len(bookingsByID) == 0 {
		return nil
	}
	if err := extra.LoadBookingOrders(db, bookingsByID); err != nil {
		return err
	}
	return visitor.LoadBookingVisitors(db, bookingsByID)
}

func withAttachments(db *gorm.DB, booking model.Booking) (model.Booking, error) {
	if booking.Space.Type != model.SpaceRoom {
		return booking, nil
	}
	hasAttachments, err := database.HasRows(db.Table("bookings").Where("id = ? AND "+hasAttachmentsCondition, booking.ID))
	if err == nil && hasAttachments {
		err = loadAttachments(db, map[string]*model.Booking{booking.ID: &booking})
	}
	return booking, err
}
