package suggestion

import (
	"cmp"
	"slices"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/database"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

// usageWindow bounds the history that decides the most used desk.
const usageWindow = 90 * 24 * time.Hour

// preferences are a user's preferred spaces in one building.
type preferences struct {
	// favouriteIDs are the starred spaces of the requested type, most used first.
	favouriteIDs []string
	// mostUsedID is the desk that the user has booked most often, or empty.
	mostUsedID string
}

// getPreferenceRank orders the favourites, then the most used desk, then all other spaces.
func (preferences preferences) getPreferenceRank(spaceID string) int {
	if index := slices.Index(preferences.favouriteIDs, spaceID); index >= 0 {
		return index
	}
	if spaceID == preferences.mostUsedID {
		return len(preferences.favouriteIDs)
	}
	return len(preferences.favouriteIDs) + 1
}

func loadRanking(db *gorm.DB, actor model.Actor, query Query, day localtime.Day, now time.Time) (ranking, error) {
	preferences, err := loadPreferences(db, actor, query, now)
	if err != nil {
		return ranking{}, err
	}
	ranking := ranking{query: query, preferences: preferences}

	originID := query.NearSpaceID
	if originID == "" && query.Type != model.SpaceDesk {
		if originID, err = findCurrentSpaceID(db, actor, query, day, now); err != nil {
			return ranking, err
		}
	}
	originID = cmp.Or(originID, preferences.mostUsedID, cmp.Or(preferences.favouriteIDs...))
	if originID != "" {
		ranking.origin, err = database.GetOne[candidate](
			selectCandidates(db).Where("spaces.id = ? AND floors.building_id = ?", originID, query.BuildingID), "nearSpaceId")
	}
	return ranking, err
}

func loadPreferences(db *gorm.DB, actor model.Actor, query Query, now time.Time) (preferences, error) {
	var usedDeskIDs []string
	err := selectOwnSpaceIDs(db, actor, query.BuildingID).
		Where("bookings.starts_at > ? AND spaces.type = ? AND bookings.status NOT IN ('cancelled', 'released')",
			now.Add(-usageWindow), model.SpaceDesk).
		Group("spaces.id").Order("count(*) DESC, max(bookings.starts_at) DESC").Find(&usedDeskIDs).Error
	if err != nil {
		return preferences{}, err
	}
	var favouriteIDs []string
	err = selectFavourites(db, actor).Select("id").
		Where("building_id = ? AND type = ?", query.BuildingID, query.Type).Find(&favouriteIDs).Error

	usageOrder := slices.Concat(usedDeskIDs, favouriteIDs)
	slices.SortFunc(favouriteIDs, func(first, second string) int {
		return cmp.Compare(slices.Index(usageOrder, first), slices.Index(usageOrder, second))
	})
	return preferences{favouriteIDs: favouriteIDs, mostUsedID: cmp.Or(usedDeskIDs...)}, err
}

// findCurrentSpaceID returns the user's desk on day, else their last room before the requested
// start, else an empty string.
func findCurrentSpaceID(db *gorm.DB, actor model.Actor, query Query, day localtime.Day, now time.Time) (string, error) {
	var spaceID string
	err := selectOwnSpaceIDs(db, actor, query.BuildingID).
		Scopes(model.FilterBlockingBookings(day.Start(), day.End(), now)).
		Where("(spaces.type = 'desk' OR (spaces.type = 'room' AND bookings.starts_at <= ?))", query.Start).
		Order("spaces.type = 'desk' DESC, bookings.starts_at DESC").Limit(1).Find(&spaceID).Error
	return spaceID, err
}

// selectOwnSpaceIDs selects the space of each booking of actor in a building. CROSS JOIN fixes
// the join order, so the user's bookings drive the query.
func selectOwnSpaceIDs(db *gorm.DB, actor model.Actor, buildingID string) *gorm.DB {
	return db.Table("bookings").Select("spaces.id").
		Joins("CROSS JOIN spaces ON spaces.id = bookings.space_id CROSS JOIN floors ON floors.id = spaces.floor_id").
		Where("bookings.user_id = ? AND floors.building_id = ?", actor.UserID, buildingID)
}
