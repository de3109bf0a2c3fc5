package model

import "time"

// VisitorStatus is the state of a visit.
type VisitorStatus string

// The states of a visit.
const (
	VisitorExpected  VisitorStatus = "expected"
	VisitorArrived   VisitorStatus = "arrived"
	VisitorLeft      VisitorStatus = "left"
	VisitorCancelled VisitorStatus = "cancelled"
)

// InvitationStatus is the state of the latest mail to a visitor: a mail.Status, or InvitationNotSent.
type InvitationStatus string

// InvitationNotSent means that the server had no SMTP settings, or that the visit was over.
const InvitationNotSent InvitationStatus = "notSent"

// Contact identifies a visitor. Company and Email may be empty.
type Contact struct {
	Name    string
	Company string
	Email   string
}

// Visitor is one visit of one person to a building.
type Visitor struct {
	ID             string
	OrganisationID string
	BuildingID     string
	Building       Building `gorm:"->"`
	HostID         string
	Host           User `gorm:"->"`
	// BookingID and Booking are nil for a visit without a room.
	BookingID *string
	Booking   *Booking `gorm:"->"`
	Contact
	ExpectedAt time.Time
	Status     VisitorStatus
	ArrivedAt  *time.Time
	LeftAt     *time.Time
	// InvitationSequence is the iCalendar SEQUENCE of the latest mail.
	InvitationSequence int
	// InvitationStatus is empty when there is no Email.
	InvitationStatus InvitationStatus `gorm:"-"`
	// RequestChecksum identifies the request that created the visitor, if it had an idempotency key.
	RequestChecksum string
	Anonymised      bool
}
