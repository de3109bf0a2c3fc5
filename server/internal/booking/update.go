package booking

import (
	"cmp"
	"context"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

// UpdateInput holds the fields to change. A nil field keeps its value.
type UpdateInput struct {
	// Version is the version that the caller last read.
	Version int
	Times
	Title *string
}

// UpdateBooking changes the times or the title of a booking of actor.
func (service *Service) UpdateBooking(ctx context.Context, actor model.Actor, bookingID string, input UpdateInput) (model.Booking, error) {
	return service.changeOwnBooking(ctx, actor, bookingID, func(tx *gorm.DB, booking *model.Booking, now time.Time) error {
		if err := requireActive(*booking); err != nil {
			return err
		}
		if booking.Version != input.Version {
			return ErrVersionConflict.Errorf("version %d is not the current version %d", input.Version, booking.Version)
		}
		if input.Title != nil {
			if err := setTitle(booking, *input.Title); err != nil {
				return err
			}
		}
		if input.Times != (Times{}) {
			previous := *booking
			if err := rescheduleBooking(tx, booking, input.Times, now); err != nil {
				return err
			}
			if err := service.moveAttachments(tx, previous, *booking, now); err != nil {
				return err
			}
		}
		return service.saveBooking(tx, booking)
	})
}

func rescheduleBooking(tx *gorm.DB, booking *model.Booking, changes Times, now time.Time) error {
	times, err := fillDefaultArrival(tx, booking.UserID, booking.Space, mergeTimes(*booking, changes))
	if err != nil {
		return err
	}
	scheduler := newScheduler(booking.Space, now)
	if isStartUnchanged(*booking, times) {
		scheduler.earliestStart = booking.StartsAt
	} else if booking.Status == model.BookingCheckedIn {
		return ErrStartLocked.Errorf("start %s of a checked-in booking cannot change", localtime.FormatInstant(booking.StartsAt))
	}
	previousInterval := getInterval(*booking)
	if booking.Schedule, err = scheduler.buildSchedule(times); err != nil {
		return err
	}
	return checkAvailability(tx, *booking, previousInterval, now)
}

// mergeTimes completes changes with the current times of booking.
func mergeTimes(booking model.Booking, changes Times) Times {
	switch {
	case booking.Space.Type == model.SpaceRoom:
		changes.Start = cmp.Or(changes.Start, &booking.StartsAt)
		changes.End = cmp.Or(changes.End, &booking.EndsAt)
	case changes.Start == nil && changes.Date == nil:
		changes.Date = new(getStartDay(booking).Date())
	case changes.Date != nil && changes.ArrivalAt == nil && booking.ArrivalAt != nil:
		location := booking.Space.Location()
		arrivalAt := booking.ArrivalAt.In(location)
		changes.ArrivalAt = new(localtime.NewDay(*changes.Date, location).At(arrivalAt.Hour(), arrivalAt.Minute()))
	}
	return changes
}

func isStartUnchanged(booking model.Booking, times Times) bool {
	if times.Start != nil {
		return localtime.TruncateToMinute(*times.Start).Equal(booking.StartsAt)
	}
	isWholeDay := booking.ArrivalAt != nil || booking.Space.Type == model.SpaceLocker
	return isWholeDay && localtime.NewDay(*times.Date, booking.Space.Location()).Contains(booking.StartsAt)
}
