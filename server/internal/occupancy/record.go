package occupancy

import (
	"cmp"
	"context"
	"encoding/json"
	"maps"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"alcove/server/internal/apperror"
	"alcove/server/internal/database"
	"alcove/server/internal/model"
	"alcove/server/internal/realtime"
)

// upsertBatchSize is small because the SQLite driver binds parameters in quadratic time.
const upsertBatchSize = 100

// SpaceReference names a space by exactly one of its id and its import key.
type SpaceReference struct {
	SpaceID  string
	SpaceKey string
}

// ReadingInput is a reading as a sensor reports it.
type ReadingInput struct {
	SpaceReference
	Occupied bool
	// MeasuredAt defaults to now.
	MeasuredAt *time.Time
}

// SkipReason is why a reading was not stored. openapi.yaml lists the same values.
type SkipReason string

// The reasons for skipping a reading.
const (
	SkipUnknownSpace SkipReason = "unknown_space"
	SkipInFuture     SkipReason = "in_future"
	SkipExpired      SkipReason = "expired"
	SkipSuperseded   SkipReason = "superseded"
)

// SkippedReading identifies an input that was not stored.
type SkippedReading struct {
	Index  int
	Reason SkipReason
}

// spaceState is a space with its current reading, which is the zero value when it has none.
type spaceState struct {
	ID      string
	Key     string
	FloorID string
	model.OccupancyReading
}

// RecordReadings stores the latest of inputs for each space. It skips a reading that it cannot use,
// so that one faulty sensor does not fail the whole batch of its gateway.
func (service *Service) RecordReadings(ctx context.Context, actor model.Actor, inputs []ReadingInput) ([]SkippedReading, error) {
	inputs = slices.Clone(inputs)
	for index, input := range inputs {
		inputs[index].SpaceKey = model.NormalizeKey(input.SpaceKey)
		if (input.SpaceID == "") == (input.SpaceKey == "") {
			return nil, apperror.InvalidRequest.Errorf("/items/%d: exactly one of spaceId and spaceKey is required", index)
		}
	}

	var skipped []SkippedReading
	err := service.db.Write(ctx, func(tx *gorm.DB) error {
		now := service.clock.Now()
		states, err := loadSpaceStates(tx, actor.OrganisationID, inputs, now)
		if err != nil {
			return err
		}
		readings := map[string]model.OccupancyReading{}
		changedFloorIDs := map[string]bool{}
		for index, input := range inputs {
			state, measuredAt := states[input.SpaceReference], *cmp.Or(input.MeasuredAt, &now)
			if reason := getSkipReason(state, measuredAt, now); reason != "" {
				skipped = append(skipped, SkippedReading{Index: index, Reason: reason})
				continue
			}
			if state.Occupied != input.Occupied {
				changedFloorIDs[state.FloorID] = true
			}
			state.OccupancyReading = model.OccupancyReading{SpaceID: state.ID, Occupied: input.Occupied, MeasuredAt: measuredAt}
			readings[state.ID] = state.OccupancyReading
		}
		service.publishChanges(tx, actor.OrganisationID, changedFloorIDs)
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).
			CreateInBatches(slices.Collect(maps.Values(readings)), upsertBatchSize).Error
	})
	return skipped, err
}

// getSkipReason returns an empty reason for a reading that replaces the one of state.
func getSkipReason(state *spaceState, measuredAt, now time.Time) SkipReason {
	switch {
	case state == nil:
		return SkipUnknownSpace
	case measuredAt.After(now.Add(maxClockSkew)):
		return SkipInFuture
	case measuredAt.Before(now.Add(-MaxReadingAge)):
		return SkipExpired
	case measuredAt.Before(state.MeasuredAt):
		return SkipSuperseded
	default:
		return ""
	}
}

// loadSpaceStates returns the spaces of the organisation that inputs name, under both of their references.
func loadSpaceStates(tx *gorm.DB, organisationID string, inputs []ReadingInput, now time.Time) (map[SpaceReference]*spaceState, error) {
	references := make([]SpaceReference, len(inputs))
	for index, input := range inputs {
		references[index] = input.SpaceReference
	}
	encodedReferences, err := json.Marshal(references)
	if err != nil {
		return nil, err
	}

	var rows []*spaceState
	// The unary plus keeps SQLite from scanning the organisation's index instead of looking up each id.
	err = tx.Scopes(joinCurrentReadings(now)).Select("spaces.id, spaces.key, spaces.floor_id, occupancy_readings.*").
		Where(`+spaces.organisation_id = @organisationID AND spaces.id IN (
			SELECT coalesce(
				(SELECT id FROM spaces WHERE organisation_id = @organisationID AND key = reference.value ->> 'SpaceKey'),
				reference.value ->> 'SpaceID')
			FROM json_each(@references) AS reference)`,
			map[string]any{"organisationID": organisationID, "references": string(encodedReferences)}).
		Find(&rows).Error

	states := make(map[SpaceReference]*spaceState, 2*len(rows))
	for _, row := range rows {
		states[SpaceReference{SpaceID: row.ID}] = row
		states[SpaceReference{SpaceKey: row.Key}] = row
	}
	return states, err
}

func (service *Service) publishChanges(tx *gorm.DB, organisationID string, floorIDs map[string]bool) {
	database.AfterCommit(tx, func() {
		for floorID := range floorIDs {
			service.hub.PublishToOrganisation(organisationID, realtime.Event{Type: realtime.EventOccupancyChanged, FloorID: floorID})
		}
	})
}
