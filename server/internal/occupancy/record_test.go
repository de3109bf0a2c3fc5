package occupancy_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
	"alcove/server/internal/occupancy"
	"alcove/server/internal/realtime"
)

func newReading(fixture *apptest.Fixture, space model.Space, isOccupied bool, measuredAt string) occupancy.ReadingInput {
	return occupancy.ReadingInput{
		SpaceReference: occupancy.SpaceReference{SpaceID: space.ID},
		Occupied:       isOccupied,
		MeasuredAt:     new(fixture.ParseTime(measuredAt)),
	}
}

func recordReadings(t *testing.T, fixture *apptest.Fixture, inputs ...occupancy.ReadingInput) []occupancy.SkippedReading {
	t.Helper()
	skipped, err := fixture.Occupancy.RecordReadings(t.Context(), model.Actor{OrganisationID: fixture.Organisation.ID}, inputs)
	require.NoError(t, err)
	return skipped
}

// getOccupancy returns whether each space with a current reading is occupied, by id.
func getOccupancy(t *testing.T, fixture *apptest.Fixture, floorID string) map[string]bool {
	t.Helper()
	readings, err := fixture.Occupancy.ListReadings(t.Context(), fixture.Employee, floorID)
	require.NoError(t, err)
	occupancyByID := map[string]bool{}
	for _, reading := range readings {
		occupancyByID[reading.SpaceID] = reading.Occupied
	}
	return occupancyByID
}

func TestRecordReadings_KeepsLatestReadingOfBatchWhateverItsReference(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	readingByKey := newReading(fixture, room, true, "07:59")
	readingByKey.SpaceReference = occupancy.SpaceReference{SpaceKey: room.Key}

	recordReadings(t, fixture, newReading(fixture, room, false, "07:57"), readingByKey, newReading(fixture, room, false, "07:58"))

	assert.Equal(t, map[string]bool{room.ID: true}, getOccupancy(t, fixture, ""))
}

func TestRecordReadings_IgnoresCaseOfSpaceKey(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	fixture.UpdateColumn(&room, "key", "room-a1")

	recordReadings(t, fixture, occupancy.ReadingInput{SpaceReference: occupancy.SpaceReference{SpaceKey: "Room-A1"}, Occupied: true})

	assert.Equal(t, map[string]bool{room.ID: true}, getOccupancy(t, fixture, ""))
}

func TestRecordReadings_SkipsUnusableReading(t *testing.T) {
	for measuredAt, expectedReason := range map[string]occupancy.SkipReason{
		"07:49": occupancy.SkipExpired, "07:58": occupancy.SkipSuperseded, "08:02": occupancy.SkipInFuture,
	} {
		t.Run(string(expectedReason), func(t *testing.T) {
			fixture := apptest.NewFixture(t)
			room := fixture.CreateRoom()
			recordReadings(t, fixture, newReading(fixture, room, true, "07:59"))

			skipped := recordReadings(t, fixture, newReading(fixture, room, false, measuredAt))

			assert.Equal(t, []occupancy.SkippedReading{{Index: 0, Reason: expectedReason}}, skipped)
			assert.Equal(t, map[string]bool{room.ID: true}, getOccupancy(t, fixture, ""))
		})
	}
}

func TestRecordReadings_AcceptsSensorClockOneMinuteAhead(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()

	recordReadings(t, fixture, newReading(fixture, room, true, "08:01"))

	assert.Equal(t, map[string]bool{room.ID: true}, getOccupancy(t, fixture, ""))
}

func TestRecordReadings_RecoversFromServerClockSetBack(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	recordReadings(t, fixture, newReading(fixture, room, true, "08:00"))
	fixture.SetTime("07:00")

	recordReadings(t, fixture, newReading(fixture, room, false, "07:00"))

	assert.Equal(t, map[string]bool{room.ID: false}, getOccupancy(t, fixture, ""))
}

func TestRecordReadings_SkipsSpacesOfOtherOrganisation(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()

	skipped, err := fixture.Occupancy.RecordReadings(t.Context(), fixture.CreateOtherOrganisationManager(), []occupancy.ReadingInput{
		{SpaceReference: occupancy.SpaceReference{SpaceID: room.ID}},
		{SpaceReference: occupancy.SpaceReference{SpaceKey: room.Key}},
	})

	require.NoError(t, err)
	assert.Equal(t, []occupancy.SkippedReading{
		{Index: 0, Reason: occupancy.SkipUnknownSpace}, {Index: 1, Reason: occupancy.SkipUnknownSpace},
	}, skipped)
}

func TestRecordReadings_RequiresExactlyOneReference(t *testing.T) {
	fixture := apptest.NewFixture(t)

	for _, reference := range []occupancy.SpaceReference{{}, {SpaceID: "id", SpaceKey: "key"}} {
		_, err := fixture.Occupancy.RecordReadings(t.Context(), fixture.Employee, []occupancy.ReadingInput{{SpaceReference: reference}})

		assert.ErrorIs(t, err, apperror.InvalidRequest)
	}
}

func TestRecordReadings_StoresOneRowPerSpace(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()

	for _, measuredAt := range []string{"07:58", "07:59", "08:00"} {
		recordReadings(t, fixture, newReading(fixture, room, true, measuredAt))
	}

	assert.Equal(t, 1, fixture.CountRows("occupancy_readings"))
}

func TestRecordReadings_PublishesChangeOfFloor(t *testing.T) {
	fixture := apptest.NewFixture(t)
	_, subscription := fixture.Hub.Subscribe(t.Context(), fixture.Employee)
	<-subscription.Events() // The ready event.

	recordReadings(t, fixture, newReading(fixture, fixture.CreateRoom(), true, "08:00"))

	assert.Equal(t, &realtime.Event{Type: realtime.EventOccupancyChanged, FloorID: fixture.Floor.ID}, <-subscription.Events())
}

func TestRecordReadings_NeitherBlocksNorChecksIn(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	recordReadings(t, fixture, newReading(fixture, room, true, "07:59"))
	booking := fixture.BookRoom(fixture.Employee, room, "08:00", "09:00")

	recordReadings(t, fixture, newReading(fixture, room, true, "08:00"))

	assert.Equal(t, model.BookingReserved, fixture.GetBooking(fixture.Employee, booking.ID).Status)
}
