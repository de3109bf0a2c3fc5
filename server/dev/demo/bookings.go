package demo

import (
	"slices"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

const checkInGracePeriod = 15 * time.Minute

// newBooking returns a booking that needs no check-in: it counts as checked in once it starts, and is never released.
func newBooking(user model.User, space model.Space, start, end time.Time) model.Booking {
	return model.Booking{
		ID:             model.NewID(),
		OrganisationID: space.OrganisationID,
		FloorID:        space.FloorID,
		SpaceID:        space.ID,
		UserID:         user.ID,
		Schedule:       model.Schedule{StartsAt: start, EndsAt: end, CheckInOpensAt: start, CheckInClosesAt: end},
		Status:         model.BookingReserved,
		Source:         model.SourceApp,
		Version:        1,
	}
}

func newDayBooking(user model.User, space model.Space, day localtime.Day) model.Booking {
	booking := newBooking(user, space, day.Start(), day.LastMinute())
	if space.Type == model.SpaceDesk {
		booking.ArrivalAt = new(day.At(9, 0))
		booking.CheckInClosesAt = booking.ArrivalAt.Add(checkInGracePeriod)
	}
	return booking
}

func newMeeting(user model.User, room model.Space, title string, start time.Time, length time.Duration) model.Booking {
	booking := newBooking(user, room, start, start.Add(length))
	booking.Title = title
	booking.CheckInOpensAt = start.Add(-checkInGracePeriod)
	booking.CheckInClosesAt = start.Add(checkInGracePeriod)
	return booking
}

// insertBookings stores those of bookings that overlap no stored booking. It bypasses the booking service,
// which would move a start in the past to now.
func insertBookings(tx *gorm.DB, bookings []model.Booking, now time.Time) error {
	start, end := bookings[0].StartsAt, bookings[0].EndsAt
	for _, booking := range bookings {
		start, end = localtime.GetEarlier(start, booking.StartsAt), localtime.GetLater(end, booking.EndsAt)
	}
	var stored []model.Booking
	if err := tx.Scopes(model.FilterBlockingBookings(start, end, now)).Find(&stored).Error; err != nil {
		return err
	}
	bookings = slices.DeleteFunc(bookings, func(booking model.Booking) bool {
		return slices.ContainsFunc(stored, func(other model.Booking) bool {
			return other.SpaceID == booking.SpaceID && other.StartsAt.Before(booking.EndsAt) && other.EndsAt.After(booking.StartsAt)
		})
	})
	return tx.CreateInBatches(bookings, insertBatchSize).Error
}
