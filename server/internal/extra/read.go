package extra

import (
	"context"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/apperror"
	"alcove/server/internal/database"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

// ListServiceItems returns the items of a building that can be ordered, in the order of their import.
func (service *Service) ListServiceItems(ctx context.Context, actor model.Actor, buildingID string) ([]model.ServiceItem, error) {
	db := service.db.Read(ctx)
	if _, err := getLicensedBuilding(db, actor, buildingID); err != nil {
		return nil, err
	}
	return findServiceItems(db, buildingID)
}

// ListBuildingOrders returns the orders that are due in a building on date, or today if date is
// nil, cancelled ones included.
func (service *Service) ListBuildingOrders(ctx context.Context, actor model.Actor, buildingID string, date *time.Time) ([]model.ExtraOrder, error) {
	db, now := service.db.Read(ctx), service.clock.Now()
	building, err := getLicensedBuilding(db, actor, buildingID)
	if err != nil {
		return nil, err
	}
	day := localtime.GetDayOf(now, building.Location())
	if date != nil {
		day = localtime.NewDay(*date, building.Location())
	}
	return findOrders(db.Where("building_id = ? AND deliver_at >= ? AND deliver_at < ?", buildingID, day.Start(), day.End()), now)
}

func getOrder(query *gorm.DB, actor model.Actor, orderID string, now time.Time) (model.ExtraOrder, error) {
	orders, err := findOrders(query.Where("id = ? AND organisation_id = ?", orderID, actor.OrganisationID), now)
	if err != nil {
		return model.ExtraOrder{}, err
	}
	if len(orders) == 0 {
		return model.ExtraOrder{}, apperror.NotFound.Errorf("order not found")
	}
	return orders[0], actor.Licences.RequireSpaceType(model.SpaceRoom)
}

// findOrders returns the rows of query by delivery time. Their bookings have the effective status at now.
func findOrders(query *gorm.DB, now time.Time) ([]model.ExtraOrder, error) {
	var orders []model.ExtraOrder
	err := query.Preload("Host").Preload("Building").Preload("ServiceItem").Preload("Booking.Space").
		Order("deliver_at, id").Find(&orders).Error
	for index := range orders {
		orders[index].Booking.Status = orders[index].Booking.GetEffectiveStatus(now)
	}
	return orders, err
}

func findServiceItems(db *gorm.DB, buildingID string) (items []model.ServiceItem, err error) {
	err = db.Where("building_id = ? AND active", buildingID).Order("id").Find(&items).Error
	return items, err
}

func getLicensedBuilding(db *gorm.DB, actor model.Actor, buildingID string) (model.Building, error) {
	building, err := database.GetInOrganisation[model.Building](db, actor.OrganisationID, buildingID, "building")
	if err != nil {
		return model.Building{}, err
	}
	return building, actor.Licences.RequireSpaceType(model.SpaceRoom)
}
