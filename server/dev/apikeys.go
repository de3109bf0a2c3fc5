package main

import (
	"encoding/json"
	"io"
	"net/http"

	"alcove/server/internal/model"
)

// createAPIKey replaces `alcove api-key create`, which cannot reach the throwaway database.
// It replies with the key as plain text.
func (server *devServer) createAPIKey(response http.ResponseWriter, request *http.Request) {
	var body struct {
		Organisation string            `json:"organisation"`
		Scope        model.APIKeyScope `json:"scope"`
	}
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
		http.Error(response, `body must be {"organisation": "<key>", "scope": "<scope>"}`, http.StatusBadRequest)
		return
	}
	organisation, err := server.app.Accounts.SelectOrganisation(request.Context(), body.Organisation)
	if err != nil {
		http.Error(response, err.Error(), http.StatusBadRequest)
		return
	}
	token, err := server.app.APIKeys.CreateKey(request.Context(), organisation.ID, model.NewID(), body.Scope)
	if err != nil {
		http.Error(response, err.Error(), http.StatusBadRequest)
		return
	}
	_, _ = io.WriteString(response, token) // It fails only when the client is gone.
}
