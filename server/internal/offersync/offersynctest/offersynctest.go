// Package offersynctest provides a local offer source for tests.
package offersynctest

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"tierline.app/server/internal/offerfile/offerfiletest"
)

const basePath = "/offers/"

// Source is an HTTP server that publishes files with ETags.
type Source struct {
	// URL is the base URL of the files.
	URL string

	mutex          sync.Mutex
	handlersByCode map[string]http.HandlerFunc
	requestCounts  map[string]int
	downloadCount  atomic.Int64
}

// NewSource starts an empty Source that stops when t ends.
func NewSource(t testing.TB) *Source {
	t.Helper()
	source := &Source{handlersByCode: map[string]http.HandlerFunc{}, requestCounts: map[string]int{}}
	server := httptest.NewServer(http.HandlerFunc(source.serveFile))
	t.Cleanup(server.Close)
	source.URL = server.URL + basePath
	return source
}

func (s *Source) serveFile(w http.ResponseWriter, r *http.Request) {
	code := strings.TrimSuffix(strings.TrimPrefix(r.URL.Path, basePath), ".pdf")
	s.mutex.Lock()
	handler, isPublished := s.handlersByCode[code]
	s.requestCounts[code]++
	s.mutex.Unlock()
	if !isPublished {
		handler = http.NotFound
	}
	handler(w, r)
}

// SetHandler makes handler serve CODE.pdf.
func (s *Source) SetHandler(code string, handler http.HandlerFunc) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.handlersByCode[code] = handler
}

// PublishFile serves content as CODE.pdf.
func (s *Source) PublishFile(code string, content []byte) {
	eTag := fmt.Sprintf(`"%x"`, sha256.Sum256(content))
	s.SetHandler(code, func(w http.ResponseWriter, r *http.Request) {
		if r.Header.Get("If-None-Match") != eTag {
			s.downloadCount.Add(1)
		}
		w.Header().Set("ETag", eTag)
		http.ServeContent(w, r, code+".pdf", time.Time{}, bytes.NewReader(content))
	})
}

// PublishChart serves a fictional chart with the tiers 01 and 02, and their lists of 3 and 5 sailings.
func (s *Source) PublishChart(chartCode string) {
	s.PublishFile(chartCode, offerfiletest.WriteChartPDF(chartCode,
		[]offerfiletest.Tier{{Code: "01", MinPoints: 2000}, {Code: "02", MinPoints: 400}}))
	s.PublishFile(chartCode+"01", WriteList(chartCode+"01", 3))
	s.PublishFile(chartCode+"02", WriteList(chartCode+"02", 5))
}

// WriteList returns a fictional offer list as a PDF.
func WriteList(offerCode string, sailingCount int) []byte {
	table := offerfiletest.NewListTable(offerfiletest.NewRows(offerCode, sailingCount))
	return offerfiletest.WriteListPDF(table, offerfiletest.ListLayout{})
}

// GetRequestCount returns how often CODE.pdf was requested.
func (s *Source) GetRequestCount(code string) int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.requestCounts[code]
}

// GetDownloadCount returns how many bodies of published files were sent.
func (s *Source) GetDownloadCount() int { return int(s.downloadCount.Load()) }
