package booking

import (
	"cmp"
	"context"
	"slices"

	"alcove/server/internal/building"
	"alcove/server/internal/database"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

// listedBooking holds the columns of a booking that its owner is shown.
type listedBooking struct {
	model.Booking
	hasAttachments bool
}

// selectOwnBookings reads only columns that bookings_by_user covers.
const selectOwnBookings = `
	SELECT bookings.id, title, starts_at, ends_at, arrival_at, check_in_opens_at, check_in_closes_at, requires_check_in,
	       status, checked_in_at, extension_count, source, calendar_event_id, series_id, version,
	       space.type = 'room' AND ` + hasAttachmentsCondition + `, ` + building.SpaceSummaryColumns + `
	FROM bookings
	JOIN space_summaries AS space ON space.id = bookings.space_id
	WHERE user_id = ? AND starts_at > ? AND ends_at > ? AND status <> 'cancelled' AND NOT replaced`

func listOwnBookingFields(row *listedBooking) []any {
	return append([]any{
		&row.ID, &row.Title, &row.StartsAt, &row.EndsAt, &row.ArrivalAt, &row.CheckInOpensAt, &row.CheckInClosesAt, &row.RequiresCheckIn,
		&row.Status, &row.CheckedInAt, &row.ExtensionCount, &row.Source, &row.CalendarEventID, &row.SeriesID, &row.Version,
		&row.hasAttachments,
	}, building.ListSpaceSummaryFields(&row.Space)...)
}

// ListBookings returns the bookings of actor from today on, by start, without cancelled and
// replaced ones and those of unlicensed types.
func (service *Service) ListBookings(ctx context.Context, actor model.Actor) ([]model.Booking, error) {
	db, now := service.db.Read(ctx), service.clock.Now()
	// Today depends on the building, so the query bounds it for every time zone.
	earliestEnd := now.Add(-model.MaxBookingLength)
	query := db.Raw(selectOwnBookings, actor.UserID, earliestEnd.Add(-model.MaxBookingLength), earliestEnd)
	rows, err := database.ScanRows(query, listOwnBookingFields)
	if err != nil {
		return nil, err
	}
	// ORDER BY would need a sorter for the id, which orders the bookings of one start by creation.
	slices.SortFunc(rows, func(first, second listedBooking) int {
		return cmp.Or(first.StartsAt.Compare(second.StartsAt), cmp.Compare(first.ID, second.ID))
	})

	bookings := make([]model.Booking, 0, len(rows))
	bookingsToLoad := map[string]*model.Booking{}
	for _, row := range rows {
		today := localtime.GetDayOf(now, row.Space.Location())
		if !row.EndsAt.After(today.Start()) || actor.Licences.RequireSpaceType(row.Space.Type) != nil {
			continue
		}
		row.OrganisationID, row.UserID, row.FloorID, row.SpaceID = actor.OrganisationID, actor.UserID, row.Space.FloorID, row.Space.ID
		row.Space.OrganisationID = actor.OrganisationID
		row.Status = row.GetEffectiveStatus(now)
		bookings = append(bookings, row.Booking)
		if row.hasAttachments {
			bookingsToLoad[row.ID] = &bookings[len(bookings)-1]
		}
	}
	return bookings, loadAttachments(db, bookingsToLoad)
}
