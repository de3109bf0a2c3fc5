package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"alcove/server/internal/booking"
	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/model"
)

// CreateBookingSeries handles POST /bookings/series.
func (server *Server) CreateBookingSeries(ctx context.Context, request api.CreateBookingSeriesRequestObject) (api.CreateBookingSeriesResponseObject, error) {
	actor, body := getActor(ctx), request.Body
	results, err := server.Bookings.CreateSeries(ctx, actor, booking.SeriesInput{
		Items:             convertItems(body.Items, fromBookingRequest),
		WeekCount:         getOrZero(body.WeekCount),
		DryRun:            getOrZero(body.DryRun),
		ReplaceTakenDesks: getOrZero(body.ReplaceTakenDesks),
		IdempotencyKey:    getOrZero(request.Params.IdempotencyKey),
	})
	items := convertItems(results, func(result booking.SeriesResult) api.SeriesItem { return toSeriesItem(actor, result) })
	return api.CreateBookingSeries200JSONResponse{Items: items}, err
}

// CancelFollowingBookings handles POST /bookings/{bookingId}/cancel-following.
func (server *Server) CancelFollowingBookings(ctx context.Context, request api.CancelFollowingBookingsRequestObject) (api.CancelFollowingBookingsResponseObject, error) {
	actor := getActor(ctx)
	cancelled, err := server.Bookings.CancelFollowingBookings(ctx, actor, request.BookingID)
	return api.CancelFollowingBookings200JSONResponse{Items: toBookings(actor, cancelled)}, err
}

func toSeriesItem(actor model.Actor, result booking.SeriesResult) api.SeriesItem {
	item := api.SeriesItem{Date: types.Date{Time: result.Day.Date()}}
	if result.Refusal != nil {
		item.Code = new(api.ErrorCode(result.Refusal.Name))
	} else {
		item.Booking = new(toBooking(actor, *result.Booking))
	}
	return item
}
