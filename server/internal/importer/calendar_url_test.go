package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func withCalendarURL(spaceType, calendarURL string) files {
	return files{"spaces.csv": spacesHeader + ",calendar_url\nloom,ground," + spaceType + ",Loom,10,20," + calendarURL}
}

func TestImport_StoresWebcalURLAsHTTPS(t *testing.T) {
	fixture := newFixture(t)

	fixture.importFiles(withCalendarURL("room", "webcal://calendar.example.org/Loom%40acme/basic.ics?key=Ab1"))

	assert.Equal(t, "https://calendar.example.org/Loom%40acme/basic.ics?key=Ab1", fixture.getSpace("loom").CalendarURL)
}

func TestImport_ClearsEmptiedCalendarURL(t *testing.T) {
	fixture := newFixture(t)
	fixture.importFiles(withCalendarURL("room", "https://calendar.example.org/loom.ics"))

	report := fixture.importFiles(withCalendarURL("room", ""))

	assert.Equal(t, []string{"changed space loom (calendar_url)"}, listChanges(report))
	assert.Empty(t, fixture.getSpace("loom").CalendarURL)
}

func TestRead_RefusesCalendarURLWithoutScheme(t *testing.T) {
	assert.Equal(t,
		[]string{`spaces.csv, row 2, calendar_url: "example.org/loom.ics" must be an https, http or webcal address`},
		readProblems(t, withCalendarURL("room", "example.org/loom.ics")))
}

func TestRead_RefusesCalendarURLOfDesk(t *testing.T) {
	assert.Equal(t,
		[]string{"spaces.csv, row 2, calendar_url: must be empty, because only a room can have a calendar"},
		readProblems(t, withCalendarURL("desk", "https://calendar.example.org/loom.ics")))
}
