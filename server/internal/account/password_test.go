package account_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"alcove/server/internal/account"
	"alcove/server/internal/apperror"
	"alcove/server/internal/apptest"
	"alcove/server/internal/model"
)

const (
	kimEmail      = "kim@example.org"
	officeAddress = "192.0.2.1"
)

func createKim(fixture *apptest.Fixture) model.Actor {
	return fixture.CreateUser("Kim Vos", func(user *model.User) { user.Email = kimEmail })
}

func failSignIns(t *testing.T, fixture *apptest.Fixture, email string, attemptCount int) {
	t.Helper()
	for range attemptCount {
		_, err := fixture.Accounts.SignInWithPassword(t.Context(), email, "wrong", officeAddress)
		require.Error(t, err)
	}
}

func TestSignInWithPassword_IgnoresCaseAndSpacesInEmail(t *testing.T) {
	fixture := apptest.NewFixture(t)
	kim := createKim(fixture)

	signIn, err := fixture.Accounts.SignInWithPassword(t.Context(), " Kim@Example.ORG ", apptest.Password, officeAddress)

	require.NoError(t, err)
	assert.Equal(t, kim.UserID, signIn.Profile.User.ID)
}

func TestSignInWithPassword_GivesOneErrorForEveryFailure(t *testing.T) {
	modificationsByCause := map[string]func(*model.User){
		"deactivated user": func(user *model.User) { user.Active = false },
		"no password":      func(user *model.User) { user.PasswordHash = "" },
		"unknown email":    func(user *model.User) { user.Email = "other@example.org" },
	}
	for cause, modifyUser := range modificationsByCause {
		t.Run(cause, func(t *testing.T) {
			fixture := apptest.NewFixture(t)
			fixture.CreateUser("Kim Vos", func(user *model.User) { user.Email = kimEmail }, modifyUser)

			_, err := fixture.Accounts.SignInWithPassword(t.Context(), kimEmail, apptest.Password, officeAddress)

			assert.ErrorIs(t, err, account.ErrInvalidCredentials)
			assert.EqualError(t, err, "email or password is incorrect")
		})
	}
}

func TestSignInWithPassword_ThrottlesAccountAfterFiveFailures(t *testing.T) {
	fixture := apptest.NewFixture(t)
	createKim(fixture)
	failSignIns(t, fixture, kimEmail, 5)

	_, err := fixture.Accounts.SignInWithPassword(t.Context(), kimEmail, apptest.Password, "192.0.2.2")

	assert.ErrorIs(t, err, apperror.TooManyAttempts)
}

func TestSignInWithPassword_EndsThrottlingAfter15Minutes(t *testing.T) {
	fixture := apptest.NewFixture(t)
	createKim(fixture)
	failSignIns(t, fixture, kimEmail, 5)
	fixture.SetTime("08:15")

	_, err := fixture.Accounts.SignInWithPassword(t.Context(), kimEmail, apptest.Password, officeAddress)

	assert.NoError(t, err)
}

func TestSignInWithPassword_AdmitsColleagueOfThrottledAccount(t *testing.T) {
	fixture := apptest.NewFixture(t)
	createKim(fixture)
	failSignIns(t, fixture, kimEmail, 300)

	_, err := fixture.Accounts.SignInWithPassword(t.Context(), fixture.GetUser(fixture.Employee).Email, apptest.Password, officeAddress)

	assert.NoError(t, err)
}

func TestSignInWithPassword_ThrottlesAddressAfter200Failures(t *testing.T) {
	fixture := apptest.NewFixture(t)
	createKim(fixture)
	for index := range 40 {
		failSignIns(t, fixture, fixture.GetUser(fixture.CreateUser(fmt.Sprint("User ", index))).Email, 5)
	}

	_, err := fixture.Accounts.SignInWithPassword(t.Context(), kimEmail, apptest.Password, officeAddress)

	assert.ErrorIs(t, err, apperror.TooManyAttempts)
}
