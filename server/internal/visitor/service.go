// Package visitor implements visits: their invitations, their status at reception and their retention.
//
// A visitor is visible to their host and to managers. Every change goes through saveChanges.
package visitor

import (
	"context"
	"net/http"
	"time"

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

// The codes with which visitor operations are refused.
var (
	ErrLimit          = apperror.NewCode("visitor_limit", http.StatusConflict)
	ErrStatusConflict = apperror.NewCode("visitor_status_conflict", http.StatusConflict)
	ErrTimeInvalid    = apperror.NewCode("visit_time_invalid", http.StatusUnprocessableEntity)
)

// Service implements the visitor operations. The visitors that it returns have their host,
// building, booking and invitation status loaded.
type Service struct {
	db        *database.DB
	clock     clock.Clock
	hub       *realtime.Hub
	outbox    *mail.Outbox
	retention time.Duration
}

// NewService returns the service. Visits are anonymised retentionDayCount days after their time.
func NewService(db *database.DB, clock clock.Clock, hub *realtime.Hub, outbox *mail.Outbox, retentionDayCount int) *Service {
	return &Service{db: db, clock: clock, hub: hub, outbox: outbox, retention: time.Duration(retentionDayCount) * 24 * time.Hour}
}

// change is a visitor before and after a write, both with their relations loaded.
// For a new visitor, before is the zero value.
type change struct {
	before model.Visitor
	after  model.Visitor
}

func (change change) isNew() bool { return change.before.ID == "" }

// isArrival is false for an undone departure.
func (change change) isArrival() bool {
	return change.before.ArrivedAt == nil && change.after.ArrivedAt != nil
}

// saveChanges stores changes to visitors of one host, with the mail and events that follow from them.
func (service *Service) saveChanges(tx *gorm.DB, changes ...change) error {
	for _, change := range changes {
		if err := service.updateInvitation(tx, change.before, &change.after); err != nil {
			return err
		}
		if err := tx.Omit(clause.Associations).Save(&change.after).Error; err != nil {
			return err
		}
		if err := webhook.EnqueueVisitor(tx, change.after, change.isNew(), service.clock.Now()); err != nil {
			return err
		}
	}
	if len(changes) > 0 {
		service.publishChange(tx, changes[0].after)
	}
	return nil
}

// saveChangeBy stores a change that actor made to one visitor, and notifies another host of an arrival.
func (service *Service) saveChangeBy(tx *gorm.DB, actor model.Actor, change change) error {
	if err := service.saveChanges(tx, change); err != nil {
		return err
	}
	if change.isArrival() && !actor.IsUser(change.after.HostID) {
		return sendArrivalNotice(tx, change.after)
	}
	return nil
}

func (service *Service) publishChange(tx *gorm.DB, visitor model.Visitor) {
	database.AfterCommit(tx, func() {
		event := realtime.Event{Type: realtime.EventVisitorsChanged}
		service.hub.PublishToManagers(visitor.OrganisationID, event)
		if visitor.Host.Role != model.RoleManager {
			service.hub.PublishToUser(visitor.HostID, event)
		}
		if visitor.BookingID != nil {
			service.hub.PublishToUser(visitor.HostID, realtime.Event{Type: realtime.EventBookingChanged, BookingID: *visitor.BookingID})
		}
	})
}

// writeVisitor runs write in a transaction and returns the visitor whose id it returns.
func (service *Service) writeVisitor(
	ctx context.Context, actor model.Actor, write func(tx *gorm.DB, now time.Time) (string, error),
) (visitor model.Visitor, err error) {
	err = service.db.Write(ctx, func(tx *gorm.DB) error {
		now := service.clock.Now()
		visitorID, err := write(tx, now)
		if err != nil {
			return err
		}
		visitor, err = getVisitor(tx, actor, visitorID, now)
		return err
	})
	return visitor, err
}

// changeVisitor runs apply on a visitor that actor may see, and saves the result if it differs.
func (service *Service) changeVisitor(
	ctx context.Context, actor model.Actor, visitorID string, apply func(visitor *model.Visitor, now time.Time) error,
) (model.Visitor, error) {
	return service.writeVisitor(ctx, actor, func(tx *gorm.DB, now time.Time) (string, error) {
		before, err := getVisitor(tx, actor, visitorID, now)
		if err != nil {
			return "", err
		}
		after := before
		if err := apply(&after, now); err != nil {
			return "", err
		}
		if after.Status == before.Status && after.Contact == before.Contact && after.ExpectedAt.Equal(before.ExpectedAt) {
			return visitorID, nil
		}
		return visitorID, service.saveChangeBy(tx, actor, change{before: before, after: after})
	})
}
