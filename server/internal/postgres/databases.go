package postgres

import (
	"context"
	"fmt"
	"net/url"

	"github.com/jackc/pgx/v5"
)

// CreateDatabase creates the database called name on db's server.
func (db *DB) CreateDatabase(ctx context.Context, name string) error {
	if _, err := db.pool.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize()); err != nil {
		return fmt.Errorf("create database %q: %w", name, err)
	}
	return nil
}

// DropDatabase drops the database called name from db's server and ends its sessions.
func (db *DB) DropDatabase(ctx context.Context, name string) error {
	if _, err := db.pool.Exec(ctx, "DROP DATABASE "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)"); err != nil {
		return fmt.Errorf("drop database %q: %w", name, err)
	}
	return nil
}

// ReplaceDatabaseName returns the URL of the database called name on databaseURL's server.
func ReplaceDatabaseName(databaseURL, name string) (string, error) {
	parsed, err := url.Parse(databaseURL)
	if err != nil || parsed.Scheme == "" {
		// The parse error is omitted because it quotes the URL with its password.
		return "", fmt.Errorf("cannot select database %q: the address is not a postgres:// URL", name)
	}
	parsed.Path = "/" + name
	return parsed.String(), nil
}
