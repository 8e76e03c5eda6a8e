package app_test

import (
	"net"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marguerite/server/api"
	"marguerite/server/internal/servertest"
)

func TestShutdownLetsARequestInProgressFinish(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUp()
	lock := cluster.DB.Begin()
	require.NoError(t, lock.Exec("SELECT FROM accounts FOR UPDATE").Error)
	responses := make(chan api.PushResponse, 1)
	go func() {
		defer close(responses)
		responses <- client.Push(servertest.NewFixedCost("Rent"))
	}()
	cluster.WaitForBlockedQuery()

	go func() { assert.NoError(t, cluster.Stop()) }()
	isListenerClosed := func() bool {
		connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(cluster.URL, "http://"))
		return err != nil || connection.Close() != nil
	}
	assert.Eventually(t, isListenerClosed, servertest.Timeout, 10*time.Millisecond)
	require.NoError(t, lock.Commit().Error)

	assert.Equal(t, []api.PushResult{{Status: api.PushResultStatusAccepted}}, (<-responses).Results)
}
