// Package httpapi serves the public routes that openapi.yaml describes.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"tierline.app/server/internal/api"
	"tierline.app/server/internal/config"
	"tierline.app/server/internal/filestore"
	"tierline.app/server/internal/postgres"
	"tierline.app/server/internal/sharepage"
	"tierline.app/server/internal/snapshot"
)

// Options are the handler's settings and dependencies.
type Options struct {
	Config  config.Config
	DB      *postgres.DB
	Files   filestore.Store
	Catalog *snapshot.Watcher
	Logger  *slog.Logger
	// Console, unless it is nil, serves /admin and every path below it.
	Console http.Handler
}

// server implements api.ServerInterface and the routes outside it.
type server struct {
	Options
}

// NewHandler returns the handler of every route.
func NewHandler(options Options) (http.Handler, error) {
	s := &server{Options: options}
	spec, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load embedded OpenAPI document: %w", err)
	}
	operations := api.HandlerWithOptions(s, api.StdHTTPServerOptions{ErrorHandlerFunc: writeBindingProblem})

	mux := http.NewServeMux()
	mux.Handle("/", validateRequests(spec, operations))
	mux.HandleFunc("GET "+snapshot.FilesPath+"{name}", s.getFile)
	mux.HandleFunc("GET /s/{id...}", s.getSharePage)
	mux.Handle("GET "+sharepage.AssetsPath+"{name}", sharepage.NewAssetHandler())
	mux.HandleFunc("GET /.well-known/apple-app-site-association", s.getAppleAssociation)
	mux.HandleFunc("GET /.well-known/assetlinks.json", s.getAndroidAssociation)
	mux.HandleFunc("GET "+livenessPath, getLiveness)
	mux.HandleFunc("GET "+readinessPath, s.getReadiness)
	if options.Console != nil {
		mux.Handle("/admin", options.Console)
		mux.Handle("/admin/", options.Console)
	}
	return limitRate(options.Config, s.serveCanonicalURIs(mux)), nil
}
