package colleague_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"alcove/server/internal/apptest"
	"alcove/server/internal/colleague"
	"alcove/server/internal/database"
	"alcove/server/internal/model"
)

func searchColleagues(t *testing.T, fixture *apptest.Fixture, text string) []colleague.Colleague {
	t.Helper()
	colleagues, _, err := fixture.Colleagues.SearchColleagues(t.Context(), fixture.Employee, text)
	require.NoError(t, err)
	return colleagues
}

func searchNames(t *testing.T, fixture *apptest.Fixture, text string) (names []string) {
	t.Helper()
	for _, found := range searchColleagues(t, fixture, text) {
		names = append(names, found.DisplayName)
	}
	return names
}

func TestSearchColleagues_MatchesWordPrefixesIgnoringCaseAndAccents(t *testing.T) {
	fixture := apptest.NewFixture(t)
	for _, name := range []string{"Anders Lind", "Anaïs Okafor", "Łukasz Sørensen", "Jean-Luc O'Brien", "Иван Петров"} {
		fixture.CreateUser(name)
	}

	for text, expected := range map[string][]string{
		"an":              {"Anaïs Okafor", "Anders Lind"},
		"ANAIS":           {"Anaïs Okafor"},
		"  lind  ánd ":    {"Anders Lind"},
		"lukasz sorensen": {"Łukasz Sørensen"},
		"luc":             {"Jean-Luc O'Brien"},
		"o’brien":         {"Jean-Luc O'Brien"},
		"пет":             {"Иван Петров"},
		"ders":            nil,
		"anders okafor":   nil,
	} {
		assert.Equal(t, expected, searchNames(t, fixture, text), text)
	}
}

func TestSearchColleagues_TreatsQuerySyntaxAsText(t *testing.T) {
	fixture := apptest.NewFixture(t)

	for _, text := range []string{"", " ", "*", `"`, "%", "maya OR omar", "NOT maya", "name:maya", strings.Repeat("x ", 100)} {
		assert.Empty(t, searchNames(t, fixture, text), text)
	}
}

func TestSearchColleagues_DoesNotMatchOrganisationID(t *testing.T) {
	fixture := apptest.NewFixture(t)

	assert.Empty(t, searchNames(t, fixture, fixture.Organisation.ID[:4]))
}

func TestSearchColleagues_OmitsDeactivatedUsersAndOtherOrganisations(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.CreateUser("Other Employee", func(user *model.User) { user.Active = false })
	fixture.CreateOtherOrganisationManager()

	assert.Empty(t, searchNames(t, fixture, "other"))
}

func TestSearchColleagues_FollowsRename(t *testing.T) {
	fixture := apptest.NewFixture(t)

	fixture.UpdateColumn(&model.User{ID: fixture.Manager.UserID}, "search_name", "omar visser")

	assert.Len(t, searchNames(t, fixture, "visser"), 1)
	assert.Empty(t, searchNames(t, fixture, "haddad"))
}

func TestNameIndex_KeepsNoTraceOfDeletedUser(t *testing.T) {
	fixture := apptest.NewFixture(t)
	hasIndexedName := func() bool {
		hasRows, err := database.HasRows(fixture.DB.Read(t.Context()).Table("user_search_data").Where("instr(block, 'addad')"))
		require.NoError(t, err)
		return hasRows
	}
	require.True(t, hasIndexedName())

	require.NoError(t, fixture.DB.Write(t.Context(), func(tx *gorm.DB) error {
		return tx.Delete(&model.User{ID: fixture.Manager.UserID}).Error
	}))

	assert.False(t, hasIndexedName())
}

func TestSearchColleagues_ReportsTruncation(t *testing.T) {
	fixture := apptest.NewFixture(t)
	for index := range colleague.MaxResultCount + 1 {
		fixture.CreateUser(fmt.Sprintf("Anna %d", index))
	}

	colleagues, isTruncated, err := fixture.Colleagues.SearchColleagues(t.Context(), fixture.Employee, "anna")

	require.NoError(t, err)
	assert.Len(t, colleagues, colleague.MaxResultCount)
	assert.True(t, isTruncated)
}

func TestSearchColleagues_DoesNotCountAbsentColleaguesTowardsLimit(t *testing.T) {
	fixture := apptest.NewFixture(t)
	for index := range colleague.MaxResultCount + 1 {
		fixture.CreateUser(fmt.Sprintf("Anna %d", index), shareLocation)
	}
	fixture.CreateUser("Anna Rao")

	assert.Equal(t, []string{"Anna Rao"}, searchNames(t, fixture, "anna"))
}
