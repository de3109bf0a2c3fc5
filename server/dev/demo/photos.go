package demo

import (
	"bytes"
	"context"
	"embed"
	"errors"
	"image/jpeg"
	"os"
	"path/filepath"
	"slices"

	"gorm.io/gorm"

	"alcove/server/internal/model"
	"alcove/server/internal/photo"
)

// photoFiles are drawings made for this project.
//
//go:embed photos
var photoFiles embed.FS

const (
	minBoardroomCapacity   = 8
	minMeetingRoomCapacity = 6
)

// SeedPhotos gives each department and room its pictures. It bypasses the photo service, whose
// re-encoding would delay the start.
func (seeder *Seeder) SeedPhotos(ctx context.Context) error {
	return seeder.app.DB.Write(ctx, func(tx *gorm.DB) error {
		var departments []model.Department
		var rooms []model.Space
		query := tx.Where("organisation_id = ?", seeder.employee.OrganisationID).Order("id DESC").Session(&gorm.Session{})
		if err := errors.Join(query.Find(&departments).Error, query.Find(&rooms, "type = ?", model.SpaceRoom).Error); err != nil {
			return err
		}
		for _, department := range departments {
			if err := seeder.insertPhotos(tx, photo.Subject{DepartmentID: &department.ID}, "desks", "lounge"); err != nil {
				return err
			}
		}
		for _, room := range rooms {
			if err := seeder.insertPhotos(tx, photo.Subject{SpaceID: &room.ID}, choosePictures(room)...); err != nil {
				return err
			}
		}
		return nil
	})
}

func choosePictures(room model.Space) []string {
	switch {
	case !slices.Contains(room.Equipment, "screen") && slices.Contains(room.Equipment, "whiteboard"):
		return []string{"workshop-room"}
	case room.Capacity >= minBoardroomCapacity:
		return []string{"boardroom", "workshop-room", "lounge"}
	case room.Capacity >= minMeetingRoomCapacity:
		return []string{"meeting-room", "lounge"}
	default:
		return []string{"meeting-room"}
	}
}

// insertPhotos adds the pictures so that the app, which shows the newest first, keeps their order.
func (seeder *Seeder) insertPhotos(tx *gorm.DB, subject photo.Subject, pictureNames ...string) error {
	directory := filepath.Join(seeder.app.Config.DataDirectory, photo.DirectoryName)
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return err
	}
	for _, name := range slices.Backward(pictureNames) {
		content, err := photoFiles.ReadFile("photos/" + name + ".jpg")
		if err != nil {
			return err
		}
		header, err := jpeg.DecodeConfig(bytes.NewReader(content))
		if err != nil {
			return err
		}
		row := model.Photo{
			ID: model.NewID(), OrganisationID: seeder.employee.OrganisationID, SpaceID: subject.SpaceID, DepartmentID: subject.DepartmentID,
			UploaderID: seeder.employee.ID, Width: header.Width, Height: header.Height, CreatedAt: seeder.app.Clock.Now(),
		}
		if err := errors.Join(os.WriteFile(filepath.Join(directory, row.ID+".jpg"), content, 0o600), tx.Create(&row).Error); err != nil {
			return err
		}
	}
	return nil
}
