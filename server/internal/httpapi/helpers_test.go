package httpapi_test

import (
	"bytes"
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/google/go-cmp/cmp"

	"tierline.app/server/internal/api"
	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/config"
	"tierline.app/server/internal/filestore"
	"tierline.app/server/internal/httpapi"
	"tierline.app/server/internal/importer"
	"tierline.app/server/internal/offerfile/offerfiletest"
	"tierline.app/server/internal/postgres/postgrestest"
	"tierline.app/server/internal/snapshot"
)

const (
	waitTimeout = 30 * time.Second
	// oceanStarID is the first sailing of offerfiletest.NewRows.
	oceanStarID = "ocean-star-2026-07-13"
)

var (
	testShips = []catalog.Ship{
		{Name: "Ocean Star", Class: "Vista", MaxGuests: 4},
		{Name: "Aurora Bay", Class: "Vista", MaxGuests: 2},
		{Name: "Coral Empress", Class: "Empress", MaxGuests: 3},
	}
	testTiers = []offerfiletest.Tier{{Code: "VIP2", MinPoints: 40000}, {Code: "05", MinPoints: 2000}, {Code: "06", MinPoints: 1500}}
)

// fixture is one replica. It reaches its database through proxy, while the
// importer connects directly, as another process would.
type fixture struct {
	t        testing.TB
	database *postgrestest.Database
	proxy    *postgrestest.Proxy
	importer *importer.Importer
	watcher  *snapshot.Watcher
	handler  http.Handler
}

// newFixture does not poll, because a poll that times out on a busy machine would turn a 404 into a 503.
func newFixture(t testing.TB, environ ...string) *fixture {
	t.Helper()
	f := newPollingFixture(t, environ...)
	f.watcher.Stop()
	return f
}

// newPollingFixture has an empty catalog, and makes a test parallel.
func newPollingFixture(t testing.TB, environ ...string) *fixture {
	t.Helper()
	if test, isTest := t.(*testing.T); isTest {
		test.Parallel()
	}
	f := &fixture{t: t, database: postgrestest.New(t)}
	f.proxy = f.database.StartProxy(t)
	requireNoError(t, f.database.SeedReference(t.Context(), catalog.Reference{Ships: testShips}))
	settings, err := config.Load(append(environ, "DATABASE_URL="+f.proxy.URL))
	requireNoError(t, err)
	files := filestore.NewDirectory(t.TempDir())
	f.importer = importer.New(f.database.DB, files)
	db, logger := postgrestest.Open(t, settings.DatabaseURL), slog.New(slog.DiscardHandler)
	f.watcher, err = snapshot.StartWatcher(t.Context(), db, settings.PublicURL, logger)
	requireNoError(t, err)
	t.Cleanup(f.watcher.Stop)
	f.handler, err = httpapi.NewHandler(httpapi.Options{Config: settings, DB: db, Files: files, Catalog: f.watcher, Logger: logger})
	requireNoError(t, err)
	return f
}

func newJulyFixture(t testing.TB, environ ...string) *fixture {
	t.Helper()
	f := newFixture(t, environ...)
	f.importJuly()
	return f
}

// importJuly imports chart 2607C. Tier 05 lists 6 sailings, tier 06 the first 3 of them, and VIP2 has no list.
func (f *fixture) importJuly() {
	f.t.Helper()
	f.importFiles(newListPDF(offerfiletest.NewRows("2607C05", 6)), newChartPDF("2607C"), newListPDF(offerfiletest.NewRows("2607C06", 3)))
}

func newChartPDF(code string) importer.File {
	return importer.NewFile("chart.pdf", offerfiletest.WriteChartPDF(code, testTiers))
}

func newListPDF(rows []offerfiletest.Row) importer.File {
	return importer.NewFile("list.pdf", offerfiletest.WriteListPDF(offerfiletest.NewListTable(rows), offerfiletest.ListLayout{}))
}

func newListCSV(rows []offerfiletest.Row) importer.File {
	return importer.NewFile("list.csv", offerfiletest.WriteCSV(offerfiletest.NewListTable(rows)))
}

// storeFiles imports files and leaves it to the replica's polling to notice.
func (f *fixture) storeFiles(files ...importer.File) {
	f.t.Helper()
	err := f.importer.ImportAll(f.t.Context(), files, importer.Options{Source: importer.SourceCommand}, func(report importer.Report) {
		if report.Status == importer.StatusRejected {
			f.t.Error(report)
		}
	})
	requireNoError(f.t, err)
}

func (f *fixture) importFiles(files ...importer.File) {
	f.t.Helper()
	f.storeFiles(files...)
	f.refreshCatalog()
}

func (f *fixture) refreshCatalog() {
	f.t.Helper()
	requireNoError(f.t, f.watcher.Refresh(f.t.Context()))
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	if err != nil {
		return nil, err
	}
	openapi3filter.RegisterBodyDecoder("application/pdf", openapi3filter.FileBodyDecoder)
	return gorillamux.NewRouter(spec)
})

// send serves request and checks the response against openapi.yaml, so every test is also a contract test.
func (f *fixture) send(request *http.Request) *httptest.ResponseRecorder {
	f.t.Helper()
	response := httptest.NewRecorder()
	f.handler.ServeHTTP(response, request)

	router, err := loadContractRouter()
	requireNoError(f.t, err)
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		return response
	}
	if err := openapi3filter.ValidateResponse(f.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.Code,
		Header:                 response.Header(),
		Body:                   io.NopCloser(bytes.NewReader(response.Body.Bytes())),
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   response.Header().Get("Content-Encoding") != "",
		},
	}); err != nil {
		f.t.Errorf("the response to %s violates openapi.yaml: %v", request.URL, err)
	}
	return response
}

// get takes headers as pairs of name and value.
func (f *fixture) get(uri string, headers ...string) *httptest.ResponseRecorder {
	f.t.Helper()
	request := httptest.NewRequest(http.MethodGet, uri, nil)
	for index := 0; index < len(headers); index += 2 {
		request.Header.Add(headers[index], headers[index+1])
	}
	return f.send(request)
}

func (f *fixture) postAnalytics(body string) *httptest.ResponseRecorder {
	f.t.Helper()
	request := httptest.NewRequest(http.MethodPost, "/analytics", strings.NewReader(body))
	request.Header.Set("Content-Type", "application/json")
	return f.send(request)
}

func getJSON[T any](f *fixture, uri string) T {
	f.t.Helper()
	response := f.get(uri)
	if response.Code != http.StatusOK {
		f.t.Fatalf("GET %s: status = %d, expected 200: %s", uri, response.Code, response.Body)
	}
	var value T
	requireNoError(f.t, json.Unmarshal(response.Body.Bytes(), &value))
	return value
}

func (f *fixture) waitForStatus(uri string, expected int) {
	f.t.Helper()
	for deadline := time.Now().Add(waitTimeout); f.get(uri).Code != expected; time.Sleep(10 * time.Millisecond) {
		if time.Now().After(deadline) {
			f.t.Fatalf("GET %s did not reach status %d", uri, expected)
		}
	}
}

func listIDs(page api.SailingPage) []string {
	ids := []string{}
	for _, sailing := range page.Sailings {
		ids = append(ids, sailing.ID)
	}
	return ids
}

func assertProblem(t testing.TB, response *httptest.ResponseRecorder, expectedStatus int, expectedFragments ...string) {
	t.Helper()
	var problem api.Problem
	if err := json.Unmarshal(response.Body.Bytes(), &problem); err != nil || response.Code != expectedStatus || problem.Status != expectedStatus {
		t.Fatalf("response = %d %s, expected a problem with status %d", response.Code, response.Body, expectedStatus)
	}
	assertEqual(t, "application/problem+json", response.Header().Get("Content-Type"))
	assertContains(t, problem.Detail, expectedFragments...)
}

func assertContains(t testing.TB, text string, expectedFragments ...string) {
	t.Helper()
	for _, fragment := range expectedFragments {
		if !strings.Contains(text, fragment) {
			t.Errorf("expected %q in %.500q", fragment, text)
		}
	}
}

func assertEqual[T any](t testing.TB, expected, actual T) {
	t.Helper()
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("(-expected +actual):\n%s", diff)
	}
}

func requireNoError(t testing.TB, err error) {
	t.Helper()
	if err != nil {
		t.Fatal(err)
	}
}
