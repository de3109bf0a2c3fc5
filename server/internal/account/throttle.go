package account

import (
	"maps"
	"sync"
	"time"

	"alcove/server/internal/apperror"
)

const (
	throttleWindow        = 15 * time.Minute
	maxFailuresPerAccount = 5
	// An office shares one address, so this limit is loose.
	maxFailuresPerAddress = 200
)

type attemptWindow struct {
	endsAt       time.Time
	attemptCount int
}

// throttle limits the attempts per key in a fixed window. An attempt is counted before it is
// evaluated, so that concurrent attempts cannot exceed the limit.
type throttle struct {
	maxAttemptCount int
	mutex           sync.Mutex
	windows         map[string]*attemptWindow
	nextPruneAt     time.Time
}

func newThrottle(maxAttemptCount int) *throttle {
	return &throttle{maxAttemptCount: maxAttemptCount, windows: map[string]*attemptWindow{}}
}

func (throttle *throttle) countAttempt(key string, now time.Time) error {
	throttle.mutex.Lock()
	defer throttle.mutex.Unlock()
	throttle.pruneWindows(now)

	window := throttle.windows[key]
	if window == nil || !now.Before(window.endsAt) {
		window = &attemptWindow{endsAt: now.Add(throttleWindow)}
		throttle.windows[key] = window
	}
	if window.attemptCount >= throttle.maxAttemptCount {
		return apperror.TooManyAttempts.Errorf("limit of %d attempts reached; retry in %s",
			throttle.maxAttemptCount, window.endsAt.Sub(now).Round(time.Second))
	}
	window.attemptCount++
	return nil
}

func (throttle *throttle) discountAttempt(key string) {
	throttle.mutex.Lock()
	defer throttle.mutex.Unlock()
	if window := throttle.windows[key]; window != nil && window.attemptCount > 0 {
		window.attemptCount--
	}
}

func (throttle *throttle) resetAttempts(key string) {
	throttle.mutex.Lock()
	defer throttle.mutex.Unlock()
	delete(throttle.windows, key)
}

func (throttle *throttle) pruneWindows(now time.Time) {
	if now.Before(throttle.nextPruneAt) {
		return
	}
	maps.DeleteFunc(throttle.windows, func(_ string, window *attemptWindow) bool { return !now.Before(window.endsAt) })
	throttle.nextPruneAt = now.Add(throttleWindow)
}
