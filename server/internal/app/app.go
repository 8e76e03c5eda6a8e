// Package app assembles the server from its settings and the dependencies that an entry hands in.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"marguerite/server/internal/account"
	"marguerite/server/internal/config"
	"marguerite/server/internal/database"
	"marguerite/server/internal/httpapi"
	"marguerite/server/internal/jobs"
	"marguerite/server/internal/mail"
	"marguerite/server/internal/media"
	"marguerite/server/internal/ratelimit"
	"marguerite/server/internal/realtime"
	"marguerite/server/internal/records"
	"marguerite/server/internal/schema"
)

// DefaultBcryptCost is the cost of password hashes outside test suites.
const DefaultBcryptCost = 12

// Dependencies holds what differs between the release entry, the dev entry and the tests.
type Dependencies struct {
	// Router receives the API's routes, after any middleware that it already has.
	Router              *gin.Engine
	Logger              *slog.Logger
	MailSender          mail.Sender
	Now                 func() time.Time
	BcryptCost          int
	RateLimitMultiplier int
}

// App is one replica of the server.
type App struct {
	httpHandler          http.Handler
	handlers             *httpapi.Handlers
	notificationListener *realtime.Listener
}

// New connects to the database and migrates it. The caller must then call Serve.
func New(ctx context.Context, settings config.Server, dependencies Dependencies) (*App, error) {
	if err := os.MkdirAll(settings.MediaDirectory, 0o700); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	db, err := database.Open(ctx, settings.Database)
	if err != nil {
		return nil, err
	}
	app, err := assembleApp(ctx, db, settings, dependencies)
	if err != nil {
		database.Close(db)
		return nil, err
	}
	return app, nil
}

func assembleApp(ctx context.Context, db *gorm.DB, settings config.Server, dependencies Dependencies) (*App, error) {
	handlers, err := createHandlers(db, settings, dependencies)
	if err != nil {
		return nil, err
	}
	httpHandler, err := handlers.Register(dependencies.Router, settings.TrustedProxies)
	if err != nil {
		return nil, err
	}
	connection, err := database.ParseURL(settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	listener, err := realtime.StartListening(ctx, connection, handlers.Hub, dependencies.Logger)
	if err != nil {
		return nil, err
	}
	return &App{httpHandler: httpHandler, handlers: handlers, notificationListener: listener}, nil
}

func createHandlers(db *gorm.DB, settings config.Server, dependencies Dependencies) (*httpapi.Handlers, error) {
	validator, err := schema.LoadValidator()
	if err != nil {
		return nil, err
	}
	passwords, err := account.NewPasswordHasher(dependencies.BcryptCost)
	if err != nil {
		return nil, err
	}
	now, logger := dependencies.Now, dependencies.Logger
	limiter := &ratelimit.Limiter{DB: db, Now: now, Multiplier: dependencies.RateLimitMultiplier}
	outbox := &mail.Outbox{DB: db, Now: now, Sender: dependencies.MailSender, Logger: logger, OrderDailyLimit: settings.OrderMailDailyLimit}
	return &httpapi.Handlers{
		DB:        db,
		Logger:    logger,
		Validator: validator,
		Accounts:  &account.Service{DB: db, Now: now, Secret: []byte(settings.JWTSecret), Passwords: passwords, Limiter: limiter, Outbox: outbox},
		Records:   &records.Store{DB: db, Now: now, Validator: validator},
		Media:     &media.Store{DB: db, Directory: settings.MediaDirectory, QuotaBytes: settings.MediaQuotaBytes},
		Outbox:    outbox,
		Hub:       realtime.NewHub(),
	}, nil
}

// ListJobs returns the recurring work that Serve schedules.
func (a *App) ListJobs() []jobs.Job {
	const purgeInterval = 10 * time.Minute
	return []jobs.Job{
		{Name: "deliver mail", Interval: time.Second, Run: a.handlers.Outbox.DeliverDue},
		{Name: "purge sessions and codes", Interval: purgeInterval, Run: a.handlers.Accounts.PurgeExpired},
		{Name: "purge rate limits", Interval: purgeInterval, Run: a.handlers.Accounts.Limiter.PurgeExpired},
		{Name: "purge order keys", Interval: purgeInterval, Run: a.handlers.Outbox.PurgeOrderKeys},
		{Name: "remove files of deleted accounts", Interval: purgeInterval, Run: a.handlers.Media.RemoveDeletedAccounts},
	}
}
