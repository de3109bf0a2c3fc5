package photo

import (
	"context"
	"errors"
	"io"
	"os"

	"gorm.io/gorm"

	"alcove/server/internal/idempotency"
	"alcove/server/internal/model"
)

const (
	// MaxUploadBytes is the limit for an uploaded file.
	MaxUploadBytes      = 15 << 20
	maxPhotosPerSubject = 30
)

// Upload describes a request to add a photo.
type Upload struct {
	Subject Subject
	// IdempotencyKey makes a repeated upload for the same subject return the first photo.
	IdempotencyKey string
}

// CheckUpload returns the error that AddPhoto would return for any file, so that a caller can
// refuse an upload before receiving it.
func (service *Service) CheckUpload(ctx context.Context, actor model.Actor, upload Upload) error {
	checksum, err := idempotency.GetChecksum(actor.UserID, upload.IdempotencyKey, upload.Subject)
	if err != nil {
		return err
	}
	_, err = checkUpload(service.db.Read(ctx), actor, upload.Subject, checksum)
	return err
}

// AddPhoto stores a JPEG file upright, without metadata and within the size limits.
func (service *Service) AddPhoto(ctx context.Context, actor model.Actor, upload Upload, file io.ReadSeeker) (model.Photo, error) {
	subject := upload.Subject
	checksum, err := idempotency.GetChecksum(actor.UserID, upload.IdempotencyKey, subject)
	if err != nil {
		return model.Photo{}, err
	}
	encoded, size, err := service.reencodeImage(ctx, file)
	if err != nil {
		return model.Photo{}, err
	}
	photo := model.Photo{
		ID: model.NewID(), OrganisationID: actor.OrganisationID, SpaceID: subject.SpaceID, DepartmentID: subject.DepartmentID,
		UploaderID: actor.UserID, Width: size.X, Height: size.Y, CreatedAt: service.clock.Now(), RequestChecksum: checksum,
	}

	// The file comes first, so that every row has one, also in a backup.
	var previous model.Photo
	if err = service.writeFile(photo.ID, encoded); err == nil {
		err = service.writeAndPublish(ctx, actor, func(tx *gorm.DB) (err error) {
			if previous, err = checkUpload(tx, actor, subject, checksum); err != nil || previous.ID != "" {
				return err
			}
			return tx.Create(&photo).Error
		})
	}
	if err != nil || previous.ID != "" {
		return previous, errors.Join(err, os.RemoveAll(service.getPath(photo.ID)))
	}
	return photo, nil
}

// checkUpload returns the photo that a request with checksum has stored, if any. The photo limit
// does not apply to such a retry.
func checkUpload(db *gorm.DB, actor model.Actor, subject Subject, checksum string) (previous model.Photo, err error) {
	if err := requireSubject(db, actor, subject); err != nil {
		return previous, err
	}
	// SQLite uses the partial index only when the query repeats its condition.
	if err := db.Where("request_checksum = ? AND request_checksum <> ''", checksum).Find(&previous).Error; err != nil || previous.ID != "" {
		return previous, err
	}
	var photoCount int64
	if err := selectVisiblePhotos(db, subject).Count(&photoCount).Error; err != nil || photoCount < maxPhotosPerSubject {
		return previous, err
	}
	return previous, ErrLimit.Errorf("a space or department can show at most %d photos", maxPhotosPerSubject)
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
