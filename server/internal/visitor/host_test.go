package visitor_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
	"alcove/server/internal/visitor"
)

func inviteContact(t *testing.T, fixture *apptest.Fixture, contact model.Contact, expectedAt string) (model.Visitor, error) {
	t.Helper()
	input := visitor.Input{Contact: contact, ExpectedAt: new(fixture.ParseTime(expectedAt)), IdempotencyKey: "key"}
	return fixture.Visitors.InviteVisitor(t.Context(), fixture.Employee, fixture.Building.ID, input)
}

func TestInviteVisitor_NormalizesContact(t *testing.T) {
	fixture := apptest.NewFixture(t)

	invited, err := inviteContact(t, fixture, model.Contact{Name: " Kim\r\nBerg ", Email: " Kim@Example.ORG "}, "10:00")

	require.NoError(t, err)
	assert.Equal(t, model.Contact{Name: "Kim Berg", Email: "kim@example.org"}, invited.Contact)
}

func TestInviteVisitor_RefusesInvalidAddress(t *testing.T) {
	fixture := apptest.NewFixture(t)

	for _, email := range []string{"kim", "kim@example.org, lee@example.org", "Kim <kim@example.org>", "kim@example.org\r\nBcc: a@b.c"} {
		_, err := inviteContact(t, fixture, model.Contact{Name: "Kim", Email: email}, "10:00")

		assert.ErrorIs(t, err, apperror.InvalidRequest, email)
	}
}

func TestInviteVisitor_RefusesTimeOutsideNextYear(t *testing.T) {
	fixture := apptest.NewFixture(t)

	for _, expectedAt := range []string{"06:59", "2028-02-10 00:00"} {
		_, err := inviteContact(t, fixture, apptest.VisitorContact, expectedAt)

		assert.ErrorIs(t, err, visitor.ErrTimeInvalid, expectedAt)
	}
}

func TestInviteVisitor_ReturnsFirstVisitorWhenRetried(t *testing.T) {
	fixture := apptest.NewFixture(t)
	first, err := inviteContact(t, fixture, apptest.VisitorContact, "10:00")
	require.NoError(t, err)

	retried, err := inviteContact(t, fixture, apptest.VisitorContact, "10:00")

	require.NoError(t, err)
	assert.Equal(t, first.ID, retried.ID)
}

func TestGetVisitor_HidesVisitorOfColleague(t *testing.T) {
	fixture := apptest.NewFixture(t)
	invited := fixture.InviteVisitor(fixture.Employee, "10:00")

	_, err := fixture.Visitors.GetVisitor(t.Context(), fixture.CreateUser("Noah Bakker"), invited.ID)

	assert.ErrorIs(t, err, apperror.NotFound)
}

func TestListOwnVisitors_ListsOwnVisitsFromToday(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.InviteVisitor(fixture.Employee, "23:00")
	later := fixture.InviteVisitor(fixture.Employee, "2027-03-01 10:00")
	today := fixture.InviteVisitor(fixture.Employee, "2027-02-10 08:00")
	fixture.InviteVisitor(fixture.Manager, "2027-02-10 10:00")
	fixture.SetTime("2027-02-10 12:00")

	visitors, err := fixture.Visitors.ListOwnVisitors(t.Context(), fixture.Employee)

	require.NoError(t, err)
	assert.Equal(t, []string{today.ID, later.ID}, listIDs(visitors))
}

func TestListContacts_ListsEachOwnVisitorOnce(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.InviteVisitor(fixture.Manager, "09:00")
	for _, company := range []string{"Old Ltd", "New Ltd"} {
		_, err := inviteContact(t, fixture, model.Contact{Name: "Kim", Company: company, Email: "kim@example.org"}, "10:00")
		require.NoError(t, err)
	}

	contacts, err := fixture.Visitors.ListContacts(t.Context(), fixture.Employee)

	require.NoError(t, err)
	assert.Equal(t, []model.Contact{{Name: "Kim", Company: "New Ltd", Email: "kim@example.org"}}, contacts)
}

func TestCancelHostVisitors_CancelsUpcomingVisitsOfHostOnly(t *testing.T) {
	fixture := apptest.NewFixture(t)
	own, other := fixture.InviteVisitor(fixture.Employee, "10:00"), fixture.InviteVisitor(fixture.Manager, "10:00")

	fixture.Write(func(tx *gorm.DB) error { return fixture.Visitors.CancelHostVisitors(tx, fixture.Employee.UserID) })

	assert.Equal(t, model.VisitorCancelled, fixture.GetVisitor(own.ID).Status)
	assert.Equal(t, model.VisitorExpected, fixture.GetVisitor(other.ID).Status)
}
