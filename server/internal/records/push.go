package records

import (
	"context"

	"github.com/google/uuid"

	"marguerite/server/api"
	"marguerite/server/internal/realtime"
)

// Push stores each valid record that is later than the stored one, in one transaction, and returns
// a result for every document in order. Repeating a push changes nothing.
func (s *Store) Push(ctx context.Context, accountID uuid.UUID, schemaVersion int, documents []api.Record) (api.PushResponse, error) {
	db := s.DB.WithContext(ctx)
	batch := s.validateRecords(documents)
	candidates := selectCandidates(batch)
	response, err := upsertRecords(db, accountID, schemaVersion, candidates)
	if err != nil {
		return api.PushResponse{}, err
	}
	// PostgreSQL serializes the commits of all transactions that notify, disk flush included, so this
	// runs after the upsert's commit. If the server stops in between, the device repeats its push,
	// which is why a push of stale records notifies too.
	if len(candidates) > 0 {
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
