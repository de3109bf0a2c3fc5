// Package webhook sends booking, order and visitor events to external systems, signed as
// Standard Webhooks specifies. An event is stored in the transaction of its change.
package webhook

import (
	"context"
	"crypto/rand"
	"encoding/base64"
	"fmt"
	"log/slog"
	"regexp"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"alcove/server/internal/clock"
	"alcove/server/internal/database"
	"alcove/server/internal/httpurl"
	"alcove/server/internal/model"
)

const secretBytes = 32

var namePattern = regexp.MustCompile(`^[A-Za-z0-9_.-]{1,64}$`)

// Endpoint is an address that receives the events of an organisation.
type Endpoint struct {
	ID             string
	OrganisationID string
	Name           string
	URL            string
	Secret         string
	// PendingCount is the number of undelivered events. Only ListEndpoints sets it.
	PendingCount int `gorm:"->"`
}

// TableName names the table for GORM.
func (Endpoint) TableName() string { return "webhook_endpoints" }

// Service manages the endpoints and delivers their events.
type Service struct {
	db     *database.DB
	clock  clock.Clock
	logger *slog.Logger
}

// NewService returns the service.
func NewService(db *database.DB, clock clock.Clock, logger *slog.Logger) *Service {
	return &Service{db: db, clock: clock, logger: logger}
}

// CreateEndpoint registers endpointURL under name and returns its signing secret.
func (service *Service) CreateEndpoint(ctx context.Context, organisationID, name, endpointURL string) (string, error) {
	if !namePattern.MatchString(name) {
		return "", fmt.Errorf(`name %q must have 1 to 64 characters from A-Z, a-z, 0-9, ".", "-" and "_"`, name)
	}
	if !httpurl.IsValid(endpointURL) {
		return "", fmt.Errorf("URL %q must be an absolute https or http URL", endpointURL)
	}
	secret := make([]byte, secretBytes)
	rand.Read(secret)
	endpoint := Endpoint{
		ID: model.NewID(), OrganisationID: organisationID, Name: name, URL: endpointURL,
		Secret: "whsec_" + base64.StdEncoding.EncodeToString(secret),
	}
	return endpoint.Secret, service.db.Write(ctx, func(tx *gorm.DB) error {
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&endpoint)
		if result.Error == nil && result.RowsAffected == 0 {
			return fmt.Errorf("webhook %q already exists", name)
		}
		return result.Error
	})
}

// ListEndpoints returns the endpoints of an organisation, by name.
func (service *Service) ListEndpoints(ctx context.Context, organisationID string) ([]Endpoint, error) {
	var endpoints []Endpoint
	err := service.db.Read(ctx).
		Select("*, (SELECT count(*) FROM webhook_deliveries WHERE endpoint_id = webhook_endpoints.id) AS pending_count").
		Where("organisation_id = ?", organisationID).Order("name").Find(&endpoints).Error
	return endpoints, err
}

// DeleteEndpoint removes an endpoint with its undelivered events.
func (service *Service) DeleteEndpoint(ctx context.Context, organisationID, name string) error {
	return service.db.Write(ctx, func(tx *gorm.DB) error {
		result := tx.Where("organisation_id = ? AND name = ?", organisationID, name).Delete(&Endpoint{})
		if result.Error == nil && result.RowsAffected == 0 {
			return fmt.Errorf("webhook %q not found", name)
		}
		return result.Error
	})
}
