package model

import "time"

// ServiceKind groups the service items of a building.
type ServiceKind string

// The kinds of service item.
const (
	ServiceCatering ServiceKind = "catering"
	ServiceAV       ServiceKind = "av"
)

// ServiceItem is something that can be ordered with a room booking.
type ServiceItem struct {
	ID         string
	BuildingID string
	Key        string
	Kind       ServiceKind
	Name       string
	Unit       string
	// Active is false once an import has retired the item. Its existing orders stay.
	Active bool
}

// ExtraStatus is the state of an order.
type ExtraStatus string

// The states of an order.
const (
	ExtraRequested ExtraStatus = "requested"
	ExtraConfirmed ExtraStatus = "confirmed"
	ExtraCancelled ExtraStatus = "cancelled"
)

// extraChangeCutoff is how long before its delivery an order can last be changed.
const extraChangeCutoff = 2 * time.Hour

// ExtraOrder is a quantity of one service item, delivered to the room of a booking.
type ExtraOrder struct {
	ID             string
	OrganisationID string
	BuildingID     string
	Building       Building `gorm:"->"`
	HostID         string
	Host           User `gorm:"->"`
	BookingID      string
	Booking        Booking `gorm:"->"`
	ServiceItemID  string
	ServiceItem    ServiceItem `gorm:"->"`
	Quantity       int
	DeliverAt      time.Time
	Status         ExtraStatus
	// CancelledLate is true for an order that was cancelled while it was locked.
	CancelledLate bool
	// RequestChecksum identifies the request that created the order, if it had an idempotency key.
	RequestChecksum string
	Version         int
}

// GetChangeDeadline returns the last instant at which the host can change or cancel the order.
func (order ExtraOrder) GetChangeDeadline() time.Time { return order.DeliverAt.Add(-extraChangeCutoff) }

// IsLocked reports whether the change deadline has passed at now.
func (order ExtraOrder) IsLocked(now time.Time) bool { return now.After(order.GetChangeDeadline()) }
