package httpapi

import (
	"encoding/json"
	"fmt"
	"net/http"

	"tierline.app/server/internal/api"
)

const retryAfterSeconds = "5"

// writeProblem writes an RFC 9457 problem document. detail must be safe to show to any client.
func writeProblem(w http.ResponseWriter, status int, detail string) {
	w.Header().Set("Cache-Control", "no-store")
	writeJSON(w, status, "application/problem+json",
		api.Problem{Type: "about:blank", Title: http.StatusText(status), Status: status, Detail: detail})
}

func writeParameterProblem(w http.ResponseWriter, name, value, reason string) {
	writeProblem(w, http.StatusBadRequest, fmt.Sprintf("parameter %q has invalid value %.120q: %s", name, value, reason))
}

func writeUnavailable(w http.ResponseWriter, detail string) {
	w.Header().Set("Retry-After", retryAfterSeconds)
	writeProblem(w, http.StatusServiceUnavailable, detail)
}

func writeJSON(w http.ResponseWriter, status int, contentType string, value any) {
	w.Header().Set("Content-Type", contentType)
	w.Header().Set("X-Content-Type-Options", "nosniff")
	w.WriteHeader(status)
	// An error means that the client has disconnected.
	_ = json.NewEncoder(w).Encode(value)
}
