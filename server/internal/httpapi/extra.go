package httpapi

import (
	"context"

	"alcove/server/internal/extra"
	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/model"
)

// ListServiceItems handles GET /buildings/{buildingId}/service-items.
func (server *Server) ListServiceItems(ctx context.Context, request api.ListServiceItemsRequestObject) (api.ListServiceItemsResponseObject, error) {
	items, err := server.Extras.ListServiceItems(ctx, getActor(ctx), request.BuildingID)
	return api.ListServiceItems200JSONResponse{Items: convertItems(items, toServiceItem)}, err
}

// ListBuildingExtras handles GET /buildings/{buildingId}/extras.
func (server *Server) ListBuildingExtras(ctx context.Context, request api.ListBuildingExtrasRequestObject) (api.ListBuildingExtrasResponseObject, error) {
	actor := getActor(ctx)
	orders, err := server.Extras.ListBuildingOrders(ctx, actor, request.BuildingID, fromOptionalDate(request.Params.Date))
	return api.ListBuildingExtras200JSONResponse{Items: toExtras(actor, orders)}, err
}

// AddBookingExtras handles POST /bookings/{bookingId}/extras.
func (server *Server) AddBookingExtras(ctx context.Context, request api.AddBookingExtrasRequestObject) (api.AddBookingExtrasResponseObject, error) {
	inputs := convertItems(request.Body.Items, fromExtraRequest)
	updated, err := server.Bookings.AddExtras(ctx, getActor(ctx), request.BookingID, inputs, getOrZero(request.Params.IdempotencyKey))
	return api.AddBookingExtras201JSONResponse{BookingJSONResponse: toBookingResponse(ctx, updated)}, err
}

// UpdateExtra handles PATCH /extras/{extraId}.
func (server *Server) UpdateExtra(ctx context.Context, request api.UpdateExtraRequestObject) (api.UpdateExtraResponseObject, error) {
	input := extra.UpdateInput{Quantity: request.Body.Quantity, DeliverAt: request.Body.DeliverAt}
	updated, err := server.Extras.UpdateOrder(ctx, getActor(ctx), request.ExtraID, input)
	return api.UpdateExtra200JSONResponse{ExtraJSONResponse: toExtraResponse(ctx, updated)}, err
}

// CancelExtra handles POST /extras/{extraId}/cancel.
func (server *Server) CancelExtra(ctx context.Context, request api.CancelExtraRequestObject) (api.CancelExtraResponseObject, error) {
	cancelled, err := server.Extras.CancelOrder(ctx, getActor(ctx), request.ExtraID)
	return api.CancelExtra200JSONResponse{ExtraJSONResponse: toExtraResponse(ctx, cancelled)}, err
}

// ConfirmExtra handles POST /extras/{extraId}/confirm.
func (server *Server) ConfirmExtra(ctx context.Context, request api.ConfirmExtraRequestObject) (api.ConfirmExtraResponseObject, error) {
	confirmed, err := server.Extras.ConfirmOrder(ctx, getActor(ctx), request.ExtraID, request.Body.Version)
	return api.ConfirmExtra200JSONResponse{ExtraJSONResponse: toExtraResponse(ctx, confirmed)}, err
}

func fromExtraRequest(body api.ExtraRequest) extra.Input {
	return extra.Input{ServiceItemID: body.ServiceItemID, Quantity: body.Quantity, DeliverAt: body.DeliverAt}
}

func toServiceItem(item model.ServiceItem) api.ServiceItem {
	return api.ServiceItem{ID: item.ID, Key: item.Key, Kind: api.ServiceKind(item.Kind), Name: item.Name, Unit: item.Unit}
}

func toExtraResponse(ctx context.Context, order model.ExtraOrder) api.ExtraJSONResponse {
	return api.ExtraJSONResponse(toExtra(getActor(ctx), order))
}

func toExtras(actor model.Actor, orders []model.ExtraOrder) []api.Extra {
	return convertItems(orders, func(order model.ExtraOrder) api.Extra { return toExtra(actor, order) })
}

// toExtra names the host only to a manager.
func toExtra(actor model.Actor, order model.ExtraOrder) api.Extra {
	converted := api.Extra{
		ID:              order.ID,
		BookingID:       order.BookingID,
		BookingStatus:   api.BookingStatus(order.Booking.Status),
		Space:           toSpaceSummary(order.Booking.Space),
		ServiceItemID:   order.ServiceItemID,
		ServiceItem:     toServiceItem(order.ServiceItem),
		Quantity:        order.Quantity,
		DeliverAt:       order.DeliverAt,
		ChangeableUntil: order.GetChangeDeadline(),
		Status:          api.ExtraStatus(order.Status),
		CancelledLate:   order.CancelledLate,
		Version:         order.Version,
	}
	if actor.IsManager() {
		converted.HostName = &order.Host.DisplayName
	}
	return converted
}
