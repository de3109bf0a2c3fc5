package booking

import (
	"slices"

	"gorm.io/gorm"

	"alcove/server/internal/i18n"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
	"alcove/server/internal/notice"
)

const calendarEventBatchSize = 25

var (
	calendarClashTitle = i18n.Text{EN: "Room booked twice", NL: "Ruimte dubbel geboekt", DE: "Raum doppelt gebucht"}
	// The arguments are the room and the time of the booking.
	calendarClashText = i18n.Text{
		EN: "A meeting in the calendar of %s overlaps your booking on %s. Your booking stays, but others may turn up.",
		NL: "Een vergadering in de agenda van %s overlapt met je boeking op %s. Je boeking blijft staan, maar er kunnen ook anderen komen.",
		DE: "Ein Meeting im Kalender von %s überschneidet sich mit deiner Buchung am %s. " +
			"Deine Buchung bleibt bestehen, aber es könnten auch andere kommen.",
	}
)

// ReplaceCalendarEvents makes intervals, each within one day, the calendar events of room from
// firstDay on. A user's booking that they newly overlap stays, and its owner gets a notice.
func (service *Service) ReplaceCalendarEvents(tx *gorm.DB, room model.SpaceSummary, firstDay localtime.Day, intervals []Interval) error {
	var stored []model.Booking
	// The unary plus keeps SQLite on the index by space.
	if err := tx.Where("space_id = ? AND starts_at >= ? AND source = ? AND +user_id IS NULL",
		room.ID, firstDay.Start(), model.SourceCalendar).Find(&stored).Error; err != nil {
		return err
	}
	added, removed := diffCalendarEvents(room, stored, intervals)
	if len(added)+len(removed) == 0 {
		return nil
	}
	for batch := range slices.Chunk(removed, calendarEventBatchSize) {
		if err := tx.Delete(&batch).Error; err != nil {
			return err
		}
	}
	if err := tx.Omit("user_id").CreateInBatches(added, calendarEventBatchSize).Error; err != nil {
		return err
	}
	service.publishFloorChange(tx, room)
	return service.sendCalendarClashNotices(tx, room, stored, added)
}

func diffCalendarEvents(room model.SpaceSummary, stored []model.Booking, intervals []Interval) (added, removed []model.Booking) {
	isMissing := map[Interval]bool{}
	for _, interval := range intervals {
		isMissing[interval] = true
	}
	for _, event := range stored {
		// Closing a room cancels its events too. They are stored anew.
		if isMissing[getInterval(event)] && event.Status != model.BookingCancelled {
			delete(isMissing, getInterval(event))
		} else {
			removed = append(removed, event)
		}
	}
	for interval := range isMissing {
		added = append(added, model.Booking{
			ID: model.NewID(), OrganisationID: room.OrganisationID, FloorID: room.FloorID, SpaceID: room.ID,
			Schedule: model.Schedule{StartsAt: interval.Start, EndsAt: interval.End, CheckInOpensAt: interval.Start, CheckInClosesAt: interval.End},
			Status:   model.BookingReserved, Source: model.SourceCalendar, Version: 1,
		})
	}
	return added, removed
}

func (service *Service) sendCalendarClashNotices(tx *gorm.DB, room model.SpaceSummary, previous, added []model.Booking) error {
	now := service.clock.Now()
	bookings, err := findBookings(joinSpace(tx).Where("bookings.space_id = ? AND bookings.starts_at > ? AND +bookings.user_id IS NOT NULL",
		room.ID, now.Add(-model.MaxBookingLength)), now)
	if err != nil {
		return err
	}
	for _, booking := range bookings {
		isClash := func(event model.Booking) bool { return getInterval(event).overlaps(getInterval(booking)) }
		if !booking.Status.IsActive() || !slices.ContainsFunc(added, isClash) || slices.ContainsFunc(previous, isClash) {
			continue
		}
		err := notice.Send(tx, booking.UserID, func(language model.Language) notice.Content {
			body := calendarClashText.Translate(language, room.Name, formatBookingTime(booking, language))
			return notice.Content{Title: calendarClashTitle.Translate(language), Body: body, Route: "/bookings/" + booking.ID}
		})
		if err != nil {
			return err
		}
	}
	return nil
}
