package realtime

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	reconnectDelay = 500 * time.Millisecond
	// probeInterval bounds how long a silently dropped connection goes unnoticed.
	probeInterval = 20 * time.Second
)

// Listener relays PostgreSQL notifications to a hub, on a connection of its own.
type Listener struct {
	settings   *pgx.ConnConfig
	hub        *Hub
	logger     *slog.Logger
	connection *pgx.Conn
}

// StartListening returns a listener that is already subscribed. The caller must call Run.
func StartListening(ctx context.Context, settings *pgx.ConnConfig, hub *Hub, logger *slog.Logger) (*Listener, error) {
	listener := &Listener{settings: settings, hub: hub, logger: logger}
	return listener, listener.connect(ctx)
}

// Run relays notifications until ctx ends, and reconnects whenever the connection fails.
func (l *Listener) Run(ctx context.Context) {
	for {
		err := l.relayNotifications(ctx)
		if ctx.Err() != nil {
			return
		}
		l.logger.Warn("notification connection lost", "error", err)
		if !l.reconnect(ctx) {
			return
		}
		l.logger.Info("notification connection restored")
		// Notifications sent in the meantime are lost, so every socket acts as if it had missed one.
		l.hub.signalAll(SessionsRevoked)
		l.hub.signalAll(RecordsChanged)
	}
}

func (l *Listener) connect(ctx context.Context) error {
	connection, err := pgx.ConnectConfig(ctx, l.settings)
	if err != nil {
		return fmt.Errorf("connect for notifications: %w", err)
	}
	if _, err := connection.Exec(ctx, fmt.Sprintf("LISTEN %s; LISTEN %s", RecordsChanged, SessionsRevoked)); err != nil {
		return errors.Join(fmt.Errorf("listen for notifications: %w", err), connection.Close(ctx))
	}
	l.connection = connection
	return nil
}

func (l *Listener) reconnect(ctx context.Context) (isConnected bool) {
	for {
		select {
		case <-ctx.Done():
			return false
		case <-time.After(reconnectDelay):
			if l.connect(ctx) == nil {
				return true
			}
		}
	}
}

// relayNotifications returns the error that ended the connection, and closes it.
func (l *Listener) relayNotifications(ctx context.Context) error {
	for {
		if err := l.relayNotification(ctx); err != nil {
			return errors.Join(err, l.connection.Close(ctx))
		}
	}
}

func (l *Listener) relayNotification(ctx context.Context) error {
	waitContext, cancel := context.WithTimeout(ctx, probeInterval)
	defer cancel()
	notification, err := l.connection.WaitForNotification(waitContext)
	if pgconn.Timeout(err) {
		return l.probeConnection(ctx)
	}
	if err != nil {
		return err
	}
	accountID, err := uuid.Parse(notification.Payload)
	if err != nil {
		return fmt.Errorf("parse payload of %s: %w", notification.Channel, err)
	}
	l.hub.signalAccount(Event(notification.Channel), accountID)
	return nil
}

func (l *Listener) probeConnection(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, l.settings.ConnectTimeout)
	defer cancel()
	return l.connection.Ping(ctx)
}
