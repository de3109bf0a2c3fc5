package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
)

func TestSelectOrganisation_DefaultsToOnlyOrganisation(t *testing.T) {
	fixture := apptest.NewFixture(t)

	selected, err := fixture.Accounts.SelectOrganisation(t.Context(), "")

	require.NoError(t, err)
	assert.Equal(t, fixture.Organisation, selected)
}

func TestSelectOrganisation_SelectsByKey(t *testing.T) {
	fixture := apptest.NewFixture(t)
	other := fixture.CreateOffice().Organisation

	selected, err := fixture.Accounts.SelectOrganisation(t.Context(), other.Key)

	require.NoError(t, err)
	assert.Equal(t, other, selected)
}

func TestSelectOrganisation_RequiresKeyWithSeveralOrganisations(t *testing.T) {
	fixture := apptest.NewFixture(t)
	other := fixture.CreateOffice().Organisation

	_, err := fixture.Accounts.SelectOrganisation(t.Context(), "")

	assert.ErrorContains(t, err, fixture.Organisation.Key+", "+other.Key)
}

func TestSelectOrganisation_RefusesUnknownKey(t *testing.T) {
	fixture := apptest.NewFixture(t)

	_, err := fixture.Accounts.SelectOrganisation(t.Context(), "contoso")

	assert.ErrorContains(t, err, `key "contoso" must be one of`)
}
