package mail_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"alcove/server/internal/apptest"
	"alcove/server/internal/mail"
)

var errOutage = errors.New("connection refused")

type senderFunc func(mail.Message) error

func (send senderFunc) Send(_ context.Context, message mail.Message) error { return send(message) }

func newMessage(key string) mail.Message {
	return mail.Message{To: mail.Address{Name: "Kim Berg", Email: "kim@example.org"}, Subject: "Your visit", Key: key}
}

func enqueueMail(fixture *apptest.Fixture, message mail.Message) {
	fixture.Write(func(tx *gorm.DB) error { return fixture.Outbox.Enqueue(tx, message) })
}

func getStatus(t *testing.T, fixture *apptest.Fixture, key string) mail.Status {
	t.Helper()
	statusesByKey, err := mail.GetStatuses(fixture.DB.Read(t.Context()), key)
	require.NoError(t, err)
	return statusesByKey[key]
}

func TestSendDueMail_SendsEachMessageOnce(t *testing.T) {
	fixture := apptest.NewFixture(t)
	for range 10 {
		enqueueMail(fixture, newMessage(""))
	}

	fixture.DeliverMail()

	assert.Len(t, fixture.DeliverMail(), 10)
}

func TestSendDueMail_DeletesSentMessageWithoutKey(t *testing.T) {
	fixture := apptest.NewFixture(t)
	enqueueMail(fixture, newMessage(""))

	fixture.DeliverMail()

	assert.Zero(t, fixture.CountRows("outbox_mails"))
}

func TestSendDueMail_KeepsOnlyStatusOfSentMessageWithKey(t *testing.T) {
	fixture := apptest.NewFixture(t)
	enqueueMail(fixture, newMessage("visit"))

	fixture.DeliverMail()

	var contentCount int64
	require.NoError(t, fixture.DB.Read(t.Context()).Table("outbox_mails").Where("message IS NOT NULL").Count(&contentCount).Error)
	assert.Zero(t, contentCount)
	assert.Equal(t, mail.StatusSent, getStatus(t, fixture, "visit"))
}

func TestSendDueMail_DoublesRetryDelay(t *testing.T) {
	fixture := apptest.NewFixture(t)
	start := fixture.Clock.Now()
	enqueueMail(fixture, newMessage("visit"))
	fixture.MailSender.SetError(errOutage)
	fixture.DeliverMail()
	fixture.Clock.Set(start.Add(30 * time.Second))
	fixture.DeliverMail()
	fixture.MailSender.SetError(nil)

	fixture.Clock.Set(start.Add(89 * time.Second))
	assert.Empty(t, fixture.DeliverMail())
	fixture.Clock.Set(start.Add(90 * time.Second))
	assert.Len(t, fixture.DeliverMail(), 1)
}

func TestSendDueMail_FailsRejectedMessageWithoutRetry(t *testing.T) {
	fixture := apptest.NewFixture(t)
	enqueueMail(fixture, newMessage("visit"))
	fixture.MailSender.SetError(mail.ErrRejected)

	fixture.DeliverMail()

	assert.Equal(t, mail.StatusFailed, getStatus(t, fixture, "visit"))
}

func TestSendDueMail_FailsExpiredMessage(t *testing.T) {
	fixture := apptest.NewFixture(t)
	message := newMessage("visit")
	message.ExpiresAt = fixture.ParseTime("08:15")
	enqueueMail(fixture, message)
	fixture.SetTime("08:15")

	assert.Empty(t, fixture.DeliverMail())
	assert.Equal(t, mail.StatusFailed, getStatus(t, fixture, "visit"))
}

func TestSendDueMail_SendsLaterMessageWhileOneStalls(t *testing.T) {
	fixture := apptest.NewFixture(t)
	stallStarted, laterSent := make(chan struct{}), make(chan struct{})
	outbox := mail.NewOutbox(fixture.DB, fixture.Clock, senderFunc(func(message mail.Message) error {
		if message.Key == "stalled" {
			close(stallStarted)
			<-laterSent
			return errOutage
		}
		close(laterSent)
		return nil
	}), fixture.Logger)
	enqueueMail(fixture, newMessage("stalled"))
	result := make(chan error)
	go func() { result <- outbox.SendDueMail(t.Context()) }()
	<-stallStarted

	enqueueMail(fixture, newMessage("later"))

	require.NoError(t, <-result)
	assert.Equal(t, mail.StatusSent, getStatus(t, fixture, "later"))
	assert.Equal(t, mail.StatusPending, getStatus(t, fixture, "stalled"))
}

func TestSendDueMail_StartsNoDeliveryAfterContextEnds(t *testing.T) {
	fixture := apptest.NewFixture(t)
	for range 10 {
		enqueueMail(fixture, newMessage(""))
	}
	ctx, cancel := context.WithCancel(t.Context())
	outbox := mail.NewOutbox(fixture.DB, fixture.Clock, senderFunc(func(mail.Message) error {
		cancel()
		return nil
	}), fixture.Logger)

	require.NoError(t, outbox.SendDueMail(ctx))

	assert.Equal(t, 7, fixture.CountRows("outbox_mails"), "one message for each of the 3 connections is sent")
}

func TestEnqueue_ReplacesUnsentMessageWithSameKey(t *testing.T) {
	fixture := apptest.NewFixture(t)
	enqueueMail(fixture, newMessage("visit"))
	update := newMessage("visit")
	update.Subject = "Your visit has moved"

	enqueueMail(fixture, update)

	sent := fixture.DeliverMail()
	require.Len(t, sent, 1)
	assert.Equal(t, "Your visit has moved", sent[0].Subject)
}

func TestEnqueue_StoresNothingWhenMailIsNotConfigured(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.Outbox = mail.NewOutbox(fixture.DB, fixture.Clock, nil, fixture.Logger)

	enqueueMail(fixture, newMessage("visit"))

	assert.Zero(t, fixture.CountRows("outbox_mails"))
}

func TestEnqueue_ClearsEarlierStatusWhenMailIsNotConfigured(t *testing.T) {
	fixture := apptest.NewFixture(t)
	enqueueMail(fixture, newMessage("visit"))
	fixture.DeliverMail()
	fixture.Outbox = mail.NewOutbox(fixture.DB, fixture.Clock, nil, fixture.Logger)

	enqueueMail(fixture, newMessage("visit"))

	assert.Empty(t, getStatus(t, fixture, "visit"))
}
