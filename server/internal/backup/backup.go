// Package backup copies a data directory to and from a ZIP archive.
//
// The archive holds the database, which includes the floor plans and the signing secret, and the photo files.
package backup

import (
	"archive/zip"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"alcove/server/internal/database"
	"alcove/server/internal/photo"
)

// Create writes a consistent backup of dataDirectory to archivePath, which must not exist. The server may be running.
func Create(ctx context.Context, dataDirectory, archivePath string) (err error) {
	if err := database.RequireExisting(dataDirectory); err != nil {
		return err
	}
	if _, err := os.Lstat(archivePath); err == nil {
		return fmt.Errorf("backup file %q already exists", archivePath)
	}
	// The archive is renamed into place, so an interrupted backup leaves no file that looks complete.
	stagingDirectory, err := os.MkdirTemp(filepath.Dir(archivePath), ".alcove-backup-")
	if err != nil {
		return fmt.Errorf("write backup file %q: %w", archivePath, err)
	}
	defer func() { err = errors.Join(err, os.RemoveAll(stagingDirectory)) }()

	// The snapshot comes first: each photo in it already has its file, and photo files never change.
	if err := writeSnapshot(ctx, dataDirectory, filepath.Join(stagingDirectory, database.FileName)); err != nil {
		return fmt.Errorf("copy database: %w", err)
	}
	stagedPath := filepath.Join(stagingDirectory, "backup.zip")
	if err := writeArchive(ctx, stagedPath, os.DirFS(stagingDirectory), os.DirFS(dataDirectory)); err != nil {
		return fmt.Errorf("write backup file %q: %w", archivePath, err)
	}
	return os.Rename(stagedPath, archivePath)
}

func writeSnapshot(ctx context.Context, dataDirectory, snapshotPath string) error {
	db, err := database.Open(dataDirectory)
	if err != nil {
		return err
	}
	return errors.Join(db.Read(ctx).Exec("VACUUM INTO ?", snapshotPath).Error, db.Close())
}

func writeArchive(ctx context.Context, path string, snapshotFiles, dataFiles fs.FS) (err error) {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	archive := zip.NewWriter(file)
	defer func() { err = errors.Join(err, archive.Close(), file.Sync(), file.Close()) }()

	if err := addFile(archive, snapshotFiles, database.FileName, zip.Deflate); err != nil {
		return err
	}
	return fs.WalkDir(dataFiles, photo.DirectoryName, func(name string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			err = addFile(archive, dataFiles, name, zip.Store)
		}
		if errors.Is(err, fs.ErrNotExist) {
			return nil // There are no photos yet, or this one was deleted during the backup.
		}
		return errors.Join(err, ctx.Err())
	})
}

func addFile(archive *zip.Writer, files fs.FS, name string, compressionMethod uint16) error {
	file, err := files.Open(name)
	if err != nil {
		return err
	}
	defer file.Close()
	info, err := file.Stat()
	if err != nil {
		return err
	}
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: name, Method: compressionMethod, Modified: info.ModTime()})
	if err != nil {
		return err
	}
	_, err = io.Copy(entry, file)
	return err
}
