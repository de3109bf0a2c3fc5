package importer_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"alcove/server/internal/importer"
	"alcove/server/internal/model"
)

func TestRead_AcceptsCSVVariants(t *testing.T) {
	tabDelimited := strings.ReplaceAll(usersTable, ",", "\t")
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(tabDelimited)
	require.NoError(t, err)
	fixture := newFixture(t)
	fixture.importFiles(nil)

	for name, table := range map[string]string{
		"byte order mark":    "\ufeff" + usersTable,
		"UTF-16":             utf16,
		"CRLF":               strings.ReplaceAll(usersTable, "\n", "\r\n"),
		"CR":                 strings.ReplaceAll(usersTable, "\n", "\r"),
		"semicolons":         strings.ReplaceAll(usersTable, ",", ";"),
		"tabs":               tabDelimited,
		"title rows":         "sep=,\nStaff \"2027\"\nName,,,\n" + usersTable,
		"empty rows":         strings.ReplaceAll(usersTable, "\n", "\n\n, ,,\n"),
		"stray spaces":       strings.ReplaceAll(usersTable, ",", "\u00a0, "),
		"trailing delimiter": strings.ReplaceAll(usersTable, "\n", ",\n"),
		"decomposed accent":  strings.ReplaceAll(usersTable, "ö", "o\u0308"),
		"other header, order and case": "Role,Phone,Display Name,E-mail\n" +
			"Manager,1,Ada Mensah,Ada@Example.COM\n,2,Björn Lind,bjorn@example.com\n",
	} {
		t.Run(name, func(t *testing.T) {
			report, err := fixture.Importer.Import(t.Context(), readOffice(t, files{"users.csv": table}), importer.Options{DryRun: true})

			require.NoError(t, err)
			assert.Empty(t, report.Changes)
		})
	}
}

func TestRead_NamesFileRowAndCauseInUsers(t *testing.T) {
	for _, test := range []struct{ name, table, expected string }{
		{"Windows-1252", usersHeader + "\na@example.com,A\nb@example.com,Bj\xf6rn", "users.csv, row 3: text is not valid UTF-8"},
		{"invalid byte after a byte order mark", "\ufeff" + usersHeader + "\nb@example.com,Bj\xf6rn", "row 2: text is not valid UTF-8"},
		{"UTF-16 without a byte order mark", "e\x00m\x00", "row 1: text is not valid UTF-8"},
		{"empty file", "\n", "users.csv: file is empty"},
		{"missing column", "email,role\n", `users.csv, row 1: header has no column "display_name"`},
		{"repeated column", "email,display_name,E-Mail\n", "row 1, email: column appears more than once"},
		{"unquoted delimiter", "email,display_name,\na@example.com,Lind, Ada", `row 2: "Ada" has no heading`},
		{"unclosed quote", usersHeader + "\na@example.com,\"Ada\nb@example.com,Bo", "row 2: unbalanced quotation mark"},
		{"invalid address", usersHeader + "\nAda <a@example.com>,Ada", `row 2, email: "Ada <a@example.com>" must be one e-mail address`},
		{"repeated address", usersTable + "ADA@example.com,Ada", `row 4, email: "ada@example.com" is already used in row 2`},
		{"unknown role", usersHeader + "\na@example.com,Ada,admin", `row 2, role: "admin" must be one of`},
		{"unknown boolean", usersHeader + "\na@example.com,Ada,,maybe", `row 2, active: "maybe" must be yes or no`},
		{"long name", usersHeader + "\na@example.com," + strings.Repeat("a", 201), "exceeds the limit of 200 characters"},
		{"escape sequence", usersHeader + "\na@example.com,\x1b[2JAda", `display_name: "\x1b[2JAda" contains a control character`},
	} {
		t.Run(test.name, func(t *testing.T) {
			problems := readProblems(t, files{"users.csv": test.table})

			require.Len(t, problems, 1)
			assert.Contains(t, problems[0], test.expected)
		})
	}
}

func TestRead_NamesFileRowAndCauseInSpaces(t *testing.T) {
	const header = spacesHeader + ",department_key,capacity,polygon,tag_code\n"
	for _, test := range []struct{ name, rows, expected string }{
		{"unknown floor", "a,roof,desk,A,1,1", `spaces.csv, row 2, floor_key: "roof" is not the key of a floor`},
		{"department of another floor", "a,first,desk,A,1,1,support", `department_key: "support" is not the key of a department`},
		{"repeated key", "a,ground,desk,A,1,1\nA,ground,desk,B,1,1", `row 3, key: "a" is already used in row 2`},
		{"position outside the plan", "a,ground,desk,A,1,1001", "point 1,1001 is outside the plan"},
		{"not a number", "a,ground,desk,A,NaN,1", `row 2, x: "NaN" must be a number`},
		{"ambiguous number", `a,ground,desk,A,"1,234",1`, `x: "1,234" is ambiguous; write 1234, or 1,2340 for a fraction`},
		{"fractional capacity", "a,ground,room,A,1,1,,2.5", `capacity: "2.5" must be a whole number`},
		{"polygon with decimal commas", `a,ground,room,A,1,1,,,"1,5,2 3,4 5,6"`, "must be x,y points with decimal points"},
		{"polygon with two points", `a,ground,room,A,1,1,,,"1,2 3,4"`, "must have 3 to 1000 points"},
		{"tag code that Excel rounded", "a,ground,desk,A,1,1,,,,1.2E+11", `tag_code: "1.2E+11" must have at most 64 characters`},
	} {
		t.Run(test.name, func(t *testing.T) {
			problems := readProblems(t, files{"spaces.csv": header + test.rows})

			require.Len(t, problems, 1)
			assert.Contains(t, problems[0], test.expected)
		})
	}
}

func TestRead_ReportsEveryProblemInOrder(t *testing.T) {
	problems := readProblems(t, files{
		"users.csv":  usersHeader + "\n,Ada\nb@example.com,",
		"spaces.csv": spacesHeader + "\na,ground,desk,,1,1",
	})

	assert.Equal(t, []string{
		"spaces.csv, row 2, name: value is required",
		"users.csv, row 2, email: value is required",
		"users.csv, row 3, display_name: value is required",
	}, problems)
}

func TestRead_RefusesMoreRowsThanTheLimit(t *testing.T) {
	problems := readProblems(t, files{"users.csv": generateUsers(200_001)})

	assert.Equal(t, []string{"users.csv: file exceeds the limit of 200000 rows"}, problems)
}

func TestImport_ReadsDecimalCommasBesideSemicolons(t *testing.T) {
	fixture := newFixture(t)

	fixture.importFiles(files{"spaces.csv": "key;floor_key;type;name;x;y\nloom;ground;room;Loom;1,234;20,5"})

	space := fixture.getSpace("loom")
	assert.Equal(t, model.Point{X: 1.234, Y: 20.5}, model.Point{X: space.X, Y: space.Y})
}

func TestImport_WarnsOfIgnoredColumnWithoutControlCharacters(t *testing.T) {
	report := newFixture(t).importFiles(files{"users.csv": "email,display_name,\x1b[2Jactiv\n"})

	assert.Contains(t, report.String(), `warning: users.csv, row 1: column "\x1b[2Jactiv" is ignored`)
}
