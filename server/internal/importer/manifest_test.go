package importer_test

import (
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/importer"
	"alcove/server/internal/model"
)

func TestRead_AcceptsTheDocumentedExample(t *testing.T) {
	_, err := importer.Read(os.DirFS("../../../docs/example-office"))

	assert.NoError(t, err)
}

func TestRead_NamesFileRowAndCauseInManifest(t *testing.T) {
	for _, test := range []struct{ name, old, new, expected string }{
		{"syntax error", "  name: Acme", "\tname: Acme", "office.yaml, row 3: invalid YAML"},
		{"unknown field", "    name: The Mill", "    name: The Mill\n    adress: Lane", "row 10, adress: unknown field"},
		{"escape sequence in a field", "  name: Acme", "  name: Acme\n  \"\\e[2J\": 1", `row 4, \x1b[2J: unknown field`},
		{"missing field", "    name: The Mill\n", "", "row 8, name: value is required"},
		{"ambiguous date", "2099-12-31", "01/02/2099", `row 6, licenceExpires: "01/02/2099" must be a date`},
		{"unknown time zone", "Europe/Amsterdam", "Amsterdam", `row 10, timezone: "Amsterdam" must be an IANA time zone`},
		{"time zone of the server", "Europe/Amsterdam", "Local", "must be an IANA time zone"},
		{"repeated floor key", "key: first", "key: ground", `row 18, key: "ground" is already used in row 12`},
		{"missing plan", "plan.svg }", "other.svg }", `row 18, planFile: "other.svg" cannot be read: file not found`},
		{"plan outside the directory", "plan.svg }", "../plan.svg }", "must be a relative path inside the import directory"},
		{"plan that is not SVG", "plan.svg }", "users.csv }", `"users.csv" is not a usable plan`},
		{"area outside the plan", "100,100", "100,5000", "row 17, area: point 100,5000 is outside the plan"},
		{"list without dashes", "- { key: tea", "{ key: tea", "row 20, serviceItems: expected a list"},
		{"deep brackets", "Acme", strings.Repeat("[", 1000), "row 3: lists and mappings are nested too deeply"},
		{"deep lists", "- { key: tea", strings.Repeat("- ", 1000), "row 20: lists and mappings are nested too deeply"},
		{"second document", "buildings:", "---\nbuildings:", "expected 1 YAML document, found 2"},
	} {
		t.Run(test.name, func(t *testing.T) {
			problems := readProblems(t, replaceInManifest(test.old, test.new))

			require.Len(t, problems, 1)
			assert.Contains(t, problems[0], test.expected)
		})
	}
}

func TestRead_BoundsAliasExpansion(t *testing.T) {
	repeatAlias := func(name string) string { return strings.Repeat(", *"+name, 100) }
	text := "buildings: [&b {floors: [&f {departments: [&d {key: a}" +
		repeatAlias("d") + "]}" + repeatAlias("f") + "]}" + repeatAlias("b") + "]"

	problems := readProblems(t, files{"office.yaml": text})

	assert.Equal(t, "office.yaml: file exceeds the limit of 50000 list items", problems[0])
}

func TestImport_KeepsNumericNamesAsTyped(t *testing.T) {
	fixture := newFixture(t)

	fixture.importFiles(replaceInManifest("key: first, name: First floor", "key: 010, name: 2.10"))

	assert.Equal(t, "2.10", getRow[model.Floor](fixture, "key", "010").Name)
}

func TestImport_ReadsManifestFromWindowsOrWebPage(t *testing.T) {
	fixture := newFixture(t)
	fixture.importFiles(nil)

	report := fixture.importFiles(replaceInManifest(
		"organisation:", "\ufefforganisation:", "\n", "\r\n", ": ", ":\u00a0", "plan.svg", `.\plan.svg`))

	assert.Empty(t, report.Changes)
}

func TestImport_SharesServiceItemsThroughAnchor(t *testing.T) {
	text := strings.Replace(manifest, "serviceItems:", "serviceItems: &items", 1) +
		"  - { key: annex, name: Annex, timezone: UTC, serviceItems: *items }\n"

	report := newFixture(t).importFiles(files{"office.yaml": text})

	assert.Contains(t, listChanges(report), "created service item annex/tea")
}
