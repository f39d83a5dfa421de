package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
)

// ScreenViewCount is the number of views of one screen on one UTC day.
type ScreenViewCount struct {
	Day       time.Time
	Screen    string
	ViewCount int
}

// ListScreenViewCounts returns the counts of the last dayCount UTC days, newest
// first. A day without views has one entry, whose Screen is empty.
func (db *DB) ListScreenViewCounts(ctx context.Context, dayCount int) ([]ScreenViewCount, error) {
	counts, err := listRows(ctx, db, pgx.RowToStructByPos[ScreenViewCount], `
		SELECT day, coalesce(screen, ''), coalesce(view_count, 0)
		FROM (SELECT (now() AT TIME ZONE 'UTC')::date - age AS day FROM generate_series(0, $1 - 1) AS age) AS days
		LEFT JOIN screen_views USING (day)
		ORDER BY day DESC, screen`, dayCount)
	if err != nil {
		return nil, fmt.Errorf("list screen views of %d days: %w", dayCount, err)
	}
	return counts, nil
}
