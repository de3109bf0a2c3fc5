// Package building reads buildings, floors, plans and spaces.
package building

import (
	"context"

	"gorm.io/gorm"

	"alcove/server/internal/database"
	"alcove/server/internal/model"
)

// Service implements the building operations.
type Service struct {
	db *database.DB
}

// NewService returns the service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// ListBuildings returns the buildings of the organisation with their floors and departments.
func (service *Service) ListBuildings(ctx context.Context, actor model.Actor) ([]model.Building, error) {
	var buildings []model.Building
	err := service.db.Read(ctx).
		Preload("Floors", func(query *gorm.DB) *gorm.DB { return query.Order("level, name") }).
		Preload("Floors.Departments", func(query *gorm.DB) *gorm.DB { return query.Order("name") }).
		Where("organisation_id = ?", actor.OrganisationID).Order("name").Find(&buildings).Error
	return buildings, err
}

// GetFloor returns a floor of the organisation.
func (service *Service) GetFloor(ctx context.Context, actor model.Actor, floorID string) (model.Floor, error) {
	return GetFloor(service.db.Read(ctx), actor, floorID)
}

// GetFloor returns a floor of the organisation of actor.
func GetFloor(db *gorm.DB, actor model.Actor, floorID string) (model.Floor, error) {
	return database.GetInOrganisation[model.Floor](db, actor.OrganisationID, floorID, "floor")
}

// GetFloorPlan returns the plan of a floor of the organisation.
func (service *Service) GetFloorPlan(ctx context.Context, actor model.Actor, floorID string) (model.FloorPlan, error) {
	if _, err := service.GetFloor(ctx, actor, floorID); err != nil {
		return model.FloorPlan{}, err
	}
	return database.GetOne[model.FloorPlan](service.db.Read(ctx).Where("floor_id = ?", floorID), "floor plan")
}
