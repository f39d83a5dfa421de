package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/importer"
	"tierline.app/server/internal/offersync"
)

type syncCommand struct {
	Month string `placeholder:"YYYY-MM" help:"Sync this month instead of the current and the next one."`
	Force bool   `help:"Also import files that have not changed since the last sync."`
}

func (c syncCommand) Run(ctx context.Context, env *environment) error {
	if env.config.OfferSourceURL == "" {
		return errors.New("sync needs OFFER_SOURCE_URL")
	}
	months, err := c.listMonths()
	if err != nil {
		return err
	}
	source, err := offersync.NewSource(env.config.OfferSourceURL, offersync.DefaultDownloadTimeout)
	if err != nil {
		return fmt.Errorf("OFFER_SOURCE_URL: %w", err)
	}
	files, err := env.openFileStore(ctx)
	if err != nil {
		return err
	}
	syncer := offersync.New(env.db, importer.New(env.db, files), source)
	results, err := syncer.Sync(ctx, offersync.Options{Months: months, Force: c.Force})
	if err != nil {
		return err
	}

	failureCount := 0
	for _, result := range results {
		fmt.Fprintln(env.stdout, result)
		if result.Status == offersync.StatusFailed || result.Status == importer.StatusRejected {
			failureCount++
		}
	}
	if failureCount > 0 {
		return fmt.Errorf("%d of %d files failed or were rejected", failureCount, len(results))
	}
	return nil
}

func (c syncCommand) listMonths() ([]string, error) {
	if c.Month == "" {
		return catalog.ListCurrentMonths(time.Now()), nil
	}
	if _, err := time.Parse(catalog.MonthLayout, c.Month); err != nil {
		return nil, fmt.Errorf("--month is %q; expected YYYY-MM", c.Month)
	}
	return []string{c.Month}, nil
}
