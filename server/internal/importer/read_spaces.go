package importer

import (
	"slices"

	"alcove/server/internal/model"
)

const maxCapacity = 9999

var spacesSchema = tableSchema{
	file:            "spaces.csv",
	requiredColumns: []string{"key", "floor_key", "type", "name", "x", "y"},
	optionalColumns: []string{"department_key", "capacity", "equipment", "polygon", "bookable", "tag_code", "calendar_url"},
}

// readSpaces checks references only if isManifestValid, or one mistake in office.yaml would be reported for every row.
func (source *source) readSpaces(floors []floorEntry, isManifestValid bool) (spaces []spaceEntry) {
	floorsByKey := indexRows(floors, func(floor floorEntry) string { return floor.Key })
	keys, tagCodes := uniqueIndex{}, uniqueIndex{}
	for record := range source.readTable(spacesSchema) {
		space := readSpace(record)
		keys.add(record, "key", space.Key)
		tagCodes.add(record, "tag_code", space.TagCode)
		if isManifestValid && space.floorKey != "" {
			validatePlacement(record, space, floorsByKey)
		}
		spaces = append(spaces, space)
	}
	return spaces
}

func readSpace(record record) spaceEntry {
	space := model.Space{
		Key:         getRequired(record, "key", parseKey),
		Type:        getRequired(record, "type", newEnumParser(model.SpaceRoom, model.SpaceDesk, model.SpaceLocker)),
		Name:        getRequired(record, "name", parseText),
		Capacity:    getOptional(record, "capacity", newIntegerParser(1, maxCapacity), 1),
		Equipment:   getOptional(record, "equipment", parseEquipment, []string{}),
		X:           getRequired(record, "x", newNumberParser(record.decimalSeparator)),
		Y:           getRequired(record, "y", newNumberParser(record.decimalSeparator)),
		Polygon:     getOptional(record, "polygon", parsePolygon, nil),
		Bookable:    getOptional(record, "bookable", parseBoolean, true),
		TagCode:     getOptional(record, "tag_code", parseTagCode, ""),
		CalendarURL: getOptional(record, "calendar_url", parseCalendarURL, ""),
	}
	if space.CalendarURL != "" && space.Type != model.SpaceRoom {
		record.reportf("calendar_url", "must be empty, because only a room can have a calendar")
	}
	return spaceEntry{
		Space:         space,
		location:      record.location,
		floorKey:      getRequired(record, "floor_key", parseKey),
		departmentKey: getOptional(record, "department_key", parseKey, ""),
	}
}

func validatePlacement(record record, space spaceEntry, floorsByKey map[string]floorEntry) {
	floor, ok := floorsByKey[space.floorKey]
	if !ok {
		record.reportf("floor_key", "%q is not the key of a floor in %s", space.floorKey, manifestFile)
		return
	}
	hasKey := func(department model.Department) bool { return department.Key == space.departmentKey }
	if space.departmentKey != "" && !slices.ContainsFunc(floor.Departments, hasKey) {
		record.reportf("department_key", "%q is not the key of a department on floor %q", space.departmentKey, floor.Key)
	}
	floor.validatePoints(record, "x and y", model.Point{X: space.X, Y: space.Y})
	floor.validatePoints(record, "polygon", space.Polygon...)
}
