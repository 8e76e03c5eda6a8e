package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"marguerite/server/api"
)

const (
	firstRetryDelay   = 15 * time.Second
	maxRetryDoublings = 7
)

// ErrRefused marks a failure that a retry cannot repair.
var ErrRefused = errors.New("relay refused the message")

// Sender delivers one message. Its errors are logged, so they must not quote the message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// DeliverDue sends the messages that are due, oldest first. Replicas can run it concurrently.
// A message is sent again if the server stops between sending it and committing.
func (o *Outbox) DeliverDue(ctx context.Context) error {
	for ctx.Err() == nil {
		// A delivery in progress finishes during shutdown, so that it is not repeated.
		err := o.DB.WithContext(context.WithoutCancel(ctx)).Transaction(o.deliverNext)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("deliver mail: %w", err)
		}
	}
	return nil
}

func (o *Outbox) deliverNext(tx *gorm.DB) error {
	var row outboxMessage
	claim := clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}
	if err := tx.Clauses(claim).Order("next_attempt_at").Take(&row, "next_attempt_at <= ?", o.Now()).Error; err != nil {
		return err
	}
	if !row.ExpiresAt.After(o.Now()) {
		o.Logger.Error("mail expired before delivery", "messageId", row.ID, "attemptCount", row.AttemptCount)
		return o.abandonMessage(tx, row)
	}
	err := o.Sender.Send(tx.Statement.Context, row.Message)
	if err == nil {
		return tx.Delete(&row).Error
	}
	if errors.Is(err, ErrRefused) {
		o.Logger.Error("mail refused", "messageId", row.ID, "error", err)
		return o.abandonMessage(tx, row)
	}
	retryDelay := firstRetryDelay << min(row.AttemptCount, maxRetryDoublings)
	o.Logger.Warn("mail delivery failed", "messageId", row.ID, "retryDelay", retryDelay.String(), "error", err)
	return tx.Model(&row).Updates(outboxMessage{AttemptCount: row.AttemptCount + 1, NextAttemptAt: o.Now().Add(retryDelay)}).Error
}

// abandonMessage deletes an undeliverable row, or turns an order into a notice to its sender. The row
// is reused because an insert would lock the account, and deadlock with a deletion that waits for row.
func (o *Outbox) abandonMessage(tx *gorm.DB, row outboxMessage) error {
	if isOrder := row.ReplyTo != ""; !isOrder {
		return tx.Delete(&row).Error
	}
	var language api.Language
	if err := tx.Raw("SELECT language FROM accounts WHERE id = ?", row.AccountID).Row().Scan(&language); err != nil {
		return fmt.Errorf("read the account's language: %w", err)
	}
	subject, body, err := renderTemplate(orderUndelivered, language, row.Message)
	if err != nil {
		return err
	}
	notice := Message{ID: row.ID, Recipient: row.ReplyTo, SenderName: productName, Subject: subject, Body: body}
	return tx.Save(o.newRow(row.AccountID, notice, messageLifetime)).Error
}
