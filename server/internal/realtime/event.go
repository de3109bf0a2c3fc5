package realtime

// EventType names what changed. openapi.yaml lists the same values.
type EventType string

// The types of event.
const (
	EventReady            EventType = "ready"
	EventFloorChanged     EventType = "floorChanged"
	EventOccupancyChanged EventType = "occupancyChanged"
	EventBookingChanged   EventType = "bookingChanged"
)

// Event tells a client what to refetch. It carries ids and no other data.
type Event struct {
	Type      EventType `json:"type"`
	FloorID   string    `json:"floorId,omitempty"`
	BookingID string    `json:"bookingId,omitempty"`
}
