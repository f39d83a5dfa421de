package httpapi

import (
	"context"
	"encoding/json"
	"io"
	"net/http"
	"time"

	"tierline.app/server/internal/api"
)

// analyticsTimeout matters only until the watcher notices an outage.
const analyticsTimeout = 2 * time.Second

func (s *server) RecordScreenView(w http.ResponseWriter, r *http.Request) {
	var view api.ScreenView
	// The validator has read the body into memory, but checks only its first JSON value.
	body, _ := io.ReadAll(r.Body)
	if err := json.Unmarshal(body, &view); err != nil {
		writeProblem(w, http.StatusBadRequest, "the request body is not one JSON object")
		return
	}
	if s.Catalog.IsStale() {
		writeUnavailable(w, databaseUnavailableDetail)
		return
	}
	ctx, cancel := context.WithTimeout(r.Context(), analyticsTimeout)
	defer cancel()
	if err := s.DB.RecordScreenView(ctx, string(view.Screen)); err != nil {
		s.Logger.Warn("screen view dropped", "error", err)
		writeUnavailable(w, databaseUnavailableDetail)
		return
	}
	w.WriteHeader(http.StatusNoContent)
}
