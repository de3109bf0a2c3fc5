package main

import (
	"errors"
	"fmt"

	"github.com/spf13/cobra"

	"alcove/server/internal/app"
)

func newCalendarCommand() *cobra.Command {
	return newCommandGroup("calendar", "Work with the published calendars of rooms", &cobra.Command{
		Use:   "sync",
		Short: "Read every room's calendar now and report the result",
		Args:  cobra.NoArgs,
		RunE:  runWithApp(syncCalendars),
	})
}

func syncCalendars(command *cobra.Command, application *app.App, _ []string) error {
	results, err := application.Calendars.SyncRooms(command.Context(), application.Clock.Now())
	if len(results) == 0 && err == nil {
		command.PrintErrln("No room has a calendar_url.")
	}
	for _, result := range results {
		if result.Err != nil {
			err = errors.Join(err, fmt.Errorf("room %q: %w", result.SpaceKey, result.Err))
		} else if _, writeErr := fmt.Fprintf(command.OutOrStdout(), "Room %q: %d busy intervals\n", result.SpaceKey, result.IntervalCount); writeErr != nil {
			return writeErr
		}
	}
	return err
}
