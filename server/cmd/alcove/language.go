package main

import (
	"fmt"
	"slices"

	"github.com/spf13/cobra"

	"alcove/server/internal/model"
)

var languages = []model.Language{model.LanguageEnglish, model.LanguageDutch, model.LanguageGerman}

// addLanguageFlag declares --language, which sets the language of subject.
func addLanguageFlag(command *cobra.Command, language *model.Language, subject string) {
	command.Flags().StringVar((*string)(language), "language", string(model.LanguageEnglish),
		fmt.Sprintf("the `LANGUAGE` of %s: one of %v", subject, languages))
}

func validateLanguage(language model.Language) error {
	if !slices.Contains(languages, language) {
		return fmt.Errorf("--language %q must be one of %v", language, languages)
	}
	return nil
}
