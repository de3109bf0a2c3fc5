package calendar

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"alcove/server/internal/booking"
	"alcove/server/internal/httpurl"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

const (
	syncInterval     = 5 * time.Minute
	fetchTimeout     = 30 * time.Second
	maxFetchCount    = 8
	maxCalendarBytes = 10 << 20
)

var httpClient = &http.Client{Timeout: fetchTimeout}

// calendarRoom is a room that has a published calendar, or had one at its last sync.
type calendarRoom struct {
	model.SpaceSummary
	Key         string
	CalendarURL string
}

// SyncResult is the outcome for one room.
type SyncResult struct {
	SpaceKey      string
	IntervalCount int
	// Err is set when the calendar could not be read. The room then keeps its previous events.
	Err error
}

// SyncDueRooms reads the calendars that are new, changed, removed or were last fetched 5 minutes ago.
func (service *Service) SyncDueRooms(ctx context.Context) error {
	results, err := service.SyncRooms(ctx, service.clock.Now().Add(-syncInterval))
	for _, result := range results {
		if result.Err != nil && ctx.Err() == nil {
			service.logger.WarnContext(ctx, "room calendar not read", "space_key", result.SpaceKey, "error", result.Err)
		}
	}
	return err
}

// SyncRooms reads the calendar of every room that has not been attempted after attemptedBefore.
func (service *Service) SyncRooms(ctx context.Context, attemptedBefore time.Time) ([]SyncResult, error) {
	var rooms []calendarRoom
	err := service.db.Read(ctx).Raw(`
		SELECT space_summaries.*, spaces.key, spaces.calendar_url
		FROM spaces
		JOIN space_summaries ON space_summaries.id = spaces.id
		LEFT JOIN room_calendar_syncs AS syncs ON syncs.space_id = spaces.id
		WHERE spaces.id IN (SELECT id FROM spaces WHERE calendar_url <> '' UNION SELECT space_id FROM room_calendar_syncs)
		  AND (syncs.url IS NOT spaces.calendar_url OR syncs.attempted_at <= ?)
		ORDER BY spaces.key`, attemptedBefore).Find(&rooms).Error
	if err != nil {
		return nil, err
	}

	results := make([]SyncResult, len(rooms))
	var group errgroup.Group
	group.SetLimit(maxFetchCount)
	for index, room := range rooms {
		group.Go(func() (err error) {
			results[index], err = service.syncRoom(ctx, room)
			return err
		})
	}
	return results, group.Wait()
}

func (service *Service) syncRoom(ctx context.Context, room calendarRoom) (SyncResult, error) {
	now := service.clock.Now()
	today := localtime.GetDayOf(now, room.Location())
	sync := model.RoomCalendarSync{SpaceID: room.ID, URL: room.CalendarURL, AttemptedAt: now}
	intervals, readErr := readRoomCalendar(ctx, room, today)

	err := service.db.Write(ctx, func(tx *gorm.DB) error {
		if readErr == nil {
			if err := service.bookings.ReplaceCalendarEvents(tx, room.SpaceSummary, today, intervals); err != nil {
				return err
			}
		}
		if room.CalendarURL == "" {
			return tx.Delete(&sync).Error
		}
		return tx.Save(&sync).Error
	})
	return SyncResult{SpaceKey: room.Key, IntervalCount: len(intervals), Err: readErr}, err
}

func readRoomCalendar(ctx context.Context, room calendarRoom, today localtime.Day) ([]booking.Interval, error) {
	if room.CalendarURL == "" {
		return nil, nil
	}
	content, err := fetchCalendar(ctx, room.CalendarURL)
	if err != nil {
		return nil, fmt.Errorf("fetch calendar: %w", httpurl.StripFromError(err))
	}
	window := booking.Interval{Start: today.Start(), End: today.AddDays(booking.MaxDaysAhead + 1).End()}
	return ParseBusyIntervals(content, window, room.Location())
}

func fetchCalendar(ctx context.Context, calendarURL string) (string, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, calendarURL, http.NoBody)
	if err != nil {
		return "", err
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return "", err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return "", fmt.Errorf("status %d", response.StatusCode)
	}
	content, err := io.ReadAll(io.LimitReader(response.Body, maxCalendarBytes+1))
	if len(content) > maxCalendarBytes {
		return "", fmt.Errorf("file exceeds the limit of %d bytes", maxCalendarBytes)
	}
	return string(content), err
}
