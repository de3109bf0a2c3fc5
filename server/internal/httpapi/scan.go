package httpapi

import (
	"bytes"
	"context"
	"time"

	"alcove/server/internal/httpapi/api"
	"alcove/server/internal/sticker"
)

// ResolveScan handles GET /scan/{tagCode}.
func (server *Server) ResolveScan(ctx context.Context, request api.ResolveScanRequestObject) (api.ResolveScanResponseObject, error) {
	actor := getActor(ctx)
	result, err := server.Bookings.ResolveScan(ctx, actor, request.TagCode)
	response := api.ResolveScan200JSONResponse{
		Outcome:   api.ScanOutcome(result.Outcome),
		Space:     toSpaceSummary(result.Space),
		BusyFrom:  omitZero(result.BusyFrom),
		BusyUntil: omitZero(result.BusyUntil),
	}
	if result.Booking != nil {
		response.Booking = new(toBooking(actor, *result.Booking))
	}
	if result.Offer != nil {
		response.Offer = &api.ScanOffer{Start: result.Offer.Start, Ends: append([]time.Time{}, result.Offer.Ends...)}
	}
	return response, err
}

// GetStickerPage handles GET /s/{tagCode}.
func (*Server) GetStickerPage(_ context.Context, request api.GetStickerPageRequestObject) (api.GetStickerPageResponseObject, error) {
	var page bytes.Buffer
	err := sticker.WritePage(&page, request.TagCode, getOrZero(request.Params.AcceptLanguage))
	return api.GetStickerPage200TextHTMLResponse{Body: &page}, err
}
