package mail

import (
	"cmp"
	"context"
	"fmt"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"marguerite/server/api"
	"marguerite/server/internal/apperror"
	"marguerite/server/internal/database"
)

const (
	orderLimitWindow = 24 * time.Hour
	orderKeyLifetime = 30 * 24 * time.Hour
)

type orderMail struct {
	AccountID uuid.UUID
	ID        uuid.UUID
	CreatedAt time.Time
}

// EnqueueOrder queues an order to a supplier, once for each order.ID. Replies go to replyTo, which
// the caller has verified.
func (o *Outbox) EnqueueOrder(ctx context.Context, accountID uuid.UUID, replyTo string, order api.OrderMailRequest) error {
	shopName := cmp.Or(collapseToLine(order.ShopName), replyTo)
	message := Message{
		Recipient:  strings.TrimSpace(order.To),
		ReplyTo:    replyTo,
		SenderName: shopName + " via " + productName,
		Subject:    collapseToLine(order.Subject),
		Body:       order.Text,
	}
	return o.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockAccount(tx, accountID); err != nil {
			return err
		}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&orderMail{AccountID: accountID, ID: order.ID, CreatedAt: o.Now()})
		if isRepeated := result.RowsAffected == 0; result.Error != nil || isRepeated {
			return result.Error
		}
		if err := o.checkOrderLimit(tx, accountID); err != nil {
			return err
		}
		return o.enqueueMessage(tx, &accountID, message, messageLifetime)
	})
}

// PurgeOrderKeys deletes the idempotency keys that no device will repeat.
func (o *Outbox) PurgeOrderKeys(ctx context.Context) error {
	return o.DB.WithContext(ctx).Delete(&orderMail{}, "created_at <= ?", o.Now().Add(-orderKeyLifetime)).Error
}

func (o *Outbox) checkOrderLimit(tx *gorm.DB, accountID uuid.UUID) error {
	var orderCount int64
	recent := tx.Model(&orderMail{}).Where("account_id = ? AND created_at > ?", accountID, o.Now().Add(-orderLimitWindow))
	if err := recent.Count(&orderCount).Error; err != nil {
		return fmt.Errorf("count order mails: %w", err)
	}
	if orderCount > o.OrderDailyLimit {
		return apperror.New(api.ErrorCodeMailLimitReached, "an account sends at most %d orders in 24 hours", o.OrderDailyLimit)
	}
	return nil
}

// collapseToLine replaces each run of spaces and control characters with one space.
func collapseToLine(text string) string {
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) }
	return strings.Join(strings.FieldsFunc(text, isSeparator), " ")
}
