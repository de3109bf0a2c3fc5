package passkey

import (
	"context"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"gorm.io/gorm"

	"alcove/server/internal/account"
	"alcove/server/internal/model"
)

// An office shares one address, so this limit is loose.
const maxUnfinishedSignInsPerAddress = 200

// errNotAccepted is the same for an unknown passkey, a deactivated user and a failed verification.
var errNotAccepted = ErrInvalid.Errorf("passkey is unknown or failed verification")

// BeginSignIn returns the options for an authenticator. They name no user and no credential.
func (service *Service) BeginSignIn(clientAddress string) (*protocol.PublicKeyCredentialRequestOptions, error) {
	if err := service.requireRelyingParty(); err != nil {
		return nil, err
	}
	now := service.clock.Now()
	if err := service.addressThrottle.CountAttempt(clientAddress, now); err != nil {
		return nil, err
	}
	assertion, ceremony, err := service.relyingParty.BeginDiscoverableLogin()
	if err != nil {
		return nil, err
	}
	return &assertion.Response, service.challenges.addChallenge(*ceremony, now)
}

// SignIn starts a session for responseJSON, the authenticator's answer to BeginSignIn.
func (service *Service) SignIn(ctx context.Context, responseJSON []byte, clientAddress string) (account.SignIn, error) {
	response, err := protocol.ParseCredentialRequestResponseBytes(responseJSON)
	if err != nil {
		return account.SignIn{}, ErrInvalid.Errorf("parse credential: %s", err)
	}
	ceremony, err := service.challenges.takeChallenge(response.Response.CollectedClientData.Challenge, service.clock.Now())
	if err != nil {
		return account.SignIn{}, err
	}
	var user model.User
	err = service.db.Write(ctx, func(tx *gorm.DB) (err error) {
		user, err = service.verifyAssertion(tx, ceremony, response)
		return err
	})
	if err != nil {
		return account.SignIn{}, err
	}
	service.addressThrottle.DiscountAttempt(clientAddress)
	return service.accounts.StartSession(ctx, user)
}

// verifyAssertion returns the user of the passkey that signed response, and records the use.
func (service *Service) verifyAssertion(
	tx *gorm.DB, ceremony webauthn.SessionData, response *protocol.ParsedCredentialAssertionData,
) (user model.User, err error) {
	var passkey Passkey
	if err := tx.Where("credential_id = ?", response.RawID).Find(&passkey).Error; err != nil {
		return user, err
	}
	if err := tx.Where("id = ? AND active", passkey.UserID).Find(&user).Error; err != nil {
		return user, err
	}
	if user.ID == "" {
		return user, errNotAccepted
	}

	getOwner := func(_, _ []byte) (webauthn.User, error) { return owner{user: user, passkeys: []Passkey{passkey}}, nil }
	credential, err := service.relyingParty.ValidateDiscoverableLogin(getOwner, ceremony, response)
	// A signature counter that has not risen indicates a copied key. Synced passkeys keep it at 0.
	if err != nil || credential.Authenticator.CloneWarning {
		return user, errNotAccepted
	}
	passkey.Credential, passkey.LastUsedAt = *credential, new(service.clock.Now())
	return user, tx.Save(&passkey).Error
}
