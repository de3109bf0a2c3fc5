package database

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
)

// FileName is the name of the database file in the data directory.
const FileName = "alcove.db"

// IsMissing reports whether Open would create a new database in dataDirectory.
func IsMissing(dataDirectory string) bool {
	return errors.Is(RequireExisting(dataDirectory), fs.ErrNotExist)
}

// RequireExisting returns an error unless dataDirectory holds a database.
func RequireExisting(dataDirectory string) error {
	if _, err := os.Stat(filepath.Join(dataDirectory, FileName)); err != nil {
		return fmt.Errorf("data directory %q has no database; check ALCOVE_DATA_DIR or run `alcove import`: %w", dataDirectory, err)
	}
	return nil
}

// createDatabaseFile creates a missing database file, for its owner only: it will hold the signing
// secret, and SQLite would make it readable by everyone.
func createDatabaseFile(dataDirectory string) error {
	if err := os.MkdirAll(dataDirectory, 0o700); err != nil {
		return err
	}
	file, err := os.OpenFile(filepath.Join(dataDirectory, FileName), os.O_CREATE|os.O_EXCL, 0o600)
	if errors.Is(err, fs.ErrExist) {
		return nil
	}
	if err != nil {
		return err
	}
	return file.Close()
}
