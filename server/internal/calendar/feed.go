package calendar

import (
	"context"
	"crypto/rand"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"
	"gorm.io/gorm"

	"alcove/server/internal/account"
	"alcove/server/internal/database"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

const feedHistory = 30 * 24 * time.Hour

// HasFeed reports whether actor has a feed.
func (service *Service) HasFeed(ctx context.Context, actor model.Actor) (bool, error) {
	return database.HasRows(service.db.Read(ctx).Model(&model.CalendarFeed{}).Where("user_id = ?", actor.UserID))
}

// CreateFeed returns a new feed token for actor and revokes the previous one. Only a hash is stored.
func (service *Service) CreateFeed(ctx context.Context, actor model.Actor) (string, error) {
	token := rand.Text()
	return token, service.db.Write(ctx, func(tx *gorm.DB) error {
		return tx.Save(&model.CalendarFeed{UserID: actor.UserID, TokenHash: model.HashToken(token)}).Error
	})
}

// RevokeFeed stops the feed of actor.
func (service *Service) RevokeFeed(ctx context.Context, actor model.Actor) error {
	return service.db.Write(ctx, func(tx *gorm.DB) error { return tx.Delete(&model.CalendarFeed{UserID: actor.UserID}).Error })
}

// RenderFeed returns the iCalendar file with the recent and upcoming bookings of the owner of token.
func (service *Service) RenderFeed(ctx context.Context, token string) (string, error) {
	db, now := service.db.Read(ctx), service.clock.Now()
	feed, err := database.GetOne[model.CalendarFeed](db.Where("token_hash = ?", model.HashToken(token)), "calendar feed")
	if err != nil {
		return "", err
	}
	licences, err := getUserLicences(db, feed.UserID, now)
	if err != nil {
		return "", err
	}
	var bookings []model.Booking
	err = db.InnerJoins("Space").
		Where("bookings.user_id = ? AND Space.type IN ?", feed.UserID, licences.ListSpaceTypes()).
		Scopes(model.FilterBlockingBookings(now.Add(-feedHistory), now.AddDate(2, 0, 0), now)).
		Order("bookings.starts_at").Find(&bookings).Error

	calendar := ics.NewCalendarFor("Alcove")
	calendar.SetMethod(ics.MethodPublish)
	calendar.SetXWRCalName("Alcove")
	calendar.SetRefreshInterval("PT15M")
	calendar.SetXPublishedTTL("PT15M")
	for _, booking := range bookings {
		addFeedEvent(calendar, booking, now)
	}
	return calendar.Serialize(ics.WithNewLineWindows), err
}

func getUserLicences(db *gorm.DB, userID string, now time.Time) (model.Licences, error) {
	organisation, err := database.GetOne[model.Organisation](
		db.Where("id = (SELECT organisation_id FROM users WHERE id = ?)", userID), "organisation")
	if err != nil {
		return model.Licences{}, err
	}
	licences, err := account.GetActiveLicences(db, organisation, now)
	if err != nil {
		return licences, err
	}
	return licences, licences.RequireAny()
}

func addFeedEvent(calendar *ics.Calendar, booking model.Booking, now time.Time) {
	space := booking.Space
	event := calendar.AddEvent(booking.ID + "@alcove")
	event.SetDtStampTime(now)
	event.SetSequence(booking.Version)
	event.SetSummary(joinLine(" · ", booking.Title, space.Name))
	event.SetLocation(joinLine(", ", space.Name, space.FloorName, space.BuildingName))
	if space.Type == model.SpaceRoom {
		event.SetStartAt(booking.StartsAt)
		event.SetEndAt(booking.EndsAt)
		return
	}
	// A desk or locker marks the day and leaves it free for meetings.
	day := localtime.GetDayOf(booking.StartsAt, space.Location())
	event.SetAllDayStartAt(day.Date())
	event.SetAllDayEndAt(day.AddDays(1).Date())
	event.SetTimeTransparency(ics.TransparencyTransparent)
}

// joinLine joins the non-empty parts on one line, because the library passes carriage returns through.
func joinLine(separator string, parts ...string) string {
	var lines []string
	for _, part := range parts {
		if part != "" {
			lines = append(lines, strings.Join(strings.Fields(part), " "))
		}
	}
	return strings.Join(lines, separator)
}
