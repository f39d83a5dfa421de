package postgres

import (
	"context"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
)

// ImportTx is the transaction in which one file is imported.
type ImportTx struct {
	tx pgx.Tx
}

// BeginImport starts a transaction that holds a lock on each of codes, so that
// imports of the same chart or offer run one after another.
func (db *DB) BeginImport(ctx context.Context, codes []string) (*ImportTx, error) {
	tx, err := db.pool.Begin(ctx)
	if err != nil {
		return nil, fmt.Errorf("begin import: %w", err)
	}
	importTx := &ImportTx{tx: tx}
	// A fixed lock order prevents deadlocks between files that share several codes.
	_, err = tx.Exec(ctx, `SELECT pg_advisory_xact_lock(key)
		FROM (SELECT hashtextextended(code, 0) AS key FROM unnest($1::text[]) AS code ORDER BY key) AS keys`, codes)
	if err != nil {
		importTx.Rollback(ctx)
		return nil, fmt.Errorf("lock codes %v: %w", codes, err)
	}
	return importTx, nil
}

// Rollback discards the transaction. It does nothing after Commit.
func (tx *ImportTx) Rollback(ctx context.Context) {
	// If the rollback fails, pgx closes the connection, which also discards the transaction.
	_ = tx.tx.Rollback(ctx)
}

// ImportRecord is an entry of the import history.
type ImportRecord struct {
	Source          string
	FileName        string
	Status          string
	Codes           []string
	AddedCount      int
	UpdatedCount    int
	RemovedCount    int
	Warnings        []string
	RejectionReason string
}

// Commit adds record to the import history and commits the transaction.
func (tx *ImportTx) Commit(ctx context.Context, record ImportRecord) error {
	_, err := tx.tx.Exec(ctx, `
		INSERT INTO imports (source, file_name, status, codes, added_count, updated_count, removed_count, warnings, rejection_reason)
		VALUES ($1, $2, $3, coalesce($4::text[], '{}'), $5, $6, $7, coalesce($8::text[], '{}'), $9)`,
		record.Source, sanitizeText(record.FileName), record.Status, record.Codes, record.AddedCount,
		record.UpdatedCount, record.RemovedCount, record.Warnings, sanitizeText(record.RejectionReason))
	if err != nil {
		return fmt.Errorf("record import: %w", err)
	}
	if err := tx.tx.Commit(ctx); err != nil {
		return fmt.Errorf("commit import: %w", err)
	}
	return nil
}

// sanitizeText replaces what a text column cannot hold: NUL and invalid UTF-8.
func sanitizeText(text string) string {
	return strings.ToValidUTF8(strings.ReplaceAll(text, "\x00", "\uFFFD"), "\uFFFD")
}
