// Package calendar exchanges iCalendar files: it publishes each user's bookings as a feed, and
// blocks rooms for the events in their published calendars.
package calendar

import (
	"log/slog"

	"alcove/server/internal/booking"
	"alcove/server/internal/clock"
	"alcove/server/internal/database"
)

// Service implements the calendar operations.
type Service struct {
	db       *database.DB
	clock    clock.Clock
	bookings *booking.Service
	logger   *slog.Logger
}

// NewService returns the service.
func NewService(db *database.DB, clock clock.Clock, bookings *booking.Service, logger *slog.Logger) *Service {
	return &Service{db: db, clock: clock, bookings: bookings, logger: logger}
}
