package account

import (
	"context"
	"net/http"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"alcove/server/internal/apperror"
	"alcove/server/internal/database"
	"alcove/server/internal/model"
)

const (
	minPasswordLength = 10
	// maxPasswordBytes is the limit of bcrypt.
	maxPasswordBytes = 72
)

// The codes with which a new password is refused.
var (
	ErrPasswordTooShort = apperror.NewCode("password_too_short", http.StatusUnprocessableEntity)
	ErrPasswordTooLong  = apperror.NewCode("password_too_long", http.StatusUnprocessableEntity)
)

// ConfirmPassword returns the user of actor if password is theirs. A failure counts as a failed sign-in.
func (service *Service) ConfirmPassword(ctx context.Context, actor model.Actor, password string) (model.User, error) {
	user, err := database.GetOne[model.User](service.db.Read(ctx).Where("id = ?", actor.UserID), "user")
	if err != nil {
		return model.User{}, err
	}
	if err := service.accountThrottle.CountAttempt(user.Email, service.clock.Now()); err != nil {
		return model.User{}, err
	}
	if _, err := service.verifyPassword(ctx, user.Email, password); err != nil {
		return model.User{}, err
	}
	service.accountThrottle.ResetAttempts(user.Email)
	return user, nil
}

// ChangePassword replaces the password of actor and ends their other sessions.
func (service *Service) ChangePassword(ctx context.Context, actor model.Actor, currentPassword, newPassword string) error {
	if err := validatePassword(newPassword); err != nil {
		return err
	}
	user, err := service.ConfirmPassword(ctx, actor, currentPassword)
	if err != nil {
		return err
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(newPassword), bcrypt.DefaultCost)
	if err != nil {
		return err
	}
	return service.db.Write(ctx, func(tx *gorm.DB) error {
		if err := requireUnchangedPassword(tx, user); err != nil {
			return err
		}
		return service.savePassword(tx, user.ID, hash, actor.SessionID)
	})
}

// SignOutOtherSessions ends every session of actor except the current one.
func (service *Service) SignOutOtherSessions(ctx context.Context, actor model.Actor) error {
	return service.db.Write(ctx, func(tx *gorm.DB) error {
		return service.deleteOtherSessions(tx, actor.UserID, actor.SessionID)
	})
}

// savePassword also invalidates the user's codes and ends their sessions, except keptSessionID.
func (service *Service) savePassword(tx *gorm.DB, userID string, hash []byte, keptSessionID string) error {
	if err := tx.Model(&model.User{ID: userID}).Update("password_hash", string(hash)).Error; err != nil {
		return err
	}
	if err := DeleteCodes(tx, userID); err != nil {
		return err
	}
	return service.deleteOtherSessions(tx, userID, keptSessionID)
}

func (service *Service) deleteOtherSessions(tx *gorm.DB, userID, keptSessionID string) error {
	return service.deleteSessions(tx, "user_id = ? AND id <> ?", userID, keptSessionID)
}

// requireUnchangedPassword refuses a request that verified the password just before a reset committed.
func requireUnchangedPassword(tx *gorm.DB, user model.User) error {
	isUnchanged, err := database.HasRows(tx.Model(&model.User{}).Where("id = ? AND password_hash = ?", user.ID, user.PasswordHash))
	if err != nil || isUnchanged {
		return err
	}
	return ErrInvalidCredentials.Errorf("password changed during the request")
}

func validatePassword(password string) error {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return ErrPasswordTooShort.Errorf("newPassword must have at least %d characters", minPasswordLength)
	}
	if len(password) > maxPasswordBytes {
		return ErrPasswordTooLong.Errorf("newPassword must be at most %d bytes", maxPasswordBytes)
	}
	return nil
}
