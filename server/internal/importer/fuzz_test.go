package importer_test

import (
	"strings"
	"testing"
	"unicode"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/importer"
)

// fuzzFile checks that any content of the file is either read or refused with located, printable problems.
func fuzzFile(f *testing.F, name string, seeds ...string) {
	f.Helper()
	for _, seed := range seeds {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, content string) {
		office, err := importer.Read(newDirectory(files{name: content}))

		_, previewErr := office.RenderPreviews()
		require.NoError(t, previewErr)
		if err == nil {
			return
		}
		for _, problem := range listProblems(t, err) {
			assert.Regexp(t, `^(office\.yaml|spaces\.csv|users\.csv)`, problem)
			assert.False(t, strings.ContainsFunc(problem, unicode.IsControl), problem)
		}
	})
}

func FuzzRead_Manifest(f *testing.F) {
	fuzzFile(f, "office.yaml", manifest, "buildings: &a [*a, *b, {floors: *a}]", "organisation:\n  name: |\n    A\n  ? key\n  : !!str 1",
		"%YAML 1.2\n---\n<<: {}\n", "buildings:\n  -\n  - &a\n")
}

func FuzzRead_Spaces(f *testing.F) {
	fuzzFile(f, "spaces.csv", spacesTable,
		"Title\nkey;floor_key;type;name;x;y;polygon;equipment;capacity\na;ground;room;A;1,5;1.234;1,2 3,4 5,6;a|b;2")
}

func FuzzRead_Users(f *testing.F) {
	fuzzFile(f, "users.csv", usersTable, "\xff\xfee\x00\t\x00", "email\tdisplay_name\r\"a@b\t\x1b\r")
}
