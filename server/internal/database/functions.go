package database

import (
	"database/sql/driver"
	"fmt"
	"time"

	"modernc.org/sqlite"

	"alcove/server/internal/localtime"
)

// The driver adds registered functions to every connection that is opened afterwards.
func init() {
	sqlite.MustRegisterDeterministicScalarFunction("overlaps_local_day", 4, overlapsLocalDay)
}

// overlapsLocalDay implements overlaps_local_day(start, end, instant, timezone): whether [start, end)
// overlaps the day in timezone that contains instant. SQLite itself knows no time zones.
func overlapsLocalDay(_ *sqlite.FunctionContext, arguments []driver.Value) (driver.Value, error) {
	start, hasStart := arguments[0].(int64)
	end, hasEnd := arguments[1].(int64)
	instant, hasInstant := arguments[2].(int64)
	timezone, hasTimezone := arguments[3].(string)
	if !hasStart || !hasEnd || !hasInstant || !hasTimezone {
		return nil, fmt.Errorf("overlaps_local_day takes three instants and a time zone, not %v", arguments)
	}
	location, err := localtime.LoadLocation(timezone)
	if err != nil {
		return nil, err
	}
	day := localtime.GetDayOf(time.UnixMicro(instant), location)
	return start < day.End().UnixMicro() && end > day.Start().UnixMicro(), nil
}
