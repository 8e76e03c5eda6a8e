package records

import (
	"fmt"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"

	"marguerite/server/api"
)

const (
	maxRecordBytes = 256 << 10
	maxClockSkew   = time.Minute
	// validationChunkSize is how many records one goroutine validates.
	validationChunkSize = 125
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
func (s *Store) validateRecords(batch []*pushedRecord) {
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
}

// parseRecord validates the record's document, and sets its key and timestamp.
func (s *Store) parseRecord(record *pushedRecord) error {
	if len(record.document) > maxRecordBytes {
		return fmt.Errorf("record has %d bytes, and the limit is %d", len(record.document), maxRecordBytes)
	}
	fields, err := s.Validator.DecodeObject("Record", record.document)
	if err != nil {
		return err
	}
	// The schema guarantees each field's type, and its maximum for updatedAt is exact in a float64.
	recordType := fields["type"].(string)
	record.key = recordKey{recordType: recordType, id: uuid.MustParse(fields["id"].(string))}
	record.updatedAt = int64(fields["updatedAt"].(float64))
	return s.Validator.Validate(strings.ToUpper(recordType[:1])+recordType[1:], fields["data"])
}
