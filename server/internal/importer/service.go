package importer

import (
	"context"
	"slices"

	"gorm.io/gorm"

	"alcove/server/internal/booking"
	"alcove/server/internal/clock"
	"alcove/server/internal/database"
	"alcove/server/internal/offboarding"
)

// enlargePageCache allows 128 MB. With SQLite's 2 MB, a large import writes and rereads each page many times.
const enlargePageCache = "PRAGMA cache_size = -131072"

// Service writes offices to the database.
type Service struct {
	db          *database.DB
	clock       clock.Clock
	bookings    *booking.Service
	offboarding *offboarding.Service
}

// NewService returns a Service on db.
func NewService(db *database.DB, clock clock.Clock, bookings *booking.Service, offboarding *offboarding.Service) *Service {
	return &Service{db: db, clock: clock, bookings: bookings, offboarding: offboarding}
}

// Options control an import.
type Options struct {
	// DryRun reports the changes and rolls them back.
	DryRun bool
	// DeactivateMissing deactivates the active users that users.csv does not list.
	DeactivateMissing bool
	// OnProgress, if set, is called after each batch with the rows of one kind that are written and to be written.
	OnProgress func(kind string, writtenCount, totalCount int)
}

// importRun is the state of one import transaction.
type importRun struct {
	*Service
	tx       *gorm.DB
	options  Options
	report   Report
	problems problemList

	// The ids of the rows imported so far, by key.
	organisationID string
	buildingIDs    map[string]string
	floorIDs       map[string]string
	departmentIDs  map[string]string
}

// Import creates or updates the organisation of office, which Read must have returned without an error.
// It writes all of it or nothing, and deletes nothing. Conflicts with stored rows give a *ValidationError.
func (service *Service) Import(ctx context.Context, office Office, options Options) (Report, error) {
	if options.OnProgress == nil {
		options.OnProgress = func(string, int, int) {}
	}
	run := &importRun{
		Service:       service,
		options:       options,
		report:        Report{Warnings: slices.Clone(office.warnings)},
		buildingIDs:   map[string]string{},
		floorIDs:      map[string]string{},
		departmentIDs: map[string]string{},
	}
	err := service.db.WriteUnlessDryRun(ctx, options.DryRun, func(tx *gorm.DB) error {
		run.tx = tx
		if err := tx.Exec(enlargePageCache).Error; err != nil {
			return err
		}
		return run.importOffice(office)
	})
	if err != nil {
		return Report{}, err
	}
	return run.report, nil
}

func (run *importRun) importOffice(office Office) error {
	if err := run.importOrganisation(office.organisation); err != nil {
		return err
	}
	if err := run.importBuildings(office.buildings); err != nil {
		return err
	}
	for _, building := range office.buildings {
		if err := run.importServiceItems(building); err != nil {
			return err
		}
	}
	if err := run.importFloors(office.buildings); err != nil {
		return err
	}
	for _, floor := range office.listFloors() {
		if err := run.importDepartments(floor); err != nil {
			return err
		}
	}
	if err := run.importSpaces(office.spaces); err != nil {
		return err
	}
	if err := run.importUsers(office.users); err != nil {
		return err
	}
	if err := run.validateRelocations(); err != nil {
		return err
	}
	return run.problems.toError()
}

func (run *importRun) selectInOrganisation() *gorm.DB {
	return run.tx.Where("organisation_id = ?", run.organisationID)
}
