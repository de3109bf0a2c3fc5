package main

import (
	"fmt"
	"io"
	"strings"
	"text/tabwriter"
)

// writeTable writes headings and one line per row, in aligned columns.
func writeTable[Row any](output io.Writer, headings []string, rows []Row, listCells func(Row) []string) error {
	// The table is buffered, so Flush reports a failed write.
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	_, _ = fmt.Fprintln(table, strings.Join(headings, "\t"))
	for _, row := range rows {
		_, _ = fmt.Fprintln(table, strings.Join(listCells(row), "\t"))
	}
	return table.Flush()
}
