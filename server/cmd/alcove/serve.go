package main

import (
	"fmt"
	"net"

	"github.com/spf13/cobra"

	"alcove/server/internal/app"
	"alcove/server/internal/config"
	"alcove/server/internal/database"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{Use: "serve", Short: "Serve the API and run the scheduled jobs", Args: cobra.NoArgs, RunE: serveAPI}
}

func serveAPI(command *cobra.Command, _ []string) error {
	ctx := command.Context()
	settings, err := config.Load(nil)
	if err != nil {
		return err
	}
	isNewDatabase := database.IsMissing(settings.DataDirectory)
	return withApp(command, settings, func(application *app.App) error {
		if isNewDatabase {
			application.Logger.WarnContext(ctx, "created an empty database", "data_directory", settings.DataDirectory)
		}
		listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddress)
		if err != nil {
			return fmt.Errorf("ALCOVE_LISTEN_ADDR: %w", err)
		}
		return application.Serve(ctx, listener)
	})
}
