package booking_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
	"alcove/server/internal/booking"
	"alcove/server/internal/model"
)

func setSpaceClosed(t *testing.T, fixture *apptest.Fixture, spaceID string, isClosed bool) {
	t.Helper()
	_, err := fixture.Bookings.SetSpaceClosed(t.Context(), fixture.Manager, spaceID, isClosed)
	require.NoError(t, err)
}

func TestSetSpaceClosed_CancelsBookingsWithTheirExtrasAndNotifiesHolder(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.SignInWithPushToken(fixture.Employee, "phone")
	order := fixture.BookRoomWithExtra("14:00", "15:00", "14:00")

	setSpaceClosed(t, fixture, order.Booking.SpaceID, true)

	cancelled := fixture.GetBooking(fixture.Employee, order.BookingID)
	assert.Equal(t, model.BookingCancelled, cancelled.Status)
	assert.Equal(t, model.ExtraCancelled, cancelled.Extras[0].Status)
	assert.Len(t, fixture.DeliverNotices(), 1)
}

func TestSetSpaceClosed_RefusesBookingsUntilReopened(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	input := fixture.NewRoomInput(room, "14:00", "15:00")

	setSpaceClosed(t, fixture, room.ID, true)
	_, closedErr := fixture.Bookings.CreateBooking(t.Context(), fixture.Employee, input)
	setSpaceClosed(t, fixture, room.ID, false)
	_, reopenedErr := fixture.Bookings.CreateBooking(t.Context(), fixture.Employee, input)

	assert.ErrorIs(t, closedErr, booking.ErrSpaceNotBookable)
	assert.NoError(t, reopenedErr)
}

func TestSetSpaceClosed_DoesNotReopenRetiredSpace(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateSpace(model.SpaceRoom, "Fjord", func(space *model.Space) { space.Bookable = false })

	_, err := fixture.Bookings.SetSpaceClosed(t.Context(), fixture.Manager, room.ID, false)

	assert.ErrorIs(t, err, booking.ErrSpaceNotBookable)
}
