package servertest

import (
	"crypto/tls"
	"crypto/x509"
	"errors"
	"io"
	"log"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/http/httptest"
	netmail "net/mail"
	"net/netip"
	"regexp"
	"strings"
	"sync"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"

	"marguerite/server/internal/config"
	"marguerite/server/internal/mail"
)

var codePattern = regexp.MustCompile(`\b[0-9]{8}\b`)

// ReceivedMail is a message as the relay received it, decoded.
type ReceivedMail struct {
	Recipients []string
	Header     netmail.Header
	Subject    string
	Body       string
	IsTLS      bool
	Username   string
}

// Relay is an SMTP server in the test's process.
type Relay struct {
	// Sender is configured for this relay.
	Sender mail.SMTPSender

	mutex            sync.Mutex
	received         []ReceivedMail
	failureCode      int
	unknownRecipient string
}

// StartRelay starts a relay that offers the given SMTP_SECURITY. Its password is Password.
func StartRelay(t testing.TB, security string) *Relay {
	t.Helper()
	relay := &Relay{}
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		_, isTLS := connection.TLSConnectionState()
		return &relaySession{relay: relay, message: ReceivedMail{IsTLS: isTLS}}, nil
	}))
	server.ErrorLog = log.New(io.Discard, "", 0)
	listener := listenOnLoopback(t)
	relay.Sender.Settings = config.SMTP{Host: "127.0.0.1", Port: getPort(listener), Security: security, From: "mail@marguerite.example"}
	if security != config.SecurityNone {
		server.TLSConfig, relay.Sender.RootCAs = createLoopbackTLS()
	}
	if security == config.SecurityTLS {
		listener = tls.NewListener(listener, server.TLSConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = listener.Close() })
	return relay
}

// SetFailureCode makes the relay answer RCPT TO with code, or accept again when code is 0.
func (r *Relay) SetFailureCode(code int) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.failureCode = code
}

// RefuseRecipient makes the relay answer RCPT TO with 550 for address only.
func (r *Relay) RefuseRecipient(address string) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.unknownRecipient = address
}

// TakeMail returns the messages received since the last call.
func (r *Relay) TakeMail() []ReceivedMail {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	received := r.received
	r.received = nil
	return received
}

func getPort(listener net.Listener) uint16 {
	return netip.MustParseAddrPort(listener.Addr().String()).Port()
}

// createLoopbackTLS uses the certificate for 127.0.0.1 that httptest provides.
func createLoopbackTLS() (*tls.Config, *x509.CertPool) {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	roots := x509.NewCertPool()
	roots.AddCert(server.Certificate())
	return &tls.Config{Certificates: server.TLS.Certificates, MinVersion: tls.VersionTLS12}, roots
}

type relaySession struct {
	relay   *Relay
	message ReceivedMail
}

func (s *relaySession) Reset()                               {}
func (s *relaySession) Logout() error                        { return nil }
func (s *relaySession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *relaySession) AuthMechanisms() []string             { return []string{sasl.Plain} }

func (s *relaySession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if password != Password {
			return smtp.ErrAuthFailed
		}
		s.message.Username = username
		return nil
	}), nil
}

func (s *relaySession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.relay.mutex.Lock()
	defer s.relay.mutex.Unlock()
	if recipient == s.relay.unknownRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no such mailbox"}
	}
	if s.relay.failureCode != 0 {
		return &smtp.SMTPError{Code: s.relay.failureCode, Message: "cannot deliver to " + recipient}
	}
	s.message.Recipients = append(s.message.Recipients, recipient)
	return nil
}

func (s *relaySession) Data(reader io.Reader) error {
	parsed, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, subjectErr := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	body, bodyErr := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	s.message.Header, s.message.Subject, s.message.Body = parsed.Header, subject, strings.ReplaceAll(string(body), "\r\n", "\n")
	s.relay.mutex.Lock()
	defer s.relay.mutex.Unlock()
	s.relay.received = append(s.relay.received, s.message)
	return errors.Join(subjectErr, bodyErr)
}
