// Package httpapi serves the operations of openapi.yaml. Handlers convert between the generated
// types and the feature packages, and hold no rules.
package httpapi

import (
	"log/slog"
	"net"
	"net/http"
	"net/netip"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"alcove/server/internal/account"
	"alcove/server/internal/apikey"
	"alcove/server/internal/booking"
	"alcove/server/internal/building"
	"alcove/server/internal/calendar"
	"alcove/server/internal/colleague"
	"alcove/server/internal/config"
	"alcove/server/internal/crashreport"
	"alcove/server/internal/database"
	"alcove/server/internal/extra"
	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/occupancy"
	"alcove/server/internal/passkey"
	"alcove/server/internal/photo"
	"alcove/server/internal/push"
	"alcove/server/internal/realtime"
	"alcove/server/internal/suggestion"
	"alcove/server/internal/visitor"
)

// Services are what the handlers call.
type Services struct {
	DB           *database.DB
	Hub          *realtime.Hub
	Accounts     *account.Service
	Passkeys     *passkey.Service
	CrashReports *crashreport.Service
	Bookings     *booking.Service
	Buildings    *building.Service
	Photos       *photo.Service
	Calendars    *calendar.Service
	Extras       *extra.Service
	Visitors     *visitor.Service
	Suggestions  *suggestion.Service
	Push         *push.Service
	APIKeys      *apikey.Service
	Colleagues   *colleague.Service
	Occupancy    *occupancy.Service
}

// Server implements api.StrictServerInterface.
type Server struct {
	Services
	config     config.Config
	logger     *slog.Logger
	operations operationIndex
}

// NewHandler returns the HTTP handler of the API.
func NewHandler(config config.Config, services Services, logger *slog.Logger) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	server := &Server{Services: services, config: config, logger: logger, operations: operations}

	router := echo.New()
	router.Logger = logger
	router.HTTPErrorHandler = server.writeProblem
	router.IPExtractor = newAddressExtractor(config.TrustedProxies)
	router.Use(server.logRequest, middleware.Recover(), setResponseHeaders, server.guardOperation)
	api.RegisterHandlers(router, api.NewStrictHandler(server, nil))
	router.POST("/spaces/:spaceId/photos", server.uploadSpacePhoto)
	router.POST("/departments/:departmentId/photos", server.uploadDepartmentPhoto)
	router.GET("/events", server.streamEvents)
	return router, nil
}

// newAddressExtractor trusts X-Forwarded-For only from trustedProxies.
func newAddressExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		address := prefix.Masked().Addr()
		options = append(options,
			echo.TrustIPRange(&net.IPNet{IP: address.AsSlice(), Mask: net.CIDRMask(prefix.Bits(), address.BitLen())}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}
