package database_test

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"alcove/server/internal/database"
)

func insertSetting(tx *gorm.DB, key string) error {
	return tx.Exec("INSERT INTO settings VALUES (?, '')", key).Error
}

// rollBackTransaction makes SQLite end the whole transaction, as an I/O error can.
func rollBackTransaction(tx *gorm.DB) error {
	return tx.Exec("INSERT OR ROLLBACK INTO settings VALUES (NULL, NULL)").Error
}

func hasSetting(t *testing.T, db *database.DB, key string) bool {
	t.Helper()
	isStored, err := database.HasRows(db.Read(t.Context()).Table("settings").Where("key = ?", key))
	assert.NoError(t, err)
	return isStored
}

// assertStoredExactlyWhenAcknowledged runs 200 concurrent writes, of which every tenth ends with fail.
func assertStoredExactlyWhenAcknowledged(t *testing.T, fail func(tx *gorm.DB) error) (acknowledgedCount int) {
	t.Helper()
	db := openDatabase(t, t.TempDir())
	var mutex sync.Mutex
	var writes sync.WaitGroup
	for index := range 200 {
		writes.Go(func() {
			key := fmt.Sprint(index)
			err := db.Write(t.Context(), func(tx *gorm.DB) error {
				if err := insertSetting(tx, key); err != nil || index%10 != 0 {
					return err
				}
				return fail(tx)
			})

			assert.Equal(t, err == nil, hasSetting(t, db, key))
			mutex.Lock()
			defer mutex.Unlock()
			if err == nil {
				acknowledgedCount++
			}
		})
	}
	writes.Wait()
	return acknowledgedCount
}

func TestWrite_KeepsConcurrentWritesWhenOneFails(t *testing.T) {
	acknowledgedCount := assertStoredExactlyWhenAcknowledged(t, func(*gorm.DB) error { return errors.New("refused") })

	assert.Equal(t, 180, acknowledgedCount)
}

func TestWrite_AcknowledgesNothingThatSQLiteRolledBack(t *testing.T) {
	assertStoredExactlyWhenAcknowledged(t, rollBackTransaction)
}

func TestWrite_DiscardsChangesAfterPanic(t *testing.T) {
	db := openDatabase(t, t.TempDir())

	require.Panics(t, func() {
		_ = db.Write(t.Context(), func(tx *gorm.DB) error { panic(insertSetting(tx, "before")) })
	})

	executeStatement(t, db, "INSERT INTO settings VALUES ('after', '')")
	assert.False(t, hasSetting(t, db, "before"))
}

func TestWrite_DiscardsChangesWhenContextEnds(t *testing.T) {
	db := openDatabase(t, t.TempDir())
	ctx, cancel := context.WithCancel(t.Context())

	err := db.Write(ctx, func(tx *gorm.DB) error {
		cancel()
		return insertSetting(tx, "key")
	})

	assert.ErrorIs(t, err, context.Canceled)
	assert.False(t, hasSetting(t, db, "key"))
}

func TestWrite_SkipsBodyWhenContextHasEnded(t *testing.T) {
	db := openDatabase(t, t.TempDir())
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	err := db.Write(ctx, func(*gorm.DB) error { return errors.New("body ran") })

	assert.ErrorIs(t, err, context.Canceled)
}

func TestRunInSavepoint_StoresNothingAfterSQLiteRolledBack(t *testing.T) {
	db := openDatabase(t, t.TempDir())

	err := db.Write(t.Context(), func(tx *gorm.DB) error {
		assert.Error(t, database.RunInSavepoint(tx, rollBackTransaction))
		return database.RunInSavepoint(tx, func(tx *gorm.DB) error { return insertSetting(tx, "key") })
	})

	assert.Error(t, err)
	assert.False(t, hasSetting(t, db, "key"))
}

func TestWrite_RunsNoCallbackWhenCommitFails(t *testing.T) {
	db := openDatabase(t, t.TempDir())

	err := db.Write(t.Context(), func(tx *gorm.DB) error {
		database.AfterCommit(tx, func() { t.Error("callback ran") })
		require.NoError(t, tx.Exec("PRAGMA defer_foreign_keys = 1").Error)
		require.NoError(t, tx.Exec("INSERT INTO favourites (user_id, space_id) VALUES ('unknown', 'unknown')").Error)
		return insertSetting(tx, "before")
	})

	assert.ErrorContains(t, err, "FOREIGN KEY")
	executeStatement(t, db, "INSERT INTO settings VALUES ('after', '')")
	assert.False(t, hasSetting(t, db, "before"))
}
