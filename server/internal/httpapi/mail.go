package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"marguerite/server/api"
)

// SendOrderMail implements POST /mail/order.
func (h *Handlers) SendOrderMail(c *gin.Context) {
	var request api.OrderMailRequest
	if !h.bindJSON(c, &request) {
		return
	}
	replyTo, err := h.Accounts.GetVerifiedEmail(c.Request.Context(), getAccountID(c))
	if err != nil {
		abortWithError(c, err)
		return
	}
	err = h.Outbox.EnqueueOrder(c.Request.Context(), getAccountID(c), replyTo, request)
	respond(c, http.StatusAccepted, nil, err)
}
