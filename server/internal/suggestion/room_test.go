package suggestion_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
	"alcove/server/internal/suggestion"
)

func createRoom(fixture *apptest.Fixture, name string, capacity int, x float64, equipment ...string) model.Space {
	return fixture.CreateSpace(model.SpaceRoom, name, func(space *model.Space) {
		space.Capacity, space.X, space.Equipment = capacity, x, equipment
	})
}

// listStarts returns "name HH:MM" for each suggestion.
func listStarts(t *testing.T, fixture *apptest.Fixture, query suggestion.Query) []string {
	t.Helper()
	var starts []string
	for _, item := range listSuggestions(t, fixture, query).Suggestions {
		starts = append(starts, item.Space.Name+" "+item.Start.In(fixture.Building.Location()).Format("15:04"))
	}
	return starts
}

func TestListSuggestions_RanksSmallestFittingThenNearestRoom(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.BookDay(fixture.Employee, fixture.CreateDesk(), apptest.Today)
	createRoom(fixture, "Booth", 2, 10)
	createRoom(fixture, "Boardroom", 12, 10)
	createRoom(fixture, "Far", 4, 300)
	createRoom(fixture, "Near", 4, 100)
	query := newQuery(fixture, model.SpaceRoom, "10:00", "10:30")
	query.MinCapacity = 3

	assert.Equal(t, []string{"Near 10:00", "Far 10:00", "Boardroom 10:00"}, listStarts(t, fixture, query))
}

func TestListSuggestions_RequiresAllEquipment(t *testing.T) {
	fixture := apptest.NewFixture(t)
	createRoom(fixture, "Bare", 4, 0)
	createRoom(fixture, "Screen only", 4, 0, "screen")
	createRoom(fixture, "Equipped", 4, 0, "screen", "video")
	query := newQuery(fixture, model.SpaceRoom, "10:00", "10:30")
	query.Equipment = []string{"video", "screen"}

	assert.Equal(t, []string{"Equipped 10:00"}, listStarts(t, fixture, query))
}

func TestListSuggestions_PrefersReplacementWithEnoughSeats(t *testing.T) {
	fixture := apptest.NewFixture(t)
	taken := createRoom(fixture, "Taken", 8, 0)
	createRoom(fixture, "Small", 4, 10)
	createRoom(fixture, "Large", 10, 300)
	fixture.BookRoom(fixture.Manager, taken, "10:00", "11:00")
	query := newQuery(fixture, model.SpaceRoom, "10:00", "11:00")
	query.NearSpaceID = taken.ID

	assert.Equal(t, []string{"Large 10:00", "Small 10:00"}, listStarts(t, fixture, query))
}

func TestListSuggestions_GivesEarliestTimeWhenNoRoomIsFree(t *testing.T) {
	fixture := apptest.NewFixture(t)
	first, second := createRoom(fixture, "First", 4, 0), createRoom(fixture, "Second", 4, 0)
	fixture.BookRoom(fixture.Manager, first, "10:00", "10:30")
	fixture.BookRoom(fixture.Manager, first, "10:45", "12:00")
	fixture.BookRoom(fixture.Manager, second, "10:00", "11:00")

	actual := listStarts(t, fixture, newQuery(fixture, model.SpaceRoom, "10:00", "10:30"))

	assert.Equal(t, []string{"Second 11:00", "First 12:00"}, actual)
}

func TestListSuggestions_GivesNearestFreeTimesOfOneRoom(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	createRoom(fixture, "Other", 4, 0)
	fixture.BookRoom(fixture.Manager, room, "14:00", "15:00")
	fixture.BookRoom(fixture.Manager, room, "16:00", "16:30")
	query := newQuery(fixture, model.SpaceRoom, "14:00", "15:00")
	query.SpaceID = room.ID

	assert.Equal(t, []string{"Fjord 15:00", "Fjord 13:00", "Fjord 16:30"}, listStarts(t, fixture, query))
}

func TestListSuggestions_OffersNoTimeInPast(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	fixture.BookRoom(fixture.Manager, room, "08:30", "09:30")
	query := newQuery(fixture, model.SpaceRoom, "08:30", "09:30")
	query.SpaceID = room.ID

	assert.Equal(t, []string{"Fjord 09:30"}, listStarts(t, fixture, query))
}

func TestListSuggestions_KeepsRequestedLengthAtOtherTimeOnceStartHasPassed(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.BookRoom(fixture.Manager, fixture.CreateRoom(), "10:00", "11:00")
	fixture.SetTime("10:01")

	actual := listSuggestions(t, fixture, newQuery(fixture, model.SpaceRoom, "10:00", "10:15")).Suggestions[0]

	assert.WithinDuration(t, fixture.ParseTime("11:15"), actual.End, 0)
}

func TestListSuggestions_PostponesOccupiedRoomOnlyForNow(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()

	fixture.InsertRows(&model.OccupancyReading{SpaceID: room.ID, Occupied: true, MeasuredAt: fixture.Clock.Now()})

	assert.Equal(t, []string{"Fjord 08:30"}, listStarts(t, fixture, newQuery(fixture, model.SpaceRoom, "08:00", "08:30")))
	assert.Equal(t, []string{"Fjord 09:00"}, listStarts(t, fixture, newQuery(fixture, model.SpaceRoom, "09:00", "09:30")))
}

func TestListSuggestions_PostponesOccupiedRoomForClientClockOneMinuteAhead(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()

	fixture.InsertRows(&model.OccupancyReading{SpaceID: room.ID, Occupied: true, MeasuredAt: fixture.Clock.Now()})

	assert.Equal(t, []string{"Fjord 08:30"}, listStarts(t, fixture, newQuery(fixture, model.SpaceRoom, "08:01", "08:31")))
}

func TestListSuggestions_ProposesOccupiedRoomFromEndOfItsBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	fixture.BookRoom(fixture.Manager, room, "08:00", "08:20")

	fixture.InsertRows(&model.OccupancyReading{SpaceID: room.ID, Occupied: true, MeasuredAt: fixture.Clock.Now()})

	assert.Equal(t, []string{"Fjord 08:20"}, listStarts(t, fixture, newQuery(fixture, model.SpaceRoom, "08:00", "08:30")))
}
