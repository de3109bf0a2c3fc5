// Command alcove runs the Alcove server and the operator's commands.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	context.AfterFunc(ctx, stop) // A second signal ends the process at once.
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:   "alcove",
		Short: "Room, desk and locker booking server",
		Long:  "Room, desk and locker booking server.\n\nSettings come from ALCOVE_* environment variables, such as ALCOVE_DATA_DIR.",
		// This runs once the arguments and flags are valid. The usage explains no later error.
		PersistentPreRun: func(command *cobra.Command, _ []string) { command.SilenceUsage = true },
	}
	root.AddCommand(
		newServeCommand(),
		newImportCommand(),
		newUserCommand(),
		newMailCommand(),
		newAPIKeyCommand(),
		newStickerCommand(),
		newCalendarCommand(),
		newWebhookCommand(),
		newBackupCommand(),
		newRestoreCommand(),
	)
	return root
}

// newCommandGroup returns the parent of subcommands. Without Args and RunE, cobra would answer
// an unknown subcommand with the help text and exit status 0.
func newCommandGroup(name, description string, subcommands ...*cobra.Command) *cobra.Command {
	group := &cobra.Command{
		Use:   name,
		Short: description,
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	group.AddCommand(subcommands...)
	return group
}
