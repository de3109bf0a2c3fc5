package booking

import (
	"time"

	"alcove/server/internal/apperror"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

const (
	minRoomLength      = 15 * time.Minute
	maxRoomLength      = 8 * time.Hour
	checkInGracePeriod = 15 * time.Minute
	// MaxDaysAhead is how many days before its date a booking can be made.
	MaxDaysAhead = 365
)

// Times are the times of a booking as requested. A room takes Start and End. A desk takes
// Start, or Date and an optional ArrivalAt. A locker takes Date.
type Times struct {
	Start *time.Time
	End   *time.Time
	// Date holds a calendar date in the time zone of the building.
	Date      *time.Time
	ArrivalAt *time.Time
}

// scheduler turns requested Times into a schedule for one space.
type scheduler struct {
	space         model.SpaceSummary
	currentMinute time.Time
	// earliestStart replaces a requested start that lies before it.
	earliestStart time.Time
}

func newScheduler(space model.SpaceSummary, now time.Time) scheduler {
	currentMinute := localtime.TruncateToMinute(now)
	return scheduler{space: space, currentMinute: currentMinute, earliestStart: currentMinute}
}

// buildSchedule expects ArrivalAt to be set for a whole-day desk.
func (scheduler scheduler) buildSchedule(times Times) (model.Schedule, error) {
	schedule, err := scheduler.buildScheduleForType(times)
	if err != nil {
		return model.Schedule{}, err
	}
	if !schedule.EndsAt.After(scheduler.currentMinute) {
		return model.Schedule{}, ErrInPast.Errorf("end %s must be in the future", localtime.FormatInstant(schedule.EndsAt))
	}
	if !schedule.EndsAt.After(schedule.StartsAt) {
		return model.Schedule{}, ErrTooShort.Errorf("start %s must be before 23:59", localtime.FormatInstant(schedule.StartsAt))
	}
	lastDay := scheduler.getDayOf(scheduler.currentMinute).AddDays(MaxDaysAhead)
	if !schedule.StartsAt.Before(lastDay.End()) {
		return model.Schedule{}, ErrTooFarAhead.Errorf("start %s must be at most %d days ahead",
			localtime.FormatInstant(schedule.StartsAt), MaxDaysAhead)
	}
	return schedule, nil
}

func (scheduler scheduler) buildScheduleForType(times Times) (model.Schedule, error) {
	spaceType := scheduler.space.Type
	isFromStart := times.Start != nil && times.Date == nil && times.ArrivalAt == nil
	isForDate := times.Date != nil && times.Start == nil && times.End == nil
	switch {
	case spaceType == model.SpaceRoom && isFromStart && times.End != nil:
		return scheduler.buildRoomSchedule(localtime.TruncateToMinute(*times.Start), localtime.TruncateToMinute(*times.End))
	case spaceType == model.SpaceDesk && isFromStart && times.End == nil:
		start := localtime.TruncateToMinute(*times.Start)
		return scheduler.buildIntervalSchedule(start, scheduler.getDayOf(start).LastMinute()), nil
	case spaceType == model.SpaceDesk && isForDate && times.ArrivalAt != nil:
		return scheduler.buildWholeDayDeskSchedule(scheduler.getDay(*times.Date), localtime.TruncateToMinute(*times.ArrivalAt))
	case spaceType == model.SpaceLocker && isForDate && times.ArrivalAt == nil:
		return scheduler.buildWholeDaySchedule(scheduler.getDay(*times.Date)), nil
	default:
		return model.Schedule{}, apperror.InvalidRequest.Errorf("times do not suit a %s: a room takes start and end; "+
			"a desk takes start, or date and optional arrivalAt; a locker takes date", spaceType)
	}
}

func (scheduler scheduler) buildRoomSchedule(start, end time.Time) (model.Schedule, error) {
	if end.Sub(start) < minRoomLength {
		return model.Schedule{}, ErrTooShort.Errorf("end %s must be at least %.0f minutes after start %s",
			localtime.FormatInstant(end), minRoomLength.Minutes(), localtime.FormatInstant(start))
	}
	schedule := scheduler.buildIntervalSchedule(start, end)
	if end.Sub(schedule.StartsAt) > maxRoomLength {
		return model.Schedule{}, ErrTooLong.Errorf("end %s must be at most %.0f hours after start %s",
			localtime.FormatInstant(end), maxRoomLength.Hours(), localtime.FormatInstant(schedule.StartsAt))
	}
	return schedule, nil
}

func (scheduler scheduler) buildIntervalSchedule(start, end time.Time) model.Schedule {
	start = localtime.GetLater(start, scheduler.earliestStart)
	return model.Schedule{
		StartsAt:        start,
		EndsAt:          end,
		CheckInOpensAt:  start.Add(-checkInGracePeriod),
		CheckInClosesAt: getCheckInDeadline(start, end),
	}
}

func (scheduler scheduler) buildWholeDaySchedule(day localtime.Day) model.Schedule {
	start := localtime.GetLater(day.Start(), scheduler.earliestStart)
	return model.Schedule{StartsAt: start, EndsAt: day.LastMinute(), CheckInOpensAt: start, CheckInClosesAt: day.LastMinute()}
}

func (scheduler scheduler) buildWholeDayDeskSchedule(day localtime.Day, arrivalAt time.Time) (model.Schedule, error) {
	if !day.Contains(arrivalAt) {
		return model.Schedule{}, apperror.InvalidRequest.Errorf("arrivalAt %s must be on date %s in %s",
			localtime.FormatInstant(arrivalAt), day, scheduler.space.Timezone)
	}
	schedule := scheduler.buildWholeDaySchedule(day)
	arrivalAt = localtime.GetLater(arrivalAt, scheduler.currentMinute)
	schedule.ArrivalAt = &arrivalAt
	schedule.CheckInClosesAt = getCheckInDeadline(arrivalAt, schedule.EndsAt)
	return schedule, nil
}

func (scheduler scheduler) getDay(date time.Time) localtime.Day {
	return localtime.NewDay(date, scheduler.space.Location())
}

func (scheduler scheduler) getDayOf(instant time.Time) localtime.Day {
	return localtime.GetDayOf(instant, scheduler.space.Location())
}

func getCheckInDeadline(expectedAt, end time.Time) time.Time {
	return localtime.GetEarlier(expectedAt.Add(checkInGracePeriod), end)
}
