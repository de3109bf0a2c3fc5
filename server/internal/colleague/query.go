package colleague

import (
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"alcove/server/internal/model"
)

// matchRow is a user with, if they share their location, one booking.
type matchRow struct {
	ID          string
	DisplayName string
	SearchName  string
	Space
	// PresentFrom is in Unix microseconds: the driver converts only columns, not expressions, to a time.
	PresentFrom int64
	EndsAt      time.Time
}

// findMatches returns up to MaxResultCount + 1 users in one query. It never reads the bookings of
// a user who does not share their location, so neither the rows nor the time taken depend on them.
func findMatches(db *gorm.DB, actor model.Actor, matchExpression string, now time.Time) ([]matchRow, error) {
	var rows []matchRow
	// CROSS JOIN keeps the full-text index as the outer loop.
	err := db.Raw(`
		SELECT users.id, users.display_name, users.search_name,
		       spaces.id AS space_id, spaces.name AS space_name, floors.id AS floor_id, floors.name AS floor_name,
		       buildings.id AS building_id, buildings.name AS building_name, buildings.timezone,
		       coalesce(located.checked_in_at, located.arrival_at, located.starts_at) AS present_from, located.ends_at
		FROM user_search
		CROSS JOIN user_search_documents ON user_search_documents.id = user_search.rowid
		CROSS JOIN users ON users.id = user_search_documents.user_id
		LEFT JOIN bookings AS located ON located.rowid = iif(users.share_location, (?), NULL)
		LEFT JOIN spaces ON spaces.id = located.space_id
		LEFT JOIN floors ON floors.id = located.floor_id
		LEFT JOIN buildings ON buildings.id = floors.building_id
		WHERE user_search MATCH ? AND users.active AND (NOT users.share_location OR located.rowid IS NOT NULL)
		LIMIT ?`,
		selectLocatedBooking(db, actor, now), matchExpression, MaxResultCount+1).Find(&rows).Error
	return rows, err
}

// selectLocatedBooking is a subquery for the rowid of the booking that locates users.id: a running
// one, with a room before a desk, or else the next one today, or else the last one today.
func selectLocatedBooking(db *gorm.DB, actor model.Actor, now time.Time) *gorm.DB {
	values := map[string]any{"now": now, "hasRoomLicence": actor.Licences.Room, "hasDeskLicence": actor.Licences.Desk}
	return db.Table("bookings").Select("bookings.rowid").
		Joins("CROSS JOIN space_summaries AS space ON space.id = bookings.space_id").
		Where("bookings.user_id = users.id").
		Scopes(model.FilterBlockingBookings(now.Add(-model.MaxBookingLength), now.Add(model.MaxBookingLength), now)).
		Where(`CASE space.type WHEN 'room' THEN @hasRoomLicence WHEN 'desk' THEN @hasDeskLicence END
			AND local_date(@now, space.timezone)
				BETWEEN local_date(bookings.starts_at, space.timezone) AND local_date(bookings.ends_at - 1, space.timezone)`,
			values).
		Order(clause.OrderBy{Expression: gorm.Expr(`bookings.ends_at <= ?,
			max(0, coalesce(bookings.checked_in_at, bookings.arrival_at, bookings.starts_at) - ?, ? - bookings.ends_at),
			space.type <> 'room', bookings.checked_in_at DESC`, now, now, now)}).
		Limit(1)
}

func (row matchRow) getLocation(now time.Time) *Location {
	if row.SpaceID == "" {
		return nil
	}
	location := &Location{Space: row.Space}
	if presentFrom := time.UnixMicro(row.PresentFrom).UTC(); !row.EndsAt.After(now) {
		location.EndedAt = &row.EndsAt
	} else if presentFrom.After(now) {
		location.ArrivesAt = &presentFrom
	}
	return location
}
