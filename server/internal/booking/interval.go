package booking

import (
	"cmp"
	"time"

	"alcove/server/internal/model"
)

// Interval is the half-open interval [Start, End), in UTC.
type Interval struct {
	Start time.Time
	End   time.Time
}

// Compare orders intervals by start, then by end.
func (interval Interval) Compare(other Interval) int {
	return cmp.Or(interval.Start.Compare(other.Start), interval.End.Compare(other.End))
}

func (interval Interval) overlaps(other Interval) bool {
	return interval.Start.Before(other.End) && interval.End.After(other.Start)
}

func getInterval(booking model.Booking) Interval {
	return Interval{Start: booking.StartsAt.UTC(), End: booking.EndsAt.UTC()}
}
