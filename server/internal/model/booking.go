package model

import (
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// MaxBookingLength is the length of the longest day. No booking is longer, which lets an
// index range on starts_at bound every overlap query on both sides.
const MaxBookingLength = 25 * time.Hour

// BookingStatus is the state of a booking.
type BookingStatus string

// The states of a booking.
const (
	BookingReserved   BookingStatus = "reserved"
	BookingCheckedIn  BookingStatus = "checkedIn"
	BookingCheckedOut BookingStatus = "checkedOut"
	BookingCancelled  BookingStatus = "cancelled"
	BookingReleased   BookingStatus = "released"
)

// IsActive reports whether a booking with this status is upcoming or running.
func (status BookingStatus) IsActive() bool {
	return status == BookingReserved || status == BookingCheckedIn
}

// BookingSource is the client that made a booking.
type BookingSource string

// The sources of a booking.
const (
	SourceApp      BookingSource = "app"
	SourcePortal   BookingSource = "portal"
	SourceCalendar BookingSource = "calendar"
)

// Schedule holds the times of a booking, in whole minutes.
type Schedule struct {
	StartsAt time.Time
	EndsAt   time.Time
	// ArrivalAt is set only on a whole-day desk booking.
	ArrivalAt       *time.Time
	CheckInOpensAt  time.Time
	CheckInClosesAt time.Time
}

// Booking reserves a space for an interval.
type Booking struct {
	ID             string
	OrganisationID string
	FloorID        string
	SpaceID        string
	Space          SpaceSummary `gorm:"->"`
	// UserID is empty, and stored as NULL, for an event from the calendar of a room.
	UserID string
	Title  string
	Schedule
	// RequiresCheckIn is false for a booking that is never released.
	RequiresCheckIn bool
	// Status is the stored status. GetEffectiveStatus applies the time-based transitions.
	Status         BookingStatus
	CheckedInAt    *time.Time
	ExtensionCount int
	// Replaced is true for a released booking that its owner has booked again.
	Replaced        bool
	Source          BookingSource
	CalendarEventID string
	IdempotencyKey  string
	RequestChecksum string
	// SeriesID is shared by the weekly repeats of a booking, and otherwise empty.
	SeriesID string
	Version  int
	Visitors []Visitor    `gorm:"-"`
	Extras   []ExtraOrder `gorm:"-"`
}

// GetEffectiveStatus returns the status at now, whether or not the release job has run.
func (booking Booking) GetEffectiveStatus(now time.Time) BookingStatus {
	switch {
	case !booking.Status.IsActive():
		return booking.Status
	case booking.Status == BookingReserved && booking.RequiresCheckIn:
		if now.Before(booking.CheckInClosesAt) {
			return BookingReserved
		}
		return BookingReleased
	case !now.Before(booking.EndsAt):
		return BookingCheckedOut
	case !now.Before(booking.StartsAt):
		return BookingCheckedIn
	default:
		return booking.Status
	}
}

// NewBlockingCondition matches the bookings that, at now, block their space during part of
// [start, end). It is the SQL counterpart of GetEffectiveStatus.
func NewBlockingCondition(start, end, now time.Time) clause.Expr {
	return gorm.Expr(`bookings.starts_at > ? AND bookings.starts_at < ? AND bookings.ends_at > ?
		AND bookings.ends_at > bookings.starts_at
		AND bookings.status NOT IN ('cancelled', 'released')
		AND NOT (bookings.status = 'reserved' AND bookings.requires_check_in AND bookings.check_in_closes_at <= ?)`,
		start.Add(-MaxBookingLength), end, start, now)
}

// FilterBlockingBookings is NewBlockingCondition as a scope.
func FilterBlockingBookings(start, end, now time.Time) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB { return query.Where(NewBlockingCondition(start, end, now)) }
}
