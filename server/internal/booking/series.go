package booking

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/apperror"
	"alcove/server/internal/building"
	"alcove/server/internal/database"
	"alcove/server/internal/idempotency"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

const maxSeriesBookingCount = 100

// SeriesInput describes bookings that are each repeated weekly.
type SeriesInput struct {
	Items []CreateInput
	// WeekCount includes the first week and defaults to 1.
	WeekCount int
	DryRun    bool
	// ReplaceTakenDesks previews the nearest free desk in place of a taken one. It requires DryRun.
	ReplaceTakenDesks bool
	IdempotencyKey    string
}

// SeriesResult is the outcome for one date: a booking, or the code with which it was refused.
type SeriesResult struct {
	Day     localtime.Day
	Booking *model.Booking
	Refusal *apperror.Code
}

type occurrence struct {
	day        localtime.Day
	input      CreateInput
	space      model.SpaceSummary
	hasOwnDesk bool
}

// CreateSeries makes every booking of input that the rules allow, and reports each date.
func (service *Service) CreateSeries(ctx context.Context, actor model.Actor, input SeriesInput) ([]SeriesResult, error) {
	occurrences, err := planSeries(service.db.Read(ctx), actor, input, service.clock.Now())
	if err != nil {
		return nil, err
	}
	results := make([]SeriesResult, len(occurrences))
	err = service.db.WriteUnlessDryRun(ctx, input.DryRun, func(tx *gorm.DB) (err error) {
		now := service.clock.Now()
		for index, occurrence := range occurrences {
			if results[index], err = service.createOccurrence(tx, actor, occurrence, now); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	return results, nil
}

// createOccurrence returns an error only for a fault of the whole request.
func (service *Service) createOccurrence(tx *gorm.DB, actor model.Actor, occurrence occurrence, now time.Time) (SeriesResult, error) {
	result := SeriesResult{Day: occurrence.day}
	if occurrence.hasOwnDesk {
		result.Refusal = &ErrDeskAlreadyBooked
		return result, nil
	}
	err := database.RunInSavepoint(tx, func(tx *gorm.DB) error {
		booking, err := service.createBooking(tx, actor, occurrence.input, now)
		if err != nil {
			return err
		}
		booking.Status = booking.GetEffectiveStatus(now)
		booking, err = withAttachments(tx, booking)
		result.Booking = &booking
		return err
	})
	code, isRefusal := errors.AsType[apperror.Code](err)
	if isRefusal && code != ErrIdempotencyKeyReused && (code.Status == http.StatusConflict || code.Status == http.StatusUnprocessableEntity) {
		return SeriesResult{Day: result.Day, Refusal: &code}, nil
	}
	return result, err
}

// planSeries expands input into its occurrences, by date.
func planSeries(db *gorm.DB, actor model.Actor, input SeriesInput, now time.Time) ([]occurrence, error) {
	weekCount := cmp.Or(input.WeekCount, 1)
	if bookingCount := len(input.Items) * weekCount; bookingCount > maxSeriesBookingCount {
		return nil, apperror.InvalidRequest.Errorf("items times weekCount is %d and must be at most %d", bookingCount, maxSeriesBookingCount)
	}
	if input.ReplaceTakenDesks && !input.DryRun {
		return nil, apperror.InvalidRequest.Errorf("replaceTakenDesks requires dryRun")
	}

	var occurrences []occurrence
	for index, item := range input.Items {
		if weekCount > 1 {
			// A retry must add the dates that were refused at first to the same series.
			checksum, err := idempotency.GetChecksum(actor.UserID, input.IdempotencyKey, index)
			if err != nil {
				return nil, err
			}
			item.seriesID = cmp.Or(checksum, model.NewID())
		}
		repeated, err := repeatWeekly(db, actor, item, weekCount)
		if err != nil {
			return nil, err
		}
		occurrences = append(occurrences, repeated...)
	}
	slices.SortStableFunc(occurrences, func(first, second occurrence) int { return first.day.Date().Compare(second.day.Date()) })

	for index := range occurrences {
		if input.IdempotencyKey != "" {
			occurrences[index].input.IdempotencyKey = fmt.Sprintf("%s/%d", input.IdempotencyKey, index)
		}
		if input.ReplaceTakenDesks {
			if err := replaceTakenDesk(db, actor, &occurrences[index], now); err != nil {
				return nil, err
			}
		}
	}
	return occurrences, nil
}

func repeatWeekly(db *gorm.DB, actor model.Actor, item CreateInput, weekCount int) ([]occurrence, error) {
	space, err := building.GetLicensedSpace(db, actor, item.SpaceID)
	if err != nil {
		return nil, err
	}
	var firstDay localtime.Day
	switch {
	case item.Date != nil:
		firstDay = localtime.NewDay(*item.Date, space.Location())
	case item.Start != nil:
		firstDay = localtime.GetDayOf(*item.Start, space.Location())
	default:
		return nil, apperror.InvalidRequest.Errorf("each of items needs start or date")
	}

	occurrences := make([]occurrence, weekCount)
	for weekIndex := range occurrences {
		dayCount := 7 * weekIndex
		occurrences[weekIndex] = occurrence{
			day:   firstDay.AddDays(dayCount),
			input: postponeInput(item, dayCount, space.Location()),
			space: space,
		}
	}
	return occurrences, nil
}

// postponeInput returns input dayCount days later, at the same local times.
func postponeInput(input CreateInput, dayCount int, location *time.Location) CreateInput {
	if dayCount == 0 {
		return input
	}
	postpone := func(instant *time.Time, location *time.Location) *time.Time {
		if instant == nil {
			return nil
		}
		return new(instant.In(location).AddDate(0, 0, dayCount).UTC())
	}
	input.Times = Times{
		Start:     postpone(input.Start, location),
		End:       postpone(input.End, location),
		Date:      postpone(input.Date, time.UTC),
		ArrivalAt: postpone(input.ArrivalAt, location),
	}
	input.Extras = slices.Clone(input.Extras)
	for index, order := range input.Extras {
		input.Extras[index].DeliverAt = postpone(order.DeliverAt, location)
	}
	input.Visitors = slices.Clone(input.Visitors)
	for index, visitor := range input.Visitors {
		input.Visitors[index].ExpectedAt = postpone(visitor.ExpectedAt, location)
	}
	input.CheckIn, input.ReplacesBookingID = false, ""
	return input
}
