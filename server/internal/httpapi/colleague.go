package httpapi

import (
	"context"

	"alcove/server/internal/colleague"
	"alcove/server/internal/httpapi/api"
)

// SearchColleagues handles GET /colleagues.
func (server *Server) SearchColleagues(ctx context.Context, request api.SearchColleaguesRequestObject) (api.SearchColleaguesResponseObject, error) {
	colleagues, isTruncated, err := server.Colleagues.SearchColleagues(ctx, getActor(ctx), request.Params.Q)
	return api.SearchColleagues200JSONResponse{Items: convertItems(colleagues, toColleague), IsTruncated: isTruncated}, err
}

func toColleague(source colleague.Colleague) api.Colleague {
	location := source.Location
	converted := api.Colleague{ID: source.ID, DisplayName: source.DisplayName, LocationHidden: location == nil}
	if location != nil {
		converted.Location = &api.ColleagueLocation{
			SpaceID:      location.SpaceID,
			SpaceName:    location.SpaceName,
			FloorID:      location.FloorID,
			FloorName:    location.FloorName,
			BuildingID:   location.BuildingID,
			BuildingName: location.BuildingName,
			Timezone:     location.Timezone,
			ArrivesAt:    location.ArrivesAt,
			EndedAt:      location.EndedAt,
		}
	}
	return converted
}
