package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"tierline.app/server/internal/postgres/postgrestest"
)

const findScreenView = `{"screen": "Find", "sessionId": "0b7e5c1a-launch"}`

func TestAnalyticsStoresOnlyACountByDayAndScreen(t *testing.T) {
	f := newFixture(t)

	for _, body := range []string{findScreenView, findScreenView, `{"screen": "Saved", "sessionId": "0b7e5c1a-launch"}`} {
		assertEqual(t, http.StatusNoContent, f.postAnalytics(body).Code)
	}

	assertEqual(t,
		[]string{`{"screen": "Find", "view_count": 2}`, `{"screen": "Saved", "view_count": 1}`},
		postgrestest.QueryValue[[]string](t, f.database,
			`SELECT array_agg((to_jsonb(screen_views) - 'day')::text ORDER BY screen) FROM screen_views`))
}

func TestAnalyticsRejectsAnInvalidEvent(t *testing.T) {
	f := newFixture(t)

	for name, testCase := range map[string]struct{ body, expectedFragment string }{
		"unknown screen": {`{"screen": "Casino", "sessionId": "0b7e5c1a-launch"}`, `"Casino"`},
		"unknown field":  {`{"screen": "Find", "sessionId": "0b7e5c1a-launch", "points": 1200}`, `"points"`},
		"missing field":  {`{"screen": "Find"}`, `"sessionId"`},
		"malformed JSON": {`{"screen"`, "body"},
		"no body":        {"", "body"},
	} {
		t.Run(name, func(t *testing.T) {
			assertProblem(t, f.postAnalytics(testCase.body), http.StatusBadRequest, testCase.expectedFragment)
		})
	}
	assertEqual(t, 0, postgrestest.QueryValue[int](t, f.database, `SELECT count(*) FROM screen_views`))
}

func TestAnalyticsRejectsTextAfterTheEvent(t *testing.T) {
	f := newFixture(t)

	assertProblem(t, f.postAnalytics(findScreenView+`{"points":1200}`), http.StatusBadRequest, "one JSON object")
}

func TestAnalyticsLimitsTheBodyTo4KB(t *testing.T) {
	f := newFixture(t)
	largestBody := findScreenView + strings.Repeat(" ", 4096-len(findScreenView))

	assertEqual(t, http.StatusNoContent, f.postAnalytics(largestBody).Code)
	assertProblem(t, f.postAnalytics(largestBody+" "), http.StatusRequestEntityTooLarge, "4096")
}
