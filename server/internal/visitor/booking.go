package visitor

import (
	"cmp"
	"context"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/apperror"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

const maxBookingVisitorCount = 100

// InviteToBooking adds one visitor to the booking that getBooking returns within the transaction.
func (service *Service) InviteToBooking(
	ctx context.Context, actor model.Actor, bookingID string, input Input,
	getBooking func(tx *gorm.DB, now time.Time) (model.Booking, error),
) (model.Visitor, error) {
	return service.createVisitor(ctx, actor, input.IdempotencyKey, []any{bookingID, input},
		func(tx *gorm.DB, now time.Time) (model.Visitor, error) {
			booking, err := getBooking(tx, now)
			if err != nil {
				return model.Visitor{}, err
			}
			changes, err := buildBookingVisitors(tx, booking, []Input{input}, now)
			if err != nil {
				return model.Visitor{}, err
			}
			return changes[0].after, nil
		})
}

// AddBookingVisitors adds visitors to booking in tx.
func (service *Service) AddBookingVisitors(tx *gorm.DB, booking model.Booking, inputs []Input, now time.Time) error {
	if len(inputs) == 0 {
		return nil
	}
	changes, err := buildBookingVisitors(tx, booking, inputs, now)
	if err != nil {
		return err
	}
	return service.saveChanges(tx, changes...)
}

// MoveBookingVisitors makes the visitors of previous follow current, which is either the same
// booking with other times or its replacement. Expected visits move by as much as the start.
// One that then lies at or after the end moves to the start, or to now if that is later.
func (service *Service) MoveBookingVisitors(tx *gorm.DB, previous, current model.Booking, now time.Time) error {
	visitors, err := findVisitors(tx, now, "booking_id = ? AND status <> 'cancelled'", previous.ID)
	if err != nil || len(visitors) == 0 {
		return err
	}
	template, err := buildBookingTemplate(tx, current)
	if err != nil {
		return err
	}
	changes := make([]change, len(visitors))
	for index, before := range visitors {
		before.Booking = &previous
		after := before
		after.BookingID, after.Booking = template.BookingID, template.Booking
		if after.Status == model.VisitorExpected {
			after.BuildingID, after.Building = template.BuildingID, template.Building
			after.ExpectedAt = after.ExpectedAt.Add(current.StartsAt.Sub(previous.StartsAt))
			if !after.ExpectedAt.Before(current.EndsAt) {
				after.ExpectedAt = localtime.GetLater(current.StartsAt, localtime.TruncateToMinute(now))
			}
		}
		changes[index] = change{before: before, after: after}
	}
	return service.saveChanges(tx, changes...)
}

// CancelBookingVisitors cancels the expected visitors of a booking. Those who have arrived stay on site.
func (service *Service) CancelBookingVisitors(tx *gorm.DB, bookingID string) error {
	return service.cancelExpectedVisitors(tx, "booking_id = ?", bookingID)
}

func buildBookingVisitors(db *gorm.DB, booking model.Booking, inputs []Input, now time.Time) ([]change, error) {
	template, err := buildBookingTemplate(db, booking)
	if err != nil {
		return nil, err
	}
	var existingCount int64
	err = db.Model(&model.Visitor{}).Where("booking_id = ? AND status <> 'cancelled'", booking.ID).Count(&existingCount).Error
	if err != nil {
		return nil, err
	}
	if int(existingCount)+len(inputs) > maxBookingVisitorCount {
		return nil, ErrLimit.Errorf("a booking has at most %d visitors", maxBookingVisitorCount)
	}
	changes := make([]change, len(inputs))
	for index, input := range inputs {
		expectedAt := *cmp.Or(input.ExpectedAt, &booking.StartsAt)
		if changes[index].after, err = buildVisitor(template, input.Contact, expectedAt, now); err != nil {
			return nil, err
		}
	}
	return changes, nil
}

func buildBookingTemplate(db *gorm.DB, booking model.Booking) (model.Visitor, error) {
	if booking.Space.Type != model.SpaceRoom {
		return model.Visitor{}, apperror.InvalidRequest.Errorf("visitors are for rooms only, not for a %s", booking.Space.Type)
	}
	template, err := buildTemplate(db, booking.OrganisationID, booking.Space.BuildingID, booking.UserID)
	template.BookingID, template.Booking = &booking.ID, &booking
	return template, err
}
