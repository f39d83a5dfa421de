package snapshot

import (
	"context"
	"log/slog"
	"sync"
	"sync/atomic"
	"time"

	"tierline.app/server/internal/postgres"
)

const (
	// Polling, unlike LISTEN, works through a connection pooler and cannot miss
	// a change during a reconnection.
	pollInterval = 250 * time.Millisecond
	pollTimeout  = 2 * time.Second
	loadTimeout  = time.Minute
)

// Watcher keeps a Snapshot of the database's current revision.
type Watcher struct {
	db        *postgres.DB
	publicURL string
	logger    *slog.Logger

	current atomic.Pointer[Snapshot]
	isStale atomic.Bool

	polling       sync.WaitGroup
	cancelPolling context.CancelFunc

	refreshMutex sync.Mutex
	stored       *postgres.Catalog
}

// StartWatcher loads the first snapshot, then polls the database until Stop is
// called. ctx limits only the first load. publicURL is passed to New.
func StartWatcher(ctx context.Context, db *postgres.DB, publicURL string, logger *slog.Logger) (*Watcher, error) {
	watcher := &Watcher{db: db, publicURL: publicURL, logger: logger}
	if err := watcher.Refresh(ctx); err != nil {
		return nil, err
	}
	ctx, watcher.cancelPolling = context.WithCancel(context.WithoutCancel(ctx))
	watcher.polling.Go(func() { watcher.pollDatabase(ctx) })
	return watcher, nil
}

// Stop ends the polling and waits for a running query.
func (w *Watcher) Stop() {
	w.cancelPolling()
	w.polling.Wait()
}

// GetSnapshot returns the newest snapshot that was loaded.
func (w *Watcher) GetSnapshot() *Snapshot { return w.current.Load() }

// IsStale reports whether the last poll failed, so that the snapshot may be out of date.
func (w *Watcher) IsStale() bool { return w.isStale.Load() }

// pollDatabase keeps the previous snapshot after a failed poll.
func (w *Watcher) pollDatabase(ctx context.Context) {
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := w.refreshSnapshot(ctx, pollTimeout); ctx.Err() == nil {
				w.recordPollResult(err)
			}
		}
	}
}

func (w *Watcher) recordPollResult(err error) {
	wasStale := w.isStale.Swap(err != nil)
	if err != nil && !wasStale {
		w.logger.Error("database unavailable; serving the last loaded catalog", "error", err)
	}
	if err == nil && wasStale {
		w.logger.Info("database available again")
	}
}

// Refresh replaces the snapshot if the database has another revision.
func (w *Watcher) Refresh(ctx context.Context) error { return w.refreshSnapshot(ctx, loadTimeout) }

func (w *Watcher) refreshSnapshot(ctx context.Context, revisionTimeout time.Duration) error {
	w.refreshMutex.Lock()
	defer w.refreshMutex.Unlock()

	pollCtx, cancelPoll := context.WithTimeout(ctx, revisionTimeout)
	defer cancelPoll()
	revision, err := w.db.GetCatalogRevision(pollCtx)
	if err != nil || w.stored != nil && w.stored.Revision == revision {
		return err
	}

	startTime := time.Now()
	loadCtx, cancelLoad := context.WithTimeout(ctx, loadTimeout)
	defer cancelLoad()
	stored, err := w.db.LoadCatalog(loadCtx, w.stored)
	if err != nil {
		return err
	}
	w.stored = stored
	w.current.Store(New(stored, w.publicURL))
	w.logger.Info("catalog loaded", "chart_count", len(stored.Charts), "offer_count", len(stored.Offers),
		"duration", time.Since(startTime).Round(time.Millisecond))
	return nil
}
