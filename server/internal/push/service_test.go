package push_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"alcove/server/internal/account"
	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
	"alcove/server/internal/push"
)

// sendMessage sends a message to actor and reports whether it was accepted.
func sendMessage(t *testing.T, service *push.Service, actor model.Actor) bool {
	t.Helper()
	acceptedIDs, err := service.SendMessages(t.Context(), []push.Message{{ID: "message-1", UserID: actor.UserID}})
	require.NoError(t, err)
	return acceptedIDs["message-1"]
}

func TestSendMessages_ReachesEveryDeviceOfUserOnly(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.SignInWithPushToken(fixture.Employee, "phone")
	fixture.SignInWithPushToken(fixture.Employee, "tablet")
	fixture.SignInWithPushToken(fixture.Manager, "manager-phone")

	assert.True(t, sendMessage(t, fixture.Push, fixture.Employee))

	var tokens []string
	for _, sent := range fixture.PushSender.ListPushes() {
		tokens = append(tokens, sent.Token)
	}
	assert.ElementsMatch(t, []string{"phone", "tablet"}, tokens)
}

func TestSignOut_DeletesToken(t *testing.T) {
	fixture := apptest.NewFixture(t)

	fixture.SignInWithPushToken(fixture.Employee, "phone").Post("/auth/signout", nil)

	assert.Zero(t, fixture.CountRows("push_tokens"))
}

func TestSendMessages_SkipsRevokedSession(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.SignInWithPushToken(fixture.Employee, "phone")
	fixture.Write(func(tx *gorm.DB) error { return account.RevokeSessions(tx, fixture.Employee.UserID) })

	assert.False(t, sendMessage(t, fixture.Push, fixture.Employee))
}

func TestUnregisterDevice_StopsMessages(t *testing.T) {
	fixture := apptest.NewFixture(t)

	fixture.SignInWithPushToken(fixture.Employee, "phone").Send(http.MethodDelete, "/me/push", nil)

	assert.False(t, sendMessage(t, fixture.Push, fixture.Employee))
}

func TestRegisterDevice_TakesTokenFromPreviousUser(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.SignInWithPushToken(fixture.Employee, "shared-phone")

	fixture.SignInWithPushToken(fixture.Manager, "shared-phone")

	assert.False(t, sendMessage(t, fixture.Push, fixture.Employee))
	assert.True(t, sendMessage(t, fixture.Push, fixture.Manager))
}

func TestRegisterDevice_RefusesMalformedToken(t *testing.T) {
	fixture := apptest.NewFixture(t)

	response := fixture.SignIn(fixture.Employee).
		Send(http.MethodPut, "/me/push", push.Device{Platform: push.PlatformIOS, Token: "not/a token"})

	assert.Equal(t, http.StatusBadRequest, response.Code)
}

func TestSendMessages_DeletesUnregisteredToken(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.SignInWithPushToken(fixture.Employee, "phone")
	fixture.PushSender.SetError(push.ErrTokenUnregistered)

	assert.False(t, sendMessage(t, fixture.Push, fixture.Employee))
	assert.Zero(t, fixture.CountRows("push_tokens"))
}

func TestSendMessages_KeepsTokenAfterGatewayFailure(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.SignInWithPushToken(fixture.Employee, "phone")
	fixture.PushSender.SetError(errors.New("connection refused"))

	assert.False(t, sendMessage(t, fixture.Push, fixture.Employee))
	assert.Equal(t, 1, fixture.CountRows("push_tokens"))
}

func TestSendMessages_AcceptsNothingWithoutGateway(t *testing.T) {
	fixture := apptest.NewFixture(t)
	fixture.SignInWithPushToken(fixture.Employee, "phone")
	service := push.NewService(fixture.DB, nil, fixture.Logger)

	assert.False(t, service.IsAvailable())
	assert.False(t, sendMessage(t, service, fixture.Employee))
}
