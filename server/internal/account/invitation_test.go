package account_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/account"
	"alcove/server/internal/apptest"
	"alcove/server/internal/mail"
	"alcove/server/internal/model"
)

const serverURL = "https://alcove.example.org"

func inviteUsers(t *testing.T, fixture *apptest.Fixture, emails ...string) (int, error) {
	t.Helper()
	return fixture.Accounts.InviteUsers(t.Context(), fixture.Organisation, account.Invitation{Emails: emails, ServerURL: serverURL})
}

func createNewUser(fixture *apptest.Fixture, email string, isActive bool) {
	fixture.CreateUser("New User", func(user *model.User) { user.Email, user.PasswordHash, user.Active = email, "", isActive })
}

func TestInviteUsers_MailsServerAddressToActiveUsersWithoutPassword(t *testing.T) {
	fixture := apptest.NewFixture(t)
	createNewUser(fixture, kimEmail, true)
	createNewUser(fixture, "former@example.org", false)

	_, err := inviteUsers(t, fixture)

	require.NoError(t, err)
	sent := fixture.DeliverMail()
	require.Len(t, sent, 1)
	assert.Equal(t, kimEmail, sent[0].Recipient)
	assert.Contains(t, sent[0].Details, mail.Detail{Label: "Server address", Value: serverURL})
}

func TestInviteUsers_RepeatsInvitationOnlyForNamedUsers(t *testing.T) {
	fixture := apptest.NewFixture(t)
	createNewUser(fixture, kimEmail, true)
	createNewUser(fixture, "lee@example.org", true)

	var userCounts []int
	for _, emails := range [][]string{nil, nil, {kimEmail, "lee@example.org"}} {
		userCount, err := inviteUsers(t, fixture, emails...)
		require.NoError(t, err)
		userCounts = append(userCounts, userCount)
	}

	assert.Equal(t, []int{2, 0, 2}, userCounts)
}

func TestInviteUsers_MailsNobodyWhenOneAddressIsNotInOrganisation(t *testing.T) {
	fixture, _ := newFixtureWithKim(t)
	otherEmail := fixture.GetUser(fixture.CreateOtherOrganisationManager()).Email

	_, err := inviteUsers(t, fixture, kimEmail, otherEmail)

	assert.ErrorContains(t, err, otherEmail)
	assert.Empty(t, fixture.DeliverMail())
}
