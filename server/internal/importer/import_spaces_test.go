package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/importer"
	"alcove/server/internal/model"
)

var retiredRoomFiles = files{"spaces.csv": spacesHeader + ",bookable\nloom,ground,room,Loom,10,20,no\n"}

// importWithManager imports the default office and returns its manager.
func (fixture fixture) importWithManager() model.Actor {
	fixture.importFiles(nil)
	user := fixture.getUserByEmail("ada@example.com")
	return model.Actor{OrganisationID: user.OrganisationID, UserID: user.ID, Role: user.Role, Licences: model.Licences{Room: true}}
}

func importClosedRoom(t *testing.T) fixture {
	t.Helper()
	fixture := newFixture(t)
	manager := fixture.importWithManager()
	_, err := fixture.Bookings.SetSpaceClosed(t.Context(), manager, fixture.getSpace("loom").ID, true)
	require.NoError(t, err)
	return fixture
}

func TestImport_CancelsBookingsOfRetiredSpaceAndNotifiesHolder(t *testing.T) {
	fixture := newFixture(t)
	holder := fixture.importWithManager()
	fixture.SignInWithPushToken(holder, "phone")
	meeting := fixture.BookRoom(holder, fixture.getSpace("loom"), "14:00", "15:00")

	fixture.importFiles(retiredRoomFiles)

	assert.Equal(t, model.BookingCancelled, fixture.GetBooking(holder, meeting.ID).Status)
	assert.Len(t, fixture.DeliverNotices(), 1)
}

func TestImport_CancelsAndSendsNothingInDryRun(t *testing.T) {
	fixture := newFixture(t)
	holder := fixture.importWithManager()
	meeting := fixture.BookRoom(holder, fixture.getSpace("loom"), "14:00", "15:00")

	_, err := fixture.importWithOptions(retiredRoomFiles, importer.Options{DryRun: true})

	require.NoError(t, err)
	assert.Equal(t, model.BookingReserved, fixture.GetBooking(holder, meeting.ID).Status)
	assert.Empty(t, fixture.DeliverNotices())
	assert.Empty(t, fixture.DeliverMail())
}

func TestImport_KeepsSpaceClosedAndWarns(t *testing.T) {
	fixture := importClosedRoom(t)

	report := fixture.importFiles(nil)

	assert.False(t, fixture.getSpace("loom").Bookable)
	assert.Empty(t, report.Changes)
	assert.Contains(t, report.String(), "space stays closed")
}

func TestImport_RetiresClosedSpace(t *testing.T) {
	fixture := importClosedRoom(t)

	fixture.importFiles(retiredRoomFiles)

	assert.True(t, fixture.getSpace("loom").IsRetired())
}
