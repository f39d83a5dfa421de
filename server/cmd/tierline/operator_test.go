package main

import (
	"errors"
	"strings"
	"testing"

	"tierline.app/server/internal/operator"
	"tierline.app/server/internal/postgres"
	"tierline.app/server/internal/postgres/postgrestest"
)

const operatorPassword = "correct horse battery"

func addOperator(t *testing.T, environ []string, email string) {
	t.Helper()
	if _, err := runTierlineWithInput(t, environ, operatorPassword+"\r\n", "operator", "add", email); err != nil {
		t.Fatal(err)
	}
}

func TestOperatorAddReadsPasswordFromStandardInput(t *testing.T) {
	t.Parallel()
	database := postgrestest.New(t)

	addOperator(t, newEnviron(t, database.URL), "Ann@Example.com")

	if _, err := operator.Authenticate(t.Context(), database.DB, "ann@example.com", operatorPassword); err != nil {
		t.Error(err)
	}
}

func TestOperatorAddNamesInvalidInput(t *testing.T) {
	t.Parallel()
	environ := newEnviron(t, postgrestest.New(t).URL)
	addOperator(t, environ, "ann@example.com")

	for _, testCase := range []struct{ email, password, expected string }{
		{"ANN@example.com", operatorPassword, "already exists"},
		{"Bo <bo@example.com>", operatorPassword, "name@example.com"},
		{"bo@example.com", "short", "at least 12 characters"},
		{"bo@example.com", strings.Repeat("x", 73), "at most 72 bytes"},
	} {
		_, err := runTierlineWithInput(t, environ, testCase.password, "operator", "add", testCase.email)

		if err == nil || !strings.Contains(err.Error(), testCase.expected) {
			t.Errorf("error = %v, expected it to contain %q", err, testCase.expected)
		}
	}
}

func TestOperatorListOmitsRemovedOperator(t *testing.T) {
	t.Parallel()
	environ := newEnviron(t, postgrestest.New(t).URL)
	addOperator(t, environ, "ann@example.com")
	addOperator(t, environ, "bo@example.com")
	if _, err := runTierline(t, environ, "operator", "remove", "Ann@example.com"); err != nil {
		t.Fatal(err)
	}

	stdout, err := runTierline(t, environ, "operator", "list")

	if err != nil || stdout != "bo@example.com\n" {
		t.Errorf("stdout = %q and error = %v, expected only bo@example.com", stdout, err)
	}
}

func TestOperatorRemoveFailsForUnknownEmail(t *testing.T) {
	t.Parallel()

	_, err := runTierline(t, newEnviron(t, postgrestest.New(t).URL), "operator", "remove", "nobody@example.com")

	if !errors.Is(err, postgres.ErrOperatorNotFound) {
		t.Errorf("error = %v, expected ErrOperatorNotFound", err)
	}
}
