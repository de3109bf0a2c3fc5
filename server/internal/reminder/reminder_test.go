package reminder_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/dev/fake"
	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
	"alcove/server/internal/push"
)

func newFixture(t *testing.T) *apptest.Fixture {
	t.Helper()
	fixture := apptest.NewFixture(t)
	fixture.SignInWithPushToken(fixture.Employee, "phone")
	return fixture
}

// runJobsAt runs the jobs at each of localTimes and returns all pushes so far.
func runJobsAt(t *testing.T, fixture *apptest.Fixture, localTimes ...string) []fake.Push {
	t.Helper()
	for _, localTime := range localTimes {
		fixture.SetTime(localTime)
		require.NoError(t, fixture.RunJobs(t.Context()))
	}
	return fixture.PushSender.ListPushes()
}

func TestSendDueReminders_RemindsOnceAtLeadTime(t *testing.T) {
	fixture := newFixture(t)
	fixture.StartMeeting(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")

	assert.Empty(t, runJobsAt(t, fixture, "10:49"))
	assert.Len(t, runJobsAt(t, fixture, "10:50"), 1)
	assert.Len(t, runJobsAt(t, fixture, "10:50", "10:51", "11:00"), 1)
}

func TestSendDueReminders_NamesRoomAndEndOfMeeting(t *testing.T) {
	fixture := newFixture(t)
	meeting := fixture.StartMeeting(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")

	pushes := runJobsAt(t, fixture, "10:50")

	require.Len(t, pushes, 1)
	assert.Equal(t, push.CategoryMeetingEnding, pushes[0].Category)
	assert.Equal(t, "Fjord", pushes[0].Title)
	assert.Equal(t, "Your meeting ends at 11:00.", pushes[0].Body)
	assert.Equal(t, push.Data{BookingID: meeting.ID, Deadline: fixture.ParseTime("11:00")}, pushes[0].Data)
	assert.Equal(t, 10*time.Minute, pushes[0].TimeToLive)
	assert.LessOrEqual(t, len(pushes[0].ID), 64, "APNs limit on a collapse ID")
}

func TestSendDueReminders_UsesLeadTimeAndLanguageOfHolder(t *testing.T) {
	fixture := apptest.NewFixture(t)
	holder := fixture.CreateUser("Lena Vogel", func(user *model.User) {
		user.ReminderMinutes, user.Language = 15, model.LanguageGerman
	})
	fixture.SignInWithPushToken(holder, "phone")
	fixture.StartMeeting(holder, fixture.CreateRoom(), "10:00", "11:00")

	pushes := runJobsAt(t, fixture, "10:45")

	require.Len(t, pushes, 1)
	assert.Equal(t, "Dein Meeting endet um 11:00.", pushes[0].Body)
}

func TestSendDueReminders_RemindsAgainAfterExtension(t *testing.T) {
	fixture := newFixture(t)
	meeting := fixture.StartMeeting(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")
	runJobsAt(t, fixture, "10:50")
	_, err := fixture.Bookings.ExtendBooking(t.Context(), fixture.Employee, meeting.ID, meeting.EndsAt)
	require.NoError(t, err)

	pushes := runJobsAt(t, fixture, "11:05")

	require.Len(t, pushes, 2)
	assert.Equal(t, "Your meeting ends at 11:15.", pushes[1].Body)
	assert.NotEqual(t, pushes[0].ID, pushes[1].ID)
	assert.Equal(t, 1, fixture.CountRows("sent_reminders"), "the row of the first deadline is deleted")
}

func TestSendDueReminders_RemindsFiveMinutesBeforeRelease(t *testing.T) {
	fixture := newFixture(t)
	fixture.BookDay(fixture.Employee, fixture.CreateDesk(), apptest.Today)

	assert.Empty(t, runJobsAt(t, fixture, "09:09"))
	pushes := runJobsAt(t, fixture, "09:10", "09:11")

	require.Len(t, pushes, 1)
	assert.Equal(t, push.CategoryCheckInDue, pushes[0].Category)
	assert.Equal(t, "Check in before 09:15, or your booking is released.", pushes[0].Body)
}

func TestSendDueReminders_SkipsLockerAndCheckedInDesk(t *testing.T) {
	fixture := newFixture(t)
	fixture.BookDay(fixture.Employee, fixture.CreateLocker(), apptest.Today)
	desk := fixture.BookDay(fixture.Employee, fixture.CreateDesk(), apptest.Today)
	_, err := fixture.Bookings.CheckIn(t.Context(), fixture.Employee, desk.ID)
	require.NoError(t, err)

	assert.Empty(t, runJobsAt(t, fixture, "08:10", "09:10", "23:55"))
}

func TestSendDueReminders_SkipsCancelledMeeting(t *testing.T) {
	fixture := newFixture(t)
	meeting := fixture.StartMeeting(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")
	_, err := fixture.Bookings.CancelBooking(t.Context(), fixture.Employee, meeting.ID)
	require.NoError(t, err)

	assert.Empty(t, runJobsAt(t, fixture, "10:50"))
}

func TestSendDueReminders_SkipsDeadlineThatPassedWhileStopped(t *testing.T) {
	fixture := newFixture(t)
	fixture.StartMeeting(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")

	assert.Empty(t, runJobsAt(t, fixture, "11:00"))
}

func TestSendDueReminders_RetriesAfterGatewayFailure(t *testing.T) {
	fixture := newFixture(t)
	fixture.StartMeeting(fixture.Employee, fixture.CreateRoom(), "10:00", "11:00")
	fixture.PushSender.SetError(errors.New("connection refused"))
	runJobsAt(t, fixture, "10:50")
	fixture.PushSender.SetError(nil)

	assert.Len(t, runJobsAt(t, fixture, "10:51"), 1)
}
