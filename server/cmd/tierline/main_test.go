package main

import (
	"io"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"sync"
	"testing"
	"time"

	"tierline.app/server/internal/filestore"
	"tierline.app/server/internal/filestore/filestoretest"
	"tierline.app/server/internal/importer"
	"tierline.app/server/internal/offerfile/offerfiletest"
	"tierline.app/server/internal/offersync/offersynctest"
	"tierline.app/server/internal/postgres/postgrestest"
)

func newEnviron(t *testing.T, databaseURL string) []string {
	return []string{"DATABASE_URL=" + databaseURL, "STORAGE_DIRECTORY=" + t.TempDir()}
}

func runTierline(t *testing.T, environ []string, arguments ...string) (stdout string, err error) {
	return runTierlineWithInput(t, environ, "", arguments...)
}

func runTierlineWithInput(t *testing.T, environ []string, stdin string, arguments ...string) (stdout string, err error) {
	var output strings.Builder
	err = run(t.Context(), arguments, environ, strings.NewReader(stdin), &output, io.Discard)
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

func TestImportWithDryRunCreatesNoStorageDirectory(t *testing.T) {
	t.Parallel()
	storageDirectory := filepath.Join(t.TempDir(), "data")
	environ := append(newEnviron(t, postgrestest.New(t).URL), "STORAGE_DIRECTORY="+storageDirectory)

	if _, err := runTierline(t, environ, "import", "--dry-run", writeInputDirectory(t)); err != nil {
		t.Fatal(err)
	}

	if _, err := os.Stat(storageDirectory); !os.IsNotExist(err) {
		t.Errorf("error = %v, expected %s not to exist", err, storageDirectory)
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

func TestImportStoresPDFInConfiguredBucket(t *testing.T) {
	bucket := filestoretest.StartS3(t)
	database := postgrestest.New(t)
	path := filepath.Join(t.TempDir(), "list.pdf")
	if err := os.WriteFile(path, offersynctest.WriteList("2607C05", 3), 0o600); err != nil {
		t.Fatal(err)
	}

	if _, err := runTierline(t, append(newEnviron(t, database.URL), "S3_BUCKET="+bucket), "import", path); err != nil {
		t.Fatal(err)
	}

	store, err := filestore.NewS3(t.Context(), bucket)
	if err != nil {
		t.Fatal(err)
	}
	pdfName := postgrestest.QueryValue[string](t, database, `SELECT pdf_name FROM offers`)
	if _, err := store.Get(t.Context(), importer.PDFKeyPrefix+pdfName); err != nil {
		t.Error(err)
	}
}

func TestCommandNamesTheVariableThatItLacks(t *testing.T) {
	t.Parallel()
	environ := newEnviron(t, postgrestest.New(t).URL)

	for command, variable := range map[string]string{"sync": "OFFER_SOURCE_URL", "worker": "REDIS_URL"} {
		if _, err := runTierline(t, environ, command); err == nil || !strings.Contains(err.Error(), variable) {
			t.Errorf("%s: error = %v, expected it to name %s", command, err, variable)
		}
	}
}

// startCommand runs command until t ends, and fails t unless it then stops without an error.
func startCommand(t *testing.T, environ []string, command string) {
	var runner sync.WaitGroup
	t.Cleanup(runner.Wait)
	runner.Go(func() {
		if _, err := runTierline(t, environ, command); err != nil {
			t.Errorf("%s: %v", command, err)
		}
	})
}

func waitUntil(t *testing.T, description string, isSatisfied func() bool) {
	t.Helper()
	for deadline := time.Now().Add(time.Minute); !isSatisfied(); time.Sleep(10 * time.Millisecond) {
		if t.Failed() || time.Now().After(deadline) {
			t.Fatalf("stopped waiting until %s", description)
		}
	}
}

// getStatusCode returns 0 if the request fails.
func getStatusCode(url string) int {
	response, err := http.Get(url)
	if err != nil {
		return 0
	}
	defer response.Body.Close()
	return response.StatusCode
}

// startServer returns the server's origin once it is ready.
func startServer(t *testing.T, variables ...string) string {
	t.Helper()
	address := findFreeAddress(t)
	environ := append(newEnviron(t, postgrestest.New(t).URL), "LISTEN_ADDRESS="+address)
	startCommand(t, append(environ, variables...), "serve")
	origin := "http://" + address
	waitUntil(t, "serve is ready", func() bool { return getStatusCode(origin+"/readyz") == http.StatusOK })
	return origin
}

func TestServeAnswersUntilItsContextEnds(t *testing.T) {
	t.Parallel()

	if actual := getStatusCode(startServer(t) + "/program"); actual != http.StatusOK {
		t.Errorf("status code = %d, expected 200", actual)
	}
}

func TestServeHasNoConsoleByDefault(t *testing.T) {
	t.Parallel()

	if actual := getStatusCode(startServer(t) + "/admin/sign-in"); actual != http.StatusNotFound {
		t.Errorf("status code = %d, expected 404", actual)
	}
}

func TestServeHasConsoleWithSecret(t *testing.T) {
	t.Parallel()
	origin := startServer(t, "JWT_SECRET="+strings.Repeat("s", 32))

	if actual := getStatusCode(origin + "/admin"); actual != http.StatusOK {
		t.Errorf("status code = %d, expected 200", actual)
	}
}
