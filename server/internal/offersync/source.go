package offersync

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"tierline.app/server/internal/offerfile"
)

const (
	maxConnectionCount = 3
	maxRedirectCount   = 5
	// DefaultDownloadTimeout bounds one file's download, from connection to last byte.
	DefaultDownloadTimeout = time.Minute
)

var (
	errNotPublished = errors.New("not published")
	errNotModified  = errors.New("not modified")
)

// Source downloads PDFs from one base URL.
type Source struct {
	baseURL *url.URL
	client  *http.Client
}

// validators are the values that make a request conditional.
type validators struct {
	eTag         string
	lastModified string
}

type download struct {
	content    []byte
	validators validators
}

// NewSource returns a Source whose files are at baseURL/CODE.pdf.
func NewSource(baseURL string, downloadTimeout time.Duration) (*Source, error) {
	parsedURL, err := url.Parse(baseURL)
	if err != nil || parsedURL.Host == "" || (parsedURL.Scheme != "https" && parsedURL.Scheme != "http") {
		// baseURL is omitted because it can hold a password.
		return nil, errors.New("expected an http:// or https:// URL")
	}
	return &Source{
		baseURL: parsedURL,
		client: &http.Client{
			Timeout:       downloadTimeout,
			CheckRedirect: checkRedirect,
			Transport: &http.Transport{
				Proxy:               http.ProxyFromEnvironment,
				MaxIdleConnsPerHost: maxConnectionCount,
				IdleConnTimeout:     30 * time.Second,
			},
		},
	}, nil
}

// checkRedirect confines requests to the origin that the operator configured.
func checkRedirect(next *http.Request, previous []*http.Request) error {
	if origin := previous[0].URL; next.URL.Scheme != origin.Scheme || next.URL.Host != origin.Host {
		return fmt.Errorf("redirect to another origin, %s://%s, is not followed", next.URL.Scheme, next.URL.Host)
	}
	if len(previous) > maxRedirectCount {
		return fmt.Errorf("more than %d redirects", maxRedirectCount)
	}
	return nil
}

func formatFileName(code string) string { return code + ".pdf" }

// formatFileURL omits the base URL's password, because the result is stored and logged.
func (s *Source) formatFileURL(code string) string {
	return s.baseURL.JoinPath(formatFileName(code)).Redacted()
}

// downloadFile returns errNotModified if known still matches, and errNotPublished
// if the file is absent. Content is cut one byte past the size limit, so that
// the importer rejects and records an oversized file like any other invalid one.
func (s *Source) downloadFile(ctx context.Context, code string, known validators) (download, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, s.baseURL.JoinPath(formatFileName(code)).String(), nil)
	if err != nil {
		return download{}, err
	}
	request.Header.Set("User-Agent", "tierline-sync")
	if known.eTag != "" {
		request.Header.Set("If-None-Match", known.eTag)
	}
	if known.lastModified != "" {
		request.Header.Set("If-Modified-Since", known.lastModified)
	}

	response, err := s.client.Do(request)
	if err != nil {
		return download{}, err
	}
	defer response.Body.Close()

	switch response.StatusCode {
	case http.StatusOK:
	case http.StatusNotModified:
		return download{}, errNotModified
	case http.StatusNotFound, http.StatusGone:
		return download{}, errNotPublished
	default:
		return download{}, fmt.Errorf("source responded with status %d", response.StatusCode)
	}
	// Many sites answer an unknown path with their home page and status 200.
	if strings.HasPrefix(response.Header.Get("Content-Type"), "text/html") {
		return download{}, errNotPublished
	}

	content, err := io.ReadAll(io.LimitReader(response.Body, offerfile.MaxFileBytes+1))
	if err != nil {
		return download{}, fmt.Errorf("read response body: %w", err)
	}
	return download{
		content:    content,
		validators: validators{eTag: response.Header.Get("ETag"), lastModified: response.Header.Get("Last-Modified")},
	}, nil
}
