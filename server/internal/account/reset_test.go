package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"marguerite/server/api"
	"marguerite/server/internal/servertest"
)

func requestReset(client *servertest.Client, email string) servertest.Response {
	return client.Post("/auth/password-reset", api.PasswordResetRequest{Email: email})
}

func requestResetCode(cluster *servertest.Cluster, email string) string {
	requestReset(cluster.NewClient(), email).RequireStatus(http.StatusNoContent)
	return cluster.ReadLatestCode()
}

func confirmReset(client *servertest.Client, email, code string) servertest.Response {
	return client.Post("/auth/password-reset/confirm", api.ConfirmPasswordResetRequest{Email: email, Code: code, NewPassword: newPassword})
}

func TestResetSetsThePasswordAndOpensASession(t *testing.T) {
	cluster := servertest.StartCluster(t)
	email := cluster.SignUp().Account.Email
	device := cluster.NewClient()

	device.UseSession(confirmReset(device, email, requestResetCode(cluster, email)).RequireStatus(http.StatusOK))

	device.Get("/account").RequireStatus(http.StatusOK)
	device.PostSignIn(email, newPassword).RequireStatus(http.StatusOK)
}

func TestResetRevokesEarlierSessions(t *testing.T) {
	cluster := servertest.StartCluster(t)
	owner := cluster.SignUp()

	confirmReset(cluster.NewClient(), owner.Account.Email, requestResetCode(cluster, owner.Account.Email)).RequireStatus(http.StatusOK)

	owner.Get("/account").RequireStatus(http.StatusUnauthorized)
}

func TestResetCodeWorksOnce(t *testing.T) {
	cluster := servertest.StartCluster(t)
	owner := cluster.SignUp()
	code := requestResetCode(cluster, owner.Account.Email)

	confirmReset(owner, owner.Account.Email, code).RequireStatus(http.StatusOK)

	confirmReset(owner, owner.Account.Email, code).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestResetCodeExpiresAfterAnHour(t *testing.T) {
	cluster := servertest.StartCluster(t)
	owner := cluster.SignUp()
	code := requestResetCode(cluster, owner.Account.Email)

	cluster.Clock.Advance(61 * time.Minute)

	confirmReset(owner, owner.Account.Email, code).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestFurtherResetRequestKeepsTheCodeValid(t *testing.T) {
	cluster := servertest.StartCluster(t)
	owner := cluster.SignUp()
	code := requestResetCode(cluster, owner.Account.Email)

	requestReset(cluster.NewClient(), owner.Account.Email).RequireStatus(http.StatusNoContent)

	confirmReset(owner, owner.Account.Email, code).RequireStatus(http.StatusOK)
}

func TestVerificationCodeDoesNotResetThePassword(t *testing.T) {
	cluster := servertest.StartCluster(t)
	owner := cluster.SignUp()

	confirmReset(owner, owner.Account.Email, cluster.ReadLatestCode()).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestResetRequestForAnUnknownEmailSucceedsAndSendsNothing(t *testing.T) {
	cluster := servertest.StartCluster(t)

	requestReset(cluster.NewClient(), "unknown@example.com").RequireStatus(http.StatusNoContent)

	assert.Empty(t, cluster.DeliverMail())
}

func TestResetConfirmationAnswersAnUnknownEmailLikeAWrongCode(t *testing.T) {
	cluster := servertest.StartCluster(t)
	owner := cluster.SignUp()
	requestResetCode(cluster, owner.Account.Email)

	knownEmail := confirmReset(owner, owner.Account.Email, wrongCode).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
	unknownEmail := confirmReset(owner, "unknown@example.com", wrongCode).RequireStatus(http.StatusBadRequest)

	assert.Equal(t, knownEmail.Body, unknownEmail.Body)
}
