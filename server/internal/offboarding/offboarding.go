// Package offboarding deactivates and erases users, across the features that hold their data.
package offboarding

import (
	"context"

	"gorm.io/gorm"

	"alcove/server/internal/account"
	"alcove/server/internal/booking"
	"alcove/server/internal/database"
	"alcove/server/internal/visitor"
)

// Service implements the operator's commands for users who leave. It works from any process.
type Service struct {
	db       *database.DB
	bookings *booking.Service
	visitors *visitor.Service
}

// NewService returns the service.
func NewService(db *database.DB, bookings *booking.Service, visitors *visitor.Service) *Service {
	return &Service{db: db, bookings: bookings, visitors: visitors}
}

// DeactivateUser marks the user with email as inactive and ends their access. An import can reactivate them.
func (service *Service) DeactivateUser(ctx context.Context, email string) error {
	return service.db.Write(ctx, func(tx *gorm.DB) error {
		user, err := account.GetUserByEmail(tx, email)
		if err != nil {
			return err
		}
		if err := tx.Model(&user).Update("active", false).Error; err != nil {
			return err
		}
		return service.EndAccess(tx, user.ID)
	})
}

// EndAccess does, in tx, what follows from the deactivation of users: it revokes their sessions
// and codes, and cancels their bookings and expected visitors. A trigger revokes their calendar feeds.
func (service *Service) EndAccess(tx *gorm.DB, userIDs ...string) error {
	for _, step := range []func(tx *gorm.DB, userIDs ...string) error{
		account.RevokeSessions,
		account.DeleteCodes,
		service.bookings.CancelUserBookings,
		service.visitors.CancelHostVisitors,
	} {
		if err := step(tx, userIDs...); err != nil {
			return err
		}
	}
	return nil
}
