package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"

	"github.com/robfig/cron/v3"
)

// Schedules, with a seconds field.
const (
	everySecond = "* * * * * *"
	everyMinute = "0 * * * * *"
)

// job does whatever work is due by the app's clock, so a missed or repeated run loses nothing.
type job struct {
	name     string
	schedule string
	run      func(context.Context) error
	mutex    sync.Mutex
}

func (app *App) listJobs() []*job {
	return []*job{
		{name: "release overdue bookings", schedule: everyMinute, run: app.Bookings.ReleaseOverdueBookings},
		{name: "mail requested codes", schedule: everySecond, run: app.Accounts.MailRequestedCodes},
		{name: "delete ended sessions", schedule: everySecond, run: app.Accounts.DeleteEndedSessions},
		{name: "anonymise old visits", schedule: everyMinute, run: app.Visitors.AnonymiseOldVisits},
		{name: "send reminders", schedule: everyMinute, run: app.Reminders.SendDueReminders},
		{name: "sync room calendars", schedule: everyMinute, run: app.Calendars.SyncDueRooms},
		{name: "deliver webhooks", schedule: everySecond, run: app.Webhooks.DeliverDueEvents},
		{name: "deliver notices", schedule: everySecond, run: app.Notices.DeliverNotices},
		// Last, so that RunJobs also sends what the other jobs have queued.
		{name: "send mail", schedule: everySecond, run: app.Outbox.SendDueMail},
	}
}

// RunJobs runs every job once, in order.
func (app *App) RunJobs(ctx context.Context) error {
	var errs []error
	for _, job := range app.jobs {
		errs = append(errs, job.runExclusively(ctx))
	}
	return errors.Join(errs...)
}

func (job *job) runExclusively(ctx context.Context) error {
	job.mutex.Lock()
	defer job.mutex.Unlock()
	if err := job.run(ctx); err != nil {
		return fmt.Errorf("%s: %w", job.name, err)
	}
	return nil
}

func (app *App) startScheduler(ctx context.Context) (*cron.Cron, error) {
	panicLogger := cron.PrintfLogger(slog.NewLogLogger(app.Logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithSeconds(),
		cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger), cron.Recover(panicLogger)))
	for _, job := range app.jobs {
		_, err := scheduler.AddFunc(job.schedule, func() {
			if err := job.runExclusively(ctx); err != nil && ctx.Err() == nil {
				app.Logger.ErrorContext(ctx, "job failed", "error", err)
			}
		})
		if err != nil {
			return nil, fmt.Errorf("schedule job %q: %w", job.name, err)
		}
	}
	scheduler.Start()
	return scheduler, nil
}
