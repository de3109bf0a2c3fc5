package photo

import (
	"context"

	"gorm.io/gorm"

	"alcove/server/internal/building"
	"alcove/server/internal/database"
	"alcove/server/internal/model"
)

const recentPhotoCount = 100

// Subject is what a photo shows. Exactly one of its fields is set.
type Subject struct {
	SpaceID      *string
	DepartmentID *string
}

// RecentPhoto is a photo with the names that a manager needs to review it.
type RecentPhoto struct {
	model.Photo
	SubjectName  string
	FloorName    string
	BuildingName string
	UploaderName string
}

// ListPhotos returns the photos of subject that are not hidden, newest first.
func (service *Service) ListPhotos(ctx context.Context, actor model.Actor, subject Subject) ([]model.Photo, error) {
	db := service.db.Read(ctx)
	if err := requireSubject(db, actor, subject); err != nil {
		return nil, err
	}
	var photos []model.Photo
	err := selectVisiblePhotos(db, subject).Order("id DESC").Find(&photos).Error
	return photos, err
}

// ListRecentPhotos returns the newest photos of the organisation, hidden ones included.
// A beforeID that is not empty continues the list after that photo.
func (service *Service) ListRecentPhotos(ctx context.Context, actor model.Actor, beforeID string) ([]RecentPhoto, error) {
	query := service.db.Read(ctx).Table("photos").
		Select(`photos.*, coalesce(spaces.name, departments.name) AS subject_name, floors.name AS floor_name,
			buildings.name AS building_name, users.display_name AS uploader_name`).
		Joins(`LEFT JOIN spaces ON spaces.id = photos.space_id
			LEFT JOIN departments ON departments.id = photos.department_id
			LEFT JOIN floors ON floors.id = coalesce(spaces.floor_id, departments.floor_id)
			LEFT JOIN buildings ON buildings.id = floors.building_id
			LEFT JOIN users ON users.id = photos.uploader_id`).
		Where("photos.organisation_id = ?", actor.OrganisationID)
	if beforeID != "" {
		query = query.Where("photos.id < ?", beforeID)
	}
	var photos []RecentPhoto
	err := query.Order("photos.id DESC").Limit(recentPhotoCount).Find(&photos).Error
	return photos, err
}

func requireSubject(db *gorm.DB, actor model.Actor, subject Subject) (err error) {
	if subject.SpaceID != nil {
		_, err = building.GetLicensedSpace(db, actor, *subject.SpaceID)
	} else {
		_, err = database.GetInOrganisation[model.Department](db, actor.OrganisationID, *subject.DepartmentID, "department")
	}
	return err
}

func selectVisiblePhotos(db *gorm.DB, subject Subject) *gorm.DB {
	return db.Model(&model.Photo{}).Where(model.Photo{SpaceID: subject.SpaceID, DepartmentID: subject.DepartmentID}).Where("NOT hidden")
}
