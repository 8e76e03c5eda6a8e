// Package ratelimit counts attempts in PostgreSQL, so that a limit holds across replicas.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"time"

	"gorm.io/gorm"

	"marguerite/server/api"
	"marguerite/server/internal/apperror"
)

// Rule allows Limit attempts for each subject in a Window that starts at the first attempt.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Limiter enforces rules.
type Limiter struct {
	DB  *gorm.DB
	Now func() time.Time
	// Multiplier scales the limit of every rule. It is 1 in production.
	Multiplier int
}

const countAttemptSQL = `
INSERT INTO rate_limits AS stored (key, attempt_count, expires_at) VALUES (@key, 1, @expiresAt)
ON CONFLICT (key) DO UPDATE SET
    attempt_count = CASE WHEN stored.expires_at > @now THEN stored.attempt_count + 1 ELSE 1 END,
    expires_at = CASE WHEN stored.expires_at > @now THEN stored.expires_at ELSE excluded.expires_at END
RETURNING attempt_count, expires_at`

// CountAttempt records an attempt by subject and returns the number of attempts in the window.
// It fails with rate_limited above the rule's limit. A refused attempt does not extend the window.
func (l *Limiter) CountAttempt(ctx context.Context, rule Rule, subject string) (int, error) {
	now := l.Now()
	var window struct {
		AttemptCount int
		ExpiresAt    time.Time
	}
	arguments := map[string]any{"key": deriveKey(rule, subject), "now": now, "expiresAt": now.Add(rule.Window)}
	if err := l.DB.WithContext(ctx).Raw(countAttemptSQL, arguments).Scan(&window).Error; err != nil {
		return 0, fmt.Errorf("count attempt for rule %s: %w", rule.Name, err)
	}
	if window.AttemptCount > rule.Limit*l.Multiplier {
		refusal := apperror.New(api.ErrorCodeRateLimited, "more than %d attempts in %s", rule.Limit*l.Multiplier, rule.Window)
		refusal.RetryAfter = window.ExpiresAt.Sub(now)
		return window.AttemptCount, refusal
	}
	return window.AttemptCount, nil
}

// Enforce is CountAttempt for callers that do not need the count.
func (l *Limiter) Enforce(ctx context.Context, rule Rule, subject string) error {
	_, err := l.CountAttempt(ctx, rule, subject)
	return err
}

// Reset forgets the attempts of subject.
func (l *Limiter) Reset(ctx context.Context, rule Rule, subject string) error {
	return l.DB.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE key = ?", deriveKey(rule, subject)).Error
}

// PurgeExpired deletes the windows that have ended.
func (l *Limiter) PurgeExpired(ctx context.Context) error {
	return l.DB.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE expires_at <= ?", l.Now()).Error
}

func deriveKey(rule Rule, subject string) string {
	digest := sha256.Sum256([]byte(rule.Name + "\n" + subject))
	return hex.EncodeToString(digest[:])
}
