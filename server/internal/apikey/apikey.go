// Package apikey issues and verifies the API keys of sensors, displays and other systems.
package apikey

import (
	"context"
	"crypto/rand"
	"fmt"
	"regexp"
	"slices"

	"gorm.io/gorm"

	"alcove/server/internal/clock"
	"alcove/server/internal/database"
	"alcove/server/internal/model"
)

// TokenPrefix starts the token of every API key, and no session token.
const TokenPrefix = "alcove_key_"

var namePattern = regexp.MustCompile(`^\S(\PC{0,198}\S)?$`)

// Service implements the API key operations.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns the service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// CreateKey stores a key and returns its token, which cannot be read again.
func (service *Service) CreateKey(ctx context.Context, organisationID, name string, scope model.APIKeyScope) (string, error) {
	if !namePattern.MatchString(name) {
		return "", fmt.Errorf("name %q must be 1 to 200 printable characters without surrounding spaces", name)
	}
	if !slices.Contains(model.APIKeyScopes, scope) {
		return "", fmt.Errorf("scope %q must be one of %v", scope, model.APIKeyScopes)
	}
	token := TokenPrefix + rand.Text()
	err := service.db.Write(ctx, func(tx *gorm.DB) error {
		isNameUsed, err := database.HasRows(selectByName(tx, organisationID, name))
		if err != nil {
			return err
		}
		if isNameUsed {
			return fmt.Errorf("API key %q already exists; revoke it or choose another name", name)
		}
		return tx.Create(&model.APIKey{
			ID: model.NewID(), OrganisationID: organisationID, Name: name, Scope: scope,
			TokenHash: model.HashToken(token), CreatedAt: service.clock.Now(),
		}).Error
	})
	if err != nil {
		return "", err
	}
	return token, nil
}

// ListKeys returns the keys of an organisation by name.
func (service *Service) ListKeys(ctx context.Context, organisationID string) ([]model.APIKey, error) {
	var keys []model.APIKey
	err := service.db.Read(ctx).Where("organisation_id = ?", organisationID).Order("name").Find(&keys).Error
	return keys, err
}

// RevokeKey deletes a key. Its token is refused from the next request on.
func (service *Service) RevokeKey(ctx context.Context, organisationID, name string) error {
	return service.db.Write(ctx, func(tx *gorm.DB) error {
		key, err := database.GetOne[model.APIKey](selectByName(tx, organisationID, name), fmt.Sprintf("API key %q", name))
		if err != nil {
			return err
		}
		return tx.Delete(&key).Error
	})
}

func selectByName(db *gorm.DB, organisationID, name string) *gorm.DB {
	return db.Model(&model.APIKey{}).Where("organisation_id = ? AND name = ?", organisationID, name)
}
