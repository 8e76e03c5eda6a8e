package records_test

import (
	"net/http"
	"slices"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"

	"marguerite/server/api"
	"marguerite/server/internal/servertest"
)

func TestPullReturnsOnlyRecordsStoredAfterItsCursor(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	records := servertest.NewFixedCosts(2)
	client.Push(records...)
	cursor := client.Pull(0).Version
	revised := records[0].Revise("Revised", 2000)
	client.Push(revised)

	assert.Equal(t, []servertest.Record{revised}, client.Pull(cursor).Records)
}

func TestEmptyPageKeepsTheCursor(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	cursor := client.Push(servertest.NewFixedCost("Rent")).Version

	page := client.Pull(cursor)

	assert.Equal(t, []servertest.Record{}, page.Records)
	assert.Equal(t, cursor, page.Version)
	assert.False(t, page.HasMore)
}

func TestPageIsBoundedByRecordCount(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	records := servertest.NewFixedCosts(5001)
	for batch := range slices.Chunk(records, 2000) {
		client.Push(batch...)
	}

	first := client.Pull(0)
	second := client.Pull(first.Version)

	assert.Equal(t, records[:5000], first.Records)
	assert.True(t, first.HasMore)
	assert.Equal(t, records[5000:], second.Records)
	assert.False(t, second.HasMore)
}

func TestPageIsBoundedByBytes(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	for range 17 {
		client.PushDocuments(padRecord(256 << 10))
	}

	first := client.Pull(0)

	assert.Len(t, first.Records, 16)
	assert.True(t, first.HasMore)
	assert.Len(t, client.Pull(first.Version).Records, 1)
}

func TestPollingReaderMissesNoRecordOfConcurrentPushes(t *testing.T) {
	const writerCount, pushCount = 6, 40
	cluster := servertest.StartCluster(t)
	reader := cluster.SignUp()
	replicas := []*servertest.Replica{cluster.Replica, cluster.StartReplica()}
	expected := servertest.NewFixedCosts(writerCount * pushCount * 2)
	var finishedWriterCount atomic.Int32
	for index, share := range slices.Collect(slices.Chunk(expected, pushCount*2)) {
		writer := replicas[index%len(replicas)].SignIn(reader)
		go func() {
			defer finishedWriterCount.Add(1)
			for batch := range slices.Chunk(share, 2) {
				writer.Push(batch...)
			}
		}()
	}

	var received []servertest.Record
	var cursor int64
	for isLastPull := false; !isLastPull; {
		isLastPull = finishedWriterCount.Load() == writerCount
		page := reader.Pull(cursor)
		received, cursor = append(received, page.Records...), page.Version
	}

	assert.ElementsMatch(t, listIDs(expected), listIDs(received))
}

func TestPullRefusesAnInvalidCursor(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()

	for _, query := range []string{"", "?since=-1", "?since=2027-01-10"} {
		client.Get("/sync/pull"+query).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func listIDs(records []servertest.Record) (ids []string) {
	for _, record := range records {
		ids = append(ids, record.ID)
	}
	return ids
}
