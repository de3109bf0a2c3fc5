package notice

import (
	"context"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/database"
	"alcove/server/internal/mail"
	"alcove/server/internal/push"
	"alcove/server/internal/realtime"
)

const (
	batchSize      = 200
	pushTimeToLive = 72 * time.Hour
)

// Service delivers the stored notices.
type Service struct {
	db     *database.DB
	hub    *realtime.Hub
	pushes *push.Service
	outbox *mail.Outbox
}

// NewService returns the service.
func NewService(db *database.DB, hub *realtime.Hub, pushes *push.Service, outbox *mail.Outbox) *Service {
	return &Service{db: db, hub: hub, pushes: pushes, outbox: outbox}
}

// DeliverNotices delivers the stored notices, oldest first. A notice whose push fails is mailed.
// Calls must not overlap.
func (service *Service) DeliverNotices(ctx context.Context) error {
	for {
		var notices []pendingNotice
		err := service.db.Read(ctx).InnerJoins("User").Order("pending_notices.rowid").Limit(batchSize).Find(&notices).Error
		if err != nil || len(notices) == 0 {
			return err
		}
		if err := service.deliverBatch(ctx, notices); err != nil {
			return err
		}
	}
}

func (service *Service) deliverBatch(ctx context.Context, notices []pendingNotice) error {
	messages := make([]push.Message, len(notices))
	for index, notice := range notices {
		messages[index] = notice.toPush()
	}
	pushedIDs, err := service.pushes.SendMessages(ctx, messages)
	if err != nil {
		return err
	}

	// A shutdown must not lose the outcome, or the pushes would be sent twice.
	return service.db.Write(context.WithoutCancel(ctx), func(tx *gorm.DB) error {
		for _, notice := range notices {
			database.AfterCommit(tx, func() { service.hub.PublishToUser(notice.UserID, notice.toEvent()) })
			if pushedIDs[notice.ID] {
				continue
			}
			if err := service.outbox.Enqueue(tx, notice.toMail()); err != nil {
				return err
			}
		}
		return tx.Delete(&notices).Error
	})
}

func (notice pendingNotice) toPush() push.Message {
	return push.Message{
		ID: notice.ID, UserID: notice.UserID, Category: push.CategoryNotice,
		Title: notice.Title, Body: notice.Body, Data: push.Data{Route: notice.Route}, TimeToLive: pushTimeToLive,
	}
}

func (notice pendingNotice) toMail() mail.Message {
	return mail.Message{
		To:         mail.Address{Name: notice.User.DisplayName, Email: notice.User.Email},
		Language:   notice.User.Language,
		Subject:    notice.Title,
		Paragraphs: []string{notice.Body},
	}
}

func (notice pendingNotice) toEvent() realtime.Event {
	return realtime.Event{Type: realtime.EventNotice, Message: notice.Body, Route: notice.Route}
}
