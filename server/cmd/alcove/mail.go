package main

import (
	"errors"
	"fmt"
	netmail "net/mail"

	"github.com/spf13/cobra"

	"alcove/server/internal/app"
	"alcove/server/internal/mail"
	"alcove/server/internal/model"
)

func newMailCommand() *cobra.Command {
	command := &cobra.Command{Use: "mail", Short: "Check the SMTP settings"}
	command.AddCommand(&cobra.Command{
		Use:   "send-test ADDRESS",
		Short: "Send a test message now and report the SMTP server's answer",
		Args:  cobra.ExactArgs(1),
		RunE:  runWithApp(sendTestMail),
	})
	return command
}

// sendTestMail bypasses the outbox, so that a failure reaches the operator instead of being retried.
func sendTestMail(command *cobra.Command, application *app.App, arguments []string) error {
	if application.MailSender == nil {
		return errors.New("ALCOVE_SMTP_HOST is not set")
	}
	recipient, err := netmail.ParseAddress(arguments[0])
	if err != nil {
		return fmt.Errorf("ADDRESS %q must be a mail address: %w", arguments[0], err)
	}
	err = application.MailSender.Send(command.Context(), mail.Message{
		ID:         model.NewID(),
		Date:       application.Clock.Now(),
		To:         mail.Address{Name: recipient.Name, Email: recipient.Address},
		Language:   model.LanguageEnglish,
		Subject:    "Alcove test message",
		Paragraphs: []string{"Your Alcove server can send mail."},
	})
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(command.OutOrStdout(), "%s accepted the message for %s\n", application.Config.SMTP.Host, recipient.Address)
	return err
}
