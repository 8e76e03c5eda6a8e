package mail_test

import (
	"context"
	"net"
	"net/netip"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marguerite/server/internal/config"
	"marguerite/server/internal/mail"
	"marguerite/server/internal/servertest"
)

func newMessage() mail.Message {
	return mail.Message{ID: uuid.New(), Recipient: "elise@example.com", Subject: "Subject", Body: "Body"}
}

func TestSenderAuthenticatesOverTLS(t *testing.T) {
	for _, security := range []string{config.SecurityStartTLS, config.SecurityTLS} {
		t.Run(security, func(t *testing.T) {
			relay := servertest.StartRelay(t, security)
			relay.Sender.Settings.Username, relay.Sender.Settings.Password = "marguerite", servertest.Password

			require.NoError(t, relay.Sender.Send(t.Context(), newMessage()))

			message := relay.TakeMail()[0]
			assert.True(t, message.IsTLS)
			assert.Equal(t, "marguerite", message.Username)
		})
	}
}

func TestSenderDoesNotFallBackToPlainText(t *testing.T) {
	relay := servertest.StartRelay(t, config.SecurityNone)
	relay.Sender.Settings.Security = config.SecurityStartTLS

	require.Error(t, relay.Sender.Send(t.Context(), newMessage()))

	assert.Empty(t, relay.TakeMail())
}

func TestSenderVerifiesTheCertificate(t *testing.T) {
	relay := servertest.StartRelay(t, config.SecurityStartTLS)
	relay.Sender.RootCAs = nil

	assert.ErrorContains(t, relay.Sender.Send(t.Context(), newMessage()), "certificate")
}

func TestWrongRelayPasswordIsNotARefusalOfTheMessage(t *testing.T) {
	relay := servertest.StartRelay(t, config.SecurityStartTLS)
	relay.Sender.Settings.Username, relay.Sender.Settings.Password = "marguerite", "wrong password"

	err := relay.Sender.Send(t.Context(), newMessage())

	require.Error(t, err)
	assert.NotErrorIs(t, err, mail.ErrRefused)
}

func TestSenderTimesOutOnARelayThatNeverAnswers(t *testing.T) {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	port := netip.MustParseAddrPort(listener.Addr().String()).Port()
	sender := mail.SMTPSender{Settings: config.SMTP{Host: "127.0.0.1", Port: port, Security: config.SecurityNone}}
	ctx, cancel := context.WithTimeout(t.Context(), 100*time.Millisecond)
	defer cancel()

	assert.Error(t, sender.Send(ctx, newMessage()))
}
