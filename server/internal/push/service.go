package push

import (
	"context"
	"errors"
	"log/slog"
	"sync"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"alcove/server/internal/database"
	"alcove/server/internal/model"
)

const maxConcurrentSendCount = 32

// Service stores the device tokens and sends messages to them.
type Service struct {
	db     *database.DB
	sender Sender
	logger *slog.Logger
}

// pushToken is deleted together with its session.
type pushToken struct {
	SessionID string `gorm:"primaryKey"`
	Device
}

// NewService returns the service. sender is nil when the server has no push gateway.
func NewService(db *database.DB, sender Sender, logger *slog.Logger) *Service {
	return &Service{db: db, sender: sender, logger: logger}
}

// IsAvailable reports whether the server has a push gateway.
func (service *Service) IsAvailable() bool { return service.sender != nil }

// RegisterDevice makes device the one device of the session of actor. An earlier session on the
// same device loses the token, so a phone never receives the messages of its previous user.
func (service *Service) RegisterDevice(ctx context.Context, actor model.Actor, device Device) error {
	return service.db.Write(ctx, func(tx *gorm.DB) error {
		if err := tx.Delete(&pushToken{}, "session_id = ? OR token = ?", actor.SessionID, device.Token).Error; err != nil {
			return err
		}
		return tx.Create(&pushToken{SessionID: actor.SessionID, Device: device}).Error
	})
}

// UnregisterDevice stops the messages to the session of actor.
func (service *Service) UnregisterDevice(ctx context.Context, actor model.Actor) error {
	return service.deleteToken(ctx, "session_id = ?", actor.SessionID)
}

// SendMessages sends each message to the devices of its user, and returns the IDs of those that
// were accepted for at least one device. A failure for a device is logged, not returned.
func (service *Service) SendMessages(ctx context.Context, messages []Message) (acceptedIDs map[string]bool, err error) {
	acceptedIDs = map[string]bool{}
	if !service.IsAvailable() || len(messages) == 0 {
		return acceptedIDs, nil
	}
	devicesByUserID, err := service.findDevices(ctx, messages)
	if err != nil {
		return nil, err
	}

	var mutex sync.Mutex
	var group errgroup.Group
	group.SetLimit(maxConcurrentSendCount)
	for _, message := range messages {
		for _, device := range devicesByUserID[message.UserID] {
			group.Go(func() error {
				if err := service.sender.Send(ctx, device, message); err != nil {
					return service.handleSendError(ctx, device, err)
				}
				mutex.Lock()
				defer mutex.Unlock()
				acceptedIDs[message.ID] = true
				return nil
			})
		}
	}
	return acceptedIDs, group.Wait()
}

func (service *Service) findDevices(ctx context.Context, messages []Message) (map[string][]Device, error) {
	userIDs := make([]string, len(messages))
	for index, message := range messages {
		userIDs[index] = message.UserID
	}
	var rows []struct {
		UserID string
		Device
	}
	err := service.db.Read(ctx).Table("sessions").
		Joins("JOIN push_tokens ON push_tokens.session_id = sessions.id").
		Select("sessions.user_id, push_tokens.platform, push_tokens.token").
		Where("sessions.user_id IN ? AND NOT sessions.revoked", userIDs).
		Find(&rows).Error
	devicesByUserID := map[string][]Device{}
	for _, row := range rows {
		devicesByUserID[row.UserID] = append(devicesByUserID[row.UserID], row.Device)
	}
	return devicesByUserID, err
}

func (service *Service) handleSendError(ctx context.Context, device Device, err error) error {
	if errors.Is(err, ErrTokenUnregistered) {
		return service.deleteToken(ctx, "token = ?", device.Token)
	}
	service.logger.WarnContext(ctx, "sending a push failed", "platform", device.Platform, "error", err)
	return nil
}

func (service *Service) deleteToken(ctx context.Context, condition, value string) error {
	return service.db.Write(ctx, func(tx *gorm.DB) error { return tx.Delete(&pushToken{}, condition, value).Error })
}
