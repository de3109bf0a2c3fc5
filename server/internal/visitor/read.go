package visitor

import (
	"cmp"
	"context"
	"slices"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/apperror"
	"alcove/server/internal/database"
	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

// GetVisitor returns a visitor of actor or, for a manager, any visitor of the organisation.
func (service *Service) GetVisitor(ctx context.Context, actor model.Actor, visitorID string) (model.Visitor, error) {
	return getVisitor(service.db.Read(ctx), actor, visitorID, service.clock.Now())
}

// ListOwnVisitors returns the visitors of actor from today on, and those who are still on site.
func (service *Service) ListOwnVisitors(ctx context.Context, actor model.Actor) ([]model.Visitor, error) {
	now := service.clock.Now()
	// Today depends on the building, so the query bounds it for every time zone.
	visitors, err := findVisitors(service.db.Read(ctx), now,
		"host_id = @hostId AND (expected_at > @earliest OR left_at > @earliest OR status = 'arrived')",
		map[string]any{"hostId": actor.UserID, "earliest": now.Add(-model.MaxBookingLength)})
	return slices.DeleteFunc(visitors, func(visitor model.Visitor) bool {
		todayStart := localtime.GetDayOf(now, visitor.Building.Location()).Start()
		hasLeftToday := visitor.LeftAt != nil && !visitor.LeftAt.Before(todayStart)
		return visitor.ExpectedAt.Before(todayStart) && visitor.Status != model.VisitorArrived && !hasLeftToday
	}), err
}

// ListBuildingVisitors returns the visitors of a building who are due today, are on site or have left today.
func (service *Service) ListBuildingVisitors(ctx context.Context, actor model.Actor, buildingID string) ([]model.Visitor, error) {
	db, now := service.db.Read(ctx), service.clock.Now()
	building, err := getBuilding(db, actor.OrganisationID, buildingID)
	if err != nil {
		return nil, err
	}
	today := localtime.GetDayOf(now, building.Location())
	return findVisitors(db, now, `rowid IN (
			SELECT rowid FROM visitors WHERE building_id = @buildingId AND expected_at >= @start AND expected_at < @end
			UNION SELECT rowid FROM visitors WHERE building_id = @buildingId AND status = 'arrived'
			UNION SELECT rowid FROM visitors WHERE building_id = @buildingId AND left_at >= @start
		)`, map[string]any{"buildingId": buildingID, "start": today.Start(), "end": today.End()})
}

func getVisitor(db *gorm.DB, actor model.Actor, visitorID string, now time.Time) (model.Visitor, error) {
	visitors, err := findVisitors(db, now, "id = ? AND organisation_id = ? AND (host_id = ? OR ?)",
		visitorID, actor.OrganisationID, actor.UserID, actor.IsManager())
	if err != nil {
		return model.Visitor{}, err
	}
	if len(visitors) == 0 {
		return model.Visitor{}, apperror.NotFound.Errorf("visitor not found")
	}
	return visitors[0], nil
}

// findVisitors returns the visitors that match condition, by time, with their host, building, booking
// and invitation status. Their bookings have the effective status at now.
func findVisitors(db *gorm.DB, now time.Time, condition string, arguments ...any) ([]model.Visitor, error) {
	var visitors []model.Visitor
	err := db.Preload("Host").Preload("Building").Preload("Booking.Space").
		Where(condition, arguments...).Where("NOT anonymised").Find(&visitors).Error
	if err != nil || len(visitors) == 0 {
		return nil, err
	}
	for _, visitor := range visitors {
		if visitor.Booking != nil {
			visitor.Booking.Status = visitor.Booking.GetEffectiveStatus(now)
		}
	}
	sortByTime(visitors)
	return visitors, loadInvitationStatuses(db, visitors)
}

// sortByTime replaces ORDER BY, with which SQLite may prefer visitors_to_anonymise to the index that suits a query.
func sortByTime(visitors []model.Visitor) {
	slices.SortFunc(visitors, func(first, second model.Visitor) int {
		return cmp.Or(first.ExpectedAt.Compare(second.ExpectedAt), cmp.Compare(first.ID, second.ID))
	})
}

func getBuilding(db *gorm.DB, organisationID, buildingID string) (model.Building, error) {
	return database.GetInOrganisation[model.Building](db, organisationID, buildingID, "building")
}
