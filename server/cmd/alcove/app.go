package main

import (
	"errors"
	"log/slog"

	"github.com/spf13/cobra"

	"alcove/server/internal/app"
	"alcove/server/internal/clock"
	"alcove/server/internal/config"
	"alcove/server/internal/database"
	"alcove/server/internal/mail"
	"alcove/server/internal/push"
)

// runWithApp returns a cobra RunE function that passes the production app to run.
// It refuses a data directory without a database, which is most likely mistyped.
func runWithApp(run func(command *cobra.Command, application *app.App, arguments []string) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, arguments []string) error {
		settings, err := config.Load(nil)
		if err != nil {
			return err
		}
		if err := database.RequireExisting(settings.DataDirectory); err != nil {
			return err
		}
		return withApp(command, settings, func(application *app.App) error { return run(command, application, arguments) })
	}
}

// withApp opens the production app for the duration of run. It creates a missing database.
func withApp(command *cobra.Command, settings config.Config, run func(application *app.App) error) error {
	mailSender, err := mail.NewSMTPSender(settings.SMTP)
	if err != nil {
		return err
	}
	pushSender, err := push.NewGorushSender(settings.Gorush)
	if err != nil {
		return err
	}
	application, err := app.New(command.Context(), settings, app.Dependencies{
		Clock:      clock.System{},
		MailSender: mailSender,
		PushSender: pushSender,
		Logger:     slog.New(slog.NewJSONHandler(command.ErrOrStderr(), &slog.HandlerOptions{Level: settings.LogLevel})),
	})
	if err != nil {
		return err
	}
	return errors.Join(run(application), application.Close())
}
