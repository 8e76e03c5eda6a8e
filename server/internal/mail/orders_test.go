package mail_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marguerite/server/api"
	"marguerite/server/internal/servertest"
)

func deliverOrder(t *testing.T, order api.OrderMailRequest) (message servertest.ReceivedMail, florist api.Account) {
	t.Helper()
	cluster := servertest.StartCluster(t)
	client := cluster.SignUpVerified()
	client.Post("/mail/order", order).RequireStatus(http.StatusAccepted)
	messages := cluster.DeliverMail()
	require.Len(t, messages, 1)
	return messages[0], client.Account
}

func parseSender(t *testing.T, message servertest.ReceivedMail) string {
	t.Helper()
	senders, err := message.Header.AddressList("From")
	require.NoError(t, err)
	require.Len(t, senders, 1)
	require.Equal(t, "mail@marguerite.example", senders[0].Address)
	return senders[0].Name
}

func TestOrderReachesTheSupplierWithRepliesGoingToTheFlorist(t *testing.T) {
	order := servertest.NewOrder()

	message, florist := deliverOrder(t, order)

	assert.Equal(t, []string{order.To}, message.Recipients)
	assert.Equal(t, florist.Email, message.Header.Get("Reply-To"))
	assert.Equal(t, "Fleurs d’Élise via Marguerite", parseSender(t, message))
	assert.Equal(t, order.Subject, message.Subject)
	assert.Equal(t, order.Text, message.Body)
}

func TestOrderWithoutAShopNameNamesTheFloristsAddress(t *testing.T) {
	order := servertest.NewOrder()
	order.ShopName = " "

	message, florist := deliverOrder(t, order)

	assert.Equal(t, florist.Email+" via Marguerite", parseSender(t, message))
}

func TestHeaderSyntaxInAnOrderStaysText(t *testing.T) {
	order := servertest.NewOrder()
	order.ShopName = "Rosé\" <other@example.com>,\r\nBcc: other@example.com"
	order.Subject = "Order\r\nBcc: other@example.com\r\n\r\nBody"
	order.Text = "First line\n.\nRCPT TO:<other@example.com>\n"

	message, _ := deliverOrder(t, order)

	assert.Equal(t, []string{order.To}, message.Recipients)
	assert.Empty(t, message.Header.Get("Bcc"))
	assert.Equal(t, `Rosé" <other@example.com>, Bcc: other@example.com via Marguerite`, parseSender(t, message))
	assert.Equal(t, "Order Bcc: other@example.com Body", message.Subject)
	assert.Equal(t, order.Text, message.Body)
}

func TestOrderNeedsAVerifiedAddress(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()

	client.Post("/mail/order", servertest.NewOrder()).RequireError(http.StatusForbidden, api.ErrorCodeEmailNotVerified)
}

func TestRepeatedOrderIsAcceptedAndSentOnce(t *testing.T) {
	cluster := servertest.StartCluster(t, map[string]string{"ORDER_MAIL_DAILY_LIMIT": "1"})
	client := cluster.SignUpVerified()
	order := servertest.NewOrder()

	client.Post("/mail/order", order).RequireStatus(http.StatusAccepted)
	client.Post("/mail/order", order).RequireStatus(http.StatusAccepted)

	assert.Len(t, cluster.DeliverMail(), 1)
}

func TestOrderPastTheDailyLimitCanBeSentTheNextDay(t *testing.T) {
	cluster := servertest.StartCluster(t, map[string]string{"ORDER_MAIL_DAILY_LIMIT": "1"})
	client := cluster.SignUpVerified()
	client.Post("/mail/order", servertest.NewOrder()).RequireStatus(http.StatusAccepted)
	order := servertest.NewOrder()
	client.Post("/mail/order", order).RequireError(http.StatusTooManyRequests, api.ErrorCodeMailLimitReached)

	cluster.Clock.Advance(24 * time.Hour)

	client.Post("/mail/order", order).RequireStatus(http.StatusAccepted)
	assert.Len(t, cluster.DeliverMail(), 2)
}

func TestConcurrentOrdersStayWithinTheDailyLimit(t *testing.T) {
	cluster := servertest.StartCluster(t, map[string]string{"ORDER_MAIL_DAILY_LIMIT": "3"})
	client := cluster.SignUpVerified()
	var requests sync.WaitGroup

	for range 10 {
		requests.Go(func() { client.Post("/mail/order", servertest.NewOrder()) })
	}
	requests.Wait()

	assert.Len(t, cluster.DeliverMail(), 3)
}
