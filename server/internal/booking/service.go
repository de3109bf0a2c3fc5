// Package booking implements the booking rules for rooms, desks and lockers.
//
// Every write reads the clock, checks its rules and stores its result within one write
// transaction, so concurrent requests cannot both pass a check.
package booking

import (
	"context"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/clock"
	"alcove/server/internal/database"
	"alcove/server/internal/extra"
	"alcove/server/internal/model"
	"alcove/server/internal/realtime"
	"alcove/server/internal/visitor"
	"alcove/server/internal/webhook"
)

// Service implements the booking operations. The bookings that it returns have their Space and
// attachments loaded, and their effective status in Status.
type Service struct {
	db       *database.DB
	clock    clock.Clock
	hub      *realtime.Hub
	visitors *visitor.Service
	extras   *extra.Service
}

// NewService returns the service.
func NewService(db *database.DB, clock clock.Clock, hub *realtime.Hub, visitors *visitor.Service, extras *extra.Service) *Service {
	return &Service{db: db, clock: clock, hub: hub, visitors: visitors, extras: extras}
}

// writeBooking runs write in a transaction and returns its booking.
func (service *Service) writeBooking(
	ctx context.Context, write func(tx *gorm.DB, now time.Time) (model.Booking, error),
) (model.Booking, error) {
	var booking model.Booking
	err := service.db.Write(ctx, func(tx *gorm.DB) (err error) {
		now := service.clock.Now()
		if booking, err = write(tx, now); err != nil {
			return err
		}
		booking.Status = booking.GetEffectiveStatus(now)
		booking, err = withAttachments(tx, booking)
		return err
	})
	if err != nil {
		return model.Booking{}, err
	}
	return booking, nil
}

// changeOwnBooking runs change on a booking of actor in a transaction.
func (service *Service) changeOwnBooking(
	ctx context.Context, actor model.Actor, bookingID string,
	change func(tx *gorm.DB, booking *model.Booking, now time.Time) error,
) (model.Booking, error) {
	return service.writeBooking(ctx, func(tx *gorm.DB, now time.Time) (model.Booking, error) {
		booking, err := getOwnBooking(tx, actor, bookingID, now)
		if err != nil {
			return model.Booking{}, err
		}
		err = change(tx, &booking, now)
		return booking, err
	})
}

// saveBooking stores the changes to an existing booking under a new version.
func (service *Service) saveBooking(tx *gorm.DB, booking *model.Booking) error {
	booking.Version++
	err := tx.Model(booking).Select(
		"title", "starts_at", "ends_at", "arrival_at", "check_in_opens_at", "check_in_closes_at",
		"status", "checked_in_at", "extension_count", "replaced", "version",
	).Updates(booking).Error
	if err != nil {
		return err
	}
	return service.publishChange(tx, *booking)
}

// publishChange announces a stored change to the open apps and the webhooks.
func (service *Service) publishChange(tx *gorm.DB, booking model.Booking) error {
	database.AfterCommit(tx, func() {
		service.hub.PublishToUser(booking.UserID, realtime.Event{Type: realtime.EventBookingChanged, BookingID: booking.ID})
	})
	service.publishFloorChange(tx, booking.Space)
	if booking.UserID == "" {
		return nil
	}
	return webhook.EnqueueBooking(tx, booking, service.clock.Now())
}

func (service *Service) publishFloorChange(tx *gorm.DB, space model.SpaceSummary) {
	database.AfterCommit(tx, func() {
		service.hub.PublishToOrganisation(space.OrganisationID, realtime.Event{Type: realtime.EventFloorChanged, FloorID: space.FloorID})
	})
}
