// Package account manages accounts, their sessions and the codes mailed to them.
package account

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"marguerite/server/api"
	"marguerite/server/internal/apperror"
	"marguerite/server/internal/mail"
	"marguerite/server/internal/ratelimit"
)

// Account is a row of the accounts table.
type Account struct {
	ID              uuid.UUID
	Email           string
	PasswordHash    string
	Language        api.Language
	IsEmailVerified bool
	CreatedAt       time.Time
}

// Service implements the account routes.
type Service struct {
	DB        *gorm.DB
	Now       func() time.Time
	Secret    []byte
	Passwords *PasswordHasher
	Limiter   *ratelimit.Limiter
	Outbox    *mail.Outbox
}

// GetAccount fails with unauthorized when the account no longer exists.
func (s *Service) GetAccount(ctx context.Context, accountID uuid.UUID) (Account, error) {
	var account Account
	err := s.DB.WithContext(ctx).Take(&account, "id = ?", accountID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return account, apperror.ErrUnauthorized
	}
	return account, err
}

// SetLanguage sets the language of the account's mail.
func (s *Service) SetLanguage(ctx context.Context, accountID uuid.UUID, language api.Language) (Account, error) {
	if err := s.DB.WithContext(ctx).Model(&Account{ID: accountID}).Update("language", language).Error; err != nil {
		return Account{}, fmt.Errorf("set language: %w", err)
	}
	return s.GetAccount(ctx, accountID)
}

func (s *Service) findByEmail(ctx context.Context, email string) (account Account, isFound bool, err error) {
	result := s.DB.WithContext(ctx).Limit(1).Find(&account, "email = ?", email)
	return account, result.RowsAffected == 1, result.Error
}

func (a Account) getRecipient() mail.Recipient {
	return mail.Recipient{AccountID: &a.ID, Email: a.Email, Language: a.Language}
}

func normalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}
