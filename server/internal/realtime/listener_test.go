package realtime_test

import (
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marguerite/server/internal/realtime"
	"marguerite/server/internal/servertest"
)

func disconnectListener(t *testing.T, cluster *servertest.Cluster) {
	t.Helper()
	result := cluster.DB.Exec("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'")
	require.NoError(t, result.Error)
	require.EqualValues(t, 1, result.RowsAffected)
}

func TestReconnectedListenerTellsSocketsToPull(t *testing.T) {
	cluster := servertest.StartCluster(t)
	socket := cluster.SignUp().OpenSocket()

	disconnectListener(t, cluster)

	socket.RequireChanged()
}

func TestReconnectedListenerRelaysLaterPushes(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUp()
	socket := client.OpenSocket()
	disconnectListener(t, cluster)
	socket.RequireChanged()

	client.Push(servertest.NewFixedCost("Rent"))

	socket.RequireChanged()
}

func TestReconnectedListenerClosesTheSocketOfAMissedRevocation(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUp()
	socket := client.OpenSocket()
	client.Push(servertest.NewFixedCost("Rent"))
	socket.RequireChanged()
	require.NoError(t, cluster.DB.Exec("DELETE FROM sessions").Error)

	disconnectListener(t, cluster)

	require.NoError(t, socket.SetReadDeadline(time.Now().Add(servertest.Timeout)))
	var err error
	for err == nil {
		_, _, err = socket.ReadMessage()
	}
	assert.True(t, websocket.IsCloseError(err, realtime.CloseSessionEnded), err)
}
