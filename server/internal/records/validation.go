package records

import (
	"fmt"
	"slices"
	"strconv"
	"strings"
	"sync"
	"time"

	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"

	"marguerite/server/api"
	"marguerite/server/internal/schema"
)

const (
	maxRecordBytes = 256 << 10
	maxClockSkew   = time.Minute
	// validationChunkSize is how many records one goroutine validates.
	validationChunkSize = 250
)

type recordKey struct {
	recordType string
	id         uuid.UUID
}

// pushedRecord is one element of a push. Its result has no status until its outcome is known.
type pushedRecord struct {
	key       recordKey
	updatedAt int64
	document  api.Record
	result    api.PushResult
}

// validateRecords sets the result of each record that is rejected or dated in the future.
func (s *Store) validateRecords(documents []api.Record) []*pushedRecord {
	batch := make([]*pushedRecord, len(documents))
	for index, document := range documents {
		batch[index] = &pushedRecord{document: document}
	}
	latestTimestamp := s.Now().Add(maxClockSkew).UnixMilli()
	var group sync.WaitGroup
	for chunk := range slices.Chunk(batch, validationChunkSize) {
		group.Go(func() {
			for _, record := range chunk {
				if err := s.parseRecord(record); err != nil {
					record.result = api.PushResult{Status: api.PushResultStatusRejected, Reason: new(err.Error())}
				} else if record.updatedAt > latestTimestamp {
					record.result.Status = api.PushResultStatusClockSkew
				}
			}
		})
	}
	group.Wait()
	return batch
}

// parseRecord validates the record's document, and sets its key and timestamp.
func (s *Store) parseRecord(record *pushedRecord) error {
	if len(record.document) > maxRecordBytes {
		return fmt.Errorf("record has %d bytes, and the limit is %d", len(record.document), maxRecordBytes)
	}
	var data jsontext.Value
	// The visited values have passed validation, so parsing them cannot fail.
	err := s.Validator.VisitObject("Record", record.document, func(name string, value jsontext.Value) {
		switch name {
		case "type":
			record.key.recordType = string(schema.Unquote(value))
		case "id":
			record.key.id, _ = uuid.ParseBytes(schema.Unquote(value))
		case "updatedAt":
			// JSON may write an integer as 1e3 or 1000.0. The schema's maximum is exact in a float64.
			updatedAt, _ := strconv.ParseFloat(string(value), 64)
			record.updatedAt = int64(updatedAt)
		case "data":
			data = value
		}
	})
	if err != nil {
		return err
	}
	schemaName := strings.ToUpper(record.key.recordType[:1]) + record.key.recordType[1:]
	return s.Validator.Validate(schemaName, data)
}
