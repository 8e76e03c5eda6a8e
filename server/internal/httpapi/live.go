package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"marguerite/server/api"
	"marguerite/server/internal/apperror"
)

// socketBufferBytes is small because every frame is, and thousands of sockets sit idle.
const socketBufferBytes = 256

// OpenLiveUpdates implements GET /sync/live.
func (h *Handlers) OpenLiveUpdates(c *gin.Context) {
	session := getSession(c)
	upgrader := websocket.Upgrader{
		ReadBufferSize:  socketBufferBytes,
		WriteBufferSize: socketBufferBytes,
		// React Native sends an Origin. A web page gains nothing, since no cookie authenticates it.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(_ http.ResponseWriter, _ *http.Request, _ int, reason error) {
			abortWithError(c, apperror.New(api.ErrorCodeInvalidRequest, "%s", reason))
		},
	}
	upgrade := func() (*websocket.Conn, error) {
		c.Status(http.StatusSwitchingProtocols)
		return upgrader.Upgrade(c.Writer, c.Request, nil)
	}
	err := h.Hub.Attach(session.AccountID, upgrade, func(ctx context.Context) error {
		_, err := h.Accounts.GetSession(ctx, session.ID)
		return err
	})
	if err != nil {
		abortWithError(c, err)
	}
}
