package account

import (
	"slices"
	"time"

	"gorm.io/gorm"

	"alcove/server/internal/localtime"
	"alcove/server/internal/model"
)

const maxUTCOffset = 14 * time.Hour

// GetActiveLicences returns the licences of organisation at now. A licence is valid until its
// expiry date has ended in every building.
func GetActiveLicences(db *gorm.DB, organisation model.Organisation, now time.Time) (model.Licences, error) {
	licences := model.Licences{Room: organisation.LicenceRoom, Desk: organisation.LicenceDesk}
	if now.Add(maxUTCOffset).Format(time.DateOnly) <= organisation.LicenceExpires {
		return licences, nil
	}

	var buildings []model.Building
	if err := db.Where("organisation_id = ?", organisation.ID).Find(&buildings).Error; err != nil {
		return model.Licences{}, err
	}
	isValid := slices.ContainsFunc(buildings, func(building model.Building) bool {
		return localtime.GetDayOf(now, building.Location()).String() <= organisation.LicenceExpires
	})
	if !isValid {
		return model.Licences{}, nil
	}
	return licences, nil
}
