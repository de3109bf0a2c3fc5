package database

import (
	"embed"
	"errors"
	"fmt"
	"strings"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"
)

//go:embed migrations/*.sql
var migrationFiles embed.FS

// ErrNewerDatabase means that a later release has migrated the database.
var ErrNewerDatabase = errors.New("database was migrated by a newer release of Alcove; upgrade this binary")

func migrate(writer *gorm.DB) error {
	entries, err := migrationFiles.ReadDir("migrations")
	if err != nil {
		return err
	}
	migrations := make([]*gormigrate.Migration, len(entries))
	for index, entry := range entries {
		migrations[index] = newMigration(entry.Name())
	}

	options := &gormigrate.Options{UseTransaction: true, ValidateUnknownMigrations: true}
	err = gormigrate.New(writer, options, migrations).Migrate()
	if errors.Is(err, gormigrate.ErrUnknownPastMigration) {
		return ErrNewerDatabase
	}
	return err
}

func newMigration(fileName string) *gormigrate.Migration {
	return &gormigrate.Migration{
		ID: strings.TrimSuffix(fileName, ".sql"),
		Migrate: func(tx *gorm.DB) error {
			statements, err := migrationFiles.ReadFile("migrations/" + fileName)
			if err != nil {
				return err
			}
			if err := tx.Exec(string(statements)).Error; err != nil {
				return fmt.Errorf("apply migration %s: %w", fileName, err)
			}
			return nil
		},
	}
}
