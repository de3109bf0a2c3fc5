package main

import (
	"context"
	"fmt"

	"github.com/spf13/cobra"

	"alcove/server/internal/backup"
	"alcove/server/internal/config"
)

func newBackupCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "backup FILE",
		Short: "Write the database and photos to a new ZIP file, also while the server runs",
		Args:  cobra.ExactArgs(1),
		RunE:  runWithArchive(backup.Create, "Backed up %s to %s\n"),
	}
}

func newRestoreCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "restore FILE",
		Short: "Fill an empty data directory from a backup",
		Args:  cobra.ExactArgs(1),
		RunE:  runWithArchive(backup.Restore, "Restored %s from %s\n"),
	}
}

// runWithArchive does not open the app, which would create a database in an empty data directory.
func runWithArchive(
	run func(ctx context.Context, dataDirectory, archivePath string) error, successFormat string,
) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, arguments []string) error {
		settings, err := config.Load(nil)
		if err != nil {
			return err
		}
		if err := run(command.Context(), settings.DataDirectory, arguments[0]); err != nil {
			return err
		}
		_, err = fmt.Fprintf(command.OutOrStdout(), successFormat, settings.DataDirectory, arguments[0])
		return err
	}
}
