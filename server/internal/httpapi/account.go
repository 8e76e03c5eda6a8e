package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"marguerite/server/api"
	"marguerite/server/internal/account"
)

// GetAccount implements GET /account.
func (h *Handlers) GetAccount(c *gin.Context) {
	owner, err := h.Accounts.GetAccount(c.Request.Context(), getAccountID(c))
	respond(c, http.StatusOK, formatAccount(owner), err)
}

// UpdateAccount implements PATCH /account.
func (h *Handlers) UpdateAccount(c *gin.Context) {
	var request api.UpdateAccountRequest
	if !h.bindJSON(c, &request) {
		return
	}
	owner, err := h.Accounts.SetLanguage(c.Request.Context(), getAccountID(c), request.Language)
	respond(c, http.StatusOK, formatAccount(owner), err)
}

// DeleteAccount implements DELETE /account.
func (h *Handlers) DeleteAccount(c *gin.Context) {
	var request api.DeleteAccountRequest
	if !h.bindJSON(c, &request) {
		return
	}
	if err := h.Accounts.DeleteAccount(c.Request.Context(), getAccountID(c), request.Password); err != nil {
		abortWithError(c, err)
		return
	}
	// The account is gone even if this fails, and a job retries the removal.
	if err := h.Media.RemoveDeletedAccounts(c.Request.Context()); err != nil {
		reportError(c, err)
	}
	c.Status(http.StatusNoContent)
}

// ChangePassword implements POST /account/password.
func (h *Handlers) ChangePassword(c *gin.Context) {
	var request api.ChangePasswordRequest
	if !h.bindJSON(c, &request) {
		return
	}
	grant, err := h.Accounts.ChangePassword(c.Request.Context(), getAccountID(c), request)
	respond(c, http.StatusOK, formatSession(grant), err)
}

// RequestEmailVerification implements POST /account/email-verification.
func (h *Handlers) RequestEmailVerification(c *gin.Context) {
	err := h.Accounts.RequestEmailVerification(c.Request.Context(), getAccountID(c), getClient(c))
	respond(c, http.StatusNoContent, nil, err)
}

// ConfirmEmailVerification implements POST /account/email-verification/confirm.
func (h *Handlers) ConfirmEmailVerification(c *gin.Context) {
	var request api.ConfirmEmailRequest
	if !h.bindJSON(c, &request) {
		return
	}
	owner, err := h.Accounts.ConfirmEmailVerification(c.Request.Context(), getAccountID(c), request.Code, getClient(c))
	respond(c, http.StatusOK, formatAccount(owner), err)
}

func formatAccount(owner account.Account) api.Account {
	return api.Account{ID: owner.ID, Email: owner.Email, IsEmailVerified: owner.IsEmailVerified, Language: owner.Language}
}
