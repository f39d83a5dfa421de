// Package postgres stores the server's data in PostgreSQL.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const defaultConnectTimeout = 5 * time.Second

// DB is a connection pool. It is safe for concurrent use.
type DB struct {
	pool *pgxpool.Pool
}

// Open connects to the database at databaseURL and verifies the connection.
func Open(ctx context.Context, databaseURL string) (*DB, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if config.ConnConfig.ConnectTimeout == 0 {
		config.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, &ConnectError{Host: config.ConnConfig.Host, Port: config.ConnConfig.Port, Err: err}
	}
	return &DB{pool: pool}, nil
}

// Close waits for running queries and closes every connection.
func (db *DB) Close() { db.pool.Close() }

// ConnectError reports that Open could not connect.
type ConnectError struct {
	Host string
	Port uint16
	Err  error
}

// Error names only the innermost cause, because pgx reports each of its
// connection attempts on a separate line.
func (e *ConnectError) Error() string {
	return fmt.Sprintf("cannot connect to PostgreSQL at %s:%d (%v); check that it is running and that DATABASE_URL is correct",
		e.Host, e.Port, findRootCause(e.Err))
}

func (e *ConnectError) Unwrap() error { return e.Err }

func findRootCause(err error) error {
	if joined, isJoined := err.(interface{ Unwrap() []error }); isJoined {
		causes := joined.Unwrap()
		return findRootCause(causes[len(causes)-1])
	}
	if cause := errors.Unwrap(err); cause != nil {
		return findRootCause(cause)
	}
	return err
}

// readConsistently runs read in a transaction whose queries all see the same commits.
func (db *DB) readConsistently(ctx context.Context, read func(pgx.Tx) error) error {
	return pgx.BeginTxFunc(ctx, db.pool, pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}, read)
}
