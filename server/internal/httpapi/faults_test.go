package httpapi_test

import (
	"net/http"
	"sync"
	"testing"

	"tierline.app/server/internal/api"
	"tierline.app/server/internal/offerfile/offerfiletest"
)

func (f *fixture) stopDatabase() {
	f.t.Helper()
	f.proxy.Stop()
	f.waitForStatus("/readyz", http.StatusServiceUnavailable)
}

func TestAReplicaNoticesAnImportByAnotherProcess(t *testing.T) {
	f := newPollingFixture(t)

	f.storeFiles(newChartPDF("2607C"))

	f.waitForStatus("/offer-charts/2026-07", http.StatusOK)
}

func TestTheLoadedCatalogIsServedWithoutTheDatabase(t *testing.T) {
	f := newPollingFixture(t)
	f.importJuly()

	f.stopDatabase()

	for _, uri := range []string{"/offer-charts/2026-07", julyBundleURI, "/sailings", getPDFURL(f), "/s/" + oceanStarID, "/healthz"} {
		assertEqual(t, http.StatusOK, f.get(uri).Code)
	}
}

func TestAnUncachedResourceGetsA503WithoutTheDatabase(t *testing.T) {
	f := newPollingFixture(t)
	f.importJuly()

	f.stopDatabase()

	assertProblem(t, f.get("/offer-charts/2026-08"), http.StatusServiceUnavailable, "2026-08")
	assertEqual(t, http.StatusServiceUnavailable, f.get("/s/ocean-star-2020-01-01").Code)
}

func TestAnalyticsGetsA503WithoutTheDatabase(t *testing.T) {
	f := newFixture(t)

	f.proxy.Stop()

	assertProblem(t, f.postAnalytics(findScreenView), http.StatusServiceUnavailable)
}

func TestAReplicaCatchesUpAfterAnOutage(t *testing.T) {
	f := newPollingFixture(t)
	f.stopDatabase()
	f.storeFiles(newChartPDF("2607C"))

	f.proxy.Resume()

	f.waitForStatus("/readyz", http.StatusOK)
	assertEqual(t, http.StatusOK, f.get("/offer-charts/2026-07").Code)
}

func TestReadersNeverSeePartOfAnImport(t *testing.T) {
	f := newFixture(t)
	// Each file gives both offers the same number of rows.
	importRows := func(rowCount int) {
		f.storeFiles(newListCSV(append(offerfiletest.NewRows("2607C05", rowCount), offerfiletest.NewRows("2607C06", rowCount)...)))
	}
	f.importFiles(newChartPDF("2607C"))
	const finalRowCount, step = 200, 20
	importRows(step)
	var imports sync.WaitGroup
	defer imports.Wait()
	imports.Go(func() {
		for rowCount := 2 * step; rowCount <= finalRowCount; rowCount += step {
			importRows(rowCount)
		}
	})

	for rowCount := 0; rowCount < finalRowCount && !t.Failed(); {
		f.refreshCatalog()
		tiers := getJSON[api.OfferChart](f, "/offer-charts/2026-07").Tiers
		rowCount = *tiers[1].SailingCount
		if otherCount := *tiers[2].SailingCount; otherCount != rowCount || rowCount%step != 0 {
			t.Errorf("sailing counts = %d and %d, expected one multiple of %d", rowCount, otherCount, step)
		}
	}
}
