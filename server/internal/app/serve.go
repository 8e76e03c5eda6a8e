package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"marguerite/server/internal/database"
	"marguerite/server/internal/httpapi"
	"marguerite/server/internal/jobs"
)

const (
	readHeaderTimeout = 10 * time.Second
	writeTimeout      = httpapi.RequestTimeout + time.Minute
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 16 << 10
)

// Serve answers requests on listener until ctx ends. It then lets requests and jobs in progress
// finish, and closes the sockets and the database.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	ctx, stop := context.WithCancel(ctx)
	defer stop()
	var background sync.WaitGroup
	background.Go(func() { a.notificationListener.Run(ctx) })
	background.Go(func() { jobs.RunAll(ctx, a.handlers.Logger, a.ListJobs()) })

	err := a.serveHTTP(ctx, listener)
	stop()
	a.handlers.Hub.Close()
	background.Wait()
	database.Close(a.handlers.DB)
	return err
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           a.httpHandler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.RequestTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.handlers.Logger.Handler(), slog.LevelWarn),
	}
	failure := make(chan error, 1)
	go func() { failure <- server.Serve(listener) }()
	select {
	case err := <-failure:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		return errors.Join(fmt.Errorf("finish requests within %s: %w", shutdownTimeout, err), server.Close())
	}
	return nil
}
