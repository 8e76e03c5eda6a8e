package database

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"marguerite/server/internal/apperror"
)

// LockAccount serializes the transaction tx with the account's other writes, its deletion included.
// It returns apperror.ErrUnauthorized when the account no longer exists.
func LockAccount(tx *gorm.DB, accountID uuid.UUID) error {
	result := tx.Exec("SELECT FROM accounts WHERE id = ? FOR NO KEY UPDATE", accountID)
	if result.Error != nil {
		return fmt.Errorf("lock account: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.ErrUnauthorized
	}
	return nil
}
