// Package postgrestest gives each test its own database on the PostgreSQL
// server of TEST_DATABASE_URL.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"

	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/postgres"
)

// GetServerURL returns the URL of an existing database on the test server.
func GetServerURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres://postgres@127.0.0.1:5432/postgres")
}

// Database is a migrated database that holds the default reference data.
type Database struct {
	*postgres.DB
	URL string
}

// New creates a Database that is dropped when t ends.
func New(t testing.TB) *Database {
	t.Helper()
	databaseURL := CreateEmptyDatabase(t)
	db := Open(t, databaseURL)
	if err := db.Migrate(t.Context(), catalog.DefaultReference()); err != nil {
		t.Fatal(err)
	}
	return &Database{DB: db, URL: databaseURL}
}

// CreateEmptyDatabase returns the URL of an unmigrated database that is dropped when t ends.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	serverURL := GetServerURL()
	name := "tierline_test_" + strings.ToLower(rand.Text())
	databaseURL, err := postgres.ReplaceDatabaseName(serverURL, name)
	if err != nil {
		t.Fatal(err)
	}
	// Each operation connects anew, because parallel tests share the server's max_connections.
	runOnServer := func(operation func(*postgres.DB, context.Context, string) error) {
		ctx := context.WithoutCancel(t.Context())
		server, err := postgres.Open(ctx, serverURL)
		if err != nil {
			t.Fatal(err)
		}
		defer server.Close()
		if err := operation(server, ctx, name); err != nil {
			t.Fatal(err)
		}
	}
	runOnServer((*postgres.DB).CreateDatabase)
	t.Cleanup(func() { runOnServer((*postgres.DB).DropDatabase) })
	return databaseURL
}

// Open returns a pool for databaseURL that is closed when t ends.
func Open(t testing.TB, databaseURL string) *postgres.DB {
	t.Helper()
	db, err := postgres.Open(t.Context(), databaseURL)
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(db.Close)
	return db
}

// Connect returns a separate connection that is closed when t ends.
func (d *Database) Connect(t testing.TB) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), d.URL)
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(func() { _ = connection.Close(context.Background()) })
	return connection
}

// Exec runs sql as an operator would in psql.
func (d *Database) Exec(t testing.TB, sql string, arguments ...any) {
	t.Helper()
	connection := d.Connect(t)
	defer connection.Close(t.Context())
	if _, err := connection.Exec(t.Context(), sql, arguments...); err != nil {
		t.Fatal(err)
	}
}

// QueryValue returns the only value of sql's first row.
func QueryValue[T any](t testing.TB, database *Database, sql string, arguments ...any) T {
	t.Helper()
	connection := database.Connect(t)
	defer connection.Close(t.Context())
	var value T
	if err := connection.QueryRow(t.Context(), sql, arguments...).Scan(&value); err != nil {
		t.Fatal(err)
	}
	return value
}
