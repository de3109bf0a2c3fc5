package building_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
)

// FuzzSearchSpaces checks that any text becomes a valid FTS5 query.
func FuzzSearchSpaces(f *testing.F) {
	for _, seed := range []string{"Desk 2.14", `a" OR "b`, `"""`, "NEAR(a b) NOT ^c*", "Zoë 李", "a\x00b\xff", "ab", ""} {
		f.Add(seed)
	}
	fixture := apptest.NewFixture(f)
	fixture.CreateDesk()

	f.Fuzz(func(t *testing.T, text string) {
		_, err := fixture.Buildings.SearchSpaces(t.Context(), fixture.Employee, text)

		require.NoError(t, err)
	})
}
