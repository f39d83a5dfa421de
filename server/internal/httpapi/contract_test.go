package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
)

func TestTheOpenAPIDocumentIsValid(t *testing.T) {
	spec, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	requireNoError(t, err)

	requireNoError(t, spec.Validate(t.Context()))
}

func TestEveryReadRouteConformsToTheContract(t *testing.T) {
	f := newJulyFixture(t)

	for _, uri := range []string{
		"/offer-charts", "/offer-charts/2026-07", "/offers/2607C05", "/offer-bundles/2607C", "/sailings?limit=1",
		"/sailings?offer=2607C05", "/sailings/" + oceanStarID, "/ships", "/program", "/s/" + oceanStarID, "/healthz", "/readyz",
	} {
		if status := f.get(uri).Code; status != http.StatusOK {
			t.Errorf("GET %s: status = %d, expected 200", uri, status)
		}
	}
}

func TestAnEmptyCatalogHasEmptyArrays(t *testing.T) {
	f := newFixture(t)
	f.database.Exec(t, `DELETE FROM ships; UPDATE program SET facts = facts - 'series' - 'statusLevels' - 'reservationsNumbers'`)
	f.refreshCatalog()

	for uri, expected := range map[string]string{
		"/offer-charts": `"charts":[]`, "/sailings": `"sailings":[]`, "/ships": `"ships":[]`, "/program": `"series":[]`,
	} {
		assertContains(t, f.get(uri).Body.String(), expected)
	}
}

func TestAChartWithoutListsHasEmptyArrays(t *testing.T) {
	f := newFixture(t)
	f.importFiles(newChartPDF("2607C"))

	assertContains(t, f.get("/offer-bundles/2607C").Body.String(), `"sailings":[]`, `"rewards":[]`, `"cabinTypes":[]`)
	assertContains(t, f.get("/sailings?offer=2607C05").Body.String(), `"sailings":[]`)
}

func TestAnInvalidParameterGetsA400WithItsNameAndValue(t *testing.T) {
	f := newJulyFixture(t)

	for uri, expectedFragments := range map[string][]string{
		"/offer-charts/2026-13":                      {`"month"`, `"2026-13"`},
		"/offer-charts/2026-07?series=CC":            {`"series"`, `"CC"`},
		"/offers/abc":                                {`"code"`, `"abc"`},
		"/offer-bundles/2607-C":                      {`"code"`, `"2607-C"`},
		"/sailings/Ocean_Star":                       {`"id"`, `"Ocean_Star"`},
		"/sailings?nights=seven":                     {`"nights"`, `"seven"`},
		"/sailings?nights=3&nights=4":                {`"nights"`, `"3,4"`},
		"/sailings?guests=0":                         {`"guests"`, `"0"`},
		"/sailings?limit=501":                        {`"limit"`, `"501"`},
		"/sailings?limit=99999999999999999999":       {`"limit"`, `"99999999999999999999"`},
		"/sailings?month=July":                       {`"month"`, `"July"`},
		"/sailings?cursor=abcd":                      {`"cursor"`, `"abcd"`},
		"/sailings?ship=%zz":                         {"ship=%zz"},
		"/sailings?port=" + strings.Repeat("a", 101): {`"port"`},
	} {
		t.Run(uri, func(t *testing.T) { assertProblem(t, f.get(uri), http.StatusBadRequest, expectedFragments...) })
	}
}

func TestAnUnknownValueGetsA404ThatNamesIt(t *testing.T) {
	f := newJulyFixture(t)

	for uri, value := range map[string]string{
		"/offer-charts/2026-08":           "2026-08",
		"/offer-charts/2026-07?series=A":  `"A"`,
		"/offers/2607C99":                 "2607C99",
		"/offers/2607C":                   "2607C",
		"/offer-bundles/2608C":            "2608C",
		"/sailings/ocean-star-2020-01-01": "ocean-star-2020-01-01",
		"/sailings?offer=2607C99":         "2607C99",
		"/cruises":                        "/cruises",
	} {
		t.Run(uri, func(t *testing.T) { assertProblem(t, f.get(uri), http.StatusNotFound, value) })
	}
}

func TestAnUnsupportedMethodGetsA405(t *testing.T) {
	f := newFixture(t)

	response := f.send(httptest.NewRequest(http.MethodDelete, "/ships", nil))

	assertProblem(t, response, http.StatusMethodNotAllowed, "DELETE")
	assertEqual(t, "GET, HEAD", response.Header().Get("Allow"))
}

func TestAHeadRequestIsValidatedLikeAGet(t *testing.T) {
	f := newFixture(t)

	assertEqual(t, http.StatusOK, f.send(httptest.NewRequest(http.MethodHead, "/sailings?limit=1", nil)).Code)
	assertEqual(t, http.StatusBadRequest, f.send(httptest.NewRequest(http.MethodHead, "/sailings?limit=0", nil)).Code)
}
