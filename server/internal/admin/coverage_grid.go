package admin

import (
	"cmp"
	"maps"
	"slices"

	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/postgres"
)

type coverageGrid struct {
	// TierCodes are the columns, from the highest threshold down.
	TierCodes []string
	// Rows are sorted by month, newest first, then by series.
	Rows              []coverageRow
	PromotionalOffers []postgres.OfferSummary
}

// coverageRow is one month and series that has a chart or at least one list.
type coverageRow struct {
	ChartCode string
	Month     string
	Series    string
	HasChart  bool
	// Cells is keyed by tier code. It lacks the tiers that have neither a threshold nor a list.
	Cells map[string]*coverageCell
}

type coverageCell struct {
	OfferCode string
	// Offer is nil if the tier's list is missing.
	Offer *postgres.OfferSummary
}

func buildCoverageGrid(inventory postgres.Inventory) coverageGrid {
	var grid coverageGrid
	rowsByChartCode := map[string]coverageRow{}
	// Thresholds vary between charts, so a column is ranked by its highest one.
	maxPointsByTierCode := map[string]int{}

	for _, chart := range inventory.Charts {
		row := coverageRow{chart.Code, chart.Month, chart.Series, true, map[string]*coverageCell{}}
		for _, tier := range chart.Tiers {
			row.Cells[tier.Code] = &coverageCell{OfferCode: tier.OfferCode}
			maxPointsByTierCode[tier.Code] = max(maxPointsByTierCode[tier.Code], tier.MinPoints)
		}
		rowsByChartCode[chart.Code] = row
	}

	for _, offer := range inventory.Offers {
		code, err := catalog.ParseOfferCode(offer.Code)
		if err != nil || code.IsPromotional() {
			grid.PromotionalOffers = append(grid.PromotionalOffers, offer)
			continue
		}
		if _, hasRow := rowsByChartCode[code.ChartCode()]; !hasRow {
			rowsByChartCode[code.ChartCode()] = coverageRow{code.ChartCode(), code.Month, code.Series, false, map[string]*coverageCell{}}
		}
		rowsByChartCode[code.ChartCode()].Cells[code.TierCode] = &coverageCell{OfferCode: offer.Code, Offer: &offer}
		if _, hasColumn := maxPointsByTierCode[code.TierCode]; !hasColumn {
			maxPointsByTierCode[code.TierCode] = 0
		}
	}

	grid.TierCodes = slices.SortedFunc(maps.Keys(maxPointsByTierCode), func(a, b string) int {
		return cmp.Or(cmp.Compare(maxPointsByTierCode[b], maxPointsByTierCode[a]), cmp.Compare(a, b))
	})
	grid.Rows = slices.SortedFunc(maps.Values(rowsByChartCode), func(a, b coverageRow) int {
		return cmp.Or(cmp.Compare(b.Month, a.Month), cmp.Compare(a.Series, b.Series))
	})
	return grid
}
