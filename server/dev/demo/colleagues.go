package demo

import (
	"math/rand/v2"
	"slices"
	"time"

	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

const (
	attendanceRate = 0.9
	lockerRate     = 0.3
	meetingStep    = 30 * time.Minute
)

// reservedSpaceKeys are never booked by colleagues: the employee's desk and locker, and one space of each type to try.
var reservedSpaceKeys = []string{employeeDeskKey, employeeLockerKey, "heath", "desk-2-06", "locker-22"}

var meetingTitles = []string{
	"Stand-up", "Sprint review", "Client call", "Interview", "One-to-one", "Budget check", "Roadmap", "Workshop",
}

// building is a demo building with the colleagues who work in it.
type building struct {
	model.Building
	rooms      []model.Space
	lockers    []model.Space
	colleagues []colleague
}

type colleague struct {
	model.User
	// desks are the adjacent desks from which only this colleague picks.
	desks []model.Space
}

// assignColleagues spreads the users, in their order, evenly over the desks of all buildings.
func assignColleagues(rows []model.Building, spaces []model.Space, users []model.User) []building {
	buildings := make([]building, len(rows))
	buildingsByFloorID := map[string]*building{}
	for index, row := range rows {
		buildings[index].Building = row
		for _, floor := range row.Floors {
			buildingsByFloorID[floor.ID] = &buildings[index]
		}
	}

	var desks []model.Space
	for _, space := range spaces {
		building := buildingsByFloorID[space.FloorID]
		switch {
		case slices.Contains(reservedSpaceKeys, space.Key):
		case space.Type == model.SpaceRoom:
			building.rooms = append(building.rooms, space)
		case space.Type == model.SpaceLocker:
			building.lockers = append(building.lockers, space)
		default:
			desks = append(desks, space)
		}
	}

	users = slices.DeleteFunc(slices.Clone(users), func(user model.User) bool {
		return user.Email == EmployeeEmail || user.Email == NewEmployeeEmail
	})
	for index, user := range users {
		ownDesks := desks[index*len(desks)/len(users) : (index+1)*len(desks)/len(users)]
		building := buildingsByFloorID[ownDesks[0].FloorID]
		isElsewhere := func(desk model.Space) bool { return buildingsByFloorID[desk.FloorID] != building }
		building.colleagues = append(building.colleagues,
			colleague{User: user, desks: slices.DeleteFunc(slices.Clone(ownDesks), isElsewhere)})
	}
	return buildings
}

// planDay returns the colleagues' bookings for day. A date always gives the same ones, so screenshots are repeatable.
func (building building) planDay(day localtime.Day) []model.Booking {
	random := rand.New(rand.NewPCG(uint64(day.Start().Unix()), 0))
	freeLockers := slices.Clone(building.lockers)
	random.Shuffle(len(freeLockers), func(i, j int) { freeLockers[i], freeLockers[j] = freeLockers[j], freeLockers[i] })

	var bookings []model.Booking
	var organisers []model.User
	for _, colleague := range building.colleagues {
		if random.Float64() > attendanceRate {
			continue
		}
		bookings = append(bookings, newDayBooking(colleague.User, pickItem(random, colleague.desks), day))
		if random.Float64() < lockerRate && len(freeLockers) > 0 {
			bookings = append(bookings, newDayBooking(colleague.User, freeLockers[0], day))
			freeLockers = freeLockers[1:]
		}
		if colleague.Email != ManagerEmail {
			organisers = append(organisers, colleague.User)
		}
	}
	for _, room := range building.rooms {
		bookings = append(bookings, planMeetings(random, room, organisers, day)...)
	}
	return bookings
}

// planMeetings fills about a third of the whole day, so that the map is also busy for a developer who works at night.
func planMeetings(random *rand.Rand, room model.Space, organisers []model.User, day localtime.Day) (meetings []model.Booking) {
	start := day.Start().Add(time.Duration(random.IntN(5)) * meetingStep)
	for start.Before(day.End()) {
		length := min(time.Duration(1+random.IntN(3))*meetingStep, day.End().Sub(start))
		meetings = append(meetings, newMeeting(pickItem(random, organisers), room, pickItem(random, meetingTitles), start, length))
		start = start.Add(length + time.Duration(2+random.IntN(7))*meetingStep)
	}
	return meetings
}

func pickItem[Item any](random *rand.Rand, items []Item) Item {
	return items[random.IntN(len(items))]
}
