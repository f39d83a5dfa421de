package main

import (
	"log/slog"
	"testing"
	"time"

	"tierline.app/server/dev/democatalog"
	"tierline.app/server/internal/filestore"
	"tierline.app/server/internal/postgres/postgrestest"
)

func TestTheDemoCatalogImportsOnlyMissingFiles(t *testing.T) {
	database := postgrestest.New(t)
	files := filestore.NewDirectory(t.TempDir())
	// Every demo code except 2701C05 is stored already.
	today := time.Date(2027, time.January, 10, 0, 0, 0, 0, time.UTC)
	for _, month := range democatalog.ListMonths(today) {
		database.Exec(t, `INSERT INTO offers (code) SELECT code FROM unnest($1::text[]) AS code WHERE code <> '2701C05'`,
			democatalog.ListCodes(month))
	}

	if err := importDemoCatalog(t.Context(), database.DB, files, today, slog.New(slog.DiscardHandler)); err != nil {
		t.Fatal(err)
	}

	if actual := postgrestest.QueryValue[string](t, database, `SELECT string_agg(file_name, ',') FROM imports`); actual != "2701C05.pdf" {
		t.Errorf("imported files = %s, expected only 2701C05.pdf", actual)
	}
}
