package httpapi

import (
	"context"

	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/model"
	"alcove/server/internal/occupancy"
)

// RecordOccupancy handles POST /occupancy.
func (server *Server) RecordOccupancy(ctx context.Context, request api.RecordOccupancyRequestObject) (api.RecordOccupancyResponseObject, error) {
	inputs := convertItems(request.Body.Items, fromSensorReading)
	skipped, err := server.Occupancy.RecordReadings(ctx, getActor(ctx), inputs)
	return api.RecordOccupancy200JSONResponse{
		AcceptedCount: len(inputs) - len(skipped),
		Skipped:       convertItems(skipped, toSkippedReading),
	}, err
}

// ListOccupancy handles GET /occupancy.
func (server *Server) ListOccupancy(ctx context.Context, request api.ListOccupancyRequestObject) (api.ListOccupancyResponseObject, error) {
	readings, err := server.Occupancy.ListReadings(ctx, getActor(ctx), getOrZero(request.Params.FloorID))
	return api.ListOccupancy200JSONResponse{Items: convertItems(readings, toOccupancyReading)}, err
}

// CountBuildingOccupancy handles GET /buildings/{buildingId}/occupancy.
func (server *Server) CountBuildingOccupancy(ctx context.Context, request api.CountBuildingOccupancyRequestObject) (api.CountBuildingOccupancyResponseObject, error) {
	counts, err := server.Occupancy.CountSpaces(ctx, getActor(ctx), request.BuildingID)
	return api.CountBuildingOccupancy200JSONResponse{Items: convertItems(counts, toOccupancyCounts)}, err
}

func fromSensorReading(reading api.SensorReading) occupancy.ReadingInput {
	return occupancy.ReadingInput{
		SpaceReference: occupancy.SpaceReference{SpaceID: getOrZero(reading.SpaceID), SpaceKey: getOrZero(reading.SpaceKey)},
		Occupied:       reading.Occupied,
		MeasuredAt:     reading.MeasuredAt,
	}
}

func toSkippedReading(skipped occupancy.SkippedReading) api.SkippedReading {
	return api.SkippedReading{Index: skipped.Index, Reason: api.SkippedReadingReason(skipped.Reason)}
}

func toOccupancyReading(reading model.OccupancyReading) api.OccupancyReading {
	return api.OccupancyReading{
		SpaceID:    reading.SpaceID,
		Occupied:   reading.Occupied,
		MeasuredAt: reading.MeasuredAt,
		ExpiresAt:  reading.MeasuredAt.Add(occupancy.MaxReadingAge),
	}
}

func toOccupancyCounts(counts occupancy.FloorCounts) api.OccupancyCounts {
	return api.OccupancyCounts{
		FloorID:       counts.FloorID,
		Type:          api.SpaceType(counts.Type),
		OccupiedCount: counts.OccupiedCount,
		BookedCount:   counts.BookedCount,
		FreeCount:     counts.FreeCount,
		SensorCount:   counts.SensorCount,
	}
}
