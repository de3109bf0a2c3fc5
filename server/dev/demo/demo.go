// Package demo holds the demo office and keeps it booked around the current time.
package demo

import "embed"

// Files holds OfficeDirectories.
//
//go:embed tidewater unlicensed
var Files embed.FS

// OfficeDirectories are in the format of `alcove import`.
var OfficeDirectories = []string{organisationKey, "unlicensed"}

const organisationKey = "tidewater"

// The addresses of the test logins.
const (
	EmployeeEmail    = "maya@example.org"
	NewEmployeeEmail = "new@example.org"
	ManagerEmail     = "manager@example.org"
	UnlicensedEmail  = "unlicensed@example.org"
)

// Logins describes the test logins.
var Logins = []struct{ Email, Description string }{
	{EmployeeEmail, "employee with bookings"},
	{NewEmployeeEmail, "new employee"},
	{ManagerEmail, "office manager"},
	{UnlicensedEmail, "organisation without a licence"},
}

// hiddenLocationEmails are the users who do not share their location.
var hiddenLocationEmails = []string{
	NewEmployeeEmail, "jonas@example.org", "mei@example.org", "felix@example.org", "leah@example.org",
}
