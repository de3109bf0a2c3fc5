package reminder

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/i18n"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
	"alcove/server/internal/push"
)

const (
	checkInLeadTime    = 5 * time.Minute
	maxMeetingLeadTime = 15 * time.Minute
)

// rule describes one kind of reminder.
type rule struct {
	category push.Category
	// condition selects the bookings, and repeats the condition of the index on deadlineColumn.
	condition      string
	deadlineColumn string
	maxLeadTime    time.Duration
	getLeadTime    func(candidate) time.Duration
	// text takes the deadline as its argument.
	text i18n.Text
}

var rules = []rule{
	{
		category:       push.CategoryMeetingEnding,
		condition:      "bookings.status = 'checkedIn' AND spaces.type = 'room'",
		deadlineColumn: "bookings.ends_at",
		maxLeadTime:    maxMeetingLeadTime,
		getLeadTime:    func(row candidate) time.Duration { return time.Duration(row.ReminderMinutes) * time.Minute },
		text:           i18n.Text{EN: "Your meeting ends at %s.", NL: "Je vergadering eindigt om %s.", DE: "Dein Meeting endet um %s."},
	},
	{
		category:       push.CategoryCheckInDue,
		condition:      "bookings.status = 'reserved' AND bookings.requires_check_in",
		deadlineColumn: "bookings.check_in_closes_at",
		maxLeadTime:    checkInLeadTime,
		getLeadTime:    func(candidate) time.Duration { return checkInLeadTime },
		text: i18n.Text{
			EN: "Check in before %s, or your booking is released.",
			NL: "Check in vóór %s, anders wordt je boeking vrijgegeven.",
			DE: "Bitte vor %s einchecken, sonst wird deine Buchung freigegeben.",
		},
	},
}

// candidate is a booking whose deadline is near and whose holder has not been reminded of it.
type candidate struct {
	BookingID       string
	UserID          string
	Deadline        time.Time
	SpaceName       string
	Timezone        string
	Language        model.Language
	ReminderMinutes int
}

func findDueReminders(db *gorm.DB, now time.Time) ([]push.Message, error) {
	var messages []push.Message
	for _, rule := range rules {
		var candidates []candidate
		if err := rule.selectCandidates(db, now).Find(&candidates).Error; err != nil {
			return nil, err
		}
		for _, row := range candidates {
			if row.Deadline.Sub(now) <= rule.getLeadTime(row) {
				messages = append(messages, rule.buildMessage(row, now))
			}
		}
	}
	return messages, nil
}

func (rule rule) selectCandidates(db *gorm.DB, now time.Time) *gorm.DB {
	sent := db.Model(&sentReminder{}).Select("1").
		Where("deadline = "+rule.deadlineColumn+" AND booking_id = bookings.id AND category = ?", rule.category)
	return db.Table("bookings").
		Select("bookings.id AS booking_id", "bookings.user_id", rule.deadlineColumn+" AS deadline",
			"spaces.name AS space_name", "spaces.timezone", "users.language", "users.reminder_minutes").
		Joins("JOIN space_summaries AS spaces ON spaces.id = bookings.space_id").
		Joins("JOIN users ON users.id = bookings.user_id").
		Where(rule.condition).
		Where(rule.deadlineColumn+" > ?", now).
		Where(rule.deadlineColumn+" <= ?", now.Add(rule.maxLeadTime)).
		Where("NOT EXISTS (?)", sent)
}

func (rule rule) buildMessage(row candidate, now time.Time) push.Message {
	formatter := i18n.Formatter{Language: row.Language, Location: localtime.MustLoadLocation(row.Timezone)}
	return push.Message{
		// The app ignores a second response to the same ID, so the ID changes with the deadline.
		ID:         fmt.Sprintf("%s-%s-%d", rule.category, row.BookingID, row.Deadline.Unix()),
		UserID:     row.UserID,
		Category:   rule.category,
		Title:      row.SpaceName,
		Body:       formatter.Translate(rule.text, formatter.FormatTime(row.Deadline)),
		Data:       push.Data{BookingID: row.BookingID, Deadline: row.Deadline.UTC()},
		TimeToLive: row.Deadline.Sub(now),
	}
}
