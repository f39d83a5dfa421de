package importer_test

import (
	"os"
	"strings"
	"testing"

	"tierline.app/server/internal/importer"
	"tierline.app/server/internal/offerfile/offerfiletest"
	"tierline.app/server/internal/postgres/postgrestest"
)

func TestImportReportsTheRowsOfANewList(t *testing.T) {
	f := newFixture(t)

	report := f.importFile(newListPDF(offerfiletest.NewRows(offerCode, 5)))

	assertEqual(t, "list.pdf: imported 2607C05 (5 added, 0 updated, 0 removed)", report.String())
}

func TestImportingAFileAgainChangesNothing(t *testing.T) {
	rows, tiers := offerfiletest.NewRows(offerCode, 5), []offerfiletest.Tier{{Code: "05", MinPoints: 2000}, {Code: "06", MinPoints: 1500}}
	for name, file := range map[string]importer.File{
		"list PDF":  newListPDF(rows),
		"list CSV":  newListCSV(rows),
		"chart PDF": importer.NewFile("chart.pdf", offerfiletest.WriteChartPDF("2607C", tiers)),
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			f.importFile(file)
			revision := f.getRevision()

			assertEqual(t, importer.StatusUnchanged, f.importFile(file).Status)
			assertEqual(t, revision, f.getRevision())
		})
	}
}

func TestImportStoresTheOriginalPDF(t *testing.T) {
	f := newFixture(t)
	file := newListPDF(offerfiletest.NewRows(offerCode, 5))
	expected, _ := file.Read()

	f.importFile(file)

	pdfName := postgrestest.QueryValue[string](t, f.database, `SELECT pdf_name FROM offers`)
	actual, err := f.files.Get(t.Context(), importer.PDFKeyPrefix+pdfName)
	if err != nil {
		t.Fatal(err)
	}
	assertEqual(t, expected, actual)
}

func TestImportKeepsAndNamesAnUnknownShip(t *testing.T) {
	f := newFixture(t)
	rows := offerfiletest.NewRows(offerCode, 2)
	rows[0].Ship = "Harbor Queen"

	report := f.importFile(newListCSV(rows))

	assertEqual(t, []string{`unknown ship "Harbor Queen"`}, report.Warnings)
	assertEqual(t, 2, f.countRows("rewards"))
}

func TestAnUnreadableRowRejectsTheWholeFile(t *testing.T) {
	f := newFixture(t)
	table := offerfiletest.NewListTable(offerfiletest.NewRows(offerCode, 5)).WithCell(4, "Sail Date", "soon")

	report := f.importFile(importer.NewFile("list.csv", offerfiletest.WriteCSV(table)))

	if report.Status != importer.StatusRejected || !strings.Contains(report.RejectionReason, `"soon"`) {
		t.Errorf("report = %s, expected a rejection that names the value", report)
	}
	assertEqual(t, 0, f.countRows("rewards"))
}

func TestDryRunReportsChangesAndStoresNothing(t *testing.T) {
	f := newFixture(t)

	reports := f.importFiles(importer.Options{DryRun: true}, newListPDF(offerfiletest.NewRows(offerCode, 5)))

	storedFiles, _ := os.ReadDir(f.storageDirectory)
	assertEqual(t, 5, reports[0].AddedCount)
	assertEqual(t, 0, f.countRows("offers")+f.countRows("imports")+len(storedFiles))
}

func TestImportRecordsEachOutcomeInTheHistory(t *testing.T) {
	f := newFixture(t)
	list := newListPDF(offerfiletest.NewRows(offerCode, 5))

	for _, file := range []importer.File{list, list, importer.NewFile("empty.pdf", nil)} {
		f.importFiles(importer.Options{Source: importer.SourceUpload}, file)
	}

	assertEqual(t,
		[]string{"upload list.pdf imported 5", "upload list.pdf unchanged 0", "upload empty.pdf rejected 0"},
		postgrestest.QueryValue[[]string](t, f.database,
			`SELECT array_agg(concat_ws(' ', source, file_name, status, added_count) ORDER BY id) FROM imports`))
}

func TestImportAcceptsAFileNameThatIsNotUTF8(t *testing.T) {
	f := newFixture(t)
	file := newListCSV(offerfiletest.NewRows(offerCode, 1))
	file.Name = "caf\xe9\x00.csv"

	assertEqual(t, importer.StatusImported, f.importFile(file).Status)
}

func TestAnImportKilledAtAnyPointLeavesThePreviousCatalog(t *testing.T) {
	f := newFixture(t)
	const selectContent = `SELECT (SELECT string_agg(rewards::text, '' ORDER BY sailing_id) FROM rewards) || offers::text FROM offers`
	f.importFile(newListPDF(offerfiletest.NewRows(offerCode, 10)))
	expected := postgrestest.QueryValue[string](t, f.database, selectContent)
	replacement, _ := newListPDF(offerfiletest.NewRows(offerCode, 30)[5:]).Read()
	proxy := f.database.StartProxy(t)

	failureCount := 0
	for byteCount := 0; ; byteCount += 300 {
		proxy.Resume()
		db := postgrestest.Open(t, proxy.URL)
		proxy.StopAfter(byteCount)
		if _, err := importer.New(db, f.files).Import(t.Context(), "list.pdf", replacement, commandOptions); err == nil {
			break
		}
		failureCount++
		assertEqual(t, expected, postgrestest.QueryValue[string](t, f.database, selectContent))
	}

	assertEqual(t, 25, f.countRows("rewards"))
	if failureCount < 10 {
		t.Errorf("failureCount = %d, expected the import to be killed at 10 points or more", failureCount)
	}
}
