package model

import (
	"time"

	"alcove/server/internal/localtime"
)

// Building is an office in one time zone.
type Building struct {
	ID              string
	OrganisationID  string
	Key             string
	Name            string
	Timezone        string
	Address         string
	FacilitiesEmail string
	Floors          []Floor
}

// Location returns the time zone of the building.
func (building Building) Location() *time.Location {
	return localtime.MustLoadLocation(building.Timezone)
}

// Floor is a level of a building. Coordinates on it are in the viewBox of its plan.
type Floor struct {
	ID                   string
	OrganisationID       string
	BuildingID           string
	Key                  string
	Name                 string
	Level                int
	PlanChecksum         string
	PlanMinX             float64
	PlanMinY             float64
	PlanWidth            float64
	PlanHeight           float64
	PlanUsesCurrentColor bool
	// SpacesRevision is incremented by triggers whenever a space on the floor changes.
	SpacesRevision int64 `gorm:"->"`
	Departments    []Department
}

// FloorPlan is the sanitised SVG document of a floor.
type FloorPlan struct {
	FloorID string `gorm:"primaryKey"`
	SVG     string
}

// Point is a position on a floor plan.
type Point struct {
	X float64 `json:"x"`
	Y float64 `json:"y"`
}

// Department is a named area on a floor.
type Department struct {
	ID             string
	OrganisationID string
	FloorID        string
	Key            string
	Name           string
	Area           []Point `gorm:"serializer:json"`
}
