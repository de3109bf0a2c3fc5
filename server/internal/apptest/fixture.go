// Package apptest runs the real app on a temporary database, with builders for test data.
package apptest

import (
	"bytes"
	"log/slog"
	"maps"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"alcove/server/dev/fake"
	"alcove/server/internal/app"
	"alcove/server/internal/config"
	"alcove/server/internal/model"
)

// Today is the date, a Tuesday, on which the clock of a fixture starts, at 08:00.
const Today = "2027-02-09"

// Fixture is an app with one licensed organisation that has one floor in Europe/Amsterdam.
type Fixture struct {
	*app.App
	Office
	Clock      *fake.Clock
	MailSender *fake.MailSender
	PushSender *fake.PushSender
	// Employee and Manager belong to Office.
	Employee model.Actor
	Manager  model.Actor

	t   testing.TB
	log *logBuffer
}

// NewFixture returns a fixture that is closed when the test ends. Each of environments holds
// ALCOVE_* variables.
func NewFixture(tb testing.TB, environments ...map[string]string) *Fixture {
	tb.Helper()
	variables := map[string]string{"ALCOVE_DATA_DIR": tb.TempDir()}
	for _, environment := range environments {
		maps.Copy(variables, environment)
	}
	settings, err := config.Load(variables)
	require.NoError(tb, err)

	fixture := &Fixture{t: tb, Clock: &fake.Clock{}, MailSender: &fake.MailSender{}, PushSender: &fake.PushSender{}, log: &logBuffer{}}
	fixture.App, err = app.New(tb.Context(), settings, app.Dependencies{
		Clock:      fixture.Clock,
		MailSender: fixture.MailSender,
		PushSender: fixture.PushSender,
		Logger:     slog.New(slog.NewTextHandler(fixture.log, nil)),
	})
	require.NoError(tb, err)
	tb.Cleanup(func() {
		require.NoError(tb, fixture.Close())
		if tb.Failed() {
			tb.Log(fixture.GetLog())
		}
	})

	fixture.Office = fixture.CreateOffice()
	fixture.SetTime("08:00")
	fixture.Employee = fixture.CreateUser("Maya Chen")
	fixture.Manager = fixture.CreateUser("Omar Haddad", func(user *model.User) { user.Role = model.RoleManager })
	return fixture
}

// ParseTime reads "10:00" (on Today) or "2027-02-10 10:00" in the time zone of the building.
func (fixture *Fixture) ParseTime(localTime string) time.Time {
	fixture.t.Helper()
	if len(localTime) == len("15:04") {
		localTime = Today + " " + localTime
	}
	instant, err := time.ParseInLocation("2006-01-02 15:04", localTime, fixture.Building.Location())
	require.NoError(fixture.t, err)
	return instant.UTC()
}

// ParseDate reads a date such as "2027-02-10".
func (fixture *Fixture) ParseDate(date string) time.Time {
	fixture.t.Helper()
	parsed, err := time.Parse(time.DateOnly, date)
	require.NoError(fixture.t, err)
	return parsed
}

// SetTime stops the clock at a time in the form that ParseTime reads. It runs no jobs.
func (fixture *Fixture) SetTime(localTime string) {
	fixture.t.Helper()
	fixture.Clock.Set(fixture.ParseTime(localTime))
}

// Write runs body in a transaction that must succeed.
func (fixture *Fixture) Write(body func(tx *gorm.DB) error) {
	fixture.t.Helper()
	require.NoError(fixture.t, fixture.DB.Write(fixture.t.Context(), body))
}

// InsertRows stores rows, each a pointer to a model.
func (fixture *Fixture) InsertRows(rows ...any) {
	fixture.t.Helper()
	for _, row := range rows {
		fixture.Write(func(tx *gorm.DB) error { return tx.Create(row).Error })
	}
}

// UpdateColumn sets one column of row, a pointer to a model with its primary key set.
func (fixture *Fixture) UpdateColumn(row any, column string, value any) {
	fixture.t.Helper()
	fixture.Write(func(tx *gorm.DB) error { return tx.Model(row).Update(column, value).Error })
}

// CountRows returns the number of rows in table.
func (fixture *Fixture) CountRows(table string) int {
	fixture.t.Helper()
	var rowCount int64
	require.NoError(fixture.t, fixture.DB.Read(fixture.t.Context()).Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// GetLog returns what the app has logged.
func (fixture *Fixture) GetLog() string {
	fixture.log.mutex.Lock()
	defer fixture.log.mutex.Unlock()
	return fixture.log.content.String()
}

type logBuffer struct {
	mutex   sync.Mutex
	content bytes.Buffer
}

func (buffer *logBuffer) Write(line []byte) (int, error) {
	buffer.mutex.Lock()
	defer buffer.mutex.Unlock()
	return buffer.content.Write(line)
}
