package main

import (
	"errors"
	"fmt"
	netmail "net/mail"
	"time"

	"github.com/spf13/cobra"

	"alcove/server/internal/config"
	"alcove/server/internal/mail"
	"alcove/server/internal/model"
)

func newMailCommand() *cobra.Command {
	return newCommandGroup("mail", "Check the SMTP settings", &cobra.Command{
		Use:   "send-test ADDRESS",
		Short: "Send a test message now and report the SMTP server's answer",
		Args:  cobra.ExactArgs(1),
		RunE:  sendTestMail,
	})
}

// sendTestMail bypasses the outbox, so that a failure reaches the operator instead of being retried.
func sendTestMail(command *cobra.Command, arguments []string) error {
	settings, err := config.Load(nil)
	if err != nil {
		return err
	}
	sender, err := mail.NewSMTPSender(settings.SMTP)
	if err != nil {
		return err
	}
	if sender == nil {
		return errors.New("ALCOVE_SMTP_HOST is not set")
	}
	recipient, err := netmail.ParseAddress(arguments[0])
	if err != nil {
		return fmt.Errorf("ADDRESS %q must be a mail address: %w", arguments[0], err)
	}
	err = sender.Send(command.Context(), mail.Message{
		ID:         model.NewID(),
		Date:       time.Now(),
		To:         mail.Address{Name: recipient.Name, Email: recipient.Address},
		Language:   model.LanguageEnglish,
		Subject:    "Alcove test message",
		Paragraphs: []string{"Your Alcove server can send mail."},
	})
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(command.OutOrStdout(), "%s accepted the message for %s\n", settings.SMTP.Host, recipient.Address)
	return err
}
