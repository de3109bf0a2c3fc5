package database

import (
	"errors"

	"gorm.io/gorm"

	"alcove/server/internal/apperror"
)

// GetOne returns a row that query matches, or a not_found error that names resourceName.
func GetOne[Row any](query *gorm.DB, resourceName string) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.NotFound.Errorf("%s not found", resourceName)
	}
	return row, err
}

// GetInOrganisation returns the row with id. The row of another organisation is not found.
func GetInOrganisation[Row any](db *gorm.DB, organisationID, id, resourceName string) (Row, error) {
	return GetOne[Row](db.Where("id = ? AND organisation_id = ?", id, organisationID), resourceName)
}

// HasRows reports whether query matches a row.
func HasRows(query *gorm.DB) (bool, error) {
	var matches []int
	err := query.Select("1").Limit(1).Find(&matches).Error
	return len(matches) > 0, err
}
