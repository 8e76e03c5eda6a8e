package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"marguerite/server/api"
	"marguerite/server/internal/apperror"
	"marguerite/server/internal/mail"
	"marguerite/server/internal/realtime"
)

var errWrongPassword = apperror.New(api.ErrorCodeWrongPassword, "password does not match the account")

// ChangePassword revokes every session of the account and opens a new one.
func (s *Service) ChangePassword(ctx context.Context, accountID uuid.UUID, request api.ChangePasswordRequest) (grant Grant, err error) {
	account, err := s.checkPassword(ctx, accountID, request.CurrentPassword)
	if err != nil {
		return grant, err
	}
	passwordHash, err := s.Passwords.hashPassword(request.NewPassword)
	if err != nil {
		return grant, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockPassword(tx, account, errWrongPassword); err != nil {
			return err
		}
		grant, err = s.replacePassword(tx, account, passwordHash)
		return err
	})
	return grant, err
}

// checkPassword returns the account if password is its current one.
func (s *Service) checkPassword(ctx context.Context, accountID uuid.UUID, password string) (Account, error) {
	if err := s.Limiter.Enforce(ctx, passwordChecksPerAccount, accountID.String()); err != nil {
		return Account{}, err
	}
	account, err := s.GetAccount(ctx, accountID)
	if err != nil {
		return Account{}, err
	}
	if !s.Passwords.isMatch(account.PasswordHash, password) {
		return Account{}, errWrongPassword
	}
	return account, nil
}

// replacePassword expects tx to hold the lock on the account's row.
func (s *Service) replacePassword(tx *gorm.DB, account Account, passwordHash string) (Grant, error) {
	if err := tx.Model(&account).Update("password_hash", passwordHash).Error; err != nil {
		return Grant{}, fmt.Errorf("update password: %w", err)
	}
	if err := tx.Delete(&Session{}, "account_id = ?", account.ID).Error; err != nil {
		return Grant{}, fmt.Errorf("delete sessions: %w", err)
	}
	if err := deleteCode(tx, account.ID, mail.PasswordReset); err != nil {
		return Grant{}, err
	}
	if err := realtime.Publish(tx, realtime.SessionsRevoked, account.ID); err != nil {
		return Grant{}, err
	}
	if err := s.Outbox.EnqueueNotice(tx, account.getRecipient(), mail.PasswordChanged); err != nil {
		return Grant{}, err
	}
	return s.createSession(tx, account)
}

// lockPassword locks the account's row, and returns errChanged if the password was replaced after
// account was read. The slow bcrypt comparison runs before the transaction, which leaves that gap.
func lockPassword(tx *gorm.DB, account Account, errChanged error) error {
	result := tx.Exec("SELECT FROM accounts WHERE id = ? AND password_hash = ? FOR NO KEY UPDATE", account.ID, account.PasswordHash)
	if result.Error != nil {
		return fmt.Errorf("lock password: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return errChanged
	}
	return nil
}
