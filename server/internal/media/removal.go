package media

import (
	"context"
	"errors"
	"fmt"
	"os"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ScheduleRemoval records, in the transaction that deletes an account, that its files must be
// removed. They are then removed even if the server stops right after the commit.
func ScheduleRemoval(tx *gorm.DB, accountID uuid.UUID) error {
	return tx.Exec("INSERT INTO media_deletions (account_id) VALUES (?)", accountID).Error
}

// RemoveDeletedAccounts carries out the scheduled removals. Replicas can run it concurrently.
func (s *Store) RemoveDeletedAccounts(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	var accountIDs []uuid.UUID
	if err := db.Table("media_deletions").Pluck("account_id", &accountIDs).Error; err != nil {
		return fmt.Errorf("list media deletions: %w", err)
	}
	var failures []error
	for _, accountID := range accountIDs {
		err := os.RemoveAll(s.getAccountDirectory(accountID))
		if err == nil {
			err = db.Exec("DELETE FROM media_deletions WHERE account_id = ?", accountID).Error
		}
		failures = append(failures, err)
	}
	return errors.Join(failures...)
}
