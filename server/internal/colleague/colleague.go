// Package colleague finds colleagues by name and tells where those who share their location work today.
package colleague

import (
	"cmp"
	"context"
	"slices"
	"time"

	"alcove/server/internal/clock"
	"alcove/server/internal/database"
	"alcove/server/internal/model"
	"alcove/server/internal/search"
)

// MaxResultCount is the most colleagues that one search returns.
const MaxResultCount = 20

// Colleague is a search result.
type Colleague struct {
	ID          string
	DisplayName string
	// Location is nil for a colleague who does not share their location.
	Location *Location
}

// Location is the space of the booking that best tells where a colleague is today.
type Location struct {
	Space
	// ArrivesAt is set while the colleague is yet to arrive.
	ArrivesAt *time.Time
	// EndedAt is set once the booking has ended.
	EndedAt *time.Time
}

// Space names a room or desk and where it is.
type Space struct {
	SpaceID      string
	SpaceName    string
	FloorID      string
	FloorName    string
	BuildingID   string
	BuildingName string
	Timezone     string
}

// Service implements the colleague search.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns the service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// SearchColleagues returns, by name, the active users with a name that has a word starting with each
// word of text. One who shares their location is returned only with a room or desk booking today.
// isTruncated reports that more than MaxResultCount users match.
func (service *Service) SearchColleagues(
	ctx context.Context, actor model.Actor, text string,
) (colleagues []Colleague, isTruncated bool, err error) {
	matchExpression, hasWords := search.BuildUserMatch(actor.OrganisationID, text)
	if !hasWords {
		return nil, false, nil
	}
	now := service.clock.Now()
	rows, err := findMatches(service.db.Read(ctx), actor, matchExpression, now)

	// Sorting in SQL would read every match before the limit applies.
	slices.SortStableFunc(rows, func(first, second matchRow) int { return cmp.Compare(first.SearchName, second.SearchName) })
	for _, row := range rows[:min(len(rows), MaxResultCount)] {
		colleagues = append(colleagues, Colleague{ID: row.ID, DisplayName: row.DisplayName, Location: row.getLocation(now)})
	}
	return colleagues, len(rows) > MaxResultCount, err
}
