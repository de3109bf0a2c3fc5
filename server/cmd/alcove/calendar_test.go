package main

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// importRoomWithCalendar imports the room "loom", whose calendar_url is served by handler.
func importRoomWithCalendar(t *testing.T, handler http.HandlerFunc) {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	useNewDataDirectory(t)
	spaces := "key,floor_key,type,name,x,y,calendar_url\nloom,mill-ground,room,Loom,20,20," + server.URL + "/secret.ics"
	mustExecuteCommand(t, "import", copyExampleOffice(t, "spaces.csv", spaces))
}

func TestCalendarSync_CountsBusyIntervals(t *testing.T) {
	firstDate := time.Now().AddDate(0, 0, 7).Format("20060102")
	importRoomWithCalendar(t, func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = fmt.Fprintf(writer, "BEGIN:VCALENDAR\nBEGIN:VEVENT\nUID:a\nDTSTART:%sT100000\nDURATION:PT1H\n"+
			"RRULE:FREQ=WEEKLY;COUNT=3\nEND:VEVENT\nEND:VCALENDAR\n", firstDate)
	})

	assert.Equal(t, "Room \"loom\": 3 busy intervals\n", mustExecuteCommand(t, "calendar", "sync"))
}

func TestCalendarSync_NamesFailedRoomWithoutItsURL(t *testing.T) {
	importRoomWithCalendar(t, http.NotFound)

	_, err := executeCommand(t, "calendar", "sync")

	require.EqualError(t, err, `room "loom": fetch calendar: status 404`)
}

func TestCalendarSync_ReportsThatNoRoomHasCalendar(t *testing.T) {
	importExampleOffice(t)

	assert.Equal(t, "No room has a calendar_url.\n", mustExecuteCommand(t, "calendar", "sync"))
}
