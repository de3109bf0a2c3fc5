package extra

import (
	"context"
	"slices"

	"alcove/server/internal/model"
)

// ListActiveServiceItems returns the items of a building that can be ordered.
func (service *Service) ListActiveServiceItems(ctx context.Context, actor model.Actor, buildingID string) ([]model.ServiceItem, error) {
	items, err := service.ListServiceItems(ctx, actor, buildingID)
	return slices.DeleteFunc(items, func(item model.ServiceItem) bool { return !item.Active }), err
}
