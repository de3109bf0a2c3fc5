package httpapi

import (
	"context"

	"alcove/server/internal/crashreport"
	"alcove/server/internal/httpapi/api"
)

// ReportCrash handles POST /crash-reports.
func (server *Server) ReportCrash(ctx context.Context, request api.ReportCrashRequestObject) (api.ReportCrashResponseObject, error) {
	report := crashreport.Report{
		ErrorType:  request.Body.ErrorType,
		AppVersion: request.Body.AppVersion,
		Platform:   request.Body.Platform,
		Frames: convertItems(request.Body.Frames, func(frame api.StackFrame) crashreport.Frame {
			return crashreport.Frame{Function: frame.Function, Line: frame.Line, Column: frame.Column}
		}),
	}
	return api.ReportCrash204Response{}, server.CrashReports.RecordReport(ctx, report, getClientAddress(ctx))
}
