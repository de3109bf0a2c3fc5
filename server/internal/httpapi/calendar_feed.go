package httpapi

import (
	"context"
	"strings"

	"alcove/server/internal/httpapi/api"
)

// GetCalendarFeedStatus handles GET /me/calendar-feed.
func (server *Server) GetCalendarFeedStatus(ctx context.Context, _ api.GetCalendarFeedStatusRequestObject) (api.GetCalendarFeedStatusResponseObject, error) {
	hasFeed, err := server.Calendars.HasFeed(ctx, getActor(ctx))
	return api.GetCalendarFeedStatus200JSONResponse{Active: hasFeed}, err
}

// CreateCalendarFeed handles POST /me/calendar-feed.
func (server *Server) CreateCalendarFeed(ctx context.Context, _ api.CreateCalendarFeedRequestObject) (api.CreateCalendarFeedResponseObject, error) {
	token, err := server.Calendars.CreateFeed(ctx, getActor(ctx))
	return api.CreateCalendarFeed201JSONResponse{URL: "/calendar-feeds/" + token + "/alcove.ics"}, err
}

// RevokeCalendarFeed handles DELETE /me/calendar-feed.
func (server *Server) RevokeCalendarFeed(ctx context.Context, _ api.RevokeCalendarFeedRequestObject) (api.RevokeCalendarFeedResponseObject, error) {
	return api.RevokeCalendarFeed204Response{}, server.Calendars.RevokeFeed(ctx, getActor(ctx))
}

// GetCalendarFeed handles GET /calendar-feeds/{feedToken}/alcove.ics.
func (server *Server) GetCalendarFeed(ctx context.Context, request api.GetCalendarFeedRequestObject) (api.GetCalendarFeedResponseObject, error) {
	feed, err := server.Calendars.RenderFeed(ctx, request.FeedToken)
	return api.GetCalendarFeed200TextCalendarCharsetUTF8Response{Body: strings.NewReader(feed), ContentLength: int64(len(feed))}, err
}
