package jobs

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"

	"github.com/hibiken/asynq"

	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/importer"
	"tierline.app/server/internal/offersync"
)

func (w *Worker) runSync(ctx context.Context, _ *asynq.Task) error {
	months := catalog.ListCurrentMonths(w.Now())
	var syncError error
	if w.Syncer != nil {
		syncError = w.syncMonths(ctx, months)
	}
	// The check follows a failed sync too, since that is when a chart is likely to be missing.
	return errors.Join(syncError, w.checkMonths(ctx, months))
}

// syncMonths returns an error if a download failed, so that the task is retried.
func (w *Worker) syncMonths(ctx context.Context, months []string) error {
	results, err := w.Syncer.Sync(ctx, offersync.Options{Months: months})
	if err != nil {
		return err
	}
	var failures []error
	for _, result := range results {
		switch result.Status {
		case importer.StatusImported:
			w.Logger.InfoContext(ctx, "file synced", "result", result.String())
		case importer.StatusRejected:
			eventKey := fmt.Sprintf("sync-rejected:%s:%x", result.FileName, sha256.Sum256([]byte(result.RejectionReason)))
			failures = append(failures, w.notifyOperators(ctx, eventKey, composeRejectionMail(result.FileName, result.RejectionReason)))
		case offersync.StatusFailed:
			failures = append(failures, fmt.Errorf("download %s: %w", result.FileName, result.DownloadError))
		}
	}
	return errors.Join(failures...)
}

// checkMonths reads the catalog rather than a sync's results, so that it also
// notices charts that were uploaded or imported by command. months[0] is the current month.
func (w *Worker) checkMonths(ctx context.Context, months []string) error {
	inventory, err := w.DB.LoadInventory(ctx)
	if err != nil {
		return err
	}
	for index, month := range months {
		if len(inventory.ListMonthCharts(month)) > 0 {
			err = w.notifyOperators(ctx, "month-arrived:"+month, composeArrivalMail(month, inventory))
		} else if index == 0 {
			err = w.notifyOperators(ctx, "chart-missing:"+month, composeMissingChartMail(month))
		}
		if err != nil {
			return err
		}
	}
	return nil
}
