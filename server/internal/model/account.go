package model

import (
	"strings"
	"time"

	"alcove/server/internal/search"
)

// Organisation is an employer with its licences.
type Organisation struct {
	ID          string
	Key         string
	Name        string
	LicenceRoom bool
	LicenceDesk bool
	// LicenceExpires is the last valid date, as YYYY-MM-DD.
	LicenceExpires string
}

// Role is what a user may do in the organisation.
type Role string

// The roles.
const (
	RoleEmployee Role = "employee"
	RoleManager  Role = "manager"
)

// Language is the language of the mail and pushes for a user.
type Language string

// The languages.
const (
	LanguageEnglish Language = "en"
	LanguageDutch   Language = "nl"
	LanguageGerman  Language = "de"
)

// User is a member of staff.
type User struct {
	ID             string
	OrganisationID string
	// Email is in the form that NormalizeEmail returns.
	Email       string
	DisplayName string
	// SearchName is DisplayName in the form that search.NormalizeText returns.
	SearchName string
	Role       Role
	Active     bool
	// PasswordHash is empty until the user sets a password.
	PasswordHash    string
	ShareLocation   bool
	ReminderMinutes int
	Language        Language
	// DefaultArrivalTime is the last arrival time chosen for a whole-day desk, as HH:MM.
	DefaultArrivalTime string
}

// NewUser returns an active user with the default preferences and no password.
func NewUser(organisationID, email, displayName string, role Role) User {
	return User{
		ID:                 NewID(),
		OrganisationID:     organisationID,
		Email:              NormalizeEmail(email),
		DisplayName:        displayName,
		SearchName:         search.NormalizeText(displayName),
		Role:               role,
		Active:             true,
		ReminderMinutes:    10,
		Language:           LanguageEnglish,
		DefaultArrivalTime: "09:00",
	}
}

// NormalizeEmail returns the form in which addresses are stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// Session is a sign-in on one device. Its token works until the row is revoked or deleted.
type Session struct {
	ID         string
	UserID     string
	LastUsedAt time.Time
	Revoked    bool
}
