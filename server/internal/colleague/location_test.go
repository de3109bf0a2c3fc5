package colleague_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
	"alcove/server/internal/colleague"
	"alcove/server/internal/model"
)

func shareLocation(user *model.User) { user.ShareLocation = true }

// newFixture returns a fixture with Anders, who shares his location.
func newFixture(t *testing.T) (*apptest.Fixture, model.Actor) {
	t.Helper()
	fixture := apptest.NewFixture(t)
	return fixture, fixture.CreateUser("Anders Lind", shareLocation)
}

func getLocation(t *testing.T, fixture *apptest.Fixture) colleague.Location {
	t.Helper()
	colleagues := searchColleagues(t, fixture, "anders")
	require.Len(t, colleagues, 1)
	require.NotNil(t, colleagues[0].Location)
	return *colleagues[0].Location
}

func checkInAtDesk(fixture *apptest.Fixture, actor model.Actor) model.Booking {
	input := fixture.NewDayInput(fixture.CreateDesk(), apptest.Today)
	input.CheckIn = true
	return fixture.CreateBooking(actor, input)
}

func TestLocation_NamesSpaceFloorAndBuilding(t *testing.T) {
	fixture, anders := newFixture(t)
	booking := checkInAtDesk(fixture, anders)

	assert.Equal(t, colleague.Location{Space: colleague.Space{
		SpaceID: booking.SpaceID, SpaceName: "Desk 2.11", FloorID: fixture.Floor.ID, FloorName: "Floor 2",
		BuildingID: fixture.Building.ID, BuildingName: "Harbour House", Timezone: "Europe/Amsterdam",
	}}, getLocation(t, fixture))
}

func TestLocation_IsRoomOnlyDuringMeeting(t *testing.T) {
	fixture, anders := newFixture(t)
	checkInAtDesk(fixture, anders)
	fixture.StartMeeting(anders, fixture.CreateRoom(), "10:00", "11:00")
	fixture.BookRoom(anders, fixture.CreateRoom(), "11:01", "12:00")
	assert.Equal(t, "Fjord", getLocation(t, fixture).SpaceName)

	fixture.SetTime("11:00")

	assert.Equal(t, "Desk 2.11", getLocation(t, fixture).SpaceName)
}

func TestLocation_IsNextBookingBeforeArrival(t *testing.T) {
	fixture, anders := newFixture(t)
	fixture.BookRoom(anders, fixture.CreateRoom(), "14:00", "15:00")
	fixture.BookDay(anders, fixture.CreateDesk(), apptest.Today)

	location := getLocation(t, fixture)

	assert.Equal(t, "Desk 2.11", location.SpaceName)
	assert.Equal(t, new(fixture.ParseTime("09:00")), location.ArrivesAt)
}

func TestLocation_IsLastBookingAfterItsEnd(t *testing.T) {
	fixture, anders := newFixture(t)
	fixture.StartMeeting(anders, fixture.CreateRoom(), "09:00", "10:00")
	fixture.StartMeeting(anders, fixture.CreateRoom(), "10:00", "11:00")

	fixture.SetTime("12:00")

	assert.Equal(t, new(fixture.ParseTime("11:00")), getLocation(t, fixture).EndedAt)
}

func TestLocation_IncludesMeetingAcrossMidnight(t *testing.T) {
	fixture, anders := newFixture(t)
	fixture.StartMeeting(anders, fixture.CreateRoom(), "23:00", "2027-02-10 01:00")

	fixture.SetTime("2027-02-10 00:30")

	assert.Equal(t, "Fjord", getLocation(t, fixture).SpaceName)
}

func TestLocation_UsesDateOfBuilding(t *testing.T) {
	fixture, anders := newFixture(t)
	fixture.SetTimezone("America/Los_Angeles")
	fixture.SetTime("08:00")
	fixture.StartMeeting(anders, fixture.CreateRoom(), "08:00", "09:00")
	fixture.BookDay(anders, fixture.CreateDesk(), "2027-02-10")

	fixture.SetTime("23:59") // 10 February in UTC.

	assert.Equal(t, "Fjord", getLocation(t, fixture).SpaceName)
}

func TestSearchColleagues_OmitsSharingColleagueWithoutBookingToday(t *testing.T) {
	for name, arrange := range map[string]func(*apptest.Fixture, model.Actor){
		"no booking": func(*apptest.Fixture, model.Actor) {},
		"locker": func(fixture *apptest.Fixture, anders model.Actor) {
			fixture.BookDay(anders, fixture.CreateLocker(), apptest.Today)
		},
		"tomorrow": func(fixture *apptest.Fixture, anders model.Actor) {
			fixture.BookDay(anders, fixture.CreateDesk(), "2027-02-10")
		},
		"ended at midnight": func(fixture *apptest.Fixture, anders model.Actor) {
			fixture.StartMeeting(anders, fixture.CreateRoom(), "23:00", "2027-02-10 00:00")
			fixture.SetTime("2027-02-10 00:00")
		},
		"released": func(fixture *apptest.Fixture, anders model.Actor) {
			fixture.BookDay(anders, fixture.CreateDesk(), apptest.Today)
			fixture.SetTime("09:15")
		},
		"cancelled": func(fixture *apptest.Fixture, anders model.Actor) {
			fixture.UpdateColumn(&model.Booking{ID: checkInAtDesk(fixture, anders).ID}, "status", model.BookingCancelled)
		},
		"unlicensed type": func(fixture *apptest.Fixture, anders model.Actor) {
			checkInAtDesk(fixture, anders)
			fixture.Employee.Licences.Desk = false
		},
	} {
		t.Run(name, func(t *testing.T) {
			fixture, anders := newFixture(t)
			arrange(fixture, anders)

			assert.Empty(t, searchColleagues(t, fixture, "anders"))
		})
	}
}

func TestSearchColleagues_HidesLocationOnceSharingStops(t *testing.T) {
	fixture, anders := newFixture(t)
	checkInAtDesk(fixture, anders)

	fixture.UpdateColumn(&model.User{ID: anders.UserID}, "share_location", false)

	assert.Equal(t, []colleague.Colleague{{ID: anders.UserID, DisplayName: "Anders Lind"}}, searchColleagues(t, fixture, "anders"))
}
