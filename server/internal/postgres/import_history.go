package postgres

import (
	"context"
	"fmt"
	"time"
)

// ImportEntry is a stored import or upload.
type ImportEntry struct {
	ID        string
	CreatedAt time.Time
	ImportRecord
}

// importOutcomeColumns are ImportRecord's fields after Source.
const importOutcomeColumns = `file_name, status, codes, added_count, updated_count, removed_count, warnings, rejection_reason`

// ImportFilter selects entries of the import history. A zero field other than Limit selects all.
type ImportFilter struct {
	Code        string
	Status      string
	HasWarnings bool
	BeforeID    int64
	Limit       int
}

// ListImports returns the entries that match filter, newest first.
func (db *DB) ListImports(ctx context.Context, filter ImportFilter) ([]ImportEntry, error) {
	entries, err := queryStructs[ImportEntry](ctx, db.pool, `
		SELECT id::text, imported_at, source, `+importOutcomeColumns+` FROM imports
		WHERE ($1 = '' OR $1 = ANY(codes)) AND ($2 = '' OR status = $2)
			AND (NOT $3 OR warnings <> '{}') AND ($4::bigint = 0 OR id < $4)
		ORDER BY imports.id DESC LIMIT $5`,
		filter.Code, filter.Status, filter.HasWarnings, filter.BeforeID, filter.Limit)
	if err != nil {
		return nil, fmt.Errorf("list imports matching %+v: %w", filter, err)
	}
	return entries, nil
}
