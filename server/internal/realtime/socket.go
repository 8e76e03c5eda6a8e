package realtime

import (
	"context"
	"time"

	"github.com/gorilla/websocket"

	"marguerite/server/api"
	"marguerite/server/internal/apperror"
)

const (
	// CloseSessionEnded is the close code of a socket whose session was revoked.
	CloseSessionEnded = 4401

	pingInterval        = 25 * time.Second
	pongTimeout         = 60 * time.Second
	writeTimeout        = 10 * time.Second
	sessionCheckTimeout = 10 * time.Second
	maxIncomingBytes    = 512
)

type socket struct {
	checkSession func(context.Context) error
	// Each channel holds one pending signal, so a burst becomes one message and a slow peer blocks nobody.
	recordsChanged  chan struct{}
	sessionsRevoked chan struct{}
}

func newSocket(checkSession func(context.Context) error) *socket {
	return &socket{
		checkSession:    checkSession,
		recordsChanged:  make(chan struct{}, 1),
		sessionsRevoked: make(chan struct{}, 1),
	}
}

func (s *socket) signal(event Event) {
	pending := s.recordsChanged
	if event == SessionsRevoked {
		pending = s.sessionsRevoked
	}
	select {
	case pending <- struct{}{}:
	default:
	}
}

// serve is the connection's only writer.
func (s *socket) serve(ctx context.Context, connection *websocket.Conn) {
	defer connection.Close()
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		discardMessages(connection)
	}()
	pings := time.NewTicker(pingInterval)
	defer pings.Stop()

	for isOpen := true; isOpen; {
		select {
		case <-s.recordsChanged:
			isOpen = writeMessage(connection, websocket.TextMessage, []byte("changed")) == nil
		case <-pings.C:
			isOpen = writeMessage(connection, websocket.PingMessage, nil) == nil
		case <-s.sessionsRevoked:
			isOpen = s.closeIfSessionEnded(ctx, connection)
		case <-ctx.Done():
			writeClose(connection, websocket.CloseGoingAway)
			return
		case <-disconnected:
			return
		}
	}
}

// closeIfSessionEnded also closes when the session cannot be checked, with a code that makes the
// device reconnect instead of signing out.
func (s *socket) closeIfSessionEnded(ctx context.Context, connection *websocket.Conn) (isOpen bool) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), sessionCheckTimeout)
	defer cancel()
	err := s.checkSession(ctx)
	if apperror.HasCode(err, api.ErrorCodeUnauthorized) {
		writeClose(connection, CloseSessionEnded)
	} else if err != nil {
		writeClose(connection, websocket.CloseTryAgainLater)
	}
	return err == nil
}

// discardMessages handles control frames until the peer disconnects or stops answering pings.
func discardMessages(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetReadLimit(maxIncomingBytes)
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.NextReader()
	}
}

func writeMessage(connection *websocket.Conn, messageType int, payload []byte) error {
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return connection.WriteMessage(messageType, payload)
}

// writeClose ignores a failure, since the caller closes the connection either way.
func writeClose(connection *websocket.Conn, code int) {
	_ = writeMessage(connection, websocket.CloseMessage, websocket.FormatCloseMessage(code, ""))
}
