package config

import (
	"fmt"
	"strconv"
)

const maxDayCount = 3650

// DayCount is a positive number of days.
type DayCount int

// UnmarshalText validates the number.
func (dayCount *DayCount) UnmarshalText(text []byte) error {
	value, err := strconv.Atoi(string(text))
	if err != nil || value < 1 || value > maxDayCount {
		return fmt.Errorf("%q must be a number of days from 1 to %d", text, maxDayCount)
	}
	*dayCount = DayCount(value)
	return nil
}
