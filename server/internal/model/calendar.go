package model

import "time"

// CalendarFeed is the secret address of a user's bookings as an iCalendar file.
type CalendarFeed struct {
	UserID    string `gorm:"primaryKey"`
	TokenHash string
}

// RoomCalendarSync records the last attempt to fetch the published calendar of a room.
type RoomCalendarSync struct {
	SpaceID     string `gorm:"primaryKey"`
	URL         string
	AttemptedAt time.Time
}
