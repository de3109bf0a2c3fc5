package offboarding_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"alcove/server/dev/fake"
	"alcove/server/internal/account"
	"alcove/server/internal/apptest"
	"alcove/server/internal/extra"
	"alcove/server/internal/model"
	"alcove/server/internal/notice"
	"alcove/server/internal/visitor"
)

const (
	meetingTitle = "Salary review"
	passkeyName  = "Private tablet"
	pushToken    = "token-of-the-employee"
)

// newFixtureWithPersonalData returns a fixture whose employee has used every feature
// earlier today. Its mail is still queued.
func newFixtureWithPersonalData(t *testing.T) *apptest.Fixture {
	t.Helper()
	fixture := apptest.NewFixture(t, apptest.AppEnvironment)
	user, room := fixture.GetUser(fixture.Employee), fixture.CreateRoom()

	fixture.AddPhoto(fixture.Employee, room)
	client := fixture.SignInWithPushToken(fixture.Employee, pushToken)
	client.AddPasskey(passkeyName, &fake.Authenticator{})
	require.Equal(t, http.StatusNoContent, client.Send(http.MethodPut, "/spaces/"+room.ID+"/favourite", nil).Code)

	require.NoError(t, fixture.Accounts.RequestCode(user.Email, user.Language, ""))
	require.NoError(t, fixture.Accounts.MailRequestedCodes(t.Context()))
	invitation := account.Invitation{Emails: []string{user.Email}, ServerURL: string(fixture.Config.PublicURL)}
	_, err := fixture.Accounts.InviteUsers(t.Context(), fixture.Organisation, invitation)
	require.NoError(t, err)

	input := fixture.NewRoomInput(room, "14:00", "15:00")
	input.Title, input.Visitors = meetingTitle, []visitor.Input{{Contact: apptest.VisitorContact}}
	input.Extras = []extra.Input{fixture.NewExtraInput()}
	fixture.CreateBooking(fixture.Employee, input)
	fixture.InviteVisitor(fixture.Employee, "16:00")

	_, err = fixture.Calendars.CreateFeed(t.Context(), fixture.Employee)
	require.NoError(t, err)

	fixture.Write(func(tx *gorm.DB) error {
		return notice.Send(tx, user.ID, func(model.Language) notice.Content { return notice.Content{Body: meetingTitle} })
	})
	fixture.SetTime("20:00")
	return fixture
}
