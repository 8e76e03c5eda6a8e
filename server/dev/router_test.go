package main

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marguerite/server/internal/mail"
)

func serveRequest(t *testing.T, router http.Handler, method, target string) *httptest.ResponseRecorder {
	request := httptest.NewRequestWithContext(t.Context(), method, target, nil)
	request.Header.Set("Origin", "http://localhost:8081")
	response := httptest.NewRecorder()
	router.ServeHTTP(response, request)
	return response
}

func TestInboxShowsMailAsText(t *testing.T) {
	inbox := &mailInbox{}
	require.NoError(t, inbox.Send(t.Context(), mail.Message{Subject: "Order", Body: "<b>Roses</b>"}))

	response := serveRequest(t, createRouter(inbox), http.MethodGet, "/dev/mail")

	assert.Contains(t, response.Body.String(), "&lt;b&gt;Roses&lt;/b&gt;")
}

func TestEmptyInboxIsAnEmptyArray(t *testing.T) {
	assert.JSONEq(t, "[]", serveRequest(t, createRouter(&mailInbox{}), http.MethodGet, "/dev/mail.json").Body.String())
}

func TestPreflightAllowsThePreviewsHeaders(t *testing.T) {
	response := serveRequest(t, createRouter(&mailInbox{}), http.MethodOptions, "/sync/push")

	assert.Equal(t, "Authorization,Content-Type,X-Schema-Version", response.Header().Get("Access-Control-Allow-Headers"))
}

func TestTokenInTheURLAuthenticatesOnlyTheSocket(t *testing.T) {
	router := createRouter(&mailInbox{})
	echoAuthorization := func(c *gin.Context) { c.String(http.StatusOK, c.GetHeader("Authorization")) }
	router.GET("/sync/live", echoAuthorization)
	router.GET("/account", echoAuthorization)

	assert.Equal(t, "Bearer abc", serveRequest(t, router, http.MethodGet, "/sync/live?token=abc").Body.String())
	assert.Empty(t, serveRequest(t, router, http.MethodGet, "/account?token=abc").Body.String())
}
