package booking

import (
	"net/http"

	"alcove/server/internal/apperror"
)

// The codes with which booking operations are refused.
var (
	ErrConflict             = apperror.NewCode("booking_conflict", http.StatusConflict)
	ErrVersionConflict      = apperror.NewCode("version_conflict", http.StatusConflict)
	ErrExtensionBlocked     = apperror.NewCode("extension_blocked", http.StatusConflict)
	ErrExtensionLimit       = apperror.NewCode("extension_limit", http.StatusConflict)
	ErrLockerLimit          = apperror.NewCode("locker_limit", http.StatusConflict)
	ErrDeskAlreadyBooked    = apperror.NewCode("desk_already_booked", http.StatusConflict)
	ErrSpaceNotBookable     = apperror.NewCode("space_not_bookable", http.StatusConflict)
	ErrReleased             = apperror.NewCode("booking_released", http.StatusConflict)
	ErrNotActive            = apperror.NewCode("booking_not_active", http.StatusConflict)
	ErrNotRunning           = apperror.NewCode("booking_not_running", http.StatusConflict)
	ErrCheckInNotOpen       = apperror.NewCode("check_in_not_open", http.StatusConflict)
	ErrNotCheckedIn         = apperror.NewCode("not_checked_in", http.StatusConflict)
	ErrStartLocked          = apperror.NewCode("start_locked", http.StatusConflict)
	ErrTooShort             = apperror.NewCode("booking_too_short", http.StatusUnprocessableEntity)
	ErrTooLong              = apperror.NewCode("booking_too_long", http.StatusUnprocessableEntity)
	ErrInPast               = apperror.NewCode("booking_in_past", http.StatusUnprocessableEntity)
	ErrTooFarAhead          = apperror.NewCode("booking_too_far_ahead", http.StatusUnprocessableEntity)
	ErrIdempotencyKeyReused = apperror.NewCode("idempotency_key_reused", http.StatusUnprocessableEntity)
)
