package building

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"alcove/server/internal/database"
	"alcove/server/internal/model"
	"alcove/server/internal/search"
)

const maxSearchResultCount = 50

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

// SearchSpaces returns the spaces of licensed types whose name contains text. Names that
// start with text come first.
func (service *Service) SearchSpaces(ctx context.Context, actor model.Actor, text string) ([]model.SpaceSummary, error) {
	text = search.NormalizeText(text)
	if text == "" {
		return nil, nil
	}
	var spaces []model.SpaceSummary
	err := service.db.Read(ctx).
		Where("organisation_id = ? AND instr(search_name, ?) AND type IN ?",
			actor.OrganisationID, text, actor.Licences.ListSpaceTypes()).
		Order(clause.OrderBy{Expression: gorm.Expr("instr(search_name, ?) > 1, search_name", text)}).
		Limit(maxSearchResultCount).Find(&spaces).Error
	return spaces, err
}
