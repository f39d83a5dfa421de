package main

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"tierline.app/server/dev/democatalog"
	"tierline.app/server/internal/config"
	"tierline.app/server/internal/filestore"
	"tierline.app/server/internal/httpapi"
	"tierline.app/server/internal/importer"
	"tierline.app/server/internal/postgres/postgrestest"
	"tierline.app/server/internal/snapshot"
)

// newDemoHandler serves monthCount months of the demo catalog, from January 2027.
func newDemoHandler(t testing.TB, monthCount int) http.Handler {
	t.Helper()
	requireNoError := func(err error) {
		t.Helper()
		if err != nil {
			t.Fatal(err)
		}
	}
	db, store, logger := postgrestest.New(t).DB, filestore.NewDirectory(t.TempDir()), slog.New(slog.DiscardHandler)
	requireNoError(db.SeedReference(t.Context(), democatalog.NewReference()))
	var files []importer.File
	for month := range time.Month(monthCount) {
		for _, file := range democatalog.GenerateMonth(time.Date(2027, time.January+month, 1, 0, 0, 0, 0, time.UTC)) {
			files = append(files, importer.NewFile(file.Name, file.Data))
		}
	}
	requireNoError(importDemoFiles(t.Context(), db, store, files))
	watcher, err := snapshot.StartWatcher(t.Context(), db, "", logger)
	requireNoError(err)
	t.Cleanup(watcher.Stop)
	handler, err := httpapi.NewHandler(httpapi.Options{
		Config: config.Config{RateLimitPerMinute: 1_000_000_000}, DB: db, Files: store, Catalog: watcher, Logger: logger,
	})
	requireNoError(err)
	return handler
}

func getCompressedSize(t testing.TB, handler http.Handler, uri string) (byteCount int) {
	t.Helper()
	request, response := httptest.NewRequest(http.MethodGet, uri, nil), httptest.NewRecorder()
	request.Header.Set("Accept-Encoding", "gzip")
	if handler.ServeHTTP(response, request); response.Code != http.StatusOK {
		t.Fatalf("GET %s: status = %d, expected 200", uri, response.Code)
	}
	return response.Body.Len()
}

func TestABundleOf13RealSizeListsIsAtMost80KB(t *testing.T) {
	if byteCount := getCompressedSize(t, newDemoHandler(t, 1), "/offer-bundles/2701C"); byteCount > 80_000 {
		t.Errorf("byteCount = %d, expected at most 80000", byteCount)
	}
}

// BenchmarkRoutes profiles the handlers without a network, at ten months' size.
func BenchmarkRoutes(b *testing.B) {
	handler := newDemoHandler(b, 10)
	for name, uri := range map[string]string{
		"chart":             "/offer-charts/2027-01?series=C",
		"sailings":          "/sailings?region=Caribbean&month=2027-11",
		"sailings of offer": "/sailings?offer=2710C05&guests=4",
	} {
		b.Run(name, func(b *testing.B) {
			b.ReportAllocs()
			for b.Loop() {
				getCompressedSize(b, handler, uri)
			}
		})
	}
}
