package postgres_test

import (
	"io/fs"
	"slices"
	"strings"
	"testing"

	"tierline.app/server/internal/postgres/postgrestest"
	"tierline.app/server/migrations"
)

func TestMigrateAcceptsAnUpToDateDatabase(t *testing.T) {
	t.Parallel()
	if err := postgrestest.New(t).Migrate(t.Context()); err != nil {
		t.Fatal(err)
	}
}

func TestDownMigrationsDropEveryTable(t *testing.T) {
	t.Parallel()
	database := postgrestest.New(t)
	names, err := fs.Glob(migrations.Files, "*.down.sql")
	if err != nil {
		t.Fatal(err)
	}
	for _, name := range slices.Backward(names) {
		sql, err := migrations.Files.ReadFile(name)
		if err != nil {
			t.Fatal(err)
		}
		database.Exec(t, string(sql))
	}

	actual := postgrestest.QueryValue[string](t, database, `SELECT string_agg(tablename, ',') FROM pg_tables WHERE schemaname = 'public'`)
	if actual != "schema_migrations" {
		t.Errorf("tables = %s, expected only schema_migrations", actual)
	}
}

func TestAnUnmigratedDatabaseNamesTheMigrateCommand(t *testing.T) {
	t.Parallel()
	db := postgrestest.Open(t, postgrestest.CreateEmptyDatabase(t))

	if _, err := db.GetCatalogRevision(t.Context()); err == nil || !strings.Contains(err.Error(), "tierline migrate") {
		t.Errorf("error = %v, expected it to name tierline migrate", err)
	}
}

func TestAnOutdatedSchemaNamesTheMigrateCommand(t *testing.T) {
	t.Parallel()
	database := postgrestest.New(t)
	database.Exec(t, `ALTER TABLE ships DROP COLUMN class`)

	_, err := database.LoadReference(t.Context())

	if err == nil || !strings.Contains(err.Error(), "tierline migrate") {
		t.Errorf("error = %v, expected it to name the migrate command", err)
	}
}
