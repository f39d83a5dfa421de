package httpapi

import (
	"errors"
	"fmt"
	"net/http"

	"tierline.app/server/internal/api"
	"tierline.app/server/internal/snapshot"
)

// serveCanonicalURIs answers a request for a resource's canonical URI without
// routing or validation: a URI that the snapshot holds is valid by construction.
func (s *server) serveCanonicalURIs(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if resource := s.Catalog.GetSnapshot().FindResource(r.RequestURI); resource != nil && r.Method == http.MethodGet {
			writeResource(w, r, resource)
			return
		}
		next.ServeHTTP(w, r)
	})
}

func (s *server) ListOfferCharts(w http.ResponseWriter, r *http.Request) {
	writeResource(w, r, s.Catalog.GetSnapshot().FindResource(snapshot.ChartsURI))
}

func (s *server) ListShips(w http.ResponseWriter, r *http.Request) {
	writeResource(w, r, s.Catalog.GetSnapshot().FindResource(snapshot.ShipsURI))
}

func (s *server) GetProgram(w http.ResponseWriter, r *http.Request) {
	writeResource(w, r, s.Catalog.GetSnapshot().FindResource(snapshot.ProgramURI))
}

func (s *server) GetOfferChart(w http.ResponseWriter, r *http.Request, month api.Month, params api.GetOfferChartParams) {
	series, description := "", fmt.Sprintf("chart for month %q", month)
	if params.Series != nil {
		series = *params.Series
		description += fmt.Sprintf(" and series %q", series)
	}
	s.serveResource(w, r, snapshot.FormatChartURI(month, series), description)
}

func (s *server) GetOffer(w http.ResponseWriter, r *http.Request, code api.Code) {
	s.serveResource(w, r, snapshot.FormatOfferURI(code), fmt.Sprintf("offer with code %q", code))
}

func (s *server) GetOfferBundle(w http.ResponseWriter, r *http.Request, code api.Code) {
	s.serveResource(w, r, snapshot.FormatBundleURI(code), fmt.Sprintf("bundle with code %q", code))
}

func (s *server) ListSailings(w http.ResponseWriter, r *http.Request, params api.ListSailingsParams) {
	page, err := s.Catalog.GetSnapshot().ListSailings(params)
	switch {
	case errors.Is(err, snapshot.ErrUnknownOffer):
		s.writeNotInCatalog(w, fmt.Sprintf("offer with code %q", *params.Offer))
	case errors.Is(err, snapshot.ErrInvalidCursor):
		writeParameterProblem(w, "cursor", *params.Cursor, "expected the nextCursor of a previous page")
	default:
		writeResource(w, r, page)
	}
}

func (s *server) GetSailing(w http.ResponseWriter, r *http.Request, id api.SailingID) {
	s.writeIfFound(w, r, s.Catalog.GetSnapshot().FindSailingResource(id), fmt.Sprintf("sailing with id %q", id))
}

func (s *server) serveResource(w http.ResponseWriter, r *http.Request, uri, description string) {
	s.writeIfFound(w, r, s.Catalog.GetSnapshot().FindResource(uri), description)
}

func (s *server) writeIfFound(w http.ResponseWriter, r *http.Request, resource *snapshot.Resource, description string) {
	if resource == nil {
		s.writeNotInCatalog(w, description)
		return
	}
	writeResource(w, r, resource)
}

// writeNotInCatalog answers 404 only if the snapshot is current, because a
// stale one cannot show that something does not exist.
func (s *server) writeNotInCatalog(w http.ResponseWriter, description string) {
	if s.Catalog.IsStale() {
		writeUnavailable(w, "the database is unavailable, and the cached catalog has no "+description)
		return
	}
	writeProblem(w, http.StatusNotFound, "the catalog has no "+description)
}
