package realtime

import (
	"context"
	"errors"

	"alcove/server/internal/model"
)

const subscriptionBufferSize = 512

// The causes with which the hub ends a subscription.
var (
	ErrSessionRevoked = errors.New("session was revoked")
	ErrBufferFull     = errors.New("event buffer is full")
	ErrHubClosed      = errors.New("server is shutting down")
)

// Subscription receives the events for one connection.
type Subscription struct {
	actor  model.Actor
	events chan *Event
	cancel context.CancelCauseFunc
}

// Events returns the queue of events, which subscribers share and must not modify.
func (subscription *Subscription) Events() <-chan *Event { return subscription.events }

// enqueue never blocks. A client that falls behind is disconnected and refetches on reconnect.
func (subscription *Subscription) enqueue(event *Event) {
	select {
	case subscription.events <- event:
	default:
		subscription.cancel(ErrBufferFull)
	}
}

// subscriptionIndex groups subscriptions by an organisation or user id.
type subscriptionIndex map[string]map[*Subscription]struct{}

func (index subscriptionIndex) add(key string, subscription *Subscription) {
	if index[key] == nil {
		index[key] = map[*Subscription]struct{}{}
	}
	index[key][subscription] = struct{}{}
}

func (index subscriptionIndex) remove(key string, subscription *Subscription) {
	delete(index[key], subscription)
	if len(index[key]) == 0 {
		delete(index, key)
	}
}
