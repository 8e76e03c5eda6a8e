package account

import (
	"context"
	"time"

	"gorm.io/gorm"

	"marguerite/server/api"
	"marguerite/server/internal/mail"
)

// resetRequestDuration is far longer than queuing a code takes, so the response time does not
// reveal whether one was queued.
const resetRequestDuration = 300 * time.Millisecond

// RequestPasswordReset mails a code if email has an account, and returns the same result if not.
func (s *Service) RequestPasswordReset(ctx context.Context, email, client string) error {
	email = normalizeEmail(email)
	if err := s.limitCodeRequest(ctx, mail.PasswordReset, email, client); err != nil {
		return err
	}
	minimumDuration := time.After(resetRequestDuration)
	err := s.sendResetCode(ctx, email)
	<-minimumDuration
	return err
}

// ConfirmPasswordReset sets a new password, revokes every session of the account and opens a new one.
func (s *Service) ConfirmPasswordReset(ctx context.Context, request api.ConfirmPasswordResetRequest, client string) (grant Grant, err error) {
	issued, err := s.checkCode(ctx, mail.PasswordReset, normalizeEmail(request.Email), request.Code, client)
	if err != nil {
		return grant, err
	}
	passwordHash, err := s.Passwords.hashPassword(request.NewPassword)
	if err != nil {
		return grant, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		account, err := redeemCode(tx, issued)
		if err != nil {
			return err
		}
		grant, err = s.replacePassword(tx, account, passwordHash)
		return err
	})
	return grant, err
}

func (s *Service) sendResetCode(ctx context.Context, email string) error {
	account, isFound, err := s.findByEmail(ctx, email)
	if err != nil || !isFound {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return s.sendCode(tx, account, mail.PasswordReset)
	})
}
