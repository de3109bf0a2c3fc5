package visitor_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
)

func listStoredContacts(t *testing.T, fixture *apptest.Fixture) []model.Contact {
	t.Helper()
	var contacts []model.Contact
	require.NoError(t, fixture.DB.Read(t.Context()).Table("visitors").Order("expected_at").Find(&contacts).Error)
	return contacts
}

func TestRunJobs_AnonymisesVisitAndItsMailAfter30Days(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.InviteVisitor(fixture.Employee, "10:00")
	fixture.InviteVisitor(fixture.Employee, "10:01")
	fixture.SetTime("2027-03-11 10:00")

	require.NoError(t, fixture.RunJobs(t.Context()))

	assert.Equal(t, []model.Contact{{}, apptest.VisitorContact}, listStoredContacts(t, fixture))
	assert.Equal(t, 1, fixture.CountRows("outbox_mails"))
}

func TestAnonymiseOldVisits_UsesConfiguredRetention(t *testing.T) {
	fixture := apptest.NewFixture(t, map[string]string{"ALCOVE_VISITOR_RETENTION_DAYS": "2"})
	fixture.InviteVisitor(fixture.Employee, "10:00")
	fixture.SetTime("2027-02-11 10:00")

	require.NoError(t, fixture.Visitors.AnonymiseOldVisits(t.Context()))

	contacts, err := fixture.Visitors.ListContacts(t.Context(), fixture.Employee)
	require.NoError(t, err)
	assert.Empty(t, contacts)
}
