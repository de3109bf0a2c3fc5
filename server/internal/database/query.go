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
	matches, err := ScanRows(query.Select("1").Limit(1), func(match *int) []any { return []any{match} })
	return len(matches) > 0, err
}

// ScanRows runs query and returns its rows, with listFields naming the destination of each column.
// It is for the most frequent reads, where it takes half the time of GORM's reflection.
func ScanRows[Row any](query *gorm.DB, listFields func(row *Row) []any) ([]Row, error) {
	cursor, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer cursor.Close()
	var rows []Row
	var row Row
	fields := listFields(&row)
	for cursor.Next() {
		if err := cursor.Scan(fields...); err != nil {
			return nil, err
		}
		rows = append(rows, row)
	}
	return rows, cursor.Err()
}
