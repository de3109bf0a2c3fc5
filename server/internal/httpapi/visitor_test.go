package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
	"alcove/server/internal/httpapi/api"
)

func TestCreateBooking_ListsItsVisitors(t *testing.T) {
	fixture := apptest.NewFixture(t)
	client := fixture.SignIn(fixture.Employee)
	apptest.DecodeBody[api.Booking](client.Post("/bookings", object{
		"spaceId": fixture.CreateRoom().ID, "start": "2027-02-09T10:00:00+01:00", "end": "2027-02-09T11:00:00+01:00",
		"visitors": []object{{"name": "Jonas Berg", "email": "jonas@nordlys.example"}},
	}), http.StatusCreated)

	visitors := *apptest.DecodeItems[api.Booking](client.Get("/bookings"))[0].Visitors

	require.Len(t, visitors, 1)
	assert.Equal(t, "Jonas Berg", visitors[0].Name)
	assert.Equal(t, "Fjord", *visitors[0].RoomName)
	assert.Equal(t, api.InvitationStatusPending, *visitors[0].InvitationStatus)
}

func TestAddBookingVisitor_HidesBookingOfColleague(t *testing.T) {
	fixture := apptest.NewFixture(t)
	created := fixture.BookRoomWithVisitor("10:00", "11:00")

	response := fixture.SignIn(fixture.Manager).Post("/bookings/"+created.ID+"/visitors", object{"name": "Kim"})

	assert.Equal(t, api.ErrorCodeNotFound, response.GetErrorCode(http.StatusNotFound))
}
