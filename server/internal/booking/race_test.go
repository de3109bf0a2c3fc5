package booking_test

import (
	"errors"
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/booking"
	"alcove/server/internal/model"
)

const concurrentRequestCount = 200

// countConcurrentSuccesses runs request concurrently for each index. A failure must be a 409.
func countConcurrentSuccesses(t *testing.T, request func(index int) error) int {
	t.Helper()
	errs := make([]error, concurrentRequestCount)
	start := make(chan struct{})
	var requests sync.WaitGroup
	for index := range errs {
		requests.Go(func() {
			<-start
			errs[index] = request(index)
		})
	}
	close(start)
	requests.Wait()

	successCount := 0
	for _, err := range errs {
		if err == nil {
			successCount++
			continue
		}
		code, _ := errors.AsType[apperror.Code](err)
		require.Equal(t, http.StatusConflict, code.Status, err)
	}
	return successCount
}

func tryCreateBooking(t *testing.T, fixture *apptest.Fixture, actor model.Actor, input booking.CreateInput) error {
	t.Helper()
	_, err := fixture.Bookings.CreateBooking(t.Context(), actor, input)
	return err
}

func TestConcurrentCreates_GiveOneBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := fixture.NewRoomInput(fixture.CreateRoom(), "14:00", "15:00")

	successCount := countConcurrentSuccesses(t, func(int) error { return tryCreateBooking(t, fixture, fixture.Employee, input) })

	assert.Equal(t, 1, successCount)
	assert.Equal(t, 1, fixture.CountRows("bookings"))
}

func TestConcurrentEditsAndCreates_GiveSlotToOne(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	existing := fixture.BookRoom(fixture.Employee, room, "13:00", "14:00")
	input := fixture.NewRoomInput(room, "14:00", "15:00")

	successCount := countConcurrentSuccesses(t, func(index int) error {
		if index%2 == 0 {
			return tryCreateBooking(t, fixture, fixture.Manager, input)
		}
		_, err := updateTimes(t, fixture, existing, booking.Times{End: input.End})
		return err
	})

	assert.Equal(t, 1, successCount)
}

func TestConcurrentExtensionsAndCreates_GiveSlotToOne(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	meeting := fixture.StartMeeting(fixture.Employee, room, "13:00", "14:00")
	input := fixture.NewRoomInput(room, "14:00", "15:00")

	successCount := countConcurrentSuccesses(t, func(index int) error {
		if index%2 == 0 {
			return tryCreateBooking(t, fixture, fixture.Manager, input)
		}
		_, err := extendBooking(t, fixture, meeting)
		return err
	})

	assert.Equal(t, 1, successCount)
}

func TestConcurrentCheckInsAndRelease_LeaveOneHolder(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	reserved := fixture.BookRoom(fixture.Employee, room, "09:00", "10:00")
	input := fixture.NewRoomInput(room, "09:15", "10:00")
	fixture.SetTime("09:14")
	var isCheckedIn, isRebooked atomic.Bool

	countConcurrentSuccesses(t, func(index int) error {
		if index%2 == 0 {
			_, err := fixture.Bookings.CheckIn(t.Context(), fixture.Employee, reserved.ID)
			isCheckedIn.CompareAndSwap(false, err == nil)
			return err
		}
		fixture.SetTime("09:15")
		assert.NoError(t, fixture.Bookings.ReleaseOverdueBookings(t.Context()))
		err := tryCreateBooking(t, fixture, fixture.Manager, input)
		isRebooked.CompareAndSwap(false, err == nil)
		return err
	})

	assert.NotEqual(t, isCheckedIn.Load(), isRebooked.Load(), "exactly one of check-in and create must succeed")
	assert.Len(t, listBusyIntervals(t, fixture, "09:15", "10:00"), 1)
}

func TestConcurrentLockerCreates_GiveUserOneLocker(t *testing.T) {
	fixture := apptest.NewFixture(t)
	inputs := make([]booking.CreateInput, 10)
	for index := range inputs {
		inputs[index] = fixture.NewDayInput(fixture.CreateSpace(model.SpaceLocker, fmt.Sprint("Locker ", index)), apptest.Today)
	}

	successCount := countConcurrentSuccesses(t, func(index int) error {
		return tryCreateBooking(t, fixture, fixture.Employee, inputs[index%len(inputs)])
	})

	assert.Equal(t, 1, successCount)
}
