package occupancy_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
	"alcove/server/internal/occupancy"
)

func countSpaces(t *testing.T, fixture *apptest.Fixture) []occupancy.FloorCounts {
	t.Helper()
	counts, err := fixture.Occupancy.CountSpaces(t.Context(), fixture.Manager, fixture.Building.ID)
	require.NoError(t, err)
	return counts
}

func TestCountSpaces_CountsEachSpaceOnceWithOccupiedBeforeBooked(t *testing.T) {
	fixture := apptest.NewFixture(t)
	occupiedRoom, vacantRoom, laterRoom := fixture.CreateRoom(), fixture.CreateRoom(), fixture.CreateRoom()
	fixture.CreateDesk()
	fixture.BookRoom(fixture.Employee, occupiedRoom, "08:00", "09:00")
	fixture.BookRoom(fixture.Employee, vacantRoom, "08:00", "09:00")
	fixture.BookRoom(fixture.Employee, laterRoom, "08:01", "09:00")
	recordReadings(t, fixture, newReading(fixture, occupiedRoom, true, "08:00"), newReading(fixture, vacantRoom, false, "08:00"))

	assert.Equal(t, []occupancy.FloorCounts{
		{FloorID: fixture.Floor.ID, Type: model.SpaceDesk, FreeCount: 1},
		{FloorID: fixture.Floor.ID, Type: model.SpaceRoom, OccupiedCount: 1, BookedCount: 1, FreeCount: 1, SensorCount: 2},
	}, countSpaces(t, fixture))
}

func TestCountSpaces_CountsSpaceAsFreeAfterReleaseAndExpiry(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	fixture.BookRoom(fixture.Employee, room, "08:00", "09:00")
	recordReadings(t, fixture, newReading(fixture, room, true, "08:00"))

	fixture.SetTime("08:15")

	assert.Equal(t, []occupancy.FloorCounts{{FloorID: fixture.Floor.ID, Type: model.SpaceRoom, FreeCount: 1}}, countSpaces(t, fixture))
}

func TestCountSpaces_OmitsLockersAndUnbookableAndUnlicensedSpaces(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.CreateLocker()
	fixture.CreateSpace(model.SpaceDesk, "Desk 2.30", func(space *model.Space) { space.Bookable = false })
	fixture.CreateRoom()
	fixture.Manager.Licences.Room = false

	assert.Empty(t, countSpaces(t, fixture))
}
