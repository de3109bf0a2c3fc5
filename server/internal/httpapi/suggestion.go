package httpapi

import (
	"cmp"
	"context"

	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/model"
	"alcove/server/internal/suggestion"
)

const defaultSuggestionLimit = 10

// ListSuggestions handles GET /buildings/{buildingId}/suggestions.
func (server *Server) ListSuggestions(ctx context.Context, request api.ListSuggestionsRequestObject) (api.ListSuggestionsResponseObject, error) {
	parameters := request.Params
	result, err := server.Suggestions.ListSuggestions(ctx, getActor(ctx), suggestion.Query{
		BuildingID:  request.BuildingID,
		Type:        model.SpaceType(parameters.Type),
		Start:       parameters.Start,
		End:         parameters.End,
		MinCapacity: getOrZero(parameters.Capacity),
		Equipment:   getOrZero(parameters.Equipment),
		NearSpaceID: getOrZero(parameters.NearSpaceID),
		SpaceID:     getOrZero(parameters.SpaceID),
		Limit:       cmp.Or(getOrZero(parameters.Limit), defaultSuggestionLimit),
	})
	return api.ListSuggestions200JSONResponse{Items: convertItems(result.Suggestions, toSuggestion), FreeCount: result.FreeCount}, err
}

// ListFavourites handles GET /favourites.
func (server *Server) ListFavourites(ctx context.Context, _ api.ListFavouritesRequestObject) (api.ListFavouritesResponseObject, error) {
	spaces, err := server.Suggestions.ListFavourites(ctx, getActor(ctx))
	return api.ListFavourites200JSONResponse{Items: convertItems(spaces, toSpaceSummary)}, err
}

// AddFavourite handles PUT /spaces/{spaceId}/favourite.
func (server *Server) AddFavourite(ctx context.Context, request api.AddFavouriteRequestObject) (api.AddFavouriteResponseObject, error) {
	return api.AddFavourite204Response{}, server.Suggestions.SetFavourite(ctx, getActor(ctx), request.SpaceID, true)
}

// RemoveFavourite handles DELETE /spaces/{spaceId}/favourite.
func (server *Server) RemoveFavourite(ctx context.Context, request api.RemoveFavouriteRequestObject) (api.RemoveFavouriteResponseObject, error) {
	return api.RemoveFavourite204Response{}, server.Suggestions.SetFavourite(ctx, getActor(ctx), request.SpaceID, false)
}

func toSuggestion(source suggestion.Suggestion) api.Suggestion {
	return api.Suggestion{
		Space:         toSpaceSummary(source.Space),
		Start:         source.Start,
		End:           source.End,
		Reason:        api.SuggestionReason(source.Reason),
		NearSpaceName: omitZero(source.NearSpaceName),
	}
}
