package admin_test

import (
	"net/http"
	"regexp"
	"testing"

	"tierline.app/server/internal/offerfile/offerfiletest"
	"tierline.app/server/internal/offersync/offersynctest"
)

// importMonth imports a chart whose tiers have a complete list, a partial list and none.
func (f *fixture) importMonth() {
	f.t.Helper()
	tiers := []offerfiletest.Tier{{Code: "VIP2", MinPoints: 4000}, {Code: "01", MinPoints: 2000}, {Code: "02", MinPoints: 400}}
	f.importFile("2607C.pdf", offerfiletest.WriteChartPDF("2607C", tiers))
	f.importFile("2607CVIP2.pdf", offersynctest.WriteList("2607CVIP2", 3))
	f.importSpreadsheet(offerfiletest.NewRows("2607C01", 2))
}

func TestEmptyPagesSayWhatComesNext(t *testing.T) {
	f := newSignedInFixture(t)

	for path, expected := range map[string]string{
		"/admin/":             "The catalog is empty",
		"/admin/uploads":      "Nothing was uploaded",
		"/admin/history":      "No imports yet",
		"/admin/corrections":  "Nothing to correct",
		"/admin/screen-views": "No views yet",
	} {
		f.assertText(f.getPage(path), expected)
	}
}

func TestUnknownAddressShowsNotFoundPage(t *testing.T) {
	f := newSignedInFixture(t)

	for _, path := range []string{"/admin/unknown", "/admin/catalog/2607C01", "/admin/catalog/not-a-code/remove", "/admin/history?before=x"} {
		f.assertStatusCode(f.getPage(path), http.StatusNotFound)
	}
}

func TestDatabaseFailureShowsRetryPage(t *testing.T) {
	f := newSignedInFixture(t)

	f.database.Close()

	f.assertText(f.getPage("/admin/"), "The server&#39;s log has the cause. Retry")
}

func TestCoverageShowsEachTierByThreshold(t *testing.T) {
	f := newSignedInFixture(t)
	f.importMonth()

	f.assertText(f.getPage("/admin/"), "Tier VIP2 Tier 01 Tier 02 July 2026 Chart 2607C 2607CVIP2: 3 2607C01: 2 partial Missing")
}

func TestCoverageCountsOnlyCompleteLists(t *testing.T) {
	f := newSignedInFixture(t)
	f.importMonth()

	f.assertText(f.getPage("/admin/"), "July 2026 1 of 3 lists complete Next, August 2026: no chart yet")
}

func TestCoverageShowsListWithoutChart(t *testing.T) {
	f := newSignedInFixture(t)
	f.importSpreadsheet(offerfiletest.NewRows("2604A08", 2))

	f.assertText(f.getPage("/admin/"), "April 2026 No chart 2604A 2604A08: 2")
}

func TestCoverageShowsPromotionalOffer(t *testing.T) {
	f := newSignedInFixture(t)
	f.importSpreadsheet(offerfiletest.NewRows("26PAS603", 1))

	f.assertText(f.getPage("/admin/"), "Promotional offers 26PAS603 1 sailing")
}

func TestChartPageListsTiers(t *testing.T) {
	f := newSignedInFixture(t)
	f.importMonth()

	f.assertText(f.getPage("/admin/catalog/2607C"), "2607C01: 2 sailings 02 400 points 2607C02 No list")
}

func TestRemovalAsksForConfirmation(t *testing.T) {
	f := newSignedInFixture(t)
	f.importMonth()

	f.assertText(f.getPage("/admin/catalog/2607C01/remove"), "Remove offer 2607C01? Players will no longer see its 2 sailings")

	f.assertRowCount("offers", 2)
}

func TestRemovingOfferKeepsOtherOffers(t *testing.T) {
	f := newSignedInFixture(t)
	f.importMonth()

	f.postForm("/admin/catalog/2607C01/remove", nil)

	f.assertRowCount("rewards WHERE offer_code = '2607C01'", 0)
	f.assertRowCount("rewards", 3)
}

func TestRemovingChartKeepsItsLists(t *testing.T) {
	f := newSignedInFixture(t)
	f.importMonth()

	f.postForm("/admin/catalog/2607C/remove", nil)

	f.assertRowCount("charts", 0)
	f.assertRowCount("offers", 2)
}

func TestHistoryShowsWarnings(t *testing.T) {
	f := newSignedInFixture(t)
	f.importMonth()

	page := f.getPage("/admin/history?show=warnings")

	f.assertText(page, "Ocean Star")
	f.assertNoText(page, "2607C.pdf")
}

func TestHistoryFiltersRejectedFiles(t *testing.T) {
	f := newSignedInFixture(t)
	f.importMonth()
	f.importFile("empty.pdf", nil)

	page := f.getPage("/admin/history?show=refused")

	f.assertText(page, "empty.pdf Refused the file is empty")
	f.assertNoText(page, "2607C")
}

func TestHistoryContinuesOnNextPage(t *testing.T) {
	f := newSignedInFixture(t)
	f.database.Exec(t, `INSERT INTO imports
		(source, file_name, status, codes, added_count, updated_count, removed_count, warnings, rejection_reason)
		SELECT 'sync', 'file-' || number || '.pdf', 'unchanged', '{}', 0, 0, 0, '{}', '' FROM generate_series(1, 51) AS number`)
	nextQuery := regexp.MustCompile(`before=\d+`).FindString(f.getPage("/admin/history").body)

	page := f.getPage("/admin/history?" + nextQuery)

	f.assertText(page, "file-1.pdf")
	f.assertNoText(page, "file-2.pdf")
}

func TestScreenViewsAreTotaledByDayWithinPeriod(t *testing.T) {
	f := newSignedInFixture(t)
	f.database.Exec(t, `INSERT INTO screen_views (day, screen, view_count)
		SELECT (now() AT TIME ZONE 'UTC')::date - age, screen, view_count
		FROM (VALUES (3, 'Cruises', 1200), (3, 'Find', 30), (5, 'Find', 4), (30, 'Saved', 9)) AS views (age, screen, view_count)`)

	page := f.getPage("/admin/screen-views")

	f.assertText(page, "today 0 busiest day 1,230 in 30 days 1,234")
	f.assertText(page, "1,230 1,200 30")
}
