package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"alcove/server/internal/app"
	"alcove/server/internal/model"
)

const organisationFlag = "organisation"

// addOrganisationFlag declares the flag that runWithOrganisation reads, on command and its subcommands.
func addOrganisationFlag(command *cobra.Command) {
	command.PersistentFlags().String(organisationFlag, "", "the `KEY` from office.yaml; optional when the server has one organisation")
}

// runWithOrganisation is runWithApp for a command that works on one organisation.
func runWithOrganisation(
	run func(command *cobra.Command, application *app.App, organisation model.Organisation, arguments []string) error,
) func(*cobra.Command, []string) error {
	return runWithApp(func(command *cobra.Command, application *app.App, arguments []string) error {
		key, err := command.Flags().GetString(organisationFlag)
		if err != nil {
			return err
		}
		organisation, err := application.Accounts.SelectOrganisation(command.Context(), model.NormalizeKey(key))
		if err != nil {
			return fmt.Errorf("--%s: %w", organisationFlag, err)
		}
		return run(command, application, organisation, arguments)
	})
}
