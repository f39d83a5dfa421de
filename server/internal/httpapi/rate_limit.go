package httpapi

import (
	"fmt"
	"net/http"
	"net/netip"
	"slices"
	"strings"
	"time"

	"github.com/go-chi/httprate"

	"tierline.app/server/internal/config"
)

// limitRate applies the per-address rate limit to every route except the probes.
func limitRate(settings config.Config, next http.Handler) http.Handler {
	if settings.RateLimitPerMinute == 0 {
		return next
	}
	// The X-RateLimit headers are off because a shared cache would store one client's counts.
	limiter := httprate.NewRateLimiter(settings.RateLimitPerMinute, time.Minute,
		httprate.WithResponseHeaders(httprate.ResponseHeaders{RetryAfter: "Retry-After"}))
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		isProbe := r.URL.Path == livenessPath || r.URL.Path == readinessPath
		if !isProbe && limiter.OnLimit(w, r, GetClientKey(r, settings.TrustedProxies)) {
			writeProblem(w, http.StatusTooManyRequests,
				fmt.Sprintf("this address exceeded %d requests per minute", settings.RateLimitPerMinute))
			return
		}
		next.ServeHTTP(w, r)
	})
}

// GetClientKey returns the rate limit key of r's client: its IPv4 address, or
// the /64 network of its IPv6 address.
func GetClientKey(r *http.Request, trustedProxies []netip.Prefix) string {
	return httprate.CanonicalizeIP(resolveClientAddress(r, trustedProxies).String())
}

// resolveClientAddress reads X-Forwarded-For from the right, and only while
// the previous hop is a trusted proxy. The client controls every entry further left.
func resolveClientAddress(r *http.Request, trustedProxies []netip.Prefix) netip.Addr {
	isTrusted := func(address netip.Addr) bool {
		return slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(address) })
	}
	client := parseAddress(r.RemoteAddr)
	if !isTrusted(client) {
		return client
	}
	hops := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, hop := range slices.Backward(hops) {
		forwarded := parseAddress(strings.TrimSpace(hop))
		if !forwarded.IsValid() || !isTrusted(client) {
			break
		}
		client = forwarded
	}
	return client
}

// parseAddress accepts an optional port, and returns the zero Addr for any other text.
func parseAddress(text string) netip.Addr {
	if addressAndPort, err := netip.ParseAddrPort(text); err == nil {
		return addressAndPort.Addr().Unmap()
	}
	address, _ := netip.ParseAddr(text)
	return address.Unmap()
}
