package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"marguerite/server/api"
	"marguerite/server/internal/account"
)

// SignUp implements POST /auth/signup.
func (h *Handlers) SignUp(c *gin.Context) {
	var request api.SignUpRequest
	if !h.bindJSON(c, &request) {
		return
	}
	grant, err := h.Accounts.SignUp(c.Request.Context(), request, getClient(c))
	respond(c, http.StatusCreated, formatSession(grant), err)
}

// SignIn implements POST /auth/signin.
func (h *Handlers) SignIn(c *gin.Context) {
	var request api.SignInRequest
	if !h.bindJSON(c, &request) {
		return
	}
	grant, err := h.Accounts.SignIn(c.Request.Context(), request, getClient(c))
	respond(c, http.StatusOK, formatSession(grant), err)
}

// SignOut implements POST /auth/signout.
func (h *Handlers) SignOut(c *gin.Context) {
	err := h.Accounts.SignOut(c.Request.Context(), getSession(c))
	respond(c, http.StatusNoContent, nil, err)
}

// RequestPasswordReset implements POST /auth/password-reset.
func (h *Handlers) RequestPasswordReset(c *gin.Context) {
	var request api.PasswordResetRequest
	if !h.bindJSON(c, &request) {
		return
	}
	err := h.Accounts.RequestPasswordReset(c.Request.Context(), request.Email, getClient(c))
	respond(c, http.StatusNoContent, nil, err)
}

// ConfirmPasswordReset implements POST /auth/password-reset/confirm.
func (h *Handlers) ConfirmPasswordReset(c *gin.Context) {
	var request api.ConfirmPasswordResetRequest
	if !h.bindJSON(c, &request) {
		return
	}
	grant, err := h.Accounts.ConfirmPasswordReset(c.Request.Context(), request, getClient(c))
	respond(c, http.StatusOK, formatSession(grant), err)
}

func formatSession(grant account.Grant) api.Session {
	return api.Session{Token: grant.Token, Account: formatAccount(grant.Account)}
}
