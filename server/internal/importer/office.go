// Package importer sets an organisation up from office.yaml, spaces.csv, users.csv and floor plans.
//
// Read parses and validates the files without a database. Service.Import then writes the result in one transaction.
package importer

import (
	"io/fs"

	"alcove/server/internal/floorplan"
	"alcove/server/internal/model"
)

// Office is the content of an import directory. Its rows have keys but no ids.
type Office struct {
	organisation model.Organisation
	buildings    []buildingEntry
	spaces       []spaceEntry
	users        []userEntry
	warnings     problemList
}

type buildingEntry struct {
	model.Building
	floors       []floorEntry
	serviceItems []model.ServiceItem
}

type floorEntry struct {
	model.Floor
	// plan is the zero value if the plan file is invalid.
	plan floorplan.Plan
}

type spaceEntry struct {
	model.Space
	location      Location
	floorKey      string
	departmentKey string
}

type userEntry struct {
	location    Location
	email       string
	displayName string
	role        model.Role
	isActive    bool
}

// Read parses the import directory in files. With a *ValidationError it also returns the part that it could read,
// which may be previewed but not imported.
func Read(files fs.FS) (Office, error) {
	source := &source{files: files}
	var office Office
	office.organisation, office.buildings = source.readManifest()
	office.spaces = source.readSpaces(office.listFloors(), len(source.problems) == 0)
	office.users = source.readUsers()
	office.warnings = source.warnings
	return office, source.problems.toError()
}

func (office Office) listFloors() []floorEntry {
	var floors []floorEntry
	for _, building := range office.buildings {
		floors = append(floors, building.floors...)
	}
	return floors
}

// validatePoints reports the first of points that lies outside the viewBox of the floor's plan.
func (floor floorEntry) validatePoints(record record, column string, points ...model.Point) {
	plan := floor.plan
	maxX, maxY := plan.MinX+plan.Width, plan.MinY+plan.Height
	for _, point := range points {
		if plan.SVG != "" && (point.X < plan.MinX || point.X > maxX || point.Y < plan.MinY || point.Y > maxY) {
			record.reportf(column, "point %g,%g is outside the plan of floor %q, which spans %g,%g to %g,%g",
				point.X, point.Y, floor.Key, plan.MinX, plan.MinY, maxX, maxY)
			return
		}
	}
}
