package realtime

// EventType names what changed. openapi.yaml lists the same values.
type EventType string

// The types of event.
const (
	EventReady            EventType = "ready"
	EventFloorChanged     EventType = "floorChanged"
	EventOccupancyChanged EventType = "occupancyChanged"
	EventBookingChanged   EventType = "bookingChanged"
	EventVisitorsChanged  EventType = "visitorsChanged"
	EventExtrasChanged    EventType = "extrasChanged"
	EventSpacesChanged    EventType = "spacesChanged"
	EventPhotosChanged    EventType = "photosChanged"
	EventNotice           EventType = "notice"
)

// Event tells a client what to refetch. Only a notice carries more than ids.
type Event struct {
	Type      EventType `json:"type"`
	FloorID   string    `json:"floorId,omitempty"`
	BookingID string    `json:"bookingId,omitempty"`
	Message   string    `json:"message,omitempty"`
	Route     string    `json:"route,omitempty"`
}
