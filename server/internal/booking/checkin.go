package booking

import (
	"context"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

// CheckIn confirms that actor uses their booking. Repeating it changes nothing.
func (service *Service) CheckIn(ctx context.Context, actor model.Actor, bookingID string) (model.Booking, error) {
	return service.changeOwnBooking(ctx, actor, bookingID, func(tx *gorm.DB, booking *model.Booking, now time.Time) error {
		if booking.Status == model.BookingCheckedIn {
			return nil
		}
		if err := requireActive(*booking); err != nil {
			return err
		}
		if err := markCheckedIn(booking, now); err != nil {
			return err
		}
		return service.saveBooking(tx, booking)
	})
}

// CheckOut ends a checked-in booking of actor at now, rounded up to the minute, and cancels the
// extras that are not due yet.
func (service *Service) CheckOut(ctx context.Context, actor model.Actor, bookingID string) (model.Booking, error) {
	return service.changeOwnBooking(ctx, actor, bookingID, func(tx *gorm.DB, booking *model.Booking, now time.Time) error {
		if booking.Status != model.BookingCheckedIn {
			return ErrNotCheckedIn.Errorf("status is %s, not %s", booking.Status, model.BookingCheckedIn)
		}
		booking.EndsAt = localtime.GetLater(localtime.RoundUpToMinute(now), booking.StartsAt)
		booking.Status = model.BookingCheckedOut
		if err := service.extras.CancelBookingOrders(tx, booking.ID, now); err != nil {
			return err
		}
		return service.saveBooking(tx, booking)
	})
}

// ReleaseOverdueBookings stores the release of bookings that were not checked in, and publishes it.
func (service *Service) ReleaseOverdueBookings(ctx context.Context) error {
	return service.db.Write(ctx, func(tx *gorm.DB) error {
		now := service.clock.Now()
		overdue, err := findBookings(joinSpace(tx).Where(
			"bookings.status = 'reserved' AND bookings.requires_check_in AND bookings.check_in_closes_at <= ?", now), now)
		if err != nil {
			return err
		}
		for _, booking := range overdue {
			if err := service.saveBooking(tx, &booking); err != nil {
				return err
			}
		}
		return nil
	})
}

func markCheckedIn(booking *model.Booking, now time.Time) error {
	if now.Before(booking.CheckInOpensAt) {
		return ErrCheckInNotOpen.Errorf("check-in opens at %s", localtime.FormatInstant(booking.CheckInOpensAt))
	}
	booking.Status = model.BookingCheckedIn
	booking.CheckedInAt = new(now.Truncate(time.Second))
	return nil
}

func requireActive(booking model.Booking) error {
	if booking.Status == model.BookingReleased {
		return ErrReleased.Errorf("booking was released at %s", localtime.FormatInstant(booking.CheckInClosesAt))
	}
	if !booking.Status.IsActive() {
		return ErrNotActive.Errorf("booking has status %s", booking.Status)
	}
	return nil
}
