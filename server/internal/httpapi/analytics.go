package httpapi

import (
	"context"
	"encoding/json"
	"net/http"
	"time"

	"tierline.app/server/internal/api"
)

const analyticsTimeout = time.Second

func (s *server) RecordScreenView(w http.ResponseWriter, r *http.Request) {
	var view api.ScreenView
	if err := json.NewDecoder(r.Body).Decode(&view); err != nil {
		writeProblem(w, http.StatusBadRequest, "the request body is not a JSON object")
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
