package i18n

import (
	"time"

	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

// The arguments are weekday, day of the month, month and year.
var dateText = Text{EN: "%s %d %s %d", NL: "%s %d %s %d", DE: "%s, %d. %s %d"}

// The arguments are the date and the time of day.
var dateTimeText = Text{EN: "%s at %s", NL: "%s om %s", DE: "%s um %s"}

var weekdayNames = map[time.Weekday]Text{
	time.Monday:    {EN: "Monday", NL: "maandag", DE: "Montag"},
	time.Tuesday:   {EN: "Tuesday", NL: "dinsdag", DE: "Dienstag"},
	time.Wednesday: {EN: "Wednesday", NL: "woensdag", DE: "Mittwoch"},
	time.Thursday:  {EN: "Thursday", NL: "donderdag", DE: "Donnerstag"},
	time.Friday:    {EN: "Friday", NL: "vrijdag", DE: "Freitag"},
	time.Saturday:  {EN: "Saturday", NL: "zaterdag", DE: "Samstag"},
	time.Sunday:    {EN: "Sunday", NL: "zondag", DE: "Sonntag"},
}

var monthNames = map[time.Month]Text{
	time.January:   {EN: "January", NL: "januari", DE: "Januar"},
	time.February:  {EN: "February", NL: "februari", DE: "Februar"},
	time.March:     {EN: "March", NL: "maart", DE: "März"},
	time.April:     {EN: "April", NL: "april", DE: "April"},
	time.May:       {EN: "May", NL: "mei", DE: "Mai"},
	time.June:      {EN: "June", NL: "juni", DE: "Juni"},
	time.July:      {EN: "July", NL: "juli", DE: "Juli"},
	time.August:    {EN: "August", NL: "augustus", DE: "August"},
	time.September: {EN: "September", NL: "september", DE: "September"},
	time.October:   {EN: "October", NL: "oktober", DE: "Oktober"},
	time.November:  {EN: "November", NL: "november", DE: "November"},
	time.December:  {EN: "December", NL: "december", DE: "Dezember"},
}

// Formatter writes texts in one language, and instants in one time zone.
type Formatter struct {
	Language model.Language
	Location *time.Location
}

// Translate returns text in the language of the formatter.
func (formatter Formatter) Translate(text Text, arguments ...any) string {
	return text.Translate(formatter.Language, arguments...)
}

// FormatDate returns a date such as "Tuesday 9 February 2027".
func (formatter Formatter) FormatDate(instant time.Time) string {
	local := instant.In(formatter.Location)
	weekday, month := formatter.Translate(weekdayNames[local.Weekday()]), formatter.Translate(monthNames[local.Month()])
	return formatter.Translate(dateText, weekday, local.Day(), month, local.Year())
}

// FormatTime returns a time of day such as "09:30".
func (formatter Formatter) FormatTime(instant time.Time) string {
	return instant.In(formatter.Location).Format(localtime.TimeOfDayLayout)
}

// FormatTimeRange returns an interval such as "09:30–10:15".
func (formatter Formatter) FormatTimeRange(start, end time.Time) string {
	return formatter.FormatTime(start) + "–" + formatter.FormatTime(end)
}

// FormatDateTime returns a date and time such as "Tuesday 9 February 2027 at 09:30".
func (formatter Formatter) FormatDateTime(instant time.Time) string {
	return formatter.Translate(dateTimeText, formatter.FormatDate(instant), formatter.FormatTime(instant))
}
