// Package app wires the features together and runs them as a server.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net/http"

	"alcove/server/internal/account"
	"alcove/server/internal/apikey"
	"alcove/server/internal/booking"
	"alcove/server/internal/building"
	"alcove/server/internal/calendar"
	"alcove/server/internal/clock"
	"alcove/server/internal/colleague"
	"alcove/server/internal/config"
	"alcove/server/internal/crashreport"
	"alcove/server/internal/database"
	"alcove/server/internal/extra"
	"alcove/server/internal/httpapi"
	"alcove/server/internal/importer"
	"alcove/server/internal/mail"
	"alcove/server/internal/notice"
	"alcove/server/internal/occupancy"
	"alcove/server/internal/offboarding"
	"alcove/server/internal/passkey"
	"alcove/server/internal/photo"
	"alcove/server/internal/push"
	"alcove/server/internal/realtime"
	"alcove/server/internal/reminder"
	"alcove/server/internal/sticker"
	"alcove/server/internal/suggestion"
	"alcove/server/internal/visitor"
	"alcove/server/internal/webhook"
)

// Dependencies are the parts that differ between production, the dev server and tests.
type Dependencies struct {
	Clock  clock.Clock
	Logger *slog.Logger
	// MailSender is nil when mail is not configured.
	MailSender mail.Sender
	// PushSender is nil when there is no push gateway.
	PushSender push.Sender
}

// App is the wired application. The CLI and tests call its services directly.
type App struct {
	httpapi.Services
	Dependencies
	Config      config.Config
	Importer    *importer.Service
	Outbox      *mail.Outbox
	Notices     *notice.Service
	Reminders   *reminder.Service
	Stickers    *sticker.Service
	Webhooks    *webhook.Service
	Offboarding *offboarding.Service
	// Handler serves the API. An entry point may wrap it before it calls Serve.
	Handler http.Handler
	jobs    []*job
}

// New opens the database and wires the services. The caller must call Close.
func New(ctx context.Context, config config.Config, dependencies Dependencies) (*App, error) {
	db, err := database.Open(config.DataDirectory)
	if err != nil {
		return nil, err
	}
	app := &App{Services: httpapi.Services{DB: db}, Dependencies: dependencies, Config: config}
	if err := app.wireServices(ctx); err != nil {
		return nil, errors.Join(err, db.Close())
	}
	return app, nil
}

func (app *App) wireServices(ctx context.Context) (err error) {
	app.Hub = realtime.NewHub()
	app.Outbox = mail.NewOutbox(app.DB, app.Clock, app.MailSender, app.Logger)
	app.Push = push.NewService(app.DB, app.PushSender, app.Logger)
	app.Notices = notice.NewService(app.DB, app.Hub, app.Push, app.Outbox)
	app.Reminders = reminder.NewService(app.DB, app.Clock, app.Push)
	app.Suggestions = suggestion.NewService(app.DB, app.Clock)
	app.Photos = photo.NewService(app.DB, app.Clock, app.Hub, app.Config.DataDirectory)
	app.Buildings = building.NewService(app.DB)
	app.Visitors = visitor.NewService(app.DB, app.Clock, app.Hub, app.Outbox, int(app.Config.VisitorRetentionDays))
	app.Outbox.AddStatusListener(app.Visitors.PublishInvitationStatus)
	app.Extras = extra.NewService(app.DB, app.Clock, app.Hub, app.Outbox)
	app.Bookings = booking.NewService(app.DB, app.Clock, app.Hub, app.Visitors, app.Extras)
	if app.Accounts, err = account.NewService(ctx, app.DB, app.Clock, app.Hub, app.Outbox, app.Logger); err != nil {
		return err
	}
	if app.Passkeys, err = passkey.NewService(app.DB, app.Clock, app.Accounts, app.Config.Apps); err != nil {
		return err
	}
	app.CrashReports = crashreport.NewService(app.Clock, app.Logger)
	app.Offboarding = offboarding.NewService(app.DB, app.Bookings, app.Visitors)
	app.APIKeys = apikey.NewService(app.DB, app.Clock)
	app.Colleagues = colleague.NewService(app.DB, app.Clock)
	app.Occupancy = occupancy.NewService(app.DB, app.Clock, app.Hub)
	app.Stickers = sticker.NewService(app.DB, app.Config.PublicURL)
	app.Importer = importer.NewService(app.DB, app.Clock, app.Bookings, app.Offboarding)
	app.Calendars = calendar.NewService(app.DB, app.Clock, app.Bookings, app.Logger)
	app.Webhooks = webhook.NewService(app.DB, app.Clock, app.Logger)

	app.jobs = app.listJobs()
	app.Handler, err = httpapi.NewHandler(app.Config, app.Services, app.Logger)
	return err
}

// Close disconnects the WebSockets and closes the database.
func (app *App) Close() error {
	app.Hub.Close()
	return app.DB.Close()
}
