package httpapi

import (
	"context"

	"alcove/server/internal/account"
	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/model"
)

// RequestPasswordCode handles POST /auth/code.
func (server *Server) RequestPasswordCode(ctx context.Context, request api.RequestPasswordCodeRequestObject) (api.RequestPasswordCodeResponseObject, error) {
	err := server.Accounts.RequestCode(request.Body.Email, model.Language(request.Body.Language), getClientAddress(ctx))
	return api.RequestPasswordCode202Response{}, err
}

// ResetPassword handles POST /auth/password/reset.
func (server *Server) ResetPassword(ctx context.Context, request api.ResetPasswordRequestObject) (api.ResetPasswordResponseObject, error) {
	input := account.ResetInput{Email: request.Body.Email, Code: request.Body.Code, NewPassword: request.Body.NewPassword}
	signIn, err := server.Accounts.ResetPassword(ctx, input, getClientAddress(ctx))
	return api.ResetPassword200JSONResponse{SessionJSONResponse: toSessionResponse(signIn)}, err
}

// ChangePassword handles PUT /me/password.
func (server *Server) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	err := server.Accounts.ChangePassword(ctx, getActor(ctx), request.Body.CurrentPassword, request.Body.NewPassword)
	return api.ChangePassword204Response{}, err
}

// SignOutOtherSessions handles POST /auth/signout-others.
func (server *Server) SignOutOtherSessions(ctx context.Context, _ api.SignOutOtherSessionsRequestObject) (api.SignOutOtherSessionsResponseObject, error) {
	return api.SignOutOtherSessions204Response{}, server.Accounts.SignOutOtherSessions(ctx, getActor(ctx))
}
