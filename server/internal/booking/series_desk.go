package booking

import (
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/database"
	"alcove/server/internal/model"
	"alcove/server/internal/suggestion"
)

// replaceTakenDesk points a desk occurrence at the nearest free desk, which is the requested
// one when it is free. It refuses the occurrence when the user has a desk on that day.
func replaceTakenDesk(db *gorm.DB, actor model.Actor, occurrence *occurrence, now time.Time) error {
	day := occurrence.day
	if occurrence.space.Type != model.SpaceDesk || !day.LastMinute().After(now) {
		return nil
	}
	start := day.Start()
	if occurrence.input.Start != nil && occurrence.input.Start.Before(day.LastMinute()) {
		start = *occurrence.input.Start
	}

	hasDesk, err := database.HasRows(db.Table("bookings").
		Joins("CROSS JOIN spaces ON spaces.id = bookings.space_id").
		Where("bookings.user_id = ? AND spaces.type = ? AND bookings.status <> 'checkedOut'", actor.UserID, model.SpaceDesk).
		Scopes(model.FilterBlockingBookings(start, day.End(), now)))
	if occurrence.hasOwnDesk = hasDesk; hasDesk || err != nil {
		return err
	}

	result, err := suggestion.ListSuggestions(db, actor, suggestion.Query{
		BuildingID: occurrence.space.BuildingID, Type: model.SpaceDesk, Start: start, End: day.LastMinute(),
		NearSpaceID: occurrence.space.ID, Limit: 1,
	}, now)
	if len(result.Suggestions) > 0 {
		occurrence.input.SpaceID = result.Suggestions[0].Space.ID
	}
	return err
}
