package httpapi

import (
	"net/http"
	"strconv"
	"strings"

	"tierline.app/server/internal/httpserver"
	"tierline.app/server/internal/snapshot"
)

// Responses share these header values, which saves an allocation for each.
var (
	jsonContentType = []string{"application/json"}
	gzipEncoding    = []string{"gzip"}
	varyByEncoding  = []string{"Accept-Encoding"}
	// no-cache lets a cache store the response but makes it revalidate each use.
	alwaysRevalidate = []string{"no-cache"}
)

func writeResource(w http.ResponseWriter, r *http.Request, resource *snapshot.Resource) {
	etag := resource.GetETag()
	header := w.Header()
	header["Etag"] = []string{etag}
	header["Vary"] = varyByEncoding
	header["Cache-Control"] = alwaysRevalidate
	if matchesETag(r.Header.Get("If-None-Match"), etag) {
		w.WriteHeader(http.StatusNotModified)
		return
	}
	getBody := resource.GetJSON
	if acceptsGzip(r.Header.Get("Accept-Encoding")) {
		getBody = resource.GetGzip
		header["Content-Encoding"] = gzipEncoding
	}
	body := getBody()
	header["Content-Type"] = jsonContentType
	header["Content-Length"] = []string{strconv.Itoa(len(body))}
	httpserver.WriteBody(w, r, body)
}

// matchesETag applies RFC 9110's weak comparison to a list of ETags.
func matchesETag(ifNoneMatch, etag string) bool {
	return ifNoneMatch == "*" || strings.Contains(ifNoneMatch, strings.TrimPrefix(etag, "W/"))
}

func acceptsGzip(acceptEncoding string) bool {
	for entry := range strings.SplitSeq(acceptEncoding, ",") {
		coding, parameter, hasParameter := strings.Cut(entry, ";")
		if !strings.EqualFold(strings.TrimSpace(coding), "gzip") {
			continue
		}
		if !hasParameter {
			return true
		}
		_, weightText, _ := strings.Cut(parameter, "=")
		weight, _ := strconv.ParseFloat(strings.TrimSpace(weightText), 64)
		return weight > 0
	}
	return false
}
