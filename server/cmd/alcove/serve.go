package main

import (
	"net"

	"github.com/spf13/cobra"

	"alcove/server/internal/app"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and run the scheduled jobs",
		Args:  cobra.NoArgs,
		RunE: runWithApp(func(command *cobra.Command, application *app.App, _ []string) error {
			listener, err := new(net.ListenConfig).Listen(command.Context(), "tcp", application.Config.ListenAddress)
			if err != nil {
				return err
			}
			return application.Serve(command.Context(), listener)
		}),
	}
}
