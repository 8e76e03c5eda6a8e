package main

import (
	"context"
	_ "embed"
	"html/template"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"marguerite/server/internal/mail"
)

//go:embed inbox.html
var inboxHTML string

var inboxTemplate = template.Must(template.New("inbox").Parse(inboxHTML))

type receivedMessage struct {
	From       string    `json:"from"`
	To         string    `json:"to"`
	ReplyTo    string    `json:"replyTo"`
	Subject    string    `json:"subject"`
	Text       string    `json:"text"`
	ReceivedAt time.Time `json:"receivedAt"`
}

// mailInbox stands in for the SMTP relay, and keeps messages until the process exits.
type mailInbox struct {
	mutex    sync.Mutex
	messages []receivedMessage
}

// Send implements mail.Sender.
func (i *mailInbox) Send(_ context.Context, message mail.Message) error {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.messages = append(i.messages, receivedMessage{
		From:       message.SenderName,
		To:         message.Recipient,
		ReplyTo:    message.ReplyTo,
		Subject:    message.Subject,
		Text:       message.Body,
		ReceivedAt: time.Now(),
	})
	return nil
}

// listMessages returns the messages, oldest first.
func (i *mailInbox) listMessages() []receivedMessage {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return append([]receivedMessage{}, i.messages...)
}

func (i *mailInbox) renderJSON(c *gin.Context) {
	c.JSON(http.StatusOK, i.listMessages())
}

func (i *mailInbox) renderPage(c *gin.Context) {
	messages := i.listMessages()
	slices.Reverse(messages)
	c.Render(http.StatusOK, render.HTML{Template: inboxTemplate, Data: messages})
}
