package occupancy

import (
	"time"

	"gorm.io/gorm"
)

// SelectOccupiedSpaceIDs is a query for the spaces in a building that a sensor reports as occupied at now.
func SelectOccupiedSpaceIDs(db *gorm.DB, buildingID string, now time.Time) *gorm.DB {
	return joinCurrentReadings(now)(db).Select("spaces.id").
		Where("spaces.floor_id IN (SELECT id FROM floors WHERE building_id = ?) AND occupancy_readings.occupied", buildingID)
}
