package importer_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/google/go-cmp/cmp"

	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/filestore"
	"tierline.app/server/internal/importer"
	"tierline.app/server/internal/offerfile/offerfiletest"
	"tierline.app/server/internal/postgres/postgrestest"
)

const offerCode = "2607C05"

var commandOptions = importer.Options{Source: importer.SourceCommand}

type fixture struct {
	*importer.Importer
	t                *testing.T
	database         *postgrestest.Database
	files            filestore.Store
	storageDirectory string
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{t: t, database: postgrestest.New(t), storageDirectory: t.TempDir()}
	ships := []catalog.Ship{
		{Name: "Ocean Star", Class: "Vista", MaxGuests: 4},
		{Name: "Aurora Bay", Class: "Vista", MaxGuests: 4},
		{Name: "Coral Empress", Class: "Empress", MaxGuests: 3},
	}
	if err := f.database.SeedReference(t.Context(), catalog.Reference{Ships: ships}); err != nil {
		t.Fatal(err)
	}
	f.files = filestore.NewDirectory(f.storageDirectory)
	f.Importer = importer.New(f.database.DB, f.files)
	return f
}

func newListPDF(rows []offerfiletest.Row) importer.File {
	return importer.NewFile("list.pdf", offerfiletest.WriteListPDF(offerfiletest.NewListTable(rows), offerfiletest.ListLayout{}))
}

func newListCSV(rows []offerfiletest.Row) importer.File {
	return importer.NewFile("list.csv", offerfiletest.WriteCSV(offerfiletest.NewListTable(rows)))
}

func (f *fixture) importFiles(options importer.Options, files ...importer.File) []importer.Report {
	f.t.Helper()
	var reports []importer.Report
	if err := f.ImportAll(f.t.Context(), files, options, func(report importer.Report) { reports = append(reports, report) }); err != nil {
		f.t.Fatal(err)
	}
	return reports
}

func (f *fixture) importFile(file importer.File) importer.Report {
	f.t.Helper()
	return f.importFiles(commandOptions, file)[0]
}

func (f *fixture) countRows(table string) int {
	f.t.Helper()
	return postgrestest.QueryValue[int](f.t, f.database, "SELECT count(*) FROM "+table)
}

func (f *fixture) getRevision() string {
	f.t.Helper()
	revision, err := f.database.GetCatalogRevision(f.t.Context())
	if err != nil {
		f.t.Fatal(err)
	}
	return revision
}

func writeFile(t *testing.T, path string) {
	t.Helper()
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		t.Fatal(err)
	}
	if err := os.WriteFile(path, nil, 0o600); err != nil {
		t.Fatal(err)
	}
}

func assertEqual[T any](t *testing.T, expected, actual T) {
	t.Helper()
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("(-expected +actual):\n%s", diff)
	}
}
