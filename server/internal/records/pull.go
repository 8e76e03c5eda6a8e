package records

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	maxPageRecords = 5000
	maxPageBytes   = 4 << 20
)

// Page is an api.PullResponse whose records are still encoded.
type Page struct {
	ServerTime   int64
	GenerationID uuid.UUID
	// RecordsJSON is the records' JSON, separated by commas.
	RecordsJSON []byte
	// Version is the cursor for the next pull.
	Version int64
	HasMore bool
}

// One record past the count limit is read to learn whether more follow. A record is far smaller
// than maxPageBytes, so a page is never empty while records remain. "version > 0" selects the index.
const readPageSQL = `
SELECT
    string_agg(document, ',') FILTER (WHERE is_in_page),
    coalesce(max(version) FILTER (WHERE is_in_page), @since),
    coalesce(bool_or(NOT is_in_page), false)
FROM (
    SELECT document, version,
        row_number() OVER cumulative <= @maxRecords AND sum(octet_length(document)) OVER cumulative <= @maxBytes AS is_in_page
    FROM records
    WHERE account_id = @accountID AND version > @since AND version > 0
    WINDOW cumulative AS (ORDER BY version ROWS UNBOUNDED PRECEDING)
    ORDER BY version
    LIMIT @rowLimit
) AS candidates`

// Pull returns the first page of the account's records whose version is greater than since.
func (s *Store) Pull(ctx context.Context, accountID uuid.UUID, schemaVersion int, since int64) (Page, error) {
	db := s.DB.WithContext(ctx)
	state, err := registerSchemaVersion(db, accountID, schemaVersion)
	if err != nil {
		return Page{}, err
	}
	page := Page{GenerationID: state.generationID, Version: since}
	if since < state.latestVersion {
		arguments := map[string]any{
			"accountID":  accountID,
			"since":      since,
			"maxRecords": maxPageRecords,
			"maxBytes":   maxPageBytes,
			"rowLimit":   maxPageRecords + 1,
		}
		err := readByIndex(db, func(tx *gorm.DB) error {
			return tx.Raw(readPageSQL, arguments).Row().Scan(&page.RecordsJSON, &page.Version, &page.HasMore)
		})
		if err != nil {
			return Page{}, fmt.Errorf("read records since version %d: %w", since, err)
		}
	}
	page.ServerTime = s.Now().UnixMilli()
	return page, nil
}

// EncodeJSON returns the page as an api.PullResponse. The records were validated when they were
// pushed, so they are copied without the scan that a JSON encoder would make.
func (p Page) EncodeJSON() []byte {
	return fmt.Appendf(nil, `{"serverTime":%d,"generationId":"%s","version":%d,"hasMore":%t,"records":[%s]}`,
		p.ServerTime, p.GenerationID, p.Version, p.HasMore, p.RecordsJSON)
}
