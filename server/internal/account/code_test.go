package account_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/account"
	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
)

const newPassword = "a new long password"

func requestCode(fixture *apptest.Fixture, email string) apptest.Response {
	return fixture.NewClient("").Post("/auth/code", map[string]any{"email": email, "language": "nl"})
}

// receiveCode requests a code for Kim and returns it from the mail.
func receiveCode(t *testing.T, fixture *apptest.Fixture) string {
	t.Helper()
	require.Equal(t, http.StatusAccepted, requestCode(fixture, kimEmail).Code)
	require.NoError(t, fixture.RunJobs(t.Context()))
	sent := fixture.MailSender.ListMail()
	require.NotEmpty(t, sent)
	return sent[len(sent)-1].Code
}

func issueCode(t *testing.T, fixture *apptest.Fixture) string {
	t.Helper()
	code, _, err := fixture.Accounts.IssueCode(t.Context(), kimEmail)
	require.NoError(t, err)
	return code
}

func resetPassword(t *testing.T, fixture *apptest.Fixture, email, code string) error {
	t.Helper()
	_, err := fixture.Accounts.ResetPassword(t.Context(), account.ResetInput{Email: email, Code: code, NewPassword: newPassword}, officeAddress)
	return err
}

func signInAsKim(t *testing.T, fixture *apptest.Fixture, password string) error {
	t.Helper()
	_, err := fixture.Accounts.SignInWithPassword(t.Context(), kimEmail, password, officeAddress)
	return err
}

func newFixtureWithKim(t *testing.T) (*apptest.Fixture, model.Actor) {
	t.Helper()
	fixture := apptest.NewFixture(t)
	return fixture, createKim(fixture)
}

func TestRequestCode_MailsCodeInRequestedLanguage(t *testing.T) {
	fixture, _ := newFixtureWithKim(t)

	code := receiveCode(t, fixture)

	sent := fixture.MailSender.ListMail()[0]
	assert.Regexp(t, `^[2-9A-Z]{4}-[2-9A-Z]{4}$`, code)
	assert.Equal(t, kimEmail, sent.Recipient)
	assert.Equal(t, "Je code voor Alcove", sent.Subject)
}

func TestRequestCode_KeepsCodeOutOfLog(t *testing.T) {
	fixture, _ := newFixtureWithKim(t)

	code := receiveCode(t, fixture)

	assert.NotContains(t, fixture.GetLog(), code)
}

func TestRequestCode_RepliesAlikeForEveryAddress(t *testing.T) {
	fixture, _ := newFixtureWithKim(t)
	fixture.CreateUser("Former", func(user *model.User) { user.Email, user.Active = "former@example.org", false })

	for _, email := range []string{kimEmail, "former@example.org", "unknown@example.org"} {
		var statuses []int
		for range 4 {
			statuses = append(statuses, requestCode(fixture, email).Code)
		}

		assert.Equal(t, []int{202, 202, 202, 429}, statuses, email)
	}
	require.NoError(t, fixture.RunJobs(t.Context()))
	assert.Len(t, fixture.MailSender.ListMail(), 1)
}

func TestRequestCode_ReplacesMailedCodeButNotOperatorCode(t *testing.T) {
	fixture, _ := newFixtureWithKim(t)
	operatorCode, mailedCode := issueCode(t, fixture), receiveCode(t, fixture)

	receiveCode(t, fixture)

	assert.ErrorIs(t, resetPassword(t, fixture, kimEmail, mailedCode), account.ErrInvalidCode)
	assert.NoError(t, resetPassword(t, fixture, kimEmail, operatorCode))
}

func TestResetPassword_ReplacesPassword(t *testing.T) {
	fixture, _ := newFixtureWithKim(t)

	require.NoError(t, resetPassword(t, fixture, kimEmail, receiveCode(t, fixture)))

	assert.NoError(t, signInAsKim(t, fixture, newPassword))
	assert.ErrorIs(t, signInAsKim(t, fixture, apptest.Password), account.ErrInvalidCredentials)
}

func TestResetPassword_IgnoresCaseAndSeparators(t *testing.T) {
	fixture, _ := newFixtureWithKim(t)
	typedCode := strings.ToLower(strings.ReplaceAll(issueCode(t, fixture), "-", " "))

	assert.NoError(t, resetPassword(t, fixture, " Kim@Example.org", typedCode))
}

func TestResetPassword_EndsAllSessions(t *testing.T) {
	fixture, kim := newFixtureWithKim(t)
	client := fixture.SignIn(kim)

	require.NoError(t, resetPassword(t, fixture, kimEmail, issueCode(t, fixture)))

	assert.Equal(t, http.StatusUnauthorized, client.Get("/me").Code)
}

func TestResetPassword_RefusesSignInThatVerifiedOldPassword(t *testing.T) {
	fixture, kim := newFixtureWithKim(t)
	verifiedUser := fixture.GetUser(kim)
	require.NoError(t, resetPassword(t, fixture, kimEmail, issueCode(t, fixture)))

	_, err := fixture.Accounts.StartSession(t.Context(), verifiedUser)

	assert.ErrorIs(t, err, account.ErrInvalidCredentials)
}

func TestResetPassword_InvalidatesEveryCodeOfUser(t *testing.T) {
	fixture, _ := newFixtureWithKim(t)
	operatorCode, mailedCode := issueCode(t, fixture), receiveCode(t, fixture)

	require.NoError(t, resetPassword(t, fixture, kimEmail, mailedCode))

	assert.ErrorIs(t, resetPassword(t, fixture, kimEmail, mailedCode), account.ErrInvalidCode)
	assert.ErrorIs(t, resetPassword(t, fixture, kimEmail, operatorCode), account.ErrInvalidCode)
}

func TestResetPassword_RefusesExpiredCode(t *testing.T) {
	fixture, _ := newFixtureWithKim(t)
	operatorCode, mailedCode := issueCode(t, fixture), receiveCode(t, fixture)

	fixture.SetTime("08:30")
	assert.ErrorIs(t, resetPassword(t, fixture, kimEmail, mailedCode), account.ErrInvalidCode)
	fixture.SetTime("2027-02-12 08:00")
	assert.ErrorIs(t, resetPassword(t, fixture, kimEmail, operatorCode), account.ErrInvalidCode)
}

func TestResetPassword_GivesOneErrorForOtherAndUnknownAccount(t *testing.T) {
	fixture, _ := newFixtureWithKim(t)
	code := issueCode(t, fixture)

	otherErr := resetPassword(t, fixture, fixture.GetUser(fixture.Manager).Email, code)

	assert.ErrorIs(t, otherErr, account.ErrInvalidCode)
	assert.Equal(t, otherErr, resetPassword(t, fixture, "unknown@example.org", code))
}

func TestResetPassword_RefusesCorrectCodeAfterFiveFailures(t *testing.T) {
	fixture, _ := newFixtureWithKim(t)
	code := issueCode(t, fixture)
	for range 5 {
		require.ErrorIs(t, resetPassword(t, fixture, kimEmail, "0000-0000"), account.ErrInvalidCode)
	}

	assert.ErrorIs(t, resetPassword(t, fixture, kimEmail, code), apperror.TooManyAttempts)
}

func TestResetPassword_UnlocksAccountAfterFailedSignIns(t *testing.T) {
	fixture, _ := newFixtureWithKim(t)
	failSignIns(t, fixture, kimEmail, 5)

	require.NoError(t, resetPassword(t, fixture, kimEmail, issueCode(t, fixture)))

	assert.NoError(t, signInAsKim(t, fixture, newPassword))
}

func TestResetPassword_KeepsCodeWhenPasswordIsRefused(t *testing.T) {
	fixture, _ := newFixtureWithKim(t)
	code := issueCode(t, fixture)

	for password, expected := range map[string]error{
		strings.Repeat("é", 9):  account.ErrPasswordTooShort,
		strings.Repeat("é", 37): account.ErrPasswordTooLong,
	} {
		_, err := fixture.Accounts.ResetPassword(t.Context(), account.ResetInput{Email: kimEmail, Code: code, NewPassword: password}, officeAddress)

		assert.ErrorIs(t, err, expected)
	}
	assert.NoError(t, resetPassword(t, fixture, kimEmail, code))
}
