package visitor_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
	"alcove/server/internal/realtime"
)

func subscribe(t *testing.T, fixture *apptest.Fixture, actor model.Actor) <-chan *realtime.Event {
	t.Helper()
	_, subscription := fixture.Hub.Subscribe(t.Context(), actor)
	<-subscription.Events() // The ready event.
	return subscription.Events()
}

func TestInviteVisitor_PublishesToHostAndManagersOnly(t *testing.T) {
	fixture := apptest.NewFixture(t)
	hostEvents, managerEvents := subscribe(t, fixture, fixture.Employee), subscribe(t, fixture, fixture.Manager)
	colleagueEvents := subscribe(t, fixture, fixture.CreateUser("Noah Bakker"))

	fixture.InviteVisitor(fixture.Employee, "10:00")

	assert.Len(t, hostEvents, 1)
	assert.Len(t, managerEvents, 1)
	assert.Empty(t, colleagueEvents)
}

func TestSendDueMail_PublishesInvitationStatusToHost(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.InviteVisitor(fixture.Employee, "10:00")
	hostEvents := subscribe(t, fixture, fixture.Employee)

	fixture.DeliverMail()

	assert.Len(t, hostEvents, 1)
}
