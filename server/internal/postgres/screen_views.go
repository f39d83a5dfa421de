package postgres

import (
	"context"
	"fmt"
)

// RecordScreenView adds one to screen's count for the current UTC day.
func (db *DB) RecordScreenView(ctx context.Context, screen string) error {
	_, err := db.pool.Exec(ctx, `
		INSERT INTO screen_views (day, screen, view_count) VALUES ((now() AT TIME ZONE 'UTC')::date, $1, 1)
		ON CONFLICT (day, screen) DO UPDATE SET view_count = screen_views.view_count + 1`, screen)
	if err != nil {
		return fmt.Errorf("record view of screen %q: %w", screen, err)
	}
	return nil
}
