package config_test

import (
	"errors"
	"maps"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marguerite/server/internal/config"
)

func createEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":    "postgres://localhost/marguerite",
		"JWT_SECRET":      strings.Repeat("0123456789abcdef", 2),
		"MEDIA_DIRECTORY": "/var/lib/marguerite",
		"SMTP_HOST":       "smtp.example.com",
		"MAIL_FROM":       "mail@example.com",
	}
}

func loadAll(environment map[string]string) error {
	_, serverErr := config.Load[config.Server](environment)
	_, smtpErr := config.Load[config.SMTP](environment)
	return errors.Join(serverErr, smtpErr)
}

func TestNoProxyIsTrustedByDefault(t *testing.T) {
	settings, err := config.Load[config.Server](createEnvironment())

	require.NoError(t, err)
	assert.Empty(t, settings.TrustedProxies)
}

func TestMailIsEncryptedByDefault(t *testing.T) {
	settings, err := config.Load[config.SMTP](createEnvironment())

	require.NoError(t, err)
	assert.Equal(t, config.SecurityStartTLS, settings.Security)
}

func TestMissingVariableIsNamed(t *testing.T) {
	for name := range createEnvironment() {
		environment := createEnvironment()
		delete(environment, name)

		assert.ErrorContains(t, loadAll(environment), name)
	}
}

func TestInvalidVariableIsNamed(t *testing.T) {
	cases := []struct{ name, value string }{
		{"JWT_SECRET", "0123456789abcdef"},
		{"JWT_SECRET", strings.Repeat("secret", 10)},
		{"DATABASE_MAX_CONNECTIONS", "1"},
		{"DATABASE_MAX_CONNECTIONS", "ten"},
		{"MEDIA_QUOTA_BYTES", "-1"},
		{"ORDER_MAIL_DAILY_LIMIT", "-1"},
		{"LOG_LEVEL", "verbose"},
		{"MAIL_FROM", "Marguerite <mail@example.com>"},
		{"SMTP_PORT", "70000"},
		{"SMTP_SECURITY", "ssl"},
		{"SMTP_USERNAME", "marguerite"},
	}
	for _, invalid := range cases {
		environment := createEnvironment()
		environment[invalid.name] = invalid.value

		assert.ErrorContains(t, loadAll(environment), invalid.name)
	}
}

func TestRelayPasswordRequiresEncryption(t *testing.T) {
	environment := createEnvironment()
	maps.Copy(environment, map[string]string{"SMTP_USERNAME": "marguerite", "SMTP_PASSWORD": "password", "SMTP_SECURITY": "none"})

	assert.ErrorContains(t, loadAll(environment), "SMTP_SECURITY")
}
