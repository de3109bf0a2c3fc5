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
	sqlite.MustRegisterDeterministicScalarFunction("local_date", 2, getLocalDate)
}

// getLocalDate implements local_date(instant, timezone), which returns YYYY-MM-DD. SQLite itself
// knows no time zones.
func getLocalDate(_ *sqlite.FunctionContext, arguments []driver.Value) (driver.Value, error) {
	microseconds, isInteger := arguments[0].(int64)
	timezone, isText := arguments[1].(string)
	if !isInteger || !isText {
		return nil, fmt.Errorf("local_date takes an instant and a time zone, not %T and %T", arguments[0], arguments[1])
	}
	location, err := localtime.LoadLocation(timezone)
	if err != nil {
		return nil, err
	}
	return localtime.GetDayOf(time.UnixMicro(microseconds), location).String(), nil
}
