// Package suggestion proposes free spaces and times, and keeps the favourites that rank them.
package suggestion

import (
	"context"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/apperror"
	"alcove/server/internal/clock"
	"alcove/server/internal/database"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

// Service implements the suggestion and favourite operations.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns the service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// Query describes the space that a user needs.
type Query struct {
	BuildingID string
	Type       model.SpaceType
	Start      time.Time
	End        time.Time
	// MinCapacity and Equipment exclude the spaces that lack them.
	MinCapacity int
	Equipment   []string
	// NearSpaceID ranks by distance to that space instead of by the user's preferences.
	NearSpaceID string
	// SpaceID asks for the free times of that room that are nearest to Start.
	SpaceID string
	Limit   int
	// length is that of the interval as requested, before a start in the past became now.
	length time.Duration
}

// Reason says why a space is suggested.
type Reason string

// The reasons. openapi.yaml describes them.
const (
	ReasonFavourite Reason = "favourite"
	ReasonMostUsed  Reason = "mostUsed"
	ReasonRequested Reason = "requested"
	ReasonNearby    Reason = "nearby"
	ReasonOtherTime Reason = "otherTime"
	ReasonAvailable Reason = "available"
)

// Suggestion is a space that is free from Start to End.
type Suggestion struct {
	Space  model.SpaceSummary
	Start  time.Time
	End    time.Time
	Reason Reason
	// NearSpaceName is set for ReasonNearby.
	NearSpaceName string
}

// Result holds the best suggestions, best first.
type Result struct {
	Suggestions []Suggestion
	// FreeCount is the number of matching spaces that are free at the requested time.
	FreeCount int
}

// ListSuggestions returns the best free spaces for query. When no room is free, it returns
// the rooms that are free soonest.
func (service *Service) ListSuggestions(ctx context.Context, actor model.Actor, query Query) (Result, error) {
	return ListSuggestions(service.db.Read(ctx), actor, query, service.clock.Now())
}

// ListSuggestions is Service.ListSuggestions on db at now.
func ListSuggestions(db *gorm.DB, actor model.Actor, query Query, now time.Time) (Result, error) {
	building, err := database.GetInOrganisation[model.Building](db, actor.OrganisationID, query.BuildingID, "building")
	if err != nil {
		return Result{}, err
	}
	if err := actor.Licences.RequireSpaceType(query.Type); err != nil {
		return Result{}, err
	}
	query.End = localtime.TruncateToMinute(query.End)
	query.length = query.End.Sub(localtime.TruncateToMinute(query.Start))
	query.Start = localtime.TruncateToMinute(localtime.GetLater(query.Start, now))
	if length := query.End.Sub(query.Start); length <= 0 || length > model.MaxBookingLength {
		return Result{}, apperror.InvalidRequest.Errorf("end %s must be after start and now, by at most %.0f hours",
			localtime.FormatInstant(query.End), model.MaxBookingLength.Hours())
	}

	ranking, err := loadRanking(db, actor, query, localtime.GetDayOf(query.Start, building.Location()), now)
	if err != nil {
		return Result{}, err
	}
	slots, freeCount, err := findSlots(db, query, now)
	if err != nil {
		return Result{}, err
	}
	ranking.sortSlots(slots)
	suggestions, err := buildSuggestions(db, ranking, slots[:min(len(slots), query.Limit)])
	return Result{Suggestions: suggestions, FreeCount: freeCount}, err
}

func buildSuggestions(db *gorm.DB, ranking ranking, slots []slot) ([]Suggestion, error) {
	spaceIDs := make([]string, len(slots))
	for index, slot := range slots {
		spaceIDs[index] = slot.space.ID
	}
	var spaces []model.SpaceSummary
	if err := db.Where("id IN ?", spaceIDs).Find(&spaces).Error; err != nil {
		return nil, err
	}
	spacesByID := map[string]model.SpaceSummary{}
	for _, space := range spaces {
		spacesByID[space.ID] = space
	}

	suggestions := make([]Suggestion, len(slots))
	for index, slot := range slots {
		suggestions[index] = Suggestion{
			Space: spacesByID[slot.space.ID], Start: slot.start, End: slot.end, Reason: ranking.getReason(slot),
		}
		if suggestions[index].Reason == ReasonNearby {
			suggestions[index].NearSpaceName = ranking.origin.Name
		}
	}
	return suggestions, nil
}
