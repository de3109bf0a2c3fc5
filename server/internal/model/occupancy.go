package model

import "time"

// OccupancyReading is the latest sensor reading of a space. Earlier readings are not kept.
type OccupancyReading struct {
	SpaceID    string `gorm:"primaryKey"`
	Occupied   bool
	MeasuredAt time.Time
}
