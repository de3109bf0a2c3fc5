package main

import (
	"fmt"
	"strconv"

	"github.com/spf13/cobra"

	"alcove/server/internal/app"
	"alcove/server/internal/model"
	"alcove/server/internal/webhook"
)

func newWebhookCommand() *cobra.Command {
	command := newCommandGroup("webhook", "Manage the addresses that receive booking, order and visitor events",
		&cobra.Command{
			Use:     "create NAME URL",
			Short:   "Register an address and print its signing secret, once",
			Example: "  alcove webhook create facilities https://facilities.example.org/alcove",
			Args:    cobra.ExactArgs(2),
			RunE:    runWithOrganisation(createWebhook),
		},
		&cobra.Command{Use: "list", Short: "List the addresses", Args: cobra.NoArgs, RunE: runWithOrganisation(listWebhooks)},
		&cobra.Command{
			Use: "delete NAME", Short: "Remove an address with its undelivered events", Args: cobra.ExactArgs(1), RunE: runWithOrganisation(deleteWebhook),
		},
	)
	addOrganisationFlag(command)
	return command
}

func createWebhook(command *cobra.Command, application *app.App, organisation model.Organisation, arguments []string) error {
	secret, err := application.Webhooks.CreateEndpoint(command.Context(), organisation.ID, arguments[0], arguments[1])
	if err != nil {
		return err
	}
	command.PrintErrf("Created webhook %q. Store its signing secret now: it is not shown again.\n", arguments[0])
	_, err = fmt.Fprintln(command.OutOrStdout(), secret)
	return err
}

func listWebhooks(command *cobra.Command, application *app.App, organisation model.Organisation, _ []string) error {
	endpoints, err := application.Webhooks.ListEndpoints(command.Context(), organisation.ID)
	if err != nil {
		return err
	}
	return writeTable(command.OutOrStdout(), []string{"NAME", "PENDING", "URL"}, endpoints, func(endpoint webhook.Endpoint) []string {
		return []string{endpoint.Name, strconv.Itoa(endpoint.PendingCount), endpoint.URL}
	})
}

func deleteWebhook(command *cobra.Command, application *app.App, organisation model.Organisation, arguments []string) error {
	if err := application.Webhooks.DeleteEndpoint(command.Context(), organisation.ID, arguments[0]); err != nil {
		return err
	}
	_, err := fmt.Fprintf(command.OutOrStdout(), "Deleted webhook %q\n", arguments[0])
	return err
}
