package httpapi

import (
	"context"

	"alcove/server/internal/httpapi/api"
)

// SetSpaceClosed handles PUT /spaces/{spaceId}/closed.
func (server *Server) SetSpaceClosed(ctx context.Context, request api.SetSpaceClosedRequestObject) (api.SetSpaceClosedResponseObject, error) {
	space, err := server.Bookings.SetSpaceClosed(ctx, getActor(ctx), request.SpaceID, request.Body.Closed)
	return api.SetSpaceClosed200JSONResponse(toSpace(space)), err
}
