package main

import (
	"cmp"
	"fmt"
	"maps"
	"net/url"
	"os"
	"path/filepath"

	"marguerite/server/internal/config"
	"marguerite/server/internal/database"
)

const (
	defaultDatabaseURL = "postgres://localhost:5432/marguerite_dev"
	// defaultSecret is fixed so that sessions survive a restart.
	defaultSecret = "development-only-signing-key-of-marguerite" //nolint:gosec // The release entry has no default.
)

// loadSettings gives every required variable a default.
func loadSettings(environment map[string]string) (config.Server, error) {
	environment = maps.Clone(environment)
	setDefault := func(name, value string) { environment[name] = cmp.Or(environment[name], value) }
	setDefault("DATABASE_URL", defaultDatabaseURL)
	setDefault("JWT_SECRET", defaultSecret)
	setDefault("LOG_LEVEL", "warn")
	if environment["MEDIA_DIRECTORY"] == "" {
		mediaDirectory, err := getDefaultMediaDirectory(environment["DATABASE_URL"])
		if err != nil {
			return config.Server{}, err
		}
		environment["MEDIA_DIRECTORY"] = mediaDirectory
	}
	return config.Load[config.Server](environment)
}

// getDefaultMediaDirectory returns a directory for each database, outside the repository.
func getDefaultMediaDirectory(databaseURL string) (string, error) {
	connection, err := database.ParseURL(databaseURL)
	if err != nil {
		return "", err
	}
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return "", fmt.Errorf("set MEDIA_DIRECTORY: %w", err)
	}
	return filepath.Join(cacheDirectory, "marguerite", "media-"+url.PathEscape(connection.Database)), nil
}
