package main

import (
	"strings"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"

	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/offersync/offersynctest"
	"tierline.app/server/internal/postgres/postgrestest"
)

func newSyncEnviron(t *testing.T, database *postgrestest.Database, source *offersynctest.Source) []string {
	return append(newEnviron(t, database.URL), "OFFER_SOURCE_URL="+source.URL)
}

func TestSyncSucceedsWhenSomeChartsAreNotPublished(t *testing.T) {
	t.Parallel()
	source := offersynctest.NewSource(t)
	source.PublishChart("2607C")

	stdout, err := runTierline(t, newSyncEnviron(t, postgrestest.New(t), source), "sync", "--month", "2026-07")

	if err != nil || !strings.Contains(stdout, "2607A.pdf: not published\n") || !strings.Contains(stdout, "2607C02.pdf: imported") {
		t.Errorf("stdout = %q and error = %v, expected 2607A to be unpublished and 2607C02 imported", stdout, err)
	}
}

func TestSyncFailsIfOneFileIsRejected(t *testing.T) {
	t.Parallel()
	source := offersynctest.NewSource(t)
	source.PublishFile("2607C", nil)

	_, err := runTierline(t, newSyncEnviron(t, postgrestest.New(t), source), "sync", "--month", "2026-07")

	if expected := "1 of 3 files failed or were rejected"; err == nil || err.Error() != expected {
		t.Errorf("error = %v, expected %q", err, expected)
	}
}

func TestSyncRejectsInvalidMonth(t *testing.T) {
	t.Parallel()

	_, err := runTierline(t, newSyncEnviron(t, postgrestest.New(t), offersynctest.NewSource(t)), "sync", "--month", "2026-13")

	if err == nil || !strings.Contains(err.Error(), `--month is "2026-13"`) {
		t.Errorf("error = %v, expected it to name --month and its value", err)
	}
}

func TestWorkerSyncsNextMonthAtStart(t *testing.T) {
	t.Parallel()
	database, source := postgrestest.New(t), offersynctest.NewSource(t)
	source.PublishChart(catalog.FormatChartCode(catalog.ListCurrentMonths(time.Now())[1], "C"))

	startCommand(t, append(newSyncEnviron(t, database, source), "REDIS_URL=redis://"+miniredis.RunT(t).Addr()), "worker")

	waitUntil(t, "both lists are imported", func() bool {
		inventory, err := database.LoadInventory(t.Context())
		return err == nil && len(inventory.Offers) == 2
	})
}
