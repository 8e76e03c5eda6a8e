// Package realtime tells connected devices that their account changed, across replicas.
package realtime

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Event names a PostgreSQL notification channel, whose payload is an account id.
type Event string

const (
	// RecordsChanged makes the account's sockets send "changed".
	RecordsChanged Event = "records_changed"
	// SessionsRevoked makes the account's sockets check their sessions.
	SessionsRevoked Event = "sessions_revoked"
)

// Publish sends event to every replica. Inside a transaction, it is sent at the commit.
func Publish(db *gorm.DB, event Event, accountID uuid.UUID) error {
	if err := db.Exec("SELECT pg_notify(?, ?)", string(event), accountID.String()).Error; err != nil {
		return fmt.Errorf("publish %s: %w", event, err)
	}
	return nil
}
