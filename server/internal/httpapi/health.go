package httpapi

import (
	"context"

	"alcove/server/internal/database"
	"alcove/server/internal/httpapi/api"
)

var healthyResponse = api.HealthJSONResponse{Status: "ok"}

// GetLiveness handles GET /healthz.
func (server *Server) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200JSONResponse{HealthJSONResponse: healthyResponse}, nil
}

// GetReadiness handles GET /readyz.
func (server *Server) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	_, err := database.HasRows(server.DB.Read(ctx).Table("settings"))
	return api.GetReadiness200JSONResponse{HealthJSONResponse: healthyResponse}, err
}
