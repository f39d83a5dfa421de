package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"net/netip"
	"testing"

	"tierline.app/server/internal/httpapi"
)

func TestARequestOverTheLimitGetsA429WithRetryAfter(t *testing.T) {
	f := newFixture(t, "RATE_LIMIT_PER_MINUTE=1")
	assertEqual(t, http.StatusOK, f.get("/ships").Code)

	response := f.get("/ships")

	assertProblem(t, response, http.StatusTooManyRequests)
	assertEqual(t, "60", response.Header().Get("Retry-After"))
}

func TestProbesAreNotRateLimited(t *testing.T) {
	f := newFixture(t, "RATE_LIMIT_PER_MINUTE=1")
	f.get("/ships")

	assertEqual(t, []int{http.StatusOK, http.StatusOK}, []int{f.get("/healthz").Code, f.get("/readyz").Code})
}

func TestClientsBehindATrustedProxyHaveSeparateLimits(t *testing.T) {
	// httptest.NewRequest comes from 192.0.2.1.
	f := newFixture(t, "RATE_LIMIT_PER_MINUTE=1", "TRUSTED_PROXIES=192.0.2.1")
	f.get("/ships", "X-Forwarded-For", "198.51.100.1")

	assertEqual(t, http.StatusOK, f.get("/ships", "X-Forwarded-For", "198.51.100.2").Code)
}

func TestGetClientKey(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("10.0.0.0/8")}
	for name, testCase := range map[string]struct{ peer, forwardedFor, expected string }{
		"ignores the header of an untrusted peer":  {"198.51.100.1:4000", "203.0.113.9", "198.51.100.1"},
		"skips a chain of trusted proxies":         {"10.0.0.1:4000", "203.0.113.9, 10.0.0.2", "203.0.113.9"},
		"ignores the entries that the client sent": {"10.0.0.1:4000", "10.0.0.3, 198.51.100.7, 203.0.113.9", "203.0.113.9"},
		"accepts a forwarded port":                 {"10.0.0.1:4000", "203.0.113.9:5000", "203.0.113.9"},
		"uses the proxy for a malformed entry":     {"10.0.0.1:4000", "unknown", "10.0.0.1"},
		"groups IPv6 addresses by their /64":       {"[2001:db8:1:2:3::4]:4000", "", "2001:db8:1:2::"},
	} {
		t.Run(name, func(t *testing.T) {
			request := httptest.NewRequest(http.MethodGet, "/ships", nil)
			request.RemoteAddr = testCase.peer
			request.Header.Set("X-Forwarded-For", testCase.forwardedFor)

			assertEqual(t, testCase.expected, httpapi.GetClientKey(request, trustedProxies))
		})
	}
}
