package calendar_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
	"alcove/server/internal/booking"
	"alcove/server/internal/model"
)

const tenToEleven = "DTSTART:20270209T100000|DTEND:20270209T110000"

// roomFixture has a room whose calendar a local server publishes.
type roomFixture struct {
	*apptest.Fixture
	t       *testing.T
	room    model.Space
	server  *httptest.Server
	content atomic.Value
}

func newRoomFixture(t *testing.T) *roomFixture {
	t.Helper()
	fixture := &roomFixture{Fixture: apptest.NewFixture(t), t: t}
	fixture.server = httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(writer, fixture.content.Load().(string))
	}))
	t.Cleanup(fixture.server.Close)
	fixture.room = fixture.CreateSpace(model.SpaceRoom, "Fjord", func(space *model.Space) {
		space.CalendarURL = fixture.server.URL + "/secret.ics"
	})
	return fixture
}

// syncContent publishes content and runs the jobs once the next sync is due.
func (fixture *roomFixture) syncContent(content string) {
	fixture.content.Store(content)
	fixture.Clock.Set(fixture.Clock.Now().Add(5 * time.Minute))
	require.NoError(fixture.t, fixture.RunJobs(fixture.t.Context()))
}

func (fixture *roomFixture) tryBookingUntil11(start string) error {
	_, err := fixture.Bookings.CreateBooking(fixture.t.Context(), fixture.Manager, fixture.NewRoomInput(fixture.room, start, "11:00"))
	return err
}

func TestSyncDueRooms_BlocksRoomWithoutRelease(t *testing.T) {
	fixture := newRoomFixture(t)
	fixture.syncContent(buildCalendar(tenToEleven))

	fixture.SetTime("10:30")
	require.NoError(t, fixture.RunJobs(t.Context()))

	assert.ErrorIs(t, fixture.tryBookingUntil11("10:30"), booking.ErrConflict)
}

func TestSyncDueRooms_ShowsEventWithoutTitle(t *testing.T) {
	fixture := newRoomFixture(t)
	fixture.syncContent(buildCalendar(tenToEleven))

	response := fixture.SignIn(fixture.Manager).Get("/spaces/" + fixture.room.ID + "/timeline")

	assert.JSONEq(t, `{"items": [{"start": "2027-02-09T09:00:00Z", "end": "2027-02-09T10:00:00Z", "isOwnBooking": false}]}`, response.Body.String())
}

func TestSyncDueRooms_FreesRoomWhenEventIsDeleted(t *testing.T) {
	fixture := newRoomFixture(t)
	fixture.syncContent(buildCalendar(tenToEleven))

	fixture.syncContent(buildCalendar())

	assert.NoError(t, fixture.tryBookingUntil11("10:00"))
}

func TestSyncDueRooms_FreesRoomWhenURLIsRemoved(t *testing.T) {
	fixture := newRoomFixture(t)
	fixture.syncContent(buildCalendar(tenToEleven))

	fixture.UpdateColumn(&fixture.room, "calendar_url", "")
	require.NoError(t, fixture.RunJobs(t.Context()))

	assert.NoError(t, fixture.tryBookingUntil11("10:00"))
}

func TestSyncDueRooms_KeepsEventsWhenFileIsTruncated(t *testing.T) {
	fixture := newRoomFixture(t)
	fixture.syncContent(buildCalendar(tenToEleven))

	fixture.syncContent("BEGIN:VCALENDAR\r\n")

	assert.ErrorIs(t, fixture.tryBookingUntil11("10:00"), booking.ErrConflict)
}

func TestSyncDueRooms_LogsFailedFetchWithoutURL(t *testing.T) {
	fixture := newRoomFixture(t)
	fixture.server.Close()

	fixture.syncContent("")

	assert.Contains(t, fixture.GetLog(), "room calendar not read")
	assert.NotContains(t, fixture.GetLog(), "secret.ics")
}

func TestSyncDueRooms_NotifiesOwnerOfOverlappedBookingOnce(t *testing.T) {
	fixture := newRoomFixture(t)
	fixture.BookRoom(fixture.Employee, fixture.room, "10:30", "11:30")

	fixture.syncContent(buildCalendar(tenToEleven))
	fixture.syncContent(buildCalendar("DTSTART:20270209T100000|DTEND:20270209T111500"))

	mails := fixture.DeliverMail()
	require.Len(t, mails, 1)
	assert.Equal(t, "Room booked twice", mails[0].Subject)
}

func TestSyncDueRooms_LeavesOverlappedBookingExtendable(t *testing.T) {
	fixture := newRoomFixture(t)
	meeting := fixture.StartMeeting(fixture.Employee, fixture.room, "10:30", "11:30")
	fixture.syncContent(buildCalendar(tenToEleven))

	extended, err := fixture.Bookings.ExtendBooking(t.Context(), fixture.Employee, meeting.ID, meeting.EndsAt)

	require.NoError(t, err)
	assert.Equal(t, fixture.ParseTime("11:45"), extended.EndsAt)
}

func TestResolveScan_IsTakenUntilEndOfEventThatEnclosesAnother(t *testing.T) {
	fixture := newRoomFixture(t)
	fixture.syncContent(buildCalendar(tenToEleven, "DTSTART:20270209T101500|DTEND:20270209T103000"))
	fixture.SetTime("10:05")

	result, err := fixture.Bookings.ResolveScan(t.Context(), fixture.Employee, fixture.room.TagCode)

	require.NoError(t, err)
	assert.Equal(t, fixture.ParseTime("11:00"), result.BusyUntil)
}
