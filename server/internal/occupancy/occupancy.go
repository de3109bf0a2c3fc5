// Package occupancy keeps the latest sensor reading of each space. Readings only inform: they
// never block a booking or check anyone in.
package occupancy

import (
	"context"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/building"
	"alcove/server/internal/clock"
	"alcove/server/internal/database"
	"alcove/server/internal/model"
	"alcove/server/internal/realtime"
)

const (
	// MaxReadingAge is the age beyond which a reading is ignored.
	MaxReadingAge = 10 * time.Minute
	// maxClockSkew is how far the clock of a sensor may be ahead of the server's.
	maxClockSkew = time.Minute
)

// Service implements the occupancy operations.
type Service struct {
	db    *database.DB
	clock clock.Clock
	hub   *realtime.Hub
}

// NewService returns the service.
func NewService(db *database.DB, clock clock.Clock, hub *realtime.Hub) *Service {
	return &Service{db: db, clock: clock, hub: hub}
}

// ListReadings returns the current readings for spaces of licensed types on a floor or, when
// floorID is empty, in the whole organisation.
func (service *Service) ListReadings(ctx context.Context, actor model.Actor, floorID string) ([]model.OccupancyReading, error) {
	db := service.db.Read(ctx)
	spaces := db.Where("spaces.organisation_id = ?", actor.OrganisationID)
	if floorID != "" {
		if _, err := building.GetFloor(db, actor, floorID); err != nil {
			return nil, err
		}
		spaces = db.Where("spaces.floor_id = ?", floorID)
	}
	var readings []model.OccupancyReading
	err := spaces.Scopes(joinCurrentReadings(service.clock.Now())).Select("occupancy_readings.*").
		Where("occupancy_readings.space_id IS NOT NULL AND spaces.type IN ?", actor.Licences.ListSpaceTypes()).
		Find(&readings).Error
	return readings, err
}

// joinCurrentReadings is a scope for the spaces, each with its reading if that is current at now.
// The upper bound discards what was stored before the server's own clock was set back.
func joinCurrentReadings(now time.Time) func(*gorm.DB) *gorm.DB {
	return func(query *gorm.DB) *gorm.DB {
		return query.Table("spaces").Joins(`LEFT JOIN occupancy_readings ON occupancy_readings.space_id = spaces.id
			AND occupancy_readings.measured_at BETWEEN ? AND ?`, now.Add(-MaxReadingAge), now.Add(maxClockSkew))
	}
}
