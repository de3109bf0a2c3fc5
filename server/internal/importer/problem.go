package importer

import (
	"cmp"
	"fmt"
	"slices"
	"strconv"
	"strings"
)

// Location identifies a value in an import file. Row is 1-based; Row and Column are zero for a whole file or row.
type Location struct {
	File   string
	Row    int
	Column string
}

func (location Location) String() string {
	parts := []string{location.File}
	if location.Row > 0 {
		parts = append(parts, fmt.Sprintf("row %d", location.Row))
	}
	if location.Column != "" {
		parts = append(parts, location.Column)
	}
	return strings.Join(parts, ", ")
}

func (location Location) withColumn(column string) Location {
	location.Column = column
	return location
}

// Problem is an invalid or ignored value in an import file.
type Problem struct {
	Location
	Message string
}

func (problem Problem) String() string {
	return escapeControlCharacters(problem.Location.String() + ": " + problem.Message)
}

// ValidationError lists every problem of an import, ordered by file and row.
type ValidationError struct {
	Problems []Problem
}

func (err *ValidationError) Error() string {
	var text strings.Builder
	text.WriteString("nothing was imported:")
	for _, problem := range err.Problems {
		text.WriteString("\n  " + problem.String())
	}
	return text.String()
}

type problemList []Problem

func (problems *problemList) addf(location Location, format string, arguments ...any) {
	*problems = append(*problems, Problem{Location: location, Message: fmt.Sprintf(format, arguments...)})
}

func (problems *problemList) toError() error {
	if len(*problems) == 0 {
		return nil
	}
	slices.SortStableFunc(*problems, func(a, b Problem) int {
		return cmp.Or(cmp.Compare(a.File, b.File), cmp.Compare(a.Row, b.Row))
	})
	return &ValidationError{Problems: *problems}
}

// escapeControlCharacters keeps file content, also in library errors, from sending escape sequences to a terminal.
func escapeControlCharacters(text string) string {
	var escaped strings.Builder
	for _, character := range text {
		if strconv.IsGraphic(character) {
			escaped.WriteRune(character)
		} else {
			escaped.WriteString(strings.Trim(strconv.QuoteRune(character), "'"))
		}
	}
	return escaped.String()
}
