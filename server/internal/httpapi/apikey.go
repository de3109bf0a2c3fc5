package httpapi

import (
	"context"
	"fmt"
	"slices"

	"alcove/server/internal/apperror"
	"alcove/server/internal/model"
)

const onBehalfOfHeader = "On-Behalf-Of"

// parseAPIKeyScopes reads the x-api-key-scopes of an operation, which is nil when no key may call it.
func parseAPIKeyScopes(value any) ([]model.APIKeyScope, error) {
	names, isList := value.([]any)
	if value != nil && !isList {
		return nil, fmt.Errorf("x-api-key-scopes %v must be a list", value)
	}
	scopes := convertItems(names, func(name any) model.APIKeyScope { return model.APIKeyScope(fmt.Sprint(name)) })
	for _, scope := range scopes {
		if !slices.Contains(model.APIKeyScopes, scope) {
			return nil, fmt.Errorf("x-api-key-scopes has the unknown scope %q", scope)
		}
	}
	return scopes, nil
}

// authorizeAPIKey admits a key with one of allowedScopes, whatever the x-access of the operation.
func (server *Server) authorizeAPIKey(ctx context.Context, token, onBehalfOf string, allowedScopes []model.APIKeyScope) (model.Actor, error) {
	actor, err := server.APIKeys.Authenticate(ctx, token)
	switch {
	case err != nil:
		return model.Actor{}, err
	case !slices.Contains(allowedScopes, actor.APIKeyScope):
		return model.Actor{}, apperror.Forbidden.Errorf("API key with scope %s may not call this operation", actor.APIKeyScope)
	case !actor.Licences.HasAny():
		return model.Actor{}, actor.Licences.RequireAny()
	case actor.APIKeyScope != model.ScopePortal:
		return actor, nil
	case onBehalfOf == "":
		return model.Actor{}, apperror.InvalidRequest.Errorf("header %s must hold the e-mail address of a user", onBehalfOfHeader)
	default:
		return server.APIKeys.ActOnBehalfOf(ctx, actor, onBehalfOf)
	}
}
