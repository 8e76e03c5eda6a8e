// Package mail queues messages in the transaction that causes them, and delivers them later.
package mail

import (
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"marguerite/server/api"
)

const (
	productName = "Marguerite"
	// messageLifetime is how long the delivery of a notice or an order is retried.
	messageLifetime = 3 * 24 * time.Hour
)

// Message is a plain-text e-mail.
type Message struct {
	ID         uuid.UUID
	Recipient  string
	ReplyTo    string
	SenderName string
	Subject    string
	Body       string
}

// Recipient is the owner of an account. With a nil AccountID, the message outlives the account.
type Recipient struct {
	AccountID *uuid.UUID
	Email     string
	Language  api.Language
}

// Outbox holds the messages that await delivery.
type Outbox struct {
	DB              *gorm.DB
	Now             func() time.Time
	Sender          Sender
	Logger          *slog.Logger
	OrderDailyLimit int64
}

type outboxMessage struct {
	Message
	AccountID     *uuid.UUID
	AttemptCount  int
	NextAttemptAt time.Time
	ExpiresAt     time.Time
}

// EnqueueNotice queues a template that carries no code.
func (o *Outbox) EnqueueNotice(tx *gorm.DB, recipient Recipient, name Template) error {
	return o.EnqueueCode(tx, recipient, name, "", messageLifetime)
}

// EnqueueCode queues a template that carries code. It is not delivered after lifetime.
func (o *Outbox) EnqueueCode(tx *gorm.DB, recipient Recipient, name Template, code string, lifetime time.Duration) error {
	subject, body, err := renderTemplate(name, recipient.Language, code)
	if err != nil {
		return err
	}
	message := Message{Recipient: recipient.Email, SenderName: productName, Subject: subject, Body: body}
	return o.enqueueMessage(tx, recipient.AccountID, message, lifetime)
}

func (o *Outbox) enqueueMessage(tx *gorm.DB, accountID *uuid.UUID, message Message, lifetime time.Duration) error {
	message.ID = uuid.New()
	if err := tx.Create(o.newRow(accountID, message, lifetime)).Error; err != nil {
		return fmt.Errorf("enqueue message: %w", err)
	}
	return nil
}

func (o *Outbox) newRow(accountID *uuid.UUID, message Message, lifetime time.Duration) *outboxMessage {
	now := o.Now()
	return &outboxMessage{Message: message, AccountID: accountID, NextAttemptAt: now, ExpiresAt: now.Add(lifetime)}
}
