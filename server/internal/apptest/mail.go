package apptest

import (
	"github.com/stretchr/testify/require"

	"alcove/server/dev/fake"
)

// DeliverMail sends the mail that is due and returns all mail sent so far, oldest first.
// Messages that are due together are sent concurrently, in any order.
func (fixture *Fixture) DeliverMail() []fake.SentMail {
	fixture.t.Helper()
	require.NoError(fixture.t, fixture.Outbox.SendDueMail(fixture.t.Context()))
	return fixture.MailSender.ListMail()
}
