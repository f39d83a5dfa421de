package offersync_test

import (
	"bytes"
	"fmt"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"

	"tierline.app/server/internal/filestore"
	"tierline.app/server/internal/importer"
	"tierline.app/server/internal/offerfile/offerfiletest"
	"tierline.app/server/internal/offersync"
	"tierline.app/server/internal/offersync/offersynctest"
	"tierline.app/server/internal/postgres/postgrestest"
)

type fixture struct {
	*offersynctest.Source
	t               *testing.T
	database        *postgrestest.Database
	downloadTimeout time.Duration
	options         offersync.Options
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	return &fixture{
		Source: offersynctest.NewSource(t), t: t, database: postgrestest.New(t),
		downloadTimeout: offersync.DefaultDownloadTimeout, options: offersync.Options{Months: []string{"2026-07", "2026-08"}},
	}
}

// runSync returns the results by file name.
func (f *fixture) runSync() map[string]offersync.Result {
	f.t.Helper()
	files := filestore.NewDirectory(f.t.TempDir())
	source, err := offersync.NewSource(f.URL, f.downloadTimeout)
	if err != nil {
		f.t.Fatal(err)
	}
	results, err := offersync.New(f.database.DB, importer.New(f.database.DB, files), source).Sync(f.t.Context(), f.options)
	if err != nil {
		f.t.Fatal(err)
	}
	resultsByName := map[string]offersync.Result{}
	for _, result := range results {
		resultsByName[result.FileName] = result
	}
	return resultsByName
}

// assertCatalog compares the tier count of each chart and the sailing count of each offer.
func (f *fixture) assertCatalog(expected map[string]int) {
	f.t.Helper()
	inventory, err := f.database.LoadInventory(f.t.Context())
	if err != nil {
		f.t.Fatal(err)
	}
	actual := map[string]int{}
	for _, chart := range inventory.Charts {
		actual[chart.Code] = len(chart.Tiers)
	}
	for _, offer := range inventory.Offers {
		actual[offer.Code] = offer.SailingCount
	}
	if difference := cmp.Diff(expected, actual); difference != "" {
		f.t.Errorf("catalog (-expected +actual):\n%s", difference)
	}
}

func (f *fixture) assertImportCount(expected int) {
	f.t.Helper()
	if actual := postgrestest.QueryValue[int](f.t, f.database, `SELECT count(*) FROM imports`); actual != expected {
		f.t.Errorf("history has %d imports, expected %d", actual, expected)
	}
}

func (f *fixture) assertNextSyncDownloadsNothing() {
	f.t.Helper()
	previousCount := f.GetDownloadCount()
	f.runSync()
	if actual := f.GetDownloadCount() - previousCount; actual != 0 {
		f.t.Errorf("downloaded %d files, expected none", actual)
	}
}

func (f *fixture) publishSamples() {
	directory := os.Getenv("OFFER_SAMPLES_DIRECTORY")
	if directory == "" {
		f.t.Skip("OFFER_SAMPLES_DIRECTORY is not set")
	}
	for _, code := range []string{"2607C", "2607C03", "2607C05", "2607C06", "2608C07"} {
		content, err := os.ReadFile(filepath.Join(directory, "pdf", code+".pdf"))
		if err != nil {
			f.t.Fatal(err)
		}
		f.PublishFile(code, content)
	}
}

func assertResult(t *testing.T, actual offersync.Result, expectedStatus importer.Status, expectedText string) {
	t.Helper()
	if actual.Status != expectedStatus || !strings.Contains(actual.String(), expectedText) {
		t.Errorf("result = %q, expected status %q and text %q", actual, expectedStatus, expectedText)
	}
}

func TestSyncFillsEmptyCatalogFromRealSamples(t *testing.T) {
	f := newFixture(t)
	f.publishSamples()

	f.runSync()

	f.assertCatalog(map[string]int{"2607C": 13, "2607C03": 1125, "2607C05": 1104, "2607C06": 801})
}

func TestSecondSyncOfRealSamplesDownloadsNothing(t *testing.T) {
	f := newFixture(t)
	f.publishSamples()
	f.runSync()

	f.assertNextSyncDownloadsNothing()
}

func TestSyncFillsEmptyCatalogWithEachMonthAndSeries(t *testing.T) {
	f := newFixture(t)
	f.PublishChart("2607A")
	f.PublishChart("2608C")
	f.PublishChart("2609C")

	f.runSync()

	f.assertCatalog(map[string]int{"2607A": 2, "2607A01": 3, "2607A02": 5, "2608C": 2, "2608C01": 3, "2608C02": 5})
}

func TestSecondSyncDownloadsNothing(t *testing.T) {
	f := newFixture(t)
	f.PublishChart("2607C")
	f.runSync()

	f.assertNextSyncDownloadsNothing()
}

func TestSyncRevalidatesByModificationTime(t *testing.T) {
	f := newFixture(t)
	f.PublishChart("2607C")
	modifiedAt := time.Date(2026, time.June, 20, 0, 0, 0, 0, time.UTC)
	var condition atomic.Value
	f.SetHandler("2607C01", func(w http.ResponseWriter, r *http.Request) {
		condition.Store(r.Header.Get("If-Modified-Since"))
		http.ServeContent(w, r, "list.pdf", modifiedAt, bytes.NewReader(offersynctest.WriteList("2607C01", 3)))
	})
	f.runSync()

	f.runSync()

	if actual, expected := condition.Load(), modifiedAt.Format(http.TimeFormat); actual != expected {
		t.Errorf("If-Modified-Since = %q, expected %q", actual, expected)
	}
}

func TestSyncSkipsSameContentFromSourceWithoutValidators(t *testing.T) {
	f := newFixture(t)
	f.PublishChart("2607C")
	f.SetHandler("2607C01", func(w http.ResponseWriter, _ *http.Request) { _, _ = w.Write(offersynctest.WriteList("2607C01", 3)) })
	f.runSync()

	f.runSync()

	f.assertImportCount(3)
}

func TestSyncImportsChangedListOfUnchangedChart(t *testing.T) {
	f := newFixture(t)
	f.PublishChart("2607C")
	f.runSync()
	f.PublishFile("2607C01", offersynctest.WriteList("2607C01", 7))

	f.runSync()

	f.assertCatalog(map[string]int{"2607C": 2, "2607C01": 7, "2607C02": 5})
}

func TestSyncReportsAbsentChartAsNotPublished(t *testing.T) {
	f := newFixture(t)

	assertResult(t, f.runSync()["2608C.pdf"], offersync.StatusNotPublished, "2608C.pdf: not published")
}

func TestSyncImportsOtherListsWhenOneIsUnusable(t *testing.T) {
	otherOrigin := offersynctest.NewSource(t)
	otherOrigin.PublishChart("2607C")
	serveBytes := func(content []byte) http.HandlerFunc {
		return func(w http.ResponseWriter, _ *http.Request) { _, _ = w.Write(content) }
	}
	for name, testCase := range map[string]struct {
		handler        http.HandlerFunc
		expectedStatus importer.Status
		expectedText   string
	}{
		"server error": {
			func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusInternalServerError) },
			offersync.StatusFailed, "status 500",
		},
		"truncated body": {
			func(w http.ResponseWriter, _ *http.Request) {
				w.Header().Set("Content-Length", "1000")
				_, _ = io.WriteString(w, "%PDF-1.6")
			},
			offersync.StatusFailed, "unexpected EOF",
		},
		"redirect to another origin": {
			http.RedirectHandler(otherOrigin.URL+"2607C01.pdf", http.StatusFound).ServeHTTP, offersync.StatusFailed, "another origin",
		},
		"endless body": {
			func(w http.ResponseWriter, _ *http.Request) {
				for chunk, err := make([]byte, 1<<20), error(nil); err == nil; {
					_, err = w.Write(chunk)
				}
			},
			importer.StatusRejected, "20 MB",
		},
		"web page":     {serveBytes([]byte("<html>Welcome</html>")), offersync.StatusNotPublished, ""},
		"damaged file": {serveBytes([]byte("%PDF-1.6 damaged")), importer.StatusRejected, ""},
		"two tiers' lists": {
			serveBytes(offerfiletest.WriteListPDF(offerfiletest.NewListTable(
				append(offerfiletest.NewRows("2607C01", 3), offerfiletest.NewRows("2607C03", 3)...)), offerfiletest.ListLayout{})),
			importer.StatusRejected, "other than 2607C01",
		},
		"another tier's list": {serveBytes(offersynctest.WriteList("2607C02", 9)), importer.StatusRejected, "other than 2607C01"},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.PublishChart("2607C")
			f.SetHandler("2607C01", testCase.handler)

			results := f.runSync()

			assertResult(t, results["2607C01.pdf"], testCase.expectedStatus, testCase.expectedText)
			f.assertCatalog(map[string]int{"2607C": 2, "2607C02": 5})
		})
	}
}

func TestSyncAbandonsDownloadAtTimeout(t *testing.T) {
	f := newFixture(t)
	f.downloadTimeout = 50 * time.Millisecond
	f.SetHandler("2607C", func(_ http.ResponseWriter, r *http.Request) { <-r.Context().Done() })

	assertResult(t, f.runSync()["2607C.pdf"], offersync.StatusFailed, "Timeout")
}

func TestSyncKeepsReportingRejectedFileWithoutImportingItAgain(t *testing.T) {
	f := newFixture(t)
	f.PublishFile("2607C", nil)
	f.runSync()

	results := f.runSync()

	assertResult(t, results["2607C.pdf"], importer.StatusRejected, "empty")
	f.assertImportCount(1)
}

func TestSyncAfterRemoval(t *testing.T) {
	for name, testCase := range map[string]struct {
		isForced bool
		expected map[string]int
	}{
		"leaves the offer removed":       {false, map[string]int{"2607C": 2, "2607C02": 5}},
		"restores the offer when forced": {true, map[string]int{"2607C": 2, "2607C01": 3, "2607C02": 5}},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.PublishChart("2607C")
			f.runSync()
			if err := f.database.DeleteChartOrOffer(t.Context(), "2607C01"); err != nil {
				t.Fatal(err)
			}
			f.options.Force = testCase.isForced

			f.runSync()

			f.assertCatalog(testCase.expected)
		})
	}
}

func TestSyncUsesAtMostThreeConnections(t *testing.T) {
	f := newFixture(t)
	var activeCount, excessCount atomic.Int64
	var tiers []offerfiletest.Tier
	for number := 1; number <= 12; number++ {
		tiers = append(tiers, offerfiletest.Tier{Code: fmt.Sprintf("%02d", number), MinPoints: 2000 - 100*number})
		f.SetHandler(fmt.Sprintf("2607C%02d", number), func(w http.ResponseWriter, r *http.Request) {
			if activeCount.Add(1) > 3 {
				excessCount.Add(1)
			}
			// The delay makes the requests overlap.
			time.Sleep(20 * time.Millisecond)
			activeCount.Add(-1)
			http.NotFound(w, r)
		})
	}
	f.PublishFile("2607C", offerfiletest.WriteChartPDF("2607C", tiers))

	f.runSync()

	if excessCount.Load() > 0 || f.GetRequestCount("2607C12") != 1 {
		t.Errorf("%d requests exceeded the limit and the last list had %d requests, expected 0 and 1",
			excessCount.Load(), f.GetRequestCount("2607C12"))
	}
}

func TestNewSourceOmitsPasswordFromError(t *testing.T) {
	_, err := offersync.NewSource("htps://user:secret@127.0.0.1/pdf", time.Minute)

	if err == nil || strings.Contains(err.Error(), "secret") {
		t.Errorf("error = %v, expected one without the password", err)
	}
}
