package visitor

import (
	"cmp"
	"context"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/apperror"
	"alcove/server/internal/database"
	"alcove/server/internal/idempotency"
	"alcove/server/internal/model"
)

// Input describes a new visitor.
type Input struct {
	model.Contact
	// ExpectedAt defaults to the start of the booking.
	ExpectedAt *time.Time
	// IdempotencyKey makes a repeated call with equal input return the first visitor.
	IdempotencyKey string
}

// WalkInInput describes a visitor who is at reception without an invitation.
type WalkInInput struct {
	model.Contact
	// HostID defaults to the actor.
	HostID         string
	IdempotencyKey string
}

// InviteVisitor registers a visitor of actor who needs no room.
func (service *Service) InviteVisitor(ctx context.Context, actor model.Actor, buildingID string, input Input) (model.Visitor, error) {
	if input.ExpectedAt == nil {
		return model.Visitor{}, apperror.InvalidRequest.Errorf("expectedAt is required for a visitor without a booking")
	}
	return service.createVisitor(ctx, actor, input.IdempotencyKey, []any{buildingID, input},
		func(tx *gorm.DB, now time.Time) (model.Visitor, error) {
			template, err := buildTemplate(tx, actor.OrganisationID, buildingID, actor.UserID)
			if err != nil {
				return model.Visitor{}, err
			}
			return buildVisitor(template, input.Contact, *input.ExpectedAt, now)
		})
}

// RegisterWalkIn registers a visitor as arrived now.
func (service *Service) RegisterWalkIn(ctx context.Context, actor model.Actor, buildingID string, input WalkInInput) (model.Visitor, error) {
	return service.createVisitor(ctx, actor, input.IdempotencyKey, []any{buildingID, input},
		func(tx *gorm.DB, now time.Time) (model.Visitor, error) {
			template, err := buildTemplate(tx, actor.OrganisationID, buildingID, cmp.Or(input.HostID, actor.UserID))
			if err != nil {
				return model.Visitor{}, err
			}
			template.Status, template.ArrivedAt = model.VisitorArrived, new(now.Truncate(time.Second))
			return buildVisitor(template, input.Contact, now, now)
		})
}

// createVisitor saves the result of build, unless actor has already sent request with idempotencyKey.
func (service *Service) createVisitor(
	ctx context.Context, actor model.Actor, idempotencyKey string, request any,
	build func(tx *gorm.DB, now time.Time) (model.Visitor, error),
) (model.Visitor, error) {
	checksum, err := idempotency.GetChecksum(actor.UserID, idempotencyKey, request)
	if err != nil {
		return model.Visitor{}, err
	}
	return service.writeVisitor(ctx, actor, func(tx *gorm.DB, now time.Time) (string, error) {
		var previous model.Visitor
		// SQLite uses the partial index only when the query repeats its condition.
		err := tx.Select("id").Where("request_checksum = ? AND request_checksum <> ''", checksum).Find(&previous).Error
		if err != nil || previous.ID != "" {
			return previous.ID, err
		}
		visitor, err := build(tx, now)
		if err != nil {
			return "", err
		}
		visitor.RequestChecksum = checksum
		return visitor.ID, service.saveChangeBy(tx, actor, change{after: visitor})
	})
}

// buildTemplate returns an expected visitor who has only a building and a host.
func buildTemplate(db *gorm.DB, organisationID, buildingID, hostID string) (model.Visitor, error) {
	building, err := getBuilding(db, organisationID, buildingID)
	if err != nil {
		return model.Visitor{}, err
	}
	host, err := database.GetInOrganisation[model.User](db.Where("active"), organisationID, hostID, "host")
	return model.Visitor{
		OrganisationID: organisationID,
		BuildingID:     buildingID,
		Building:       building,
		HostID:         hostID,
		Host:           host,
		Status:         model.VisitorExpected,
	}, err
}

func buildVisitor(template model.Visitor, contact model.Contact, expectedAt, now time.Time) (visitor model.Visitor, err error) {
	visitor = template
	visitor.ID = model.NewID()
	if visitor.Contact, err = normalizeContact(contact); err != nil {
		return model.Visitor{}, err
	}
	err = setExpectedAt(&visitor, expectedAt, now)
	return visitor, err
}
