package httpapi

import (
	"context"

	"alcove/server/internal/booking"
	"alcove/server/internal/httpapi/api"
)

// GetFloorAvailability handles GET /floors/{floorId}/availability.
func (server *Server) GetFloorAvailability(ctx context.Context, request api.GetFloorAvailabilityRequestObject) (api.GetFloorAvailabilityResponseObject, error) {
	intervals, err := server.Bookings.ListBusyIntervals(ctx, getActor(ctx), request.FloorID, request.Params.Start, request.Params.End)
	return api.GetFloorAvailability200JSONResponse{Items: convertItems(intervals, toBusyInterval)}, err
}

// GetSpaceTimeline handles GET /spaces/{spaceId}/timeline.
func (server *Server) GetSpaceTimeline(ctx context.Context, request api.GetSpaceTimelineRequestObject) (api.GetSpaceTimelineResponseObject, error) {
	entries, err := server.Bookings.GetTimeline(ctx, getActor(ctx), request.SpaceID, fromOptionalDate(request.Params.Date))
	return api.GetSpaceTimeline200JSONResponse{Items: convertItems(entries, toTimelineEntry)}, err
}

func toBusyInterval(interval booking.BusyInterval) api.BusyInterval {
	return api.BusyInterval{
		SpaceID:      interval.SpaceID,
		Start:        interval.StartsAt,
		End:          interval.EndsAt,
		IsOwnBooking: interval.IsOwnBooking,
	}
}

func toTimelineEntry(entry booking.TimelineEntry) api.TimelineEntry {
	return api.TimelineEntry{
		Start:        entry.StartsAt,
		End:          entry.EndsAt,
		IsOwnBooking: entry.IsOwnBooking,
		BookingID:    omitZero(entry.BookingID),
		Title:        omitZero(entry.Title),
		HolderName:   omitZero(entry.HolderName),
	}
}
