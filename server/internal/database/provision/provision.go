// Package provision creates and drops whole databases, for the dev entry and the tests.
package provision

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"marguerite/server/internal/database"
)

// CreateIfMissing creates the database that databaseURL names, unless it exists.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	settings, err := database.ParseURL(databaseURL)
	if err != nil {
		return err
	}
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err == nil {
		return connection.Close(ctx)
	}
	if !hasErrorCode(err, pgerrcode.InvalidCatalogName) {
		return err
	}
	err = executeStatement(ctx, databaseURL, "CREATE DATABASE %s")
	isCreatedByAnotherProcess := hasErrorCode(err, pgerrcode.DuplicateDatabase) || hasErrorCode(err, pgerrcode.UniqueViolation)
	if isCreatedByAnotherProcess {
		return nil
	}
	return err
}

// Drop disconnects the clients of the database that databaseURL names, and drops it.
func Drop(ctx context.Context, databaseURL string) error {
	return executeStatement(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// executeStatement runs format, with the database's quoted name, on the maintenance database.
func executeStatement(ctx context.Context, databaseURL, format string) error {
	settings, err := database.ParseURL(databaseURL)
	if err != nil {
		return err
	}
	statement := fmt.Sprintf(format, pgx.Identifier{settings.Database}.Sanitize())
	settings.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}

func hasErrorCode(err error, code string) bool {
	serverError, isServerError := errors.AsType[*pgconn.PgError](err)
	return isServerError && serverError.Code == code
}
