package main

import (
	"context"
	"encoding/json"
	"net/http"
	"time"
)

// newHandler adds the /dev endpoints and CORS to the handler of the app.
func (server *devServer) newHandler() http.Handler {
	router := http.NewServeMux()
	router.Handle("/", server.app.Handler)
	router.HandleFunc("PUT /dev/clock", server.putClock)
	router.HandleFunc("POST /dev/api-keys", server.createAPIKey)
	router.HandleFunc("GET /dev/mail", server.listMail)
	router.HandleFunc("GET /dev/pushes", server.listPushes)
	addAuthenticatorRoutes(router)
	return allowCrossOriginRequests(router)
}

func (server *devServer) putClock(response http.ResponseWriter, request *http.Request) {
	var body struct {
		Now time.Time `json:"now"`
	}
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil || body.Now.IsZero() {
		http.Error(response, `body must be {"now": "<RFC 3339 instant>"}`, http.StatusBadRequest)
		return
	}
	if err := server.setClock(request.Context(), body.Now); err != nil {
		http.Error(response, err.Error(), http.StatusInternalServerError)
		return
	}
	response.WriteHeader(http.StatusNoContent)
}

func (server *devServer) setClock(ctx context.Context, now time.Time) error {
	server.clock.Set(now)
	if server.seeder != nil {
		if err := server.seeder.Seed(ctx); err != nil {
			return err
		}
	}
	return server.app.RunJobs(ctx)
}

// listMail first sends the mail that is due, so that a test need not wait for the job.
func (server *devServer) listMail(response http.ResponseWriter, request *http.Request) {
	if err := server.app.RunJobs(request.Context()); err != nil {
		http.Error(response, err.Error(), http.StatusInternalServerError)
		return
	}
	writeItems(response, server.mailSender.ListMail())
}

func (server *devServer) listPushes(response http.ResponseWriter, _ *http.Request) {
	writeItems(response, server.pushSender.ListPushes())
}

func writeItems(response http.ResponseWriter, items any) {
	response.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(response).Encode(map[string]any{"items": items}) // It fails only when the client is gone.
}

// allowCrossOriginRequests admits the browser preview, which is served from another port.
func allowCrossOriginRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(response http.ResponseWriter, request *http.Request) {
		header := response.Header()
		header.Set("Access-Control-Allow-Origin", "*")
		header.Set("Access-Control-Expose-Headers", "*")
		if request.Method != http.MethodOptions {
			next.ServeHTTP(response, request)
			return
		}
		header.Set("Access-Control-Allow-Methods", "*")
		header.Set("Access-Control-Allow-Headers", "*, Authorization") // The wildcard excludes Authorization.
		header.Set("Access-Control-Max-Age", "600")
		response.WriteHeader(http.StatusNoContent)
	})
}
