package servertest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"marguerite/server/api"
)

// Record is a decoded api.Record.
type Record struct {
	Type      string         `json:"type"`
	ID        string         `json:"id"`
	UpdatedAt int64          `json:"updatedAt"`
	Deleted   bool           `json:"deleted"`
	Data      map[string]any `json:"data"`
}

// Page is an api.PullResponse with decoded records.
type Page struct {
	api.PullResponse
	Records []Record `json:"records"`
}

// NewFixedCost returns a valid record with a new id.
func NewFixedCost(label string) Record {
	data := map[string]any{"label": label, "amount": 950.5, "frequency": "month", "presetKey": nil}
	return Record{Type: "fixedCost", ID: uuid.NewString(), UpdatedAt: 1000, Data: data}
}

// NewFixedCosts returns count valid records.
func NewFixedCosts(count int) []Record {
	records := make([]Record, count)
	for index := range records {
		records[index] = NewFixedCost(fmt.Sprint("Cost ", index))
	}
	return records
}

// Revise returns the fixed cost r with another label and timestamp.
func (r Record) Revise(label string, updatedAt int64) Record {
	revised := NewFixedCost(label)
	revised.ID, revised.UpdatedAt = r.ID, updatedAt
	return revised
}

// Encode returns the record's JSON.
func (r Record) Encode() string {
	encoded, _ := json.Marshal(r)
	return string(encoded)
}

// EncodeBatch returns the body of a push of documents, which need not be valid records.
func EncodeBatch(documents ...string) string {
	return `{"records":[` + strings.Join(documents, ",") + `]}`
}

// Push sends records and requires a 200 reply.
func (c *Client) Push(records ...Record) api.PushResponse {
	c.t.Helper()
	documents := make([]string, len(records))
	for index, record := range records {
		documents[index] = record.Encode()
	}
	return c.PushDocuments(documents...)
}

// PushDocuments is Push for encoded records.
func (c *Client) PushDocuments(documents ...string) api.PushResponse {
	c.t.Helper()
	return Decode[api.PushResponse](c.Post("/sync/push", EncodeBatch(documents...)).RequireStatus(http.StatusOK))
}

// Pull reads one page and requires a 200 reply.
func (c *Client) Pull(since int64) Page {
	c.t.Helper()
	return Decode[Page](c.Get(fmt.Sprint("/sync/pull?since=", since)).RequireStatus(http.StatusOK))
}

// Socket is a connection to /sync/live.
type Socket struct {
	*websocket.Conn
	client *Client
}

// OpenSocket connects as React Native does, with a bearer header and an Origin.
func (c *Client) OpenSocket() Socket {
	c.t.Helper()
	header := c.Header.Clone()
	header.Set("Origin", "https://app.example")
	connection, response, err := new(websocket.Dialer).DialContext(c.t.Context(), "ws"+strings.TrimPrefix(c.URL, "http")+"/sync/live", header)
	require.NoError(c.t, err)
	require.NoError(c.t, response.Body.Close())
	c.t.Cleanup(func() { _ = connection.Close() })
	return Socket{Conn: connection, client: c}
}

// RequireChanged fails the test unless the next frame is the text "changed".
func (s Socket) RequireChanged() {
	s.client.t.Helper()
	text, err := s.readText()
	require.NoError(s.client.t, err)
	require.Equal(s.client.t, "changed", text)
}

// RequireClosed fails the test unless the next frame closes the socket with code.
func (s Socket) RequireClosed(code int) {
	s.client.t.Helper()
	text, err := s.readText()
	require.Truef(s.client.t, websocket.IsCloseError(err, code), "expected close code %d, got text %q and error %v", code, text, err)
}

func (s Socket) readText() (string, error) {
	require.NoError(s.client.t, s.SetReadDeadline(time.Now().Add(Timeout)))
	_, text, err := s.ReadMessage()
	return string(text), err
}
