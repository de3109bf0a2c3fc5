package apikey

import (
	"context"

	"alcove/server/internal/account"
	"alcove/server/internal/apperror"
	"alcove/server/internal/database"
	"alcove/server/internal/model"
)

type keyRow struct {
	Scope model.APIKeyScope
	model.Organisation
}

// Authenticate returns the actor behind token. It has no user and no role.
func (service *Service) Authenticate(ctx context.Context, token string) (model.Actor, error) {
	db := service.db.Read(ctx)
	var row keyRow
	err := db.Raw(`
		SELECT api_keys.scope, organisations.*
		FROM api_keys
		JOIN organisations ON organisations.id = api_keys.organisation_id
		WHERE api_keys.token_hash = ?`, model.HashToken(token)).Find(&row).Error
	if err != nil {
		return model.Actor{}, err
	}
	if row.ID == "" {
		return model.Actor{}, apperror.Unauthenticated.Errorf("API key is unknown or revoked")
	}
	licences, err := account.GetActiveLicences(db, row.Organisation, service.clock.Now())
	return model.Actor{OrganisationID: row.ID, APIKeyScope: row.Scope, Licences: licences}, err
}

// ActOnBehalfOf returns the actor of a portal key as the active user with email. The actor is
// always an employee: a key does not gain the rights of a manager by naming one.
func (service *Service) ActOnBehalfOf(ctx context.Context, actor model.Actor, email string) (model.Actor, error) {
	user, err := database.GetOne[model.User](
		service.db.Read(ctx).Where("email = ? AND organisation_id = ? AND active", model.NormalizeEmail(email), actor.OrganisationID),
		"On-Behalf-Of user")
	if err != nil {
		return model.Actor{}, err
	}
	actor.UserID, actor.Role = user.ID, model.RoleEmployee
	return actor, nil
}
