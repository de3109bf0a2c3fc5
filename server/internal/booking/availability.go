package booking

import (
	"context"
	"time"

	"alcove/server/internal/apperror"
	"alcove/server/internal/building"
	"alcove/server/internal/database"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

const (
	maxAvailabilityDays = 14
	// The extra hour admits 14 calendar days that include a clock change.
	maxAvailabilityWindow = maxAvailabilityDays*24*time.Hour + time.Hour
)

// BusyInterval is an interval in which a space is blocked.
type BusyInterval struct {
	SpaceID      string
	StartsAt     time.Time
	EndsAt       time.Time
	IsOwnBooking bool
}

// TimelineEntry is a busy interval with what the caller may know about it. Fields that the
// caller may not see are empty.
type TimelineEntry struct {
	BusyInterval
	BookingID  string
	Title      string
	HolderName string
}

// ListBusyIntervals returns the intervals on a floor that overlap [start, end), by start.
func (service *Service) ListBusyIntervals(ctx context.Context, actor model.Actor, floorID string, start, end time.Time) ([]BusyInterval, error) {
	if !end.After(start) || end.Sub(start) > maxAvailabilityWindow {
		return nil, apperror.InvalidRequest.Errorf("end %s must be after start %s, by at most %d days",
			localtime.FormatInstant(end), localtime.FormatInstant(start), maxAvailabilityDays)
	}
	db := service.db.Read(ctx)
	query := db.Table("bookings").
		Select("space_id, starts_at, ends_at, user_id IS ?", actor.UserID).
		Where("floor_id = (SELECT id FROM floors WHERE id = ? AND organisation_id = ?)", floorID, actor.OrganisationID).
		Scopes(model.FilterBlockingBookings(start, end, service.clock.Now())).
		Order("starts_at")
	intervals, err := database.ScanRows(query, func(row *BusyInterval) []any {
		return []any{&row.SpaceID, &row.StartsAt, &row.EndsAt, &row.IsOwnBooking}
	})
	if err == nil && len(intervals) == 0 {
		// An unknown floor has no intervals either.
		_, err = building.GetFloor(db, actor, floorID)
	}
	return intervals, err
}

// GetTimeline returns the busy intervals of a space on date, or today when date is nil.
func (service *Service) GetTimeline(ctx context.Context, actor model.Actor, spaceID string, date *time.Time) ([]TimelineEntry, error) {
	db := service.db.Read(ctx)
	space, err := building.GetLicensedSpace(db, actor, spaceID)
	if err != nil {
		return nil, err
	}
	now := service.clock.Now()
	day := localtime.GetDayOf(now, space.Location())
	if date != nil {
		day = localtime.NewDay(*date, space.Location())
	}

	var entries []TimelineEntry
	err = db.Table("bookings").
		Select(`space_id, starts_at, ends_at, user_id IS @userID AS is_own_booking,
			iif(user_id = @userID OR (@isManager AND user_id IS NOT NULL), bookings.id, '') AS booking_id,
			iif(user_id = @userID, title, '') AS title,
			iif(@showsHolders AND users.share_location, users.display_name, '') AS holder_name`,
			map[string]any{
				"userID":       actor.UserID,
				"isManager":    actor.IsManager(),
				"showsHolders": actor.UserID != "" && day.Contains(now) && space.Type != model.SpaceLocker,
			}).
		Joins("LEFT JOIN users ON users.id = bookings.user_id").
		Where("space_id = ?", spaceID).
		Scopes(model.FilterBlockingBookings(day.Start(), day.End(), now)).
		Order("starts_at").Find(&entries).Error
	return entries, err
}
