package booking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
)

func createSpaceAt(fixture *apptest.Fixture, spaceType model.SpaceType, name string, x, y float64) model.Space {
	return fixture.CreateSpace(spaceType, name, func(space *model.Space) { space.X, space.Y = x, y })
}

// describeLockers returns "name: status" for each locker that the fixture's employee sees.
func describeLockers(t *testing.T, fixture *apptest.Fixture, nearBookingID string) (descriptions []string) {
	t.Helper()
	list, err := fixture.Bookings.ListLockers(t.Context(), fixture.Employee, fixture.Floor.ID, nearBookingID)
	require.NoError(t, err)
	for _, locker := range list.Lockers {
		descriptions = append(descriptions, locker.Name+": "+string(locker.Status))
	}
	return descriptions
}

func TestListLockers_SortsByDistanceFromCurrentBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	createSpaceAt(fixture, model.SpaceLocker, "A", 0, 0)
	createSpaceAt(fixture, model.SpaceLocker, "B", 100, 130)
	createSpaceAt(fixture, model.SpaceLocker, "C", 120, 120)
	fixture.BookRoom(fixture.Employee, createSpaceAt(fixture, model.SpaceRoom, "Fjord", 0, 0), "14:00", "15:00")
	fixture.BookDay(fixture.Employee, createSpaceAt(fixture, model.SpaceDesk, "Desk", 100, 100), apptest.Today)

	assert.Equal(t, []string{"C: free", "B: free", "A: free"}, describeLockers(t, fixture, ""))
}

func TestListLockers_SortsByNameWithoutBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	createSpaceAt(fixture, model.SpaceLocker, "Locker 10", 0, 0)
	createSpaceAt(fixture, model.SpaceLocker, "Locker 9", 50, 50)

	assert.Equal(t, []string{"Locker 9: free", "Locker 10: free"}, describeLockers(t, fixture, ""))
}

func TestListLockers_ReportsAvailability(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.BookDay(fixture.Employee, fixture.CreateSpace(model.SpaceLocker, "A"), apptest.Today)
	fixture.BookDay(fixture.Manager, fixture.CreateSpace(model.SpaceLocker, "B"), apptest.Today)
	fixture.BookDay(fixture.Manager, fixture.CreateSpace(model.SpaceLocker, "C"), "2027-02-10")
	fixture.CreateSpace(model.SpaceLocker, "D", func(space *model.Space) { space.Bookable = false })

	assert.Equal(t, []string{"A: mine", "B: booked", "C: free"}, describeLockers(t, fixture, ""))
}

func TestListLockers_UsesDayOfNearBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.BookDay(fixture.Manager, fixture.CreateSpace(model.SpaceLocker, "A"), apptest.Today)
	fixture.BookDay(fixture.Manager, fixture.CreateSpace(model.SpaceLocker, "B"), "2027-02-10")
	deskBooking := fixture.BookDay(fixture.Employee, fixture.CreateDesk(), "2027-02-10")

	assert.Equal(t, []string{"A: free", "B: booked"}, describeLockers(t, fixture, deskBooking.ID))
}

func TestListLockers_HidesBookingOfOtherUser(t *testing.T) {
	fixture := apptest.NewFixture(t)
	other := fixture.BookDay(fixture.Manager, fixture.CreateDesk(), apptest.Today)

	_, err := fixture.Bookings.ListLockers(t.Context(), fixture.Employee, fixture.Floor.ID, other.ID)

	assert.ErrorIs(t, err, apperror.NotFound)
}

func TestListLockers_HidesFloorOfOtherOrganisation(t *testing.T) {
	fixture := apptest.NewFixture(t)

	_, err := fixture.Bookings.ListLockers(t.Context(), fixture.Employee, fixture.CreateOffice().Floor.ID, "")

	assert.ErrorIs(t, err, apperror.NotFound)
}

func TestListLockers_RequiresDeskLicence(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.Employee.Licences.Desk = false

	_, err := fixture.Bookings.ListLockers(t.Context(), fixture.Employee, fixture.Floor.ID, "")

	assert.ErrorIs(t, err, apperror.LicenceRequired)
}
