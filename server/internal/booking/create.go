package booking

import (
	"context"
	"strings"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/apperror"
	"alcove/server/internal/building"
	"alcove/server/internal/database"
	"alcove/server/internal/extra"
	"alcove/server/internal/idempotency"
	"alcove/server/internal/model"
	"alcove/server/internal/visitor"
)

// CreateInput describes a new booking.
type CreateInput struct {
	SpaceID string
	Times
	Title string
	// Extras and Visitors are for rooms only.
	Extras   []extra.Input
	Visitors []visitor.Input
	// CheckIn also checks the booking in, which requires its check-in window to be open.
	CheckIn bool
	// ReplacesBookingID names a released booking of the same user.
	ReplacesBookingID string
	// Source and CalendarEventID are for a portal key only.
	Source          model.BookingSource
	CalendarEventID string
	// IdempotencyKey makes a repeated call with equal input return the first booking.
	IdempotencyKey string
	seriesID       string
}

// CreateBooking books a space for actor.
func (service *Service) CreateBooking(ctx context.Context, actor model.Actor, input CreateInput) (model.Booking, error) {
	return service.writeBooking(ctx, func(tx *gorm.DB, now time.Time) (model.Booking, error) {
		return service.createBooking(tx, actor, input, now)
	})
}

func (service *Service) createBooking(tx *gorm.DB, actor model.Actor, input CreateInput, now time.Time) (model.Booking, error) {
	checksum, err := idempotency.GetChecksum(actor.UserID, input.IdempotencyKey, input)
	if err != nil {
		return model.Booking{}, err
	}
	if previous, isRetry, err := findPreviousResult(tx, actor, input.IdempotencyKey, checksum, now); isRetry || err != nil {
		return previous, err
	}

	booking, err := buildBooking(tx, actor, input, now)
	if err != nil {
		return model.Booking{}, err
	}
	if err := checkAvailability(tx, booking, Interval{}, now); err != nil {
		return model.Booking{}, err
	}
	booking.IdempotencyKey, booking.RequestChecksum = input.IdempotencyKey, checksum
	if err := tx.Create(&booking).Error; err != nil {
		return model.Booking{}, err
	}
	if err := service.publishChange(tx, booking); err != nil {
		return model.Booking{}, err
	}

	if input.ReplacesBookingID != "" {
		if err := service.replaceReleasedBooking(tx, actor, input.ReplacesBookingID, booking, now); err != nil {
			return model.Booking{}, err
		}
	}
	if err := service.createAttachments(tx, booking, input, now); err != nil {
		return model.Booking{}, err
	}
	return booking, saveDefaultArrival(tx, booking, now)
}

// buildBooking applies every rule that does not depend on other bookings.
func buildBooking(db *gorm.DB, actor model.Actor, input CreateInput, now time.Time) (model.Booking, error) {
	source, err := getSource(actor, input)
	if err != nil {
		return model.Booking{}, err
	}
	space, err := building.GetLicensedSpace(db, actor, input.SpaceID)
	if err != nil {
		return model.Booking{}, err
	}
	times, err := fillDefaultArrival(db, actor.UserID, space, input.Times)
	if err != nil {
		return model.Booking{}, err
	}
	schedule, err := newScheduler(space, now).buildSchedule(times)
	if err != nil {
		return model.Booking{}, err
	}

	booking := model.Booking{
		ID:              model.NewID(),
		OrganisationID:  space.OrganisationID,
		FloorID:         space.FloorID,
		SpaceID:         space.ID,
		Space:           space,
		UserID:          actor.UserID,
		Schedule:        schedule,
		RequiresCheckIn: space.Type != model.SpaceLocker,
		Status:          model.BookingReserved,
		Source:          source,
		CalendarEventID: input.CalendarEventID,
		SeriesID:        input.seriesID,
		Version:         1,
	}
	if err := setTitle(&booking, input.Title); err != nil {
		return model.Booking{}, err
	}
	if input.CheckIn {
		err = markCheckedIn(&booking, now)
	}
	return booking, err
}

func setTitle(booking *model.Booking, title string) error {
	booking.Title = strings.TrimSpace(title)
	if booking.Title != "" && booking.Space.Type != model.SpaceRoom {
		return apperror.InvalidRequest.Errorf("title is for rooms only, not for a %s", booking.Space.Type)
	}
	return nil
}

func (service *Service) replaceReleasedBooking(tx *gorm.DB, actor model.Actor, releasedID string, replacement model.Booking, now time.Time) error {
	released, err := getOwnBooking(tx, actor, releasedID, now)
	if err != nil {
		return err
	}
	if released.Status != model.BookingReleased || released.Replaced {
		return ErrVersionConflict.Errorf("replacesBookingId %s must name a released booking that has no replacement", releasedID)
	}
	if err := service.moveAttachments(tx, released, replacement, now); err != nil {
		return err
	}
	released.Replaced = true
	return service.saveBooking(tx, &released)
}

func findPreviousResult(db *gorm.DB, actor model.Actor, idempotencyKey, checksum string, now time.Time) (model.Booking, bool, error) {
	if idempotencyKey == "" {
		return model.Booking{}, false, nil
	}
	type keyedBooking struct{ id, checksum string }
	// SQLite uses the partial index only when the query repeats its condition.
	query := db.Raw("SELECT id, request_checksum FROM bookings WHERE user_id = ? AND idempotency_key = ? AND idempotency_key <> ''",
		actor.UserID, idempotencyKey)
	rows, err := database.ScanRows(query, func(row *keyedBooking) []any { return []any{&row.id, &row.checksum} })
	if err != nil || len(rows) == 0 {
		return model.Booking{}, false, err
	}
	if rows[0].checksum != checksum {
		return model.Booking{}, false, ErrIdempotencyKeyReused.Errorf("Idempotency-Key was used with a different request body")
	}
	previous, err := getOwnBooking(db, actor, rows[0].id, now)
	return previous, true, err
}
