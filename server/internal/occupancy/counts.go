package occupancy

import (
	"context"
	"time"

	"alcove/server/internal/database"
	"alcove/server/internal/model"
)

// FloorCounts counts the bookable spaces of one type on a floor by their state now. As on the map,
// occupied takes precedence over booked, so each space is in one of the first three counts.
type FloorCounts struct {
	FloorID       string
	Type          model.SpaceType
	OccupiedCount int
	BookedCount   int
	FreeCount     int
	// SensorCount is the number of spaces with a current reading.
	SensorCount int
}

// CountSpaces returns the counts of rooms and desks, where licensed, on each floor of a building.
func (service *Service) CountSpaces(ctx context.Context, actor model.Actor, buildingID string) ([]FloorCounts, error) {
	db := service.db.Read(ctx)
	if _, err := database.GetInOrganisation[model.Building](db, actor.OrganisationID, buildingID, "building"); err != nil {
		return nil, err
	}
	now := service.clock.Now()
	runningBookings := db.Table("bookings").Select("1").Where("bookings.space_id = spaces.id").
		Scopes(model.FilterBlockingBookings(now, now.Add(time.Microsecond), now))
	states := db.Scopes(joinCurrentReadings(now)).
		Select(`spaces.floor_id, spaces.type, occupancy_readings.space_id AS sensor_space_id,
			CASE WHEN occupancy_readings.occupied THEN 'occupied' WHEN EXISTS (?) THEN 'booked' ELSE 'free' END AS state`,
			runningBookings).
		Where(`spaces.floor_id IN (SELECT id FROM floors WHERE building_id = ?)
			AND spaces.bookable AND spaces.type IN ? AND spaces.type <> 'locker'`, buildingID, actor.Licences.ListSpaceTypes())

	var counts []FloorCounts
	err := db.Table("(?)", states).
		Select(`floor_id, type, sum(state = 'occupied') AS occupied_count, sum(state = 'booked') AS booked_count,
			sum(state = 'free') AS free_count, count(sensor_space_id) AS sensor_count`).
		Group("floor_id, type").Order("floor_id, type").Find(&counts).Error
	return counts, err
}
