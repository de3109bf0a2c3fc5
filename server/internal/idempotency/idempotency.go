// Package idempotency identifies a request, so that its retry can be recognised.
package idempotency

import (
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
)

// GetChecksum returns equal values for equal arguments, and an empty string for an empty key.
func GetChecksum(userID, key string, request any) (string, error) {
	if key == "" {
		return "", nil
	}
	encoded, err := json.Marshal([]any{userID, key, request})
	checksum := sha256.Sum256(encoded)
	return hex.EncodeToString(checksum[:]), err
}
