package httpapi_test

import (
	"compress/gzip"
	"io"
	"net/http"
	"strings"
	"testing"

	"tierline.app/server/internal/offerfile/offerfiletest"
)

const julyBundleURI = "/offer-bundles/2607C"

func TestAGzipBodyDecodesToThePlainBody(t *testing.T) {
	f := newJulyFixture(t)

	for _, uri := range []string{julyBundleURI, "/sailings"} {
		reader, err := gzip.NewReader(f.get(uri, "Accept-Encoding", "gzip").Body)
		requireNoError(t, err)
		decoded, err := io.ReadAll(reader)
		requireNoError(t, err)

		assertEqual(t, f.get(uri).Body.String(), string(decoded))
	}
}

func TestGzipIsUsedOnlyIfTheClientAcceptsIt(t *testing.T) {
	f := newJulyFixture(t)

	for acceptEncoding, expected := range map[string]string{
		"": "", "br": "", "gzip;q=0": "", "br, GZIP": "gzip", "br;q=1.0, gzip; q=0.8": "gzip",
	} {
		t.Run(acceptEncoding, func(t *testing.T) {
			assertEqual(t, expected, f.get(julyBundleURI, "Accept-Encoding", acceptEncoding).Header().Get("Content-Encoding"))
		})
	}
}

func TestTheCurrentETagGetsA304(t *testing.T) {
	f := newJulyFixture(t)

	for _, uri := range []string{julyBundleURI, "/sailings"} {
		etag := f.get(uri).Header().Get("ETag")
		for _, ifNoneMatch := range []string{etag, strings.TrimPrefix(etag, "W/"), `"other", ` + etag} {
			assertEqual(t, http.StatusNotModified, f.get(uri, "If-None-Match", ifNoneMatch).Code)
		}
	}
}

func TestABundlesETagChangesWithItsContent(t *testing.T) {
	f := newJulyFixture(t)
	etag := f.get(julyBundleURI).Header().Get("ETag")

	f.importFiles(newListPDF(offerfiletest.NewRows("2607C06", 4)))

	assertEqual(t, http.StatusOK, f.get(julyBundleURI, "If-None-Match", etag).Code)
}

func TestABundlesETagSurvivesAnUnrelatedImport(t *testing.T) {
	f := newJulyFixture(t)
	etag := f.get(julyBundleURI).Header().Get("ETag")

	f.importFiles(newListPDF(offerfiletest.NewRows("2608C06", 9)))

	assertEqual(t, http.StatusNotModified, f.get(julyBundleURI, "If-None-Match", etag).Code)
}
