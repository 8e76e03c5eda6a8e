package records_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marguerite/server/api"
	"marguerite/server/internal/servertest"
)

// padRecord returns a valid record of exactly byteCount bytes.
func padRecord(byteCount int) string {
	document := servertest.NewFixedCost("Padded").Encode()
	return "{" + strings.Repeat(" ", byteCount-len(document)) + document[1:]
}

func TestBadRecordDoesNotBlockItsBatch(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	template := servertest.NewFixedCost("Rent")
	template.ID = "abcdef00-0000-4000-8000-000000000000"
	replace := func(old, replacement string) string { return strings.Replace(template.Encode(), old, replacement, 1) }
	badRecords := map[string]string{
		"null":                 "null",
		"not an object":        "[]",
		"unknown type":         replace("fixedCost", "error"),
		"data of another type": replace("fixedCost", "item"),
		"upper-case id":        replace("abcdef", "ABCDEF"),
		"negative timestamp":   replace(":1000", ":-1"),
		"fractional timestamp": replace(":1000", ":1.5"),
		"missing field":        replace(`"amount":950.5,`, ""),
		"unknown field":        replace(`"amount"`, `"extra":1,"amount"`),
		"duplicate name":       replace(`"amount"`, `"amount":-1,"amount"`),
		"negative amount":      replace("950.5", "-1"),
		"infinite amount":      replace("950.5", "1e999"),
		"null character":       replace("Rent", `\u0000`),
		"lone surrogate":       replace("Rent", `\ud83c`),
		"invalid UTF-8":        replace("Rent", "\xff"),
		"deep nesting":         replace(`"Rent"`, strings.Repeat("[", 5000)+strings.Repeat("]", 5000)),
		"too large":            padRecord(256<<10 + 1),
	}
	for name, badRecord := range badRecords {
		good := servertest.NewFixedCosts(2)

		response := client.PushDocuments(good[0].Encode(), badRecord, good[1].Encode())

		require.Equal(t, []api.PushResultStatus{accepted, rejected, accepted}, listStatuses(response), name)
		assert.NotEmpty(t, *response.Results[1].Reason, name)
		assert.Equal(t, good, client.Pull(response.PreviousVersion).Records, name)
	}
}

func TestRecordIsReadWhateverItsJSONStyle(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	record := servertest.NewFixedCost("Rent")
	restyled := fmt.Sprintf(`{ "data" : {"label":"Rent","amount":950.5,"frequency":"month","presetKey":null},
		"updatedAt" :	1.0e3, "deleted": false, "id": "%s", "type": "fixed\u0043ost" }`, record.ID)

	response := client.PushDocuments(restyled, record.Encode(), record.Revise("Earlier", 999).Encode())

	assert.Equal(t, []api.PushResultStatus{accepted, stale, stale}, listStatuses(response))
}

func TestRecordAtTheSizeLimitIsAccepted(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()

	assert.Equal(t, accepted, client.PushDocuments(padRecord(256 << 10)).Results[0].Status)
}

func TestBatchOfMoreThan2000RecordsIsRefusedWhole(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()

	response := client.Post("/sync/push", map[string]any{"records": servertest.NewFixedCosts(2001)})

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	assert.Empty(t, client.Pull(0).Records)
}

func TestMalformedBatchIsRefused(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()
	tooDeep := servertest.EncodeBatch(strings.Repeat("[", 10_000) + strings.Repeat("]", 10_000))

	for _, body := range []string{"", "null", "{}", `{"records":{}}`, `{"records":[{"type":`, `{"records":[],"extra":1}`, tooDeep} {
		client.Post("/sync/push", body).RequireError(http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestEmptyBatchHasNoResults(t *testing.T) {
	client := servertest.StartCluster(t).SignUp()

	assert.Equal(t, []api.PushResult{}, client.Push().Results)
}
