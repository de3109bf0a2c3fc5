// Package throttle limits how often something may be attempted.
package throttle

import (
	"maps"
	"sync"
	"time"

	"alcove/server/internal/apperror"
)

const windowLength = 15 * time.Minute

type attemptWindow struct {
	endsAt       time.Time
	attemptCount int
}

// Throttle limits the attempts per key in a fixed window. An attempt is counted before it is
// evaluated, so that concurrent attempts cannot exceed the limit.
type Throttle struct {
	maxAttemptCount int
	mutex           sync.Mutex
	windows         map[string]*attemptWindow
	nextPruneAt     time.Time
}

// New returns a throttle that allows maxAttemptCount attempts per key in 15 minutes.
func New(maxAttemptCount int) *Throttle {
	return &Throttle{maxAttemptCount: maxAttemptCount, windows: map[string]*attemptWindow{}}
}

// CountAttempt counts an attempt, or returns a too_many_attempts error when key is at the limit.
func (throttle *Throttle) CountAttempt(key string, now time.Time) error {
	throttle.mutex.Lock()
	defer throttle.mutex.Unlock()
	throttle.pruneWindows(now)

	window := throttle.windows[key]
	if window == nil || !now.Before(window.endsAt) {
		window = &attemptWindow{endsAt: now.Add(windowLength)}
		throttle.windows[key] = window
	}
	if window.attemptCount >= throttle.maxAttemptCount {
		return apperror.TooManyAttempts.Errorf("limit of %d attempts reached; retry in %s",
			throttle.maxAttemptCount, window.endsAt.Sub(now).Round(time.Second))
	}
	window.attemptCount++
	return nil
}

// DiscountAttempt takes back one counted attempt.
func (throttle *Throttle) DiscountAttempt(key string) {
	throttle.mutex.Lock()
	defer throttle.mutex.Unlock()
	if window := throttle.windows[key]; window != nil && window.attemptCount > 0 {
		window.attemptCount--
	}
}

// ResetAttempts takes back all counted attempts.
func (throttle *Throttle) ResetAttempts(key string) {
	throttle.mutex.Lock()
	defer throttle.mutex.Unlock()
	delete(throttle.windows, key)
}

func (throttle *Throttle) pruneWindows(now time.Time) {
	if now.Before(throttle.nextPruneAt) {
		return
	}
	maps.DeleteFunc(throttle.windows, func(_ string, window *attemptWindow) bool { return !now.Before(window.endsAt) })
	throttle.nextPruneAt = now.Add(windowLength)
}
