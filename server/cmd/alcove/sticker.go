package main

import (
	"bytes"
	"errors"
	"fmt"
	"os"
	"path/filepath"

	"github.com/spf13/cobra"

	"alcove/server/internal/app"
	"alcove/server/internal/model"
	"alcove/server/internal/sticker"
)

func newStickerCommand() *cobra.Command {
	command := newCommandGroup("sticker", "Print and replace the QR and NFC stickers of spaces",
		newStickerExportCommand(), newStickerRotateCommand())
	addOrganisationFlag(command)
	return command
}

func newStickerExportCommand() *cobra.Command {
	var filter sticker.Filter
	var options sticker.PDFOptions
	command := &cobra.Command{
		Use:     "export OUTPUT_DIRECTORY",
		Short:   "Write stickers.pdf with QR stickers to print, and stickers.csv with the NFC payloads",
		Args:    cobra.ExactArgs(1),
		PreRunE: func(*cobra.Command, []string) error { return validatePDFOptions(options) },
		RunE: runWithOrganisation(func(command *cobra.Command, application *app.App, organisation model.Organisation, arguments []string) error {
			stickers, err := application.Stickers.ListStickers(command.Context(), organisation.ID, filter)
			if err != nil {
				return err
			}
			if err := writeStickerFiles(arguments[0], stickers, options); err != nil {
				return err
			}
			_, err = fmt.Fprintf(command.OutOrStdout(), "Wrote stickers.pdf and stickers.csv to %s (spaces: %d)\n", arguments[0], len(stickers))
			return err
		}),
	}
	flags := command.Flags()
	flags.StringVar(&filter.BuildingKey, "building", "", "only the building with this `KEY`")
	flags.StringVar(&filter.FloorKey, "floor", "", "only the floor with this `KEY`")
	flags.StringArrayVar(&filter.SpaceKeys, "space", nil, "only the space with this `KEY`; repeatable")
	flags.StringVar(&options.PaperSize, "paper", "a4", "paper size: a4 or letter")
	addLanguageFlag(command, &options.Language, "the caption")
	return command
}

func validatePDFOptions(options sticker.PDFOptions) error {
	if options.PaperSize != "a4" && options.PaperSize != "letter" {
		return fmt.Errorf("--paper %q must be a4 or letter", options.PaperSize)
	}
	return validateLanguage(options.Language)
}

func writeStickerFiles(outputDirectory string, stickers []sticker.Sticker, options sticker.PDFOptions) error {
	var pdf, csv bytes.Buffer
	if err := errors.Join(sticker.WritePDF(&pdf, stickers, options), sticker.WriteCSV(&csv, stickers)); err != nil {
		return err
	}
	if err := os.MkdirAll(outputDirectory, 0o755); err != nil {
		return err
	}
	return errors.Join(
		os.WriteFile(filepath.Join(outputDirectory, "stickers.pdf"), pdf.Bytes(), 0o644),
		os.WriteFile(filepath.Join(outputDirectory, "stickers.csv"), csv.Bytes(), 0o644))
}

func newStickerRotateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "rotate SPACE_KEY",
		Short: "Give a space a new tag code, so that its current stickers stop working",
		Args:  cobra.ExactArgs(1),
		RunE: runWithOrganisation(func(command *cobra.Command, application *app.App, organisation model.Organisation, arguments []string) error {
			if err := application.Stickers.RotateTagCode(command.Context(), organisation.ID, arguments[0]); err != nil {
				return err
			}
			_, err := fmt.Fprintf(command.OutOrStdout(), "The old stickers of %[1]s no longer work. To print the new one:\n"+
				"  alcove sticker export --organisation %[2]s --space %[1]s OUTPUT_DIRECTORY\n", arguments[0], organisation.Key)
			return err
		}),
	}
}
