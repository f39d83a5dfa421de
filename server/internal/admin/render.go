package admin

import (
	"bytes"
	"embed"
	"errors"
	"fmt"
	"html/template"
	"io/fs"
	"net/http"
	"path"
	"strings"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"tierline.app/server/internal/catalog"
)

//go:embed templates
var templateFiles embed.FS

// pageTemplates is keyed by file name without its extension.
var pageTemplates = parsePageTemplates()

type tab struct {
	Path  string
	Label string
	Icon  string
}

var tabs = []tab{
	{"/admin/", "Coverage", "grid"},
	{"/admin/uploads", "Upload", "upload"},
	{"/admin/history", "History", "clock"},
	{"/admin/corrections", "Corrections", "edit"},
	{"/admin/screen-views", "Views", "chart"},
}

func parsePageTemplates() map[string]*template.Template {
	shared := template.Must(template.New("").Funcs(template.FuncMap{
		"formatNumber":     formatNumber,
		"formatCount":      formatCount,
		"formatMonthName":  catalog.FormatMonthName,
		"formatScreenName": formatScreenName,
		"formatTime":       func(instant time.Time) string { return instant.UTC().Format("Jan 2, 2006, 15:04 UTC") },
	}).ParseFS(templateFiles, "templates/*.gohtml"))

	templates := map[string]*template.Template{}
	// Glob fails only on a malformed pattern.
	pagePaths, _ := fs.Glob(templateFiles, "templates/pages/*.gohtml")
	for _, pagePath := range pagePaths {
		name := strings.TrimSuffix(path.Base(pagePath), ".gohtml")
		templates[name] = template.Must(template.Must(shared.Clone()).ParseFS(templateFiles, pagePath))
	}
	return templates
}

func formatNumber(number int) string { return message.NewPrinter(language.English).Sprint(number) }

// formatCount returns text such as "1 sailing" or "1,104 sailings".
func formatCount(count int, noun string) string {
	if count != 1 {
		noun += "s"
	}
	return formatNumber(count) + " " + noun
}

// renderPage writes nothing if the template fails, so that an error page can follow.
func renderPage(w http.ResponseWriter, r *http.Request, statusCode int, pageName string, content any) error {
	layout := struct {
		OperatorEmail  string
		Tabs           []tab
		CurrentTabPath string
		Content        any
	}{getSession(r).OperatorEmail, tabs, r.URL.Path, content}
	if strings.HasPrefix(r.URL.Path, "/admin/catalog/") {
		layout.CurrentTabPath = "/admin/"
	}

	var page bytes.Buffer
	if err := pageTemplates[pageName].ExecuteTemplate(&page, "layout", layout); err != nil {
		return fmt.Errorf("render page %q: %w", pageName, err)
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.WriteHeader(statusCode)
	// A write fails only if the client has disconnected.
	_, _ = page.WriteTo(w)
	return nil
}

// pageError is an error whose text is safe to show to an operator.
type pageError struct {
	StatusCode int
	Title      string
	Message    string
	// RetryPath is empty if repeating the request cannot help.
	RetryPath string
}

func (e *pageError) Error() string { return e.Title }

var errPageNotFound = &pageError{
	StatusCode: http.StatusNotFound,
	Title:      "Page not found",
	Message:    "The address is wrong, or this chart or list was removed.",
}

func (c *console) handleErrors(handler handlerFunc) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		err := handler(w, r)
		if err == nil || r.Context().Err() != nil {
			return
		}
		page, isExpected := errors.AsType[*pageError](err)
		if !isExpected {
			c.Logger.ErrorContext(r.Context(), "console request failed", "method", r.Method, "path", r.URL.Path, "error", err)
			page = &pageError{
				StatusCode: http.StatusServiceUnavailable,
				Title:      "That did not work",
				Message:    "The server could not use its database. Try again in a moment. The server's log has the cause.",
			}
			if r.Method == http.MethodGet {
				page.RetryPath = r.URL.RequestURI()
			}
		}
		if err := renderPage(w, r, page.StatusCode, "error", page); err != nil {
			http.Error(w, page.Title, page.StatusCode)
		}
	})
}
