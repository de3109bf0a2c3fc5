package passkey

import (
	"context"
	"strings"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"gorm.io/gorm"

	"alcove/server/internal/database"
	"alcove/server/internal/model"
)

const maxPasskeysPerUser = 20

// BeginRegistration confirms the password of actor and returns the options for their authenticator.
func (service *Service) BeginRegistration(
	ctx context.Context, actor model.Actor, password string,
) (*protocol.PublicKeyCredentialCreationOptions, error) {
	if err := service.requireRelyingParty(); err != nil {
		return nil, err
	}
	user, err := service.accounts.ConfirmPassword(ctx, actor, password)
	if err != nil {
		return nil, err
	}
	passkeys, err := findPasskeysBelowLimit(service.db.Read(ctx), user.ID)
	if err != nil {
		return nil, err
	}
	owner := owner{user: user, passkeys: passkeys}
	exclusions := webauthn.Credentials(owner.WebAuthnCredentials()).CredentialDescriptors()
	creation, ceremony, err := service.relyingParty.BeginRegistration(owner, webauthn.WithExclusions(exclusions))
	if err != nil {
		return nil, err
	}
	return &creation.Response, service.challenges.addChallenge(*ceremony, service.clock.Now())
}

// AddPasskey stores the credential in responseJSON, the authenticator's answer to BeginRegistration.
func (service *Service) AddPasskey(ctx context.Context, actor model.Actor, name string, responseJSON []byte) (Passkey, error) {
	credential, err := service.verifyRegistration(actor, responseJSON)
	if err != nil {
		return Passkey{}, err
	}
	passkey := Passkey{
		ID: model.NewID(), UserID: actor.UserID, Name: strings.TrimSpace(name),
		CredentialID: credential.ID, Credential: *credential, CreatedAt: service.clock.Now(),
	}
	return passkey, service.db.Write(ctx, func(tx *gorm.DB) error {
		if _, err := findPasskeysBelowLimit(tx, actor.UserID); err != nil {
			return err
		}
		isRegistered, err := database.HasRows(tx.Model(&Passkey{}).Where("credential_id = ?", credential.ID))
		if err != nil {
			return err
		}
		if isRegistered {
			return ErrInvalid.Errorf("credential is already registered")
		}
		return tx.Create(&passkey).Error
	})
}

func (service *Service) verifyRegistration(actor model.Actor, responseJSON []byte) (*webauthn.Credential, error) {
	response, err := protocol.ParseCredentialCreationResponseBytes(responseJSON)
	if err != nil {
		return nil, ErrInvalid.Errorf("parse credential: %s", err)
	}
	ceremony, err := service.challenges.takeChallenge(response.Response.CollectedClientData.Challenge, service.clock.Now())
	if err != nil {
		return nil, err
	}
	credential, err := service.relyingParty.CreateCredential(owner{user: model.User{ID: actor.UserID}}, ceremony, response)
	if err != nil {
		return nil, ErrInvalid.Errorf("verify credential: %s", err)
	}
	return credential, nil
}

// findPasskeysBelowLimit returns the passkeys of a user, or ErrLimit if they cannot add another.
func findPasskeysBelowLimit(db *gorm.DB, userID string) ([]Passkey, error) {
	passkeys, err := findPasskeys(db, userID)
	if len(passkeys) >= maxPasskeysPerUser {
		return nil, ErrLimit.Errorf("a user can have at most %d passkeys", maxPasskeysPerUser)
	}
	return passkeys, err
}
