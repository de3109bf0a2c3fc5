// Package model defines the rows of the database and their enumerations.
package model

import (
	"crypto/sha256"
	"encoding/hex"
	"strings"

	"github.com/google/uuid"
)

// NewID returns a row id. Ids ascend with time, which keeps index inserts local.
func NewID() string {
	return uuid.Must(uuid.NewV7()).String()
}

// NormalizeKey returns the form in which import keys are stored and compared. It ignores case,
// because spreadsheets capitalise what is typed.
func NormalizeKey(key string) string {
	return strings.ToLower(strings.TrimSpace(key))
}

// HashToken returns the stored form of a random token. It has no salt and is fast, so it is not for passwords.
func HashToken(token string) string {
	hash := sha256.Sum256([]byte(token))
	return hex.EncodeToString(hash[:])
}

// Setting is a value that the server generates and keeps, such as the signing secret.
type Setting struct {
	Key   string `gorm:"primaryKey"`
	Value string
}
