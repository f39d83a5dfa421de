package postgres

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"
)

// The statuses that an upload can have besides those of the import history.
const (
	UploadStatusQueued    = "queued"
	UploadStatusImporting = "importing"
	// UploadStatusFailed means that every attempt ended in a server error.
	UploadStatusFailed = "failed"
)

// StartedUpload is an upload that a worker is importing.
type StartedUpload struct {
	FileName string
	Content  []byte
	// AttemptCount includes the current attempt.
	AttemptCount int
}

// CreateUpload queues a file for the workers, and deletes uploads that are no longer listed.
func (db *DB) CreateUpload(ctx context.Context, fileName string, content []byte) error {
	_, err := db.pool.Exec(ctx, `
		WITH expired AS (DELETE FROM uploads WHERE NOT (`+isRecentUpload+`))
		INSERT INTO uploads (file_name, content) VALUES ($1, coalesce($2::bytea, ''))`, sanitizeText(fileName), content)
	if err != nil {
		return fmt.Errorf("create upload %q: %w", fileName, err)
	}
	return nil
}

const isRecentUpload = `content IS NOT NULL OR created_at > now() - interval '1 hour'`

// ListRecentUploads returns the unfinished uploads and those of the last hour, newest first.
func (db *DB) ListRecentUploads(ctx context.Context) ([]ImportEntry, error) {
	uploads, err := queryStructs[ImportEntry](ctx, db.pool, `
		SELECT id::text, created_at, 'upload', `+importOutcomeColumns+`
		FROM uploads WHERE `+isRecentUpload+` ORDER BY created_at DESC`)
	if err != nil {
		return nil, fmt.Errorf("list recent uploads: %w", err)
	}
	return uploads, nil
}

// ListUnfinishedUploadIDs returns the uploads that still need a worker, oldest first.
func (db *DB) ListUnfinishedUploadIDs(ctx context.Context) ([]string, error) {
	ids, err := queryRows(ctx, db.pool, pgx.RowTo[string], `SELECT id::text FROM uploads WHERE content IS NOT NULL ORDER BY created_at`)
	if err != nil {
		return nil, fmt.Errorf("list unfinished uploads: %w", err)
	}
	return ids, nil
}

// StartUpload counts an attempt to import the upload with id. It returns nil if the upload has finished.
func (db *DB) StartUpload(ctx context.Context, id string) (*StartedUpload, error) {
	upload, err := findStruct[StartedUpload](ctx, db.pool, `
		UPDATE uploads SET status = $2, attempt_count = attempt_count + 1 WHERE id = $1 AND content IS NOT NULL
		RETURNING file_name, content, attempt_count`, id, UploadStatusImporting)
	if err != nil {
		return nil, fmt.Errorf("start upload %s: %w", id, err)
	}
	return upload, nil
}

// FinishUpload stores the outcome of the upload with id and discards its content.
func (db *DB) FinishUpload(ctx context.Context, id string, outcome ImportRecord) error {
	_, err := db.pool.Exec(ctx, `
		UPDATE uploads SET content = NULL, status = $2, codes = coalesce($3::text[], '{}'), added_count = $4,
			updated_count = $5, removed_count = $6, warnings = coalesce($7::text[], '{}'), rejection_reason = $8
		WHERE id = $1`,
		id, outcome.Status, outcome.Codes, outcome.AddedCount, outcome.UpdatedCount, outcome.RemovedCount,
		outcome.Warnings, sanitizeText(outcome.RejectionReason))
	if err != nil {
		return fmt.Errorf("finish upload %s: %w", id, err)
	}
	return nil
}
