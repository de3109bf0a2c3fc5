package search

import (
	"fmt"
	"regexp"
	"strings"
)

// IndexedUsers is a FROM clause that joins users to the full-text index of their names. Filter it with
// "user_search MATCH ?". CROSS JOIN keeps the index as the outer loop, so a query stops at its LIMIT.
const IndexedUsers = `user_search
	CROSS JOIN user_search_documents ON user_search_documents.id = user_search.rowid
	CROSS JOIN users ON users.id = user_search_documents.user_id`

// wordPattern matches what the ascii tokenizer of FTS5 takes as a token in normalised text.
var wordPattern = regexp.MustCompile(`[a-z0-9]+`)

// BuildUserMatch returns an FTS5 query for the users of an organisation whose name has a word that
// starts with each word of text. hasWords is false when text has no letter or digit.
func BuildUserMatch(organisationID, text string) (expression string, hasWords bool) {
	// The words hold only letters and digits, so none can end its quotes.
	words := wordPattern.FindAllString(NormalizeText(text), -1)
	return fmt.Sprintf(`organisation : "%s" AND name : ("%s"*)`,
		strings.ReplaceAll(organisationID, "-", ""), strings.Join(words, `"* "`)), len(words) > 0
}
