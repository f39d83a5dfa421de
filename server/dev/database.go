package main

import (
	"context"
	"errors"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"tierline.app/server/internal/postgres"
)

// maintenanceDatabase exists on every PostgreSQL server.
const maintenanceDatabase = "postgres"

func openOrCreateDatabase(ctx context.Context, databaseURL string) (*postgres.DB, error) {
	db, err := postgres.Open(ctx, databaseURL)
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); !ok || pgErr.Code != pgerrcode.InvalidCatalogName {
		return db, err
	}
	target, err := pgconn.ParseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	maintenanceURL, err := postgres.ReplaceDatabaseName(databaseURL, maintenanceDatabase)
	if err != nil {
		return nil, err
	}
	server, err := postgres.Open(ctx, maintenanceURL)
	if err != nil {
		return nil, err
	}
	defer server.Close()
	if err := server.CreateDatabase(ctx, target.Database); err != nil {
		return nil, err
	}
	return postgres.Open(ctx, databaseURL)
}
