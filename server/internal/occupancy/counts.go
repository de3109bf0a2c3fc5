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
	const inBuilding = "floor_id IN (SELECT id FROM floors WHERE building_id = ?)"
	bookedSpaceIDs := db.Table("bookings").Select("space_id").Where(inBuilding, buildingID).
		Scopes(model.FilterBlockingBookings(now, now.Add(time.Microsecond), now))
	totals := db.Scopes(joinCurrentReadings(now)).
		Select(`floor_id, type, sum(occupied IS TRUE) AS occupied_count, count(occupied) AS sensor_count,
			sum(occupied IS NOT TRUE AND spaces.id IN (?)) AS booked_count, count(*) AS space_count`, bookedSpaceIDs).
		Where(inBuilding+" AND bookable AND type IN ? AND type <> 'locker'", buildingID, actor.Licences.ListSpaceTypes()).
		Group("floor_id, type")

	var counts []FloorCounts
	err := db.Table("(?)", totals).Select("*, space_count - occupied_count - booked_count AS free_count").
		Order("floor_id, type").Find(&counts).Error
	return counts, err
}
