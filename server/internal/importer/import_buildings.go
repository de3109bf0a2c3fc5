package importer

import (
	"crypto/sha256"
	"fmt"
	"maps"
	"slices"

	"alcove/server/internal/model"
)

func (run *importRun) importOrganisation(entry model.Organisation) error {
	organisations, err := loadChangeset(run, "organisation", run.tx.Where("key = ?", entry.Key),
		func(organisation model.Organisation) string { return organisation.Key })
	if err != nil {
		return err
	}
	newRow := model.Organisation{ID: model.NewID(), Key: entry.Key}
	run.organisationID = organisations.put(entry.Key, newRow, func(organisation *model.Organisation) {
		organisation.Name = entry.Name
		organisation.LicenceRoom = entry.LicenceRoom
		organisation.LicenceDesk = entry.LicenceDesk
		organisation.LicenceExpires = entry.LicenceExpires
	}).ID
	return organisations.save()
}

func (run *importRun) importBuildings(entries []buildingEntry) error {
	buildings, err := loadChangeset(run, "building", run.selectInOrganisation(),
		func(building model.Building) string { return building.Key })
	if err != nil {
		return err
	}
	for _, entry := range entries {
		newRow := model.Building{ID: model.NewID(), OrganisationID: run.organisationID, Key: entry.Key}
		run.buildingIDs[entry.Key] = buildings.put(entry.Key, newRow, func(building *model.Building) {
			building.Name = entry.Name
			building.Timezone = entry.Timezone
			building.Address = entry.Address
			building.FacilitiesEmail = entry.FacilitiesEmail
		}).ID
	}
	return buildings.save()
}

func (run *importRun) importServiceItems(building buildingEntry) error {
	buildingID := run.buildingIDs[building.Key]
	items, err := loadChangeset(run, "service item", run.tx.Where("building_id = ?", buildingID),
		func(item model.ServiceItem) string { return qualifyKey(building.Key, item.Key) })
	if err != nil {
		return err
	}
	for _, entry := range building.serviceItems {
		newRow := model.ServiceItem{ID: model.NewID(), BuildingID: buildingID, Key: entry.Key}
		items.put(qualifyKey(building.Key, entry.Key), newRow, func(item *model.ServiceItem) {
			item.Kind = entry.Kind
			item.Name = entry.Name
			item.Unit = entry.Unit
			item.Active = entry.Active
		})
	}
	maps.DeleteFunc(items.unmatched, func(_ string, item model.ServiceItem) bool { return !item.Active })
	return items.save()
}

func (run *importRun) importFloors(buildings []buildingEntry) error {
	floors, err := loadChangeset(run, "floor", run.selectInOrganisation(),
		func(floor model.Floor) string { return floor.Key })
	if err != nil {
		return err
	}
	var changedPlans []model.FloorPlan
	for _, building := range buildings {
		for _, entry := range building.floors {
			checksum := fmt.Sprintf("%x", sha256.Sum256([]byte(entry.plan.SVG)))
			newRow := model.Floor{ID: model.NewID(), OrganisationID: run.organisationID, Key: entry.Key}
			run.floorIDs[entry.Key] = floors.put(entry.Key, newRow, func(floor *model.Floor) {
				if floor.PlanChecksum != checksum {
					changedPlans = append(changedPlans, model.FloorPlan{FloorID: floor.ID, SVG: entry.plan.SVG})
				}
				floor.BuildingID = run.buildingIDs[building.Key]
				floor.Name = entry.Name
				floor.Level = entry.Level
				floor.PlanChecksum = checksum
				floor.PlanMinX, floor.PlanMinY = entry.plan.MinX, entry.plan.MinY
				floor.PlanWidth, floor.PlanHeight = entry.plan.Width, entry.plan.Height
				floor.PlanUsesCurrentColor = entry.plan.UsesCurrentColor
			}).ID
		}
	}
	if err := floors.save(); err != nil {
		return err
	}
	for batch := range slices.Chunk(changedPlans, batchSize) {
		if err := upsertRows(run.tx, batch); err != nil {
			return err
		}
	}
	return nil
}

func (run *importRun) importDepartments(floor floorEntry) error {
	floorID := run.floorIDs[floor.Key]
	departments, err := loadChangeset(run, "department", run.tx.Where("floor_id = ?", floorID),
		func(department model.Department) string { return qualifyKey(floor.Key, department.Key) })
	if err != nil {
		return err
	}
	for _, entry := range floor.Departments {
		key := qualifyKey(floor.Key, entry.Key)
		newRow := model.Department{ID: model.NewID(), OrganisationID: run.organisationID, FloorID: floorID, Key: entry.Key}
		run.departmentIDs[key] = departments.put(key, newRow, func(department *model.Department) {
			department.Name = entry.Name
			department.Area = entry.Area
		}).ID
	}
	return departments.save()
}

// qualifyKey makes the key of a department or service item unique in the organisation.
func qualifyKey(parentKey, key string) string {
	return parentKey + "/" + key
}
