package localtime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"alcove/server/internal/localtime"
)

func TestDay_FollowsClockChanges(t *testing.T) {
	testCases := []struct {
		name, timezone, date string
		expectedStart        string
		expectedLength       time.Duration
	}{
		{"ordinary day", "Europe/Amsterdam", "2027-02-09", "2027-02-08T23:00:00Z", 24 * time.Hour},
		{"clocks go forward", "Europe/Amsterdam", "2027-03-28", "2027-03-27T23:00:00Z", 23 * time.Hour},
		{"clocks go back", "Europe/Amsterdam", "2027-10-31", "2027-10-30T22:00:00Z", 25 * time.Hour},
		{"midnight is skipped", "America/Santiago", "2027-09-05", "2027-09-05T04:00:00Z", 23 * time.Hour},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			date, _ := time.Parse(time.DateOnly, testCase.date)

			day := localtime.NewDay(date, localtime.MustLoadLocation(testCase.timezone))

			assert.Equal(t, testCase.expectedStart, day.Start().Format(time.RFC3339))
			assert.Equal(t, testCase.expectedLength, day.End().Sub(day.Start()))
		})
	}
}

func TestGetDayOf_UsesDateOfLocation(t *testing.T) {
	instant := time.Date(2027, 2, 10, 3, 0, 0, 0, time.UTC)

	day := localtime.GetDayOf(instant, localtime.MustLoadLocation("America/Los_Angeles"))

	assert.Equal(t, "2027-02-09", day.String())
}
