package main

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"tierline.app/server/internal/admin"
	"tierline.app/server/internal/config"
	"tierline.app/server/internal/httpapi"
	"tierline.app/server/internal/operator"
	"tierline.app/server/internal/postgres"
)

const (
	testLoginEmail    = "operator@tierline.test"
	testLoginPassword = "tierline-dev-console"
)

// newConsole creates the test login and returns the console.
func newConsole(ctx context.Context, settings config.Config, db *postgres.DB, now func() time.Time, logger *slog.Logger) (http.Handler, error) {
	err := operator.Add(ctx, db, testLoginEmail, testLoginPassword)
	if err != nil && !errors.Is(err, postgres.ErrOperatorExists) {
		return nil, err
	}
	logger.Info("console test login", "url", settings.PublicURL+"/admin/", "email", testLoginEmail, "password", testLoginPassword)
	return admin.NewHandler(admin.Options{
		DB:                   db,
		JWTSecret:            cmp.Or(settings.JWTSecret, rand.Text()+rand.Text()),
		PublicURL:            settings.PublicURL,
		ResolveClientAddress: func(r *http.Request) string { return httpapi.GetClientKey(r, settings.TrustedProxies) },
		Logger:               logger,
		Now:                  now,
	})
}
