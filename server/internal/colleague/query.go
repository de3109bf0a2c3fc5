package colleague

import (
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/database"
	"alcove/server/internal/model"
	"alcove/server/internal/search"
)

// matchRow is a user with, if they share their location, one booking.
type matchRow struct {
	ID          string
	DisplayName string
	SearchName  string
	Space
	// PresentFrom is in Unix microseconds: the driver converts only columns, not expressions, to a time.
	PresentFrom int64
	EndsAt      *time.Time
}

// selectLocatedBooking is a subquery for the rowid of the booking that locates users.id: a running
// one, with a room before a desk, or else the next one today, or else the last one today.
const selectLocatedBooking = `
	SELECT bookings.rowid FROM bookings
	CROSS JOIN space_summaries AS space ON space.id = bookings.space_id
	WHERE user_id = users.id AND @isBlocking
	  AND CASE space.type WHEN 'room' THEN @hasRoomLicence WHEN 'desk' THEN @hasDeskLicence END
	  AND overlaps_local_day(starts_at, ends_at, @now, space.timezone)
	ORDER BY ends_at <= @now, max(0, coalesce(checked_in_at, arrival_at, starts_at) - @now, @now - ends_at),
	         space.type <> 'room', checked_in_at DESC
	LIMIT 1`

// selectMatches never reads the bookings of a user who does not share their location, so neither
// the rows nor the time taken depend on them.
const selectMatches = `
	SELECT users.id, users.display_name, users.search_name,
	       coalesce(spaces.id, ''), coalesce(spaces.name, ''), coalesce(floors.id, ''), coalesce(floors.name, ''),
	       coalesce(buildings.id, ''), coalesce(buildings.name, ''), coalesce(buildings.timezone, ''),
	       coalesce(located.checked_in_at, located.arrival_at, located.starts_at, 0), located.ends_at
	FROM ` + search.IndexedUsers + `
	LEFT JOIN bookings AS located ON located.rowid = iif(users.share_location, (` + selectLocatedBooking + `), NULL)
	LEFT JOIN spaces ON spaces.id = located.space_id
	LEFT JOIN floors ON floors.id = located.floor_id
	LEFT JOIN buildings ON buildings.id = floors.building_id
	WHERE user_search MATCH @matchExpression AND users.active AND (NOT users.share_location OR located.rowid IS NOT NULL)
	LIMIT @limit`

// findMatches returns up to MaxResultCount + 1 users in one query.
func findMatches(db *gorm.DB, actor model.Actor, matchExpression string, now time.Time) ([]matchRow, error) {
	query := db.Raw(selectMatches, map[string]any{
		"matchExpression": matchExpression, "limit": MaxResultCount + 1, "now": now,
		"hasRoomLicence": actor.Licences.Room, "hasDeskLicence": actor.Licences.Desk,
		"isBlocking": model.NewBlockingCondition(now.Add(-model.MaxBookingLength), now.Add(model.MaxBookingLength), now),
	})
	return database.ScanRows(query, func(row *matchRow) []any {
		return []any{
			&row.ID, &row.DisplayName, &row.SearchName, &row.SpaceID, &row.SpaceName, &row.FloorID, &row.FloorName,
			&row.BuildingID, &row.BuildingName, &row.Timezone, &row.PresentFrom, &row.EndsAt,
		}
	})
}

func (row matchRow) getLocation(now time.Time) *Location {
	if row.SpaceID == "" {
		return nil
	}
	location := &Location{Space: row.Space}
	if presentFrom := time.UnixMicro(row.PresentFrom).UTC(); !row.EndsAt.After(now) {
		location.EndedAt = row.EndsAt
	} else if presentFrom.After(now) {
		location.ArrivesAt = &presentFrom
	}
	return location
}
