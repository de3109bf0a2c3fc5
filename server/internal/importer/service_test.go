package importer_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/importer"
	"alcove/server/internal/model"
)

func TestImport_ListsCreatedRows(t *testing.T) {
	report := newFixture(t).importFiles(nil)

	assert.Equal(t, []string{
		"created organisation acme", "created building mill", "created service item mill/tea",
		"created floor ground", "created floor first", "created department ground/support",
		"created space loom", "created user ada@example.com", "created user bjorn@example.com",
	}, listChanges(report))
}

func TestImport_StoresEveryColumnOfSpace(t *testing.T) {
	fixture := newFixture(t)

	fixture.importFiles(files{"spaces.csv": spacesHeader + ",department_key,capacity,equipment,polygon,bookable,tag_code\n" +
		`cafe,ground,Room,Café,10,20,support,8,Screen | video|screen,"1,2 3.5,4 5, 6",no,Tag-1`})

	space := fixture.getSpace("cafe")
	assert.Equal(t, model.Space{
		ID:             space.ID,
		OrganisationID: getRow[model.Organisation](fixture, "key", "acme").ID,
		FloorID:        getRow[model.Floor](fixture, "key", "ground").ID,
		DepartmentID:   new(getRow[model.Department](fixture, "key", "support").ID),
		Key:            "cafe", Type: model.SpaceRoom, Name: "Café", SearchName: "cafe", Capacity: 8,
		Equipment: []string{"screen", "video"}, X: 10, Y: 20,
		Polygon:  []model.Point{{X: 1, Y: 2}, {X: 3.5, Y: 4}, {X: 5, Y: 6}},
		Bookable: false, TagCode: "Tag-1",
	}, space)
}

func TestImport_ChangesNothingWhenRepeated(t *testing.T) {
	fixture := newFixture(t)
	fixture.importFiles(nil)

	report := fixture.importFiles(nil)

	assert.Equal(t, "0 created, 0 changed, 0 reactivated, 0 deactivated, 0 missing, 9 unchanged", report.String())
}

func TestImport_MovesSpaceWithItsBookings(t *testing.T) {
	fixture := newFixture(t)
	fixture.importFiles(nil)
	user := fixture.getUserByEmail("ada@example.com")
	actor := model.Actor{OrganisationID: user.OrganisationID, UserID: user.ID, Licences: model.Licences{Room: true}}
	booking := fixture.BookRoom(actor, fixture.getSpace("loom"), "10:00", "11:00")

	report := fixture.importFiles(files{"spaces.csv": spacesHeader + "\nloom,first,room,Big Loom,10,20"})

	assert.Equal(t, []string{"changed space loom (floor, name)"}, listChanges(report))
	assert.Equal(t, getRow[model.Floor](fixture, "key", "first").ID, fixture.GetBooking(actor, booking.ID).FloorID)
}

func TestImport_ReplacesChangedPlanWithoutScripts(t *testing.T) {
	fixture := newFixture(t)
	fixture.importFiles(nil)

	report := fixture.importFiles(files{"plan.svg": strings.Replace(plan, "<rect", `<script>a()</script><circle r="5"/><rect`, 1)})

	stored := getRow[model.FloorPlan](fixture, "floor_id", getRow[model.Floor](fixture, "key", "ground").ID)
	assert.Contains(t, listChanges(report), "changed floor ground (plan)")
	assert.Contains(t, stored.SVG, "<circle")
	assert.NotContains(t, stored.SVG, "script")
}

func TestImport_KeepsTagCodeOfExistingSpace(t *testing.T) {
	fixture := newFixture(t)
	fixture.importFiles(nil)
	generatedCode := fixture.getSpace("loom").TagCode

	report := fixture.importFiles(files{"spaces.csv": spacesHeader + ",tag_code\nloom,ground,room,Loom,10,20,other"})

	assert.NotEmpty(t, generatedCode)
	assert.Equal(t, generatedCode, fixture.getSpace("loom").TagCode)
	assert.Contains(t, report.String(), "warning: spaces.csv, row 2, tag_code: value is ignored")
}

func TestImport_KeepsPasswordOfChangedUser(t *testing.T) {
	fixture := newFixture(t)
	fixture.importFiles(nil)
	fixture.UpdateColumn(new(fixture.getUserByEmail("ada@example.com")), "password_hash", "hash")

	report := fixture.importFiles(files{"users.csv": strings.Replace(usersTable, "Ada Mensah,manager", "Ada Lind,employee", 1)})

	assert.Equal(t, []string{"changed user ada@example.com (display_name, role)"}, listChanges(report))
	assert.Equal(t, "hash", fixture.getUserByEmail("ada@example.com").PasswordHash)
}

func TestImport_ListsMissingRowsAndKeepsThem(t *testing.T) {
	fixture := newFixture(t)
	fixture.importFiles(nil)

	report := fixture.importFiles(files{"spaces.csv": spacesHeader, "users.csv": usersHeader + "\nada@example.com,Ada Mensah,manager"})

	assert.Equal(t, []string{"missing space loom", "missing user bjorn@example.com"}, listChanges(report))
	assert.True(t, fixture.getSpace("loom").Bookable)
	assert.True(t, fixture.getUserByEmail("bjorn@example.com").Active)
}

func TestImport_DeactivatesMissingUsersOfItsOrganisationOnly(t *testing.T) {
	fixture := newFixture(t)
	fixture.importFiles(nil)

	report, err := fixture.importWithOptions(files{"users.csv": usersHeader + "\nada@example.com,Ada Mensah,manager"},
		importer.Options{DeactivateMissing: true})

	require.NoError(t, err)
	assert.Equal(t, []string{"deactivated user bjorn@example.com"}, listChanges(report))
	assert.False(t, fixture.getUserByEmail("bjorn@example.com").Active)
	assert.True(t, fixture.GetUser(fixture.Employee).Active)
}

func TestImport_RefusesToDeactivateEveryUser(t *testing.T) {
	_, err := newFixture(t).importWithOptions(files{"users.csv": usersHeader}, importer.Options{DeactivateMissing: true})

	assert.Equal(t, []string{"users.csv: file has no rows, so every user would be deactivated"}, listProblems(t, err))
}

func TestImport_ListsReactivatedUser(t *testing.T) {
	fixture := newFixture(t)
	fixture.importFiles(files{"users.csv": strings.Replace(usersTable, "manager,yes", "manager,no", 1)})

	report := fixture.importFiles(nil)

	assert.Equal(t, []string{"reactivated user ada@example.com"}, listChanges(report))
}

func TestImport_SavesNothingInDryRun(t *testing.T) {
	fixture := newFixture(t)

	report, err := fixture.importWithOptions(nil, importer.Options{DryRun: true})

	require.NoError(t, err)
	assert.Len(t, report.Changes, 9)
	assert.Equal(t, 1, fixture.CountRows("organisations"))
}

func TestImport_SavesNothingWhenAddressBelongsToAnotherOrganisation(t *testing.T) {
	fixture := newFixture(t)
	fixture.CreateUser("Björn Lind", func(user *model.User) { user.Email = "bjorn@example.com" })

	_, err := fixture.importWithOptions(nil, importer.Options{})

	assert.Equal(t, []string{`users.csv, row 3, email: "bjorn@example.com" belongs to another organisation`}, listProblems(t, err))
	assert.Zero(t, fixture.CountRows("spaces"))
}

func TestImport_RefusesTagCodeOfAnotherSpace(t *testing.T) {
	fixture := newFixture(t)
	fixture.CreateSpace(model.SpaceDesk, "Desk 1", func(space *model.Space) { space.TagCode = "used" })

	_, err := fixture.importWithOptions(files{"spaces.csv": spacesHeader + ",tag_code\na,ground,desk,A,1,1,used"}, importer.Options{})

	assert.Equal(t, []string{`spaces.csv, row 2, tag_code: "used" belongs to another space`}, listProblems(t, err))
}

func TestImport_RefusesToChangeTypeOfSpace(t *testing.T) {
	fixture := newFixture(t)
	fixture.importFiles(nil)

	_, err := fixture.importWithOptions(files{"spaces.csv": strings.Replace(spacesTable, "room", "desk", 1)}, importer.Options{})

	assert.ErrorContains(t, err, `spaces.csv, row 2, type: space "loom" is a room and cannot become a desk`)
}

func TestImport_ReportsProgressPerBatch(t *testing.T) {
	var writtenCounts []int
	options := importer.Options{OnProgress: func(kind string, writtenCount, _ int) {
		if kind == "user" {
			writtenCounts = append(writtenCounts, writtenCount)
		}
	}}

	_, err := newFixture(t).importWithOptions(files{"users.csv": generateUsers(250)}, options)

	require.NoError(t, err)
	assert.Equal(t, []int{100, 200, 250}, writtenCounts)
}
