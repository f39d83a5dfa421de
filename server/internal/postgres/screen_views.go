package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
)

// RecordScreenView adds one to screen's count for the current UTC day.
func (db *DB) RecordScreenView(ctx context.Context, screen string) error {
	var batch pgx.Batch
	// Every view of a screen locks one row, so waiting for the disk would
	// serialize them. A database crash can lose the last second's counts.
	batch.Queue(`SELECT set_config('synchronous_commit', 'off', true)`)
	batch.Queue(`
		INSERT INTO screen_views (day, screen, view_count) VALUES ((now() AT TIME ZONE 'UTC')::date, $1, 1)
		ON CONFLICT (day, screen) DO UPDATE SET view_count = screen_views.view_count + 1`, screen)
	if err := db.pool.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("record view of screen %q: %w", screen, err)
	}
	return nil
}

// ScreenViewCount is the number of views of one screen on one UTC day.
type ScreenViewCount struct {
	Day       time.Time
	Screen    string
	ViewCount int
}

// ListScreenViewCounts returns the counts of the last dayCount UTC days, newest
// first. A day without views has one entry, whose Screen is empty.
func (db *DB) ListScreenViewCounts(ctx context.Context, dayCount int) ([]ScreenViewCount, error) {
	counts, err := queryStructs[ScreenViewCount](ctx, db.pool, `
		SELECT day, coalesce(screen, ''), coalesce(view_count, 0)
		FROM (SELECT (now() AT TIME ZONE 'UTC')::date - age AS day FROM generate_series(0, $1 - 1) AS age) AS days
		LEFT JOIN screen_views USING (day)
		ORDER BY day DESC, screen`, dayCount)
	if err != nil {
		return nil, fmt.Errorf("list screen views of %d days: %w", dayCount, err)
	}
	return counts, nil
}
