package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
)

// Session is an operator's sign-in to the console.
type Session struct {
	ID            string
	OperatorEmail string
}

// CreateSession stores a session and deletes the expired ones.
func (db *DB) CreateSession(ctx context.Context, id string, operatorID int64, lifetime time.Duration) error {
	_, err := db.pool.Exec(ctx, `
		WITH expired AS (DELETE FROM operator_sessions WHERE expires_at <= now())
		INSERT INTO operator_sessions (id, operator_id, expires_at) VALUES ($1, $2, now() + $3::interval)`,
		id, operatorID, lifetime)
	if err != nil {
		return fmt.Errorf("create session of operator %d: %w", operatorID, err)
	}
	return nil
}

// FindSession returns the session with id, or nil if it has ended.
func (db *DB) FindSession(ctx context.Context, id string) (*Session, error) {
	session, err := findStruct[Session](ctx, db.pool, `
		SELECT operator_sessions.id, email FROM operator_sessions JOIN operators ON operators.id = operator_id
		WHERE operator_sessions.id = $1 AND expires_at > now()`, id)
	if err != nil {
		return nil, fmt.Errorf("find session: %w", err)
	}
	return session, nil
}

// DeleteSession ends the session with id.
func (db *DB) DeleteSession(ctx context.Context, id string) error {
	if _, err := db.pool.Exec(ctx, `DELETE FROM operator_sessions WHERE id = $1`, id); err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

// RecordSignInAttempt returns the number of attempts under key, including this
// one. The count restarts once window has passed since the first of them.
func (db *DB) RecordSignInAttempt(ctx context.Context, key []byte, window time.Duration) (int, error) {
	var attemptCount int
	var batch pgx.Batch
	batch.Queue(`DELETE FROM sign_in_attempts WHERE expires_at <= now()`)
	batch.Queue(`INSERT INTO sign_in_attempts (key, attempt_count, expires_at) VALUES ($1, 1, now() + $2::interval)
		ON CONFLICT (key) DO UPDATE SET attempt_count = sign_in_attempts.attempt_count + 1
		RETURNING attempt_count`, key, window).QueryRow(func(row pgx.Row) error { return row.Scan(&attemptCount) })
	if err := db.pool.SendBatch(ctx, &batch).Close(); err != nil {
		return 0, fmt.Errorf("record sign-in attempt: %w", err)
	}
	return attemptCount, nil
}

// RevertSignInAttempt subtracts one attempt from key's count.
func (db *DB) RevertSignInAttempt(ctx context.Context, key []byte) error {
	_, err := db.pool.Exec(ctx, `UPDATE sign_in_attempts SET attempt_count = attempt_count - 1 WHERE key = $1`, key)
	if err != nil {
		return fmt.Errorf("revert sign-in attempt: %w", err)
	}
	return nil
}
