package building

import (
	"context"

	"gorm.io/gorm"

	"alcove/server/internal/apperror"
	"alcove/server/internal/database"
	"alcove/server/internal/model"
)

// SpaceSummaryColumns selects from space_summaries AS space, in the order of ListSpaceSummaryFields.
const SpaceSummaryColumns = `space.id, space.type, space.name, space.capacity, space.bookable, coalesce(space.department_name, ''),
	space.floor_id, space.floor_name, space.building_id, space.building_name, space.timezone`

// ListSpaceSummaryFields returns the destinations of SpaceSummaryColumns.
func ListSpaceSummaryFields(space *model.SpaceSummary) []any {
	return []any{
		&space.ID, &space.Type, &space.Name, &space.Capacity, &space.Bookable, &space.DepartmentName,
		&space.FloorID, &space.FloorName, &space.BuildingID, &space.BuildingName, &space.Timezone,
	}
}

// GetLicensedSpace returns a space of the organisation of actor, if its type is licensed.
func GetLicensedSpace(db *gorm.DB, actor model.Actor, spaceID string) (model.SpaceSummary, error) {
	query := db.Raw("SELECT "+SpaceSummaryColumns+" FROM space_summaries AS space WHERE id = ? AND organisation_id = ?",
		spaceID, actor.OrganisationID)
	spaces, err := database.ScanRows(query, ListSpaceSummaryFields)
	if err != nil {
		return model.SpaceSummary{}, err
	}
	if len(spaces) == 0 {
		return model.SpaceSummary{}, apperror.NotFound.Errorf("space not found")
	}
	space := spaces[0]
	space.OrganisationID = actor.OrganisationID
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
