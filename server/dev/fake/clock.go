// Package fake holds the fakes that the dev server and the tests pass to the app.
package fake

import (
	"sync/atomic"
	"time"
)

// Clock follows the system clock until Set stops it.
type Clock struct {
	stoppedAt atomic.Pointer[time.Time]
}

// Now returns the instant passed to Set, or else the system time, in UTC.
func (clock *Clock) Now() time.Time {
	if stoppedAt := clock.stoppedAt.Load(); stoppedAt != nil {
		return stoppedAt.UTC()
	}
	return time.Now().UTC()
}

// Set stops the clock at now.
func (clock *Clock) Set(now time.Time) {
	clock.stoppedAt.Store(&now)
}
