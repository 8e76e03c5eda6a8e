package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"marguerite/server/internal/mail"
	"marguerite/server/internal/media"
	"marguerite/server/internal/realtime"
	"marguerite/server/internal/records"
)

// DeleteAccount removes every row of the account, closes its sockets and mails a notice. It also
// schedules the removal of the account's files, which media.Store.RemoveDeletedAccounts carries out.
func (s *Service) DeleteAccount(ctx context.Context, accountID uuid.UUID, password string) error {
	account, err := s.checkPassword(ctx, accountID, password)
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockPassword(tx, account, errWrongPassword); err != nil {
			return err
		}
		if err := tx.Delete(&account).Error; err != nil {
			return fmt.Errorf("delete account: %w", err)
		}
		if err := records.DeleteAll(tx, accountID); err != nil {
			return err
		}
		if err := media.ScheduleRemoval(tx, accountID); err != nil {
			return err
		}
		if err := realtime.Publish(tx, realtime.SessionsRevoked, accountID); err != nil {
			return err
		}
		return s.Outbox.EnqueueNotice(tx, mail.Recipient{Email: account.Email, Language: account.Language}, mail.AccountDeleted)
	})
}
