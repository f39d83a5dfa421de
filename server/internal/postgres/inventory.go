package postgres

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
)

// Inventory lists the catalog's charts and offers without their sailings.
type Inventory struct {
	// Charts are sorted by month, newest first, then by series.
	Charts []Chart
	// Offers are sorted by code.
	Offers []OfferSummary
}

// OfferSummary describes a stored offer list.
type OfferSummary struct {
	Code string
	// PDFName is empty if the offer came from a spreadsheet.
	PDFName      string
	IsPartial    bool
	SailingCount int
}

// FindChart returns the chart with code, or nil if there is none.
func (i Inventory) FindChart(code string) *Chart {
	for index := range i.Charts {
		if i.Charts[index].Code == code {
			return &i.Charts[index]
		}
	}
	return nil
}

// FindOffer returns the offer with code, or nil if there is none.
func (i Inventory) FindOffer(code string) *OfferSummary {
	index, isFound := slices.BinarySearchFunc(i.Offers, code, func(offer OfferSummary, code string) int {
		return strings.Compare(offer.Code, code)
	})
	if !isFound {
		return nil
	}
	return &i.Offers[index]
}

// ListMonthCharts returns the charts of month (YYYY-MM).
func (i Inventory) ListMonthCharts(month string) []Chart {
	return slices.DeleteFunc(slices.Clone(i.Charts), func(chart Chart) bool { return chart.Month != month })
}

// CountCompleteLists returns the number of chart's tiers whose list came from a PDF.
func (i Inventory) CountCompleteLists(chart Chart) int {
	listCount := 0
	for _, tier := range chart.Tiers {
		if offer := i.FindOffer(tier.OfferCode); offer != nil && !offer.IsPartial {
			listCount++
		}
	}
	return listCount
}

// LoadInventory reads the inventory as of one instant.
func (db *DB) LoadInventory(ctx context.Context) (inventory Inventory, err error) {
	err = db.readConsistently(ctx, func(tx pgx.Tx) error {
		if inventory.Charts, err = loadCharts(ctx, tx, nil); err != nil {
			return err
		}
		inventory.Offers, err = queryStructs[OfferSummary](ctx, tx, `
			SELECT code, coalesce(pdf_name, ''), is_partial, (SELECT count(*) FROM rewards WHERE offer_code = code)
			FROM offers ORDER BY code`)
		return err
	})
	if err != nil {
		return Inventory{}, fmt.Errorf("load inventory: %w", err)
	}
	return inventory, nil
}

// DeleteChartOrOffer removes the chart or the offer with code, if there is one.
// A chart's offers are kept.
func (db *DB) DeleteChartOrOffer(ctx context.Context, code string) error {
	importTx, err := db.BeginImport(ctx, []string{code})
	if err != nil {
		return err
	}
	defer importTx.Rollback(ctx)
	_, err = importTx.tx.Exec(ctx, `WITH chart AS (DELETE FROM charts WHERE code = $1) DELETE FROM offers WHERE code = $1`, code)
	if err == nil {
		err = importTx.tx.Commit(ctx)
	}
	if err != nil {
		return fmt.Errorf("delete %s: %w", code, err)
	}
	return nil
}
