package account

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"alcove/server/internal/model"
)

// SelectOrganisation returns the organisation with key or, when key is empty, the only one.
// Its errors list the keys of all organisations, so they are for the operator only.
func (service *Service) SelectOrganisation(ctx context.Context, key string) (model.Organisation, error) {
	var organisations []model.Organisation
	if err := service.db.Read(ctx).Order("key").Find(&organisations).Error; err != nil {
		return model.Organisation{}, err
	}
	if len(organisations) == 0 {
		return model.Organisation{}, errors.New("database has no organisation; check ALCOVE_DATA_DIR or run `alcove import`")
	}
	var keys []string
	for _, organisation := range organisations {
		if organisation.Key == key || (key == "" && len(organisations) == 1) {
			return organisation, nil
		}
		keys = append(keys, organisation.Key)
	}
	return model.Organisation{}, fmt.Errorf("key %q must be one of: %s", key, strings.Join(keys, ", "))
}
