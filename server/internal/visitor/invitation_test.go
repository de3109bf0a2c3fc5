package visitor_test

import (
	"errors"
	"strings"
	"testing"

	ics "github.com/arran4/golang-ical"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/dev/fake"
	"alcove/server/internal/apptest"
	"alcove/server/internal/mail"
	"alcove/server/internal/model"
	"alcove/server/internal/visitor"
)

// calendarEvent holds the properties by which a calendar matches and orders the mails of a visit.
type calendarEvent struct{ method, uid, sequence, start string }

func parseEvent(t *testing.T, sent fake.SentMail) calendarEvent {
	t.Helper()
	calendar, err := ics.ParseCalendar(strings.NewReader(sent.Calendar.Content))
	require.NoError(t, err)
	require.Contains(t, sent.Calendar.Content, "METHOD:"+sent.Calendar.Method+"\r\n")
	event := calendar.Events()[0]
	return calendarEvent{
		method:   sent.Calendar.Method,
		uid:      event.Id(),
		sequence: event.GetProperty(ics.ComponentPropertySequence).Value,
		start:    event.GetProperty(ics.ComponentPropertyDtStart).Value,
	}
}

func updateVisitor(t *testing.T, fixture *apptest.Fixture, visitorID string, input visitor.UpdateInput) {
	t.Helper()
	_, err := fixture.Visitors.UpdateVisitor(t.Context(), fixture.Employee, visitorID, input)
	require.NoError(t, err)
}

func TestInvitation_NamesHostAddressAndLocalTime(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.BookRoomWithVisitor("10:00", "11:00")

	sent := fixture.DeliverMail()[0]

	assert.Equal(t, "Your visit to Northwind on Tuesday 9 February 2027", sent.Subject)
	assert.Subset(t, sent.Details, []mail.Detail{
		{Label: "Time", Value: "10:00–11:00 (Europe/Amsterdam)"},
		{Label: "Address", Value: "1 Quay Street, Amsterdam"},
		{Label: "Host", Value: "Maya Chen"},
	})
}

func TestInvitation_UsesLanguageOfHost(t *testing.T) {
	fixture := apptest.NewFixture(t)
	host := fixture.CreateUser("Lena Vogt", func(user *model.User) { user.Language = model.LanguageGerman })

	fixture.InviteVisitor(host, "10:00")

	assert.Equal(t, "Ihr Besuch bei Northwind am Dienstag, 9. Februar 2027", fixture.DeliverMail()[0].Subject)
}

func TestInvitation_RevealsNeitherTitleNorOtherVisitors(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := fixture.NewRoomInput(fixture.CreateRoom(), "10:00", "11:00")
	input.Title = "Merger"
	input.Visitors = []visitor.Input{visitorInput, {Contact: model.Contact{Name: "Sofia Marin", Email: "sofia@example.org"}}}
	fixture.CreateBooking(fixture.Employee, input)

	sent := fixture.DeliverMail()

	require.Len(t, sent, 2)
	for _, message := range sent {
		assert.NotContains(t, message.RawMessage, "Merger")
		assert.NotEqual(t, strings.Contains(message.RawMessage, "Jonas"), strings.Contains(message.RawMessage, "Sofia"))
	}
}

func TestInvitation_KeepsPunctuationOutOfCalendarParameters(t *testing.T) {
	fixture := apptest.NewFixture(t)
	host := fixture.CreateUser("O'Neill, Kim;\r\nX:")

	fixture.InviteVisitor(host, "10:00")

	unfolded := strings.ReplaceAll(fixture.DeliverMail()[0].Calendar.Content, "\r\n ", "")
	assert.Contains(t, unfolded, "\r\nORGANIZER;CN=O’Neill Kim X:mailto:")
}

func TestCancelVisitor_CancelsSameEventWithHigherSequence(t *testing.T) {
	fixture := apptest.NewFixture(t)
	invited := fixture.InviteVisitor(fixture.Employee, "10:00")
	invitation := parseEvent(t, fixture.DeliverMail()[0])

	_, err := fixture.Visitors.CancelVisitor(t.Context(), fixture.Employee, invited.ID)

	require.NoError(t, err)
	assert.Equal(t, calendarEvent{"REQUEST", invitation.uid, "0", "20270209T090000Z"}, invitation)
	assert.Equal(t, calendarEvent{"CANCEL", invitation.uid, "1", "20270209T090000Z"}, parseEvent(t, fixture.DeliverMail()[1]))
}

func TestUpdateBooking_UpdatesSameEvent(t *testing.T) {
	fixture := apptest.NewFixture(t)
	created := fixture.BookRoomWithVisitor("10:00", "11:00")
	invitation := parseEvent(t, fixture.DeliverMail()[0])

	moveBooking(t, fixture, created, "14:00", "15:00")

	update := fixture.DeliverMail()[1]
	assert.Equal(t, calendarEvent{"REQUEST", invitation.uid, "1", "20270209T130000Z"}, parseEvent(t, update))
	assert.Equal(t, "Your visit has changed", update.Heading)
}

func TestUpdateBooking_SendsNewEndToVisitor(t *testing.T) {
	fixture := apptest.NewFixture(t)
	created := fixture.BookRoomWithVisitor("10:00", "11:00")
	fixture.DeliverMail()

	moveBooking(t, fixture, created, "10:00", "12:00")

	assert.Contains(t, fixture.DeliverMail()[1].Calendar.Content, "DTEND:20270209T110000Z")
}

func TestUpdateVisitor_SendsNoMailForNewCompany(t *testing.T) {
	fixture := apptest.NewFixture(t)
	invited := fixture.InviteVisitor(fixture.Employee, "10:00")
	fixture.DeliverMail()

	updateVisitor(t, fixture, invited.ID, visitor.UpdateInput{Company: new("Fjellvik")})

	assert.Len(t, fixture.DeliverMail(), 1)
}

func TestUpdateVisitor_MovesInvitationToNewAddress(t *testing.T) {
	fixture := apptest.NewFixture(t)
	invited := fixture.InviteVisitor(fixture.Employee, "10:00")
	fixture.DeliverMail()

	updateVisitor(t, fixture, invited.ID, visitor.UpdateInput{Email: new("berg@example.org")})

	methodsByRecipient := map[string]string{}
	for _, sent := range fixture.DeliverMail()[1:] {
		methodsByRecipient[sent.Recipient] = sent.Calendar.Method
	}
	assert.Equal(t, map[string]string{invited.Email: "CANCEL", "berg@example.org": "REQUEST"}, methodsByRecipient)
}

func TestUpdateVisitor_SendsNothingToAddressCorrectedInTime(t *testing.T) {
	fixture := apptest.NewFixture(t)
	invited := fixture.InviteVisitor(fixture.Employee, "10:00")

	updateVisitor(t, fixture, invited.ID, visitor.UpdateInput{Email: new("berg@example.org")})

	sent := fixture.DeliverMail()
	require.Len(t, sent, 1)
	assert.Equal(t, "berg@example.org", sent[0].Recipient)
}

func TestInvitationStatus_IsPendingUntilOutageEnds(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.MailSender.SetError(errors.New("connection refused"))
	visitorID := fixture.BookRoomWithVisitor("10:00", "11:00").Visitors[0].ID
	fixture.DeliverMail()
	require.EqualValues(t, mail.StatusPending, fixture.GetVisitor(visitorID).InvitationStatus)

	fixture.MailSender.SetError(nil)
	fixture.SetTime("08:01")
	fixture.DeliverMail()

	assert.EqualValues(t, mail.StatusSent, fixture.GetVisitor(visitorID).InvitationStatus)
}

func TestInvitationStatus_IsNotSentWithoutSMTP(t *testing.T) {
	fixture := apptest.NewFixture(t)
	outbox := mail.NewOutbox(fixture.DB, fixture.Clock, nil, fixture.Logger)
	fixture.Visitors = visitor.NewService(fixture.DB, fixture.Clock, fixture.Hub, outbox, 30)

	invited := fixture.InviteVisitor(fixture.Employee, "10:00")

	assert.Equal(t, model.InvitationNotSent, invited.InvitationStatus)
}

func TestCancelVisitor_ReportsNotSentForEndedVisit(t *testing.T) {
	fixture := apptest.NewFixture(t)
	invited := fixture.InviteVisitor(fixture.Employee, "10:00")
	fixture.DeliverMail()
	fixture.SetTime("11:00")

	cancelled, err := fixture.Visitors.CancelVisitor(t.Context(), fixture.Employee, invited.ID)

	require.NoError(t, err)
	assert.Equal(t, model.InvitationNotSent, cancelled.InvitationStatus)
	assert.Len(t, fixture.DeliverMail(), 1)
}
