package httpapi

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/labstack/echo/v5"

	"alcove/server"
	"alcove/server/internal/apperror"
	"alcove/server/internal/model"
)

const maxJSONBodyBytes = 1 << 20

// operation is an entry of openapi.yaml.
type operation struct {
	route        *routers.Route
	access       accessLevel
	apiKeyScopes []model.APIKeyScope
}

type routeKey struct{ method, echoPath string }

type operationIndex map[routeKey]operation

var loadOperations = sync.OnceValues(func() (operationIndex, error) {
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	toEchoPath := strings.NewReplacer("{", ":", "}", "")
	operations := operationIndex{}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			access, accessErr := parseAccessLevel(definition.Extensions["x-access"])
			apiKeyScopes, scopesErr := parseAPIKeyScopes(definition.Extensions["x-api-key-scopes"])
			if err := errors.Join(accessErr, scopesErr); err != nil {
				return nil, fmt.Errorf("operation %s: %w", definition.OperationID, err)
			}
			operations[routeKey{method, toEchoPath.Replace(path)}] = operation{
				route:        &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: definition},
				access:       access,
				apiKeyScopes: apiKeyScopes,
			}
		}
	}
	return operations, nil
})

// guardOperation authorises and validates a request. A route that openapi.yaml does not
// declare never reaches its handler.
func (server *Server) guardOperation(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		operation, isDeclared := server.operations[routeKey{c.Request().Method, c.Path()}]
		if !isDeclared {
			if c.RouteInfo().Name == echo.MethodNotAllowedRouteName {
				return apperror.MethodNotAllowed.Errorf("route %s does not allow this method", c.Path())
			}
			return apperror.NotFound.Errorf("route not found")
		}
		if err := server.authorizeRequest(c, operation); err != nil {
			return err
		}
		if err := validateRequest(c, operation); err != nil {
			return err
		}
		return next(c)
	}
}

func validateRequest(c *echo.Context, operation operation) error {
	// The validator would hold a whole upload in memory, so its handler limits and reads it.
	if body := operation.route.Operation.RequestBody; body != nil && body.Value.Content[echo.MIMEMultipartForm] != nil {
		return nil
	}
	request := c.Request()
	request.Body = http.MaxBytesReader(c.Response(), request.Body, maxJSONBodyBytes)

	pathParameters := map[string]string{}
	for _, pathValue := range c.PathValues() {
		pathParameters[pathValue.Name] = pathValue.Value
	}
	options := &openapi3filter.Options{
		AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
		SkipSettingDefaults: true,
		// Handlers then bind the validated value, not a second, case-insensitive parse of the body.
		KeepValidatedValue: true,
	}
	options.WithCustomSchemaErrorFunc(formatSchemaError)

	err := openapi3filter.ValidateRequest(request.Context(), &openapi3filter.RequestValidationInput{
		Request: request, PathParams: pathParameters, Route: operation.route, Options: options,
	})
	if tooLarge, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.PayloadTooLarge.Errorf("request body must be at most %d bytes", tooLarge.Limit)
	}
	if err != nil {
		return apperror.InvalidRequest.Errorf("%s", err)
	}
	return nil
}

// formatSchemaError leaves out the rejected value, which can be a password.
func formatSchemaError(err *openapi3.SchemaError) string {
	return fmt.Sprintf("/%s: %s", strings.Join(err.JSONPointer(), "/"), err.Reason)
}
