package records_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marguerite/server/api"
	"marguerite/server/internal/records"
	"marguerite/server/internal/servertest"
)

func TestPullByANewerAppLocksOutAnOlderPush(t *testing.T) {
	cluster := servertest.StartCluster(t)
	olderApp := cluster.SignUp()
	newerApp := cluster.SignIn(olderApp)
	newerApp.Header.Set("X-Schema-Version", "2")
	newerApp.Pull(0)

	response := olderApp.Post("/sync/push", servertest.EncodeBatch(servertest.NewFixedCost("Rent").Encode()))

	response.RequireError(http.StatusUpgradeRequired, api.ErrorCodeUpdateRequired)
	assert.Empty(t, newerApp.Pull(0).Records)
}

func TestPushByANewerAppLocksOutAnOlderPull(t *testing.T) {
	cluster := servertest.StartCluster(t)
	olderApp := cluster.SignUp()
	newerApp := cluster.SignIn(olderApp)
	newerApp.Header.Set("X-Schema-Version", "2")

	newerApp.Push(servertest.NewFixedCost("Rent"))

	olderApp.Get("/sync/pull?since=0").RequireError(http.StatusUpgradeRequired, api.ErrorCodeUpdateRequired)
}

func TestInvalidSchemaVersionIsRefused(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()

	for _, values := range [][]string{nil, {"0"}, {"10001"}, {"one"}} {
		client.Header["X-Schema-Version"] = values
		client.Get("/sync/pull?since=0").RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
		client.Post("/sync/push", servertest.EncodeBatch()).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestRepliesCarryTheServerTime(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUp()
	cluster.Clock.Advance(time.Hour)
	start := cluster.Clock.Now().Truncate(time.Millisecond)

	for _, serverTime := range []int64{client.Push().ServerTime, client.Pull(0).ServerTime} {
		assert.WithinRange(t, time.UnixMilli(serverTime), start, cluster.Clock.Now())
	}
}

func TestRepliesCarryAReplacedGenerationAtOnce(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUp()
	previousID := client.Pull(0).GenerationID

	replacedID, err := records.ReplaceGeneration(t.Context(), cluster.DB)

	require.NoError(t, err)
	assert.NotEqual(t, previousID, replacedID)
	assert.Equal(t, replacedID, client.Pull(0).GenerationID)
	assert.Equal(t, replacedID, client.Push().GenerationID)
}

func TestGenerationSurvivesARestart(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUp()
	generationID := client.Pull(0).GenerationID

	require.NoError(t, cluster.Stop())
	client.URL = cluster.StartReplica().URL

	assert.Equal(t, generationID, client.Pull(0).GenerationID)
}
