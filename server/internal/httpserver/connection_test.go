package httpserver

import (
	"bytes"
	"fmt"
	"io"
	"net/http"
	"strconv"
	"testing"
)

func TestWriteBodyDeliversEachSizeIntactOnOneConnection(t *testing.T) {
	content := bytes.Repeat([]byte("0123456789a"), 100_000)
	s := startServer(t, timeouts{}, func(w http.ResponseWriter, r *http.Request) {
		byteCount, _ := strconv.Atoi(r.URL.RawQuery)
		w.Header().Set("Content-Length", r.URL.RawQuery)
		WriteBody(w, r, content[:byteCount])
	})

	for _, byteCount := range []int{0, 45_000, 1, 3000, maxDeferredBytes, 6000, 2 * maxDeferredBytes, len(content)} {
		s.send(fmt.Sprintf("GET /?%d HTTP/1.1\r\nHost: test\r\n\r\n", byteCount))
		response, err := http.ReadResponse(s.reader, nil)
		if err != nil {
			t.Fatal(err)
		}
		body, err := io.ReadAll(response.Body)
		response.Body.Close()

		if err != nil || !bytes.Equal(body, content[:byteCount]) {
			t.Errorf("byteCount %d: error = %v, and the body of %d bytes differs", byteCount, err, len(body))
		}
	}
}
