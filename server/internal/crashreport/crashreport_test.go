package crashreport_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/crashreport"
)

type object = map[string]any

var frame = object{"function": "BookingRow", "line": 1, "column": 4821}

func newReport() object {
	return object{"errorType": "TypeError", "appVersion": "1.0.0", "platform": "ios", "frames": []object{frame}}
}

func TestReportCrash_LogsReportWithoutClientAddress(t *testing.T) {
	fixture := apptest.NewFixture(t)

	response := fixture.NewClient("").Post("/crash-reports", newReport())

	require.Equal(t, http.StatusNoContent, response.Code)
	assert.Contains(t, fixture.GetLog(), `"app crashed" error_type=TypeError app_version=1.0.0 platform=ios frames=[BookingRow@1:4821]`)
	assert.NotContains(t, fixture.GetLog(), "192.0.2.1")
}

func TestReportCrash_RefusesFreeTextAndOversizedStack(t *testing.T) {
	for _, test := range []struct {
		field string
		value any
	}{
		{"message", "no booking for Maya Chen"},
		{"errorType", "Error: no booking for Maya Chen"},
		{"frames", []object{{"function": "maya@example.org", "line": 1, "column": 1}}},
		{"frames", slices.Repeat([]object{frame}, 51)},
	} {
		fixture := apptest.NewFixture(t)
		report := newReport()
		report[test.field] = test.value

		response := fixture.NewClient("").Post("/crash-reports", report)

		assert.Equal(t, http.StatusBadRequest, response.Code, test.field)
		assert.NotContains(t, fixture.GetLog(), "app crashed")
	}
}

func TestReportCrash_LimitsReportsPerAddress(t *testing.T) {
	client := apptest.NewFixture(t).NewClient("")
	for range 20 {
		require.Equal(t, http.StatusNoContent, client.Post("/crash-reports", newReport()).Code)
	}

	assert.Equal(t, http.StatusTooManyRequests, client.Post("/crash-reports", newReport()).Code)
}

func TestRecordReport_LimitsReportsOfAllAddresses(t *testing.T) {
	fixture := apptest.NewFixture(t)
	for index := range 200 {
		require.NoError(t, fixture.CrashReports.RecordReport(t.Context(), crashreport.Report{}, fmt.Sprint("192.0.2.", index)))
	}

	err := fixture.CrashReports.RecordReport(t.Context(), crashreport.Report{}, "192.0.2.250")

	assert.ErrorIs(t, err, apperror.TooManyAttempts)
}
