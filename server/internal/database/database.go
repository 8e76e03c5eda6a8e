// Package database connects to PostgreSQL and migrates it.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"marguerite/server/internal/config"
	"marguerite/server/migrations"
)

const (
	connectTimeout     = 5 * time.Second
	maxConnectionIdle  = time.Minute
	lockRetrySeconds   = 1
	lockMaxRetryCount  = 600
	transactionMaxIdle = "2min"
)

// ParseURL returns the connection settings for databaseURL, with the server's timeouts.
func ParseURL(databaseURL string) (*pgx.ConnConfig, error) {
	connection, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		// The parser's error can quote the password.
		return nil, errors.New("DATABASE_URL must have the form postgres://user:password@host:5432/database")
	}
	if connection.ConnectTimeout == 0 {
		connection.ConnectTimeout = connectTimeout
	}
	// Releases the row locks of a replica that vanished inside a transaction.
	connection.RuntimeParams["idle_in_transaction_session_timeout"] = transactionMaxIdle
	return connection, nil
}

// Open returns a connection pool on a database whose pending migrations it has applied.
func Open(ctx context.Context, settings config.Database) (*gorm.DB, error) {
	connection, err := ParseURL(settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	pool := stdlib.OpenDB(*connection)
	pool.SetMaxOpenConns(settings.MaxConnections)
	pool.SetMaxIdleConns(settings.MaxConnections)
	pool.SetConnMaxIdleTime(maxConnectionIdle)
	if err := migrate(ctx, pool); err != nil {
		return nil, errors.Join(fmt.Errorf("migrate database: %w", err), pool.Close())
	}
	// Errors are logged by their callers. GORM's own log would contain users' values.
	options := &gorm.Config{Logger: logger.Discard, SkipDefaultTransaction: true, TranslateError: true}
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), options)
	if err != nil {
		return nil, errors.Join(fmt.Errorf("open database: %w", err), pool.Close())
	}
	return db, nil
}

// Close closes the pool that Open returned. Closing fails only for a connection that PostgreSQL has
// already dropped, which is no fault of the shutdown.
func Close(db *gorm.DB) {
	if pool, err := db.DB(); err == nil {
		_ = pool.Close()
	}
}

// migrate holds an advisory lock, so that replicas can start together.
func migrate(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockRetrySeconds, lockMaxRetryCount))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}
