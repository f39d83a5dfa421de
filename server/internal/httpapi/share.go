package httpapi

import (
	"net/http"
	"strings"

	"tierline.app/server/internal/sharepage"
)

func (s *server) getSharePage(w http.ResponseWriter, r *http.Request) {
	site := sharepage.Site{
		BaseURL:      s.Config.PublicURL,
		AppStoreURL:  s.Config.AppLinks.AppStoreURL,
		PlayStoreURL: s.Config.AppLinks.PlayStoreURL,
	}
	if site.BaseURL == "" {
		site.BaseURL = "http://" + r.Host
	}
	// A link that was retyped or rewritten by a messaging app can differ in these ways.
	id := strings.ToLower(strings.TrimSuffix(r.PathValue("id"), "/"))
	sailing, exists := s.Catalog.GetSnapshot().FindSailing(id)
	var err error
	switch {
	case exists:
		err = site.WriteSailing(w, sailing)
	case s.Catalog.IsStale():
		w.Header().Set("Retry-After", retryAfterSeconds)
		err = site.WriteUnavailable(w)
	default:
		err = site.WriteNotFound(w)
	}
	if err != nil {
		s.Logger.Error("share page failed", "error", err)
		writeProblem(w, http.StatusInternalServerError, "the page could not be rendered")
	}
}
