package model

import "time"

// APIKeyScope is the kind of client that an API key is for. openapi.yaml lists the operations of each.
type APIKeyScope string

// The scopes of an API key.
const (
	ScopeSensor   APIKeyScope = "sensor"
	ScopeDisplay  APIKeyScope = "display"
	ScopePortal   APIKeyScope = "portal"
	ScopeFacility APIKeyScope = "facility"
)

// APIKeyScopes lists every scope.
var APIKeyScopes = []APIKeyScope{ScopeSensor, ScopeDisplay, ScopePortal, ScopeFacility}

// APIKey is the credential of another system within one organisation.
type APIKey struct {
	ID             string
	OrganisationID string
	Name           string
	Scope          APIKeyScope
	// TokenHash is the SHA-256 of the token, which is not stored.
	TokenHash string
	CreatedAt time.Time
}
