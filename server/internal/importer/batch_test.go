package importer_test

import (
	"path/filepath"
	"strings"
	"sync"
	"testing"

	"tierline.app/server/internal/importer"
	"tierline.app/server/internal/offerfile/offerfiletest"
)

func TestARejectedFileDoesNotStopTheOthers(t *testing.T) {
	f := newFixture(t)

	f.importFiles(commandOptions, importer.NewFile("notes.pdf", []byte("notes")), newListPDF(offerfiletest.NewRows(offerCode, 5)))

	assertEqual(t, 5, f.countRows("rewards"))
}

func TestTheLastFileForACodeAppliesEvenIfItIsReadFirst(t *testing.T) {
	f := newFixture(t)
	first, last := newListPDF(offerfiletest.NewRows(offerCode, 500)), newListPDF(offerfiletest.NewRows(offerCode, 3))

	f.importFiles(commandOptions, first, last)

	assertEqual(t, 3, f.countRows("rewards"))
}

func TestConcurrentImportsOfOneOfferLoseNoRow(t *testing.T) {
	f := newFixture(t)
	rows := offerfiletest.NewRows(offerCode, 8)

	var imports sync.WaitGroup
	for index := range rows {
		imports.Go(func() {
			content, _ := newListCSV(rows[index : index+1]).Read()
			if _, err := f.Import(t.Context(), "list.csv", content, commandOptions); err != nil {
				t.Error(err)
			}
		})
	}
	imports.Wait()

	assertEqual(t, len(rows), f.countRows("rewards"))
}

func TestFindFilesListsADirectorysVisibleOfferFiles(t *testing.T) {
	directory := t.TempDir()
	for _, name := range []string{"b.PDF", "july/a.csv", "notes.txt", "._b.pdf", "~$c.xlsx", ".trash/d.pdf"} {
		writeFile(t, filepath.Join(directory, name))
	}

	files, err := importer.FindFiles([]string{directory})
	if err != nil {
		t.Fatal(err)
	}

	var names []string
	for _, file := range files {
		names = append(names, filepath.ToSlash(strings.TrimPrefix(file.Name, directory)))
	}
	assertEqual(t, []string{"/b.PDF", "/july/a.csv"}, names)
}

func TestFindFilesRejectsADirectoryWithoutOfferFiles(t *testing.T) {
	directory := t.TempDir()

	if _, err := importer.FindFiles([]string{directory}); err == nil || !strings.Contains(err.Error(), directory) {
		t.Errorf("error = %v, expected it to name %s", err, directory)
	}
}

func TestAMissingPathIsRejectedLikeAnyOtherFile(t *testing.T) {
	f := newFixture(t)
	files, err := importer.FindFiles([]string{filepath.Join(t.TempDir(), "missing.pdf")})
	if err != nil {
		t.Fatal(err)
	}

	assertEqual(t, importer.StatusRejected, f.importFile(files[0]).Status)
}
