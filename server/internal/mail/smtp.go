package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"net"
	"net/smtp"
	"net/textproto"
	"strconv"
	"strings"
	"time"

	"gopkg.in/gomail.v2"

	"marguerite/server/internal/config"
)

const smtpTimeout = 20 * time.Second

// SMTPSender composes with gomail and delivers with net/smtp, because gomail's dialer can neither
// require STARTTLS nor time out after connecting.
type SMTPSender struct {
	Settings config.SMTP
	// RootCAs verifies the relay's certificate. When nil, the system's roots do.
	RootCAs *x509.CertPool
}

// Send delivers message on a new connection.
func (s SMTPSender) Send(ctx context.Context, message Message) error {
	ctx, cancel := context.WithTimeout(ctx, smtpTimeout)
	defer cancel()
	address := net.JoinHostPort(s.Settings.Host, strconv.Itoa(int(s.Settings.Port)))
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", address)
	if err != nil {
		return fmt.Errorf("connect to relay: %w", err)
	}
	// This interrupts a stalled exchange at the timeout, and closes the connection on return.
	context.AfterFunc(ctx, func() { _ = connection.Close() })

	client, err := s.openSession(connection)
	if err != nil {
		return fmt.Errorf("open SMTP session: %w", err)
	}
	if err := s.transmitMessage(client, message); err != nil {
		return describeReply(err)
	}
	// The relay has accepted the message, so a failed QUIT must not cause a retry.
	_ = client.Quit()
	return nil
}

// openSession goes as far as MAIL FROM: a failure up to there concerns the settings, not the message.
func (s SMTPSender) openSession(connection net.Conn) (*smtp.Client, error) {
	tlsSettings := &tls.Config{ServerName: s.Settings.Host, RootCAs: s.RootCAs, MinVersion: tls.VersionTLS12}
	if s.Settings.Security == config.SecurityTLS {
		connection = tls.Client(connection, tlsSettings)
	}
	client, err := smtp.NewClient(connection, s.Settings.Host)
	if err != nil {
		return nil, err
	}
	if err := client.Hello(s.getSenderDomain()); err != nil {
		return nil, err
	}
	if s.Settings.Security == config.SecurityStartTLS {
		if err := client.StartTLS(tlsSettings); err != nil {
			return nil, err
		}
	}
	if s.Settings.Username != "" {
		if err := client.Auth(smtp.PlainAuth("", s.Settings.Username, s.Settings.Password, s.Settings.Host)); err != nil {
			return nil, err
		}
	}
	return client, client.Mail(s.Settings.From)
}

func (s SMTPSender) transmitMessage(client *smtp.Client, message Message) error {
	if err := client.Rcpt(message.Recipient); err != nil {
		return err
	}
	writer, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := s.composeMessage(message).WriteTo(writer); err != nil {
		return err
	}
	return writer.Close()
}

func (s SMTPSender) composeMessage(message Message) *gomail.Message {
	composed := gomail.NewMessage()
	composed.SetAddressHeader("From", s.Settings.From, message.SenderName)
	composed.SetAddressHeader("To", message.Recipient, "")
	if message.ReplyTo != "" {
		composed.SetAddressHeader("Reply-To", message.ReplyTo, "")
	}
	composed.SetHeader("Subject", message.Subject)
	// The id is the same at each attempt, which lets a mailbox drop a repeated delivery.
	composed.SetHeader("Message-ID", fmt.Sprintf("<%s@%s>", message.ID, s.getSenderDomain()))
	composed.SetBody("text/plain", message.Body)
	return composed
}

func (s SMTPSender) getSenderDomain() string {
	_, domain, _ := strings.Cut(s.Settings.From, "@")
	return domain
}

// describeReply keeps only the code of a relay's reply, whose text often quotes the recipient.
func describeReply(err error) error {
	reply, isReply := errors.AsType[*textproto.Error](err)
	switch {
	case !isReply:
		return fmt.Errorf("transmit message: %w", err)
	case reply.Code >= 500:
		return fmt.Errorf("%w with code %d", ErrRefused, reply.Code)
	default:
		return fmt.Errorf("relay deferred the message with code %d", reply.Code)
	}
}
