package realtime

import (
	"context"
	"fmt"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"marguerite/server/api"
	"marguerite/server/internal/apperror"
)

// MaxAccountSockets limits an account on one replica. It allows for the sockets that phones leave
// behind when their network changes, which last until pongTimeout.
const MaxAccountSockets = 50

var errTooManySockets = &apperror.Error{
	Code:       api.ErrorCodeRateLimited,
	Message:    fmt.Sprintf("an account can open at most %d sockets", MaxAccountSockets),
	RetryAfter: pongTimeout,
}

// Hub holds the sockets of this replica.
type Hub struct {
	lifetime context.Context
	stop     context.CancelFunc
	running  sync.WaitGroup

	mutex            sync.Mutex
	socketsByAccount map[uuid.UUID]map[*socket]struct{}
}

// NewHub returns a hub with no sockets.
func NewHub() *Hub {
	lifetime, stop := context.WithCancel(context.Background())
	return &Hub{lifetime: lifetime, stop: stop, socketsByAccount: map[uuid.UUID]map[*socket]struct{}{}}
}

// Attach serves the connection that upgrade returns, in the background, until the peer leaves, the
// hub closes or checkSession fails with unauthorized. It subscribes before it calls upgrade, so the
// peer misses no event that follows the handshake. upgrade reports its own failure to the peer.
// Attach fails with rate_limited, without calling upgrade, when the account has MaxAccountSockets.
func (h *Hub) Attach(accountID uuid.UUID, upgrade func() (*websocket.Conn, error), checkSession func(context.Context) error) error {
	socket := newSocket(checkSession)
	if err := h.subscribe(accountID, socket); err != nil {
		return err
	}
	connection, err := upgrade()
	if err != nil {
		h.unsubscribe(accountID, socket)
		return nil //nolint:nilerr // upgrade has answered the request.
	}
	// The session may have been revoked between its authentication and the subscription.
	socket.signal(SessionsRevoked)
	go func() {
		defer h.unsubscribe(accountID, socket)
		socket.serve(h.lifetime, connection)
	}()
	return nil
}

// Close closes every socket and waits for them. Call it after the HTTP server has shut down.
func (h *Hub) Close() {
	h.stop()
	h.running.Wait()
}

func (h *Hub) subscribe(accountID uuid.UUID, subscriber *socket) error {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if len(h.socketsByAccount[accountID]) >= MaxAccountSockets {
		return errTooManySockets
	}
	h.running.Add(1)
	if h.socketsByAccount[accountID] == nil {
		h.socketsByAccount[accountID] = map[*socket]struct{}{}
	}
	h.socketsByAccount[accountID][subscriber] = struct{}{}
	return nil
}

func (h *Hub) unsubscribe(accountID uuid.UUID, subscriber *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.running.Done()
	delete(h.socketsByAccount[accountID], subscriber)
	if len(h.socketsByAccount[accountID]) == 0 {
		delete(h.socketsByAccount, accountID)
	}
}

func (h *Hub) signalAccount(event Event, accountID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for socket := range h.socketsByAccount[accountID] {
		socket.signal(event)
	}
}

func (h *Hub) signalAll(event Event) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, sockets := range h.socketsByAccount {
		for socket := range sockets {
			socket.signal(event)
		}
	}
}
