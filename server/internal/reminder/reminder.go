// Package reminder pushes a reminder before a meeting ends and before a booking is released.
// It serves devices with a push token. The app schedules the same reminders on other devices.
package reminder

import (
	"context"
	"slices"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/clock"
	"alcove/server/internal/database"
	"alcove/server/internal/push"
)

// batchSize keeps a batch within SQLite's limit on the number of query parameters.
const batchSize = 500

// Service sends the reminders.
type Service struct {
	db     *database.DB
	clock  clock.Clock
	pushes *push.Service
}

// sentReminder prevents a second reminder for the same deadline of a booking.
type sentReminder struct {
	Deadline  time.Time
	BookingID string
	Category  push.Category
}

// NewService returns the service.
func NewService(db *database.DB, clock clock.Clock, pushes *push.Service) *Service {
	return &Service{db: db, clock: clock, pushes: pushes}
}

// SendDueReminders sends each due reminder once. The next run repeats one that no device
// accepted, until its deadline has passed. Calls must not overlap.
func (service *Service) SendDueReminders(ctx context.Context) error {
	if !service.pushes.IsAvailable() {
		return nil
	}
	now := service.clock.Now()
	messages, err := findDueReminders(service.db.Read(ctx), now)
	if err != nil {
		return err
	}
	for batch := range slices.Chunk(messages, batchSize) {
		if err := service.sendBatch(ctx, batch, now); err != nil {
			return err
		}
	}
	return nil
}

func (service *Service) sendBatch(ctx context.Context, messages []push.Message, now time.Time) error {
	acceptedIDs, err := service.pushes.SendMessages(ctx, messages)
	if err != nil || len(acceptedIDs) == 0 {
		return err
	}
	var sent []sentReminder
	for _, message := range messages {
		if acceptedIDs[message.ID] {
			sent = append(sent, sentReminder{message.Data.Deadline, message.Data.BookingID, message.Category})
		}
	}
	// A shutdown must not lose the outcome, or the reminders would be sent twice.
	return service.db.Write(context.WithoutCancel(ctx), func(tx *gorm.DB) error {
		if err := tx.Delete(&sentReminder{}, "deadline <= ?", now).Error; err != nil {
			return err
		}
		return tx.Create(&sent).Error
	})
}
