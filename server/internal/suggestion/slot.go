package suggestion

import (
	"slices"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
	"alcove/server/internal/occupancy"
)

const (
	// maxAdvance and maxDelay bound the search for other times around the requested start.
	maxAdvance = 4 * time.Hour
	maxDelay   = 3 * 24 * time.Hour
	// An occupied room without a booking is proposed from the last quarter hour within
	// assumedOccupancy, because a sensor cannot tell when it will be vacant.
	assumedOccupancy = 30 * time.Minute
	startTimeStep    = 15 * time.Minute
)

// slot is a space that is free from start to end.
type slot struct {
	space candidate
	start time.Time
	end   time.Time
}

type interval struct {
	SpaceID  string
	StartsAt time.Time
	EndsAt   time.Time
}

// findSlots returns the slots to rank and the number of spaces that are free at the requested time.
func findSlots(db *gorm.DB, query Query, now time.Time) (slots []slot, freeCount int, err error) {
	freeSpaces, err := listFreeSpaces(db, query, now)
	if err != nil {
		return nil, 0, err
	}
	switch isRoom := query.Type == model.SpaceRoom; {
	case isRoom && query.SpaceID != "":
		slots, err = findSlotsFrom(db, query, localtime.GetLater(query.Start.Add(-maxAdvance), localtime.TruncateToMinute(now)), now)
	case isRoom && len(freeSpaces) == 0:
		slots, err = findSlotsFrom(db, query, query.Start, now)
	default:
		for _, space := range freeSpaces {
			slots = append(slots, slot{space: space, start: query.Start, end: query.End})
		}
	}
	return slots, len(freeSpaces), err
}

// findSlotsFrom returns one slot for each gap between bookings from earliestStart on.
func findSlotsFrom(db *gorm.DB, query Query, earliestStart, now time.Time) ([]slot, error) {
	var rooms []candidate
	if err := selectMatchingSpaces(db, query).Find(&rooms).Error; err != nil {
		return nil, err
	}
	var occupiedIDs []string
	if err := occupancy.SelectOccupiedSpaceIDs(db, query.BuildingID, now).Find(&occupiedIDs).Error; err != nil {
		return nil, err
	}
	window := interval{StartsAt: earliestStart, EndsAt: query.End.Add(maxDelay)}
	busyBySpaceID, err := groupBusyIntervals(db, query, window, now)
	if err != nil {
		return nil, err
	}

	vacantWindow := interval{StartsAt: now.Add(assumedOccupancy).Truncate(startTimeStep), EndsAt: window.EndsAt}
	var slots []slot
	for _, room := range rooms {
		starts := findGapStarts(busyBySpaceID[room.ID], window, query)
		if len(starts) > 0 && isImmediateStart(starts[0], now) && slices.Contains(occupiedIDs, room.ID) {
			starts = findGapStarts(busyBySpaceID[room.ID], vacantWindow, query)
		}
		for _, start := range starts {
			slots = append(slots, slot{space: room, start: start, end: start.Add(query.length)})
		}
	}
	return slots, nil
}

func groupBusyIntervals(db *gorm.DB, query Query, window interval, now time.Time) (map[string][]interval, error) {
	var intervals []interval
	err := db.Table("bookings").Select("space_id, starts_at, ends_at").
		Where("space_id IN (?)", selectMatchingSpaces(db, query).Select("spaces.id")).
		Scopes(model.FilterBlockingBookings(window.StartsAt, window.EndsAt, now)).
		Order("space_id, starts_at").Find(&intervals).Error
	intervalsBySpaceID := map[string][]interval{}
	for _, busy := range intervals {
		intervalsBySpaceID[busy.SpaceID] = append(intervalsBySpaceID[busy.SpaceID], busy)
	}
	return intervalsBySpaceID, err
}

// findGapStarts returns, for each gap in window that holds the requested length, the start
// that is nearest to the requested one. busyIntervals are sorted by start.
func findGapStarts(busyIntervals []interval, window interval, query Query) []time.Time {
	var starts []time.Time
	gapStart := window.StartsAt
	for _, busy := range append(busyIntervals, interval{StartsAt: window.EndsAt}) {
		latestStart := busy.StartsAt.Add(-query.length)
		if !latestStart.Before(gapStart) {
			starts = append(starts, localtime.GetEarlier(localtime.GetLater(query.Start, gapStart), latestStart))
		}
		gapStart = localtime.GetLater(gapStart, busy.EndsAt)
	}
	return starts
}
