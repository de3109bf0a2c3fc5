package suggestion

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"alcove/server/internal/building"
	"alcove/server/internal/model"
)

// ListFavourites returns the starred spaces of actor that have a licensed type, by name.
func (service *Service) ListFavourites(ctx context.Context, actor model.Actor) ([]model.SpaceSummary, error) {
	var spaces []model.SpaceSummary
	err := selectFavourites(service.db.Read(ctx), actor).Where("type IN ?", actor.Licences.ListSpaceTypes()).Find(&spaces).Error
	return spaces, err
}

// SetFavourite stars or unstars a space for actor. Repeating it changes nothing.
func (service *Service) SetFavourite(ctx context.Context, actor model.Actor, spaceID string, isFavourite bool) error {
	return service.db.Write(ctx, func(tx *gorm.DB) error {
		if _, err := building.GetLicensedSpace(tx, actor, spaceID); err != nil {
			return err
		}
		favourite := model.Favourite{UserID: actor.UserID, SpaceID: spaceID}
		if isFavourite {
			return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&favourite).Error
		}
		return tx.Delete(&favourite).Error
	})
}

func selectFavourites(db *gorm.DB, actor model.Actor) *gorm.DB {
	return db.Model(&model.SpaceSummary{}).
		Where("id IN (SELECT space_id FROM favourites WHERE user_id = ?)", actor.UserID).Order("name")
}
