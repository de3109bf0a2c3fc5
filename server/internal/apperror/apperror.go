// Package apperror defines the errors that API clients can act on.
package apperror

import (
	"fmt"
	"net/http"
)

// Code is a stable error identifier with its HTTP status. It matches its errors in errors.Is.
// Each feature declares its own codes, and openapi.yaml lists them all in ErrorCode.
type Code struct {
	Name   string
	Status int
}

// Codes that several features share.
var (
	InvalidRequest   = NewCode("invalid_request", http.StatusBadRequest)
	Unauthenticated  = NewCode("unauthenticated", http.StatusUnauthorized)
	Forbidden        = NewCode("forbidden", http.StatusForbidden)
	NoActiveLicence  = NewCode("no_active_licence", http.StatusForbidden)
	LicenceRequired  = NewCode("licence_required", http.StatusForbidden)
	NotFound         = NewCode("not_found", http.StatusNotFound)
	MethodNotAllowed = NewCode("method_not_allowed", http.StatusMethodNotAllowed)
	PayloadTooLarge  = NewCode("payload_too_large", http.StatusRequestEntityTooLarge)
	TooManyAttempts  = NewCode("too_many_attempts", http.StatusTooManyRequests)
	InternalError    = NewCode("internal_error", http.StatusInternalServerError)
)

// NewCode declares a code.
func NewCode(name string, status int) Code {
	return Code{Name: name, Status: status}
}

func (code Code) Error() string { return code.Name }

// Errorf returns an error with this code. Its detail is sent to the client.
func (code Code) Errorf(format string, arguments ...any) error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// Error is a refusal with a code and a detail for developers.
type Error struct {
	Code   Code
	Detail string
	// ContactEmail is the address of someone who can do what was refused, or empty.
	ContactEmail string
}

func (err *Error) Error() string { return err.Detail }

// Unwrap returns the code.
func (err *Error) Unwrap() error { return err.Code }
