package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
)

// The errors of CreateOperator and DeleteOperator.
var (
	ErrOperatorExists   = errors.New("the operator already exists")
	ErrOperatorNotFound = errors.New("no such operator")
)

// Operator is a console login.
type Operator struct {
	ID           int64
	Email        string
	PasswordHash string
}

// CreateOperator adds a login.
func (db *DB) CreateOperator(ctx context.Context, email, passwordHash string) error {
	result, err := db.pool.Exec(ctx,
		`INSERT INTO operators (email, password_hash) VALUES ($1, $2) ON CONFLICT DO NOTHING`, email, passwordHash)
	if err == nil && result.RowsAffected() == 0 {
		err = ErrOperatorExists
	}
	if err != nil {
		return fmt.Errorf("create operator %q: %w", email, explainMissingSchema(err))
	}
	return nil
}

// DeleteOperator removes a login with its sessions and mails.
func (db *DB) DeleteOperator(ctx context.Context, email string) error {
	result, err := db.pool.Exec(ctx, `DELETE FROM operators WHERE email = $1`, email)
	if err == nil && result.RowsAffected() == 0 {
		err = ErrOperatorNotFound
	}
	if err != nil {
		return fmt.Errorf("delete operator %q: %w", email, explainMissingSchema(err))
	}
	return nil
}

// FindOperator returns the operator with email, or nil if there is none.
func (db *DB) FindOperator(ctx context.Context, email string) (*Operator, error) {
	operator, err := findStruct[Operator](ctx, db.pool,
		`SELECT id, email, password_hash FROM operators WHERE email = $1`, sanitizeText(email))
	if err != nil {
		return nil, fmt.Errorf("find operator: %w", err)
	}
	return operator, nil
}

// ListOperatorEmails returns every operator's email in alphabetical order.
func (db *DB) ListOperatorEmails(ctx context.Context) ([]string, error) {
	emails, err := queryRows(ctx, db.pool, pgx.RowTo[string], `SELECT email FROM operators ORDER BY email`)
	if err != nil {
		return nil, fmt.Errorf("list operators: %w", err)
	}
	return emails, nil
}
