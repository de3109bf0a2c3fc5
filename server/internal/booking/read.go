package booking

import (
	"context"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/database"
	"alcove/server/internal/model"
)

// GetBooking returns a booking of actor.
func (service *Service) GetBooking(ctx context.Context, actor model.Actor, bookingID string) (model.Booking, error) {
	db, now := service.db.Read(ctx), service.clock.Now()
	booking, err := getOwnBooking(db, actor, bookingID, now)
	if err != nil {
		return model.Booking{}, err
	}
	return withAttachments(db, booking)
}

// getOwnBooking returns a booking of actor with its space and its effective status at now.
func getOwnBooking(db *gorm.DB, actor model.Actor, bookingID string, now time.Time) (model.Booking, error) {
	return getBooking(db.Where("bookings.user_id = ?", actor.UserID), actor, bookingID, now)
}

func getBooking(query *gorm.DB, actor model.Actor, bookingID string, now time.Time) (model.Booking, error) {
	booking, err := database.GetOne[model.Booking](
		joinSpace(query).Where("bookings.id = ? AND bookings.organisation_id = ?", bookingID, actor.OrganisationID), "booking")
	if err != nil {
		return model.Booking{}, err
	}
	booking.Status = booking.GetEffectiveStatus(now)
	return booking, actor.Licences.RequireSpaceType(booking.Space.Type)
}

// findBookings returns the rows of query with their effective status at now.
func findBookings(query *gorm.DB, now time.Time) ([]model.Booking, error) {
	var bookings []model.Booking
	err := query.Find(&bookings).Error
	for index := range bookings {
		bookings[index].Status = bookings[index].GetEffectiveStatus(now)
	}
	return bookings, err
}

func joinSpace(query *gorm.DB) *gorm.DB { return query.InnerJoins("Space") }
