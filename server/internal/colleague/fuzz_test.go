package colleague_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
	"alcove/server/internal/colleague"
)

// FuzzSearchColleagues checks that any text becomes a valid FTS5 query.
func FuzzSearchColleagues(f *testing.F) {
	for _, seed := range []string{"Maya Chen", `a" OR name : "b`, "NEAR(a b) NOT ^c*", "Zoë O’Neil-李", "\x00\xff", ""} {
		f.Add(seed)
	}
	fixture := apptest.NewFixture(f)
	service := colleague.NewService(fixture.DB, fixture.Clock)

	f.Fuzz(func(t *testing.T, text string) {
		_, _, err := service.SearchColleagues(t.Context(), fixture.Employee, text)

		require.NoError(t, err)
	})
}
