package postgres

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"tierline.app/server/internal/catalog"
)

// Catalog is the stored catalog at one revision. Callers must not modify it,
// because later loads share its rows.
type Catalog struct {
	Revision  string
	Reference catalog.Reference
	// Charts are sorted by month, newest first, then by series.
	Charts []Chart
	// Offers are sorted by code.
	Offers []Offer
}

const selectCatalogRevision = `SELECT revision::text FROM catalog_state`

// GetCatalogRevision returns a value that changes with each commit that
// modifies a chart, an offer or the reference data.
func (db *DB) GetCatalogRevision(ctx context.Context) (string, error) {
	var revision string
	if err := db.pool.QueryRow(ctx, selectCatalogRevision).Scan(&revision); err != nil {
		return "", fmt.Errorf("get catalog revision: %w", explainMissingSchema(err))
	}
	return revision, nil
}

// LoadCatalog reads the whole catalog as of one instant. It reuses the rows of
// each offer of previous whose revision is still current; previous may be nil.
func (db *DB) LoadCatalog(ctx context.Context, previous *Catalog) (*Catalog, error) {
	var loaded Catalog
	err := db.readConsistently(ctx, func(tx pgx.Tx) (err error) {
		if err = tx.QueryRow(ctx, selectCatalogRevision).Scan(&loaded.Revision); err != nil {
			return explainMissingSchema(err)
		}
		if loaded.Reference, err = loadReference(ctx, tx); err != nil {
			return err
		}
		if loaded.Charts, err = loadCharts(ctx, tx, nil); err != nil {
			return err
		}
		loaded.Offers, err = loadOffers(ctx, tx, previous)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("load catalog: %w", err)
	}
	return &loaded, nil
}

func loadOffers(ctx context.Context, tx pgx.Tx, previous *Catalog) ([]Offer, error) {
	offers, err := queryStructs[Offer](ctx, tx, selectOffers+` ORDER BY code`)
	if err != nil {
		return nil, err
	}
	rowsByRevision := map[string][]Row{}
	if previous != nil {
		for _, offer := range previous.Offers {
			rowsByRevision[offer.Revision] = offer.Rows
		}
	}
	changedOffers := map[string]*Offer{}
	for index := range offers {
		offer := &offers[index]
		if rows, isUnchanged := rowsByRevision[offer.Revision]; isUnchanged {
			offer.Rows = rows
		} else {
			changedOffers[offer.Code] = offer
		}
	}
	return offers, loadRows(ctx, tx, changedOffers)
}
