package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"marguerite/server/api"
	"marguerite/server/internal/apperror"
	"marguerite/server/internal/mail"
)

// RequestEmailVerification mails a code, unless the address is already verified.
func (s *Service) RequestEmailVerification(ctx context.Context, accountID uuid.UUID, client string) error {
	account, err := s.GetAccount(ctx, accountID)
	if err != nil || account.IsEmailVerified {
		return err
	}
	if err := s.limitCodeRequest(ctx, mail.EmailVerification, account.Email, client); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return s.sendCode(tx, account, mail.EmailVerification)
	})
}

// ConfirmEmailVerification verifies the address. It succeeds for an address that is already
// verified, so that a request whose reply was lost can be repeated.
func (s *Service) ConfirmEmailVerification(ctx context.Context, accountID uuid.UUID, code, client string) (Account, error) {
	account, err := s.GetAccount(ctx, accountID)
	if err != nil || account.IsEmailVerified {
		return account, err
	}
	issued, err := s.checkCode(ctx, mail.EmailVerification, account.Email, code, client)
	if err != nil {
		return account, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		account, err = redeemCode(tx, issued)
		return err
	})
	return account, err
}

// GetVerifiedEmail returns the account's address, or fails with email_not_verified.
func (s *Service) GetVerifiedEmail(ctx context.Context, accountID uuid.UUID) (string, error) {
	account, err := s.GetAccount(ctx, accountID)
	if err != nil {
		return "", err
	}
	if !account.IsEmailVerified {
		return "", apperror.New(api.ErrorCodeEmailNotVerified, "the account's email is not verified")
	}
	return account.Email, nil
}
