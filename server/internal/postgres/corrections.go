package postgres

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"tierline.app/server/internal/catalog"
)

// CorrectionKind names the reference table that a Correction belongs to.
type CorrectionKind string

// The kinds.
const (
	CorrectionKindShip      CorrectionKind = "ship"
	CorrectionKindPort      CorrectionKind = "port"
	CorrectionKindItinerary CorrectionKind = "itinerary"
)

// Correction is a row of reference data that an operator added.
type Correction struct {
	Kind CorrectionKind
	Name string
	// Value is a ship's class, or the region of a port or an itinerary.
	Value string
	// MaxGuests applies only to a ship.
	MaxGuests int
}

// SaveCorrection creates or replaces correction.
func (db *DB) SaveCorrection(ctx context.Context, correction Correction) (err error) {
	switch correction.Kind {
	case CorrectionKindShip:
		_, err = db.pool.Exec(ctx, `INSERT INTO ships (id, name, class, max_guests) VALUES ($1, $2, $3, $4)
			ON CONFLICT (id) DO UPDATE SET class = $3, max_guests = $4`,
			catalog.Slugify(correction.Name), correction.Name, correction.Value, correction.MaxGuests)
	case CorrectionKindPort:
		_, err = db.pool.Exec(ctx, `INSERT INTO ports (name, region) VALUES ($1, $2)
			ON CONFLICT (name) DO UPDATE SET region = $2`, correction.Name, correction.Value)
	case CorrectionKindItinerary:
		// As a fallback, a vague itinerary such as "Getaway" cannot change the region of "Sydney Getaway".
		_, err = db.pool.Exec(ctx, `INSERT INTO region_rules (keyword, region, is_fallback) VALUES ($1, $2, true)
			ON CONFLICT (keyword) DO UPDATE SET region = $2`, correction.Name, correction.Value)
	}
	if err != nil {
		return fmt.Errorf("save correction of %s %q: %w", correction.Kind, correction.Name, err)
	}
	return nil
}

// DeleteCorrection removes the correction of name. It never removes seeded reference data.
func (db *DB) DeleteCorrection(ctx context.Context, kind CorrectionKind, name string) error {
	_, err := db.pool.Exec(ctx, `
		WITH ship AS (DELETE FROM ships WHERE $1 = 'ship' AND name = $2 AND `+isAddedShip+`),
			port AS (DELETE FROM ports WHERE $1 = 'port' AND name = $2 AND `+isAddedPort+`)
		DELETE FROM region_rules WHERE $1 = 'itinerary' AND keyword = $2 AND `+isAddedRule, kind, sanitizeText(name))
	if err != nil {
		return fmt.Errorf("delete correction of %s %q: %w", kind, name, err)
	}
	return nil
}

const (
	isAddedShip = `id NOT IN (SELECT key FROM seeded_defaults WHERE table_name = 'ships')`
	isAddedPort = `name NOT IN (SELECT key FROM seeded_defaults WHERE table_name = 'ports')`
	isAddedRule = `keyword NOT IN (SELECT key FROM seeded_defaults WHERE table_name = 'region_rules')`
)

// ListCorrections returns the ships, ports and itineraries that operators added, in that order.
func (db *DB) ListCorrections(ctx context.Context) ([]Correction, error) {
	corrections, err := queryStructs[Correction](ctx, db.pool, `
		SELECT 'ship' AS kind, name, class, max_guests FROM ships WHERE `+isAddedShip+`
		UNION ALL SELECT 'port', name, region, 0 FROM ports WHERE `+isAddedPort+`
		UNION ALL SELECT 'itinerary', keyword, region, 0 FROM region_rules WHERE `+isAddedRule+`
		ORDER BY kind DESC, name`)
	if err != nil {
		return nil, fmt.Errorf("list corrections: %w", err)
	}
	return corrections, nil
}

// ListSailingRoutes returns each distinct combination of ship, departure port
// and itinerary in the catalog. The versions' other fields are zero.
func (db *DB) ListSailingRoutes(ctx context.Context) ([]catalog.SailingVersion, error) {
	versions, err := queryRows(ctx, db.pool, pgx.RowToStructByNameLax[catalog.SailingVersion],
		`SELECT DISTINCT ship, departure_port, itinerary FROM rewards ORDER BY ship, departure_port, itinerary`)
	if err != nil {
		return nil, fmt.Errorf("list sailing routes: %w", err)
	}
	return versions, nil
}
