package records_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marguerite/server/api"
	"marguerite/server/internal/servertest"
)

const (
	accepted  = api.PushResultStatusAccepted
	stale     = api.PushResultStatusStale
	clockSkew = api.PushResultStatusClockSkew
	rejected  = api.PushResultStatusRejected
)

func listStatuses(response api.PushResponse) (statuses []api.PushResultStatus) {
	for _, result := range response.Results {
		statuses = append(statuses, result.Status)
	}
	return statuses
}

func TestLaterRecordReplacesTheStoredOne(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	record := servertest.NewFixedCost("Rent")
	client.Push(record)
	later := record.Revise("Shop rent", record.UpdatedAt+1)

	response := client.Push(later)

	assert.Equal(t, accepted, response.Results[0].Status)
	assert.Equal(t, []servertest.Record{later}, client.Pull(0).Records)
}

func TestEarlierOrEqualTimestampIsStaleAndReturnsTheStoredRecord(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	stored := servertest.NewFixedCost("Rent")
	client.Push(stored)

	for _, updatedAt := range []int64{0, stored.UpdatedAt - 1, stored.UpdatedAt} {
		result := client.Push(stored.Revise("Other", updatedAt)).Results[0]

		require.Equal(t, stale, result.Status)
		assert.JSONEq(t, stored.Encode(), string(*result.Record))
	}
	assert.Equal(t, []servertest.Record{stored}, client.Pull(0).Records)
}

func TestTimestampOverAMinuteAheadIsClockSkew(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	withinLimit, pastLimit := servertest.NewFixedCost("Rent"), servertest.NewFixedCost("Wages")
	withinLimit.UpdatedAt = time.Now().Add(59 * time.Second).UnixMilli()
	pastLimit.UpdatedAt = time.Now().Add(90 * time.Second).UnixMilli()

	response := client.Push(withinLimit, pastLimit)

	assert.Equal(t, []api.PushResultStatus{accepted, clockSkew}, listStatuses(response))
	assert.Equal(t, []servertest.Record{withinLimit}, client.Pull(0).Records)
}

func TestResultsFollowTheOrderOfTheRequest(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	stored := servertest.NewFixedCosts(2)
	client.Push(stored...)

	response := client.Push(servertest.NewFixedCost(""), stored[1], servertest.NewFixedCost("New"), stored[0])

	require.Equal(t, []api.PushResultStatus{rejected, stale, accepted, stale}, listStatuses(response))
	assert.JSONEq(t, stored[1].Encode(), string(*response.Results[1].Record))
	assert.JSONEq(t, stored[0].Encode(), string(*response.Results[3].Record))
}

func TestLatestOfARepeatedIDInOneBatchIsKept(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	record := servertest.NewFixedCost("First")
	latest := record.Revise("Latest", 3000)

	response := client.Push(record, latest, record.Revise("Tie", 3000), record.Revise("Middle", 2000))

	assert.Equal(t, []api.PushResultStatus{stale, accepted, stale, stale}, listStatuses(response))
	assert.Equal(t, []servertest.Record{latest}, client.Pull(0).Records)
}

func TestOneIDCanNameRecordsOfTwoTypes(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	cost := servertest.NewFixedCost("Rent")
	contact := servertest.Record{Type: "contactDetails", ID: cost.ID, Data: map[string]any{"shopName": "", "phone": "", "address": ""}}

	client.Push(cost, contact)

	assert.Equal(t, []servertest.Record{cost, contact}, client.Pull(0).Records)
}

func TestDeletedRecordKeepsItsData(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	record := servertest.NewFixedCost("Rent")
	record.Deleted = true

	client.Push(record)

	assert.Equal(t, []servertest.Record{record}, client.Pull(0).Records)
}

func TestUserTextIsStoredAsText(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	record := servertest.NewFixedCost(`Œillet 🌼 '); DROP TABLE records; -- "{a,b}" \u0000 \ @accountID ? %s`)

	client.Push(record)

	assert.Equal(t, []servertest.Record{record}, client.Pull(0).Records)
}

func TestPushReportsTheVersionsAroundIt(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	stored := servertest.NewFixedCost("Rent")
	client.Push(stored)
	cursor := client.Pull(0).Version

	response := client.Push(servertest.NewFixedCost("Wages"), stored)

	assert.Equal(t, cursor, response.PreviousVersion)
	assert.Equal(t, client.Pull(cursor).Version, response.Version)
}

func TestBatchOfSeveralStatementsReportsTheVersionsAroundAllOfIt(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	first := client.Push(servertest.NewFixedCost("Rent"))
	batch := make([]servertest.Record, 1200)
	for index := range batch {
		batch[index] = servertest.NewFixedCost("Wages")
	}

	response := client.Push(batch...)

	page := client.Pull(response.PreviousVersion)
	assert.Equal(t, first.Version, response.PreviousVersion)
	assert.Equal(t, batch, page.Records)
	assert.Equal(t, page.Version, response.Version)
}

func TestStalePushLeavesTheVersion(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	record := servertest.NewFixedCost("Rent")
	version := client.Push(record).Version

	response := client.Push(record)

	assert.Equal(t, version, response.PreviousVersion)
	assert.Equal(t, version, response.Version)
}

func TestPushIsRefusedWhenItsStaleRecordsAreTooLargeToReturn(t *testing.T) {
	cluster := servertest.StartCluster(t)
	client := cluster.SignUp()
	stored := servertest.NewFixedCosts(140)
	client.Push(stored...)
	require.NoError(t, cluster.DB.Exec("UPDATE records SET document = document || repeat(' ', 250000)").Error)

	response := client.Post("/sync/push", map[string]any{"records": stored})

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
}
