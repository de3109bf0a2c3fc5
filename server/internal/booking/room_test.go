package booking_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/booking"
	"alcove/server/internal/model"
)

func TestCreateBooking_ChecksOverlap(t *testing.T) {
	testCases := []struct {
		name, start, end string
		expectedError    error
	}{
		{"overlaps the last minute", "10:14", "11:00", booking.ErrConflict},
		{"overlaps the first minute", "09:00", "09:31", booking.ErrConflict},
		{"lies inside", "09:45", "10:00", booking.ErrConflict},
		{"encloses", "09:00", "11:00", booking.ErrConflict},
		{"starts at the end", "10:15", "11:00", nil},
		{"ends at the start", "09:00", "09:30", nil},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			fixture := apptest.NewFixture(t)
			room := fixture.CreateRoom()
			fixture.BookRoom(fixture.Manager, room, "09:30", "10:15")

			_, err := fixture.Bookings.CreateBooking(t.Context(), fixture.Employee, fixture.NewRoomInput(room, testCase.start, testCase.end))

			assert.ErrorIs(t, err, testCase.expectedError)
		})
	}
}

func TestCreateBooking_ChecksRoomTimes(t *testing.T) {
	testCases := []struct {
		name, start, end string
		expectedError    error
	}{
		{"14 minutes", "10:00", "10:14", booking.ErrTooShort},
		{"15 minutes", "10:00", "10:15", nil},
		{"8 hours", "10:00", "18:00", nil},
		{"over 8 hours", "10:00", "18:01", booking.ErrTooLong},
		{"end before start", "10:00", "09:00", booking.ErrTooShort},
		{"across midnight", "23:00", "2027-02-10 01:00", nil},
		{"ended", "07:00", "08:00", booking.ErrInPast},
		{"15 minutes of which 5 remain", "07:50", "08:05", nil},
		{"365 days ahead", "2028-02-09 22:00", "2028-02-09 23:00", nil},
		{"366 days ahead", "2028-02-10 00:00", "2028-02-10 01:00", booking.ErrTooFarAhead},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			fixture := apptest.NewFixture(t)
			input := fixture.NewRoomInput(fixture.CreateRoom(), testCase.start, testCase.end)

			_, err := fixture.Bookings.CreateBooking(t.Context(), fixture.Employee, input)

			assert.ErrorIs(t, err, testCase.expectedError)
		})
	}
}

func TestCreateBooking_MovesPastStartToCurrentMinute(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.Clock.Set(fixture.ParseTime("10:20").Add(45 * time.Second))

	created := fixture.BookRoom(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")

	assert.Equal(t, fixture.ParseTime("10:20"), created.StartsAt)
}

func TestCreateBooking_SetsCheckInWindowAroundStart(t *testing.T) {
	fixture := apptest.NewFixture(t)

	created := fixture.BookRoom(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")

	assert.Equal(t, fixture.ParseTime("09:45"), created.CheckInOpensAt)
	assert.Equal(t, fixture.ParseTime("10:15"), created.CheckInClosesAt)
}

func TestCreateBooking_RefusesUnbookableSpace(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateSpace(model.SpaceRoom, "Dune", func(space *model.Space) { space.Bookable = false })

	_, err := fixture.Bookings.CreateBooking(t.Context(), fixture.Employee, fixture.NewRoomInput(room, "10:00", "11:00"))

	assert.ErrorIs(t, err, booking.ErrSpaceNotBookable)
}

func TestCreateBooking_RequiresRoomLicence(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.Employee.Licences.Room = false

	_, err := fixture.Bookings.CreateBooking(t.Context(), fixture.Employee, fixture.NewRoomInput(fixture.CreateRoom(), "10:00", "11:00"))

	assert.ErrorIs(t, err, apperror.LicenceRequired)
}

func TestCreateBooking_HidesSpaceOfOtherOrganisation(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := fixture.NewRoomInput(fixture.CreateRoom(), "10:00", "11:00")

	_, err := fixture.Bookings.CreateBooking(t.Context(), fixture.CreateOtherOrganisationManager(), input)

	assert.ErrorIs(t, err, apperror.NotFound)
}

func TestCreateBooking_RefusesDateForRoom(t *testing.T) {
	fixture := apptest.NewFixture(t)

	_, err := fixture.Bookings.CreateBooking(t.Context(), fixture.Employee, fixture.NewDayInput(fixture.CreateRoom(), apptest.Today))

	assert.ErrorIs(t, err, apperror.InvalidRequest)
}

func TestCreateBooking_ReturnsFirstResultForRetry(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := fixture.NewRoomInput(fixture.CreateRoom(), "10:00", "11:00")
	input.IdempotencyKey = "key"
	first := fixture.CreateBooking(fixture.Employee, input)

	second, err := fixture.Bookings.CreateBooking(t.Context(), fixture.Employee, input)

	require.NoError(t, err)
	assert.Equal(t, first.ID, second.ID)
}

func TestCreateBooking_RefusesIdempotencyKeyWithOtherInput(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := fixture.NewRoomInput(fixture.CreateRoom(), "10:00", "11:00")
	input.IdempotencyKey = "key"
	fixture.CreateBooking(fixture.Employee, input)
	input.Title = "Changed"

	_, err := fixture.Bookings.CreateBooking(t.Context(), fixture.Employee, input)

	assert.ErrorIs(t, err, booking.ErrIdempotencyKeyReused)
}

func TestCreateBooking_KeepsIdempotencyKeysPerUser(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := fixture.NewRoomInput(fixture.CreateRoom(), "10:00", "11:00")
	input.IdempotencyKey = "key"
	fixture.CreateBooking(fixture.Manager, input)

	_, err := fixture.Bookings.CreateBooking(t.Context(), fixture.Employee, input)

	assert.ErrorIs(t, err, booking.ErrConflict)
}
