package webhook

import (
	"encoding/json"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/model"
)

// payload is the body of a delivery. Data names no person and holds no title.
type payload struct {
	Type      string    `json:"type"`
	Timestamp time.Time `json:"timestamp"`
	Data      any       `json:"data"`
}

type bookingData struct {
	ID              string              `json:"id"`
	Version         int                 `json:"version"`
	Status          model.BookingStatus `json:"status"`
	Start           time.Time           `json:"start"`
	End             time.Time           `json:"end"`
	SpaceID         string              `json:"spaceId"`
	SpaceName       string              `json:"spaceName"`
	SpaceType       model.SpaceType     `json:"spaceType"`
	FloorID         string              `json:"floorId"`
	BuildingID      string              `json:"buildingId"`
	Source          model.BookingSource `json:"source"`
	CalendarEventID string              `json:"calendarEventId,omitempty"`
}

type visitorData struct {
	ID         string              `json:"id"`
	Status     model.VisitorStatus `json:"status"`
	ExpectedAt time.Time           `json:"expectedAt"`
	BuildingID string              `json:"buildingId"`
	BookingID  *string             `json:"bookingId,omitempty"`
}

type orderData struct {
	ID              string            `json:"id"`
	Version         int               `json:"version"`
	Status          model.ExtraStatus `json:"status"`
	CancelledLate   bool              `json:"cancelledLate"`
	ServiceItemID   string            `json:"serviceItemId"`
	ServiceItemKey  string            `json:"serviceItemKey"`
	ServiceItemName string            `json:"serviceItemName"`
	Quantity        int               `json:"quantity"`
	DeliverAt       time.Time         `json:"deliverAt"`
	BookingID       string            `json:"bookingId"`
	SpaceID         string            `json:"spaceId"`
	SpaceName       string            `json:"spaceName"`
	BuildingID      string            `json:"buildingId"`
}

// EnqueueBooking stores the event for a new or changed booking.
func EnqueueBooking(tx *gorm.DB, booking model.Booking, now time.Time) error {
	eventType := getEventType("booking", booking.Version == 1, booking.Status == model.BookingCancelled)
	return enqueueEvent(tx, booking.OrganisationID, payload{Type: eventType, Timestamp: now, Data: bookingData{
		ID: booking.ID, Version: booking.Version, Status: booking.GetEffectiveStatus(now), Start: booking.StartsAt, End: booking.EndsAt,
		SpaceID: booking.SpaceID, SpaceName: booking.Space.Name, SpaceType: booking.Space.Type,
		FloorID: booking.FloorID, BuildingID: booking.Space.BuildingID, Source: booking.Source, CalendarEventID: booking.CalendarEventID,
	}})
}

// EnqueueVisitor stores the event for a new or changed visitor.
func EnqueueVisitor(tx *gorm.DB, visitor model.Visitor, isNew bool, now time.Time) error {
	eventType := getEventType("visitor", isNew, visitor.Status == model.VisitorCancelled)
	return enqueueEvent(tx, visitor.OrganisationID, payload{Type: eventType, Timestamp: now, Data: visitorData{
		ID: visitor.ID, Status: visitor.Status, ExpectedAt: visitor.ExpectedAt, BuildingID: visitor.BuildingID, BookingID: visitor.BookingID,
	}})
}

// EnqueueOrder stores the event for a new or changed order.
func EnqueueOrder(tx *gorm.DB, order model.ExtraOrder, now time.Time) error {
	eventType := getEventType("order", order.Version == 1, order.Status == model.ExtraCancelled)
	return enqueueEvent(tx, order.OrganisationID, payload{Type: eventType, Timestamp: now, Data: orderData{
		ID: order.ID, Version: order.Version, Status: order.Status, CancelledLate: order.CancelledLate,
		ServiceItemID: order.ServiceItemID, ServiceItemKey: order.ServiceItem.Key, ServiceItemName: order.ServiceItem.Name,
		Quantity: order.Quantity, DeliverAt: order.DeliverAt, BookingID: order.BookingID,
		SpaceID: order.Booking.SpaceID, SpaceName: order.Booking.Space.Name, BuildingID: order.BuildingID,
	}})
}

func getEventType(resource string, isNew, isCancelled bool) string {
	switch {
	case isNew:
		return resource + ".created"
	case isCancelled:
		return resource + ".cancelled"
	default:
		return resource + ".updated"
	}
}

// enqueueEvent stores one delivery for each endpoint of the organisation.
func enqueueEvent(tx *gorm.DB, organisationID string, event payload) error {
	body, err := json.Marshal(event)
	if err != nil {
		return err
	}
	return tx.Exec(`INSERT INTO webhook_deliveries (endpoint_id, event_id, payload, attempt_count, next_attempt_at)
		SELECT id, ?, ?, 0, ? FROM webhook_endpoints WHERE organisation_id = ?`,
		model.NewID(), string(body), event.Timestamp, organisationID).Error
}
