// Command dev runs the API, the console and the worker for development, on their
// own database and with a fictional catalog. It needs no Redis, S3 or mail
// server. It accepts the server's other variables, and also:
//
//	DEMO_DATE=YYYY-MM-DD  dates the demo catalog from that day instead of today
//	DEMO_CATALOG=false    skips the demo catalog
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"slices"
	"syscall"

	"tierline.app/server/dev/democatalog"
	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/config"
	"tierline.app/server/internal/filestore"
)

var defaultEnviron = []string{
	"DATABASE_URL=postgres://postgres@127.0.0.1:5432/tierline_dev",
	"RATE_LIMIT_PER_MINUTE=0",
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := run(ctx, slices.Concat(defaultEnviron, os.Environ()), slog.Default())
	isInterrupted := ctx.Err() != nil
	stop()
	if err != nil && !isInterrupted {
		fmt.Fprintln(os.Stderr, "Tierline's server cannot start:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, environ []string, logger *slog.Logger) error {
	settings, err := config.Load(environ)
	if err != nil {
		return err
	}
	demo, err := loadDemoSettings(environ)
	if err != nil {
		return err
	}
	db, err := openOrCreateDatabase(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	defer db.Close()
	// The fictional program is seeded first so that it takes precedence. The
	// defaults then add the ships that real offer files name.
	if err := db.Migrate(ctx, democatalog.NewReference(), catalog.DefaultReference()); err != nil {
		return err
	}
	files := filestore.NewDirectory(settings.StorageDirectory)
	if demo.isEnabled {
		if err := importDemoCatalog(ctx, db, files, demo.today, logger); err != nil {
			return err
		}
	}

	return serve(ctx, settings, db, files, demo.newClock(), logger)
}
