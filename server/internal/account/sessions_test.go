package account_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marguerite/server/api"
	"marguerite/server/internal/servertest"
)

const day = 24 * time.Hour

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	cluster := servertest.StartCluster(t)
	first := cluster.SignUp()
	second := cluster.SignIn(first)

	first.Post("/auth/signout", nil).RequireStatus(http.StatusNoContent)

	first.Get("/account").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	second.Get("/account").RequireStatus(http.StatusOK)
}

func TestSessionInUseLastsForYears(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUp()

	for range 10 {
		cluster.Clock.Advance(100 * day)
		cluster.RunJobs()
		client.Get("/account").RequireStatus(http.StatusOK)
	}
}

func TestUnusedSessionExpiresAfter180Days(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUp()

	cluster.Clock.Advance(181 * day)

	client.Get("/account").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestJobsPurgeExpiredRows(t *testing.T) {
	cluster := servertest.StartCluster(t)
	owner := cluster.SignUpVerified()
	owner.Post("/mail/order", servertest.NewOrder()).RequireStatus(http.StatusAccepted)
	cluster.SignUp()

	cluster.Clock.Advance(181 * day)
	cluster.RunJobs()

	for _, table := range []string{"sessions", "account_codes", "rate_limits", "order_mails"} {
		assert.Zero(t, cluster.CountRows(table, "true"), table)
	}
}

func TestTokenForARealSessionNeedsTheServersSignature(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(strings.TrimPrefix(client.Header.Get("Authorization"), "Bearer "), &claims)
	require.NoError(t, err)
	keyByMethod := map[jwt.SigningMethod]any{
		jwt.SigningMethodHS256: []byte("another secret"),
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
	}

	for method, key := range keyByMethod {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		client.Header.Set("Authorization", "Bearer "+token)
		client.Get("/account").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	}
}
