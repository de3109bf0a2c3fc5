package booking

import (
	"cmp"
	"context"
	"math"
	"slices"
	"time"

	"golang.org/x/text/collate"
	"golang.org/x/text/language"
	"gorm.io/gorm"

	"alcove/server/internal/building"
	"alcove/server/internal/database"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

// LockerStatus is the availability of a locker for the rest of a day.
type LockerStatus string

// The states of a locker.
const (
	LockerFree   LockerStatus = "free"
	LockerBooked LockerStatus = "booked"
	LockerMine   LockerStatus = "mine"
)

// Locker is a bookable locker with its position on the plan.
type Locker struct {
	model.SpaceSummary
	model.Point
	Status LockerStatus
}

// LockerList holds the lockers of one floor on one day.
type LockerList struct {
	Day localtime.Day
	// NearSpace is the space that Lockers are sorted by distance from. Without one, they are sorted by name.
	NearSpace *model.SpaceSummary
	Lockers   []Locker
}

// ListLockers returns the lockers on a floor for the day of nearBookingID. When that is empty,
// it uses today and the current room or desk booking of actor on the floor.
func (service *Service) ListLockers(ctx context.Context, actor model.Actor, floorID, nearBookingID string) (LockerList, error) {
	db, now := service.db.Read(ctx), service.clock.Now()
	if err := actor.Licences.RequireSpaceType(model.SpaceLocker); err != nil {
		return LockerList{}, err
	}
	location, err := getFloorLocation(db, actor, floorID)
	if err != nil {
		return LockerList{}, err
	}
	var nearBooking model.Booking
	if nearBookingID != "" {
		nearBooking, err = getOwnBooking(db, actor, nearBookingID, now)
	} else {
		nearBooking, err = findCurrentBooking(db, actor, floorID, localtime.GetDayOf(now, location), now)
	}
	if err != nil {
		return LockerList{}, err
	}

	list := LockerList{Day: localtime.GetDayOf(localtime.GetLater(now, nearBooking.StartsAt), location)}
	if list.Lockers, err = findLockers(db, actor, floorID, list.Day, now); err != nil {
		return LockerList{}, err
	}
	if nearBooking.FloorID == floorID {
		list.NearSpace = &nearBooking.Space
		err = sortByDistance(db, list.Lockers, nearBooking.SpaceID)
	}
	return list, err
}

func getFloorLocation(db *gorm.DB, actor model.Actor, floorID string) (*time.Location, error) {
	floor, err := building.GetFloor(db, actor, floorID)
	if err != nil {
		return nil, err
	}
	floorBuilding, err := database.GetInOrganisation[model.Building](db, actor.OrganisationID, floor.BuildingID, "building")
	if err != nil {
		return nil, err
	}
	return floorBuilding.Location(), nil
}

// findCurrentBooking returns the first room or desk booking that has not ended, or the zero Booking.
func findCurrentBooking(db *gorm.DB, actor model.Actor, floorID string, today localtime.Day, now time.Time) (model.Booking, error) {
	var booking model.Booking
	err := joinSpace(db).
		Where("bookings.user_id = ? AND bookings.floor_id = ? AND bookings.status <> ? AND Space.type <> ?",
			actor.UserID, floorID, model.BookingCheckedOut, model.SpaceLocker).
		Scopes(model.FilterBlockingBookings(now, today.End(), now)).
		Order("bookings.starts_at").Limit(1).Find(&booking).Error
	return booking, err
}

// findLockers sorts by name, with numbers in numeric order.
func findLockers(db *gorm.DB, actor model.Actor, floorID string, day localtime.Day, now time.Time) ([]Locker, error) {
	status := db.Table("bookings").
		Select("iif(bookings.user_id = ? AND bookings.status <> ?, ?, ?)",
			actor.UserID, model.BookingCheckedOut, LockerMine, LockerBooked).
		Where("bookings.space_id = spaces.id").
		Scopes(model.FilterBlockingBookings(localtime.GetLater(now, day.Start()), day.End(), now))
	var lockers []Locker
	err := db.Table("spaces").
		Select("space_summaries.*, spaces.x, spaces.y, coalesce((?), ?) AS status", status, LockerFree).
		Joins("JOIN space_summaries ON space_summaries.id = spaces.id").
		Where("spaces.floor_id = ? AND spaces.type = ? AND spaces.bookable", floorID, model.SpaceLocker).
		Find(&lockers).Error

	collator := collate.New(language.Und, collate.Numeric)
	slices.SortFunc(lockers, func(first, second Locker) int { return collator.CompareString(first.Name, second.Name) })
	return lockers, err
}

func sortByDistance(db *gorm.DB, lockers []Locker, originSpaceID string) error {
	origin, err := database.GetOne[model.Point](db.Table("spaces").Select("x, y").Where("id = ?", originSpaceID), "space")
	getDistance := func(locker Locker) float64 { return math.Hypot(locker.X-origin.X, locker.Y-origin.Y) }
	slices.SortStableFunc(lockers, func(first, second Locker) int { return cmp.Compare(getDistance(first), getDistance(second)) })
	return err
}
