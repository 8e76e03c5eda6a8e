package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"marguerite/server/api"
	"marguerite/server/internal/apperror"
	"marguerite/server/internal/mail"
)

var errInvalidCredentials = apperror.New(api.ErrorCodeInvalidCredentials, "email and password do not match an account")

// SignUp creates an account with its first session, and mails it a verification code.
func (s *Service) SignUp(ctx context.Context, request api.SignUpRequest, client string) (grant Grant, err error) {
	if err := s.Limiter.Enforce(ctx, signUpsPerClient, client); err != nil {
		return grant, err
	}
	passwordHash, err := s.Passwords.hashPassword(request.Password)
	if err != nil {
		return grant, err
	}
	account := Account{
		ID:           uuid.New(),
		Email:        normalizeEmail(request.Email),
		PasswordHash: passwordHash,
		Language:     request.Language,
		CreatedAt:    s.Now(),
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&account).Error; err != nil {
			return fmt.Errorf("create account: %w", err)
		}
		if err := s.sendCode(tx, account, mail.EmailVerification); err != nil {
			return err
		}
		grant, err = s.createSession(tx, account)
		return err
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return grant, apperror.New(api.ErrorCodeEmailTaken, "email already has an account")
	}
	return grant, err
}

// SignIn opens a session. An unknown address costs the same work, and gets the same error, as a
// wrong password.
func (s *Service) SignIn(ctx context.Context, request api.SignInRequest, client string) (grant Grant, err error) {
	email := normalizeEmail(request.Email)
	if err := s.limitSignIn(ctx, email, client); err != nil {
		return grant, err
	}
	account, isFound, err := s.findByEmail(ctx, email)
	if err != nil {
		return grant, err
	}
	if isMatch := s.Passwords.isMatch(account.PasswordHash, request.Password); !isMatch || !isFound {
		return grant, errInvalidCredentials
	}
	if err := s.resetSignInLimit(ctx, email, client); err != nil {
		return grant, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockPassword(tx, account, errInvalidCredentials); err != nil {
			return err
		}
		grant, err = s.createSession(tx, account)
		return err
	})
	return grant, err
}
