package model

import (
	"crypto/rand"
	"time"

	"alcove/server/internal/localtime"
)

// SpaceType decides which booking rules and licence apply to a space.
type SpaceType string

// The types of space.
const (
	SpaceRoom   SpaceType = "room"
	SpaceDesk   SpaceType = "desk"
	SpaceLocker SpaceType = "locker"
)

// Space is a room, desk or locker.
type Space struct {
	ID             string
	OrganisationID string
	FloorID        string
	DepartmentID   *string
	Key            string
	Type           SpaceType
	Name           string
	// SearchName is Name in the form that search.NormalizeText returns.
	SearchName string
	Capacity   int
	Equipment  []string `gorm:"serializer:json"`
	X          float64
	Y          float64
	Polygon    []Point `gorm:"serializer:json"`
	Bookable   bool
	// Closed is true while a manager has made the space not bookable.
	Closed  bool
	TagCode string
	// CalendarURL is the published calendar of a room, or empty. It is a secret.
	CalendarURL string
}

// IsRetired reports whether an import has made the space not bookable.
func (space Space) IsRetired() bool { return !space.Bookable && !space.Closed }

// NewTagCode returns a random code for the sticker of a space.
func NewTagCode() string { return rand.Text() }

// SpaceSummary is a row of a view: a space with the names of its location.
// Join the view with an inner join, because SQLite materialises all of it for a left join.
type SpaceSummary struct {
	ID             string
	OrganisationID string
	Type           SpaceType
	Name           string
	Capacity       int
	Bookable       bool
	DepartmentName string
	FloorID        string
	FloorName      string
	BuildingID     string
	BuildingName   string
	Timezone       string
}

// Location returns the time zone of the building.
func (space SpaceSummary) Location() *time.Location {
	return localtime.MustLoadLocation(space.Timezone)
}
