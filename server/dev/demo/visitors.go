package demo

import (
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
	"alcove/server/internal/visitor"
)

// employeeVisitorsBySpaceKey holds the visitors of the employee's meetings today.
var employeeVisitorsBySpaceKey = map[string][]visitor.Input{
	"fjord": {{Contact: model.Contact{Name: "Jonas Berg", Company: "Nordlys", Email: "jonas@nordlys.example"}}},
	"dune": {
		{Contact: model.Contact{Name: "Sofia Marin", Company: "Marin & Kral", Email: "sofia@marinkral.example"}},
		{Contact: model.Contact{Name: "Tomas Kral", Company: "Marin & Kral"}},
	},
}

// seedVisitors needs the employee's meetings of today, so it runs after seedEmployee.
func (seeder *Seeder) seedVisitors(tx *gorm.DB, now time.Time) error {
	building := seeder.buildings[0]
	if !seeder.startBatch("visitors", localtime.GetDayOf(now, building.Location())) {
		return nil
	}
	for spaceKey, inputs := range employeeVisitorsBySpaceKey {
		var meetings []model.Booking
		err := tx.InnerJoins("Space").
			Where("space_id = ? AND user_id = ? AND starts_at > ?", seeder.spaces[spaceKey].ID, seeder.employee.ID, now).
			Order("starts_at").Limit(1).Find(&meetings).Error
		if err != nil {
			return err
		}
		for _, meeting := range meetings {
			if err := seeder.app.Visitors.AddBookingVisitors(tx, meeting, inputs, now); err != nil {
				return err
			}
		}
	}
	return insertArrivedVisitors(tx, building, now)
}

// insertArrivedVisitors bypasses the visitor service, which records an arrival only at the current time.
func insertArrivedVisitors(tx *gorm.DB, building building, now time.Time) error {
	newVisitor := func(hostIndex int, contact model.Contact, arrivedAt time.Time) model.Visitor {
		return model.Visitor{
			ID:             model.NewID(),
			OrganisationID: building.OrganisationID,
			BuildingID:     building.ID,
			HostID:         building.colleagues[hostIndex].ID,
			Contact:        contact,
			ExpectedAt:     arrivedAt.Truncate(startTimeStep),
			Status:         model.VisitorArrived,
			ArrivedAt:      &arrivedAt,
		}
	}
	onSite := newVisitor(1, model.Contact{Name: "Leila Haddad", Company: "Cedar Legal"}, now.Add(-58*time.Minute))
	departed := newVisitor(2, model.Contact{Name: "Piet Vos", Company: "Vos Installaties"}, now.Add(-110*time.Minute))
	departed.Status, departed.LeftAt = model.VisitorLeft, new(now.Add(-40*time.Minute))
	return tx.Create([]model.Visitor{onSite, departed}).Error
}
