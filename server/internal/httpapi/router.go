// Package httpapi implements the routes of api/openapi.yaml.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"marguerite/server/api"
	"marguerite/server/internal/account"
	"marguerite/server/internal/apperror"
	"marguerite/server/internal/mail"
	"marguerite/server/internal/media"
	"marguerite/server/internal/realtime"
	"marguerite/server/internal/records"
	"marguerite/server/internal/schema"
)

const healthTimeout = 2 * time.Second

// Handlers implements api.ServerInterface.
type Handlers struct {
	DB        *gorm.DB
	Logger    *slog.Logger
	Validator *schema.Validator
	Accounts  *account.Service
	Records   *records.Store
	Media     *media.Store
	Outbox    *mail.Outbox
	Hub       *realtime.Hub
}

// Register adds the API to router, and returns the handler to serve. Only trustedProxies may name
// the client in X-Forwarded-For.
func (h *Handlers) Register(router *gin.Engine, trustedProxies []string) (http.Handler, error) {
	if err := router.SetTrustedProxies(trustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges: %w", err)
	}
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	router.MaxMultipartMemory = maxUploadBodyBytes
	router.Use(h.logRequest, gin.CustomRecoveryWithWriter(nil, recoverPanic), setResponseHeaders, limitDuration)
	router.NoRoute(func(c *gin.Context) {
		abortWithError(c, apperror.New(api.ErrorCodeNotFound, "no route has this method and path"))
	})
	api.RegisterHandlersWithOptions(router.Group("", h.authenticate), h, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) {
			abortWithError(c, apperror.New(api.ErrorCodeInvalidRequest, "%.200s", err.Error()))
		},
	})
	return compressJSON(router)
}

// GetHealth implements GET /health.
func (h *Handlers) GetHealth(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), healthTimeout)
	defer cancel()
	err := h.DB.WithContext(ctx).Exec("SELECT 1").Error
	respond(c, http.StatusOK, api.Health{Status: api.HealthStatusOk}, err)
}
