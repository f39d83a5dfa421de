package httpapi_test

import (
	"testing"

	"tierline.app/server/internal/api"
)

func TestChartsAreListedNewestFirst(t *testing.T) {
	f := newFixture(t)
	f.importFiles(newChartPDF("2612C"), newChartPDF("2701C"), newChartPDF("2701A"))

	assertEqual(t, []api.OfferChartSummary{
		{Code: "2701A", Month: "2027-01", Series: "A"},
		{Code: "2701C", Month: "2027-01", Series: "C"},
		{Code: "2612C", Month: "2026-12", Series: "C"},
	}, getJSON[api.OfferChartList](f, "/offer-charts").Charts)
}

func TestAChartListsItsTiersFromTheTopDown(t *testing.T) {
	f := newJulyFixture(t)
	cabinTypes := []string{"Balcony", "Ocean View", "Interior"}

	assertEqual(t, []api.Tier{
		{Code: "VIP2", Name: "Tier VIP2", Rank: 3, MinPoints: 40000, OfferCode: "2607CVIP2", CabinTypes: []string{}},
		{Code: "05", Name: "Tier 05", Rank: 2, MinPoints: 2000, OfferCode: "2607C05", CabinTypes: cabinTypes, SailingCount: new(6)},
		{Code: "06", Name: "Tier 06", Rank: 1, MinPoints: 1500, OfferCode: "2607C06", CabinTypes: cabinTypes, SailingCount: new(3)},
	}, getJSON[api.OfferChart](f, "/offer-charts/2026-07").Tiers)
}

func TestAChartRequestWithoutSeriesPrefersTheDefaultSeries(t *testing.T) {
	f := newFixture(t)
	f.importFiles(newChartPDF("2607A"), newChartPDF("2607C"), newChartPDF("2607D"))

	assertEqual(t, "2607C", getJSON[api.OfferChart](f, "/offer-charts/2026-07").Code)
}

func TestAChartRequestWithoutSeriesFallsBackToTheMonthsSeries(t *testing.T) {
	f := newFixture(t)
	f.importFiles(newChartPDF("2607A"))

	assertEqual(t, "2607A", getJSON[api.OfferChart](f, "/offer-charts/2026-07").Code)
}

func TestTheSeriesParameterIgnoresCase(t *testing.T) {
	f := newFixture(t)
	f.importFiles(newChartPDF("2607A"), newChartPDF("2607C"))

	assertEqual(t, "2607A", getJSON[api.OfferChart](f, "/offer-charts/2026-07?series=a").Code)
}
