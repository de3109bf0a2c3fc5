package realtime

import (
	"maps"
	"slices"
	"time"
)

const (
	coalescingInterval = time.Second
	// A pause after each chunk of subscribers yields the processors to requests.
	fanOutChunkSize = 10
	fanOutPause     = time.Millisecond
)

// PublishToOrganisation sends event to every connection of an organisation. Its events go out
// together, at most once a second, each distinct one once. None is dropped.
func (hub *Hub) PublishToOrganisation(organisationID string, event Event) {
	hub.broadcastMutex.Lock()
	defer hub.broadcastMutex.Unlock()
	pending, isSending := hub.pendingBroadcasts[organisationID]
	if !slices.Contains(pending, event) {
		hub.pendingBroadcasts[organisationID] = append(pending, event)
	}
	if !isSending {
		go hub.sendBroadcasts(organisationID)
	}
}

// sendBroadcasts runs until an interval passes without an event.
func (hub *Hub) sendBroadcasts(organisationID string) {
	for events := hub.takeBroadcasts(organisationID); len(events) > 0; events = hub.takeBroadcasts(organisationID) {
		intervalEnd := time.Now().Add(coalescingInterval)
		hub.mutex.RLock()
		subscriptions := slices.Collect(maps.Keys(hub.byOrganisation[organisationID]))
		hub.mutex.RUnlock()

		for chunk := range slices.Chunk(subscriptions, fanOutChunkSize) {
			for _, subscription := range chunk {
				for index := range events {
					subscription.enqueue(&events[index])
				}
			}
			time.Sleep(fanOutPause)
		}
		time.Sleep(time.Until(intervalEnd))
	}
}

func (hub *Hub) takeBroadcasts(organisationID string) []Event {
	hub.broadcastMutex.Lock()
	defer hub.broadcastMutex.Unlock()
	events := hub.pendingBroadcasts[organisationID]
	if len(events) == 0 {
		delete(hub.pendingBroadcasts, organisationID)
	} else {
		hub.pendingBroadcasts[organisationID] = nil
	}
	return events
}
