package suggestion_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
	"alcove/server/internal/suggestion"
)

func newQuery(fixture *apptest.Fixture, spaceType model.SpaceType, start, end string) suggestion.Query {
	return suggestion.Query{
		BuildingID: fixture.Building.ID, Type: spaceType, Start: fixture.ParseTime(start), End: fixture.ParseTime(end), Limit: 10,
	}
}

func newDeskQuery(fixture *apptest.Fixture) suggestion.Query {
	return newQuery(fixture, model.SpaceDesk, "00:00", "23:59")
}

func listSuggestions(t *testing.T, fixture *apptest.Fixture, query suggestion.Query) suggestion.Result {
	t.Helper()
	result, err := fixture.Suggestions.ListSuggestions(t.Context(), fixture.Employee, query)
	require.NoError(t, err)
	return result
}

// listReasons returns "name: reason" for each suggestion.
func listReasons(t *testing.T, fixture *apptest.Fixture, query suggestion.Query) []string {
	t.Helper()
	var reasons []string
	for _, item := range listSuggestions(t, fixture, query).Suggestions {
		reasons = append(reasons, fmt.Sprintf("%s: %s", item.Space.Name, item.Reason))
	}
	return reasons
}

func createDeskAt(fixture *apptest.Fixture, name string, x float64) model.Space {
	return fixture.CreateSpace(model.SpaceDesk, name, func(space *model.Space) { space.X = x })
}

func TestListSuggestions_RanksFavouriteThenMostUsedThenNearest(t *testing.T) {
	fixture := apptest.NewFixture(t)
	usedOnce, usedTwice := createDeskAt(fixture, "A", 300), createDeskAt(fixture, "B", 0)
	createDeskAt(fixture, "C", 20)
	require.NoError(t, fixture.Suggestions.SetFavourite(t.Context(), fixture.Employee, createDeskAt(fixture, "D", 400).ID, true))
	fixture.BookDay(fixture.Employee, usedTwice, "2027-02-10")
	fixture.BookDay(fixture.Employee, usedTwice, "2027-02-11")
	fixture.BookDay(fixture.Employee, usedOnce, "2027-02-12")

	actual := listReasons(t, fixture, newDeskQuery(fixture))

	assert.Equal(t, []string{"D: favourite", "B: mostUsed", "C: nearby", "A: nearby"}, actual)
}

func TestListSuggestions_NamesTakenFavouriteThatDeskIsNear(t *testing.T) {
	fixture := apptest.NewFixture(t)
	favourite := createDeskAt(fixture, "Favourite", 100)
	createDeskAt(fixture, "Far", 0)
	createDeskAt(fixture, "Near", 120)
	require.NoError(t, fixture.Suggestions.SetFavourite(t.Context(), fixture.Employee, favourite.ID, true))
	fixture.BookDay(fixture.Manager, favourite, apptest.Today)

	best := listSuggestions(t, fixture, newDeskQuery(fixture)).Suggestions[0]

	assert.Equal(t, "Near", best.Space.Name)
	assert.Equal(t, "Favourite", best.NearSpaceName)
}

func TestListSuggestions_RanksByDistanceToNearSpaceBeforeFavourites(t *testing.T) {
	fixture := apptest.NewFixture(t)
	colleagueDesk := createDeskAt(fixture, "Colleague", 0)
	createDeskAt(fixture, "Near", 20)
	require.NoError(t, fixture.Suggestions.SetFavourite(t.Context(), fixture.Employee, createDeskAt(fixture, "Favourite", 400).ID, true))
	upperFloor := fixture.CreateFloor(fixture.Building, "Floor 3", 3)
	fixture.CreateSpace(model.SpaceDesk, "Above", func(space *model.Space) { space.FloorID = upperFloor.ID })
	fixture.BookDay(fixture.Manager, colleagueDesk, apptest.Today)
	query := newDeskQuery(fixture)
	query.NearSpaceID = colleagueDesk.ID

	assert.Equal(t, []string{"Near: nearby", "Favourite: nearby", "Above: available"}, listReasons(t, fixture, query))
}

func TestListSuggestions_OmitsUnbookableAndTakenSpaces(t *testing.T) {
	fixture := apptest.NewFixture(t)
	createDeskAt(fixture, "Free", 0)
	fixture.BookDay(fixture.Manager, createDeskAt(fixture, "Taken", 0), apptest.Today)
	fixture.CreateSpace(model.SpaceDesk, "Closed", func(space *model.Space) { space.Bookable = false })

	assert.Equal(t, []string{"Free: available"}, listReasons(t, fixture, newDeskQuery(fixture)))
}

func TestListSuggestions_CountsFreeSpacesBeyondLimit(t *testing.T) {
	fixture := apptest.NewFixture(t)
	for range 3 {
		fixture.CreateDesk()
	}
	query := newDeskQuery(fixture)
	query.Limit = 1

	result := listSuggestions(t, fixture, query)

	assert.Len(t, result.Suggestions, 1)
	assert.Equal(t, 3, result.FreeCount)
}

func TestListSuggestions_RefusesUnlicensedType(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.Employee.Licences.Desk = false

	_, err := fixture.Suggestions.ListSuggestions(t.Context(), fixture.Employee, newDeskQuery(fixture))

	assert.ErrorIs(t, err, apperror.LicenceRequired)
}

func TestSetFavourite_RemovesStar(t *testing.T) {
	fixture := apptest.NewFixture(t)
	kept, removed := fixture.CreateDesk(), fixture.CreateRoom()
	for _, spaceID := range []string{kept.ID, kept.ID, removed.ID} {
		require.NoError(t, fixture.Suggestions.SetFavourite(t.Context(), fixture.Employee, spaceID, true))
	}

	require.NoError(t, fixture.Suggestions.SetFavourite(t.Context(), fixture.Employee, removed.ID, false))

	favourites, err := fixture.Suggestions.ListFavourites(t.Context(), fixture.Employee)
	require.NoError(t, err)
	require.Len(t, favourites, 1)
	assert.Equal(t, kept.ID, favourites[0].ID)
}
