// Package config reads and validates the environment variables listed in docs/configuration.md.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"reflect"
	"slices"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretLength             = 32
	minSecretDistinctCharacters = 10
)

// The values of SMTP_SECURITY.
const (
	SecurityStartTLS = "starttls"
	SecurityTLS      = "tls"
	SecurityNone     = "none"
)

// Database holds the settings of the connection pool.
type Database struct {
	DatabaseURL    string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"10"`
}

// Server holds the settings that the release entry and the dev entry share.
type Server struct {
	Database
	Address             string     `env:"ADDRESS" envDefault:":8080"`
	JWTSecret           string     `env:"JWT_SECRET,notEmpty"`
	TrustedProxies      []string   `env:"TRUSTED_PROXIES"`
	MediaDirectory      string     `env:"MEDIA_DIRECTORY,notEmpty"`
	MediaQuotaBytes     int64      `env:"MEDIA_QUOTA_BYTES" envDefault:"2147483648"`
	OrderMailDailyLimit int64      `env:"ORDER_MAIL_DAILY_LIMIT" envDefault:"30"`
	LogLevel            slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// SMTP holds the settings of the mail relay.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     uint16 `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// Load reads one group of settings from environment and validates it.
func Load[Settings interface{ validate() error }](environment map[string]string) (Settings, error) {
	settings, err := env.ParseAsWithOptions[Settings](env.Options{Environment: environment})
	if parseError, isParseError := errors.AsType[env.ParseError](err); isParseError {
		return settings, fmt.Errorf("%s is invalid: %w", getVariableName[Settings](parseError.Name), parseError.Err)
	}
	if err != nil {
		return settings, fmt.Errorf("read configuration: %w", err)
	}
	return settings, settings.validate()
}

// getVariableName returns the variable behind a field, which is all that env.ParseError names.
func getVariableName[Settings any](fieldName string) string {
	field, _ := reflect.TypeFor[Settings]().FieldByName(fieldName)
	return field.Tag.Get("env")
}

func (d Database) validate() error {
	// Mail delivery holds one connection while it talks to the relay.
	if d.MaxConnections < 2 {
		return fmt.Errorf("DATABASE_MAX_CONNECTIONS must be at least 2, got %d", d.MaxConnections)
	}
	return nil
}

func (s Server) validate() error {
	switch {
	case isWeakSecret(s.JWTSecret):
		return fmt.Errorf("JWT_SECRET must be at least %d random characters: generate it with `openssl rand -hex 32`", minSecretLength)
	case s.MediaQuotaBytes < 0:
		return fmt.Errorf("MEDIA_QUOTA_BYTES must not be negative, got %d", s.MediaQuotaBytes)
	case s.OrderMailDailyLimit < 0:
		return fmt.Errorf("ORDER_MAIL_DAILY_LIMIT must not be negative, got %d", s.OrderMailDailyLimit)
	}
	return s.Database.validate()
}

func (s SMTP) validate() error {
	address, err := mail.ParseAddress(s.From)
	switch {
	case err != nil || address.Address != s.From:
		return fmt.Errorf("MAIL_FROM must be one address with no display name, got %q", s.From)
	case !slices.Contains([]string{SecurityStartTLS, SecurityTLS, SecurityNone}, s.Security):
		return fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, got %q", s.Security)
	case (s.Username == "") != (s.Password == ""):
		return errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together")
	case s.Username != "" && s.Security == SecurityNone:
		return errors.New("SMTP_USERNAME requires SMTP_SECURITY starttls or tls")
	}
	return nil
}

func isWeakSecret(secret string) bool {
	characters := []byte(secret)
	slices.Sort(characters)
	return len(secret) < minSecretLength || len(slices.Compact(characters)) < minSecretDistinctCharacters
}
