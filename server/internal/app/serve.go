package app

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"time"
)

const (
	readHeaderTimeout = 10 * time.Second
	transferTimeout   = 2 * time.Minute
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 32 << 10
)

// Serve answers requests on listener and runs the jobs until ctx ends. It then disconnects
// the WebSockets and waits for running requests and jobs.
func (app *App) Serve(ctx context.Context, listener net.Listener) error {
	scheduler, err := app.startScheduler(ctx)
	if err != nil {
		return err
	}
	defer func() { <-scheduler.Stop().Done() }()

	server := &http.Server{
		Handler:           app.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(app.Logger.Handler(), slog.LevelWarn),
	}
	server.RegisterOnShutdown(app.Hub.Close)
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(listener) }()
	app.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())

	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
	}
	app.Logger.InfoContext(ctx, "shutting down")
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return server.Shutdown(shutdownCtx)
}
