package photo

import (
	"context"
	"errors"
	"io"
	"os"

	"gorm.io/gorm"

	"alcove/server/internal/model"
)

const (
	// MaxUploadBytes is the limit for an uploaded file.
	MaxUploadBytes      = 15 << 20
	maxPhotosPerSubject = 30
)

// CheckUpload returns the error that AddPhoto would return for any file, so that a caller can
// refuse an upload before receiving it.
func (service *Service) CheckUpload(ctx context.Context, actor model.Actor, subject Subject) error {
	return checkUpload(service.db.Read(ctx), actor, subject)
}

// AddPhoto stores a JPEG file upright, without metadata and within the size limits.
func (service *Service) AddPhoto(ctx context.Context, actor model.Actor, subject Subject, file io.ReadSeeker) (model.Photo, error) {
	encoded, size, err := service.reencodeImage(ctx, file)
	if err != nil {
		return model.Photo{}, err
	}
	photo := model.Photo{
		ID: model.NewID(), OrganisationID: actor.OrganisationID, SpaceID: subject.SpaceID, DepartmentID: subject.DepartmentID,
		UploaderID: actor.UserID, Width: size.X, Height: size.Y, CreatedAt: service.clock.Now(),
	}

	// The file comes first, so that every row has one, also in a backup.
	if err = service.writeFile(photo.ID, encoded); err == nil {
		err = service.db.Write(ctx, func(tx *gorm.DB) error {
			if err := checkUpload(tx, actor, subject); err != nil {
				return err
			}
			return tx.Create(&photo).Error
		})
	}
	if err != nil {
		return model.Photo{}, errors.Join(err, os.RemoveAll(service.getPath(photo.ID)))
	}
	return photo, nil
}

func checkUpload(db *gorm.DB, actor model.Actor, subject Subject) error {
	if err := requireSubject(db, actor, subject); err != nil {
		return err
	}
	var photoCount int64
	if err := selectVisiblePhotos(db, subject).Count(&photoCount).Error; err != nil || photoCount < maxPhotosPerSubject {
		return err
	}
	return ErrLimit.Errorf("a space or department can show at most %d photos", maxPhotosPerSubject)
}

func (service *Service) writeFile(photoID string, content []byte) error {
	if err := os.MkdirAll(service.directory, 0o700); err != nil {
		return err
	}
	file, err := os.OpenFile(service.getPath(photoID), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}
