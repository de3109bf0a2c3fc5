package httpapi_test

import (
	"testing"

	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
	"alcove/server/internal/passkey"
)

type object = map[string]any

// sampleRequests holds a valid query and body for each operation with a path parameter that needs one.
var sampleRequests = map[string]struct {
	query string
	body  any
}{
	"getFloorAvailability": {query: "?start=2027-02-09T00:00:00Z&end=2027-02-10T00:00:00Z"},
	"listSuggestions":      {query: "?type=room&start=2027-02-09T10:00:00Z&end=2027-02-09T11:00:00Z"},
	"updatePhoto":          {body: object{"hidden": true}},
	"updateBooking":        {body: object{"version": 1}},
	"addBookingVisitor":    {body: object{"name": "Kim"}},
	"inviteVisitor":        {body: object{"name": "Kim", "expectedAt": "2027-02-09T10:00:00Z"}},
	"registerWalkIn":       {body: object{"name": "Kim"}},
	"updateVisitor":        {body: object{"name": "Kim"}},
	"setVisitorStatus":     {body: object{"status": "arrived"}},
	"addBookingExtras":     {body: object{"items": []object{{"serviceItemId": "coffee", "quantity": 1}}}},
	"updateExtra":          {body: object{"quantity": 2}},
	"confirmExtra":         {body: object{"version": 1}},
	"setSpaceClosed":       {body: object{"closed": false}},
	"extendBooking":        {body: object{"currentEnd": "2027-02-09T10:00:00Z"}},
}

// createPathValues creates a resource of the fixture's employee for each path parameter.
func createPathValues(t *testing.T, fixture *apptest.Fixture) map[string]string {
	t.Helper()
	room := fixture.CreateRoom()
	storedPasskey := passkey.Passkey{ID: model.NewID(), UserID: fixture.Employee.UserID, CredentialID: []byte(model.NewID())}
	fixture.InsertRows(&storedPasskey)
	return map[string]string{
		"passkeyId":    storedPasskey.ID,
		"buildingId":   fixture.Building.ID,
		"departmentId": fixture.CreateDepartment().ID,
		"photoId":      fixture.AddPhoto(fixture.Employee, room).ID,
		"floorId":      fixture.Floor.ID,
		"tagCode":      room.TagCode,
		"visitorId":    fixture.InviteVisitor(fixture.Employee, "14:00").ID,
		"extraId":      fixture.BookRoomWithExtra("14:00", "15:00", "14:00").ID,
		"spaceId":      room.ID,
		"bookingId":    fixture.BookRoom(fixture.Employee, room, "14:00", "15:00").ID,
	}
}
