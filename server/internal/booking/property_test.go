package booking_test

import (
	"errors"
	"flag"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"pgregory.net/rapid"

	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/booking"
	"alcove/server/internal/model"
)

// legalTransitions lists the statuses that can follow each status after one operation or clock change.
var legalTransitions = map[model.BookingStatus][]model.BookingStatus{
	model.BookingReserved:  {model.BookingCheckedIn, model.BookingCancelled, model.BookingReleased},
	model.BookingCheckedIn: {model.BookingCheckedOut, model.BookingCancelled},
	model.BookingReleased:  {model.BookingCancelled},
}

// bookingMachine applies random operations. rapid calls its exported methods as actions, and
// Check after each.
type bookingMachine struct {
	fixture  *apptest.Fixture
	spaces   []model.Space
	actors   []model.Actor
	bookings []model.Booking
}

func TestBookingOperations_KeepInvariants(t *testing.T) {
	for name, value := range map[string]string{"rapid.seed": "2027", "rapid.checks": "40", "rapid.steps": "60"} {
		if setting := flag.Lookup(name); setting.Value.String() == setting.DefValue {
			require.NoError(t, setting.Value.Set(value))
		}
	}
	fixture := apptest.NewFixture(t)
	spaces := []model.Space{fixture.CreateRoom(), fixture.CreateDesk(), fixture.CreateLocker(), fixture.CreateLocker()}

	rapid.Check(t, func(t *rapid.T) {
		require.NoError(t, fixture.DB.Write(t.Context(), func(tx *gorm.DB) error { return tx.Exec("DELETE FROM bookings").Error }))
		fixture.SetTime(rapid.SampledFrom([]string{"08:00", "2027-03-27 22:00", "2027-10-30 23:00"}).Draw(t, "start"))
		machine := &bookingMachine{fixture: fixture, spaces: spaces, actors: []model.Actor{fixture.Employee, fixture.Manager}}

		t.Repeat(rapid.StateMachineActions(machine))
	})
}

func (machine *bookingMachine) Create(t *rapid.T) {
	_, err := machine.fixture.Bookings.CreateBooking(t.Context(), machine.drawActor(t), machine.drawInput(t))
	requireSuccessOrRefusal(t, err)
}

func (machine *bookingMachine) CreateSeries(t *rapid.T) {
	input := booking.SeriesInput{
		Items:     []booking.CreateInput{machine.drawInput(t), machine.drawInput(t)},
		WeekCount: rapid.IntRange(1, 2).Draw(t, "weekCount"),
		DryRun:    rapid.Bool().Draw(t, "dryRun"),
	}
	_, err := machine.fixture.Bookings.CreateSeries(t.Context(), machine.drawActor(t), input)
	requireSuccessOrRefusal(t, err)
}

func (machine *bookingMachine) BookAgain(t *rapid.T) {
	target, owner := machine.drawBooking(t)
	input := booking.CreateInput{SpaceID: target.SpaceID, Times: machine.drawTimes(t, target.Space.Type), ReplacesBookingID: target.ID}
	_, err := machine.fixture.Bookings.CreateBooking(t.Context(), owner, input)
	requireSuccessOrRefusal(t, err)
}

func (machine *bookingMachine) Update(t *rapid.T) {
	target, owner := machine.drawBooking(t)
	input := booking.UpdateInput{Version: target.Version, Times: machine.drawTimes(t, target.Space.Type)}
	if input.End != nil && rapid.Bool().Draw(t, "keepsStart") {
		input.Start = nil
	}
	_, err := machine.fixture.Bookings.UpdateBooking(t.Context(), owner, target.ID, input)
	requireSuccessOrRefusal(t, err)
}

func (machine *bookingMachine) CheckIn(t *rapid.T) {
	target, owner := machine.drawBooking(t)
	_, err := machine.fixture.Bookings.CheckIn(t.Context(), owner, target.ID)
	requireSuccessOrRefusal(t, err)
}

func (machine *bookingMachine) CheckOut(t *rapid.T) {
	target, owner := machine.drawBooking(t)
	_, err := machine.fixture.Bookings.CheckOut(t.Context(), owner, target.ID)
	requireSuccessOrRefusal(t, err)
}

func (machine *bookingMachine) Extend(t *rapid.T) {
	target, owner := machine.drawBooking(t)
	_, err := machine.fixture.Bookings.ExtendBooking(t.Context(), owner, target.ID, target.EndsAt)
	requireSuccessOrRefusal(t, err)
}

func (machine *bookingMachine) Cancel(t *rapid.T) {
	target, _ := machine.drawBooking(t)
	_, err := machine.fixture.Bookings.CancelBooking(t.Context(), machine.drawActor(t), target.ID)
	requireSuccessOrRefusal(t, err)
}

func (machine *bookingMachine) CancelFollowing(t *rapid.T) {
	target, owner := machine.drawBooking(t)
	_, err := machine.fixture.Bookings.CancelFollowingBookings(t.Context(), owner, target.ID)
	requireSuccessOrRefusal(t, err)
}

func (machine *bookingMachine) CloseAndReopenSpace(t *rapid.T) {
	space := rapid.SampledFrom(machine.spaces).Draw(t, "space")
	for _, isClosed := range []bool{true, false} {
		_, err := machine.fixture.Bookings.SetSpaceClosed(t.Context(), machine.fixture.Manager, space.ID, isClosed)
		require.NoError(t, err)
	}
}

func (machine *bookingMachine) Release(t *rapid.T) {
	require.NoError(t, machine.fixture.Bookings.ReleaseOverdueBookings(t.Context()))
}

func (machine *bookingMachine) AdvanceClock(t *rapid.T) {
	step := rapid.SampledFrom([]time.Duration{30 * time.Second, 5 * time.Minute, 15 * time.Minute, 3 * time.Hour}).Draw(t, "step")
	machine.fixture.Clock.Set(machine.fixture.Clock.Now().Add(step))
}

func (machine *bookingMachine) Check(t *rapid.T) {
	var current []model.Booking
	require.NoError(t, machine.fixture.DB.Read(t.Context()).InnerJoins("Space").Order("bookings.id").Find(&current).Error)
	for index := range current {
		current[index].Status = current[index].GetEffectiveStatus(machine.fixture.Clock.Now())
	}

	for index, previous := range machine.bookings {
		from, to := previous.Status, current[index].Status
		require.True(t, from == to || slices.Contains(legalTransitions[from], to), "status changed from %s to %s", from, to)
	}
	for index, first := range current {
		require.LessOrEqual(t, first.EndsAt.Sub(first.StartsAt), model.MaxBookingLength)
		for _, second := range current[:index] {
			isOverlap := first.SpaceID == second.SpaceID && first.StartsAt.Before(second.EndsAt) && first.EndsAt.After(second.StartsAt)
			require.False(t, isOverlap && isBlocking(first) && isBlocking(second), "%+v overlaps %+v", first, second)
		}
	}
	machine.bookings = current
}

func (machine *bookingMachine) drawActor(t *rapid.T) model.Actor {
	return rapid.SampledFrom(machine.actors).Draw(t, "actor")
}

func (machine *bookingMachine) drawBooking(t *rapid.T) (model.Booking, model.Actor) {
	if len(machine.bookings) == 0 {
		machine.fixture.BookDay(machine.actors[0], machine.spaces[1], machine.drawDate(t).AddDate(0, 0, 1).Format(time.DateOnly))
		machine.Check(t)
	}
	target := machine.bookings[len(machine.bookings)-1-rapid.IntRange(0, len(machine.bookings)-1).Draw(t, "age")]
	ownerIndex := slices.IndexFunc(machine.actors, func(actor model.Actor) bool { return actor.IsUser(target.UserID) })
	return target, machine.actors[ownerIndex]
}

func (machine *bookingMachine) drawInput(t *rapid.T) booking.CreateInput {
	space := rapid.SampledFrom(machine.spaces).Draw(t, "space")
	return booking.CreateInput{SpaceID: space.ID, Times: machine.drawTimes(t, space.Type), CheckIn: rapid.Bool().Draw(t, "checkIn")}
}

func (machine *bookingMachine) drawTimes(t *rapid.T, spaceType model.SpaceType) booking.Times {
	start := machine.fixture.Clock.Now().Add(time.Duration(rapid.IntRange(-20, 120).Draw(t, "startMinutes")) * time.Minute)
	switch {
	case spaceType == model.SpaceRoom:
		return booking.Times{Start: &start, End: new(start.Add(time.Duration(rapid.IntRange(14, 90).Draw(t, "lengthMinutes")) * time.Minute))}
	case spaceType == model.SpaceDesk && rapid.Bool().Draw(t, "isFromStart"):
		return booking.Times{Start: &start}
	default:
		return booking.Times{Date: new(machine.drawDate(t))}
	}
}

func (machine *bookingMachine) drawDate(t *rapid.T) time.Time {
	return machine.fixture.Clock.Now().In(machine.fixture.Building.Location()).AddDate(0, 0, rapid.IntRange(0, 1).Draw(t, "daysAhead"))
}

func isBlocking(target model.Booking) bool {
	return target.Status != model.BookingCancelled && target.Status != model.BookingReleased && target.EndsAt.After(target.StartsAt)
}

func requireSuccessOrRefusal(t *rapid.T, err error) {
	if _, isRefusal := errors.AsType[*apperror.Error](err); !isRefusal {
		require.NoError(t, err)
	}
}
