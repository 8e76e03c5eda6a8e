package main

import (
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

// createRouter returns a router with the mail inbox and what the browser preview needs.
func createRouter(inbox *mailInbox) *gin.Engine {
	router := gin.New()
	// These precede the CORS middleware, so that other sites cannot read the codes in the mail.
	router.GET("/dev/mail", inbox.renderPage)
	router.GET("/dev/mail.json", inbox.renderJSON)
	router.Use(readSocketToken, cors.New(cors.Config{
		AllowAllOrigins: true,
		AllowMethods:    []string{"GET", "POST", "PATCH", "DELETE"},
		AllowHeaders:    []string{"Authorization", "Content-Type", "X-Schema-Version"},
		ExposeHeaders:   []string{"Retry-After"},
		MaxAge:          time.Hour,
	}))
	return router
}

// readSocketToken accepts ?token= on the socket route, because a browser's WebSocket sets no header.
func readSocketToken(c *gin.Context) {
	if token := c.Query("token"); token != "" && c.FullPath() == "/sync/live" {
		c.Request.Header.Set("Authorization", "Bearer "+token)
	}
}
