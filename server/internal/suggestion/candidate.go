package suggestion

import (
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/database"
	"alcove/server/internal/model"
	"alcove/server/internal/occupancy"
)

// clockSkewTolerance allows for a phone whose clock reaches the next minute before the server's.
const clockSkewTolerance = time.Minute

// isImmediateStart reports whether start means "now", for which sensor readings apply.
func isImmediateStart(start, now time.Time) bool {
	return !start.After(now.Add(clockSkewTolerance))
}

// candidate is a space with the columns that the ranking reads.
type candidate struct {
	ID       string
	Name     string
	Type     model.SpaceType
	Capacity int
	FloorID  string
	Level    int
	X        float64
	Y        float64
}

func selectCandidates(db *gorm.DB) *gorm.DB {
	return db.Table("floors").
		Select("spaces.id, spaces.name, spaces.type, spaces.capacity, spaces.floor_id, floors.level, spaces.x, spaces.y").
		Joins("JOIN spaces ON spaces.floor_id = floors.id")
}

func listCandidateFields(row *candidate) []any {
	return []any{&row.ID, &row.Name, &row.Type, &row.Capacity, &row.FloorID, &row.Level, &row.X, &row.Y}
}

// selectMatchingSpaces selects the bookable spaces that pass the filters of query.
func selectMatchingSpaces(db *gorm.DB, query Query) *gorm.DB {
	selection := selectCandidates(db).Where("floors.building_id = ? AND spaces.type = ? AND spaces.bookable AND spaces.capacity >= ?",
		query.BuildingID, query.Type, query.MinCapacity)
	if query.SpaceID != "" {
		selection = selection.Where("spaces.id = ?", query.SpaceID)
	}
	for _, item := range query.Equipment {
		selection = selection.Where("EXISTS (SELECT 1 FROM json_each(spaces.equipment) WHERE value = ?)", item)
	}
	return selection
}

// selectBlockingBookings selects the bookings in a building that block part of [start, end).
func selectBlockingBookings(db *gorm.DB, buildingID string, start, end, now time.Time) *gorm.DB {
	return db.Table("bookings").
		Where("bookings.floor_id IN (SELECT id FROM floors WHERE building_id = ?)", buildingID).
		Scopes(model.FilterBlockingBookings(start, end, now))
}

// listFreeSpaces returns the matching spaces that are free for the whole requested interval.
func listFreeSpaces(db *gorm.DB, query Query, now time.Time) ([]candidate, error) {
	selection := selectMatchingSpaces(db, query).
		Where("spaces.id NOT IN (?)", selectBlockingBookings(db, query.BuildingID, query.Start, query.End, now).Select("space_id"))
	if isImmediateStart(query.Start, now) {
		selection = selection.Where("spaces.id NOT IN (?)", occupancy.SelectOccupiedSpaceIDs(db, query.BuildingID, now))
	}
	return database.ScanRows(selection, listCandidateFields)
}
