// Package extra implements the catering and AV orders of room bookings.
//
// An order is visible to its host, to managers and to facility keys. Every change goes through saveChanges.
package extra

import (
	"net/http"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"alcove/server/internal/apperror"
	"alcove/server/internal/clock"
	"alcove/server/internal/database"
	"alcove/server/internal/mail"
	"alcove/server/internal/model"
	"alcove/server/internal/realtime"
	"alcove/server/internal/webhook"
)

// The codes with which order operations are refused.
var (
	ErrLocked      = apperror.NewCode("extras_locked", http.StatusConflict)
	ErrLimit       = apperror.NewCode("extras_limit", http.StatusConflict)
	ErrConflict    = apperror.NewCode("extra_conflict", http.StatusConflict)
	ErrTimeInvalid = apperror.NewCode("delivery_time_invalid", http.StatusUnprocessableEntity)
)

// Service implements the order operations. The orders that it returns have their relations loaded.
type Service struct {
	db     *database.DB
	clock  clock.Clock
	hub    *realtime.Hub
	outbox *mail.Outbox
}

// NewService returns the service.
func NewService(db *database.DB, clock clock.Clock, hub *realtime.Hub, outbox *mail.Outbox) *Service {
	return &Service{db: db, clock: clock, hub: hub, outbox: outbox}
}

// change is an order before and after a write, both with their relations loaded.
// For a new order, before is the zero value.
type change struct {
	before model.ExtraOrder
	after  model.ExtraOrder
}

func (change change) isNew() bool { return change.before.ID == "" }

// affectsDelivery reports whether the amount, the time or the room differs.
func (change change) affectsDelivery() bool {
	before, after := change.before, change.after
	return after.Quantity != before.Quantity || !after.DeliverAt.Equal(before.DeliverAt) || after.Booking.SpaceID != before.Booking.SpaceID
}

func (change change) isEmpty() bool {
	return !change.affectsDelivery() && change.after.Status == change.before.Status && change.after.BookingID == change.before.BookingID
}

// saveChanges stores changes to the orders of one booking, with the mail and events that follow from them.
func (service *Service) saveChanges(tx *gorm.DB, changes ...change) error {
	var saved []change
	for _, change := range changes {
		if change.isEmpty() {
			continue
		}
		if change.affectsDelivery() {
			change.after.Status = model.ExtraRequested
		}
		change.after.Version++
		if err := tx.Omit(clause.Associations).Save(&change.after).Error; err != nil {
			return err
		}
		if err := webhook.EnqueueOrder(tx, change.after, service.clock.Now()); err != nil {
			return err
		}
		saved = append(saved, change)
	}
	if len(saved) == 0 {
		return nil
	}
	service.publishChange(tx, saved[0].after)
	return service.enqueueFacilitiesMail(tx, saved)
}

func (service *Service) publishChange(tx *gorm.DB, order model.ExtraOrder) {
	database.AfterCommit(tx, func() {
		service.hub.PublishToManagers(order.OrganisationID, realtime.Event{Type: realtime.EventExtrasChanged})
		service.hub.PublishToUser(order.HostID, realtime.Event{Type: realtime.EventBookingChanged, BookingID: order.BookingID})
	})
}
