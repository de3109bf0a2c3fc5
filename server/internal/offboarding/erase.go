package offboarding

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"alcove/server/internal/account"
	"alcove/server/internal/database"
	"alcove/server/internal/mail"
	"alcove/server/internal/model"
)

// erasureStatements take a user's id. They handle the rows that no foreign key deletes along
// with the user, children first.
var erasureStatements = []string{
	"DELETE FROM visitors WHERE host_id = ?",
	"DELETE FROM bookings WHERE user_id = ?",
	"DELETE FROM users WHERE id = ?",
}

// EraseUser ends the access of the user with email, then deletes them with their bookings and
// visitors. The cancellations of their visits and orders name them until the outbox has sent those.
func (service *Service) EraseUser(ctx context.Context, email string) error {
	err := service.db.Write(ctx, func(tx *gorm.DB) error {
		user, err := account.GetUserByEmail(tx, email)
		if err != nil {
			return err
		}
		if err := requireNoVisitorOnSite(tx, user.ID); err != nil {
			return err
		}
		if err := service.EndAccess(tx, user.ID); err != nil {
			return err
		}
		if err := deleteRows(tx, user.ID); err != nil {
			return err
		}
		return mail.DeleteByAddress(tx, user.Email)
	})
	if err != nil {
		return err
	}
	return service.db.TruncateLog(ctx)
}

// requireNoVisitorOnSite keeps the list of people in the building complete.
func requireNoVisitorOnSite(tx *gorm.DB, userID string) error {
	hasVisitor, err := database.HasRows(tx.Model(&model.Visitor{}).Where("host_id = ? AND status = 'arrived'", userID))
	if err != nil || !hasVisitor {
		return err
	}
	return errors.New("user hosts a visitor who is on site; mark the visitor as left first")
}

func deleteRows(tx *gorm.DB, userID string) error {
	for _, statement := range erasureStatements {
		if err := tx.Exec(statement, userID).Error; err != nil {
			return err
		}
	}
	return nil
}
