package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/stdlib"

	"tierline.app/server/internal/catalog"
	"tierline.app/server/migrations"
)

// Migrate applies the pending migrations, then seeds each of references in
// order. Seeding never changes an existing row.
func (db *DB) Migrate(ctx context.Context, references ...catalog.Reference) error {
	if err := db.applyMigrations(); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	for _, reference := range references {
		if err := db.SeedReference(ctx, reference); err != nil {
			return err
		}
	}
	return nil
}

func (db *DB) applyMigrations() error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDB(*db.pool.Config().ConnConfig), &migratepgx.Config{})
	if err != nil {
		return err
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx", driver)
	if err != nil {
		return errors.Join(err, driver.Close())
	}
	if err = migrator.Up(); errors.Is(err, migrate.ErrNoChange) {
		err = nil
	}
	sourceErr, driverErr := migrator.Close()
	return errors.Join(err, sourceErr, driverErr)
}

// explainMissingSchema adds the remedy to an error that an unmigrated database causes.
func explainMissingSchema(err error) error {
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok && (pgErr.Code == pgerrcode.UndefinedTable || pgErr.Code == pgerrcode.UndefinedColumn) {
		return fmt.Errorf("%w; run `tierline migrate` first", err)
	}
	return err
}
