// Package search normalises names and search text, so that matching ignores case and accents.
package search

import (
	"strings"

	"github.com/gosimple/unidecode"
)

// NormalizeText returns text as lower-case ASCII words separated by single spaces.
// The result can be empty.
func NormalizeText(text string) string {
	return strings.Join(strings.Fields(strings.ToLower(unidecode.Unidecode(text))), " ")
}
