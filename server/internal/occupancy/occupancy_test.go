package occupancy_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
)

func TestListReadings_IgnoresReadingOlderThanTenMinutes(t *testing.T) {
	fixture := apptest.NewFixture(t)
	recordReadings(t, fixture, newReading(fixture, fixture.CreateRoom(), true, "07:50"))
	require.Len(t, getOccupancy(t, fixture, ""), 1)

	fixture.Clock.Set(fixture.Clock.Now().Add(time.Second))

	assert.Empty(t, getOccupancy(t, fixture, ""))
}

func TestListReadings_FiltersByFloor(t *testing.T) {
	fixture := apptest.NewFixture(t)
	upperFloor := fixture.CreateFloor(fixture.Building, "Floor 3", 3)
	upperRoom := fixture.CreateSpace(model.SpaceRoom, "Polder", func(space *model.Space) { space.FloorID = upperFloor.ID })
	recordReadings(t, fixture, newReading(fixture, upperRoom, true, "08:00"), newReading(fixture, fixture.CreateRoom(), true, "08:00"))

	assert.Equal(t, map[string]bool{upperRoom.ID: true}, getOccupancy(t, fixture, upperFloor.ID))
}

func TestListReadings_HidesUnlicensedType(t *testing.T) {
	fixture := apptest.NewFixture(t)
	recordReadings(t, fixture, newReading(fixture, fixture.CreateRoom(), true, "08:00"))
	fixture.Employee.Licences.Room = false

	assert.Empty(t, getOccupancy(t, fixture, ""))
}

func TestListReadings_HidesOtherOrganisation(t *testing.T) {
	fixture := apptest.NewFixture(t)
	recordReadings(t, fixture, newReading(fixture, fixture.CreateRoom(), true, "08:00"))
	otherManager := fixture.CreateOtherOrganisationManager()

	readings, err := fixture.Occupancy.ListReadings(t.Context(), otherManager, "")
	_, floorErr := fixture.Occupancy.ListReadings(t.Context(), otherManager, fixture.Floor.ID)

	require.NoError(t, err)
	assert.Empty(t, readings)
	assert.ErrorIs(t, floorErr, apperror.NotFound)
}
