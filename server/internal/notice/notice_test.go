package notice_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"alcove/server/internal/apptest"
	"alcove/server/internal/i18n"
	"alcove/server/internal/model"
	"alcove/server/internal/notice"
	"alcove/server/internal/realtime"
)

var arrivalText = i18n.Text{EN: "Ada has arrived.", NL: "Ada is er.", DE: "Ada ist da."}

func buildContent(language model.Language) notice.Content {
	return notice.Content{Title: "Ada", Body: arrivalText.Translate(language), Route: "/visitors"}
}

func sendNotice(fixture *apptest.Fixture, recipient model.Actor) {
	fixture.Write(func(tx *gorm.DB) error { return notice.Send(tx, recipient.UserID, buildContent) })
}

func TestDeliverNotices_PushesOnceInsteadOfMail(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.SignInWithPushToken(fixture.Employee, "phone")
	sendNotice(fixture, fixture.Employee)

	fixture.DeliverNotices()
	pushes := fixture.DeliverNotices()

	require.Len(t, pushes, 1)
	assert.Equal(t, "Ada has arrived.", pushes[0].Body)
	assert.Equal(t, "/visitors", pushes[0].Data.Route)
	assert.Empty(t, fixture.DeliverMail())
}

func TestDeliverNotices_MailsUserWithoutDeviceInTheirLanguage(t *testing.T) {
	fixture := apptest.NewFixture(t)
	recipient := fixture.CreateUser("Sanne de Wit", func(user *model.User) { user.Language = model.LanguageDutch })
	sendNotice(fixture, recipient)

	fixture.DeliverNotices()

	sentMail := fixture.DeliverMail()
	require.Len(t, sentMail, 1)
	assert.Equal(t, fixture.GetUser(recipient).Email, sentMail[0].Recipient)
	assert.Contains(t, sentMail[0].RawMessage, "Ada is er.")
}

func TestDeliverNotices_MailsWhenPushFails(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.SignInWithPushToken(fixture.Employee, "phone")
	fixture.PushSender.SetError(errors.New("connection refused"))
	sendNotice(fixture, fixture.Employee)

	fixture.DeliverNotices()

	assert.Len(t, fixture.DeliverMail(), 1)
}

func TestDeliverNotices_PublishesToOpenApp(t *testing.T) {
	fixture := apptest.NewFixture(t)
	_, subscription := fixture.Hub.Subscribe(t.Context(), fixture.Employee)
	require.Equal(t, realtime.EventReady, (<-subscription.Events()).Type)
	sendNotice(fixture, fixture.Employee)

	fixture.DeliverNotices()

	expected := &realtime.Event{Type: realtime.EventNotice, Message: "Ada has arrived.", Route: "/visitors"}
	assert.Equal(t, expected, <-subscription.Events())
}

func TestSend_IsDiscardedByRollback(t *testing.T) {
	fixture := apptest.NewFixture(t)

	err := fixture.DB.Write(t.Context(), func(tx *gorm.DB) error {
		require.NoError(t, notice.Send(tx, fixture.Employee.UserID, buildContent))
		return assert.AnError
	})

	require.ErrorIs(t, err, assert.AnError)
	assert.Zero(t, fixture.CountRows("pending_notices"))
}

func TestSend_SkipsDeactivatedUser(t *testing.T) {
	fixture := apptest.NewFixture(t)

	sendNotice(fixture, fixture.CreateUser("Former Colleague", func(user *model.User) { user.Active = false }))

	assert.Zero(t, fixture.CountRows("pending_notices"))
}
