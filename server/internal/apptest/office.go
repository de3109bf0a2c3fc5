package apptest

import (
	"sync"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"alcove/server/internal/model"
	"alcove/server/internal/search"
)

// Password is the password of every user that CreateUser creates.
const Password = "correct horse battery"

var getPasswordHash = sync.OnceValues(func() ([]byte, error) {
	return bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
})

// Office is an organisation with one building and one floor.
type Office struct {
	Organisation model.Organisation
	Building     model.Building
	Floor        model.Floor
}

// CreateOffice creates another organisation with both licences.
func (fixture *Fixture) CreateOffice() Office {
	fixture.t.Helper()
	organisation := model.Organisation{
		ID: model.NewID(), Key: model.NewID(), Name: "Northwind", LicenceRoom: true, LicenceDesk: true, LicenceExpires: "2099-12-31",
	}
	building := model.Building{
		ID: model.NewID(), OrganisationID: organisation.ID, Key: "harbour", Name: "Harbour House",
		Timezone: "Europe/Amsterdam", Address: "1 Quay Street, Amsterdam", FacilitiesEmail: "facilities@example.org",
	}
	fixture.InsertRows(&organisation, &building)
	return Office{Organisation: organisation, Building: building, Floor: fixture.CreateFloor(building, "Floor 2", 2)}
}

// CreateFloor creates a floor with an empty 400 by 400 plan.
func (fixture *Fixture) CreateFloor(building model.Building, name string, level int) model.Floor {
	fixture.t.Helper()
	floor := model.Floor{
		ID: model.NewID(), OrganisationID: building.OrganisationID, BuildingID: building.ID,
		Key: model.NewID(), Name: name, Level: level, PlanChecksum: "checksum", PlanWidth: 400, PlanHeight: 400,
	}
	fixture.InsertRows(&floor, &model.FloorPlan{FloorID: floor.ID, SVG: `<svg viewBox="0 0 400 400"/>`})
	return floor
}

// SetTimezone moves the building of the fixture to timezone. The clock keeps its instant.
func (fixture *Fixture) SetTimezone(timezone string) {
	fixture.t.Helper()
	fixture.UpdateColumn(&fixture.Building, "timezone", timezone)
}

// CreateUser creates a user of the fixture's organisation, after options have modified it.
func (fixture *Fixture) CreateUser(displayName string, options ...func(*model.User)) model.Actor {
	fixture.t.Helper()
	hash, err := getPasswordHash()
	require.NoError(fixture.t, err)
	user := model.NewUser(fixture.Organisation.ID, model.NewID()+"@example.org", displayName, model.RoleEmployee)
	user.PasswordHash = string(hash)
	for _, option := range options {
		option(&user)
	}
	fixture.InsertRows(&user)
	return model.Actor{
		OrganisationID: user.OrganisationID, UserID: user.ID, Role: user.Role, Licences: model.Licences{Room: true, Desk: true},
	}
}

// CreateOtherOrganisationManager creates a licensed manager of another organisation.
func (fixture *Fixture) CreateOtherOrganisationManager() model.Actor {
	fixture.t.Helper()
	office := fixture.CreateOffice()
	return fixture.CreateUser("Other Manager", func(user *model.User) {
		user.OrganisationID, user.Role = office.Organisation.ID, model.RoleManager
	})
}

// GetUser returns the row of actor.
func (fixture *Fixture) GetUser(actor model.Actor) model.User {
	fixture.t.Helper()
	profile, err := fixture.Accounts.GetProfile(fixture.t.Context(), actor.UserID)
	require.NoError(fixture.t, err)
	return profile.User
}

// CreateSpace creates a bookable space on the fixture's floor, after options have modified it.
func (fixture *Fixture) CreateSpace(spaceType model.SpaceType, name string, options ...func(*model.Space)) model.Space {
	fixture.t.Helper()
	space := model.Space{
		ID: model.NewID(), OrganisationID: fixture.Organisation.ID, FloorID: fixture.Floor.ID, Key: model.NewID(),
		Type: spaceType, Name: name, SearchName: search.NormalizeText(name), Capacity: 1, Bookable: true, TagCode: model.NewTagCode(),
	}
	for _, option := range options {
		option(&space)
	}
	fixture.InsertRows(&space)
	return space
}

// CreateRoom creates the room Fjord.
func (fixture *Fixture) CreateRoom() model.Space {
	return fixture.CreateSpace(model.SpaceRoom, "Fjord")
}

// CreateDesk creates Desk 2.11.
func (fixture *Fixture) CreateDesk() model.Space {
	return fixture.CreateSpace(model.SpaceDesk, "Desk 2.11")
}

// CreateLocker creates Locker 21.
func (fixture *Fixture) CreateLocker() model.Space {
	return fixture.CreateSpace(model.SpaceLocker, "Locker 21")
}
