package booking

import (
	"context"
	"errors"
	"slices"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/building"
	"alcove/server/internal/database"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

// ScanOutcome is what a user can do at a space whose sticker they scanned.
type ScanOutcome string

// The outcomes of a scan. ScanOutcome in openapi.yaml describes each.
const (
	ScanCheckIn        ScanOutcome = "checkIn"
	ScanCheckOut       ScanOutcome = "checkOut"
	ScanStartEarly     ScanOutcome = "startEarly"
	ScanTooEarly       ScanOutcome = "tooEarly"
	ScanInstantBooking ScanOutcome = "instantBooking"
	ScanTaken          ScanOutcome = "taken"
	ScanBookedLater    ScanOutcome = "bookedLater"
	ScanLockerLimit    ScanOutcome = "lockerLimit"
	ScanNotBookable    ScanOutcome = "notBookable"
)

var shorterRoomLengths = []time.Duration{30 * time.Minute, time.Hour, 2 * time.Hour}

// ScanResult is an outcome with its details. A field that does not apply is zero.
type ScanResult struct {
	Outcome ScanOutcome
	Space   model.SpaceSummary
	// Booking belongs to the user who scanned.
	Booking   *model.Booking
	Offer     *ScanOffer
	BusyFrom  time.Time
	BusyUntil time.Time
}

// ScanOffer holds the times of a booking that starts now.
type ScanOffer struct {
	Start time.Time
	// Ends ascend. There is none when no new booking fits.
	Ends []time.Time
}

// ResolveScan returns the space with tagCode and what actor can do there now. It writes nothing.
func (service *Service) ResolveScan(ctx context.Context, actor model.Actor, tagCode string) (ScanResult, error) {
	db, now := service.db.Read(ctx), service.clock.Now()
	space, err := getSpaceByTagCode(db, actor, tagCode)
	if err != nil {
		return ScanResult{}, err
	}
	bookings, err := findBookings(joinSpace(db).Where("bookings.space_id = ?", space.ID).
		Scopes(model.FilterBlockingBookings(now, now.Add(model.MaxBookingLength), now)).
		Order("bookings.starts_at"), now)
	if err != nil {
		return ScanResult{}, err
	}

	today := localtime.GetDayOf(now, space.Location())
	result := scanResolver{actor: actor, space: space, bookings: bookings, now: now, today: today}.resolve()
	result.Space = space
	if space.Type == model.SpaceLocker && result.Outcome == ScanInstantBooking {
		err = checkLockerLimit(db, model.Booking{UserID: actor.UserID, Space: space, Schedule: model.Schedule{StartsAt: now}})
		if errors.Is(err, ErrLockerLimit) {
			return ScanResult{Outcome: ScanLockerLimit, Space: space}, nil
		}
	}
	return result, err
}

func getSpaceByTagCode(db *gorm.DB, actor model.Actor, tagCode string) (model.SpaceSummary, error) {
	space, err := database.GetOne[model.Space](
		db.Select("id").Where("tag_code = ? AND organisation_id = ?", tagCode, actor.OrganisationID), "sticker")
	if err != nil {
		return model.SpaceSummary{}, err
	}
	return building.GetLicensedSpace(db, actor, space.ID)
}

// scanResolver decides the outcome of one scan.
type scanResolver struct {
	actor model.Actor
	space model.SpaceSummary
	// bookings block the space from now on, and are sorted by start.
	bookings []model.Booking
	now      time.Time
	today    localtime.Day
}

func (resolver scanResolver) resolve() ScanResult {
	// With back-to-back bookings, the one that awaits check-in comes before the one in use.
	reserved := resolver.findOwnBooking(model.BookingReserved)
	if reserved != nil && !resolver.now.Before(reserved.CheckInOpensAt) {
		return ScanResult{Outcome: ScanCheckIn, Booking: reserved}
	}
	if checkedIn := resolver.findOwnBooking(model.BookingCheckedIn); checkedIn != nil {
		return ScanResult{Outcome: ScanCheckOut, Booking: checkedIn}
	}

	result := resolver.resolveAvailability()
	if reserved == nil || !resolver.today.Contains(reserved.StartsAt) {
		return result
	}
	if result.BusyFrom.Equal(reserved.StartsAt) && resolver.allowsLength(reserved.EndsAt.Sub(result.Offer.Start)) {
		result.Outcome, result.Booking = ScanStartEarly, reserved
	} else if result.Outcome != ScanInstantBooking {
		result.Outcome, result.Booking = ScanTooEarly, reserved
	}
	return result
}

func (resolver scanResolver) findOwnBooking(status model.BookingStatus) *model.Booking {
	index := slices.IndexFunc(resolver.bookings, func(booking model.Booking) bool {
		return resolver.actor.IsUser(booking.UserID) && booking.Status == status
	})
	if index < 0 {
		return nil
	}
	return &resolver.bookings[index]
}

func (resolver scanResolver) allowsLength(length time.Duration) bool {
	return resolver.space.Type != model.SpaceRoom || length <= maxRoomLength
}

// resolveAvailability returns the outcome for a user without a booking of the space.
func (resolver scanResolver) resolveAvailability() ScanResult {
	if !resolver.space.Bookable {
		return ScanResult{Outcome: ScanNotBookable}
	}
	start, bookings := localtime.TruncateToMinute(resolver.now), resolver.bookings
	// A check-out blocks the rest of its minute. A locker booking has no start to postpone.
	if len(bookings) > 0 && bookings[0].Status == model.BookingCheckedOut && resolver.space.Type != model.SpaceLocker {
		start, bookings = bookings[0].EndsAt, bookings[1:]
	}
	if busyUntil := findFreeInstant(bookings, start); busyUntil.After(start) {
		return ScanResult{Outcome: ScanTaken, BusyUntil: busyUntil}
	}

	result := ScanResult{Outcome: ScanInstantBooking, Offer: &ScanOffer{Start: start}}
	end := resolver.getLatestEnd(start)
	if len(bookings) > 0 {
		nextStart := bookings[0].StartsAt
		if nextStart.Before(localtime.GetLater(end, resolver.today.LastMinute())) {
			result.BusyFrom = nextStart
		}
		end = localtime.GetEarlier(end, nextStart)
	}
	if result.Offer.Ends = resolver.listEnds(start, end); len(result.Offer.Ends) == 0 {
		result.Outcome = ScanBookedLater
	}
	return result
}

// findFreeInstant returns the first instant from start on that none of the sorted bookings blocks.
// Events from the calendar of a room can overlap other bookings.
func findFreeInstant(bookings []model.Booking, start time.Time) time.Time {
	for _, booking := range bookings {
		if booking.StartsAt.After(start) {
			break
		}
		start = localtime.GetLater(start, booking.EndsAt)
	}
	return start
}

// getLatestEnd lets a room pass 23:59 only to reach its minimum length.
func (resolver scanResolver) getLatestEnd(start time.Time) time.Time {
	end := resolver.today.LastMinute()
	if resolver.space.Type != model.SpaceRoom {
		return end
	}
	return localtime.GetEarlier(localtime.GetLater(end, start.Add(minRoomLength)), start.Add(maxRoomLength))
}

// listEnds returns the ends of the instant bookings that fit between start and latestEnd.
func (resolver scanResolver) listEnds(start, latestEnd time.Time) []time.Time {
	if resolver.space.Type != model.SpaceRoom {
		if latestEnd.Before(resolver.today.LastMinute()) {
			return nil
		}
		return []time.Time{latestEnd}
	}
	if latestEnd.Sub(start) < minRoomLength {
		return nil
	}
	var ends []time.Time
	for _, length := range shorterRoomLengths {
		if end := start.Add(length); end.Before(latestEnd) {
			ends = append(ends, end)
		}
	}
	return append(ends, latestEnd)
}
