package booking

import (
	"cmp"

	"alcove/server/internal/apperror"
	"alcove/server/internal/model"
)

// getSource returns the source of a new booking. Only a portal key may state one, or a calendar event.
func getSource(actor model.Actor, input CreateInput) (model.BookingSource, error) {
	if actor.APIKeyScope == model.ScopePortal {
		return cmp.Or(input.Source, model.SourcePortal), nil
	}
	if cmp.Or(input.Source, model.SourceApp) != model.SourceApp || input.CalendarEventID != "" {
		return "", apperror.Forbidden.Errorf("source and calendarEventId require an API key with scope %s", model.ScopePortal)
	}
	return model.SourceApp, nil
}
