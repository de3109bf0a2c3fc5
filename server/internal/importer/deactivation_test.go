package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"alcove/server/internal/model"
)

func TestImport_CancelsBookingsOfDeactivatedUser(t *testing.T) {
	fixture := newFixture(t)
	fixture.importFiles(files{"users.csv": "email,display_name\nkim@example.org,Kim"})
	kim := fixture.getUserByEmail("kim@example.org")
	actor := model.Actor{OrganisationID: kim.OrganisationID, UserID: kim.ID, Licences: model.Licences{Room: true}}
	booking := fixture.BookRoom(actor, fixture.getSpace("loom"), "14:00", "15:00")

	fixture.importFiles(files{"users.csv": "email,display_name,active\nkim@example.org,Kim,no"})

	assert.Equal(t, model.BookingCancelled, fixture.GetBooking(actor, booking.ID).Status)
}
