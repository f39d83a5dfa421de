package httpapi

import (
	"io"
	"net/http"
)

const (
	livenessPath  = "/healthz"
	readinessPath = "/readyz"

	databaseUnavailableDetail = "the database is unavailable"
)

func getLiveness(w http.ResponseWriter, _ *http.Request) {
	w.Header().Set("Content-Type", "text/plain; charset=utf-8")
	w.Header().Set("Cache-Control", "no-store")
	_, _ = io.WriteString(w, "ok\n")
}

func (s *server) getReadiness(w http.ResponseWriter, r *http.Request) {
	if s.Catalog.IsStale() {
		writeUnavailable(w, databaseUnavailableDetail)
		return
	}
	getLiveness(w, r)
}
