// Package admin serves the operator console under /admin.
package admin

import (
	"embed"
	"fmt"
	"log/slog"
	"net/http"
	"net/url"
	"time"

	"tierline.app/server/internal/postgres"
)

// MinSecretBytes is the least length of Options.JWTSecret, the size of an HS256 key.
const MinSecretBytes = 32

const maxFormBytes = 16 << 10

//go:embed assets
var assetFiles embed.FS

// Options configure the console.
type Options struct {
	DB *postgres.DB
	// JWTSecret signs session tokens.
	JWTSecret string
	// PublicURL, if set, is the origin that browsers use, which a proxy may hide
	// from the server. Only an http origin turns off the cookie's Secure attribute.
	PublicURL string
	// ResolveClientAddress returns the address by which sign-in attempts are limited.
	ResolveClientAddress func(*http.Request) string
	Logger               *slog.Logger
	Now                  func() time.Time
}

type console struct {
	Options
	publicOrigin   string
	isCookieSecure bool
}

// handlerFunc serves a signed-in operator. An error becomes an error page.
type handlerFunc func(http.ResponseWriter, *http.Request) error

// NewHandler returns the handler for /admin and every path below it.
func NewHandler(options Options) (http.Handler, error) {
	if len(options.JWTSecret) < MinSecretBytes {
		return nil, fmt.Errorf("JWT_SECRET has %d bytes, but needs at least %d", len(options.JWTSecret), MinSecretBytes)
	}
	c := &console{Options: options, isCookieSecure: true}

	crossOriginProtection := http.NewCrossOriginProtection()
	if options.PublicURL != "" {
		publicURL, err := url.Parse(options.PublicURL)
		if err != nil {
			return nil, fmt.Errorf("PUBLIC_URL: %w", err)
		}
		c.publicOrigin = publicURL.Scheme + "://" + publicURL.Host
		c.isCookieSecure = publicURL.Scheme != "http"
		if err := crossOriginProtection.AddTrustedOrigin(c.publicOrigin); err != nil {
			return nil, fmt.Errorf("PUBLIC_URL: %w", err)
		}
	}
	return setSecurityHeaders(crossOriginProtection.Handler(c.buildRoutes())), nil
}

func (c *console) buildRoutes() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /admin/assets/{name}", http.StripPrefix("/admin", http.FileServerFS(assetFiles)))
	mux.Handle("GET /admin/sign-in", c.handleErrors(c.showSignIn))
	mux.Handle("POST /admin/sign-in", c.handleErrors(c.signIn))

	for pattern, handler := range map[string]handlerFunc{
		"POST /admin/sign-out":              c.signOut,
		"GET /admin/{$}":                    c.showCoverage,
		"GET /admin/catalog/{code}":         c.showCatalogEntry,
		"GET /admin/catalog/{code}/remove":  c.showRemovalConfirmation,
		"POST /admin/catalog/{code}/remove": c.removeCatalogEntry,
		"GET /admin/uploads":                c.showUploads,
		"POST /admin/uploads":               c.createUpload,
		"GET /admin/uploads/live":           c.streamUploads,
		"GET /admin/history":                c.showHistory,
		"GET /admin/corrections":            c.showCorrections,
		"POST /admin/corrections":           c.saveCorrection,
		"POST /admin/corrections/undo":      c.undoCorrection,
		"GET /admin/screen-views":           c.showScreenViews,
		"/admin/":                           func(http.ResponseWriter, *http.Request) error { return errPageNotFound },
	} {
		mux.Handle(pattern, c.handleErrors(c.requireSession(c.handleErrors(handler))))
	}
	return mux
}

func setSecurityHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		header := w.Header()
		header.Set("Content-Security-Policy", "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; "+
			"connect-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'")
		// The console shares its origin with the API, which is meant to be behind a CDN.
		header.Set("Cache-Control", "no-store")
		header.Set("Referrer-Policy", "same-origin")
		header.Set("X-Content-Type-Options", "nosniff")
		header.Set("X-Robots-Tag", "noindex")
		next.ServeHTTP(w, r)
	})
}

func parseForm(w http.ResponseWriter, r *http.Request) (url.Values, error) {
	r.Body = http.MaxBytesReader(w, r.Body, maxFormBytes)
	if err := r.ParseForm(); err != nil {
		return nil, &pageError{StatusCode: http.StatusBadRequest, Title: "The form could not be read", Message: "Go back and send it again."}
	}
	return r.PostForm, nil
}
