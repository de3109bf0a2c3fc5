package fake

import (
	"cmp"
	"encoding/json"
	"errors"
	"slices"
	"sync"

	"github.com/descope/virtualwebauthn"
)

// The refusals of an Authenticator.
var (
	ErrNoPasskey     = errors.New("authenticator has no passkey")
	ErrPasskeyExists = errors.New("authenticator has a passkey that the options exclude")
)

type storedPasskey struct {
	credential virtualwebauthn.Credential
	userHandle []byte
}

// Authenticator is a software WebAuthn authenticator that behaves like a phone with synced passkeys.
type Authenticator struct {
	// Origin replaces the origin of an iOS app, which is https:// and the relying party's id.
	Origin            string
	SkipsVerification bool

	mutex    sync.Mutex
	passkeys []storedPasskey
}

// CreateCredential answers the options of a registration with a new passkey.
func (authenticator *Authenticator) CreateCredential(optionsJSON []byte) (json.RawMessage, error) {
	options, err := virtualwebauthn.ParseAttestationOptions(string(optionsJSON))
	if err != nil {
		return nil, err
	}
	authenticator.mutex.Lock()
	defer authenticator.mutex.Unlock()
	if slices.ContainsFunc(authenticator.passkeys, func(passkey storedPasskey) bool {
		return passkey.credential.IsExcludedForAttestation(*options)
	}) {
		return nil, ErrPasskeyExists
	}
	passkey := storedPasskey{credential: virtualwebauthn.NewCredential(virtualwebauthn.KeyTypeEC2), userHandle: []byte(options.UserID)}
	authenticator.passkeys = append(authenticator.passkeys, passkey)
	return json.RawMessage(virtualwebauthn.CreateAttestationResponse(
		authenticator.getRelyingParty(options.RelyingPartyID), authenticator.getSigner(passkey), passkey.credential, *options)), nil
}

// GetCredential answers the options of a sign-in with the newest passkey.
func (authenticator *Authenticator) GetCredential(optionsJSON []byte) (json.RawMessage, error) {
	options, err := virtualwebauthn.ParseAssertionOptions(string(optionsJSON))
	if err != nil {
		return nil, err
	}
	authenticator.mutex.Lock()
	defer authenticator.mutex.Unlock()
	if len(authenticator.passkeys) == 0 {
		return nil, ErrNoPasskey
	}
	passkey := authenticator.passkeys[len(authenticator.passkeys)-1]
	return json.RawMessage(virtualwebauthn.CreateAssertionResponse(
		authenticator.getRelyingParty(options.RelyingPartyID), authenticator.getSigner(passkey), passkey.credential, *options)), nil
}

func (authenticator *Authenticator) getRelyingParty(id string) virtualwebauthn.RelyingParty {
	return virtualwebauthn.RelyingParty{ID: id, Origin: cmp.Or(authenticator.Origin, "https://"+id)}
}

func (authenticator *Authenticator) getSigner(passkey storedPasskey) virtualwebauthn.Authenticator {
	return virtualwebauthn.NewAuthenticatorWithOptions(virtualwebauthn.AuthenticatorOptions{
		UserHandle:             passkey.userHandle,
		UserNotVerified:        authenticator.SkipsVerification,
		BackupEligible:         true,
		BackupState:            true,
		ClientExtensionResults: map[string]any{"credProps": map[string]any{"rk": true}},
	})
}
