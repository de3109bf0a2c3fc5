package visitor

import (
	"cmp"
	"context"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/model"
)

// UpdateInput holds the fields to change. A nil field keeps its value.
type UpdateInput struct {
	Name       *string
	Company    *string
	Email      *string
	ExpectedAt *time.Time
}

// UpdateVisitor changes an expected visitor.
func (service *Service) UpdateVisitor(ctx context.Context, actor model.Actor, visitorID string, input UpdateInput) (model.Visitor, error) {
	return service.changeVisitor(ctx, actor, visitorID, func(visitor *model.Visitor, now time.Time) (err error) {
		if err := requireExpected(*visitor); err != nil {
			return err
		}
		visitor.Contact, err = normalizeContact(model.Contact{
			Name:    *cmp.Or(input.Name, &visitor.Name),
			Company: *cmp.Or(input.Company, &visitor.Company),
			Email:   *cmp.Or(input.Email, &visitor.Email),
		})
		if err != nil || input.ExpectedAt == nil || input.ExpectedAt.Equal(visitor.ExpectedAt) {
			return err
		}
		return setExpectedAt(visitor, *input.ExpectedAt, now)
	})
}

// CancelVisitor cancels an expected visitor. Repeating it changes nothing.
func (service *Service) CancelVisitor(ctx context.Context, actor model.Actor, visitorID string) (model.Visitor, error) {
	return service.changeVisitor(ctx, actor, visitorID, func(visitor *model.Visitor, _ time.Time) error {
		if visitor.Status == model.VisitorCancelled {
			return nil
		}
		err := requireExpected(*visitor)
		visitor.Status = model.VisitorCancelled
		return err
	})
}

// CancelHostVisitors cancels, in tx, the upcoming visits of hosts who can no longer receive them.
func (service *Service) CancelHostVisitors(tx *gorm.DB, hostIDs ...string) error {
	return service.cancelExpectedVisitors(tx, "host_id IN ? AND expected_at > ?", hostIDs, service.clock.Now())
}

type transition struct{ from, to model.VisitorStatus }

// SetStatus moves a visitor one step along expected, arrived, left, or one step back to undo a
// mistake. Repeating it changes nothing.
func (service *Service) SetStatus(ctx context.Context, actor model.Actor, visitorID string, status model.VisitorStatus) (model.Visitor, error) {
	return service.changeVisitor(ctx, actor, visitorID, func(visitor *model.Visitor, now time.Time) error {
		switch (transition{visitor.Status, status}) {
		case transition{status, status}:
		case transition{model.VisitorExpected, model.VisitorArrived}:
			visitor.ArrivedAt = new(now.Truncate(time.Second))
		case transition{model.VisitorArrived, model.VisitorLeft}:
			visitor.LeftAt = new(now.Truncate(time.Second))
		case transition{model.VisitorLeft, model.VisitorArrived}:
			visitor.LeftAt = nil
		case transition{model.VisitorArrived, model.VisitorExpected}:
			visitor.ArrivedAt = nil
			// Only the arrival kept the visit from being cancelled with its booking.
			if visitor.Booking != nil && visitor.Booking.Status == model.BookingCancelled {
				status = model.VisitorCancelled
			}
		default:
			return ErrStatusConflict.Errorf("status %s cannot change to %s", visitor.Status, status)
		}
		visitor.Status = status
		return nil
	})
}

func (service *Service) cancelExpectedVisitors(tx *gorm.DB, condition string, arguments ...any) error {
	visitors, err := findVisitors(tx, service.clock.Now(), condition+" AND status = 'expected'", arguments...)
	if err != nil {
		return err
	}
	changes := make([]change, len(visitors))
	for index, visitor := range visitors {
		changes[index] = change{before: visitor, after: visitor}
		changes[index].after.Status = model.VisitorCancelled
	}
	return service.saveChanges(tx, changes...)
}

func requireExpected(visitor model.Visitor) error {
	if visitor.Status != model.VisitorExpected {
		return ErrStatusConflict.Errorf("status is %s, not %s", visitor.Status, model.VisitorExpected)
	}
	return nil
}
