// Command dev runs the server for development and for the JavaScript test suites. It creates its
// database if that is missing, keeps mail in memory, and accepts requests from the browser preview.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/gin-gonic/gin"
	"golang.org/x/crypto/bcrypt"

	"marguerite/server/internal/app"
	"marguerite/server/internal/config"
	"marguerite/server/internal/database/provision"
)

const testRateLimitMultiplier = 100_000

func main() {
	shouldDropDatabase := flag.Bool("drop-database", false, "drop the database and its default media directory at exit")
	isTest := flag.Bool("test", false, "use the minimum bcrypt cost and rate limits high enough for test suites")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, *isTest, *shouldDropDatabase)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, isTest, shouldDropDatabase bool) (err error) {
	environment := env.ToMap(os.Environ())
	settings, err := loadSettings(environment)
	if err != nil {
		return err
	}
	if err := provision.CreateIfMissing(ctx, settings.DatabaseURL); err != nil {
		return fmt.Errorf("cannot open the database: start PostgreSQL, or set DATABASE_URL to its address (%q)", err.Error())
	}
	if shouldDropDatabase {
		defer func() {
			err = errors.Join(err, provision.Drop(context.WithoutCancel(ctx), settings.DatabaseURL))
			if environment["MEDIA_DIRECTORY"] == "" {
				err = errors.Join(err, os.RemoveAll(settings.MediaDirectory))
			}
		}()
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.Address)
	if err != nil {
		return fmt.Errorf("cannot listen: stop the program that uses the port, or set ADDRESS (%w)", err)
	}
	defer listener.Close()

	server, err := app.New(ctx, settings, createDependencies(settings, isTest))
	if err != nil {
		return err
	}
	fmt.Println("listening on", listener.Addr())
	return server.Serve(ctx, listener)
}

func createDependencies(settings config.Server, isTest bool) app.Dependencies {
	gin.SetMode(gin.ReleaseMode)
	inbox := &mailInbox{}
	dependencies := app.Dependencies{
		Router:              createRouter(inbox),
		Logger:              slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})),
		MailSender:          inbox,
		Now:                 time.Now,
		BcryptCost:          app.DefaultBcryptCost,
		RateLimitMultiplier: 1,
	}
	if isTest {
		dependencies.BcryptCost = bcrypt.MinCost
		dependencies.RateLimitMultiplier = testRateLimitMultiplier
	}
	return dependencies
}
