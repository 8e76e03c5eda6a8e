package realtime_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"marguerite/server/api"
	"marguerite/server/internal/realtime"
	"marguerite/server/internal/servertest"
)

func TestPushToOneReplicaReachesASocketOnAnother(t *testing.T) {
	cluster := servertest.StartCluster(t)
	writer := cluster.SignUp()
	socket := cluster.StartReplica().SignIn(writer).OpenSocket()

	writer.Push(servertest.NewFixedCost("Rent"))

	socket.RequireChanged()
}

func TestRepeatedPushNotifiesAgain(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	socket := client.OpenSocket()
	record := servertest.NewFixedCost("Rent")
	client.Push(record)
	socket.RequireChanged()

	client.Push(record)

	socket.RequireChanged()
}

func TestSignOutClosesOnlyItsOwnSocket(t *testing.T) {
	cluster := servertest.StartCluster(t)
	remaining := cluster.SignUp()
	leaving := cluster.SignIn(remaining)
	remainingSocket, leavingSocket := remaining.OpenSocket(), leaving.OpenSocket()

	leaving.Post("/auth/signout", nil).RequireStatus(http.StatusNoContent)

	leavingSocket.RequireClosed(realtime.CloseSessionEnded)
	remaining.Push(servertest.NewFixedCost("Rent"))
	remainingSocket.RequireChanged()
}

func TestPasswordChangeClosesASocketOnAnotherReplica(t *testing.T) {
	cluster := servertest.StartCluster(t)
	owner := cluster.SignUp()
	socket := cluster.StartReplica().SignIn(owner).OpenSocket()

	owner.ChangePassword("a new password")

	socket.RequireClosed(realtime.CloseSessionEnded)
}

func TestAccountDeletionClosesASocketOnAnotherReplica(t *testing.T) {
	cluster := servertest.StartCluster(t)
	owner := cluster.SignUp()
	socket := cluster.StartReplica().SignIn(owner).OpenSocket()

	owner.DeleteAccount()

	socket.RequireClosed(realtime.CloseSessionEnded)
}

func TestShutdownClosesSocketsWithoutEndingTheirSessions(t *testing.T) {
	cluster := servertest.StartCluster(t)
	socket := cluster.SignUp().OpenSocket()

	require.NoError(t, cluster.Stop())

	socket.RequireClosed(websocket.CloseGoingAway)
}

func TestLargeIncomingMessageClosesTheSocket(t *testing.T) {
	socket := servertest.StartCluster(t).SignUp().OpenSocket()

	require.NoError(t, socket.WriteMessage(websocket.TextMessage, make([]byte, 513)))

	socket.RequireClosed(websocket.CloseMessageTooBig)
}

func TestRequestWithoutAnUpgradeIsRefused(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()

	client.Get("/sync/live").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

// openMaxSockets returns the last of the sockets that bring client's account to its limit.
func openMaxSockets(client *servertest.Client) (socket servertest.Socket) {
	for range realtime.MaxAccountSockets {
		socket = client.OpenSocket()
	}
	return socket
}

func TestSocketLimitAppliesToEachAccount(t *testing.T) {
	cluster := servertest.StartCluster(t)
	owner := cluster.SignUp()

	openMaxSockets(owner)

	cluster.SignIn(owner).Get("/sync/live").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	cluster.SignUp().OpenSocket()
}

func TestClosedSocketNoLongerCountsTowardsTheLimit(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()

	require.NoError(t, openMaxSockets(client).Close())

	isBelowLimit := func() bool { return client.Get("/sync/live").Status != http.StatusTooManyRequests }
	require.Eventually(t, isBelowLimit, servertest.Timeout, 10*time.Millisecond)
}
