package main

import (
	"context"
	"io"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"tierline.app/server/internal/offerfile/offerfiletest"
	"tierline.app/server/internal/postgres/postgrestest"
)

func newEnviron(t *testing.T, databaseURL string) []string {
	return []string{"DATABASE_URL=" + databaseURL, "STORAGE_DIRECTORY=" + t.TempDir()}
}

func runTierline(t *testing.T, environ []string, arguments ...string) (stdout string, err error) {
	var output strings.Builder
	err = run(t.Context(), arguments, environ, &output, io.Discard)
	return output.String(), err
}

// writeInputDirectory returns a directory that holds list.csv and an empty file for each of emptyFileNames.
func writeInputDirectory(t *testing.T, emptyFileNames ...string) string {
	t.Helper()
	directory := t.TempDir()
	contents := map[string][]byte{"list.csv": offerfiletest.WriteCSV(offerfiletest.NewListTable(offerfiletest.NewRows("2607C05", 3)))}
	for _, name := range emptyFileNames {
		contents[name] = nil
	}
	for name, content := range contents {
		if err := os.WriteFile(filepath.Join(directory, name), content, 0o600); err != nil {
			t.Fatal(err)
		}
	}
	return directory
}

func findFreeAddress(t *testing.T) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	defer listener.Close()
	return listener.Addr().String()
}

func TestMigratePreparesAnEmptyDatabaseForImport(t *testing.T) {
	t.Parallel()
	environ := newEnviron(t, postgrestest.CreateEmptyDatabase(t))
	if _, err := runTierline(t, environ, "migrate"); err != nil {
		t.Fatal(err)
	}

	stdout, err := runTierline(t, environ, "import", writeInputDirectory(t))

	if err != nil || !strings.Contains(stdout, "list.csv: imported 2607C05 (3 added") {
		t.Errorf("stdout = %q and error = %v, expected list.csv to be imported", stdout, err)
	}
}

func TestImportPrintsOneLineAFileAndFailsIfOneIsRejected(t *testing.T) {
	t.Parallel()

	stdout, err := runTierline(t, newEnviron(t, postgrestest.New(t).URL), "import", writeInputDirectory(t, "empty.pdf"))

	if err == nil || err.Error() != "1 of 2 files rejected" {
		t.Errorf("error = %v, expected 1 of 2 files rejected", err)
	}
	if strings.Count(stdout, "\n") != 2 || !strings.Contains(stdout, "empty.pdf: rejected: the file is empty") {
		t.Errorf("stdout = %q, expected two lines, one with the cause of the rejection", stdout)
	}
}

func TestImportWithDryRunStoresNothing(t *testing.T) {
	t.Parallel()
	database := postgrestest.New(t)

	if _, err := runTierline(t, newEnviron(t, database.URL), "import", "--dry-run", writeInputDirectory(t)); err != nil {
		t.Fatal(err)
	}

	if offerCount := postgrestest.QueryValue[int](t, database, `SELECT count(*) FROM offers`); offerCount != 0 {
		t.Errorf("offerCount = %d, expected 0", offerCount)
	}
}

func TestAnUnreachableDatabaseGetsOneLineWithoutThePassword(t *testing.T) {
	t.Parallel()
	address := findFreeAddress(t)

	_, err := runTierline(t, newEnviron(t, "postgres://tierline:hunter2@"+address+"/tierline"), "serve")

	if err == nil || !strings.Contains(err.Error(), address) || strings.Contains(err.Error(), "\n") || strings.Contains(err.Error(), "hunter2") {
		t.Errorf("error = %q, expected one line that names %s and not the password", err, address)
	}
}

func TestServeAnswersUntilItsContextEnds(t *testing.T) {
	t.Parallel()
	address := findFreeAddress(t)
	environ := append(newEnviron(t, postgrestest.New(t).URL), "LISTEN_ADDRESS="+address)
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	result := make(chan error, 1)
	go func() { result <- run(ctx, []string{"serve"}, environ, io.Discard, io.Discard) }()

	for status := 0; status != http.StatusOK; {
		select {
		case err := <-result:
			t.Fatalf("serve ended before it was ready: %v", err)
		case <-time.After(10 * time.Millisecond):
		}
		if response, err := http.Get("http://" + address + "/readyz"); err == nil {
			status = response.StatusCode
			response.Body.Close()
		}
	}
	cancel()

	if err := <-result; err != nil {
		t.Error(err)
	}
}
