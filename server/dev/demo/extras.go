package demo

import (
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

type demoOrder struct {
	itemKey  string
	quantity int
	status   model.ExtraStatus
}

// employeeOrders belong to each of the employee's meetings.
var employeeOrders = []demoOrder{{"coffee", 6, model.ExtraRequested}, {"water", 4, model.ExtraConfirmed}}

// colleagueOrders go to the colleagues' next meetings, one each.
var colleagueOrders = []demoOrder{
	{"coffee", 10, model.ExtraConfirmed},
	{"fruit", 2, model.ExtraCancelled},
	{"sandwich-lunch", 8, model.ExtraRequested},
	{"projector", 1, model.ExtraRequested},
	{"tea", 4, model.ExtraConfirmed},
}

// seedExtras needs today's meetings, so it runs last. It bypasses the extra service, which would
// fill the dev mailbox with orders.
func (seeder *Seeder) seedExtras(tx *gorm.DB, now time.Time) error {
	building := seeder.buildings[0]
	today := localtime.GetDayOf(now, building.Location())
	if !seeder.startBatch("extras", today) {
		return nil
	}
	var meetings []model.Booking
	err := tx.InnerJoins("Space").
		Where("Space.building_id = ? AND Space.type = ? AND user_id IS NOT NULL AND status = ?", building.ID, model.SpaceRoom, model.BookingReserved).
		Where("starts_at > ? AND starts_at < ?", now, today.End()).Order("starts_at, Space.name").Find(&meetings).Error
	if err != nil {
		return err
	}

	remainingOrders := colleagueOrders
	for _, meeting := range meetings {
		orders := employeeOrders
		if meeting.UserID != seeder.employee.ID {
			orders = remainingOrders[:min(1, len(remainingOrders))]
			remainingOrders = remainingOrders[len(orders):]
		}
		for _, order := range orders {
			if err := insertOrder(tx, meeting, order); err != nil {
				return err
			}
		}
	}
	return nil
}

func insertOrder(tx *gorm.DB, meeting model.Booking, order demoOrder) error {
	var item model.ServiceItem
	if err := tx.Take(&item, "building_id = ? AND key = ?", meeting.Space.BuildingID, order.itemKey).Error; err != nil {
		return err
	}
	return tx.Create(&model.ExtraOrder{
		ID: model.NewID(), OrganisationID: meeting.OrganisationID, BuildingID: item.BuildingID, HostID: meeting.UserID,
		BookingID: meeting.ID, ServiceItemID: item.ID, Quantity: order.quantity, DeliverAt: meeting.StartsAt,
		Status: order.status, CancelledLate: order.status == model.ExtraCancelled, Version: 1,
	}).Error
}
