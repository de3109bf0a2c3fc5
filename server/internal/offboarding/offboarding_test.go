package offboarding_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/account"
	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
)

func deactivateEmployee(t *testing.T, fixture *apptest.Fixture) {
	t.Helper()
	require.NoError(t, fixture.Offboarding.DeactivateUser(t.Context(), fixture.GetUser(fixture.Employee).Email))
}

func TestDeactivateUser_EndsSessionsAndRefusesSignIn(t *testing.T) {
	fixture := apptest.NewFixture(t)
	client := fixture.SignIn(fixture.Employee)

	deactivateEmployee(t, fixture)

	_, err := fixture.Accounts.SignInWithPassword(t.Context(), fixture.GetUser(fixture.Employee).Email, apptest.Password, "")
	assert.ErrorIs(t, err, account.ErrInvalidCredentials)
	assert.Equal(t, http.StatusUnauthorized, client.Get("/me").Code)
}

func TestDeactivateUser_KeepsSessionsAndCodesInvalidAfterReactivation(t *testing.T) {
	fixture := apptest.NewFixture(t)
	user, client := fixture.GetUser(fixture.Employee), fixture.SignIn(fixture.Employee)
	code, _, err := fixture.Accounts.IssueCode(t.Context(), user.Email)
	require.NoError(t, err)

	deactivateEmployee(t, fixture)
	fixture.UpdateColumn(&user, "active", true)

	_, err = fixture.Accounts.ResetPassword(t.Context(), account.ResetInput{Email: user.Email, Code: code, NewPassword: apptest.Password}, "")
	assert.ErrorIs(t, err, account.ErrInvalidCode)
	assert.Equal(t, http.StatusUnauthorized, client.Get("/me").Code)
}

func TestDeactivateUser_CancelsOnlyOwnFutureBookings(t *testing.T) {
	fixture := apptest.NewFixture(t)
	room := fixture.CreateRoom()
	past := fixture.StartMeeting(fixture.Employee, room, "09:00", "10:00")
	future := fixture.BookRoom(fixture.Employee, room, "14:00", "15:00")
	other := fixture.BookRoom(fixture.Manager, room, "15:00", "16:00")
	fixture.SetTime("11:00")

	deactivateEmployee(t, fixture)

	assert.Equal(t, model.BookingCheckedOut, fixture.GetBooking(fixture.Employee, past.ID).Status)
	assert.Equal(t, model.BookingCancelled, fixture.GetBooking(fixture.Employee, future.ID).Status)
	assert.Equal(t, model.BookingReserved, fixture.GetBooking(fixture.Manager, other.ID).Status)
}

func TestDeactivateUser_CancelsOrderOfReleasedBooking(t *testing.T) {
	fixture := apptest.NewFixture(t)
	order := fixture.BookRoomWithExtra("09:00", "17:00", "12:00")
	fixture.SetTime("09:30")

	deactivateEmployee(t, fixture)

	assert.Equal(t, model.ExtraCancelled, fixture.GetBooking(fixture.Employee, order.BookingID).Extras[0].Status)
}

func TestDeactivateUser_CancelsVisitsWithAndWithoutRoom(t *testing.T) {
	fixture := apptest.NewFixture(t)
	withoutRoom := fixture.InviteVisitor(fixture.Employee, "13:00")
	withRoom := fixture.BookRoomWithVisitor("14:00", "15:00").Visitors[0]

	deactivateEmployee(t, fixture)

	assert.Equal(t, model.VisitorCancelled, fixture.GetVisitor(withoutRoom.ID).Status)
	assert.Equal(t, model.VisitorCancelled, fixture.GetVisitor(withRoom.ID).Status)
}
