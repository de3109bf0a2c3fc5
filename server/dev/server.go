package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"alcove/server/dev/demo"
	"alcove/server/dev/fake"
	"alcove/server/internal/app"
	"alcove/server/internal/config"
)

// devServer is the app together with the fakes that it was given.
type devServer struct {
	app        *app.App
	clock      *fake.Clock
	mailSender *fake.MailSender
	pushSender *fake.PushSender
	// seeder is nil when --office replaces the demo office.
	seeder *demo.Seeder
}

func runServer(command *cobra.Command, options options) (err error) {
	ctx := command.Context()
	dataDirectory, err := os.MkdirTemp("", "alcove-dev-")
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, os.RemoveAll(dataDirectory)) }()

	settings, err := loadConfig(dataDirectory)
	if err != nil {
		return err
	}
	server := &devServer{clock: &fake.Clock{}, mailSender: &fake.MailSender{}, pushSender: &fake.PushSender{}}
	if !options.now.IsZero() {
		server.clock.Set(options.now)
	}
	dependencies := app.Dependencies{
		Clock:      server.clock,
		PushSender: server.pushSender,
		Logger:     slog.New(slog.NewTextHandler(command.ErrOrStderr(), &slog.HandlerOptions{Level: settings.LogLevel})),
	}
	if !options.isMailDisabled {
		dependencies.MailSender = server.mailSender
	}
	server.app, err = app.New(ctx, settings, dependencies)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.app.Close()) }()

	if err := server.loadOffices(ctx, options); err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", options.listenAddress)
	if err != nil {
		return err
	}
	if _, err := fmt.Fprintf(command.OutOrStdout(), "Listening on http://%s\n%s", listener.Addr(), describeLogins(options)); err != nil {
		return err
	}
	return server.serve(ctx, listener)
}

// loadConfig reads the ALCOVE_* variables, but never uses a real data directory.
func loadConfig(dataDirectory string) (config.Config, error) {
	variables := env.ToMap(append([]string{"ALCOVE_LOG_LEVEL=warn"}, os.Environ()...))
	variables["ALCOVE_DATA_DIR"] = dataDirectory
	settings, err := config.Load(variables)
	if !settings.Apps.HasApps() {
		settings.Apps = devApps
	}
	return settings, err
}

func (server *devServer) serve(ctx context.Context, listener net.Listener) error {
	server.app.Handler = server.newHandler()
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return server.app.Serve(ctx, listener) })
	if server.seeder != nil {
		group.Go(func() error { return server.seeder.SeedPeriodically(ctx) })
	}
	return group.Wait()
}
