package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
)

// RequestTimeout bounds the work for one request, the upload of its body included.
const RequestTimeout = 2 * time.Minute

// logRequest logs the route's pattern, and never the URL, a header or a body, which can hold secrets.
func (h *Handlers) logRequest(c *gin.Context) {
	start := time.Now()
	c.Next()
	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("durationMs", time.Since(start).Milliseconds()),
	}
	if _, isAuthenticated := c.Get(sessionKey); isAuthenticated {
		attributes = append(attributes, slog.String("accountId", getAccountID(c).String()))
	}
	if failure := c.Errors.Last(); failure != nil {
		level = slog.LevelError
		attributes = append(attributes, slog.String("error", failure.Error()))
	}
	h.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

func recoverPanic(c *gin.Context, recovered any) {
	abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}

func setResponseHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}

func limitDuration(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), RequestTimeout)
	defer cancel()
	c.Request = c.Request.WithContext(ctx)
	c.Next()
}

// compressJSON gzips the large JSON replies of handler, at the level that costs least.
func compressJSON(handler http.Handler) (http.Handler, error) {
	wrap, err := gzhttp.NewWrapper(
		gzhttp.ContentTypes([]string{"application/json"}),
		gzhttp.CompressionLevel(gzip.BestSpeed),
		gzhttp.EnableZstd(false),
	)
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return wrap(handler), nil
}
