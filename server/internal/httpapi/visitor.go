package httpapi

import (
	"context"

	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/model"
	"alcove/server/internal/visitor"
)

// AddBookingVisitor handles POST /bookings/{bookingId}/visitors.
func (server *Server) AddBookingVisitor(ctx context.Context, request api.AddBookingVisitorRequestObject) (api.AddBookingVisitorResponseObject, error) {
	input := fromVisitorRequest(*request.Body)
	input.IdempotencyKey = getOrZero(request.Params.IdempotencyKey)
	created, err := server.Bookings.AddVisitor(ctx, getActor(ctx), request.BookingID, input)
	return api.AddBookingVisitor201JSONResponse{VisitorJSONResponse: toVisitorResponse(created)}, err
}

// InviteVisitor handles POST /buildings/{buildingId}/visitors.
func (server *Server) InviteVisitor(ctx context.Context, request api.InviteVisitorRequestObject) (api.InviteVisitorResponseObject, error) {
	input := fromVisitorRequest(*request.Body)
	input.IdempotencyKey = getOrZero(request.Params.IdempotencyKey)
	created, err := server.Visitors.InviteVisitor(ctx, getActor(ctx), request.BuildingID, input)
	return api.InviteVisitor201JSONResponse{VisitorJSONResponse: toVisitorResponse(created)}, err
}

// RegisterWalkIn handles POST /buildings/{buildingId}/walk-ins.
func (server *Server) RegisterWalkIn(ctx context.Context, request api.RegisterWalkInRequestObject) (api.RegisterWalkInResponseObject, error) {
	created, err := server.Visitors.RegisterWalkIn(ctx, getActor(ctx), request.BuildingID, visitor.WalkInInput{
		Contact:        model.Contact{Name: request.Body.Name, Company: getOrZero(request.Body.Company)},
		HostID:         getOrZero(request.Body.HostID),
		IdempotencyKey: getOrZero(request.Params.IdempotencyKey),
	})
	return api.RegisterWalkIn201JSONResponse{VisitorJSONResponse: toVisitorResponse(created)}, err
}

// ListBuildingVisitors handles GET /buildings/{buildingId}/visitors.
func (server *Server) ListBuildingVisitors(ctx context.Context, request api.ListBuildingVisitorsRequestObject) (api.ListBuildingVisitorsResponseObject, error) {
	visitors, err := server.Visitors.ListBuildingVisitors(ctx, getActor(ctx), request.BuildingID)
	return api.ListBuildingVisitors200JSONResponse{Items: convertItems(visitors, toVisitor)}, err
}

// ListOwnVisitors handles GET /visitors.
func (server *Server) ListOwnVisitors(ctx context.Context, _ api.ListOwnVisitorsRequestObject) (api.ListOwnVisitorsResponseObject, error) {
	visitors, err := server.Visitors.ListOwnVisitors(ctx, getActor(ctx))
	return api.ListOwnVisitors200JSONResponse{Items: convertItems(visitors, toVisitor)}, err
}

// GetVisitor handles GET /visitors/{visitorId}.
func (server *Server) GetVisitor(ctx context.Context, request api.GetVisitorRequestObject) (api.GetVisitorResponseObject, error) {
	found, err := server.Visitors.GetVisitor(ctx, getActor(ctx), request.VisitorID)
	return api.GetVisitor200JSONResponse{VisitorJSONResponse: toVisitorResponse(found)}, err
}

// UpdateVisitor handles PATCH /visitors/{visitorId}.
func (server *Server) UpdateVisitor(ctx context.Context, request api.UpdateVisitorRequestObject) (api.UpdateVisitorResponseObject, error) {
	body := request.Body
	updated, err := server.Visitors.UpdateVisitor(ctx, getActor(ctx), request.VisitorID, visitor.UpdateInput{
		Name: body.Name, Company: body.Company, Email: body.Email, ExpectedAt: body.ExpectedAt,
	})
	return api.UpdateVisitor200JSONResponse{VisitorJSONResponse: toVisitorResponse(updated)}, err
}

// CancelVisitor handles POST /visitors/{visitorId}/cancel.
func (server *Server) CancelVisitor(ctx context.Context, request api.CancelVisitorRequestObject) (api.CancelVisitorResponseObject, error) {
	cancelled, err := server.Visitors.CancelVisitor(ctx, getActor(ctx), request.VisitorID)
	return api.CancelVisitor200JSONResponse{VisitorJSONResponse: toVisitorResponse(cancelled)}, err
}

// SetVisitorStatus handles PUT /visitors/{visitorId}/status.
func (server *Server) SetVisitorStatus(ctx context.Context, request api.SetVisitorStatusRequestObject) (api.SetVisitorStatusResponseObject, error) {
	updated, err := server.Visitors.SetStatus(ctx, getActor(ctx), request.VisitorID, model.VisitorStatus(request.Body.Status))
	return api.SetVisitorStatus200JSONResponse{VisitorJSONResponse: toVisitorResponse(updated)}, err
}

// ListVisitorContacts handles GET /visitor-contacts.
func (server *Server) ListVisitorContacts(ctx context.Context, _ api.ListVisitorContactsRequestObject) (api.ListVisitorContactsResponseObject, error) {
	contacts, err := server.Visitors.ListContacts(ctx, getActor(ctx))
	return api.ListVisitorContacts200JSONResponse{Items: convertItems(contacts, func(contact model.Contact) api.VisitorContact {
		return api.VisitorContact{Name: contact.Name, Company: omitZero(contact.Company), Email: omitZero(contact.Email)}
	})}, err
}

// SearchVisitorHosts handles GET /visitor-hosts.
func (server *Server) SearchVisitorHosts(ctx context.Context, request api.SearchVisitorHostsRequestObject) (api.SearchVisitorHostsResponseObject, error) {
	users, err := server.Visitors.SearchHosts(ctx, getActor(ctx), request.Params.Q)
	return api.SearchVisitorHosts200JSONResponse{Items: convertItems(users, func(user model.User) api.VisitorHost {
		return api.VisitorHost{ID: user.ID, DisplayName: user.DisplayName, Email: user.Email}
	})}, err
}

func fromVisitorRequest(body api.VisitorRequest) visitor.Input {
	return visitor.Input{
		Contact:    model.Contact{Name: body.Name, Company: getOrZero(body.Company), Email: getOrZero(body.Email)},
		ExpectedAt: body.ExpectedAt,
	}
}

func toVisitorResponse(source model.Visitor) api.VisitorJSONResponse {
	return api.VisitorJSONResponse(toVisitor(source))
}

func toVisitor(source model.Visitor) api.Visitor {
	converted := api.Visitor{
		ID:               source.ID,
		HostID:           source.HostID,
		HostName:         source.Host.DisplayName,
		BuildingID:       source.BuildingID,
		BuildingName:     source.Building.Name,
		Timezone:         source.Building.Timezone,
		BookingID:        source.BookingID,
		Name:             source.Name,
		Company:          omitZero(source.Company),
		Email:            omitZero(source.Email),
		ExpectedAt:       source.ExpectedAt,
		Status:           api.VisitorStatus(source.Status),
		ArrivedAt:        source.ArrivedAt,
		LeftAt:           source.LeftAt,
		InvitationStatus: omitZero(api.InvitationStatus(source.InvitationStatus)),
	}
	if source.Booking != nil {
		converted.BookingStatus = new(api.BookingStatus(source.Booking.Status))
		converted.RoomName = &source.Booking.Space.Name
	}
	return converted
}
