package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"strconv"
	"time"

	"github.com/caarlos0/env/v11"

	"tierline.app/server/dev/democatalog"
	"tierline.app/server/internal/filestore"
	"tierline.app/server/internal/importer"
	"tierline.app/server/internal/postgres"
)

const demoSource importer.Source = "demo"

type demoSettings struct {
	isEnabled bool
	today     time.Time
}

func loadDemoSettings(environ []string) (settings demoSettings, err error) {
	variables := env.ToMap(environ)
	settings = demoSettings{isEnabled: true, today: time.Now()}
	if text := variables["DEMO_CATALOG"]; text != "" {
		if settings.isEnabled, err = strconv.ParseBool(text); err != nil {
			return settings, fmt.Errorf("DEMO_CATALOG is %q; expected true or false", text)
		}
	}
	if text := variables["DEMO_DATE"]; text != "" {
		if settings.today, err = time.Parse(time.DateOnly, text); err != nil {
			return settings, fmt.Errorf("DEMO_DATE is %q; expected YYYY-MM-DD", text)
		}
	}
	return settings, nil
}

// newClock returns a running clock that starts at s.today.
func (s demoSettings) newClock() func() time.Time {
	offset := time.Until(s.today)
	return func() time.Time { return time.Now().Add(offset) }
}

// importDemoCatalog imports only the missing demo files, so it never replaces
// a real offer that has the same code.
func importDemoCatalog(ctx context.Context, db *postgres.DB, store filestore.Store, today time.Time, logger *slog.Logger) error {
	inventory, err := db.LoadInventory(ctx)
	if err != nil {
		return err
	}
	isMissing := func(code string) bool { return inventory.FindChart(code) == nil && inventory.FindOffer(code) == nil }
	var files []importer.File
	for _, month := range democatalog.ListMonths(today) {
		codes := democatalog.ListCodes(month)
		if !slices.ContainsFunc(codes, isMissing) {
			continue
		}
		logger.Info("importing the demo catalog", "month", month.Format("2006-01"))
		for index, file := range democatalog.GenerateMonth(month) {
			if isMissing(codes[index]) {
				files = append(files, importer.NewFile(file.Name, file.Data))
			}
		}
	}
	return importDemoFiles(ctx, db, store, files)
}

// importDemoFiles returns an error if a file is rejected.
func importDemoFiles(ctx context.Context, db *postgres.DB, store filestore.Store, files []importer.File) error {
	var rejections error
	err := importer.New(db, store).ImportAll(ctx, files, importer.Options{Source: demoSource}, func(report importer.Report) {
		if report.Status == importer.StatusRejected {
			rejections = errors.Join(rejections, errors.New(report.String()))
		}
	})
	return errors.Join(err, rejections)
}
