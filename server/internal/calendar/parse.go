package calendar

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"

	"alcove/server/internal/booking"
	"alcove/server/internal/localtime"
)

const maxIntervalCount = 20_000

// instanceKey identifies the instance of a recurring event that another event overrides.
type instanceKey struct {
	uid       string
	startUnix int64
}

// ParseBusyIntervals returns the intervals in window that the events of an iCalendar file
// block, by start. They are whole minutes and are split at each midnight in location, which is
// also the zone of all-day events and of times without a zone.
func ParseBusyIntervals(content string, window booking.Interval, location *time.Location) (_ []booking.Interval, err error) {
	// rrule-go panics on some rules, such as the 53rd Monday of a month, which would end the server.
	defer func() {
		if cause := recover(); cause != nil {
			err = fmt.Errorf("an event cannot be evaluated; check each RRULE: %v", cause)
		}
	}()
	events, err := parseEvents(content, location)
	if err != nil {
		return nil, err
	}
	overridden := map[instanceKey]bool{}
	for _, event := range events {
		if event.isOverride() {
			overridden[instanceKey{event.uid, event.recurrenceID.Unix()}] = true
		}
	}

	intervals := map[booking.Interval]bool{}
	for _, event := range events {
		if !event.isBusy {
			continue
		}
		for _, start := range event.listStarts(window) {
			if !event.isOverride() && overridden[instanceKey{event.uid, start.Unix()}] {
				continue
			}
			for _, interval := range splitAtMidnight(start, event.length.addTo(start), window, location) {
				intervals[interval] = true
			}
		}
		if len(intervals) > maxIntervalCount {
			return nil, fmt.Errorf("calendar exceeds the limit of %d busy intervals in the coming year", maxIntervalCount)
		}
	}
	return slices.SortedFunc(maps.Keys(intervals), booking.Interval.Compare), nil
}

func parseEvents(content string, location *time.Location) ([]event, error) {
	// The library accepts an empty or truncated file, which would free the room.
	content = strings.TrimSpace(strings.TrimPrefix(content, "\uFEFF"))
	if !strings.HasSuffix(content, "END:VCALENDAR") {
		return nil, errors.New("file is not a complete iCalendar file: it does not end with END:VCALENDAR")
	}
	calendar, err := ics.ParseCalendar(strings.NewReader(content))
	if err != nil {
		// The library's message quotes the line, which can hold a title.
		return nil, errors.New("file is not valid iCalendar")
	}

	var events []event
	for index, component := range calendar.Events() {
		if err := normalizeTimezones(component, calendar, location); err != nil {
			return nil, fmt.Errorf("event %d: %w", index+1, err)
		}
		event, err := readEvent(component)
		if err != nil {
			return nil, fmt.Errorf("event %d: %w", index+1, err)
		}
		events = append(events, event)
	}
	return events, nil
}

func splitAtMidnight(start, end time.Time, window booking.Interval, location *time.Location) []booking.Interval {
	start = localtime.TruncateToMinute(localtime.GetLater(start, window.Start))
	end = localtime.RoundUpToMinute(localtime.GetEarlier(end, window.End))
	var intervals []booking.Interval
	for start.Before(end) {
		dayEnd := localtime.GetDayOf(start, location).End()
		intervals = append(intervals, booking.Interval{Start: start, End: localtime.GetEarlier(end, dayEnd)})
		start = dayEnd
	}
	return intervals
}
