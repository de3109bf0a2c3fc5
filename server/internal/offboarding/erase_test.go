package offboarding_test

import (
	"bytes"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
	"alcove/server/internal/database"
	"alcove/server/internal/model"
)

// findInDatabase returns those of texts that occur, in any case, in the bytes of the database's
// files. That covers every table and index, free pages and the write-ahead log.
func findInDatabase(t *testing.T, fixture *apptest.Fixture, texts ...string) (foundTexts []string) {
	t.Helper()
	var content []byte
	for _, suffix := range []string{"", "-wal"} {
		fileContent, err := os.ReadFile(filepath.Join(fixture.Config.DataDirectory, database.FileName+suffix))
		require.NoError(t, err)
		content = append(content, bytes.ToLower(fileContent)...)
	}
	for _, text := range texts {
		if bytes.Contains(content, []byte(strings.ToLower(text))) {
			foundTexts = append(foundTexts, text)
		}
	}
	return foundTexts
}

// listTables returns the names that query selects.
func listTables(t *testing.T, fixture *apptest.Fixture, query string) (tables []string) {
	t.Helper()
	require.NoError(t, fixture.DB.Read(t.Context()).Raw(query).Scan(&tables).Error)
	return tables
}

func eraseEmployee(t *testing.T, fixture *apptest.Fixture) error {
	t.Helper()
	return fixture.Offboarding.EraseUser(t.Context(), fixture.GetUser(fixture.Employee).Email)
}

func TestEraseUser_LeavesNoTraceInDatabase(t *testing.T) {
	fixture := newFixtureWithPersonalData(t)
	user := fixture.GetUser(fixture.Employee)
	personalTexts := []string{user.DisplayName, "maya", user.Email, user.ID, meetingTitle, passkeyName, pushToken, apptest.VisitorContact.Email}
	require.Equal(t, personalTexts, findInDatabase(t, fixture, personalTexts...))

	require.NoError(t, eraseEmployee(t, fixture))

	assert.Empty(t, findInDatabase(t, fixture, personalTexts...))
}

// A table that is added later fails this test until the erasure test stores a row in it.
func TestEraseUser_IsTestedWithEveryDependentTable(t *testing.T) {
	fixture := newFixtureWithPersonalData(t)

	tables := listTables(t, fixture, `
		WITH RECURSIVE dependents (name) AS (
			VALUES ('users')
			UNION
			SELECT child.name FROM dependents, sqlite_schema AS child, pragma_foreign_key_list(child.name) AS foreign_key
			WHERE child.type = 'table' AND foreign_key."table" = dependents.name
		)
		SELECT name FROM dependents`)

	require.Contains(t, tables, "push_tokens")
	emptyTables := slices.DeleteFunc(tables, func(table string) bool { return fixture.CountRows(table) > 0 })
	assert.Empty(t, emptyTables, "newFixtureWithPersonalData must store a row in each of these tables")
}

func TestEraseUser_KeepsVisitCancellationOnlyUntilSent(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.InviteVisitor(fixture.Employee, "14:00")
	fixture.DeliverMail()

	require.NoError(t, eraseEmployee(t, fixture))

	sent := fixture.DeliverMail()
	require.Len(t, sent, 2)
	assert.Equal(t, "CANCEL", sent[1].Calendar.Method)
	require.NoError(t, fixture.DB.TruncateLog(t.Context()))
	assert.Empty(t, findInDatabase(t, fixture, "Maya Chen", apptest.VisitorContact.Name))
}

func TestEraseUser_MailsCancelledOrderToFacilities(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.BookRoomWithExtra("14:00", "15:00", "14:00")
	fixture.DeliverMail()

	require.NoError(t, eraseEmployee(t, fixture))

	sent := fixture.DeliverMail()
	require.Len(t, sent, 2)
	assert.Equal(t, "Cancelled order", sent[1].Heading)
}

func TestEraseUser_KeepsDataOfColleagues(t *testing.T) {
	fixture := apptest.NewFixture(t)
	booking := fixture.BookRoom(fixture.Manager, fixture.CreateRoom(), "14:00", "15:00")
	visitor := fixture.InviteVisitor(fixture.Manager, "14:00")

	require.NoError(t, eraseEmployee(t, fixture))

	assert.Equal(t, model.BookingReserved, fixture.GetBooking(fixture.Manager, booking.ID).Status)
	assert.Equal(t, model.VisitorExpected, fixture.GetVisitor(visitor.ID).Status)
	assert.Len(t, fixture.DeliverMail(), 1)
}

func TestEraseUser_KeepsPhotosOfSpaces(t *testing.T) {
	fixture := newFixtureWithPersonalData(t)

	require.NoError(t, eraseEmployee(t, fixture))

	assert.Equal(t, 1, fixture.CountRows("photos"))
}

func TestEraseUser_RefusesHostOfVisitorOnSite(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.SetVisitorStatus(fixture.InviteVisitor(fixture.Employee, "08:30").ID, model.VisitorArrived)

	assert.ErrorContains(t, eraseEmployee(t, fixture), "visitor who is on site")
}
