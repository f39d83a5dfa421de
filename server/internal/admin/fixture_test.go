package admin_test

import (
	"bytes"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"net/url"
	"regexp"
	"strings"
	"testing"
	"time"

	"tierline.app/server/internal/admin"
	"tierline.app/server/internal/filestore"
	"tierline.app/server/internal/importer"
	"tierline.app/server/internal/offerfile/offerfiletest"
	"tierline.app/server/internal/operator"
	"tierline.app/server/internal/postgres/postgrestest"
)

const (
	email    = "operator@example.com"
	password = "correct horse battery"
	// clientAddressHeader lets a test choose the client's address.
	clientAddressHeader = "Test-Client-Address"
)

// fixture is a client of a console whose date is 2026-07-10.
type fixture struct {
	t         *testing.T
	database  *postgrestest.Database
	options   admin.Options
	serverURL string
	// header is sent with every request.
	header http.Header
}

type response struct {
	statusCode int
	header     http.Header
	body       string
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	f := &fixture{t: t, database: postgrestest.New(t), header: http.Header{}}
	f.requireNoError(operator.Add(t.Context(), f.database.DB, email, password))
	f.options = admin.Options{
		DB:                   f.database.DB,
		JWTSecret:            strings.Repeat("s", admin.MinSecretBytes),
		ResolveClientAddress: func(r *http.Request) string { return r.Header.Get(clientAddressHeader) },
		Logger:               slog.New(slog.DiscardHandler),
		Now:                  func() time.Time { return time.Date(2026, time.July, 10, 0, 0, 0, 0, time.UTC) },
	}
	f.switchToNewReplica()
	return f
}

func newSignedInFixture(t *testing.T) *fixture {
	f := newFixture(t)
	cookie := f.getSessionCookie()
	f.header.Set("Cookie", cookie.Name+"="+cookie.Value)
	return f
}

// switchToNewReplica sends later requests to a new server with the current options.
func (f *fixture) switchToNewReplica() {
	handler, err := admin.NewHandler(f.options)
	f.requireNoError(err)
	server := httptest.NewServer(handler)
	f.t.Cleanup(server.Close)
	f.serverURL = server.URL
}

func (f *fixture) requireNoError(err error) {
	f.t.Helper()
	if err != nil {
		f.t.Fatal(err)
	}
}

func (f *fixture) sendRequest(method, path, contentType string, body []byte) response {
	f.t.Helper()
	request, err := http.NewRequestWithContext(f.t.Context(), method, f.serverURL+path, bytes.NewReader(body))
	f.requireNoError(err)
	request.Header = f.header.Clone()
	request.Header.Set("Content-Type", contentType)
	result, err := http.DefaultTransport.RoundTrip(request)
	f.requireNoError(err)
	defer result.Body.Close()
	content, err := io.ReadAll(result.Body)
	f.requireNoError(err)
	return response{result.StatusCode, result.Header, string(content)}
}

func (f *fixture) getPage(path string) response {
	f.t.Helper()
	return f.sendRequest(http.MethodGet, path, "", nil)
}

func (f *fixture) postForm(path string, form url.Values) response {
	f.t.Helper()
	return f.sendRequest(http.MethodPost, path, "application/x-www-form-urlencoded", []byte(form.Encode()))
}

func (f *fixture) signIn(email, password string) response {
	f.t.Helper()
	return f.postForm("/admin/sign-in", url.Values{"email": {email}, "password": {password}})
}

func (f *fixture) getSessionCookie() *http.Cookie {
	f.t.Helper()
	cookie, err := http.ParseSetCookie(f.signIn(email, password).header.Get("Set-Cookie"))
	f.requireNoError(err)
	return cookie
}

func (f *fixture) importFile(name string, content []byte) {
	f.t.Helper()
	files := filestore.NewDirectory(f.t.TempDir())
	_, err := importer.New(f.database.DB, files).Import(f.t.Context(), name, content, importer.Options{Source: importer.SourceCommand})
	f.requireNoError(err)
}

func (f *fixture) importSpreadsheet(rows []offerfiletest.Row) {
	f.t.Helper()
	f.importFile(rows[0].OfferCode+".csv", offerfiletest.WriteCSV(offerfiletest.NewListTable(rows)))
}

func (f *fixture) assertRowCount(table string, expected int) {
	f.t.Helper()
	if actual := postgrestest.QueryValue[int](f.t, f.database, "SELECT count(*) FROM "+table); actual != expected {
		f.t.Errorf("%s has %d rows, expected %d", table, actual, expected)
	}
}

func (f *fixture) assertStatusCode(actual response, expected int) {
	f.t.Helper()
	if actual.statusCode != expected {
		f.t.Errorf("status code = %d, expected %d", actual.statusCode, expected)
	}
}

func (f *fixture) assertSignedOut(actual response) {
	f.t.Helper()
	if location := actual.header.Get("Location"); location != "/admin/sign-in" {
		f.t.Errorf("status code = %d and location = %q, expected a redirect to sign-in", actual.statusCode, location)
	}
}

var tagPattern = regexp.MustCompile(`<[^>]*>`)

// extractText replaces each run of tags and white space with one space.
func extractText(html string) string {
	return strings.Join(strings.Fields(tagPattern.ReplaceAllString(html, " ")), " ")
}

func (f *fixture) assertText(actual response, expected string) {
	f.t.Helper()
	if text := extractText(actual.body); !strings.Contains(text, expected) {
		f.t.Errorf("page lacks %q:\n%s", expected, text)
	}
}

func (f *fixture) assertNoText(actual response, unexpected string) {
	f.t.Helper()
	if text := extractText(actual.body); strings.Contains(text, unexpected) {
		f.t.Errorf("page has %q:\n%s", unexpected, text)
	}
}
