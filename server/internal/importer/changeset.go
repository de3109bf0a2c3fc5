package importer

import (
	"fmt"
	"maps"
	"reflect"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// batchSize is small because the SQLite driver binds parameters in quadratic time.
const batchSize = 100

// changeset compares imported rows with the stored rows of one table, and writes those that differ.
type changeset[Row any] struct {
	run  *importRun
	kind string
	// unmatched holds the stored rows, by key, that have not been imported.
	unmatched map[string]Row
	pending   []Row
	// deactivated holds the pending rows that were active or bookable and no longer are.
	deactivated []Row
}

func loadChangeset[Row any](run *importRun, kind string, query *gorm.DB, getKey func(Row) string) (*changeset[Row], error) {
	var stored []Row
	err := query.Find(&stored).Error
	return &changeset[Row]{run: run, kind: kind, unmatched: indexRows(stored, getKey)}, err
}

// put applies update to the stored row with key, or else to newRow, and returns the result.
func (changes *changeset[Row]) put(key string, newRow Row, update func(*Row)) Row {
	stored, isStored := changes.unmatched[key]
	delete(changes.unmatched, key)
	if !isStored {
		update(&newRow)
		changes.pending = append(changes.pending, newRow)
		changes.report(ActionCreated, key)
		return newRow
	}

	updated := stored
	update(&updated)
	if reflect.DeepEqual(stored, updated) {
		changes.run.report.UnchangedCount++
		return stored
	}
	changes.pending = append(changes.pending, updated)
	action, fields := describeChange(stored, updated)
	changes.report(action, key, fields...)
	if action == ActionDeactivated {
		changes.deactivated = append(changes.deactivated, updated)
	}
	return updated
}

func (changes *changeset[Row]) report(action Action, key string, fields ...string) {
	report := &changes.run.report
	report.Changes = append(report.Changes, Change{Action: action, Kind: changes.kind, Key: key, Fields: fields})
}

func (changes *changeset[Row]) listUnmatchedKeys() []string {
	return slices.Sorted(maps.Keys(changes.unmatched))
}

// save writes the pending rows and reports the unmatched ones as missing.
func (changes *changeset[Row]) save() error {
	for _, key := range changes.listUnmatchedKeys() {
		changes.report(ActionMissing, key)
	}
	writtenCount := 0
	for batch := range slices.Chunk(changes.pending, batchSize) {
		if err := upsertRows(changes.run.tx, batch); err != nil {
			return fmt.Errorf("write %s rows: %w", changes.kind, err)
		}
		writtenCount += len(batch)
		changes.run.options.OnProgress(changes.kind, writtenCount, len(changes.pending))
	}
	return nil
}

func upsertRows[Row any](tx *gorm.DB, rows []Row) error {
	return tx.Omit(clause.Associations).Clauses(clause.OnConflict{UpdateAll: true}).Create(&rows).Error
}

func indexRows[Row any](rows []Row, getKey func(Row) string) map[string]Row {
	rowsByKey := make(map[string]Row, len(rows))
	for _, row := range rows {
		rowsByKey[getKey(row)] = row
	}
	return rowsByKey
}

// findExistingValues returns those of values that column has in a row of query.
func findExistingValues(query *gorm.DB, column string, values []string) (map[string]bool, error) {
	query = query.Session(&gorm.Session{})
	existing := map[string]bool{}
	for batch := range slices.Chunk(values, batchSize) {
		var matches []string
		if err := query.Where(map[string]any{column: batch}).Pluck(column, &matches).Error; err != nil {
			return nil, err
		}
		for _, match := range matches {
			existing[match] = true
		}
	}
	return existing, nil
}
