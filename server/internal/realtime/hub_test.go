package realtime_test

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/model"
	"alcove/server/internal/realtime"
)

var (
	actor      = model.Actor{OrganisationID: "organisation", UserID: "user", SessionID: "session"}
	floorEvent = realtime.Event{Type: realtime.EventFloorChanged, FloorID: "floor"}
)

func subscribe(t *testing.T) (context.Context, *realtime.Hub, <-chan *realtime.Event) {
	t.Helper()
	hub := realtime.NewHub()
	ctx, subscription := hub.Subscribe(t.Context(), actor)
	<-subscription.Events() // The ready event.
	return ctx, hub, subscription.Events()
}

func TestPublishToOrganisation_CoalescesRepeatsIntoOneLaterEvent(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, hub, events := subscribe(t)
		hub.PublishToOrganisation(actor.OrganisationID, floorEvent)
		<-events

		for range 10 {
			hub.PublishToOrganisation(actor.OrganisationID, floorEvent)
		}

		time.Sleep(900 * time.Millisecond)
		assert.Empty(t, events)
		time.Sleep(time.Minute)
		assert.Len(t, events, 1)
	})
}

func TestPublishToOrganisation_SendsEventOfEachFloor(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, hub, events := subscribe(t)

		for _, floorID := range []string{"first", "second", "third"} {
			hub.PublishToOrganisation(actor.OrganisationID, realtime.Event{Type: realtime.EventFloorChanged, FloorID: floorID})
			time.Sleep(100 * time.Millisecond)
		}

		time.Sleep(time.Minute)
		assert.Len(t, events, 3)
	})
}

func TestPublishToOrganisation_SkipsOtherOrganisations(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, hub, events := subscribe(t)

		hub.PublishToOrganisation("other", floorEvent)

		time.Sleep(time.Minute)
		assert.Empty(t, events)
	})
}

func TestPublishToUser_SkipsOtherUsers(t *testing.T) {
	_, hub, events := subscribe(t)

	hub.PublishToUser("other", realtime.Event{Type: realtime.EventBookingChanged})

	assert.Empty(t, events)
}

func TestPublishToUser_DisconnectsStalledClientWithoutBlocking(t *testing.T) {
	ctx, hub, _ := subscribe(t)

	for range 1000 {
		hub.PublishToUser(actor.UserID, realtime.Event{Type: realtime.EventBookingChanged})
	}

	assert.ErrorIs(t, context.Cause(ctx), realtime.ErrBufferFull)
}

func TestPublishToOrganisation_DelaysNoOneForStalledClient(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		stalledCtx, hub, _ := subscribe(t)
		_, reader := hub.Subscribe(t.Context(), actor)
		<-reader.Events() // The ready event.

		for range 1000 {
			hub.PublishToOrganisation(actor.OrganisationID, floorEvent)
			synctest.Wait()

			require.Len(t, reader.Events(), 1)
			<-reader.Events()
			time.Sleep(2 * time.Second)
		}

		assert.ErrorIs(t, context.Cause(stalledCtx), realtime.ErrBufferFull)
	})
}

func TestCloseSession_KeepsOtherSessionsOfUser(t *testing.T) {
	ctx, hub, _ := subscribe(t)

	hub.CloseSession(model.Session{ID: "other", UserID: actor.UserID})

	assert.NoError(t, ctx.Err())
}
