package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// querier is the pool or a transaction.
type querier interface {
	Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error)
}

// queryRows converts each row of the result with scanRow.
func queryRows[T any](ctx context.Context, source querier, scanRow pgx.RowToFunc[T], sql string, arguments ...any) ([]T, error) {
	// CollectRows reports Query's error too.
	rows, _ := source.Query(ctx, sql, arguments...)
	values, err := pgx.CollectRows(rows, scanRow)
	return values, explainMissingSchema(err)
}

// queryStructs maps the result's columns to T's fields by position.
func queryStructs[T any](ctx context.Context, source querier, sql string, arguments ...any) ([]T, error) {
	return queryRows(ctx, source, pgx.RowToStructByPos[T], sql, arguments...)
}

// findStruct returns the first of queryStructs' results, or nil if there is none.
func findStruct[T any](ctx context.Context, source querier, sql string, arguments ...any) (*T, error) {
	values, err := queryStructs[T](ctx, source, sql, arguments...)
	if err != nil || len(values) == 0 {
		return nil, err
	}
	return &values[0], nil
}
