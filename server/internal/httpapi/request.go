package httpapi

import (
	"errors"
	"io"
	"net/http"
	"reflect"

	"github.com/gin-gonic/gin"
	"github.com/go-json-experiment/json"

	"marguerite/server/api"
	"marguerite/server/internal/apperror"
)

const maxJSONBodyBytes = 256 << 10

// bindJSON validates the body against the schema that request's type was generated from, and
// decodes it into request. On failure it sends the error and returns false.
func (h *Handlers) bindJSON(c *gin.Context, request any) bool {
	body, err := readBody(c, maxJSONBodyBytes)
	if err != nil {
		abortWithError(c, err)
		return false
	}
	schemaName := reflect.TypeOf(request).Elem().Name()
	if _, err := h.Validator.DecodeObject(schemaName, body); err != nil {
		abortWithError(c, apperror.New(api.ErrorCodeInvalidRequest, "%s", err))
		return false
	}
	if err := json.Unmarshal(body, request); err != nil {
		abortWithError(c, err)
		return false
	}
	return true
}

func readBody(c *gin.Context, maxBytes int64) ([]byte, error) {
	if err := limitBody(c, maxBytes); err != nil {
		return nil, err
	}
	body, err := io.ReadAll(c.Request.Body)
	if err != nil {
		return nil, describeBodyError(err, "body could not be read")
	}
	return body, nil
}

// limitBody refuses a declared length above maxBytes at once, and makes reading past maxBytes fail.
func limitBody(c *gin.Context, maxBytes int64) error {
	if c.Request.ContentLength > maxBytes {
		return newBodyTooLargeError(maxBytes)
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
	return nil
}

func describeBodyError(err error, invalidMessage string) error {
	if tooLarge, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return newBodyTooLargeError(tooLarge.Limit)
	}
	return apperror.New(api.ErrorCodeInvalidRequest, "%s", invalidMessage)
}

func newBodyTooLargeError(maxBytes int64) error {
	return apperror.New(api.ErrorCodePayloadTooLarge, "body exceeds %d bytes", maxBytes)
}

// checkRange validates a parameter, for which the generated code checks only the type.
func checkRange[Number int | int64](name string, value, minimum, maximum Number) error {
	if value < minimum || value > maximum {
		return apperror.New(api.ErrorCodeInvalidRequest, "%s must be between %d and %d, got %d", name, minimum, maximum, value)
	}
	return nil
}
