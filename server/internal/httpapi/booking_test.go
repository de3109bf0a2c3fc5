package httpapi_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"alcove/server/internal/apptest"
	"alcove/server/internal/httpapi/api"
)

func TestCreateBooking_GivesOneOf20ConcurrentUsersTheRoom(t *testing.T) {
	fixture := apptest.NewFixture(t)
	body := object{"spaceId": fixture.CreateRoom().ID, "start": fixture.ParseTime("14:00"), "end": fixture.ParseTime("15:00")}
	clients := make([]*apptest.Client, 20)
	for index := range clients {
		clients[index] = fixture.SignIn(fixture.CreateUser(fmt.Sprint("User ", index)))
	}

	statuses := make([]int, len(clients))
	var requests sync.WaitGroup
	for index, client := range clients {
		requests.Go(func() { statuses[index] = client.Post("/bookings", body).Code })
	}
	requests.Wait()

	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 19}, countsByStatus)
	assert.Equal(t, 1, fixture.CountRows("bookings"))
}

func TestCreateBooking_ReadsAnyOffsetAndRepliesInWholeUTCMinutes(t *testing.T) {
	fixture := apptest.NewFixture(t)

	response := fixture.SignIn(fixture.Employee).Post("/bookings", object{
		"spaceId": fixture.CreateRoom().ID, "start": "2027-02-09T18:00:30+09:00", "end": "2027-02-09T11:00:00+01:00",
	})

	created := apptest.DecodeBody[object](response, http.StatusCreated)
	assert.Equal(t, []any{"2027-02-09T09:00:00Z", "2027-02-09T10:00:00Z"}, []any{created["start"], created["end"]})
}

func TestCreateBooking_ReadsIdempotencyKeyHeader(t *testing.T) {
	fixture := apptest.NewFixture(t)
	client := fixture.SignIn(fixture.Employee)
	client.Header.Set("Idempotency-Key", "key")
	body := object{"spaceId": fixture.CreateDesk().ID, "date": apptest.Today}
	first := apptest.DecodeBody[api.Booking](client.Post("/bookings", body), http.StatusCreated)

	second := apptest.DecodeBody[api.Booking](client.Post("/bookings", body), http.StatusCreated)

	assert.Equal(t, first, second)
}

func TestCancelBooking_HidesTitleAndOwnerFromManager(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := fixture.NewRoomInput(fixture.CreateRoom(), "10:00", "11:00")
	input.Title = "Salary review"
	created := fixture.CreateBooking(fixture.Employee, input)

	response := fixture.SignIn(fixture.Manager).Post("/bookings/"+created.ID+"/cancel", nil)

	cancelled := apptest.DecodeBody[api.Booking](response, http.StatusOK)
	assert.Nil(t, cancelled.Title)
	assert.Nil(t, cancelled.UserID)
}

func TestListBookings_EncodesEmptyListAsArray(t *testing.T) {
	fixture := apptest.NewFixture(t)

	response := fixture.SignIn(fixture.Employee).Get("/bookings")

	assert.JSONEq(t, `{"items": []}`, response.Body.String())
}
