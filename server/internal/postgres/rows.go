package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// listRows runs one query outside a transaction and converts each row with scanRow.
func listRows[T any](ctx context.Context, db *DB, scanRow pgx.RowToFunc[T], sql string, arguments ...any) ([]T, error) {
	rows, err := db.pool.Query(ctx, sql, arguments...)
	if err != nil {
		return nil, explainMissingSchema(err)
	}
	values, err := pgx.CollectRows(rows, scanRow)
	return values, explainMissingSchema(err)
}

// findRow maps the first row's columns to T's fields by position. It returns nil if there is no row.
func findRow[T any](ctx context.Context, db *DB, sql string, arguments ...any) (*T, error) {
	values, err := listRows(ctx, db, pgx.RowToAddrOfStructByPos[T], sql, arguments...)
	if err != nil || len(values) == 0 {
		return nil, err
	}
	return values[0], nil
}
