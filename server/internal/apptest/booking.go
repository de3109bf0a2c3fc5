package apptest

import (
	"github.com/stretchr/testify/require"

	"alcove/server/internal/booking"
	"alcove/server/internal/model"
)

// NewRoomInput returns the input for a room booking, with times in the form that ParseTime reads.
func (fixture *Fixture) NewRoomInput(room model.Space, start, end string) booking.CreateInput {
	fixture.t.Helper()
	return booking.CreateInput{
		SpaceID: room.ID,
		Times:   booking.Times{Start: new(fixture.ParseTime(start)), End: new(fixture.ParseTime(end))},
	}
}

// NewDayInput returns the input for a whole-day desk or locker booking.
func (fixture *Fixture) NewDayInput(space model.Space, date string) booking.CreateInput {
	fixture.t.Helper()
	return booking.CreateInput{SpaceID: space.ID, Times: booking.Times{Date: new(fixture.ParseDate(date))}}
}

// CreateBooking creates a booking that must succeed.
func (fixture *Fixture) CreateBooking(actor model.Actor, input booking.CreateInput) model.Booking {
	fixture.t.Helper()
	created, err := fixture.Bookings.CreateBooking(fixture.t.Context(), actor, input)
	require.NoError(fixture.t, err)
	return created
}

// BookRoom books room for actor.
func (fixture *Fixture) BookRoom(actor model.Actor, room model.Space, start, end string) model.Booking {
	fixture.t.Helper()
	return fixture.CreateBooking(actor, fixture.NewRoomInput(room, start, end))
}

// BookDay books a desk or locker for actor for the whole of date.
func (fixture *Fixture) BookDay(actor model.Actor, space model.Space, date string) model.Booking {
	fixture.t.Helper()
	return fixture.CreateBooking(actor, fixture.NewDayInput(space, date))
}

// StartMeeting books room for actor, sets the clock to start and checks in.
func (fixture *Fixture) StartMeeting(actor model.Actor, room model.Space, start, end string) model.Booking {
	fixture.t.Helper()
	fixture.SetTime(start)
	input := fixture.NewRoomInput(room, start, end)
	input.CheckIn = true
	return fixture.CreateBooking(actor, input)
}

// GetBooking returns the current state of a booking of actor.
func (fixture *Fixture) GetBooking(actor model.Actor, bookingID string) model.Booking {
	fixture.t.Helper()
	found, err := fixture.Bookings.GetBooking(fixture.t.Context(), actor, bookingID)
	require.NoError(fixture.t, err)
	return found
}
