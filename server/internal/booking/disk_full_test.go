package booking_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"gorm.io/gorm"

	"alcove/server/internal/apptest"
)

func TestCreateBooking_StoresNothingWhenDiskFillsUp(t *testing.T) {
	fixture := apptest.NewFixture(t)
	client := fixture.SignIn(fixture.Employee)
	body := map[string]any{
		"spaceId": fixture.CreateRoom().ID, "start": fixture.ParseTime("10:00"), "end": fixture.ParseTime("11:00"),
		"visitors": slices.Repeat([]any{map[string]any{"name": strings.Repeat("x", 200)}}, 100),
	}
	// The booking fits the pages that exist, and its visitors do not.
	fixture.Write(func(tx *gorm.DB) error { return tx.Exec("PRAGMA max_page_count = 1").Error })

	response := client.Post("/bookings", body)

	assert.Equal(t, http.StatusInternalServerError, response.Code)
	assert.Contains(t, fixture.GetLog(), "disk is full")
	assert.Zero(t, fixture.CountRows("bookings")+fixture.CountRows("visitors"))
}
