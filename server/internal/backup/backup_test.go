package backup_test

import (
	"archive/zip"
	"context"
	"os"
	"path/filepath"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"alcove/server/internal/apptest"
	"alcove/server/internal/backup"
	"alcove/server/internal/database"
	"alcove/server/internal/model"
)

func createBackup(t *testing.T, fixture *apptest.Fixture) string {
	t.Helper()
	archivePath := filepath.Join(t.TempDir(), "backup.zip")
	require.NoError(t, backup.Create(t.Context(), fixture.Config.DataDirectory, archivePath))
	return archivePath
}

func restoreFixture(t *testing.T, archivePath string) *apptest.Fixture {
	t.Helper()
	dataDirectory := filepath.Join(t.TempDir(), "data")
	require.NoError(t, backup.Restore(t.Context(), dataDirectory, archivePath))
	return apptest.NewFixture(t, map[string]string{"ALCOVE_DATA_DIR": dataDirectory})
}

func writeArchive(t *testing.T, files fstest.MapFS) string {
	t.Helper()
	file, err := os.Create(filepath.Join(t.TempDir(), "backup.zip"))
	require.NoError(t, err)
	archive := zip.NewWriter(file)
	require.NoError(t, archive.AddFS(files))
	require.NoError(t, archive.Close())
	require.NoError(t, file.Close())
	return file.Name()
}

// writePhoto stores a file and then a row that names it, in the order that an upload does.
func writePhoto(ctx context.Context, fixture *apptest.Fixture) error {
	name := model.NewID() + ".jpg"
	if err := os.CopyFS(fixture.Config.DataDirectory, fstest.MapFS{"photos/" + name: {Data: []byte(name)}}); err != nil {
		return err
	}
	return fixture.DB.Write(ctx, func(tx *gorm.DB) error { return tx.Create(&model.Setting{Key: name, Value: "photo"}).Error })
}

func TestRestore_KeepsSessionsBookingsAndPlans(t *testing.T) {
	fixture := apptest.NewFixture(t)
	booking := fixture.BookRoom(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")
	token := fixture.SignIn(fixture.Employee).Token

	client := restoreFixture(t, createBackup(t, fixture)).NewClient(token)

	assert.Contains(t, client.Get("/bookings").Body.String(), booking.ID)
	assert.Contains(t, client.Get("/floors/"+fixture.Floor.ID+"/plan").Body.String(), "<svg")
}

func TestCreate_IsConsistentDuringWrites(t *testing.T) {
	fixture := apptest.NewFixture(t)
	require.NoError(t, writePhoto(t.Context(), fixture))
	writing, stopWriting := context.WithCancel(t.Context())
	var writer errgroup.Group
	writer.Go(func() (err error) {
		for err == nil && writing.Err() == nil {
			err = writePhoto(t.Context(), fixture)
		}
		return err
	})

	archivePath := createBackup(t, fixture)
	stopWriting()

	require.NoError(t, writer.Wait())
	restored := restoreFixture(t, archivePath)
	var names []string
	require.NoError(t, restored.DB.Read(t.Context()).Model(&model.Setting{}).Where("value = 'photo'").Pluck("key", &names).Error)
	require.NotEmpty(t, names)
	for _, name := range names {
		content, err := os.ReadFile(filepath.Join(restored.Config.DataDirectory, "photos", name))
		require.NoError(t, err)
		assert.Equal(t, name, string(content))
	}
}

func TestCreate_RefusesToOverwriteFile(t *testing.T) {
	dataDirectory := apptest.NewFixture(t).Config.DataDirectory

	err := backup.Create(t.Context(), dataDirectory, filepath.Join(dataDirectory, database.FileName))

	assert.ErrorContains(t, err, "already exists")
}

func TestCreate_RefusesDirectoryWithoutDatabase(t *testing.T) {
	err := backup.Create(t.Context(), t.TempDir(), filepath.Join(t.TempDir(), "backup.zip"))

	assert.ErrorContains(t, err, "has no database")
}

func TestRestore_RefusesDirectoryInUse(t *testing.T) {
	fixture := apptest.NewFixture(t)

	err := backup.Restore(t.Context(), fixture.Config.DataDirectory, createBackup(t, fixture))

	assert.ErrorContains(t, err, "must be empty")
}

func TestRestore_LeavesDirectoryEmptyAfterInvalidBackup(t *testing.T) {
	damagedPath := createBackup(t, apptest.NewFixture(t))
	content, err := os.ReadFile(damagedPath)
	require.NoError(t, err)
	// One changed byte can decompress to the same data.
	clear(content[len(content)/2:][:100])
	require.NoError(t, os.WriteFile(damagedPath, content, 0o600))

	for name, archivePath := range map[string]string{
		"damaged archive":  damagedPath,
		"no database":      writeArchive(t, fstest.MapFS{"notes.txt": {Data: []byte("text")}}),
		"invalid database": writeArchive(t, fstest.MapFS{database.FileName: {Data: []byte("not an SQLite database")}}),
	} {
		t.Run(name, func(t *testing.T) {
			dataDirectory := t.TempDir()

			require.ErrorContains(t, backup.Restore(t.Context(), dataDirectory, archivePath), "backup file")

			entries, err := os.ReadDir(dataDirectory)
			require.NoError(t, err)
			assert.Empty(t, entries)
		})
	}
}
