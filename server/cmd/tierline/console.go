package main

import (
	"net/http"
	"time"

	"tierline.app/server/internal/admin"
	"tierline.app/server/internal/httpapi"
)

// newConsole returns nil unless JWT_SECRET is set.
func (e *environment) newConsole() (http.Handler, error) {
	if e.config.JWTSecret == "" {
		return nil, nil
	}
	return admin.NewHandler(admin.Options{
		DB:                   e.db,
		JWTSecret:            e.config.JWTSecret,
		PublicURL:            e.config.PublicURL,
		ResolveClientAddress: func(r *http.Request) string { return httpapi.GetClientKey(r, e.config.TrustedProxies) },
		Logger:               e.logger,
		Now:                  time.Now,
	})
}
