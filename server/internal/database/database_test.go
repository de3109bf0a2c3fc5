package database_test

import (
	"errors"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"alcove/server/internal/database"
)

func openDatabase(t *testing.T, dataDirectory string) *database.DB {
	t.Helper()
	db, err := database.Open(dataDirectory)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, db.Close()) })
	return db
}

func executeStatement(t *testing.T, db *database.DB, statement string, values ...any) {
	t.Helper()
	require.NoError(t, db.Write(t.Context(), func(tx *gorm.DB) error { return tx.Exec(statement, values...).Error }))
}

func TestOpen_AcceptsURLCharactersInDataDirectory(t *testing.T) {
	dataDirectory := filepath.Join(t.TempDir(), "office #1? 100%")

	openDatabase(t, dataDirectory)

	assert.FileExists(t, filepath.Join(dataDirectory, database.FileName))
}

func TestOpen_CreatesFileForOwnerOnly(t *testing.T) {
	dataDirectory := t.TempDir()

	openDatabase(t, dataDirectory)

	info, err := os.Stat(filepath.Join(dataDirectory, database.FileName))
	require.NoError(t, err)
	assert.Equal(t, os.FileMode(0o600), info.Mode().Perm())
}

func TestClose_MergesWriteAheadLog(t *testing.T) {
	dataDirectory := t.TempDir()
	db := openDatabase(t, dataDirectory)
	executeStatement(t, db, "INSERT INTO settings (key, value) VALUES (?, ?)", "key", "value")

	require.NoError(t, db.Close())

	assert.NoFileExists(t, filepath.Join(dataDirectory, database.FileName+"-wal"))
}

func TestOpen_RefusesNewerDatabase(t *testing.T) {
	dataDirectory := t.TempDir()
	executeStatement(t, openDatabase(t, dataDirectory), "INSERT INTO migrations (id) VALUES ('999_future')")

	_, err := database.Open(dataDirectory)

	assert.ErrorIs(t, err, database.ErrNewerDatabase)
}

func TestOpen_ConfiguresDurableWrites(t *testing.T) {
	db := openDatabase(t, t.TempDir())
	var actual string

	err := db.Write(t.Context(), func(tx *gorm.DB) error {
		return tx.Raw(`SELECT journal_mode || ' ' || synchronous || ' ' || foreign_keys
			FROM pragma_journal_mode, pragma_synchronous, pragma_foreign_keys`).Scan(&actual).Error
	})

	require.NoError(t, err)
	assert.Equal(t, "wal 2 1", actual)
}

func TestRead_ReturnsTimesInUTC(t *testing.T) {
	db := openDatabase(t, t.TempDir())
	executeStatement(t, db, "CREATE TABLE instants (value DATETIME)")
	executeStatement(t, db, "INSERT INTO instants VALUES (?)", time.Date(2027, 2, 9, 9, 0, 0, 0, time.FixedZone("", 9*3600)))
	var actual time.Time

	err := db.Read(t.Context()).Raw("SELECT value FROM instants").Scan(&actual).Error

	require.NoError(t, err)
	assert.Equal(t, time.Date(2027, 2, 9, 0, 0, 0, 0, time.UTC), actual)
}

func TestAfterCommit_RunsCallbackAfterCommit(t *testing.T) {
	db := openDatabase(t, t.TempDir())
	var visibleRowCount int64

	err := db.Write(t.Context(), func(tx *gorm.DB) error {
		database.AfterCommit(tx, func() { db.Read(t.Context()).Table("settings").Count(&visibleRowCount) })
		return tx.Exec("INSERT INTO settings VALUES ('key', 'value')").Error
	})

	require.NoError(t, err)
	assert.EqualValues(t, 1, visibleRowCount)
}

func TestAfterCommit_DiscardsCallbackOnRollback(t *testing.T) {
	db := openDatabase(t, t.TempDir())
	wasCalled := false

	err := db.Write(t.Context(), func(tx *gorm.DB) error {
		database.AfterCommit(tx, func() { wasCalled = true })
		return errors.New("rollback")
	})

	require.Error(t, err)
	assert.False(t, wasCalled)
}
