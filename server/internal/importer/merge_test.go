package importer_test

import (
	"testing"

	"tierline.app/server/internal/importer"
	"tierline.app/server/internal/offerfile/offerfiletest"
	"tierline.app/server/internal/postgres/postgrestest"
)

// newRevisedRows differs from NewRows(offerCode, 5) by 2 missing rows, 1 changed row and 3 new rows.
func newRevisedRows() []offerfiletest.Row {
	rows := offerfiletest.NewRows(offerCode, 8)[2:]
	rows[0].Cabin = "Grand Suite"
	return rows
}

func TestAPDFReplacesItsOffersRewards(t *testing.T) {
	f := newFixture(t)
	f.importFile(newListPDF(offerfiletest.NewRows(offerCode, 5)))

	report := f.importFile(newListPDF(newRevisedRows()))

	assertEqual(t, "list.pdf: imported 2607C05 (3 added, 1 updated, 2 removed)", report.String())
	assertEqual(t, 6, f.countRows("rewards"))
}

func TestASpreadsheetAddsAndUpdatesButRemovesNoRow(t *testing.T) {
	f := newFixture(t)
	f.importFile(newListCSV(offerfiletest.NewRows(offerCode, 5)))

	report := f.importFile(newListCSV(newRevisedRows()))

	assertEqual(t, "list.csv: imported 2607C05 (3 added, 1 updated, 0 removed)", report.String())
	assertEqual(t, 8, f.countRows("rewards"))
}

func TestASpreadsheetSkipsOnlyTheOffersThatCameFromAPDF(t *testing.T) {
	f := newFixture(t)
	f.importFile(newListPDF(offerfiletest.NewRows(offerCode, 5)))

	report := f.importFile(newListCSV(append(newRevisedRows(), offerfiletest.NewRows("26PAS603", 2)...)))

	assertEqual(t, []string{"skipped 2607C05 because it was imported from a PDF"}, report.Warnings)
	assertEqual(t, 5+2, f.countRows("rewards"))
}

func TestAPDFWithTheSameRowsCompletesAPartialOffer(t *testing.T) {
	f := newFixture(t)
	rows := offerfiletest.NewRows(offerCode, 5)
	f.importFile(newListCSV(rows))

	f.importFile(newListPDF(rows))

	assertEqual(t, false, postgrestest.QueryValue[bool](t, f.database, `SELECT is_partial FROM offers`))
}

func TestAChartReplacesItsTiers(t *testing.T) {
	f := newFixture(t)
	f.importFile(importer.NewFile("chart.pdf", offerfiletest.WriteChartPDF("2607C", []offerfiletest.Tier{
		{Code: "05", MinPoints: 2000}, {Code: "06", MinPoints: 1500},
	})))

	report := f.importFile(importer.NewFile("chart.pdf", offerfiletest.WriteChartPDF("2607C", []offerfiletest.Tier{
		{Code: "04", MinPoints: 3000}, {Code: "05", MinPoints: 2500},
	})))

	assertEqual(t, "chart.pdf: imported 2607C (1 added, 1 updated, 1 removed)", report.String())
}

func TestASpreadsheetSkipsAChartThatCameFromAPDF(t *testing.T) {
	f := newFixture(t)
	tiers := []offerfiletest.Tier{{Code: "04", MinPoints: 3000}, {Code: "05", MinPoints: 2000}, {Code: "06", MinPoints: 1500}}
	f.importFile(importer.NewFile("chart.pdf", offerfiletest.WriteChartPDF("2607C", tiers)))

	report := f.importFile(importer.NewFile("chart.csv", offerfiletest.WriteCSV(offerfiletest.NewChartTable("2607C", tiers[1:]))))

	assertEqual(t, "chart.csv: unchanged 2607C; warning: skipped 2607C because it was imported from a PDF", report.String())
}
