// Package apperror defines the errors that the API reports to its clients.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"marguerite/server/api"
)

// Error is a failure whose code and message are safe to send to a client.
type Error struct {
	Code    api.ErrorCode
	Message string
	// RetryAfter is how long the client should wait, or 0 when that is unknown.
	RetryAfter time.Duration
}

// New returns an Error with a formatted message.
func New(code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}

// HasCode reports whether err wraps an Error with the given code.
func HasCode(err error, code api.ErrorCode) bool {
	appError, isAppError := errors.AsType[*Error](err)
	return isAppError && appError.Code == code
}

// ErrUnauthorized reports a request whose session or account does not exist.
var ErrUnauthorized = New(api.ErrorCodeUnauthorized, "the bearer token is missing, invalid, expired or revoked")
