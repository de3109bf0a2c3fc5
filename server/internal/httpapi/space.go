package httpapi

import (
	"context"
	"fmt"
	"strings"

	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/model"
)

// ListFloorSpaces handles GET /floors/{floorId}/spaces.
func (server *Server) ListFloorSpaces(ctx context.Context, request api.ListFloorSpacesRequestObject) (api.ListFloorSpacesResponseObject, error) {
	actor := getActor(ctx)
	floor, err := server.Buildings.GetFloor(ctx, actor, request.FloorID)
	if err != nil {
		return nil, err
	}
	etag := fmt.Sprintf(`"%d-%t-%t"`, floor.SpacesRevision, actor.Licences.Room, actor.Licences.Desk)
	if strings.Contains(getOrZero(request.Params.IfNoneMatch), etag) {
		return api.ListFloorSpaces304Response{}, nil
	}

	spaces, err := server.Buildings.ListFloorSpaces(ctx, actor, floor)
	response := api.ListFloorSpaces200JSONResponse{
		Headers: api.ListFloorSpaces200ResponseHeaders{ETag: etag, CacheControl: "private, no-cache"},
	}
	response.Body.Items = convertItems(spaces, toSpace)
	return response, err
}

// SearchSpaces handles GET /spaces.
func (server *Server) SearchSpaces(ctx context.Context, request api.SearchSpacesRequestObject) (api.SearchSpacesResponseObject, error) {
	spaces, err := server.Buildings.SearchSpaces(ctx, getActor(ctx), request.Params.Q)
	return api.SearchSpaces200JSONResponse{Items: convertItems(spaces, toSpaceSummary)}, err
}

func toSpace(space model.Space) api.Space {
	return api.Space{
		ID:           space.ID,
		FloorID:      space.FloorID,
		DepartmentID: space.DepartmentID,
		Type:         api.SpaceType(space.Type),
		Name:         space.Name,
		Capacity:     space.Capacity,
		Equipment:    append([]string{}, space.Equipment...),
		X:            space.X,
		Y:            space.Y,
		Polygon:      convertItems(space.Polygon, toPoint),
		Bookable:     space.Bookable,
		Closed:       omitZero(space.Closed),
	}
}

func toSpaceSummary(space model.SpaceSummary) api.SpaceSummary {
	return api.SpaceSummary{
		ID:             space.ID,
		Type:           api.SpaceType(space.Type),
		Name:           space.Name,
		Capacity:       space.Capacity,
		Bookable:       space.Bookable,
		DepartmentName: omitZero(space.DepartmentName),
		FloorID:        space.FloorID,
		FloorName:      space.FloorName,
		BuildingID:     space.BuildingID,
		BuildingName:   space.BuildingName,
		Timezone:       space.Timezone,
	}
}
