// Command dev runs the real app on a throwaway database, with fakes, a settable clock and test logins.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/spf13/cobra"
)

const defaultPassword = "alcove-demo"

type options struct {
	listenAddress     string
	officeDirectories []string
	password          string
	isMailDisabled    bool
	// now is zero when the clock follows the system clock.
	now time.Time
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM, syscall.SIGHUP)
	err := newCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func newCommand() *cobra.Command {
	var options options
	command := &cobra.Command{
		Use:          "dev",
		Short:        "Run Alcove on a throwaway database",
		Args:         cobra.NoArgs,
		SilenceUsage: true,
		RunE:         func(command *cobra.Command, _ []string) error { return runServer(command, options) },
	}
	flags := command.Flags()
	flags.StringVar(&options.listenAddress, "listen", "127.0.0.1:8080", "listen on `HOST:PORT`; port 0 picks a free one")
	flags.StringArrayVar(&options.officeDirectories, "office", nil,
		"import `DIRECTORY` instead of the demo office; repeatable")
	flags.StringVar(&options.password, "password", defaultPassword, "password of every imported user")
	flags.BoolVar(&options.isMailDisabled, "no-mail", false, "run like a server without SMTP settings")
	flags.TimeVar(&options.now, "now", time.Time{}, []string{time.RFC3339}, "start with the clock stopped at this RFC 3339 instant")
	return command
}
