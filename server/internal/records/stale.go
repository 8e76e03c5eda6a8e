package records

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"marguerite/server/api"
	"marguerite/server/internal/apperror"
)

// maxStaleBytes bounds the reply to small records whose stored versions are large.
const maxStaleBytes = 4 * MaxBatchBytes

const readStoredSQL = `
SELECT ordinal - 1, (
    SELECT document FROM records
    WHERE account_id = @accountID AND records.id = pushed.id AND records.type = pushed.type
)
FROM unnest(CAST(@ids AS uuid[]), CAST(@types AS text[])) WITH ORDINALITY AS pushed (id, type, ordinal)`

// resolveStaleRecords answers each record that has no result yet with the stored one.
func resolveStaleRecords(db *gorm.DB, accountID uuid.UUID, batch []*pushedRecord) error {
	var staleRecords []*pushedRecord
	for _, record := range batch {
		if record.result.Status == "" {
			staleRecords = append(staleRecords, record)
		}
	}
	if len(staleRecords) == 0 {
		return nil
	}
	return readByIndex(db, func(tx *gorm.DB) error { return readStoredRecords(tx, accountID, staleRecords) })
}

func readStoredRecords(tx *gorm.DB, accountID uuid.UUID, staleRecords []*pushedRecord) error {
	rows, err := tx.Raw(readStoredSQL, buildKeyArguments(accountID, staleRecords)).Rows()
	if err != nil {
		return fmt.Errorf("read %d stored records: %w", len(staleRecords), err)
	}
	defer rows.Close()
	byteCount := 0
	for rows.Next() {
		var index int64
		var document []byte
		if err := rows.Scan(&index, &document); err != nil {
			return fmt.Errorf("scan stored record: %w", err)
		}
		if document == nil {
			// Only the deletion of the account removes a record.
			return apperror.ErrUnauthorized
		}
		if byteCount += len(document); byteCount > maxStaleBytes {
			return apperror.New(api.ErrorCodePayloadTooLarge, "the stale records of this batch exceed %d bytes: push fewer records", maxStaleBytes)
		}
		staleRecords[index].result = api.PushResult{Status: api.PushResultStatusStale, Record: new(api.Record(document))}
	}
	return rows.Err()
}
