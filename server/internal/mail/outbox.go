package mail

import (
	"log/slog"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/clock"
	"alcove/server/internal/database"
	"alcove/server/internal/model"
)

const defaultLifetime = 72 * time.Hour

// Status is the delivery state of a message.
type Status string

// The states of a message.
const (
	StatusPending Status = "pending"
	StatusSent    Status = "sent"
	StatusFailed  Status = "failed"
)

// outboxMail is a queued message. Once it is sent or has failed, its recipient and content are
// erased: only the status of a message with a key remains.
type outboxMail struct {
	ID            string
	Key           string
	Message       *Message `gorm:"serializer:json"`
	Status        Status
	AttemptCount  int
	NextAttemptAt time.Time
}

// StatusListener runs in the transaction that marks the message with key as sent or failed.
type StatusListener func(tx *gorm.DB, key string) error

// Outbox stores messages with the change that causes them, and sends them afterwards.
type Outbox struct {
	db              *database.DB
	clock           clock.Clock
	sender          Sender
	logger          *slog.Logger
	statusListeners []StatusListener
}

// NewOutbox returns an outbox. A nil sender means that mail is not configured.
func NewOutbox(db *database.DB, clock clock.Clock, sender Sender, logger *slog.Logger) *Outbox {
	return &Outbox{db: db, clock: clock, sender: sender, logger: logger}
}

// AddStatusListener registers listener. Call it before the first SendDueMail.
func (outbox *Outbox) AddStatusListener(listener StatusListener) {
	outbox.statusListeners = append(outbox.statusListeners, listener)
}

// IsConfigured reports whether this server can send mail.
func (outbox *Outbox) IsConfigured() bool { return outbox.sender != nil }

// Enqueue stores message in tx. It stores nothing when mail is not configured.
func (outbox *Outbox) Enqueue(tx *gorm.DB, message Message) error {
	if message.Key != "" {
		if err := DeleteByKeys(tx, message.Key); err != nil {
			return err
		}
	}
	if !outbox.IsConfigured() {
		return nil
	}
	message.ID, message.Date = model.NewID(), outbox.clock.Now()
	if message.ExpiresAt.IsZero() {
		message.ExpiresAt = message.Date.Add(defaultLifetime)
	}
	return tx.Create(&outboxMail{
		ID: message.ID, Key: message.Key, Message: &message, Status: StatusPending, NextAttemptAt: message.Date,
	}).Error
}

// GetStatuses returns the status of the latest message with each of keys. A key without a message is absent.
func GetStatuses(db *gorm.DB, keys ...string) (map[string]Status, error) {
	var rows []outboxMail
	err := db.Select("key", "status").Scopes(filterByKeys(keys)).Find(&rows).Error
	statusesByKey := make(map[string]Status, len(rows))
	for _, row := range rows {
		statusesByKey[row.Key] = row.Status
	}
	return statusesByKey, err
}

// DeleteByKeys removes the messages with keys, sent or not.
func DeleteByKeys(tx *gorm.DB, keys ...string) error {
	return tx.Scopes(filterByKeys(keys)).Delete(&outboxMail{}).Error
}

func filterByKeys(keys []string) func(*gorm.DB) *gorm.DB {
	// SQLite uses a partial index only when the query repeats its condition.
	return func(query *gorm.DB) *gorm.DB { return query.Where("key <> '' AND key IN ?", keys) }
}
