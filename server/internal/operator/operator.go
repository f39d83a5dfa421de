// Package operator manages the console's logins.
package operator

import (
	"context"
	"errors"
	"fmt"
	"net/mail"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"tierline.app/server/internal/postgres"
)

const (
	minPasswordLength = 12
	// bcrypt ignores further bytes.
	maxPasswordBytes = 72
)

// ErrInvalidCredentials reports an unknown email or a wrong password.
var ErrInvalidCredentials = errors.New("invalid email or password")

// NormalizeEmail returns the form in which email is stored.
func NormalizeEmail(email string) string { return strings.ToLower(strings.TrimSpace(email)) }

// Add creates a login.
func Add(ctx context.Context, db *postgres.DB, email, password string) error {
	email = NormalizeEmail(email)
	if address, err := mail.ParseAddress(email); err != nil || address.Address != email {
		return fmt.Errorf("email %q is not of the form name@example.com", email)
	}
	if utf8.RuneCountInString(password) < minPasswordLength || len(password) > maxPasswordBytes {
		return fmt.Errorf("password must have at least %d characters and at most %d bytes", minPasswordLength, maxPasswordBytes)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if err != nil {
		return fmt.Errorf("hash password: %w", err)
	}
	return db.CreateOperator(ctx, email, string(hash))
}

// Remove deletes a login and ends its sessions.
func Remove(ctx context.Context, db *postgres.DB, email string) error {
	return db.DeleteOperator(ctx, NormalizeEmail(email))
}

// Authenticate returns the id of the operator with email and password, or ErrInvalidCredentials.
func Authenticate(ctx context.Context, db *postgres.DB, email, password string) (int64, error) {
	stored, err := db.FindOperator(ctx, NormalizeEmail(email))
	if err != nil {
		return 0, err
	}
	if stored == nil {
		// Hashing takes as long as a comparison, so the response time does not reveal which emails exist.
		_, _ = bcrypt.GenerateFromPassword(nil, bcrypt.DefaultCost)
		return 0, ErrInvalidCredentials
	}
	if bcrypt.CompareHashAndPassword([]byte(stored.PasswordHash), []byte(password)) != nil {
		return 0, ErrInvalidCredentials
	}
	return stored.ID, nil
}
