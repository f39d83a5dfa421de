package httpapi_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"

	"tierline.app/server/internal/offerfile/offerfiletest"
)

const sharePageURI = "/s/" + oceanStarID

func TestTheSharePageDescribesTheSailing(t *testing.T) {
	f := newJulyFixture(t)

	assertContains(t, f.get(sharePageURI).Body.String(),
		"<h1>Western Caribbean</h1>", "Ocean Star", "Miami", "Jul 13 – 20, 2026", "not affiliated with or endorsed by")
}

func TestTheSharePageLinksToTheApp(t *testing.T) {
	f := newJulyFixture(t)

	assertContains(t, f.get(sharePageURI).Body.String(), `href="tierline://s/`+oceanStarID+`"`)
}

func TestTheSharePageHasAbsolutePreviewTags(t *testing.T) {
	f := newJulyFixture(t, "PUBLIC_URL=https://tierline.example")

	assertContains(t, f.get(sharePageURI).Body.String(),
		`property="og:title" content="Western Caribbean on Ocean Star"`,
		`property="og:url" content="https://tierline.example`+sharePageURI+`"`,
		`property="og:image" content="https://tierline.example/assets/`)
}

func TestTheSharePagesPreviewImageIsServed(t *testing.T) {
	f := newJulyFixture(t)
	imageURL := regexp.MustCompile(`"og:image" content="([^"]+)"`).FindStringSubmatch(f.get(sharePageURI).Body.String())[1]

	assertEqual(t, "image/jpeg", f.get(imageURL).Header().Get("Content-Type"))
}

func TestTheSharePageLinksOnlyToConfiguredStores(t *testing.T) {
	f := newJulyFixture(t, "APP_STORE_URL=https://apps.example/tierline")

	page := f.get(sharePageURI).Body.String()

	assertContains(t, page, `href="https://apps.example/tierline"`)
	assertEqual(t, false, strings.Contains(page, "Google Play"))
}

func TestTheSharePageEscapesImportedText(t *testing.T) {
	f := newFixture(t)
	rows := offerfiletest.NewRows("2607C05", 1)
	rows[0].Itinerary = `"><Script>Caribbean`
	f.importFiles(newListCSV(rows))

	page := strings.ToLower(f.get(sharePageURI).Body.String())

	assertContains(t, page, "&lt;script&gt;")
	assertEqual(t, false, strings.Contains(page, "<script"))
}

func TestTheSharePageIgnoresCaseAndATrailingSlash(t *testing.T) {
	f := newJulyFixture(t)

	assertEqual(t, http.StatusOK, f.get("/s/"+strings.ToUpper(oceanStarID)+"/").Code)
}

func TestAnUnknownOrMalformedShareLinkGetsAPage(t *testing.T) {
	f := newJulyFixture(t)

	for _, id := range []string{"ocean-star-2020-01-01", "%3Cb%3E", "a/b", ""} {
		response := f.get("/s/" + id)

		assertEqual(t, http.StatusNotFound, response.Code)
		assertContains(t, response.Body.String(), "<h1>We can’t find that sailing</h1>")
	}
}

func TestTheAppleAssociationClaimsShareLinks(t *testing.T) {
	f := newFixture(t, "APPLE_APP_IDS=ABCDE12345.app.tierline")

	assertEqual(t, `{"applinks":{"details":[{"appIDs":["ABCDE12345.app.tierline"],"components":[{"/":"/s/*"}]}]}}`+"\n",
		f.get("/.well-known/apple-app-site-association").Body.String())
}

func TestTheAndroidAssociationListsEachCertificate(t *testing.T) {
	f := newFixture(t, "ANDROID_PACKAGE_NAME=app.tierline", "ANDROID_CERTIFICATE_FINGERPRINTS=AA:01, BB:02")

	assertContains(t, f.get("/.well-known/assetlinks.json").Body.String(),
		"delegate_permission/common.handle_all_urls", `"package_name":"app.tierline"`, `"sha256_cert_fingerprints":["AA:01","BB:02"]`)
}

func TestAnUnconfiguredAssociationGetsA404(t *testing.T) {
	f := newFixture(t)

	assertProblem(t, f.get("/.well-known/apple-app-site-association"), http.StatusNotFound)
	assertProblem(t, f.get("/.well-known/assetlinks.json"), http.StatusNotFound)
}
