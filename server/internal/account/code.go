package account

import (
	"context"
	"crypto/rand"
	"fmt"
	"net/http"
	"strings"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"alcove/server/internal/apperror"
	"alcove/server/internal/database"
	"alcove/server/internal/mail"
	"alcove/server/internal/model"
)

const (
	// codeAlphabet omits 0, 1, I and O. Its length divides 256, so every character is equally likely.
	codeAlphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
	codeLength   = 8

	operatorCodeLifetime = 72 * time.Hour
)

// ErrInvalidCode is the same for an unknown address and for a wrong, used or expired code.
var ErrInvalidCode = apperror.NewCode("invalid_code", http.StatusUnauthorized)

// codeChannel is how a code reaches its user. A user has one code per channel, so that an
// anonymous request for a mailed code cannot invalidate the one from the operator.
type codeChannel string

const (
	channelMail     codeChannel = "mail"
	channelOperator codeChannel = "operator"
)

// passwordCode lets a user set a password once.
type passwordCode struct {
	UserID    string      `gorm:"primaryKey"`
	Channel   codeChannel `gorm:"primaryKey"`
	CodeHash  string
	ExpiresAt time.Time
}

// ResetInput is a request to set a password with a code.
type ResetInput struct {
	Email       string
	Code        string
	NewPassword string
}

// IssueCode returns a code for the operator to pass on, with its expiry. It replaces the operator's earlier one.
func (service *Service) IssueCode(ctx context.Context, email string) (code string, expiresAt time.Time, err error) {
	expiresAt = service.clock.Now().Add(operatorCodeLifetime)
	err = service.db.Write(ctx, func(tx *gorm.DB) error {
		user, err := getActiveUser(tx, email)
		if err != nil {
			return err
		}
		code, err = createCode(tx, user.ID, channelOperator, expiresAt)
		return err
	})
	return code, expiresAt, err
}

// ResetPassword redeems a code, ends all sessions of its user and starts a new one.
// Failures are throttled per email and per clientAddress.
func (service *Service) ResetPassword(ctx context.Context, input ResetInput, clientAddress string) (SignIn, error) {
	if err := validatePassword(input.NewPassword); err != nil {
		return SignIn{}, err
	}
	email := model.NormalizeEmail(input.Email)
	if err := service.countAttempt(service.codeThrottle, service.addressThrottle, email, clientAddress); err != nil {
		return SignIn{}, err
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(input.NewPassword), bcrypt.DefaultCost)
	if err != nil {
		return SignIn{}, err
	}

	var user model.User
	err = service.db.Write(ctx, func(tx *gorm.DB) (err error) {
		if user, err = findUserByCode(tx, email, input.Code, service.clock.Now()); err != nil {
			return err
		}
		return service.savePassword(tx, user.ID, hash, "")
	})
	if err != nil {
		return SignIn{}, err
	}
	service.addressThrottle.DiscountAttempt(clientAddress)
	service.codeThrottle.ResetAttempts(email)
	service.accountThrottle.ResetAttempts(email)
	user.PasswordHash = string(hash)
	return service.StartSession(ctx, user)
}

// DeleteCodes invalidates the codes of users, including those whose mail is still queued.
func DeleteCodes(tx *gorm.DB, userIDs ...string) error {
	mailKeys := make([]string, len(userIDs))
	for index, userID := range userIDs {
		mailKeys[index] = getCodeMailKey(userID)
	}
	if err := mail.DeleteByKeys(tx, mailKeys...); err != nil {
		return err
	}
	return tx.Where("user_id IN ?", userIDs).Delete(&passwordCode{}).Error
}

// GetUserByEmail returns a user of any organisation. Its error names email, so it is for the operator only.
func GetUserByEmail(db *gorm.DB, email string) (model.User, error) {
	return database.GetOne[model.User](db.Where("email = ?", model.NormalizeEmail(email)), fmt.Sprintf("user %q", email))
}

func getActiveUser(db *gorm.DB, email string) (model.User, error) {
	user, err := GetUserByEmail(db, email)
	if err == nil && !user.Active {
		return model.User{}, fmt.Errorf("user %q is deactivated; import them with active=yes first", email)
	}
	return user, err
}

func findUserByCode(tx *gorm.DB, email, code string, now time.Time) (user model.User, err error) {
	err = tx.Joins("JOIN password_codes ON password_codes.user_id = users.id").
		Where("email = ? AND active AND code_hash = ? AND expires_at > ?", email, hashCode(code), now).
		Find(&user).Error
	if err == nil && user.ID == "" {
		err = ErrInvalidCode.Errorf("code is incorrect, used or expired")
	}
	return user, err
}

// createCode stores a new code and returns it in the form ABCD-EFGH.
func createCode(tx *gorm.DB, userID string, channel codeChannel, expiresAt time.Time) (string, error) {
	characters := make([]byte, codeLength)
	rand.Read(characters)
	for index, value := range characters {
		characters[index] = codeAlphabet[int(value)%len(codeAlphabet)]
	}
	code := fmt.Sprintf("%s-%s", characters[:codeLength/2], characters[codeLength/2:])
	return code, tx.Save(&passwordCode{UserID: userID, Channel: channel, CodeHash: hashCode(code), ExpiresAt: expiresAt}).Error
}

// hashCode ignores case, whitespace and hyphens.
func hashCode(code string) string {
	characters := strings.Join(strings.Fields(strings.ReplaceAll(code, "-", "")), "")
	return model.HashToken(strings.ToUpper(characters))
}
