package building

import (
	"context"

	"gorm.io/gorm"

	"alcove/server/internal/database"
	"alcove/server/internal/model"
)

// GetLicensedSpace returns a space of the organisation of actor, if its type is licensed.
func GetLicensedSpace(db *gorm.DB, actor model.Actor, spaceID string) (model.SpaceSummary, error) {
	space, err := database.GetInOrganisation[model.SpaceSummary](db, actor.OrganisationID, spaceID, "space")
	if err != nil {
		return model.SpaceSummary{}, err
	}
	return space, actor.Licences.RequireSpaceType(space.Type)
}

// ListFloorSpaces returns the spaces of licensed types on a floor, by name.
func (service *Service) ListFloorSpaces(ctx context.Context, actor model.Actor, floor model.Floor) ([]model.Space, error) {
	var spaces []model.Space
	err := service.db.Read(ctx).
		Where("floor_id = ? AND type IN ?", floor.ID, actor.Licences.ListSpaceTypes()).
		Order("name").Find(&spaces).Error
	return spaces, err
}
