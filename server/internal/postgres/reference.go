package postgres

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"tierline.app/server/internal/catalog"
)

// recordSeed yields a row in the relation "unseeded" only the first time that
// it runs for table $1 and key $2.
const recordSeed = `WITH unseeded AS (
	INSERT INTO seeded_defaults (table_name, key) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING key) `

// SeedReference inserts the entries of reference that were never seeded. Rows
// that an operator added, changed or deleted stay as they are.
func (db *DB) SeedReference(ctx context.Context, reference catalog.Reference) error {
	var batch pgx.Batch
	batch.Queue(`INSERT INTO program (facts) VALUES ($1) ON CONFLICT DO NOTHING`, reference.Program)
	for _, ship := range reference.Ships {
		batch.Queue(recordSeed+`INSERT INTO ships (id, name, class, max_guests)
			SELECT key, $3, $4, $5 FROM unseeded ON CONFLICT DO NOTHING`,
			"ships", ship.ID(), ship.Name, ship.Class, ship.MaxGuests)
	}
	for _, port := range reference.Ports {
		batch.Queue(recordSeed+`INSERT INTO ports (name, aliases, region)
			SELECT key, coalesce($3::text[], '{}'), $4 FROM unseeded ON CONFLICT DO NOTHING`,
			"ports", port.Name, port.Aliases, port.Region)
	}
	for index, rule := range reference.RegionRules {
		batch.Queue(recordSeed+`INSERT INTO region_rules (keyword, region, position, is_fallback)
			SELECT key, $3, $4, $5 FROM unseeded ON CONFLICT DO NOTHING`,
			"region_rules", rule.Keyword, rule.Region, index+1, rule.IsFallback)
	}
	// A batch runs in one implicit transaction.
	if err := db.pool.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("seed reference data: %w", err)
	}
	return nil
}

// LoadReference returns the reference data with the operators' corrections.
func (db *DB) LoadReference(ctx context.Context) (reference catalog.Reference, err error) {
	err = db.readConsistently(ctx, func(tx pgx.Tx) error {
		reference, err = loadReference(ctx, tx)
		return err
	})
	if err != nil {
		return reference, fmt.Errorf("load reference data: %w", err)
	}
	return reference, nil
}

func loadReference(ctx context.Context, tx pgx.Tx) (reference catalog.Reference, err error) {
	if err = tx.QueryRow(ctx, `SELECT facts FROM program`).Scan(&reference.Program); err != nil {
		return reference, fmt.Errorf("read program.facts: %w", explainMissingSchema(err))
	}
	if reference.Ships, err = queryStructs[catalog.Ship](ctx, tx,
		`SELECT name, class, max_guests FROM ships ORDER BY id`); err != nil {
		return reference, err
	}
	if reference.Ports, err = queryStructs[catalog.Port](ctx, tx,
		`SELECT name, aliases, region FROM ports ORDER BY name`); err != nil {
		return reference, err
	}
	reference.RegionRules, err = queryStructs[catalog.RegionRule](ctx, tx,
		`SELECT keyword, region, is_fallback FROM region_rules ORDER BY position, length(keyword) DESC, keyword`)
	return reference, err
}
