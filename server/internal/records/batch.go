package records

import (
	"bytes"
	"errors"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"

	"marguerite/server/api"
	"marguerite/server/internal/apperror"
)

const (
	// MaxBatchBytes limits the body of a push.
	MaxBatchBytes   = 8 << 20
	maxBatchRecords = 2000
)

var (
	errBatchTooLarge = apperror.New(api.ErrorCodePayloadTooLarge, "records has more than %d elements", maxBatchRecords)
	errInvalidBatch  = apperror.New(api.ErrorCodeInvalidRequest, `body must be the JSON object {"records": [...]}, nested at most 10000 levels deep`)
)

// SplitBatch returns the JSON of each record in the body of a push. It checks only the syntax that
// separates the records, so that a fault inside one record does not block the others.
func SplitBatch(body []byte) ([]api.Record, error) {
	recordCount := 0
	readRecord := func(decoder *jsontext.Decoder, record *api.Record) error {
		if recordCount++; recordCount > maxBatchRecords {
			return errBatchTooLarge
		}
		value, err := decoder.ReadValue()
		*record = bytes.Clone(value)
		return err
	}
	var request api.PushRequest
	err := json.Unmarshal(body, &request,
		json.WithUnmarshalers(json.UnmarshalFromFunc(readRecord)),
		json.RejectUnknownMembers(true),
		jsontext.AllowInvalidUTF8(true),
		jsontext.AllowDuplicateNames(true),
	)
	if errors.Is(err, errBatchTooLarge) {
		return nil, errBatchTooLarge
	}
	if err != nil || request.Records == nil {
		return nil, errInvalidBatch
	}
	return request.Records, nil
}
