package main

import (
	"fmt"
	"time"

	"github.com/spf13/cobra"

	"alcove/server/internal/app"
	"alcove/server/internal/model"
)

func newAPIKeyCommand() *cobra.Command {
	command := newCommandGroup("api-key", "Manage the keys of sensors, displays, portals and facility systems",
		newCreateAPIKeyCommand(), newListAPIKeysCommand(), newRevokeAPIKeyCommand())
	addOrganisationFlag(command)
	return command
}

func newCreateAPIKeyCommand() *cobra.Command {
	var scope string
	command := &cobra.Command{
		Use:     "create NAME --scope SCOPE",
		Short:   "Create a key and print it, once",
		Example: "  alcove api-key create lobby-screen --scope display",
		Args:    cobra.ExactArgs(1),
		RunE: runWithOrganisation(func(command *cobra.Command, application *app.App, organisation model.Organisation, arguments []string) error {
			token, err := application.APIKeys.CreateKey(command.Context(), organisation.ID, arguments[0], model.APIKeyScope(scope))
			if err != nil {
				return err
			}
			command.PrintErrf("Created %s key %q. Store it now: it cannot be shown again.\n", scope, arguments[0])
			_, err = fmt.Fprintln(command.OutOrStdout(), token)
			return err
		}),
	}
	command.Flags().StringVar(&scope, "scope", "", fmt.Sprintf("what the key may do: one `SCOPE` of %v", model.APIKeyScopes))
	return command
}

func newListAPIKeysCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "list",
		Short: "List the keys",
		Args:  cobra.NoArgs,
		RunE: runWithOrganisation(func(command *cobra.Command, application *app.App, organisation model.Organisation, _ []string) error {
			keys, err := application.APIKeys.ListKeys(command.Context(), organisation.ID)
			if err != nil {
				return err
			}
			return writeTable(command.OutOrStdout(), []string{"NAME", "SCOPE", "CREATED"}, keys, func(key model.APIKey) []string {
				return []string{key.Name, string(key.Scope), key.CreatedAt.Format(time.RFC3339)}
			})
		}),
	}
}

func newRevokeAPIKeyCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "revoke NAME",
		Short: "Revoke a key, also while the server runs",
		Args:  cobra.ExactArgs(1),
		RunE: runWithOrganisation(func(command *cobra.Command, application *app.App, organisation model.Organisation, arguments []string) error {
			if err := application.APIKeys.RevokeKey(command.Context(), organisation.ID, arguments[0]); err != nil {
				return err
			}
			_, err := fmt.Fprintf(command.OutOrStdout(), "Revoked key %q\n", arguments[0])
			return err
		}),
	}
}
