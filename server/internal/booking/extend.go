package booking

import (
	"context"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

const (
	extensionLength   = 15 * time.Minute
	maxExtensionCount = 4
)

// GetRemainingExtensionCount returns how many more extensions the limits allow for booking.
func GetRemainingExtensionCount(booking model.Booking) int {
	if booking.Space.Type != model.SpaceRoom {
		return 0
	}
	remainingLength := maxRoomLength - booking.EndsAt.Sub(booking.StartsAt)
	return min(maxExtensionCount-booking.ExtensionCount, int(remainingLength/extensionLength))
}

// ExtendBooking adds 15 minutes to a running room booking of actor. It is refused unless the
// booking ends at currentEnd, so a retry or a stale reminder cannot extend twice.
func (service *Service) ExtendBooking(ctx context.Context, actor model.Actor, bookingID string, currentEnd time.Time) (model.Booking, error) {
	return service.changeOwnBooking(ctx, actor, bookingID, func(tx *gorm.DB, booking *model.Booking, now time.Time) error {
		if err := checkExtensionRules(*booking, currentEnd, now); err != nil {
			return err
		}
		held := getInterval(*booking)
		booking.EndsAt = booking.EndsAt.Add(extensionLength)
		booking.ExtensionCount++
		booking.CheckInClosesAt = getCheckInDeadline(booking.StartsAt, booking.EndsAt)

		isTaken, err := hasOverlap(tx, *booking, held, now)
		if err != nil {
			return err
		}
		if isTaken {
			return ErrExtensionBlocked.Errorf("room is booked before %s", localtime.FormatInstant(booking.EndsAt))
		}
		return service.saveBooking(tx, booking)
	})
}

func checkExtensionRules(booking model.Booking, currentEnd, now time.Time) error {
	if err := requireActive(booking); err != nil {
		return err
	}
	switch {
	case booking.Space.Type != model.SpaceRoom || now.Before(booking.StartsAt):
		return ErrNotRunning.Errorf("only a running room booking can be extended")
	case !booking.EndsAt.Equal(currentEnd):
		return ErrVersionConflict.Errorf("currentEnd %s is not the end %s", localtime.FormatInstant(currentEnd), localtime.FormatInstant(booking.EndsAt))
	case GetRemainingExtensionCount(booking) == 0:
		return ErrExtensionLimit.Errorf("a booking can be extended %d times, to at most %.0f hours",
			maxExtensionCount, maxRoomLength.Hours())
	default:
		return requireBookable(booking.Space)
	}
}
