// Package model defines the rows of the database and their enumerations.
package model

import "github.com/google/uuid"

// NewID returns a row id. Ids ascend with time, which keeps index inserts local.
func NewID() string {
	return uuid.Must(uuid.NewV7()).String()
}

// Setting is a value that the server generates and keeps, such as the signing secret.
type Setting struct {
	Key   string `gorm:"primaryKey"`
	Value string
}
