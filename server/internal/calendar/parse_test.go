package calendar_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/booking"
	"alcove/server/internal/calendar"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

var (
	amsterdam = localtime.MustLoadLocation("Europe/Amsterdam")
	window    = booking.Interval{Start: time.Date(2027, 2, 9, 0, 0, 0, 0, amsterdam), End: time.Date(2027, 4, 9, 0, 0, 0, 0, amsterdam)}
)

const customTimezone = "BEGIN:VTIMEZONE\r\nTZID:Customized Time Zone\r\n" +
	"BEGIN:STANDARD\r\nDTSTART:16010101T030000\r\nTZOFFSETFROM:+0200\r\nTZOFFSETTO:+0100\r\nEND:STANDARD\r\n" +
	"BEGIN:DAYLIGHT\r\nDTSTART:16010101T020000\r\nTZOFFSETFROM:+0100\r\nTZOFFSETTO:+0200\r\nEND:DAYLIGHT\r\nEND:VTIMEZONE\r\n"

// buildCalendar takes events whose lines are separated by "|". They share one UID.
func buildCalendar(events ...string) string {
	content := "BEGIN:VCALENDAR\r\nVERSION:2.0\r\n" + customTimezone
	for _, event := range events {
		content += "BEGIN:VEVENT\r\nUID:event\r\nSUMMARY:Merger talks\r\n" + strings.ReplaceAll(event, "|", "\r\n") + "\r\nEND:VEVENT\r\n"
	}
	return content + "END:VCALENDAR\r\n"
}

var validCases = []struct {
	name     string
	events   []string
	expected []string
}{
	{"no events", nil, nil},
	{"UTC", []string{"DTSTART:20270210T090000Z|DTEND:20270210T100000Z"}, []string{"02-10 10:00–11:00"}},
	{"no zone", []string{"DTSTART:20270210T090000|DTEND:20270210T100000"}, []string{"02-10 09:00–10:00"}},
	{"seconds", []string{"DTSTART:20270210T090030|DTEND:20270210T095901"}, []string{"02-10 09:00–10:00"}},
	{"Windows zone", []string{"DTSTART;TZID=Eastern Standard Time:20270210T090000|DURATION:PT1H30M"}, []string{"02-10 15:00–16:30"}},
	{"customised zone", []string{"DTSTART;TZID=Customized Time Zone:20270210T090000|DURATION:PT1H"}, []string{"02-10 09:00–10:00"}},
	{"all day", []string{"DTSTART;VALUE=DATE:20270328"}, []string{"03-28 00:00–00:00"}},
	{"several days", []string{"DTSTART:20270201T090000|DTEND:20270210T120000"}, []string{"02-09 00:00–00:00", "02-10 00:00–12:00"}},
	{"cancelled", []string{"DTSTART:20270210T090000|DURATION:PT1H|STATUS:CANCELLED"}, nil},
	{"shown as free", []string{"DTSTART:20270210T090000|DURATION:PT1H|TRANSP:TRANSPARENT"}, nil},
	{
		"weekly for years, across a clock change",
		[]string{"DTSTART;TZID=Europe/Amsterdam:20200107T090000|DURATION:PT1H|RRULE:FREQ=WEEKLY;BYDAY=TU;BYMONTH=3;BYMONTHDAY=23,30"},
		[]string{"03-23 09:00–10:00", "03-30 09:00–10:00"},
	},
	{
		"excluded, moved and cancelled instances",
		[]string{
			"RECURRENCE-ID;TZID=W. Europe Standard Time:20270212T090000|DTSTART:20270212T140000|DURATION:PT2H",
			"DTSTART;TZID=W. Europe Standard Time:20270210T090000|DURATION:PT1H|RRULE:FREQ=DAILY;UNTIL=20270214T080000Z|" +
				"EXDATE;TZID=W. Europe Standard Time:20270211T090000",
			"RECURRENCE-ID:20270213T080000Z|STATUS:CANCELLED",
		},
		[]string{"02-10 09:00–10:00", "02-12 14:00–16:00", "02-14 09:00–10:00"},
	},
	{
		"last day given as a date",
		[]string{"DTSTART:20270210T090000|DURATION:PT1H|RRULE:FREQ=DAILY;UNTIL=20270211;"},
		[]string{"02-10 09:00–10:00", "02-11 09:00–10:00"},
	},
	{
		"recurring all day with an excluded date",
		[]string{"DTSTART;VALUE=DATE:20270210|DTEND;VALUE=DATE:20270211|RRULE:FREQ=WEEKLY;COUNT=2|EXDATE;VALUE=DATE:20270210"},
		[]string{"02-17 00:00–00:00"},
	},
}

func TestParseBusyIntervals_ReadsEvents(t *testing.T) {
	for _, testCase := range validCases {
		t.Run(testCase.name, func(t *testing.T) {
			intervals, err := calendar.ParseBusyIntervals(buildCalendar(testCase.events...), window, amsterdam)

			require.NoError(t, err)
			var actual []string
			for _, interval := range intervals {
				actual = append(actual, interval.Start.In(amsterdam).Format("01-02 15:04–")+interval.End.In(amsterdam).Format("15:04"))
			}
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestParseBusyIntervals_RefusesFileAndNamesCause(t *testing.T) {
	contentsByCause := map[string]string{
		"END:VCALENDAR":     strings.TrimSuffix(buildCalendar(), "END:VCALENDAR\r\n"),
		"complete":          "<html>Sign in</html>",
		"more than once":    buildCalendar("DTSTART:20270210T090000|RRULE:FREQ=HOURLY;INTERVAL=2;BYHOUR=8"),
		`"Mars/Olympus"`:    buildCalendar("DTSTART;TZID=Mars/Olympus:20270210T090000"),
		"event 1: DTSTART":  buildCalendar("DTEND:20270210T090000"),
		"be evaluated":      buildCalendar("DTSTART:20270210T090000|DURATION:PT1H|RRULE:FREQ=MONTHLY;BYDAY=53MO"),
		"positive duration": buildCalendar("DTSTART:20270210T090000|DURATION:-PT1H"),
	}

	for cause, content := range contentsByCause {
		_, err := calendar.ParseBusyIntervals(content, window, amsterdam)

		assert.ErrorContains(t, err, cause)
	}
}

func FuzzParseBusyIntervals(f *testing.F) {
	for _, testCase := range validCases {
		f.Add(buildCalendar(testCase.events...))
	}
	f.Fuzz(func(t *testing.T, content string) {
		intervals, _ := calendar.ParseBusyIntervals(content, window, amsterdam)

		for _, interval := range intervals {
			assert.WithinRange(t, interval.Start, window.Start, window.End)
			assert.WithinRange(t, interval.End, interval.Start.Add(time.Minute), interval.Start.Add(model.MaxBookingLength))
		}
	})
}
