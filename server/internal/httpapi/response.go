package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"
	"github.com/go-json-experiment/json"

	"marguerite/server/api"
	"marguerite/server/internal/apperror"
	"marguerite/server/internal/database"
)

const jsonContentType = "application/json; charset=utf-8"

var statusByCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:       http.StatusBadRequest,
	api.ErrorCodeInvalidCode:          http.StatusBadRequest,
	api.ErrorCodeInvalidCredentials:   http.StatusUnauthorized,
	api.ErrorCodeUnauthorized:         http.StatusUnauthorized,
	api.ErrorCodeWrongPassword:        http.StatusForbidden,
	api.ErrorCodeEmailNotVerified:     http.StatusForbidden,
	api.ErrorCodeNotFound:             http.StatusNotFound,
	api.ErrorCodeEmailTaken:           http.StatusConflict,
	api.ErrorCodePayloadTooLarge:      http.StatusRequestEntityTooLarge,
	api.ErrorCodeMediaQuotaExceeded:   http.StatusRequestEntityTooLarge,
	api.ErrorCodeUnsupportedMediaType: http.StatusUnsupportedMediaType,
	api.ErrorCodeUpdateRequired:       http.StatusUpgradeRequired,
	api.ErrorCodeRateLimited:          http.StatusTooManyRequests,
	api.ErrorCodeMailLimitReached:     http.StatusTooManyRequests,
	api.ErrorCodeInternalError:        http.StatusInternalServerError,
	api.ErrorCodeUnavailable:          http.StatusServiceUnavailable,
}

// respond sends err if it is not nil. Otherwise it sends status, with body as JSON unless it is nil.
func respond(c *gin.Context, status int, body any, err error) {
	if err != nil {
		abortWithError(c, err)
		return
	}
	if body == nil {
		c.Status(status)
		return
	}
	encoded, err := json.Marshal(body)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Data(status, jsonContentType, encoded)
}

// abortWithError is the one mapping from errors to HTTP.
func abortWithError(c *gin.Context, err error) {
	appError, isAppError := errors.AsType[*apperror.Error](err)
	if !isAppError {
		appError = maskError(c, err)
	}
	if appError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	c.AbortWithStatusJSON(statusByCode[appError.Code], api.Error{Code: appError.Code, Message: appError.Message})
}

// maskError sends the text of an unexpected error to the log, and returns one that reveals nothing.
func maskError(c *gin.Context, err error) *apperror.Error {
	if errors.Is(err, context.Canceled) {
		return apperror.New(api.ErrorCodeUnavailable, "the request was cancelled")
	}
	reportError(c, err)
	if database.IsUnavailable(err) {
		return apperror.New(api.ErrorCodeUnavailable, "the database is unavailable")
	}
	return apperror.New(api.ErrorCodeInternalError, "unexpected server error")
}

// reportError adds err to the request's log entry.
func reportError(c *gin.Context, err error) {
	_ = c.Error(err)
}
