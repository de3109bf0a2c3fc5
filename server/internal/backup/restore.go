package backup

import (
	"archive/zip"
	"context"
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"alcove/server/internal/database"
	"alcove/server/internal/photo"
)

// Restore fills dataDirectory, which must be empty or absent, from the backup at archivePath.
// A damaged backup leaves dataDirectory empty.
func Restore(ctx context.Context, dataDirectory, archivePath string) (err error) {
	archive, err := zip.OpenReader(archivePath)
	if err != nil {
		return fmt.Errorf("read backup file %q: %w", archivePath, err)
	}
	defer archive.Close()
	if info, err := fs.Stat(archive, database.FileName); err != nil || info.Size() == 0 {
		return fmt.Errorf("backup file %q does not contain %s", archivePath, database.FileName)
	}
	if err := createEmptyDirectory(dataDirectory); err != nil {
		return err
	}

	// The data directory can be a mount point, so the files are staged inside it.
	stagingDirectory, err := os.MkdirTemp(dataDirectory, ".alcove-restore-")
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(stagingDirectory)) }()
	if err := os.CopyFS(stagingDirectory, archive); err != nil {
		return fmt.Errorf("extract backup file %q: %w", archivePath, err)
	}
	if err := verifyDatabase(ctx, stagingDirectory); err != nil {
		return fmt.Errorf("verify backup file %q: %w", archivePath, err)
	}

	for _, name := range []string{photo.DirectoryName, database.FileName} {
		err := os.Rename(filepath.Join(stagingDirectory, name), filepath.Join(dataDirectory, name))
		if err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	// The directory may have existed with wider permissions, and it now holds the signing secret.
	return os.Chmod(filepath.Join(dataDirectory, database.FileName), 0o600)
}

func createEmptyDirectory(directory string) error {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return err
	}
	entries, err := os.ReadDir(directory)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		if entry.Name() != "lost+found" { // A newly formatted volume has this directory.
			return fmt.Errorf("data directory %q must be empty, but contains %q", directory, entry.Name())
		}
	}
	return nil
}

// verifyDatabase also migrates the database, and refuses one from a newer release.
// Closing it merges the write-ahead log into the database file.
func verifyDatabase(ctx context.Context, directory string) (err error) {
	db, err := database.Open(directory)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, db.Close()) }()

	var result string
	if err := db.Read(ctx).Raw("PRAGMA quick_check(1)").Scan(&result).Error; err != nil {
		return err
	}
	if result != "ok" {
		return fmt.Errorf("database is corrupt: %s", result)
	}
	return nil
}
