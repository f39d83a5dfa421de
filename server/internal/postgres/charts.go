package postgres

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"tierline.app/server/internal/catalog"
)

// Chart is a stored chart.
type Chart struct {
	catalog.Chart
	// PDFName is empty if the chart came from a spreadsheet.
	PDFName string
}

// FindChart returns the chart with code, or nil if there is none.
func (tx *ImportTx) FindChart(ctx context.Context, code string) (*Chart, error) {
	charts, err := loadCharts(ctx, tx.tx, &code)
	if err != nil {
		return nil, fmt.Errorf("find chart %s: %w", code, err)
	}
	if len(charts) == 0 {
		return nil, nil
	}
	return &charts[0], nil
}

// SaveChart creates or replaces chart with its tiers.
func (tx *ImportTx) SaveChart(ctx context.Context, chart Chart) error {
	var batch pgx.Batch
	batch.Queue(`DELETE FROM charts WHERE code = $1`, chart.Code)
	batch.Queue(`INSERT INTO charts (code, month, series, pdf_name) VALUES ($1, $2, $3, nullif($4, ''))`,
		chart.Code, chart.Month, chart.Series, chart.PDFName)
	for _, tier := range chart.Tiers {
		batch.Queue(`INSERT INTO chart_tiers (offer_code, chart_code, code, min_points) VALUES ($1, $2, $3, $4)`,
			tier.OfferCode, chart.Code, tier.Code, tier.MinPoints)
	}
	if err := tx.tx.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("save chart %s: %w", chart.Code, err)
	}
	return nil
}

// loadCharts returns the chart with code, or every chart if code is nil,
// newest month first and then by series.
func loadCharts(ctx context.Context, tx pgx.Tx, code *string) ([]Chart, error) {
	charts, err := queryStructs[Chart](ctx, tx, `
		SELECT charts.code, month, series,
			json_agg(json_build_object('Code', chart_tiers.code, 'OfferCode', offer_code, 'MinPoints', min_points)),
			coalesce(pdf_name, '')
		FROM charts JOIN chart_tiers ON chart_code = charts.code
		WHERE $1::text IS NULL OR charts.code = $1
		GROUP BY charts.code
		ORDER BY month DESC, series`, code)
	for _, chart := range charts {
		catalog.RankTiers(chart.Tiers)
	}
	return charts, err
}
