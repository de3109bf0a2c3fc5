package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"alcove/server/internal/apptest"
)

func TestSearchColleagues_RepliesIdenticallyForHiddenColleagueWithBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	client := fixture.SignIn(fixture.Manager)
	expected := `{"isTruncated": false, "items": [
		{"id": "` + fixture.Employee.UserID + `", "displayName": "Maya Chen", "locationHidden": true}]}`

	responseWithoutBooking := client.Get("/colleagues?q=maya")
	fixture.BookDay(fixture.Employee, fixture.CreateDesk(), apptest.Today)
	responseWithBooking := client.Get("/colleagues?q=maya")

	assert.JSONEq(t, expected, responseWithoutBooking.Body.String())
	assert.JSONEq(t, expected, responseWithBooking.Body.String())
}
