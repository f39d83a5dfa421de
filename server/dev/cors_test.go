package main

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
)

func getCORSHeader(method, path, name string) string {
	response := httptest.NewRecorder()
	allowAnyOrigin(http.NotFoundHandler()).ServeHTTP(response, httptest.NewRequest(method, path, nil))
	return response.Header().Get(name)
}

func TestThePreviewMaySendConditionalRequests(t *testing.T) {
	if actual := getCORSHeader(http.MethodOptions, "/ships", "Access-Control-Allow-Headers"); !strings.Contains(actual, "If-None-Match") {
		t.Errorf("allowed headers = %q, expected If-None-Match", actual)
	}
}

func TestThePreviewMayReadTheETag(t *testing.T) {
	if actual := getCORSHeader(http.MethodGet, "/ships", "Access-Control-Expose-Headers"); actual != "ETag" {
		t.Errorf("exposed headers = %q, expected ETag", actual)
	}
}

func TestTheConsoleAllowsNoOtherOrigin(t *testing.T) {
	if actual := getCORSHeader(http.MethodGet, "/admin/imports", "Access-Control-Allow-Origin"); actual != "" {
		t.Errorf("allowed origin = %q, expected none", actual)
	}
}
