// Package photo stores the pictures that users take of spaces and departments.
package photo

import (
	"context"
	"errors"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"

	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"alcove/server/internal/apperror"
	"alcove/server/internal/clock"
	"alcove/server/internal/database"
	"alcove/server/internal/model"
	"alcove/server/internal/realtime"
)

// DirectoryName is the directory, within the data directory, that holds the files.
const DirectoryName = "photos"

// The codes with which an upload is refused.
var (
	ErrInvalid  = apperror.NewCode("photo_invalid", http.StatusUnprocessableEntity)
	ErrTooLarge = apperror.NewCode("photo_too_large", http.StatusRequestEntityTooLarge)
	ErrLimit    = apperror.NewCode("photo_limit", http.StatusConflict)
)

// Service implements the photo operations.
type Service struct {
	db        *database.DB
	clock     clock.Clock
	hub       *realtime.Hub
	directory string
	// decodedPixels bounds the memory of concurrent uploads.
	decodedPixels *semaphore.Weighted
}

// NewService returns the service.
func NewService(db *database.DB, clock clock.Clock, hub *realtime.Hub, dataDirectory string) *Service {
	return &Service{
		db: db, clock: clock, hub: hub, directory: filepath.Join(dataDirectory, DirectoryName),
		decodedPixels: semaphore.NewWeighted(maxPixelCount),
	}
}

// OpenImage opens the file of a photo. A hidden photo is found only by managers.
func (service *Service) OpenImage(ctx context.Context, actor model.Actor, photoID string) (*os.File, error) {
	photo, err := getPhoto(service.db.Read(ctx).Where("NOT hidden OR ?", actor.IsManager()), actor, photoID)
	if err != nil {
		return nil, err
	}
	file, err := os.Open(service.getPath(photo.ID))
	if errors.Is(err, fs.ErrNotExist) {
		return nil, apperror.NotFound.Errorf("photo not found")
	}
	return file, err
}

// SetHidden hides a photo from employees, or shows it again.
func (service *Service) SetHidden(ctx context.Context, actor model.Actor, photoID string, isHidden bool) (photo model.Photo, err error) {
	err = service.writeAndPublish(ctx, actor, func(tx *gorm.DB) error {
		if photo, err = getPhoto(tx, actor, photoID); err != nil {
			return err
		}
		return tx.Model(&photo).Update("hidden", isHidden).Error
	})
	return photo, err
}

// DeletePhoto deletes a photo that actor has uploaded, with its file.
func (service *Service) DeletePhoto(ctx context.Context, actor model.Actor, photoID string) error {
	err := service.writeAndPublish(ctx, actor, func(tx *gorm.DB) error {
		photo, err := getPhoto(tx, actor, photoID)
		if err != nil {
			return err
		}
		if !actor.IsUser(photo.UploaderID) {
			return apperror.Forbidden.Errorf("only its uploader can delete a photo")
		}
		return tx.Delete(&photo).Error
	})
	if err != nil {
		return err
	}
	return os.RemoveAll(service.getPath(photoID))
}

// writeAndPublish runs write in a transaction, and tells the organisation's open apps after the commit.
func (service *Service) writeAndPublish(ctx context.Context, actor model.Actor, write func(tx *gorm.DB) error) error {
	if err := service.db.Write(ctx, write); err != nil {
		return err
	}
	service.hub.PublishToOrganisation(actor.OrganisationID, realtime.Event{Type: realtime.EventPhotosChanged})
	return nil
}

func getPhoto(db *gorm.DB, actor model.Actor, photoID string) (model.Photo, error) {
	return database.GetInOrganisation[model.Photo](db, actor.OrganisationID, photoID, "photo")
}

// getPath takes the id of a stored row, never one from a request.
func (service *Service) getPath(photoID string) string {
	return filepath.Join(service.directory, photoID+".jpg")
}
