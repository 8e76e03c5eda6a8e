package records

import (
	"cmp"
	"database/sql"
	"errors"
	"fmt"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"

	"marguerite/server/api"
)

// The account's row stays locked until the commit. Its pushes therefore commit in version order,
// and a pull can never pass over a version that commits later. The statement returns no row if the
// account is deleted or refuses the schema version.
const upsertSQL = `
WITH locked AS (
    SELECT id AS account_id, record_version AS previous_version FROM accounts
    WHERE id = @accountID AND schema_version <= @schemaVersion
    FOR NO KEY UPDATE
), accepted AS (
    INSERT INTO records (account_id, id, type, updated_at, document, version)
    SELECT account_id, id, type, updated_at, document, previous_version + ordinal
    FROM locked, unnest(
        CAST(@ids AS uuid[]), CAST(@types AS text[]), CAST(@timestamps AS bigint[]), CAST(@documents AS text[])
    ) WITH ORDINALITY AS pushed (id, type, updated_at, document, ordinal)
    ON CONFLICT (account_id, id, type) DO UPDATE
    SET updated_at = excluded.updated_at, document = excluded.document, version = excluded.version
    WHERE records.updated_at < excluded.updated_at
    RETURNING version
)
UPDATE accounts
SET record_version = coalesce((SELECT max(version) FROM accepted), previous_version), schema_version = @schemaVersion
FROM locked WHERE accounts.id = locked.account_id
RETURNING (SELECT id FROM generation), previous_version, record_version,
    array_to_json(ARRAY(SELECT version - previous_version - 1 FROM accepted))`

// upsertRecords sets the result of each candidate that it stores, and returns a response with the
// generation and the versions. The candidates' keys must be distinct.
func upsertRecords(db *gorm.DB, accountID uuid.UUID, schemaVersion int, candidates []*pushedRecord) (response api.PushResponse, err error) {
	arguments := buildKeyArguments(accountID, candidates)
	arguments["schemaVersion"] = schemaVersion
	arguments["timestamps"] = buildArray(candidates, func(record *pushedRecord) int64 { return record.updatedAt })
	arguments["documents"] = buildArray(candidates, func(record *pushedRecord) []byte { return record.document })

	var acceptedIndexesJSON []byte
	err = db.Raw(upsertSQL, arguments).Row().Scan(&response.GenerationID, &response.PreviousVersion, &response.Version, &acceptedIndexesJSON)
	if errors.Is(err, sql.ErrNoRows) {
		_, refusal := registerSchemaVersion(db, accountID, schemaVersion)
		return response, cmp.Or(refusal, err)
	}
	if err != nil {
		return response, fmt.Errorf("upsert %d records: %w", len(candidates), err)
	}
	var acceptedIndexes []int
	if err := json.Unmarshal(acceptedIndexesJSON, &acceptedIndexes); err != nil {
		return response, fmt.Errorf("decode accepted indexes: %w", err)
	}
	for _, index := range acceptedIndexes {
		candidates[index].result.Status = api.PushResultStatusAccepted
	}
	return response, nil
}

func buildKeyArguments(accountID uuid.UUID, batch []*pushedRecord) map[string]any {
	return map[string]any{
		"accountID": accountID,
		"ids":       buildArray(batch, func(record *pushedRecord) pgtype.UUID { return pgtype.UUID{Bytes: record.key.id, Valid: true} }),
		"types":     buildArray(batch, func(record *pushedRecord) string { return record.key.recordType }),
	}
}

// buildArray returns one array parameter. GORM would expand a slice into a parameter per element.
func buildArray[Element any](batch []*pushedRecord, getElement func(*pushedRecord) Element) pgtype.Array[Element] {
	elements := make([]Element, len(batch))
	for index, record := range batch {
		elements[index] = getElement(record)
	}
	dimension := pgtype.ArrayDimension{Length: int32(len(elements)), LowerBound: 1} //nolint:gosec // At most maxBatchRecords.
	return pgtype.Array[Element]{Elements: elements, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}
