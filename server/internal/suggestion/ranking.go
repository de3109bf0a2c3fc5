package suggestion

import (
	"cmp"
	"math"
	"slices"

	"alcove/server/internal/model"
)

// ranking orders the slots for one query.
type ranking struct {
	query Query
	// origin is the space from which distance is measured. It is the zero value when unknown.
	origin      candidate
	preferences preferences
}

// sortSlots is the one ranking behind every suggestion. It orders by the time difference from
// the request, then by preference, floor distance, room size, favourite, and distance on the floor.
func (ranking ranking) sortSlots(slots []slot) {
	slices.SortFunc(slots, func(first, second slot) int {
		a, b := first.space, second.space
		return cmp.Or(
			cmp.Compare(first.start.Sub(ranking.query.Start).Abs(), second.start.Sub(ranking.query.Start).Abs()),
			second.start.Compare(first.start),
			cmp.Compare(ranking.getPreferenceRank(a), ranking.getPreferenceRank(b)),
			cmp.Compare(ranking.getFloorDistance(a), ranking.getFloorDistance(b)),
			cmp.Compare(a.Capacity, b.Capacity),
			cmp.Compare(ranking.getFavouriteRank(a), ranking.getFavouriteRank(b)),
			cmp.Compare(ranking.getPlanDistance(a), ranking.getPlanDistance(b)),
			cmp.Compare(a.Name, b.Name),
		)
	})
}

// getPreferenceRank is lower for a better space.
func (ranking ranking) getPreferenceRank(space candidate) int {
	switch {
	case ranking.query.NearSpaceID != "":
		// A replacement should seat as many people as the space that it replaces.
		return max(0, ranking.origin.Capacity-space.Capacity)
	case ranking.query.Type == model.SpaceRoom:
		return 0
	default:
		return ranking.preferences.getPreferenceRank(space.ID)
	}
}

// getFavouriteRank is 0 for a starred space and otherwise 1. A query near another space ignores stars.
func (ranking ranking) getFavouriteRank(space candidate) int {
	if ranking.query.NearSpaceID == "" && slices.Contains(ranking.preferences.favouriteIDs, space.ID) {
		return 0
	}
	return 1
}

func (ranking ranking) getFloorDistance(space candidate) float64 {
	if ranking.origin.ID == "" || space.FloorID == ranking.origin.FloorID {
		return 0
	}
	return 1 + math.Abs(float64(space.Level-ranking.origin.Level))
}

// getPlanDistance is 0 on other floors, whose plans have unrelated coordinates.
func (ranking ranking) getPlanDistance(space candidate) float64 {
	if space.FloorID != ranking.origin.FloorID {
		return 0
	}
	return math.Hypot(space.X-ranking.origin.X, space.Y-ranking.origin.Y)
}

func (ranking ranking) getReason(slot slot) Reason {
	spaceID := slot.space.ID
	isNearOtherSpace := ranking.query.NearSpaceID != "" && ranking.query.NearSpaceID != spaceID
	switch {
	case !slot.start.Equal(ranking.query.Start):
		return ReasonOtherTime
	case !isNearOtherSpace && slices.Contains(ranking.preferences.favouriteIDs, spaceID):
		return ReasonFavourite
	case !isNearOtherSpace && spaceID == ranking.preferences.mostUsedID:
		return ReasonMostUsed
	case spaceID == ranking.query.NearSpaceID:
		return ReasonRequested
	case slot.space.FloorID == ranking.origin.FloorID && spaceID != ranking.origin.ID:
		return ReasonNearby
	default:
		return ReasonAvailable
	}
}
