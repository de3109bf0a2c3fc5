package booking

import (
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/database"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

// checkAvailability returns an error unless booking may hold its space for its schedule.
func checkAvailability(db *gorm.DB, booking model.Booking, previous Interval, now time.Time) error {
	if err := requireBookable(booking.Space); err != nil {
		return err
	}
	if booking.Space.Type == model.SpaceLocker {
		if err := checkLockerLimit(db, booking); err != nil {
			return err
		}
	}
	isTaken, err := hasOverlap(db, booking, previous, now)
	if isTaken {
		return ErrConflict.Errorf("space is booked between %s and %s",
			localtime.FormatInstant(booking.StartsAt), localtime.FormatInstant(booking.EndsAt))
	}
	return err
}

func requireBookable(space model.SpaceSummary) error {
	if !space.Bookable {
		return ErrSpaceNotBookable.Errorf("space %s is not bookable", space.ID)
	}
	return nil
}

// hasOverlap ignores overlaps within previous, the interval that booking has had so far: an event from
// the calendar of its room may have arrived there since.
func hasOverlap(db *gorm.DB, booking model.Booking, previous Interval, now time.Time) (bool, error) {
	return database.HasRows(db.Table("bookings").
		Where("space_id = ? AND (max(starts_at, ?) < ? OR min(ends_at, ?) > ?)",
			booking.SpaceID, booking.StartsAt, previous.Start, booking.EndsAt, previous.End).
		Scopes(model.FilterBlockingBookings(booking.StartsAt, booking.EndsAt, now)))
}

// checkLockerLimit compares calendar dates, each in the time zone of its own building.
func checkLockerLimit(db *gorm.DB, booking model.Booking) error {
	var others []model.Booking
	err := joinSpace(db).
		Where("bookings.user_id = ? AND bookings.starts_at BETWEEN ? AND ?", booking.UserID,
			booking.StartsAt.Add(-2*model.MaxBookingLength), booking.StartsAt.Add(2*model.MaxBookingLength)).
		Where("Space.type = ? AND bookings.status <> ? AND bookings.id <> ?",
			model.SpaceLocker, model.BookingCancelled, booking.ID).
		Find(&others).Error
	if err != nil {
		return err
	}
	date := getStartDay(booking).String()
	for _, other := range others {
		if getStartDay(other).String() == date {
			return ErrLockerLimit.Errorf("user already has a locker booking on %s", date)
		}
	}
	return nil
}

func getStartDay(booking model.Booking) localtime.Day {
	return localtime.GetDayOf(booking.StartsAt, booking.Space.Location())
}
