// Package crashreport writes the crashes of the phone app to the server's log.
package crashreport

import (
	"context"
	"fmt"
	"log/slog"

	"alcove/server/internal/clock"
	"alcove/server/internal/throttle"
)

// The limits per throttle window. The total bounds what anonymous callers can add to the log.
const (
	maxReportsPerAddress = 20
	maxTotalReports      = 200
)

// Report describes a crash without its message or its user. openapi.yaml bounds each field.
type Report struct {
	ErrorType  string
	Frames     []Frame
	AppVersion string
	Platform   string
}

// Frame is a position in the app's JavaScript bundle.
type Frame struct {
	Function string
	Line     int
	Column   int
}

// Service records reports.
type Service struct {
	clock           clock.Clock
	logger          *slog.Logger
	addressThrottle *throttle.Throttle
	totalThrottle   *throttle.Throttle
}

// NewService returns the service.
func NewService(clock clock.Clock, logger *slog.Logger) *Service {
	return &Service{
		clock: clock, logger: logger,
		addressThrottle: throttle.New(maxReportsPerAddress), totalThrottle: throttle.New(maxTotalReports),
	}
}

// RecordReport logs report. clientAddress serves only the rate limit and is not logged.
func (service *Service) RecordReport(ctx context.Context, report Report, clientAddress string) error {
	now := service.clock.Now()
	if err := service.addressThrottle.CountAttempt(clientAddress, now); err != nil {
		return err
	}
	if err := service.totalThrottle.CountAttempt("", now); err != nil {
		return err
	}
	frames := make([]string, len(report.Frames))
	for index, frame := range report.Frames {
		// metro-symbolicate reads this form.
		frames[index] = fmt.Sprintf("%s@%d:%d", frame.Function, frame.Line, frame.Column)
	}
	service.logger.ErrorContext(ctx, "app crashed",
		"error_type", report.ErrorType, "app_version", report.AppVersion, "platform", report.Platform, "frames", frames)
	return nil
}
