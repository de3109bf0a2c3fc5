package demo

import (
	"context"
	"errors"
	"slices"
	"sync"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/app"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

const (
	seedInterval = time.Minute
	// seededDayCount days from today on have colleagues' bookings.
	seededDayCount  = 7
	insertBatchSize = 20
)

// Seeder adds the demo bookings of each day as the clock reaches it.
type Seeder struct {
	app       *app.App
	buildings []building
	spaces    map[string]model.Space
	employee  model.User

	mutex sync.Mutex
	// seededBatches holds the names of the batches that have been inserted.
	seededBatches map[string]bool
}

// NewSeeder prepares the users of the imported demo office.
func NewSeeder(ctx context.Context, application *app.App) (*Seeder, error) {
	var buildings []model.Building
	var spaces []model.Space
	var users []model.User
	err := application.DB.Write(ctx, func(tx *gorm.DB) error {
		// Ids ascend, so this is the order of the import files.
		query := tx.Where("organisation_id = (SELECT id FROM organisations WHERE key = ?)", organisationKey).
			Order("id").Session(&gorm.Session{})
		return errors.Join(
			tx.Exec("UPDATE users SET share_location = email NOT IN ?", hiddenLocationEmails).Error,
			query.Preload("Floors").Find(&buildings).Error,
			query.Where("bookable").Find(&spaces).Error,
			query.Find(&users).Error,
		)
	})
	if err != nil {
		return nil, err
	}

	seeder := &Seeder{
		app:           application,
		buildings:     assignColleagues(buildings, spaces, users),
		spaces:        map[string]model.Space{},
		employee:      users[slices.IndexFunc(users, func(user model.User) bool { return user.Email == EmployeeEmail })],
		seededBatches: map[string]bool{},
	}
	for _, space := range spaces {
		seeder.spaces[space.Key] = space
	}
	return seeder, nil
}

// SeedPeriodically calls Seed until ctx ends.
func (seeder *Seeder) SeedPeriodically(ctx context.Context) error {
	ticker := time.NewTicker(seedInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.C:
			if err := seeder.Seed(ctx); err != nil && ctx.Err() == nil {
				return err
			}
		}
	}
}

// Seed reports the sensors and adds the bookings that are due at the app's current time and have not been added yet.
func (seeder *Seeder) Seed(ctx context.Context) error {
	seeder.mutex.Lock()
	defer seeder.mutex.Unlock()
	if err := seeder.reportSensorReadings(ctx); err != nil {
		return err
	}
	return seeder.app.DB.Write(ctx, func(tx *gorm.DB) error {
		now := seeder.app.Clock.Now()
		if err := seeder.seedEmployee(tx, now); err != nil {
			return err
		}
		if err := seeder.seedVisitors(tx, now); err != nil {
			return err
		}
		if err := seeder.seedColleagues(tx, now); err != nil {
			return err
		}
		return seeder.seedExtras(tx, now)
	})
}

func (seeder *Seeder) seedColleagues(tx *gorm.DB, now time.Time) error {
	for _, building := range seeder.buildings {
		for offset := range seededDayCount {
			day := localtime.GetDayOf(now, building.Location()).AddDays(offset)
			if !seeder.startBatch(building.Key, day) {
				continue
			}
			if err := insertBookings(tx, building.planDay(day), now); err != nil {
				return err
			}
		}
	}
	return nil
}

// startBatch reports whether this is the first call with name and day.
func (seeder *Seeder) startBatch(name string, day localtime.Day) bool {
	key := name + " " + day.String()
	isFirstCall := !seeder.seededBatches[key]
	seeder.seededBatches[key] = true
	return isFirstCall
}
