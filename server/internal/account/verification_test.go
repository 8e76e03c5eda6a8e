package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"marguerite/server/api"
	"marguerite/server/internal/servertest"
)

const wrongCode = "00000000"

func confirmEmail(client *servertest.Client, code string) servertest.Response {
	return client.Post("/account/email-verification/confirm", api.ConfirmEmailRequest{Code: code})
}

func TestCodeMailedAtSignUpVerifiesTheAddress(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUp()

	response := confirmEmail(client, cluster.ReadLatestCode())

	assert.True(t, servertest.Decode[api.Account](response).IsEmailVerified)
	assert.True(t, servertest.Decode[api.Account](client.Get("/account")).IsEmailVerified)
}

func TestWrongCodeLeavesTheAddressUnverified(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()

	confirmEmail(client, wrongCode).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)

	assert.False(t, servertest.Decode[api.Account](client.Get("/account")).IsEmailVerified)
}

func TestRequestAfterExpiryReplacesTheCode(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUp()
	expiredCode := cluster.ReadLatestCode()
	cluster.Clock.Advance(61 * time.Minute)

	client.Post("/account/email-verification", nil).RequireStatus(http.StatusNoContent)

	confirmEmail(client, expiredCode).RequireStatus(http.StatusBadRequest)
	confirmEmail(client, cluster.ReadLatestCode()).RequireStatus(http.StatusOK)
}

func TestRepeatedConfirmationSucceeds(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUp()
	code := cluster.ReadLatestCode()

	confirmEmail(client, code).RequireStatus(http.StatusOK)
	confirmEmail(client, code).RequireStatus(http.StatusOK)
}

func TestVerifiedAddressReceivesNoFurtherCode(t *testing.T) {
	cluster := servertest.StartCluster(t)

	cluster.SignUpVerified().Post("/account/email-verification", nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, cluster.DeliverMail())
}
