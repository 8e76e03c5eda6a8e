package httpapi

import (
	"net/netip"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"marguerite/server/internal/account"
	"marguerite/server/internal/apperror"
)

const sessionKey = "session"

// Every route that is not listed here requires a session.
var publicRoutes = []string{"/health", "/auth/signup", "/auth/signin", "/auth/password-reset", "/auth/password-reset/confirm"}

// authenticate runs before any part of the body is read.
func (h *Handlers) authenticate(c *gin.Context) {
	if slices.Contains(publicRoutes, c.FullPath()) {
		return
	}
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		abortWithError(c, apperror.ErrUnauthorized)
		return
	}
	session, err := h.Accounts.Authenticate(c.Request.Context(), token)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Set(sessionKey, session)
}

func getSession(c *gin.Context) account.Session {
	return c.MustGet(sessionKey).(account.Session)
}

func getAccountID(c *gin.Context) uuid.UUID {
	return getSession(c).AccountID
}

// getClient returns the subject of rate limits: the client's IPv4 address, or its IPv6 /64 prefix,
// since one subscriber controls all the addresses of such a prefix.
func getClient(c *gin.Context) string {
	address, err := netip.ParseAddr(c.ClientIP())
	if err != nil || address.Unmap().Is4() {
		return address.Unmap().String()
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}
