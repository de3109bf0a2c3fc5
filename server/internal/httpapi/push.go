package httpapi

import (
	"context"

	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/push"
)

// GetPushAvailability handles GET /me/push.
func (server *Server) GetPushAvailability(context.Context, api.GetPushAvailabilityRequestObject) (api.GetPushAvailabilityResponseObject, error) {
	return api.GetPushAvailability200JSONResponse{IsAvailable: server.Push.IsAvailable()}, nil
}

// RegisterPushDevice handles PUT /me/push.
func (server *Server) RegisterPushDevice(ctx context.Context, request api.RegisterPushDeviceRequestObject) (api.RegisterPushDeviceResponseObject, error) {
	device := push.Device{Platform: push.Platform(request.Body.Platform), Token: request.Body.Token}
	return api.RegisterPushDevice204Response{}, server.Push.RegisterDevice(ctx, getActor(ctx), device)
}

// UnregisterPushDevice handles DELETE /me/push.
func (server *Server) UnregisterPushDevice(ctx context.Context, _ api.UnregisterPushDeviceRequestObject) (api.UnregisterPushDeviceResponseObject, error) {
	return api.UnregisterPushDevice204Response{}, server.Push.UnregisterDevice(ctx, getActor(ctx))
}
