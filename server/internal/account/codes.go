package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/binary"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"marguerite/server/api"
	"marguerite/server/internal/apperror"
	"marguerite/server/internal/mail"
)

// The mail templates state this lifetime.
const codeLifetime = time.Hour

var errInvalidCode = apperror.New(api.ErrorCodeInvalidCode, "code is wrong, used or expired")

// An unexpired code is kept, so that a stranger's request cannot cancel the one being typed.
const issueCodeSQL = `
INSERT INTO account_codes AS stored (account_id, purpose, nonce, expires_at)
VALUES (@accountID, @purpose, @nonce, @expiresAt)
ON CONFLICT (account_id, purpose) DO UPDATE SET
    nonce = CASE WHEN stored.expires_at > @now THEN stored.nonce ELSE excluded.nonce END,
    expires_at = excluded.expires_at
RETURNING nonce`

const findCodeSQL = `
SELECT account_id, nonce FROM account_codes JOIN accounts ON accounts.id = account_id
WHERE email = ? AND purpose = ? AND expires_at > ?`

// issuedCode identifies a row of account_codes. A code's purpose is the template that carries it.
type issuedCode struct {
	AccountID uuid.UUID
	Nonce     string
}

func (s *Service) sendCode(tx *gorm.DB, account Account, purpose mail.Template) error {
	now := s.Now()
	arguments := map[string]any{
		"accountID": account.ID,
		"purpose":   string(purpose),
		"nonce":     rand.Text(),
		"now":       now,
		"expiresAt": now.Add(codeLifetime),
	}
	var nonce string
	if err := tx.Raw(issueCodeSQL, arguments).Scan(&nonce).Error; err != nil {
		return fmt.Errorf("issue code: %w", err)
	}
	return s.Outbox.EnqueueCode(tx, account.getRecipient(), purpose, s.deriveCode(nonce), codeLifetime)
}

// checkCode runs the same statements whether or not email has an account.
func (s *Service) checkCode(ctx context.Context, purpose mail.Template, email, code, client string) (issuedCode, error) {
	var issued issuedCode
	if err := s.limitCodeAttempt(ctx, purpose, email, client); err != nil {
		return issued, err
	}
	result := s.DB.WithContext(ctx).Raw(findCodeSQL, email, string(purpose), s.Now()).Scan(&issued)
	if result.Error != nil {
		return issued, fmt.Errorf("find code: %w", result.Error)
	}
	if !hmac.Equal([]byte(s.deriveCode(issued.Nonce)), []byte(code)) || result.RowsAffected == 0 {
		return issued, errInvalidCode
	}
	return issued, nil
}

// redeemCode marks the address as verified, since the code was read there, which also locks the
// account's row. It fails if a concurrent request redeemed the code first.
func redeemCode(tx *gorm.DB, issued issuedCode) (Account, error) {
	var account Account
	if err := tx.Raw("UPDATE accounts SET is_email_verified = true WHERE id = ? RETURNING *", issued.AccountID).Scan(&account).Error; err != nil {
		return account, fmt.Errorf("verify email: %w", err)
	}
	result := tx.Exec("DELETE FROM account_codes WHERE account_id = ? AND nonce = ?", issued.AccountID, issued.Nonce)
	if result.Error != nil {
		return account, fmt.Errorf("redeem code: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return account, errInvalidCode
	}
	return account, nil
}

func deleteCode(tx *gorm.DB, accountID uuid.UUID, purpose mail.Template) error {
	return tx.Exec("DELETE FROM account_codes WHERE account_id = ? AND purpose = ?", accountID, string(purpose)).Error
}

// deriveCode returns eight decimal digits.
func (s *Service) deriveCode(nonce string) string {
	digest := hmac.New(sha256.New, s.Secret)
	digest.Write([]byte("code " + nonce))
	return fmt.Sprintf("%08d", binary.BigEndian.Uint64(digest.Sum(nil))%100_000_000)
}
