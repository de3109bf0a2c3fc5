package booking

import (
	"context"

	"gorm.io/gorm"

	"alcove/server/internal/building"
	"alcove/server/internal/database"
	"alcove/server/internal/model"
	"alcove/server/internal/realtime"
)

// SetSpaceClosed closes a space, which cancels its bookings, or reopens it. A space that an import
// has retired can be neither. Repeating it changes nothing.
func (service *Service) SetSpaceClosed(ctx context.Context, actor model.Actor, spaceID string, isClosed bool) (space model.Space, err error) {
	err = service.db.Write(ctx, func(tx *gorm.DB) error {
		summary, err := building.GetLicensedSpace(tx, actor, spaceID)
		if err != nil {
			return err
		}
		if err := tx.Take(&space, "id = ?", spaceID).Error; err != nil {
			return err
		}
		if space.IsRetired() {
			return ErrSpaceNotBookable.Errorf("space %s has bookable set to no in the import", spaceID)
		}
		if space.Closed == isClosed {
			return nil
		}
		space.Closed, space.Bookable = isClosed, !isClosed
		if err := tx.Model(&space).Select("closed", "bookable").Updates(&space).Error; err != nil {
			return err
		}
		database.AfterCommit(tx, func() {
			service.hub.PublishToOrganisation(space.OrganisationID, realtime.Event{Type: realtime.EventSpacesChanged, FloorID: space.FloorID})
		})
		service.publishFloorChange(tx, summary)
		if !isClosed {
			return nil
		}
		return service.CancelSpaceBookings(tx, spaceID)
	})
	return space, err
}
