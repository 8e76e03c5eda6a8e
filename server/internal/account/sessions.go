package account

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"marguerite/server/internal/apperror"
	"marguerite/server/internal/realtime"
)

// A session expires only after a long time without use, so a phone in daily use stays signed in.
// The expiry is in the session's row and not in its token, which therefore never needs replacing.
const (
	sessionIdleLifetime    = 180 * 24 * time.Hour
	sessionRenewalInterval = 24 * time.Hour
)

// Session is a row of the sessions table.
type Session struct {
	ID        uuid.UUID
	AccountID uuid.UUID
	ExpiresAt time.Time
}

// Grant is the token of a new session, with its account.
type Grant struct {
	Token   string
	Account Account
}

// Authenticate returns the session that token names, and renews it. It fails with unauthorized only
// when the token is invalid or its session has ended, never because the database is unavailable.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return Session{}, apperror.ErrUnauthorized
	}
	session, err := s.GetSession(ctx, sessionID)
	if err != nil {
		return Session{}, err
	}
	renewedExpiry := s.Now().Add(sessionIdleLifetime)
	if renewedExpiry.Sub(session.ExpiresAt) < sessionRenewalInterval {
		return session, nil
	}
	return session, s.DB.WithContext(ctx).Model(&session).Update("expires_at", renewedExpiry).Error
}

// GetSession fails with unauthorized when the session is revoked or expired.
func (s *Service) GetSession(ctx context.Context, sessionID uuid.UUID) (Session, error) {
	// Every request runs this query, so it skips GORM's query builder and reflection.
	const query = "SELECT account_id, expires_at FROM sessions WHERE id = ? AND expires_at > ?"
	session := Session{ID: sessionID}
	err := s.DB.WithContext(ctx).Raw(query, sessionID, s.Now()).Row().Scan(&session.AccountID, &session.ExpiresAt)
	if errors.Is(err, sql.ErrNoRows) {
		return session, apperror.ErrUnauthorized
	}
	return session, err
}

// SignOut revokes session and closes its sockets.
func (s *Service) SignOut(ctx context.Context, session Session) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&session).Error; err != nil {
			return fmt.Errorf("delete session: %w", err)
		}
		return realtime.Publish(tx, realtime.SessionsRevoked, session.AccountID)
	})
}

// PurgeExpired deletes the expired sessions and codes of every account.
func (s *Service) PurgeExpired(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Now()
	return errors.Join(
		db.Exec("DELETE FROM sessions WHERE expires_at <= ?", now).Error,
		db.Exec("DELETE FROM account_codes WHERE expires_at <= ?", now).Error,
	)
}

func (s *Service) createSession(tx *gorm.DB, account Account) (Grant, error) {
	now := s.Now()
	session := Session{ID: uuid.New(), AccountID: account.ID, ExpiresAt: now.Add(sessionIdleLifetime)}
	if err := tx.Create(&session).Error; err != nil {
		return Grant{}, fmt.Errorf("create session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), Subject: account.ID.String(), IssuedAt: jwt.NewNumericDate(now)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.Secret)
	return Grant{Token: token, Account: account}, err
}

func (s *Service) parseToken(token string) (sessionID uuid.UUID, err error) {
	var claims jwt.RegisteredClaims
	getSecret := func(*jwt.Token) (any, error) { return s.Secret, nil }
	methods := jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()})
	if _, err := jwt.ParseWithClaims(token, &claims, getSecret, methods); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
