package calendar

import (
	"errors"
	"fmt"
	"math"
	"regexp"
	"strconv"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"
	"github.com/teambition/rrule-go"

	"alcove/server/internal/booking"
)

const maxRuleInterval = 1000

var (
	durationPattern  = regexp.MustCompile(`^\+?P(?:(\d{1,4})W)?(?:(\d{1,4})D)?(?:T(?:(\d{1,6})H)?(?:(\d{1,6})M)?(?:(\d{1,9})S)?)?$`)
	untilDatePattern = regexp.MustCompile(`(UNTIL=\d{8})\b`)
)

// eventLength counts whole days by the calendar, so that they follow clock changes.
type eventLength struct {
	dayCount int
	duration time.Duration
}

func (length eventLength) addTo(start time.Time) time.Time {
	return start.AddDate(0, 0, length.dayCount).Add(length.duration)
}

// event holds the times of a VEVENT and nothing that describes it.
type event struct {
	uid          string
	isBusy       bool
	recurrenceID time.Time
	starts       *rrule.Set
	length       eventLength
}

func (event event) isOverride() bool { return !event.recurrenceID.IsZero() }

// listStarts returns the starts of the instances that can overlap window.
func (event event) listStarts(window booking.Interval) []time.Time {
	earliestStart := window.Start.AddDate(0, 0, -event.length.dayCount-1).Add(-event.length.duration)
	return event.starts.Between(earliestStart, window.End, true)
}

func readEvent(component *ics.VEvent) (event, error) {
	result := event{
		uid: component.Id(),
		isBusy: !strings.EqualFold(getValue(component, ics.ComponentPropertyStatus), string(ics.ObjectStatusCancelled)) &&
			!strings.EqualFold(getValue(component, ics.ComponentPropertyTransp), string(ics.TransparencyTransparent)),
	}
	var err error
	if property := component.GetProperty(ics.ComponentPropertyRecurrenceId); property != nil {
		if len(property.ICalParameters["RANGE"]) > 0 {
			return event{}, errors.New("RECURRENCE-ID with RANGE is not supported")
		}
		result.recurrenceID, err = component.GetRecurrenceID()
	}
	if err != nil || !result.isBusy {
		return result, err
	}

	start, err := component.GetStartAt()
	if err != nil {
		return event{}, fmt.Errorf("DTSTART: %w", err)
	}
	if result.length, err = readLength(component, start); err != nil {
		return event{}, err
	}
	result.starts, err = readStarts(component, start, result.isOverride())
	return result, err
}

func readLength(component *ics.VEvent, start time.Time) (eventLength, error) {
	isAllDay := !strings.Contains(getValue(component, ics.ComponentPropertyDtStart), "T")
	switch {
	case component.HasProperty(ics.ComponentPropertyDtEnd):
		end, err := component.GetEndAt()
		if err != nil {
			return eventLength{}, fmt.Errorf("DTEND: %w", err)
		}
		if isAllDay {
			return eventLength{dayCount: max(1, int(math.Round(end.Sub(start).Hours()/24)))}, nil
		}
		return eventLength{duration: end.Sub(start)}, nil
	case component.HasProperty(ics.ComponentPropertyDuration):
		return parseDuration(getValue(component, ics.ComponentPropertyDuration))
	case isAllDay:
		return eventLength{dayCount: 1}, nil
	default:
		return eventLength{}, nil
	}
}

func parseDuration(text string) (eventLength, error) {
	match := durationPattern.FindStringSubmatch(text)
	if match == nil {
		return eventLength{}, fmt.Errorf("DURATION %q is not a positive duration", text)
	}
	var numbers [5]int
	for index, digits := range match[1:] {
		numbers[index], _ = strconv.Atoi(digits) // An absent part is 0.
	}
	weeks, days, hours, minutes, seconds := numbers[0], numbers[1], numbers[2], numbers[3], numbers[4]
	return eventLength{dayCount: 7*weeks + days, duration: time.Duration(3600*hours+60*minutes+seconds) * time.Second}, nil
}

func readStarts(component *ics.VEvent, start time.Time, isOverride bool) (*rrule.Set, error) {
	starts := &rrule.Set{}
	starts.RDate(start)
	if isOverride {
		return starts, nil
	}
	extraStarts, extraErr := component.GetRDates()
	excludedStarts, excludedErr := component.GetExDates()
	if err := errors.Join(extraErr, excludedErr); err != nil {
		return nil, err
	}
	starts.SetRDates(append(extraStarts, start))
	starts.SetExDates(excludedStarts)

	if text := getValue(component, ics.ComponentPropertyRrule); text != "" {
		rule, err := parseRule(text, start)
		if err != nil {
			return nil, fmt.Errorf("RRULE %q: %w", text, err)
		}
		starts.RRule(rule)
	}
	return starts, nil
}

func parseRule(text string, start time.Time) (*rrule.RRule, error) {
	// An UNTIL without a time includes its day, but the library reads it as the start of the day.
	text = untilDatePattern.ReplaceAllString(strings.TrimSuffix(text, ";"), "${1}T235959")
	options, err := rrule.StrToROptionInLocation(text, start.Location())
	if err != nil {
		return nil, err
	}
	// The library never returns from some sub-daily rules.
	if options.Freq > rrule.DAILY || len(options.Byhour) > 1 || len(options.Byminute) > 1 || len(options.Bysecond) > 1 {
		return nil, errors.New("repeating more than once a day is not supported")
	}
	if options.Interval > maxRuleInterval {
		return nil, fmt.Errorf("INTERVAL must be at most %d", maxRuleInterval)
	}
	options.Dtstart = start
	return rrule.NewRRule(*options)
}

func getValue(component *ics.VEvent, name ics.ComponentProperty) string {
	if property := component.GetProperty(name); property != nil {
		return property.Value
	}
	return ""
}
