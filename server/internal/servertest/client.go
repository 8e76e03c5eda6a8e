package servertest

import (
	"bytes"
	"crypto/rand"
	"encoding/json"
	"io"
	"net/http"
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"marguerite/server/api"
)

// Password is the password of the accounts that SignUp creates.
const Password = "correct horse battery"

// Client is one device, with a network address of its own.
type Client struct {
	URL     string
	Account api.Account
	Header  http.Header

	t         testing.TB
	transport http.RoundTripper
}

// Response is a reply that has been read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewClient returns a device that has no session.
func (r *Replica) NewClient() *Client {
	// A random /64 in the IPv6 documentation range.
	address := [16]byte{0x20, 0x01, 0x0d, 0xb8}
	_, _ = rand.Read(address[4:8])
	header := http.Header{"X-Schema-Version": {"1"}, "X-Forwarded-For": {netip.AddrFrom16(address).String()}}
	transport := &http.Transport{ExpectContinueTimeout: Timeout}
	r.t.Cleanup(transport.CloseIdleConnections)
	return &Client{URL: r.URL, Header: header, t: r.t, transport: transport}
}

// SignUp returns a device signed in to a new English account.
func (r *Replica) SignUp() *Client {
	r.t.Helper()
	client := r.NewClient()
	request := api.SignUpRequest{Email: strings.ToLower(rand.Text()) + "@example.com", Password: Password, Language: api.LanguageEn}
	client.UseSession(client.Post("/auth/signup", request).RequireStatus(http.StatusCreated))
	return client
}

// SignIn returns a further device signed in to the account of owner.
func (r *Replica) SignIn(owner *Client) *Client {
	r.t.Helper()
	client := r.NewClient()
	client.UseSession(client.PostSignIn(owner.Account.Email, Password).RequireStatus(http.StatusOK))
	return client
}

// SignUpVerified is SignUp followed by the verification of the address.
func (c *Cluster) SignUpVerified() *Client {
	c.t.Helper()
	client := c.SignUp()
	client.Post("/account/email-verification/confirm", api.ConfirmEmailRequest{Code: c.ReadLatestCode()}).RequireStatus(http.StatusOK)
	return client
}

// UseSession adopts the api.Session in response.
func (c *Client) UseSession(response Response) {
	c.t.Helper()
	session := Decode[api.Session](response)
	c.Account = session.Account
	c.Header.Set("Authorization", "Bearer "+session.Token)
}

// PostSignIn sends a sign-in request.
func (c *Client) PostSignIn(email, password string) Response {
	c.t.Helper()
	return c.Post("/auth/signin", api.SignInRequest{Email: email, Password: password})
}

// ChangePassword changes the password from Password and adopts the new session.
func (c *Client) ChangePassword(newPassword string) {
	c.t.Helper()
	request := api.ChangePasswordRequest{CurrentPassword: Password, NewPassword: newPassword}
	c.UseSession(c.Post("/account/password", request).RequireStatus(http.StatusOK))
}

// DeleteAccount deletes the account, whose password must be Password.
func (c *Client) DeleteAccount() {
	c.t.Helper()
	c.Send(http.MethodDelete, "/account", api.DeleteAccountRequest{Password: Password}).RequireStatus(http.StatusNoContent)
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request, with body encoded as in Send.
func (c *Client) Post(path string, body any) Response {
	c.t.Helper()
	return c.Send(http.MethodPost, path, body)
}

// Send sends a string or a reader as it is, and any other body as JSON.
func (c *Client) Send(method, path string, body any) Response {
	c.t.Helper()
	return c.sendWithType(method, path, "application/json", c.encodeBody(body))
}

func (c *Client) encodeBody(body any) io.Reader {
	switch body := body.(type) {
	case nil:
		return nil
	case string:
		return strings.NewReader(body)
	case io.Reader:
		return body
	default:
		encoded, err := json.Marshal(body)
		require.NoError(c.t, err)
		return bytes.NewReader(encoded)
	}
}

func (c *Client) sendWithType(method, path, contentType string, body io.Reader) Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.URL+path, body)
	require.NoError(c.t, err)
	request.Header = c.Header.Clone()
	request.Header.Set("Content-Type", contentType)
	response, err := c.transport.RoundTrip(request)
	require.NoError(c.t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: c.t}
}

// RequireStatus fails the test unless the reply has status.
func (r Response) RequireStatus(status int) Response {
	r.t.Helper()
	require.Equalf(r.t, status, r.Status, "%.500s", r.Body)
	return r
}

// RequireError fails the test unless the reply has status and code.
func (r Response) RequireError(status int, code api.ErrorCode) Response {
	r.t.Helper()
	require.Equal(r.t, code, Decode[api.Error](r.RequireStatus(status)).Code)
	return r
}

// Decode returns the reply's JSON body.
func Decode[Body any](response Response) (body Body) {
	response.t.Helper()
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
