package account_test

import (
	"fmt"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"marguerite/server/api"
	"marguerite/server/internal/servertest"
)

func failSignIns(client *servertest.Client, email string, count int) {
	for range count {
		client.PostSignIn(email, "wrong password").RequireStatus(http.StatusUnauthorized)
	}
}

func requireRateLimited(response servertest.Response) {
	response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestSignInLimitHoldsAcrossReplicas(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUp()
	failSignIns(client, client.Account.Email, 10)

	client.URL = cluster.StartReplica().URL

	requireRateLimited(client.PostSignIn(client.Account.Email, servertest.Password))
}

func TestSignInLimitAppliesToAnUnknownEmail(t *testing.T) {
	client := servertest.StartCluster(t).NewClient()
	failSignIns(client, "unknown@example.com", 10)

	requireRateLimited(client.PostSignIn("unknown@example.com", "wrong password"))
}

func TestSignInLimitEndsAtRetryAfterDespiteFurtherAttempts(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUp()
	failSignIns(client, client.Account.Email, 10)
	cluster.Clock.Advance(10 * time.Minute)
	seconds, err := strconv.Atoi(client.PostSignIn(client.Account.Email, "wrong password").Header.Get("Retry-After"))
	require.NoError(t, err)
	require.LessOrEqual(t, seconds, 5*60)

	cluster.Clock.Advance(time.Duration(seconds) * time.Second)

	client.PostSignIn(client.Account.Email, servertest.Password).RequireStatus(http.StatusOK)
}

func TestSuccessfulSignInClearsEarlierFailures(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	failSignIns(client, client.Account.Email, 9)

	client.PostSignIn(client.Account.Email, servertest.Password).RequireStatus(http.StatusOK)

	failSignIns(client, client.Account.Email, 9)
}

func TestStrangersWhoExhaustTheEmailLimitDoNotLockTheOwnerOut(t *testing.T) {
	cluster := servertest.StartCluster(t)
	owner := cluster.SignUp()
	for range 5 {
		failSignIns(cluster.NewClient(), owner.Account.Email, 8)
	}
	stranger := cluster.NewClient()
	failSignIns(stranger, owner.Account.Email, 2)
	requireRateLimited(stranger.PostSignIn(owner.Account.Email, "wrong password"))

	owner.PostSignIn(owner.Account.Email, servertest.Password).RequireStatus(http.StatusOK)
}

func TestOneClientCannotTryManyEmails(t *testing.T) {
	client := servertest.StartCluster(t).NewClient()
	for index := range 60 {
		failSignIns(client, fmt.Sprintf("florist%d@example.com", index), 1)
	}

	requireRateLimited(client.PostSignIn("another@example.com", "wrong password"))
}

func TestSignUpsAreLimitedForEachClient(t *testing.T) {
	client := servertest.StartCluster(t).NewClient()
	signUp := func() servertest.Response {
		return client.Post("/auth/signup", api.SignUpRequest{Email: uuid.NewString() + "@example.com", Password: servertest.Password, Language: api.LanguageEn})
	}
	for range 10 {
		signUp().RequireStatus(http.StatusCreated)
	}

	requireRateLimited(signUp())
}

func TestCodeRequestsAreLimitedForEachEmail(t *testing.T) {
	cluster := servertest.StartCluster(t)
	for range 5 {
		requestReset(cluster.NewClient(), "unknown@example.com").RequireStatus(http.StatusNoContent)
	}

	requireRateLimited(requestReset(cluster.NewClient(), "unknown@example.com"))
}

func TestOneClientsWrongCodesDoNotBlockTheOwner(t *testing.T) {
	cluster := servertest.StartCluster(t)
	owner, stranger := cluster.SignUp(), cluster.NewClient()
	code := requestResetCode(cluster, owner.Account.Email)
	for range 60 {
		confirmReset(stranger, owner.Account.Email, wrongCode)
	}

	requireRateLimited(confirmReset(stranger, owner.Account.Email, code))
	confirmReset(owner, owner.Account.Email, code).RequireStatus(http.StatusOK)
}

func TestCodeAttemptsAreLimitedForEachEmail(t *testing.T) {
	cluster := servertest.StartCluster(t)
	email := cluster.SignUp().Account.Email
	for range 50 {
		confirmReset(cluster.NewClient(), email, wrongCode).RequireStatus(http.StatusBadRequest)
	}

	requireRateLimited(confirmReset(cluster.NewClient(), email, wrongCode))
}

func TestPasswordChecksAreLimitedForEachAccount(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	request := api.DeleteAccountRequest{Password: "wrong password"}
	for range 10 {
		client.Send(http.MethodDelete, "/account", request).RequireStatus(http.StatusForbidden)
	}

	requireRateLimited(client.Send(http.MethodDelete, "/account", request))
}

func TestForwardedAddressIsIgnoredFromAnUntrustedPeer(t *testing.T) {
	cluster := servertest.StartCluster(t, map[string]string{"TRUSTED_PROXIES": ""})
	failSignIns(cluster.NewClient(), "unknown@example.com", 10)

	requireRateLimited(cluster.NewClient().PostSignIn("unknown@example.com", "wrong password"))
}

func TestAddressesOfOneIPv6PrefixShareALimit(t *testing.T) {
	client := servertest.StartCluster(t).NewClient()
	client.Header.Set("X-Forwarded-For", "2001:db8::1")
	failSignIns(client, "unknown@example.com", 10)

	client.Header.Set("X-Forwarded-For", "2001:db8::2")

	requireRateLimited(client.PostSignIn("unknown@example.com", "wrong password"))
}
