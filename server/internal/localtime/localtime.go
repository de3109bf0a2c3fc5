// Package localtime converts between instants and the dates and times of day of a building.
package localtime

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The production image has no zone files.
)

// TimeOfDayLayout formats a time of day, such as 09:00.
const TimeOfDayLayout = "15:04"

var locationsByName sync.Map

// LoadLocation is time.LoadLocation without the file read on each call.
func LoadLocation(name string) (*time.Location, error) {
	if location, ok := locationsByName.Load(name); ok {
		return location.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	locationsByName.Store(name, location)
	return location, nil
}

// MustLoadLocation is LoadLocation for a name that the import has validated.
func MustLoadLocation(name string) *time.Location {
	location, err := LoadLocation(name)
	if err != nil {
		panic(err)
	}
	return location
}

// Day is a calendar day in a time zone. It lasts 23 or 25 hours when the clocks change.
type Day struct {
	date     time.Time // Midnight UTC of the calendar date.
	location *time.Location
}

// NewDay returns the day in location that has the year, month and day of date.
func NewDay(date time.Time, location *time.Location) Day {
	year, month, day := date.Date()
	return Day{date: time.Date(year, month, day, 0, 0, 0, 0, time.UTC), location: location}
}

// GetDayOf returns the day in location that contains instant.
func GetDayOf(instant time.Time, location *time.Location) Day {
	return NewDay(instant.In(location), location)
}

// Date returns midnight UTC of the calendar date.
func (day Day) Date() time.Time { return day.date }

func (day Day) String() string { return day.date.Format(time.DateOnly) }

// AddDays returns the day that is dayCount calendar days later.
func (day Day) AddDays(dayCount int) Day {
	return Day{date: day.date.AddDate(0, 0, dayCount), location: day.location}
}

// At returns the instant, in UTC, of a time of day.
func (day Day) At(hour, minute int) time.Time {
	year, month, dayOfMonth := day.date.Date()
	instant := time.Date(year, month, dayOfMonth, hour, minute, 0, 0, day.location)
	// Where a clock change skips midnight, time.Date can return the evening before.
	if instant.Day() != dayOfMonth {
		_, instant = instant.ZoneBounds()
	}
	return instant.UTC()
}

// Start returns the first instant of the day.
func (day Day) Start() time.Time { return day.At(0, 0) }

// End returns the first instant of the next day.
func (day Day) End() time.Time { return day.AddDays(1).Start() }

// LastMinute returns 23:59, the end of desk and locker bookings.
func (day Day) LastMinute() time.Time { return day.End().Add(-time.Minute) }

// Contains reports whether instant lies in the day.
func (day Day) Contains(instant time.Time) bool {
	return !instant.Before(day.Start()) && instant.Before(day.End())
}
