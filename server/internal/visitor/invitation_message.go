package visitor

import (
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"

	"alcove/server/internal/i18n"
	"alcove/server/internal/mail"
	"alcove/server/internal/model"
)

// golang-ical escapes these characters in a parameter with backslashes, which RFC 5545 does not allow.
var commonNameReplacer = strings.NewReplacer(",", "", ";", "", ":", "", `"`, "", `\`, "", "'", "’")

// buildInvitation writes in the language of the host. It omits the title of the booking, which is private.
func buildInvitation(visitor model.Visitor, organisationName string, kind invitationKind, now time.Time) mail.Message {
	formatter := i18n.Formatter{Language: visitor.Host.Language, Location: visitor.Building.Location()}
	date, end := formatter.FormatDate(visitor.ExpectedAt), getVisitEnd(visitor)
	localTime := formatter.FormatTime(visitor.ExpectedAt)
	if visitor.Booking != nil {
		localTime = formatter.FormatTimeRange(visitor.ExpectedAt, end)
	}
	body := formatter.Translate(kind.body, visitor.Host.DisplayName, organisationName)
	summary := formatter.Translate(eventSummaryText, organisationName)
	return mail.Message{
		To:         mail.Address{Name: visitor.Name, Email: visitor.Email},
		ReplyTo:    mail.Address{Name: visitor.Host.DisplayName, Email: visitor.Host.Email},
		Language:   formatter.Language,
		Subject:    formatter.Translate(kind.subject, organisationName, date),
		Heading:    formatter.Translate(kind.heading),
		Paragraphs: []string{formatter.Translate(greetingText, visitor.Name), body},
		Details: []mail.Detail{
			{Label: formatter.Translate(dateLabel), Value: date},
			{Label: formatter.Translate(timeLabel), Value: localTime + " (" + visitor.Building.Timezone + ")"},
			{Label: formatter.Translate(buildingLabel), Value: visitor.Building.Name},
			{Label: formatter.Translate(addressLabel), Value: visitor.Building.Address},
			{Label: formatter.Translate(hostLabel), Value: visitor.Host.DisplayName},
		},
		Footnote:       formatter.Translate(footnoteText, visitor.Host.DisplayName),
		Calendar:       buildCalendarPart(visitor, kind.method, summary, body, now),
		IsCancellation: kind.method == ics.MethodCancel,
		ExpiresAt:      end,
	}
}

func buildCalendarPart(visitor model.Visitor, method ics.Method, summary, description string, now time.Time) *mail.CalendarPart {
	calendar := ics.NewCalendarFor("Alcove")
	calendar.SetMethod(method)
	event := calendar.AddEvent(visitor.ID + "@alcove")
	event.SetSequence(visitor.InvitationSequence)
	event.SetDtStampTime(now)
	event.SetStartAt(visitor.ExpectedAt)
	event.SetEndAt(getVisitEnd(visitor))
	event.SetSummary(normalizeLine(summary))
	event.SetDescription(normalizeLine(description))
	event.SetLocation(normalizeLine(strings.TrimSuffix(visitor.Building.Name+", "+visitor.Building.Address, ", ")))
	event.SetOrganizer(visitor.Host.Email, withCommonName(visitor.Host.DisplayName))
	// The calendar of the host does not hold this event, so a reply would have nothing to update.
	event.AddAttendee(visitor.Email, withCommonName(visitor.Name), ics.WithRSVP(false))
	event.SetStatus(ics.ObjectStatusConfirmed)
	if method == ics.MethodCancel {
		event.SetStatus(ics.ObjectStatusCancelled)
	}
	return &mail.CalendarPart{Method: string(method), Content: calendar.Serialize(ics.WithNewLineWindows)}
}

func withCommonName(name string) ics.PropertyParameter {
	return ics.WithCN(commonNameReplacer.Replace(normalizeLine(name)))
}
