package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net"
	"time"

	"golang.org/x/sync/errgroup"

	"tierline.app/server/internal/config"
	"tierline.app/server/internal/filestore"
	"tierline.app/server/internal/httpapi"
	"tierline.app/server/internal/httpserver"
	"tierline.app/server/internal/postgres"
	"tierline.app/server/internal/snapshot"
)

// serve runs the API, the console and the worker until ctx ends or one of them fails.
func serve(
	ctx context.Context, settings config.Config, db *postgres.DB, files filestore.Store, now func() time.Time, logger *slog.Logger,
) error {
	watcher, err := snapshot.StartWatcher(ctx, db, settings.PublicURL, logger)
	if err != nil {
		return err
	}
	defer watcher.Stop()
	listener, err := net.Listen("tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS %q: %w", settings.ListenAddress, err)
	}
	defer listener.Close()

	// The API gets no such default, because a phone reaches it at another address.
	operatorSettings := settings
	operatorSettings.PublicURL = cmp.Or(settings.PublicURL, fmt.Sprintf("http://localhost:%d", listener.Addr().(*net.TCPAddr).Port))
	console, err := newConsole(ctx, operatorSettings, db, now, logger)
	if err != nil {
		return err
	}
	handler, err := httpapi.NewHandler(httpapi.Options{
		Config: settings, DB: db, Files: files, Catalog: watcher, Logger: logger, Console: console,
	})
	if err != nil {
		return err
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return httpserver.Serve(ctx, listener, allowAnyOrigin(handler), logger) })
	group.Go(func() error { return runWorker(ctx, operatorSettings, db, files, now, logger) })
	return group.Wait()
}
