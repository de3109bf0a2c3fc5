package passkey

import (
	"maps"
	"sync"
	"time"

	"github.com/go-webauthn/webauthn/webauthn"

	"alcove/server/internal/apperror"
)

const (
	challengeLifetime = 5 * time.Minute
	maxChallengeCount = 10_000
)

type pendingChallenge struct {
	ceremony  webauthn.SessionData
	expiresAt time.Time
}

// challengeStore holds the unanswered challenges. It is in memory, so an anonymous request causes no write.
type challengeStore struct {
	mutex      sync.Mutex
	challenges map[string]pendingChallenge
}

func newChallengeStore() *challengeStore {
	return &challengeStore{challenges: map[string]pendingChallenge{}}
}

func (store *challengeStore) addChallenge(ceremony webauthn.SessionData, now time.Time) error {
	store.mutex.Lock()
	defer store.mutex.Unlock()
	maps.DeleteFunc(store.challenges, func(_ string, pending pendingChallenge) bool { return !now.Before(pending.expiresAt) })
	if len(store.challenges) >= maxChallengeCount {
		return apperror.TooManyAttempts.Errorf("limit of %d unanswered challenges reached", maxChallengeCount)
	}
	store.challenges[ceremony.Challenge] = pendingChallenge{ceremony: ceremony, expiresAt: now.Add(challengeLifetime)}
	return nil
}

// takeChallenge removes challenge, so that an answer cannot be replayed, and returns its ceremony.
func (store *challengeStore) takeChallenge(challenge string, now time.Time) (webauthn.SessionData, error) {
	store.mutex.Lock()
	defer store.mutex.Unlock()
	pending, isPending := store.challenges[challenge]
	delete(store.challenges, challenge)
	if !isPending || !now.Before(pending.expiresAt) {
		return webauthn.SessionData{}, ErrInvalid.Errorf("challenge is unknown, used or expired")
	}
	return pending.ceremony, nil
}
