// Package sharepage renders the web page behind a shared sailing's link.
package sharepage

import (
	"bytes"
	"cmp"
	"embed"
	"fmt"
	"html/template"
	"net/http"
	"time"

	"tierline.app/server/internal/api"
)

const contentSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'; " +
	"base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

//go:embed page.html page.css
var templateFiles embed.FS

var pageTemplate = template.Must(template.ParseFS(templateFiles, "page.html", "page.css"))

// Site holds what every page shows.
type Site struct {
	// BaseURL has no trailing slash. Link previews require absolute URLs.
	BaseURL string
	// A store's link is omitted if its URL is empty.
	AppStoreURL  string
	PlayStoreURL string
}

type page struct {
	Site
	Title string
	// PreviewTitle and Description appear in link previews.
	PreviewTitle string
	Description  string
	Scene        scene
	// Sailing is nil on an error page.
	Sailing *sailingView
}

type sailingView struct {
	api.Sailing
	DateRange   string
	SailDay     string
	ArrivalDay  string
	NightsLabel string
}

// WriteSailing writes sailing's page. On error it has written nothing.
func (s Site) WriteSailing(w http.ResponseWriter, sailing api.Sailing) error {
	sailDate, err := time.Parse(time.DateOnly, sailing.SailDate)
	if err != nil {
		return fmt.Errorf("parse sail date of sailing %q: %w", sailing.ID, err)
	}
	arrivalDate := sailDate.AddDate(0, 0, sailing.Nights)
	view := &sailingView{
		Sailing:     sailing,
		DateRange:   formatDateRange(sailDate, arrivalDate),
		SailDay:     sailDate.Format("Mon, Jan 2, 2006"),
		ArrivalDay:  arrivalDate.Format("Mon, Jan 2, 2006"),
		NightsLabel: "nights",
	}
	if sailing.Nights == 1 {
		view.NightsLabel = "night"
	}
	title := cmp.Or(sailing.Itinerary, fmt.Sprintf("%d-night cruise", sailing.Nights))
	return writePage(w, http.StatusOK, page{
		Site:         s,
		Title:        title,
		PreviewTitle: title + " on " + sailing.Ship,
		Description:  fmt.Sprintf("%d %s from %s · %s", sailing.Nights, view.NightsLabel, sailing.DeparturePort, view.DateRange),
		Scene:        selectScene(sailing.Region),
		Sailing:      view,
	})
}

// WriteNotFound writes the page for an unknown or malformed id. On error it has written nothing.
func (s Site) WriteNotFound(w http.ResponseWriter) error {
	return s.writeErrorPage(w, http.StatusNotFound, "We can’t find that sailing",
		"The link may have been cut off, or the sailing is no longer in any offer. Ask for the link again, or look for the sailing in the app.")
}

// WriteUnavailable writes the page for an id that cannot be looked up now. On error it has written nothing.
func (s Site) WriteUnavailable(w http.ResponseWriter) error {
	return s.writeErrorPage(w, http.StatusServiceUnavailable, "We can’t load that sailing right now",
		"The problem is on our side. Reload this page in a minute.")
}

func (s Site) writeErrorPage(w http.ResponseWriter, status int, title, description string) error {
	return writePage(w, status, page{Site: s, Title: title, PreviewTitle: title, Description: description, Scene: sceneSunset})
}

func writePage(w http.ResponseWriter, status int, content page) error {
	var body bytes.Buffer
	if err := pageTemplate.Execute(&body, content); err != nil {
		return fmt.Errorf("render page %q: %w", content.Title, err)
	}
	header := w.Header()
	header.Set("Content-Type", "text/html; charset=utf-8")
	header.Set("Content-Security-Policy", contentSecurityPolicy)
	header.Set("X-Content-Type-Options", "nosniff")
	header.Set("Referrer-Policy", "no-referrer")
	header.Set("Cache-Control", "no-cache")
	w.WriteHeader(status)
	_, _ = body.WriteTo(w)
	return nil
}

// formatDateRange states a shared month or year once: "Feb 14 – 21, 2027".
func formatDateRange(start, end time.Time) string {
	startLayout, endLayout := "Jan 2", "Jan 2, 2006"
	if start.Year() != end.Year() {
		startLayout = endLayout
	} else if start.Month() == end.Month() {
		endLayout = "2, 2006"
	}
	return start.Format(startLayout) + " – " + end.Format(endLayout)
}
