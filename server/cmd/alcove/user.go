package main

import (
	"fmt"
	"net/url"
	"time"

	"github.com/spf13/cobra"

	"alcove/server/internal/account"
	"alcove/server/internal/app"
	"alcove/server/internal/model"
)

func newUserCommand() *cobra.Command {
	return newCommandGroup("user", "Invite, admit, deactivate and erase users",
		newInviteCommand(), newIssueCodeCommand(), newDeactivateCommand(), newEraseCommand())
}

func newInviteCommand() *cobra.Command {
	var invitation account.Invitation
	command := &cobra.Command{
		Use:   "invite [EMAIL...]",
		Short: "Mail users the server address and how to start",
		Long: "Mail users the server address and how to start.\n\n" +
			"Without EMAIL, it invites the active users who have no password and no earlier invitation.",
		PreRunE: func(*cobra.Command, []string) error { return validateInvitation(invitation) },
		RunE: runWithOrganisation(func(command *cobra.Command, application *app.App, organisation model.Organisation, emails []string) error {
			invitation.Emails, invitation.ServerURL = emails, string(application.Config.PublicURL)
			userCount, err := application.Accounts.InviteUsers(command.Context(), organisation, invitation)
			if err != nil {
				return err
			}
			_, err = fmt.Fprintf(command.OutOrStdout(), "Invitations queued: %d. The running server sends them.\n", userCount)
			return err
		}),
	}
	addOrganisationFlag(command)
	command.Flags().StringVar(&invitation.DownloadURL, "download-url", "", "the `URL` at which staff get the app")
	addLanguageFlag(command, &invitation.Language, "the mail")
	return command
}

func validateInvitation(invitation account.Invitation) error {
	downloadURL, err := url.Parse(invitation.DownloadURL)
	if invitation.DownloadURL != "" && (err != nil || downloadURL.Host == "") {
		return fmt.Errorf("--download-url %q must be an absolute URL, such as https://example.com/alcove", invitation.DownloadURL)
	}
	return validateLanguage(invitation.Language)
}

func newIssueCodeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "issue-code EMAIL",
		Short: "Print a single-use code with which a user sets a password",
		Args:  cobra.ExactArgs(1),
		RunE: runWithApp(func(command *cobra.Command, application *app.App, arguments []string) error {
			code, expiresAt, err := application.Accounts.IssueCode(command.Context(), arguments[0])
			if err != nil {
				return err
			}
			command.PrintErrf("Code for %s, valid once until %s:\n", arguments[0], expiresAt.Format(time.RFC3339))
			_, err = fmt.Fprintln(command.OutOrStdout(), code)
			return err
		}),
	}
}

func newDeactivateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "deactivate EMAIL",
		Short: "End a user's access now, and cancel their bookings and expected visitors",
		Args:  cobra.ExactArgs(1),
		RunE: runWithApp(func(command *cobra.Command, application *app.App, arguments []string) error {
			if err := application.Offboarding.DeactivateUser(command.Context(), arguments[0]); err != nil {
				return err
			}
			_, err := fmt.Fprintf(command.OutOrStdout(),
				"Deactivated %s. Remove them from users.csv, or the next import reactivates them.\n", arguments[0])
			return err
		}),
	}
}

func newEraseCommand() *cobra.Command {
	var isConfirmed bool
	command := &cobra.Command{
		Use:   "erase EMAIL --yes",
		Short: "Delete a user with their personal data, permanently",
		Args:  cobra.ExactArgs(1),
		RunE: runWithApp(func(command *cobra.Command, application *app.App, arguments []string) error {
			if !isConfirmed {
				return fmt.Errorf("erasing %s cannot be undone; confirm with --yes", arguments[0])
			}
			if err := application.Offboarding.EraseUser(command.Context(), arguments[0]); err != nil {
				return err
			}
			_, err := fmt.Fprintf(command.OutOrStdout(),
				"Erased %s. Remove them from users.csv too. Earlier backups still hold their data.\n", arguments[0])
			return err
		}),
	}
	command.Flags().BoolVar(&isConfirmed, "yes", false, "confirm the erasure")
	return command
}
