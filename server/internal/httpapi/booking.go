package httpapi

import (
	"context"

	"alcove/server/internal/booking"
	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/model"
)

// ListBookings handles GET /bookings.
func (server *Server) ListBookings(ctx context.Context, _ api.ListBookingsRequestObject) (api.ListBookingsResponseObject, error) {
	actor := getActor(ctx)
	bookings, err := server.Bookings.ListBookings(ctx, actor)
	return api.ListBookings200JSONResponse{Items: toBookings(actor, bookings)}, err
}

// CreateBooking handles POST /bookings.
func (server *Server) CreateBooking(ctx context.Context, request api.CreateBookingRequestObject) (api.CreateBookingResponseObject, error) {
	input := fromBookingRequest(*request.Body)
	input.IdempotencyKey = getOrZero(request.Params.IdempotencyKey)
	created, err := server.Bookings.CreateBooking(ctx, getActor(ctx), input)
	return api.CreateBooking201JSONResponse{BookingJSONResponse: toBookingResponse(ctx, created)}, err
}

// GetBooking handles GET /bookings/{bookingId}.
func (server *Server) GetBooking(ctx context.Context, request api.GetBookingRequestObject) (api.GetBookingResponseObject, error) {
	found, err := server.Bookings.GetBooking(ctx, getActor(ctx), request.BookingID)
	return api.GetBooking200JSONResponse{BookingJSONResponse: toBookingResponse(ctx, found)}, err
}

// UpdateBooking handles PATCH /bookings/{bookingId}.
func (server *Server) UpdateBooking(ctx context.Context, request api.UpdateBookingRequestObject) (api.UpdateBookingResponseObject, error) {
	body := request.Body
	updated, err := server.Bookings.UpdateBooking(ctx, getActor(ctx), request.BookingID, booking.UpdateInput{
		Version: body.Version,
		Times:   booking.Times{Start: body.Start, End: body.End, Date: fromOptionalDate(body.Date), ArrivalAt: body.ArrivalAt},
		Title:   body.Title,
	})
	return api.UpdateBooking200JSONResponse{BookingJSONResponse: toBookingResponse(ctx, updated)}, err
}

// CancelBooking handles POST /bookings/{bookingId}/cancel.
func (server *Server) CancelBooking(ctx context.Context, request api.CancelBookingRequestObject) (api.CancelBookingResponseObject, error) {
	cancelled, err := server.Bookings.CancelBooking(ctx, getActor(ctx), request.BookingID)
	return api.CancelBooking200JSONResponse{BookingJSONResponse: toBookingResponse(ctx, cancelled)}, err
}

// CheckIn handles POST /bookings/{bookingId}/checkin.
func (server *Server) CheckIn(ctx context.Context, request api.CheckInRequestObject) (api.CheckInResponseObject, error) {
	checkedIn, err := server.Bookings.CheckIn(ctx, getActor(ctx), request.BookingID)
	return api.CheckIn200JSONResponse{BookingJSONResponse: toBookingResponse(ctx, checkedIn)}, err
}

// CheckOut handles POST /bookings/{bookingId}/checkout.
func (server *Server) CheckOut(ctx context.Context, request api.CheckOutRequestObject) (api.CheckOutResponseObject, error) {
	checkedOut, err := server.Bookings.CheckOut(ctx, getActor(ctx), request.BookingID)
	return api.CheckOut200JSONResponse{BookingJSONResponse: toBookingResponse(ctx, checkedOut)}, err
}

// ExtendBooking handles POST /bookings/{bookingId}/extend.
func (server *Server) ExtendBooking(ctx context.Context, request api.ExtendBookingRequestObject) (api.ExtendBookingResponseObject, error) {
	extended, err := server.Bookings.ExtendBooking(ctx, getActor(ctx), request.BookingID, request.Body.CurrentEnd)
	return api.ExtendBooking200JSONResponse{BookingJSONResponse: toBookingResponse(ctx, extended)}, err
}

func fromBookingRequest(body api.BookingRequest) booking.CreateInput {
	return booking.CreateInput{
		SpaceID:           body.SpaceID,
		Times:             booking.Times{Start: body.Start, End: body.End, Date: fromOptionalDate(body.Date), ArrivalAt: body.ArrivalAt},
		Title:             getOrZero(body.Title),
		Extras:            convertItems(getOrZero(body.Extras), fromExtraRequest),
		Visitors:          convertItems(getOrZero(body.Visitors), fromVisitorRequest),
		CheckIn:           getOrZero(body.CheckIn),
		ReplacesBookingID: getOrZero(body.ReplacesBookingID),
		Source:            model.BookingSource(getOrZero(body.Source)),
		CalendarEventID:   getOrZero(body.CalendarEventID),
	}
}

func toBookingResponse(ctx context.Context, source model.Booking) api.BookingJSONResponse {
	return api.BookingJSONResponse(toBooking(getActor(ctx), source))
}

func toBookings(actor model.Actor, bookings []model.Booking) []api.Booking {
	return convertItems(bookings, func(source model.Booking) api.Booking { return toBooking(actor, source) })
}

// toBooking includes the private fields only when actor owns the booking.
func toBooking(actor model.Actor, source model.Booking) api.Booking {
	converted := api.Booking{
		ID:                      source.ID,
		SpaceID:                 source.SpaceID,
		Space:                   toSpaceSummary(source.Space),
		Start:                   source.StartsAt,
		End:                     source.EndsAt,
		ArrivalAt:               source.ArrivalAt,
		Status:                  api.BookingStatus(source.Status),
		CheckInOpensAt:          source.CheckInOpensAt,
		CheckInClosesAt:         source.CheckInClosesAt,
		CheckedInAt:             source.CheckedInAt,
		RemainingExtensionCount: booking.GetRemainingExtensionCount(source),
		Source:                  api.BookingSource(source.Source),
		Version:                 source.Version,
	}
	if actor.IsUser(source.UserID) {
		converted.UserID = &source.UserID
		converted.SeriesID = omitZero(source.SeriesID)
		converted.Title = omitZero(source.Title)
		converted.Extras = new(toExtras(actor, source.Extras))
		converted.Visitors = new(convertItems(source.Visitors, toVisitor))
		converted.CalendarEventID = omitZero(source.CalendarEventID)
	}
	return converted
}
