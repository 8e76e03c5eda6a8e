package records

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"marguerite/server/api"
	"marguerite/server/internal/realtime"
)

// recordsPerStatement divides a large batch, so that its validation and its storage overlap.
const recordsPerStatement = 500

// Push stores each valid record that is later than the stored one, in one transaction, and returns
// a result for every document in order. Repeating a push changes nothing.
func (s *Store) Push(ctx context.Context, accountID uuid.UUID, schemaVersion int, documents []api.Record) (api.PushResponse, error) {
	db := s.DB.WithContext(ctx)
	batch := make([]*pushedRecord, len(documents))
	for index, document := range documents {
		batch[index] = &pushedRecord{document: document}
	}
	response, err := s.storeBatch(db, accountID, schemaVersion, batch)
	if err != nil {
		return api.PushResponse{}, err
	}
	// PostgreSQL serializes the commits of all transactions that notify, disk flush included, so this
	// runs after the upsert's commit. If the server stops in between, the device repeats its push,
	// which is why a push of stale records notifies too.
	if slices.ContainsFunc(batch, isValid) {
		if err := realtime.Publish(db, realtime.RecordsChanged, accountID); err != nil {
			return api.PushResponse{}, err
		}
	}
	if err := resolveStaleRecords(db, accountID, batch); err != nil {
		return api.PushResponse{}, err
	}
	response.Results = make([]api.PushResult, len(batch))
	for index, record := range batch {
		response.Results[index] = record.result
	}
	response.ServerTime = s.Now().UnixMilli()
	return response, nil
}

// storeBatch validates and upserts batch. While PostgreSQL stores one chunk, the next is validated.
func (s *Store) storeBatch(db *gorm.DB, accountID uuid.UUID, schemaVersion int, batch []*pushedRecord) (response api.PushResponse, err error) {
	if len(batch) <= recordsPerStatement {
		s.validateRecords(batch)
		return upsertRecords(db, accountID, schemaVersion, selectCandidates(batch))
	}
	chunks := slices.Collect(slices.Chunk(batch, recordsPerStatement))
	validatedChunks := make(chan []*pushedRecord, len(chunks))
	go func() {
		for _, chunk := range chunks {
			s.validateRecords(chunk)
			validatedChunks <- chunk
		}
	}()
	err = db.Transaction(func(tx *gorm.DB) error {
		for index := range chunks {
			chunkResponse, err := upsertRecords(tx, accountID, schemaVersion, selectCandidates(<-validatedChunks))
			if err != nil {
				return err
			}
			if index == 0 {
				response = chunkResponse
			}
			response.Version = chunkResponse.Version
		}
		return nil
	})
	return response, err
}

// isValid reports whether record passed validation. After the upsert, an empty status means stale.
func isValid(record *pushedRecord) bool {
	return record.result.Status == "" || record.result.Status == api.PushResultStatusAccepted
}

// selectCandidates returns the valid records in order. Of several with one key, it keeps the latest.
func selectCandidates(batch []*pushedRecord) []*pushedRecord {
	candidates := make([]*pushedRecord, 0, len(batch))
	indexByKey := make(map[recordKey]int, len(batch))
	for _, record := range batch {
		if record.result.Status != "" {
			continue
		}
		index, isRepeated := indexByKey[record.key]
		if !isRepeated {
			indexByKey[record.key] = len(candidates)
			candidates = append(candidates, record)
		} else if record.updatedAt > candidates[index].updatedAt {
			candidates[index] = record
		}
	}
	return candidates
}
