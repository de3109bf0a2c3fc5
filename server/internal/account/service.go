// Package account signs users in and manages their passwords, sessions, licences and preferences.
package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"

	"gorm.io/gorm"

	"alcove/server/internal/clock"
	"alcove/server/internal/database"
	"alcove/server/internal/mail"
	"alcove/server/internal/model"
	"alcove/server/internal/realtime"
)

// Service implements the account operations.
type Service struct {
	db            *database.DB
	clock         clock.Clock
	hub           *realtime.Hub
	logger        *slog.Logger
	signingSecret []byte
	outbox        *mail.Outbox
	codeRequests  codeRequestQueue
	throttles
}

// NewService returns the service. It generates the token signing secret on first start.
func NewService(
	ctx context.Context, db *database.DB, clock clock.Clock, hub *realtime.Hub, outbox *mail.Outbox, logger *slog.Logger,
) (*Service, error) {
	secret := model.Setting{Key: "signing_secret"}
	err := db.Write(ctx, func(tx *gorm.DB) error {
		return tx.Attrs(model.Setting{Value: rand.Text() + rand.Text()}).FirstOrCreate(&secret).Error
	})
	if err != nil {
		return nil, fmt.Errorf("load signing secret: %w", err)
	}
	return &Service{
		db:            db,
		clock:         clock,
		hub:           hub,
		logger:        logger,
		signingSecret: []byte(secret.Value),
		outbox:        outbox,
		throttles:     newThrottles(),
	}, nil
}
