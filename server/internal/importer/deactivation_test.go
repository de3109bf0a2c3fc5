package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/importer"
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

func TestImport_EndsAccessOfEveryMissingUser(t *testing.T) {
	fixture := newFixture(t)
	fixture.importFiles(files{"users.csv": generateUsers(250)})
	for _, email := range []string{"user0@example.com", "user1@example.com", "user2@example.com", "user99@example.com"} {
		_, err := fixture.Accounts.StartSession(t.Context(), fixture.getUserByEmail(email))
		require.NoError(t, err)
	}

	_, err := fixture.importWithOptions(files{"users.csv": generateUsers(1)}, importer.Options{DeactivateMissing: true})

	require.NoError(t, err)
	var signedInUserIDs []string
	require.NoError(t, fixture.DB.Read(t.Context()).Model(&model.Session{}).Where("NOT revoked").Pluck("user_id", &signedInUserIDs).Error)
	assert.Equal(t, []string{fixture.getUserByEmail("user0@example.com").ID}, signedInUserIDs)
}
