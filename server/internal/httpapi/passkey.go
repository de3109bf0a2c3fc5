package httpapi

import (
	"context"

	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/passkey"
)

// BeginPasskeySignIn handles POST /auth/passkey/options.
func (server *Server) BeginPasskeySignIn(ctx context.Context, _ api.BeginPasskeySignInRequestObject) (api.BeginPasskeySignInResponseObject, error) {
	options, err := server.Passkeys.BeginSignIn(getClientAddress(ctx))
	return api.BeginPasskeySignIn200JSONResponse{PasskeyOptionsJSONResponse: api.PasskeyOptionsJSONResponse{PublicKey: options}}, err
}

// SignInWithPasskey handles POST /auth/passkey/verify.
func (server *Server) SignInWithPasskey(ctx context.Context, request api.SignInWithPasskeyRequestObject) (api.SignInWithPasskeyResponseObject, error) {
	signIn, err := server.Passkeys.SignIn(ctx, *request.Body, getClientAddress(ctx))
	return api.SignInWithPasskey200JSONResponse{SessionJSONResponse: toSessionResponse(signIn)}, err
}

// BeginPasskeyRegistration handles POST /me/passkeys/options.
func (server *Server) BeginPasskeyRegistration(ctx context.Context, request api.BeginPasskeyRegistrationRequestObject) (api.BeginPasskeyRegistrationResponseObject, error) {
	options, err := server.Passkeys.BeginRegistration(ctx, getActor(ctx), request.Body.Password)
	return api.BeginPasskeyRegistration200JSONResponse{PasskeyOptionsJSONResponse: api.PasskeyOptionsJSONResponse{PublicKey: options}}, err
}

// AddPasskey handles POST /me/passkeys.
func (server *Server) AddPasskey(ctx context.Context, request api.AddPasskeyRequestObject) (api.AddPasskeyResponseObject, error) {
	added, err := server.Passkeys.AddPasskey(ctx, getActor(ctx), request.Body.Name, request.Body.Credential)
	return api.AddPasskey201JSONResponse(toPasskey(added)), err
}

// ListPasskeys handles GET /me/passkeys.
func (server *Server) ListPasskeys(ctx context.Context, _ api.ListPasskeysRequestObject) (api.ListPasskeysResponseObject, error) {
	passkeys, err := server.Passkeys.ListPasskeys(ctx, getActor(ctx))
	return api.ListPasskeys200JSONResponse{Items: convertItems(passkeys, toPasskey)}, err
}

// RemovePasskey handles DELETE /me/passkeys/{passkeyId}.
func (server *Server) RemovePasskey(ctx context.Context, request api.RemovePasskeyRequestObject) (api.RemovePasskeyResponseObject, error) {
	return api.RemovePasskey204Response{}, server.Passkeys.RemovePasskey(ctx, getActor(ctx), request.PasskeyID)
}

// GetAppleAssociation handles GET /.well-known/apple-app-site-association.
func (server *Server) GetAppleAssociation(context.Context, api.GetAppleAssociationRequestObject) (api.GetAppleAssociationResponseObject, error) {
	file, err := server.config.Apps.BuildAppleFile()
	return api.GetAppleAssociation200JSONResponse(file), err
}

// GetAndroidAssociation handles GET /.well-known/assetlinks.json.
func (server *Server) GetAndroidAssociation(context.Context, api.GetAndroidAssociationRequestObject) (api.GetAndroidAssociationResponseObject, error) {
	file, err := server.config.Apps.BuildAndroidFile()
	return api.GetAndroidAssociation200JSONResponse(file), err
}

func toPasskey(stored passkey.Passkey) api.Passkey {
	return api.Passkey{ID: stored.ID, Name: stored.Name, CreatedAt: stored.CreatedAt, LastUsedAt: stored.LastUsedAt}
}
