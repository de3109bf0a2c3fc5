package suggestion_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
)

func TestListSuggestions_RanksFavouriteFirstAmongRoomsOfOneSize(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.BookDay(fixture.Employee, fixture.CreateDesk(), apptest.Today)
	createRoom(fixture, "Near", 4, 10)
	for _, room := range []model.Space{createRoom(fixture, "Far", 4, 300), createRoom(fixture, "Boardroom", 12, 10)} {
		require.NoError(t, fixture.Suggestions.SetFavourite(t.Context(), fixture.Employee, room.ID, true))
	}

	actual := listReasons(t, fixture, newQuery(fixture, model.SpaceRoom, "10:00", "10:30"))

	assert.Equal(t, []string{"Far: favourite", "Near: nearby", "Boardroom: favourite"}, actual)
}
