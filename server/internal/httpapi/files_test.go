package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"tierline.app/server/internal/api"
	"tierline.app/server/internal/offerfile/offerfiletest"
)

func getPDFURL(f *fixture) string {
	f.t.Helper()
	return *getJSON[api.Offer](f, "/offers/2607C05").PDFURL
}

func TestPDFURLServesTheOriginalFileAsImmutable(t *testing.T) {
	f := newFixture(t)
	file := newListPDF(offerfiletest.NewRows("2607C05", 3))
	expected, _ := file.Read()
	f.importFiles(file)

	response := f.get(getPDFURL(f))

	assertEqual(t, expected, response.Body.Bytes())
	assertContains(t, response.Header().Get("Cache-Control"), "immutable")
}

func TestPDFURLChangesWithTheFile(t *testing.T) {
	f := newJulyFixture(t)
	previousURL := getPDFURL(f)

	f.importFiles(newListPDF(offerfiletest.NewRows("2607C05", 7)))

	if getPDFURL(f) == previousURL {
		t.Errorf("pdfUrl is still %s", previousURL)
	}
}

func TestPDFURLStartsWithThePublicURL(t *testing.T) {
	f := newJulyFixture(t, "PUBLIC_URL=https://tierline.example")

	assertContains(t, getPDFURL(f), "https://tierline.example/files/2607C05-")
}

func TestAPDFDownloadCanResume(t *testing.T) {
	f := newJulyFixture(t)

	assertEqual(t, "PDF", f.get(getPDFURL(f), "Range", "bytes=1-3").Body.String())
}

func TestAnUnknownFileNameGetsA404(t *testing.T) {
	f := newJulyFixture(t)

	for _, name := range []string{"2607C05-" + strings.Repeat("0", 32) + ".pdf", "2607C05.pdf", "..%2Fuploads%2Flist.csv"} {
		assertProblem(t, f.get("/files/"+name), http.StatusNotFound)
	}
}
