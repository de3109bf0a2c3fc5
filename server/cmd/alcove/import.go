package main

import (
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"time"

	"github.com/schollz/progressbar/v3"
	"github.com/spf13/cobra"

	"alcove/server/internal/app"
	"alcove/server/internal/config"
	"alcove/server/internal/database"
	"alcove/server/internal/importer"
)

const (
	// minProgressRowCount is the row count from which an import shows a progress bar.
	minProgressRowCount = 1000
	progressInterval    = 200 * time.Millisecond
)

func newImportCommand() *cobra.Command {
	var options importer.Options
	var previewDirectory string
	command := &cobra.Command{
		Use:   "import DIRECTORY",
		Short: "Create or update an organisation from office.yaml, spaces.csv, users.csv and floor plans",
		Long: "Create or update an organisation from office.yaml, spaces.csv, users.csv and floor plans.\n\n" +
			"The import is all or nothing, deletes nothing, and can run while the server does.",
		Args: cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			directory := arguments[0]
			if info, err := os.Stat(directory); err != nil || !info.IsDir() {
				return fmt.Errorf("%q must be a directory that holds office.yaml", directory)
			}
			office, err := importer.Read(os.DirFS(directory))
			if command.Flags().Changed("preview") {
				return errors.Join(writePreviews(command.OutOrStdout(), office, previewDirectory), err)
			}
			if err != nil {
				return err
			}
			return importOffice(command, office, options)
		},
	}
	flags := command.Flags()
	flags.BoolVar(&options.DryRun, "dry-run", false, "list the changes without saving them")
	flags.BoolVar(&options.DeactivateMissing, "deactivate-missing", false, "deactivate the users that users.csv does not list")
	flags.StringVar(&previewDirectory, "preview", "",
		"write each plan with a coordinate grid and markers to `DIRECTORY` instead of importing")
	return command
}

func importOffice(command *cobra.Command, office importer.Office, options importer.Options) error {
	settings, err := config.Load(nil)
	if err != nil {
		return err
	}
	if database.IsMissing(settings.DataDirectory) {
		command.PrintErrf("Data directory %q has no database yet, so the import starts a new one.\n", settings.DataDirectory)
		if options.DryRun {
			if settings.DataDirectory, err = os.MkdirTemp("", "alcove-dry-run-"); err != nil {
				return err
			}
			defer func() { _ = os.RemoveAll(settings.DataDirectory) }() // It holds only an empty database.
		}
	}
	options.OnProgress = newProgressReporter(command.ErrOrStderr())
	var report importer.Report
	err = withApp(command, settings, func(application *app.App) (err error) {
		report, err = application.Importer.Import(command.Context(), office, options)
		return err
	})
	if err != nil {
		return err
	}
	text := report.String()
	if options.DryRun {
		text += "\nDry run: nothing was saved."
	}
	_, err = fmt.Fprintln(command.OutOrStdout(), text)
	return err
}

func newProgressReporter(output io.Writer) func(kind string, writtenCount, totalCount int) {
	bars := map[string]*progressbar.ProgressBar{}
	return func(kind string, writtenCount, totalCount int) {
		if totalCount < minProgressRowCount {
			return
		}
		if bars[kind] == nil {
			bars[kind] = progressbar.NewOptions(totalCount,
				progressbar.OptionSetWriter(output),
				progressbar.OptionSetDescription(kind+"s"),
				progressbar.OptionShowCount(),
				progressbar.OptionThrottle(progressInterval),
				progressbar.OptionOnCompletion(func() { _, _ = fmt.Fprintln(output) }))
		}
		_ = bars[kind].Set(writtenCount) // A failure to draw must not abort the import.
	}
}

func writePreviews(output io.Writer, office importer.Office, directory string) error {
	previews, err := office.RenderPreviews()
	if err != nil {
		return err
	}
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return err
	}
	for _, preview := range previews {
		path := filepath.Join(directory, preview.FileName)
		if err := os.WriteFile(path, []byte(preview.SVG), 0o600); err != nil {
			return err
		}
		if _, err := fmt.Fprintln(output, "wrote", path); err != nil {
			return err
		}
	}
	return nil
}
