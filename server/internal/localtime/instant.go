package localtime

import "time"

// GetEarlier returns the earlier of two instants.
func GetEarlier(first, second time.Time) time.Time {
	if second.Before(first) {
		return second
	}
	return first
}

// GetLater returns the later of two instants.
func GetLater(first, second time.Time) time.Time {
	if second.After(first) {
		return second
	}
	return first
}

// TruncateToMinute returns the start of the minute that contains instant, in UTC.
func TruncateToMinute(instant time.Time) time.Time { return instant.UTC().Truncate(time.Minute) }

// RoundUpToMinute returns the first whole minute at or after instant, in UTC.
func RoundUpToMinute(instant time.Time) time.Time {
	return TruncateToMinute(instant.Add(time.Minute - time.Nanosecond))
}

// FormatInstant returns instant as the API writes it: RFC 3339 in UTC.
func FormatInstant(instant time.Time) string { return instant.UTC().Format(time.RFC3339) }
