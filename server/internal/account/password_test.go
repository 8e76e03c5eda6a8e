package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marguerite/server/api"
	"marguerite/server/internal/servertest"
)

const newPassword = "a new password"

func TestChangePasswordReplacesThePassword(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()

	client.ChangePassword(newPassword)

	client.PostSignIn(client.Account.Email, servertest.Password).RequireStatus(http.StatusUnauthorized)
	client.PostSignIn(client.Account.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestChangePasswordLeavesOnlyTheNewSession(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUp()
	otherDevice := cluster.SignIn(client)

	client.ChangePassword(newPassword)

	client.Get("/account").RequireStatus(http.StatusOK)
	otherDevice.Get("/account").RequireStatus(http.StatusUnauthorized)
	assert.Equal(t, 1, cluster.CountRows("sessions", "true"))
}

func TestChangePasswordRequiresTheCurrentOne(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()

	response := client.Post("/account/password", api.ChangePasswordRequest{CurrentPassword: "wrong password", NewPassword: newPassword})

	response.RequireError(http.StatusForbidden, api.ErrorCodeWrongPassword)
	client.PostSignIn(client.Account.Email, servertest.Password).RequireStatus(http.StatusOK)
}

func TestChangePasswordCancelsAResetCode(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUp()
	code := requestResetCode(cluster, client.Account.Email)

	client.ChangePassword("another password")

	confirmReset(client, client.Account.Email, code).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidCode)
}

func TestSignInFailsIfThePasswordChangesDuringIt(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUp()
	change := cluster.DB.Begin()
	require.NoError(t, change.Exec("UPDATE accounts SET password_hash = 'replaced'").Error)
	responses := make(chan servertest.Response, 1)
	go func() { responses <- client.PostSignIn(client.Account.Email, servertest.Password) }()
	cluster.WaitForBlockedQuery()

	require.NoError(t, change.Commit().Error)

	(<-responses).RequireError(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}
