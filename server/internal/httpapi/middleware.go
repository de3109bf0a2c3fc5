package httpapi

import (
	"log/slog"
	"time"

	"github.com/labstack/echo/v5"
)

// logRequest records the route pattern and never the URL, which can hold search text and secrets.
func (server *Server) logRequest(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		startedAt := time.Now()
		if err := next(c); err != nil {
			server.writeProblem(c, err)
		}
		_, status := echo.ResolveResponseStatus(c.Response(), nil)
		server.logger.LogAttrs(c.Request().Context(), slog.LevelInfo, "request",
			slog.String("method", c.Request().Method),
			slog.String("route", c.Path()),
			slog.Int("status", status),
			slog.Int64("duration_us", time.Since(startedAt).Microseconds()))
		return nil
	}
}

func setResponseHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		header := c.Response().Header()
		header.Set(echo.HeaderCacheControl, "no-store")
		header.Set(echo.HeaderXContentTypeOptions, "nosniff")
		header.Set(echo.HeaderContentSecurityPolicy, "default-src 'none'; style-src 'unsafe-inline'; img-src data:")
		return next(c)
	}
}
