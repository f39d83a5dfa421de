package importer

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/offerfile"
	"tierline.app/server/internal/postgres"
)

// merger applies one file's charts and offers to the stored ones and
// accumulates the differences in report.
type merger struct {
	tx *postgres.ImportTx
	// pdfName is empty if the file is a spreadsheet.
	pdfName string
	report  Report
}

func (m *merger) mergeChart(ctx context.Context, chart catalog.Chart) error {
	stored, err := m.tx.FindChart(ctx, chart.Code)
	if err != nil {
		return err
	}
	if stored == nil {
		stored = &postgres.Chart{}
	}
	if m.skipIfStoredFromPDF(chart.Code, stored.PDFName) {
		return nil
	}
	before := indexThresholds(stored.Tiers)
	after := indexThresholds(chart.Tiers)
	if stored.PDFName == m.pdfName && maps.Equal(before, after) {
		return nil
	}
	recordChanges(&m.report, before, after)
	return m.tx.SaveChart(ctx, postgres.Chart{Chart: chart, PDFName: m.pdfName})
}

func indexThresholds(tiers []catalog.Tier) map[string]int {
	minPointsByCode := make(map[string]int, len(tiers))
	for _, tier := range tiers {
		minPointsByCode[tier.Code] = tier.MinPoints
	}
	return minPointsByCode
}

func (m *merger) mergeOffer(ctx context.Context, offer offerfile.Offer) error {
	code := offer.Code.Code
	stored, err := m.tx.FindOffer(ctx, code)
	if err != nil {
		return err
	}
	if stored == nil {
		stored = &postgres.Offer{}
	}
	if m.skipIfStoredFromPDF(code, stored.PDFName) {
		return nil
	}
	before := make(map[string]postgres.Row, len(stored.Rows))
	for _, row := range stored.Rows {
		before[row.SailingID()] = row
	}
	after := make(map[string]postgres.Row, len(offer.Rows))
	if m.pdfName == "" {
		// A spreadsheet is often a filtered part of an offer, so it removes no row.
		maps.Copy(after, before)
	}
	for _, row := range offer.Rows {
		after[row.Sailing.SailingID] = postgres.NewRow(row.Sailing, row.Reward)
	}
	if stored.PDFName == m.pdfName && maps.Equal(before, after) {
		return nil
	}
	recordChanges(&m.report, before, after)
	return m.tx.SaveOffer(ctx, postgres.Offer{Code: code, PDFName: m.pdfName, Rows: slices.Collect(maps.Values(after))})
}

// skipIfStoredFromPDF reports, with a warning, whether the file is a
// spreadsheet that would overwrite what came from a PDF.
func (m *merger) skipIfStoredFromPDF(code, storedPDFName string) bool {
	isSkipped := m.pdfName == "" && storedPDFName != ""
	if isSkipped {
		m.report.Warnings = append(m.report.Warnings, fmt.Sprintf("skipped %s because it was imported from a PDF", code))
	}
	return isSkipped
}

func recordChanges[V comparable](report *Report, before, after map[string]V) {
	report.Status = StatusImported
	for key, value := range after {
		if previous, existed := before[key]; !existed {
			report.AddedCount++
		} else if previous != value {
			report.UpdatedCount++
		}
	}
	for key := range before {
		if _, exists := after[key]; !exists {
			report.RemovedCount++
		}
	}
}
