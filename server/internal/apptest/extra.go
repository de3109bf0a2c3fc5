package apptest

import (
	"alcove/server/internal/extra"
	"alcove/server/internal/model"
)

// CreateServiceItem adds Coffee to the catalogue of building.
func (fixture *Fixture) CreateServiceItem(building model.Building) model.ServiceItem {
	fixture.t.Helper()
	item := model.ServiceItem{
		ID: model.NewID(), BuildingID: building.ID, Key: model.NewID(), Kind: model.ServiceCatering, Name: "Coffee", Unit: "cup", Active: true,
	}
	fixture.InsertRows(&item)
	return item
}

// NewExtraInput returns the input for 6 coffees at the default time.
func (fixture *Fixture) NewExtraInput() extra.Input {
	fixture.t.Helper()
	return extra.Input{ServiceItemID: fixture.CreateServiceItem(fixture.Building).ID, Quantity: 6}
}

// BookRoomWithExtra books a new room for the fixture's employee, with 6 coffees at deliverAt, and returns the order.
func (fixture *Fixture) BookRoomWithExtra(start, end, deliverAt string) model.ExtraOrder {
	fixture.t.Helper()
	input := fixture.NewRoomInput(fixture.CreateRoom(), start, end)
	input.Extras = []extra.Input{fixture.NewExtraInput()}
	input.Extras[0].DeliverAt = new(fixture.ParseTime(deliverAt))
	return fixture.CreateBooking(fixture.Employee, input).Extras[0]
}
