package main

import (
	"encoding/json"
	"io"
	"net/http"

	"alcove/server/dev/fake"
	"alcove/server/internal/association"
)

// devApps enables passkeys when no real app build is configured.
var devApps = association.Config{Domain: "alcove.example.org", IOSAppIDs: []string{"DEVELOPER0.app.alcove.mobile"}}

// addAuthenticatorRoutes serves the software authenticator behind the app's fake passkey service.
// Its passkeys last as long as the database.
func addAuthenticatorRoutes(router *http.ServeMux) {
	authenticator := &fake.Authenticator{}
	router.HandleFunc("POST /dev/authenticator/create", newCeremonyHandler(authenticator.CreateCredential))
	router.HandleFunc("POST /dev/authenticator/get", newCeremonyHandler(authenticator.GetCredential))
}

// newCeremonyHandler replies with the credential, or with 409 when the authenticator refuses.
func newCeremonyHandler(answerOptions func(optionsJSON []byte) (json.RawMessage, error)) http.HandlerFunc {
	return func(response http.ResponseWriter, request *http.Request) {
		options, err := io.ReadAll(request.Body)
		if err != nil {
			http.Error(response, err.Error(), http.StatusBadRequest)
			return
		}
		credential, err := answerOptions(options)
		if err != nil {
			http.Error(response, err.Error(), http.StatusConflict)
			return
		}
		response.Header().Set("Content-Type", "application/json")
		_, _ = response.Write(credential) // It fails only when the client is gone.
	}
}
