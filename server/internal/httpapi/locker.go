package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"alcove/server/internal/booking"
	"alcove/server/internal/httpapi/api"
)

// ListLockers handles GET /lockers.
func (server *Server) ListLockers(ctx context.Context, request api.ListLockersRequestObject) (api.ListLockersResponseObject, error) {
	list, err := server.Bookings.ListLockers(ctx, getActor(ctx), request.Params.FloorID, getOrZero(request.Params.NearBookingID))
	response := api.ListLockers200JSONResponse{Date: types.Date{Time: list.Day.Date()}, Items: convertItems(list.Lockers, toLocker)}
	if list.NearSpace != nil {
		response.NearSpace = new(toSpaceSummary(*list.NearSpace))
	}
	return response, err
}

func toLocker(locker booking.Locker) api.Locker {
	return api.Locker{Space: toSpaceSummary(locker.SpaceSummary), Status: api.LockerStatus(locker.Status)}
}
