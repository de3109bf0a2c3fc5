package httpapi

import (
	"context"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"alcove/server/internal/account"
	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/model"
)

// SignInWithPassword handles POST /auth/password.
func (server *Server) SignInWithPassword(ctx context.Context, request api.SignInWithPasswordRequestObject) (api.SignInWithPasswordResponseObject, error) {
	signIn, err := server.Accounts.SignInWithPassword(ctx, request.Body.Email, request.Body.Password, getClientAddress(ctx))
	return api.SignInWithPassword200JSONResponse{SessionJSONResponse: toSessionResponse(signIn)}, err
}

// SignOut handles POST /auth/signout.
func (server *Server) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, server.Accounts.SignOut(ctx, getActor(ctx))
}

// GetCurrentUser handles GET /me.
func (server *Server) GetCurrentUser(ctx context.Context, _ api.GetCurrentUserRequestObject) (api.GetCurrentUserResponseObject, error) {
	profile, err := server.Accounts.GetProfile(ctx, getActor(ctx).UserID)
	return api.GetCurrentUser200JSONResponse{UserJSONResponse: api.UserJSONResponse(toUser(profile))}, err
}

// UpdateCurrentUser handles PATCH /me.
func (server *Server) UpdateCurrentUser(ctx context.Context, request api.UpdateCurrentUserRequestObject) (api.UpdateCurrentUserResponseObject, error) {
	profile, err := server.Accounts.UpdatePreferences(ctx, getActor(ctx), account.PreferenceChanges{
		ShareLocation:   request.Body.ShareLocation,
		ReminderMinutes: (*int)(request.Body.ReminderMinutes),
		Language:        (*model.Language)(request.Body.Language),
	})
	return api.UpdateCurrentUser200JSONResponse{UserJSONResponse: api.UserJSONResponse(toUser(profile))}, err
}

func toSessionResponse(signIn account.SignIn) api.SessionJSONResponse {
	return api.SessionJSONResponse{Token: signIn.Token, User: toUser(signIn.Profile)}
}

func toUser(profile account.Profile) api.User {
	user, organisation := profile.User, profile.Organisation
	licenceExpires, _ := time.Parse(time.DateOnly, organisation.LicenceExpires) // The import has validated it.
	return api.User{
		ID:                 user.ID,
		DisplayName:        user.DisplayName,
		Email:              user.Email,
		Role:               api.Role(user.Role),
		ShareLocation:      user.ShareLocation,
		ReminderMinutes:    api.ReminderMinutes(user.ReminderMinutes),
		Language:           api.Language(user.Language),
		DefaultArrivalTime: user.DefaultArrivalTime,
		Organisation: api.Organisation{
			ID:             organisation.ID,
			Name:           organisation.Name,
			LicenceRoom:    profile.Licences.Room,
			LicenceDesk:    profile.Licences.Desk,
			LicenceExpires: types.Date{Time: licenceExpires},
		},
	}
}
