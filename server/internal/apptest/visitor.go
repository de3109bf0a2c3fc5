package apptest

import (
	"github.com/stretchr/testify/require"

	"alcove/server/internal/model"
	"alcove/server/internal/visitor"
)

// VisitorContact is the person whom the visitor builders invite.
var VisitorContact = model.Contact{Name: "Jonas Berg", Company: "Nordlys", Email: "jonas@nordlys.example"}

// InviteVisitor invites VisitorContact without a booking, at a time in the form that ParseTime reads.
func (fixture *Fixture) InviteVisitor(host model.Actor, expectedAt string) model.Visitor {
	fixture.t.Helper()
	input := visitor.Input{Contact: VisitorContact, ExpectedAt: new(fixture.ParseTime(expectedAt))}
	created, err := fixture.Visitors.InviteVisitor(fixture.t.Context(), host, fixture.Building.ID, input)
	require.NoError(fixture.t, err)
	return created
}

// BookRoomWithVisitor books a new room for the fixture's employee, with VisitorContact as its visitor.
func (fixture *Fixture) BookRoomWithVisitor(start, end string) model.Booking {
	fixture.t.Helper()
	input := fixture.NewRoomInput(fixture.CreateRoom(), start, end)
	input.Visitors = []visitor.Input{{Contact: VisitorContact}}
	return fixture.CreateBooking(fixture.Employee, input)
}

// SetVisitorStatus sets the status of a visitor as the fixture's manager.
func (fixture *Fixture) SetVisitorStatus(visitorID string, status model.VisitorStatus) model.Visitor {
	fixture.t.Helper()
	updated, err := fixture.Visitors.SetStatus(fixture.t.Context(), fixture.Manager, visitorID, status)
	require.NoError(fixture.t, err)
	return updated
}

// GetVisitor returns the current state of a visitor.
func (fixture *Fixture) GetVisitor(visitorID string) model.Visitor {
	fixture.t.Helper()
	found, err := fixture.Visitors.GetVisitor(fixture.t.Context(), fixture.Manager, visitorID)
	require.NoError(fixture.t, err)
	return found
}
