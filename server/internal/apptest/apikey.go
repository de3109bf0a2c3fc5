package apptest

import (
	"github.com/stretchr/testify/require"

	"alcove/server/internal/model"
)

// NewKeyClient returns a client with a new API key of the fixture's organisation. A portal key
// acts on behalf of Employee.
func (fixture *Fixture) NewKeyClient(scope model.APIKeyScope) *Client {
	fixture.t.Helper()
	token, err := fixture.APIKeys.CreateKey(fixture.t.Context(), fixture.Organisation.ID, model.NewID(), scope)
	require.NoError(fixture.t, err)
	client := fixture.NewClient(token)
	if scope == model.ScopePortal {
		client.Header.Set("On-Behalf-Of", fixture.GetUser(fixture.Employee).Email)
	}
	return client
}
