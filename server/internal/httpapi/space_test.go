package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"alcove/server/internal/apptest"
	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/model"
)

func searchSpaceNames(client *apptest.Client, text string) []string {
	var names []string
	for _, space := range apptest.DecodeItems[api.SpaceSummary](client.Get("/spaces?q=" + url.QueryEscape(text))) {
		names = append(names, space.Name)
	}
	return names
}

func TestListBuildings_GivesPlanURLRelativeToServer(t *testing.T) {
	fixture := apptest.NewFixture(t)
	client := fixture.SignIn(fixture.Employee)

	planURL := apptest.DecodeItems[api.Building](client.Get("/buildings"))[0].Floors[0].PlanSvgURL

	assert.Regexp(t, "^/floors/", planURL)
	assert.Equal(t, "image/svg+xml", client.Get(planURL).Header().Get("Content-Type"))
}

func TestListBuildings_OmitsOtherOrganisations(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.CreateOffice()

	buildings := apptest.DecodeItems[api.Building](fixture.SignIn(fixture.Employee).Get("/buildings"))

	assert.Len(t, buildings, 1)
}

func TestListFloorSpaces_RepliesNotModifiedUntilSpaceChanges(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	client := fixture.SignIn(fixture.Employee)
	path := "/floors/" + fixture.Floor.ID + "/spaces"
	client.Header.Set("If-None-Match", client.Get(path).Header().Get("ETag"))

	statusBeforeChange := client.Get(path).Code
	fixture.UpdateColumn(&room, "bookable", false)

	assert.Equal(t, http.StatusNotModified, statusBeforeChange)
	assert.Equal(t, http.StatusOK, client.Get(path).Code)
}

func TestListFloorSpaces_OmitsUnlicensedTypes(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.CreateDesk()
	fixture.CreateLocker()
	fixture.UpdateColumn(&fixture.Organisation, "licence_desk", false)

	response := fixture.SignIn(fixture.Employee).Get("/floors/" + fixture.Floor.ID + "/spaces")

	assert.Empty(t, apptest.DecodeItems[api.Space](response))
}

func TestListFloorSpaces_OmitsTagCode(t *testing.T) {
	fixture := apptest.NewFixture(t)
	desk := fixture.CreateDesk()

	body := fixture.SignIn(fixture.Employee).Get("/floors/" + fixture.Floor.ID + "/spaces").Body.String()

	assert.Contains(t, body, desk.ID)
	assert.NotContains(t, body, desk.TagCode)
}

func TestSearchSpaces_MatchesNames(t *testing.T) {
	fixture := apptest.NewFixture(t)
	for _, name := range []string{"Ærø", "Desk 2.11", "Big desk", "Fjord"} {
		fixture.CreateSpace(model.SpaceRoom, name)
	}
	client := fixture.SignIn(fixture.Employee)
	expectedNamesByText := map[string][]string{
		"AERO":         {"Ærø"},
		"desk":         {"Desk 2.11", "Big desk"},
		"2.11":         {"Desk 2.11"},
		"jo":           {"Fjord"},
		"rd":           {"Fjord"},
		"d":            {"Desk 2.11", "Big desk", "Fjord"},
		"1":            {"Desk 2.11"},
		"a\" OR \x00*": nil,
		"%":            nil,
		`"`:            nil,
		" ":            nil,
	}

	for text, expected := range expectedNamesByText {
		assert.Equal(t, expected, searchSpaceNames(client, text), text)
	}
}

func TestSearchSpaces_OmitsOtherOrganisations(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.CreateRoom()

	names := searchSpaceNames(fixture.SignIn(fixture.CreateOtherOrganisationManager()), "fjord")

	assert.Empty(t, names)
}

func TestSearchSpaces_FindsRenamedSpaceByNewNameOnly(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	client := fixture.SignIn(fixture.Employee)

	fixture.UpdateColumn(&room, "search_name", "polder")

	assert.Empty(t, searchSpaceNames(client, "jord"))
	assert.Len(t, searchSpaceNames(client, "older"), 1)
}
