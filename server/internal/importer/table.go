package importer

import (
	"encoding/csv"
	"errors"
	"io"
	"iter"
	"slices"
	"strings"
)

const (
	maxTableMegabytes = 100
	maxRowCount       = 200_000
	// maxHeaderIndex bounds the title rows that may precede the header.
	maxHeaderIndex = 20
)

// dialect is a CSV delimiter with the decimal separator that spreadsheets use beside it, if there is only one.
type dialect struct {
	delimiter        rune
	decimalSeparator string
}

var dialects = []dialect{{',', "."}, {';', ","}, {'\t', ""}}

type tableSchema struct {
	file            string
	requiredColumns []string
	optionalColumns []string
}

// table is a CSV file whose reader is positioned after the header.
type table struct {
	dialect
	reader    *csv.Reader
	headerRow int
	headings  []string
	// columns holds the schema's name for each heading, or "" for an extra column.
	columns []string
}

// readTable yields each non-empty row after the header.
func (source *source) readTable(schema tableSchema) iter.Seq[record] {
	return func(yield func(record) bool) {
		text, ok := source.readText(schema.file, maxTableMegabytes)
		if !ok {
			return
		}
		table := findHeader(text, schema)
		if !source.validateHeader(table, schema) {
			return
		}

		for rowCount := 0; rowCount <= maxRowCount; {
			values, err := table.reader.Read()
			if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
				source.problems.addf(Location{File: schema.file, Row: parseError.StartLine},
					`unbalanced quotation mark; enclose the value in "" and double each " inside it`)
				rowCount++
				continue
			}
			if err != nil {
				return
			}
			if !slices.ContainsFunc(values, hasText) {
				continue
			}
			if !yield(source.newTableRecord(table, schema, values)) {
				return
			}
			rowCount++
		}
		source.problems.addf(Location{File: schema.file}, "file exceeds the limit of %d rows", maxRowCount)
	}
}

// findHeader returns the table for the dialect and row that name the most columns of schema.
func findHeader(text string, schema tableSchema) table {
	knownColumns := slices.Concat(schema.requiredColumns, schema.optionalColumns)
	var best table
	bestMatchCount, bestIndex := 0, 0
	for _, dialect := range dialects {
		reader := newCSVReader(text, dialect)
		for index := range maxHeaderIndex + 1 {
			headings, err := reader.Read()
			if errors.Is(err, io.EOF) {
				break
			}
			// A value under a trailing empty heading may have been shifted there by an unquoted delimiter.
			for len(headings) > 0 && !hasText(headings[len(headings)-1]) {
				headings = headings[:len(headings)-1]
			}
			columns, matchCount := matchColumns(headings, knownColumns)
			if err == nil && matchCount > bestMatchCount {
				headerRow, _ := reader.FieldPos(0)
				best = table{dialect: dialect, headerRow: headerRow, headings: headings, columns: columns}
				bestMatchCount, bestIndex = matchCount, index
			}
		}
	}
	if bestMatchCount > 0 {
		best.reader = newCSVReader(text, best.dialect)
		for range bestIndex + 1 {
			_, _ = best.reader.Read() // A title row need not be valid CSV.
		}
	}
	return best
}

func newCSVReader(text string, dialect dialect) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = dialect.delimiter
	reader.FieldsPerRecord = -1
	// With tabs, TrimLeadingSpace would drop empty values.
	reader.TrimLeadingSpace = dialect.delimiter != '\t'
	return reader
}

func matchColumns(headings, knownColumns []string) (columns []string, matchCount int) {
	for _, heading := range headings {
		column := findName(heading, knownColumns)
		columns = append(columns, column)
		if column != "" {
			matchCount++
		}
	}
	return columns, matchCount
}

func (source *source) validateHeader(table table, schema tableSchema) bool {
	location := Location{File: schema.file, Row: table.headerRow}
	problemCount := len(source.problems)
	for _, column := range schema.requiredColumns {
		if !slices.Contains(table.columns, column) {
			source.problems.addf(location, "header has no column %q", column)
		}
	}
	for index, column := range table.columns {
		switch {
		case column == "" && hasText(table.headings[index]):
			source.warnings.addf(location, "column %.80q is ignored", cleanText(table.headings[index]))
		case column != "" && slices.Index(table.columns, column) < index:
			source.problems.addf(location.withColumn(column), "column appears more than once")
		}
	}
	return len(source.problems) == problemCount
}

func (source *source) newTableRecord(table table, schema tableSchema, values []string) record {
	row, _ := table.reader.FieldPos(0)
	record := source.newRecord(Location{File: schema.file, Row: row}, table.decimalSeparator)
	for index, value := range values {
		if index >= len(table.columns) && hasText(value) {
			source.problems.addf(record.location,
				`%.80q has no heading; add one, or enclose a value that contains %q in ""`, value, table.delimiter)
			break
		}
		if index < len(table.columns) && table.columns[index] != "" {
			record.setValue(table.columns[index], value, row)
		}
	}
	return record
}

func hasText(value string) bool {
	return cleanText(value) != ""
}
