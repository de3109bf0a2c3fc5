package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/labstack/echo/v5"

	"alcove/server/internal/apikey"
	"alcove/server/internal/apperror"
	"alcove/server/internal/model"
)

// accessLevel is the x-access of an operation. Each level includes the checks of those before it.
type accessLevel int

const (
	accessPublic accessLevel = iota
	accessSignedIn
	accessLicensed
	accessManager
	// accessAPIKey admits no user, only the keys in x-api-key-scopes.
	accessAPIKey
)

var accessLevelsByName = map[string]accessLevel{
	"public": accessPublic, "signedIn": accessSignedIn, "licensed": accessLicensed, "manager": accessManager,
	"apiKey": accessAPIKey,
}

func parseAccessLevel(value any) (accessLevel, error) {
	level, isKnown := accessLevelsByName[fmt.Sprint(value)]
	if !isKnown {
		return 0, fmt.Errorf("x-access %v is not an access level", value)
	}
	return level, nil
}

type callerKey struct{}

type caller struct {
	actor   model.Actor
	address string
}

// getActor returns the authenticated caller. It is the zero value for a public operation.
func getActor(ctx context.Context) model.Actor { return ctx.Value(callerKey{}).(caller).actor }

func getClientAddress(ctx context.Context) string { return ctx.Value(callerKey{}).(caller).address }

func (server *Server) authorizeRequest(c *echo.Context, operation operation) error {
	request := c.Request()
	actor, err := server.authorizeCredentials(request.Context(), request.Header, operation)
	if err != nil {
		return err
	}
	c.SetRequest(request.WithContext(context.WithValue(request.Context(), callerKey{}, caller{actor, c.RealIP()})))
	return nil
}

func (server *Server) authorizeCredentials(ctx context.Context, header http.Header, operation operation) (model.Actor, error) {
	_, token, _ := strings.Cut(header.Get(echo.HeaderAuthorization), " ")
	if operation.access != accessPublic && strings.HasPrefix(token, apikey.TokenPrefix) {
		return server.authorizeAPIKey(ctx, token, header.Get(onBehalfOfHeader), operation.apiKeyScopes)
	}
	return server.authorizeToken(ctx, token, operation.access)
}

func (server *Server) authorizeToken(ctx context.Context, token string, access accessLevel) (model.Actor, error) {
	if access == accessPublic {
		return model.Actor{}, nil
	}
	actor, err := server.Accounts.Authenticate(ctx, token)
	switch {
	case err != nil:
		return model.Actor{}, err
	case access >= accessLicensed && !actor.Licences.HasAny():
		return model.Actor{}, actor.Licences.RequireAny()
	case access == accessAPIKey:
		return model.Actor{}, apperror.Forbidden.Errorf("operation requires an API key")
	case access >= accessManager && !actor.IsManager():
		return model.Actor{}, apperror.Forbidden.Errorf("operation requires the manager role")
	default:
		return actor, nil
	}
}
