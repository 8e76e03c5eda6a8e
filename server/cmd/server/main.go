// Command server is the release entry. With no argument it serves the API. With the argument
// replace-generation it completes a restore, as docs/deployment.md describes.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"slices"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/gin-gonic/gin"

	"marguerite/server/internal/app"
	"marguerite/server/internal/config"
	"marguerite/server/internal/database"
	"marguerite/server/internal/mail"
	"marguerite/server/internal/records"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()))
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, arguments []string, environment map[string]string) error {
	switch {
	case len(arguments) == 0:
		return serveAPI(ctx, environment)
	case slices.Equal(arguments, []string{"replace-generation"}):
		return replaceGeneration(ctx, environment)
	default:
		return errors.New("usage: server [replace-generation]")
	}
}

func serveAPI(ctx context.Context, environment map[string]string) error {
	settings, serverErr := config.Load[config.Server](environment)
	smtpSettings, smtpErr := config.Load[config.SMTP](environment)
	if err := errors.Join(serverErr, smtpErr); err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.Address)
	if err != nil {
		return fmt.Errorf("listen on ADDRESS: %w", err)
	}
	defer listener.Close()

	gin.SetMode(gin.ReleaseMode)
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	server, err := app.New(ctx, settings, app.Dependencies{
		Router:              gin.New(),
		Logger:              logger,
		MailSender:          mail.SMTPSender{Settings: smtpSettings},
		Now:                 time.Now,
		BcryptCost:          app.DefaultBcryptCost,
		RateLimitMultiplier: 1,
	})
	if err != nil {
		return err
	}
	logger.Info("listening", "address", listener.Addr().String())
	return server.Serve(ctx, listener)
}

func replaceGeneration(ctx context.Context, environment map[string]string) error {
	settings, err := config.Load[config.Database](environment)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings)
	if err != nil {
		return err
	}
	defer database.Close(db)
	generationID, err := records.ReplaceGeneration(ctx, db)
	if err != nil {
		return fmt.Errorf("replace generation: %w", err)
	}
	fmt.Println("generation id replaced with", generationID)
	return nil
}
