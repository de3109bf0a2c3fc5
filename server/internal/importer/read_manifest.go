package importer

import (
	"errors"
	"fmt"
	"io/fs"
	"path"
	"strings"

	"alcove/server/internal/floorplan"
	"alcove/server/internal/model"
)

const (
	manifestFile = "office.yaml"
	maxLevel     = 999
)

var (
	manifestSchema     = mappingSchema{nestedFields: []string{"organisation", "buildings"}}
	organisationSchema = mappingSchema{
		scalarFields: []string{"key", "name", "licenceRoom", "licenceDesk", "licenceExpires"},
	}
	buildingSchema = mappingSchema{
		scalarFields: []string{"key", "name", "timezone", "address", "facilitiesEmail"},
		nestedFields: []string{"floors", "serviceItems"},
	}
	floorSchema = mappingSchema{
		scalarFields: []string{"key", "name", "level", "planFile"},
		nestedFields: []string{"departments"},
	}
	departmentSchema  = mappingSchema{scalarFields: []string{"key", "name", "area"}}
	serviceItemSchema = mappingSchema{scalarFields: []string{"key", "kind", "name", "unit", "active"}}
)

func (source *source) readManifest() (organisation model.Organisation, buildings []buildingEntry) {
	root, ok := source.readYAML(manifestFile, manifestSchema)
	if !ok {
		return organisation, nil
	}
	if item, ok := root.getMapping("organisation", organisationSchema); ok {
		organisation = model.Organisation{
			Key:            getRequired(item.record, "key", parseKey),
			Name:           getRequired(item.record, "name", parseText),
			LicenceRoom:    getRequired(item.record, "licenceRoom", parseBoolean),
			LicenceDesk:    getRequired(item.record, "licenceDesk", parseBoolean),
			LicenceExpires: getRequired(item.record, "licenceExpires", parseDate),
		}
	}

	buildingKeys, floorKeys := uniqueIndex{}, uniqueIndex{}
	for _, item := range root.getMappings("buildings", buildingSchema) {
		building := model.Building{
			Key:             buildingKeys.addKey(item.record),
			Name:            getRequired(item.record, "name", parseText),
			Timezone:        getRequired(item.record, "timezone", parseTimezone),
			Address:         getOptional(item.record, "address", parseText, ""),
			FacilitiesEmail: getOptional(item.record, "facilitiesEmail", parseEmail, ""),
		}
		buildings = append(buildings, buildingEntry{
			Building:     building,
			floors:       source.readFloors(item, floorKeys),
			serviceItems: readServiceItems(item),
		})
	}
	return organisation, buildings
}

func (source *source) readFloors(building mapping, keys uniqueIndex) (floors []floorEntry) {
	for _, item := range building.getMappings("floors", floorSchema) {
		floor := floorEntry{
			Floor: model.Floor{
				Key:   keys.addKey(item.record),
				Name:  getRequired(item.record, "name", parseText),
				Level: getRequired(item.record, "level", newIntegerParser(-maxLevel, maxLevel)),
			},
			plan: getRequired(item.record, "planFile", source.readPlan),
		}
		floor.Departments = readDepartments(item, floor)
		floors = append(floors, floor)
	}
	return floors
}

func (source *source) readPlan(planFile string) (plan floorplan.Plan, err error) {
	name := path.Clean(strings.ReplaceAll(planFile, `\`, "/"))
	if !fs.ValidPath(name) {
		return plan, errors.New("must be a relative path inside the import directory")
	}
	content, err := readLimitedFile(source.files, name, floorplan.MaxSize/bytesPerMegabyte)
	if err != nil {
		return plan, fmt.Errorf("cannot be read: %w", err)
	}
	if plan, err = floorplan.Sanitize(content); err != nil {
		return plan, fmt.Errorf("is not a usable plan: %w", err)
	}
	return plan, nil
}

func readDepartments(floorItem mapping, floor floorEntry) (departments []model.Department) {
	keys := uniqueIndex{}
	for _, item := range floorItem.getMappings("departments", departmentSchema) {
		department := model.Department{
			Key:  keys.addKey(item.record),
			Name: getRequired(item.record, "name", parseText),
			Area: getOptional(item.record, "area", parsePolygon, []model.Point{}),
		}
		floor.validatePoints(item.record, "area", department.Area...)
		departments = append(departments, department)
	}
	return departments
}

func readServiceItems(building mapping) (serviceItems []model.ServiceItem) {
	keys := uniqueIndex{}
	for _, item := range building.getMappings("serviceItems", serviceItemSchema) {
		serviceItems = append(serviceItems, model.ServiceItem{
			Key:    keys.addKey(item.record),
			Kind:   getRequired(item.record, "kind", newEnumParser(model.ServiceCatering, model.ServiceAV)),
			Name:   getRequired(item.record, "name", parseText),
			Unit:   getRequired(item.record, "unit", parseText),
			Active: getOptional(item.record, "active", parseBoolean, true),
		})
	}
	return serviceItems
}
