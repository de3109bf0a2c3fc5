package httpapi

import (
	"errors"
	"net/http"

	"github.com/labstack/echo/v5"

	"alcove/server/internal/apperror"
	"alcove/server/internal/httpapi/api"
)

// writeProblem sends err as an RFC 9457 problem document. The text of an unexpected error
// goes to the log only.
func (server *Server) writeProblem(c *echo.Context, err error) {
	ctx := c.Request().Context()
	refusal := toRefusal(err)
	if refusal.Code == apperror.InternalError && ctx.Err() == nil {
		server.logger.ErrorContext(ctx, "request failed", "route", c.Path(), "error", err)
	}
	if response, _ := echo.UnwrapResponse(c.Response()); response != nil && response.Committed {
		return
	}

	header := c.Response().Header()
	header.Set(echo.HeaderContentType, "application/problem+json")
	if refusal.Code.Status == http.StatusUnauthorized {
		header.Set(echo.HeaderWWWAuthenticate, "Bearer")
	}
	// A failed write means that the client has disconnected.
	_ = c.JSON(refusal.Code.Status, api.Problem{
		Title:        http.StatusText(refusal.Code.Status),
		Status:       refusal.Code.Status,
		Code:         api.ErrorCode(refusal.Code.Name),
		Detail:       refusal.Detail,
		ContactEmail: omitZero(refusal.ContactEmail),
	})
}

func toRefusal(err error) *apperror.Error {
	if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
		return refusal
	}
	// The generated code reports a value that passes the schema but not its Go type as a 4xx.
	if status := echo.StatusCode(err); status >= http.StatusBadRequest && status < http.StatusInternalServerError {
		return &apperror.Error{Code: apperror.InvalidRequest, Detail: err.Error()}
	}
	return &apperror.Error{Code: apperror.InternalError, Detail: "unexpected error; see the server log"}
}
