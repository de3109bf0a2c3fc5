// Package realtime distributes change events to the connected clients.
package realtime

import (
	"context"
	"sync"

	"alcove/server/internal/model"
)

// Hub holds the subscriptions of this process.
type Hub struct {
	mutex          sync.RWMutex
	byOrganisation subscriptionIndex
	byUser         subscriptionIndex

	broadcastMutex sync.Mutex
	// pendingBroadcasts has a key for each organisation for which sendBroadcasts is running.
	pendingBroadcasts map[string][]Event
}

// NewHub returns a hub without subscriptions.
func NewHub() *Hub {
	return &Hub{
		byOrganisation:    subscriptionIndex{},
		byUser:            subscriptionIndex{},
		pendingBroadcasts: map[string][]Event{},
	}
}

// Subscribe starts a subscription that lasts until the returned context ends, either with ctx
// or because the hub ends it with a cause.
func (hub *Hub) Subscribe(ctx context.Context, actor model.Actor) (context.Context, *Subscription) {
	ctx, cancel := context.WithCancelCause(ctx)
	subscription := &Subscription{actor: actor, events: make(chan *Event, subscriptionBufferSize), cancel: cancel}
	subscription.enqueue(&Event{Type: EventReady})

	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	hub.byOrganisation.add(actor.OrganisationID, subscription)
	hub.byUser.add(actor.UserID, subscription)
	context.AfterFunc(ctx, func() {
		hub.mutex.Lock()
		defer hub.mutex.Unlock()
		hub.byOrganisation.remove(actor.OrganisationID, subscription)
		hub.byUser.remove(actor.UserID, subscription)
	})
	return ctx, subscription
}

// PublishToUser sends event to every connection of a user.
func (hub *Hub) PublishToUser(userID string, event Event) {
	hub.mutex.RLock()
	defer hub.mutex.RUnlock()
	for subscription := range hub.byUser[userID] {
		subscription.enqueue(&event)
	}
}

// PublishToManagers sends event to every connection of the managers of an organisation.
func (hub *Hub) PublishToManagers(organisationID string, event Event) {
	hub.mutex.RLock()
	defer hub.mutex.RUnlock()
	for subscription := range hub.byOrganisation[organisationID] {
		if subscription.actor.IsManager() {
			subscription.enqueue(&event)
		}
	}
}

// CloseSession ends the subscriptions of a revoked session.
func (hub *Hub) CloseSession(session model.Session) {
	hub.mutex.RLock()
	defer hub.mutex.RUnlock()
	for subscription := range hub.byUser[session.UserID] {
		if subscription.actor.SessionID == session.ID {
			subscription.cancel(ErrSessionRevoked)
		}
	}
}

// Close ends every subscription.
func (hub *Hub) Close() {
	hub.mutex.RLock()
	defer hub.mutex.RUnlock()
	for _, subscriptions := range hub.byOrganisation {
		for subscription := range subscriptions {
			subscription.cancel(ErrHubClosed)
		}
	}
}
