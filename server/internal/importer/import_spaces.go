package importer

import (
	"cmp"
	"maps"

	"alcove/server/internal/building"
	"alcove/server/internal/model"
	"alcove/server/internal/search"
)

func (run *importRun) importSpaces(entries []spaceEntry) error {
	spaces, err := loadChangeset(run, "space", run.selectInOrganisation(),
		func(space model.Space) string { return space.Key })
	if err != nil {
		return err
	}
	if err := run.validateSpaces(entries, spaces.unmatched); err != nil || len(run.problems) > 0 {
		return err
	}

	for _, entry := range entries {
		newRow := model.Space{
			ID:             model.NewID(),
			OrganisationID: run.organisationID,
			Key:            entry.Key,
			Type:           entry.Type,
			TagCode:        cmp.Or(entry.TagCode, model.NewTagCode()),
		}
		spaces.put(entry.Key, newRow, func(space *model.Space) { run.updateSpace(space, entry) })
	}
	maps.DeleteFunc(spaces.unmatched, func(_ string, space model.Space) bool { return space.IsRetired() })
	if err := spaces.save(); err != nil {
		return err
	}
	for _, space := range spaces.deactivated {
		if err := run.bookings.CancelSpaceBookings(run.tx, space.ID); err != nil {
			return err
		}
	}
	return building.OptimizeSearchIndex(run.tx)
}

func (run *importRun) updateSpace(space *model.Space, entry spaceEntry) {
	space.FloorID = run.floorIDs[entry.floorKey]
	space.DepartmentID = nil
	if entry.departmentKey != "" {
		space.DepartmentID = new(run.departmentIDs[qualifyKey(entry.floorKey, entry.departmentKey)])
	}
	space.Name = entry.Name
	space.SearchName = search.NormalizeText(entry.Name)
	space.Capacity = entry.Capacity
	space.Equipment = entry.Equipment
	space.X, space.Y = entry.X, entry.Y
	space.Polygon = entry.Polygon
	// Only a manager reopens a closed space. Retiring it ends the closure.
	space.Closed = space.Closed && entry.Bookable
	space.Bookable = entry.Bookable && !space.Closed
	if space.Closed {
		run.report.Warnings = append(run.report.Warnings, Problem{
			Location: entry.location.withColumn("bookable"),
			Message:  "space stays closed until a manager reopens it in the app",
		})
	}
	space.CalendarURL = entry.CalendarURL
}

// validateSpaces reports the conflicts of entries with stored spaces.
func (run *importRun) validateSpaces(entries []spaceEntry, storedByKey map[string]model.Space) error {
	var tagCodes []string
	for _, entry := range entries {
		if entry.TagCode != "" {
			tagCodes = append(tagCodes, entry.TagCode)
		}
	}
	usedTagCodes, err := findExistingValues(run.tx.Model(&model.Space{}), "tag_code", tagCodes)
	if err != nil {
		return err
	}

	for _, entry := range entries {
		stored, isStored := storedByKey[entry.Key]
		switch {
		case !isStored && usedTagCodes[entry.TagCode]:
			run.problems.addf(entry.location.withColumn("tag_code"), "%q belongs to another space", entry.TagCode)
		case isStored && stored.Type != entry.Type:
			run.problems.addf(entry.location.withColumn("type"),
				"space %q is a %s and cannot become a %s; set its bookable to no and add a row with a new key",
				entry.Key, stored.Type, entry.Type)
		case isStored && entry.TagCode != "" && stored.TagCode != entry.TagCode:
			run.report.Warnings = append(run.report.Warnings, Problem{
				Location: entry.location.withColumn("tag_code"),
				Message:  "value is ignored, because an existing space keeps its tag code",
			})
		}
	}
	return nil
}
