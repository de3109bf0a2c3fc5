package visitor_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
	"alcove/server/internal/visitor"
)

func listIDs(visitors []model.Visitor) []string {
	var ids []string
	for _, item := range visitors {
		ids = append(ids, item.ID)
	}
	return ids
}

func TestSetStatus_NotifiesHostOnceOfArrival(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.SignInWithPushToken(fixture.Employee, "phone")
	invited := fixture.InviteVisitor(fixture.Employee, "10:00")

	for _, status := range []model.VisitorStatus{model.VisitorArrived, model.VisitorArrived, model.VisitorLeft, model.VisitorArrived} {
		fixture.SetVisitorStatus(invited.ID, status)
	}

	pushes := fixture.DeliverNotices()
	require.Len(t, pushes, 1)
	assert.Equal(t, "Jonas Berg is waiting for you at Harbour House.", pushes[0].Body)
}

func TestSetStatus_SendsNoNoticeToHostWhoMarksArrival(t *testing.T) {
	fixture := apptest.NewFixture(t)
	invited := fixture.InviteVisitor(fixture.Manager, "10:00")

	fixture.SetVisitorStatus(invited.ID, model.VisitorArrived)

	assert.Zero(t, fixture.CountRows("pending_notices"))
}

func TestSetStatus_KeepsArrivalTimeWhenDepartureIsUndone(t *testing.T) {
	fixture := apptest.NewFixture(t)
	invited := fixture.InviteVisitor(fixture.Employee, "10:00")
	fixture.SetVisitorStatus(invited.ID, model.VisitorArrived)
	fixture.SetTime("11:00")
	fixture.SetVisitorStatus(invited.ID, model.VisitorLeft)

	actual := fixture.SetVisitorStatus(invited.ID, model.VisitorArrived)

	assert.Equal(t, fixture.ParseTime("08:00"), *actual.ArrivedAt)
	assert.Nil(t, actual.LeftAt)
}

func TestSetStatus_RefusesDepartureBeforeArrival(t *testing.T) {
	fixture := apptest.NewFixture(t)
	invited := fixture.InviteVisitor(fixture.Employee, "10:00")

	_, err := fixture.Visitors.SetStatus(t.Context(), fixture.Manager, invited.ID, model.VisitorLeft)

	assert.ErrorIs(t, err, visitor.ErrStatusConflict)
}

func TestCancelVisitor_RefusesVisitorOnSite(t *testing.T) {
	fixture := apptest.NewFixture(t)
	invited := fixture.InviteVisitor(fixture.Employee, "10:00")
	fixture.SetVisitorStatus(invited.ID, model.VisitorArrived)

	_, err := fixture.Visitors.CancelVisitor(t.Context(), fixture.Employee, invited.ID)

	assert.ErrorIs(t, err, visitor.ErrStatusConflict)
}

func TestRegisterWalkIn_MarksArrivalAndNotifiesHost(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.SignInWithPushToken(fixture.Employee, "phone")
	input := visitor.WalkInInput{Contact: model.Contact{Name: "Piet Vos"}, HostID: fixture.Employee.UserID}

	created, err := fixture.Visitors.RegisterWalkIn(t.Context(), fixture.Manager, fixture.Building.ID, input)

	require.NoError(t, err)
	assert.Equal(t, model.VisitorArrived, created.Status)
	assert.Len(t, fixture.DeliverNotices(), 1)
}

func TestRegisterWalkIn_SendsNoNoticeWhenActorIsHost(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := visitor.WalkInInput{Contact: model.Contact{Name: "Piet Vos"}}

	_, err := fixture.Visitors.RegisterWalkIn(t.Context(), fixture.Manager, fixture.Building.ID, input)

	require.NoError(t, err)
	assert.Zero(t, fixture.CountRows("pending_notices"))
}

func TestRegisterWalkIn_HidesHostOfOtherOrganisation(t *testing.T) {
	fixture := apptest.NewFixture(t)
	input := visitor.WalkInInput{Contact: model.Contact{Name: "Piet Vos"}, HostID: fixture.CreateOtherOrganisationManager().UserID}

	_, err := fixture.Visitors.RegisterWalkIn(t.Context(), fixture.Manager, fixture.Building.ID, input)

	assert.ErrorIs(t, err, apperror.NotFound)
}

func TestSearchHosts_FindsActiveUsersOfOrganisationIgnoringAccents(t *testing.T) {
	fixture := apptest.NewFixture(t)
	host := fixture.CreateUser("Søren Other")
	fixture.CreateUser("Kim Other", func(user *model.User) { user.Active = false })
	fixture.CreateOtherOrganisationManager()

	hosts, err := fixture.Visitors.SearchHosts(t.Context(), fixture.Manager, "ÖTHER")

	require.NoError(t, err)
	require.Len(t, hosts, 1)
	assert.Equal(t, host.UserID, hosts[0].ID)
}

func TestListBuildingVisitors_UsesLocalDay(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.InviteVisitor(fixture.Employee, "23:59")
	last := fixture.InviteVisitor(fixture.Employee, "2027-02-10 23:59")
	first := fixture.InviteVisitor(fixture.Manager, "2027-02-10 00:00")
	fixture.InviteVisitor(fixture.Employee, "2027-02-11 00:00")
	fixture.SetTime("2027-02-10 00:30")

	visitors, err := fixture.Visitors.ListBuildingVisitors(t.Context(), fixture.Manager, fixture.Building.ID)

	require.NoError(t, err)
	assert.Equal(t, []string{first.ID, last.ID}, listIDs(visitors))
}

func TestListBuildingVisitors_KeepsEarlierVisitorsUntilDayOfDeparture(t *testing.T) {
	fixture := apptest.NewFixture(t)
	onSite := fixture.SetVisitorStatus(fixture.InviteVisitor(fixture.Employee, "10:00").ID, model.VisitorArrived)
	leaving := fixture.SetVisitorStatus(fixture.InviteVisitor(fixture.Employee, "11:00").ID, model.VisitorArrived)
	fixture.SetTime("2027-02-12 09:00")
	fixture.SetVisitorStatus(leaving.ID, model.VisitorLeft)

	visitors, err := fixture.Visitors.ListBuildingVisitors(t.Context(), fixture.Manager, fixture.Building.ID)

	require.NoError(t, err)
	assert.Equal(t, []string{onSite.ID, leaving.ID}, listIDs(visitors))
}
