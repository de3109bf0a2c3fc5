// Package passkey registers WebAuthn credentials and signs users in with them.
package passkey

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"gorm.io/gorm"

	"alcove/server/internal/account"
	"alcove/server/internal/apperror"
	"alcove/server/internal/association"
	"alcove/server/internal/clock"
	"alcove/server/internal/database"
	"alcove/server/internal/model"
	"alcove/server/internal/throttle"
)

// The codes with which passkey operations are refused.
var (
	ErrInvalid     = apperror.NewCode("invalid_passkey", http.StatusUnauthorized)
	ErrUnavailable = apperror.NewCode("passkeys_unavailable", http.StatusConflict)
	ErrLimit       = apperror.NewCode("passkey_limit", http.StatusConflict)
)

// Passkey is a stored credential.
type Passkey struct {
	ID           string
	UserID       string
	Name         string
	CredentialID []byte
	Credential   webauthn.Credential `gorm:"serializer:json"`
	CreatedAt    time.Time
	LastUsedAt   *time.Time
}

// Service implements the passkey operations.
type Service struct {
	db       *database.DB
	clock    clock.Clock
	accounts *account.Service
	// relyingParty is nil when no app is associated with the server.
	relyingParty    *webauthn.WebAuthn
	challenges      *challengeStore
	addressThrottle *throttle.Throttle
}

// NewService returns the service. It accepts credentials from the builds in apps.
func NewService(db *database.DB, clock clock.Clock, accounts *account.Service, apps association.Config) (*Service, error) {
	service := &Service{
		db: db, clock: clock, accounts: accounts,
		challenges: newChallengeStore(), addressThrottle: throttle.New(maxUnfinishedSignInsPerAddress),
	}
	if !apps.HasApps() {
		return service, nil
	}
	timeout := webauthn.TimeoutConfig{Timeout: challengeLifetime}
	relyingParty, err := webauthn.New(&webauthn.Config{
		RPID:            apps.Domain,
		RPDisplayName:   "Alcove",
		RPOrigins:       []string{"https://" + apps.Domain},
		RPOpaqueOrigins: apps.ListAndroidOrigins(),
		AuthenticatorSelection: protocol.AuthenticatorSelection{
			RequireResidentKey: protocol.ResidentKeyRequired(),
			ResidentKey:        protocol.ResidentKeyRequirementRequired,
			UserVerification:   protocol.VerificationRequired,
		},
		Timeouts: webauthn.TimeoutsConfig{Login: timeout, Registration: timeout},
		// Phones report extensions that were not requested.
		ExtensionsUnsolicitedOutputPolicy: protocol.UnsolicitedOutputPolicyIgnore,
	})
	if err != nil {
		return nil, fmt.Errorf("use the host %q of ALCOVE_PUBLIC_URL for passkeys: %w", apps.Domain, err)
	}
	service.relyingParty = relyingParty
	return service, nil
}

// ListPasskeys returns the passkeys of actor, oldest first.
func (service *Service) ListPasskeys(ctx context.Context, actor model.Actor) ([]Passkey, error) {
	return findPasskeys(service.db.Read(ctx), actor.UserID)
}

// RemovePasskey deletes a passkey of actor.
func (service *Service) RemovePasskey(ctx context.Context, actor model.Actor, passkeyID string) error {
	return service.db.Write(ctx, func(tx *gorm.DB) error {
		passkey, err := database.GetOne[Passkey](tx.Where("id = ? AND user_id = ?", passkeyID, actor.UserID), "passkey")
		if err != nil {
			return err
		}
		return tx.Delete(&passkey).Error
	})
}

func (service *Service) requireRelyingParty() error {
	if service.relyingParty == nil {
		return ErrUnavailable.Errorf("neither ALCOVE_IOS_APP_IDS nor ALCOVE_ANDROID_PACKAGE is set")
	}
	return nil
}

func findPasskeys(db *gorm.DB, userID string) (passkeys []Passkey, err error) {
	err = db.Where("user_id = ?", userID).Order("id").Find(&passkeys).Error
	return passkeys, err
}

// owner adapts a user and their passkeys to webauthn.User.
type owner struct {
	user     model.User
	passkeys []Passkey
}

func (owner owner) WebAuthnID() []byte          { return []byte(owner.user.ID) }
func (owner owner) WebAuthnName() string        { return owner.user.Email }
func (owner owner) WebAuthnDisplayName() string { return owner.user.DisplayName }

func (owner owner) WebAuthnCredentials() []webauthn.Credential {
	credentials := make([]webauthn.Credential, len(owner.passkeys))
	for index, passkey := range owner.passkeys {
		credentials[index] = passkey.Credential
	}
	return credentials
}
