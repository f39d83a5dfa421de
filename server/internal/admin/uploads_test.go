package admin_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"

	"tierline.app/server/internal/offerfile"
	"tierline.app/server/internal/operator"
)

func (f *fixture) uploadFile(name string, content []byte) response {
	f.t.Helper()
	return f.sendRequest(http.MethodPost, "/admin/uploads?name="+name, "application/pdf", content)
}

// dialSocket returns a nil socket if the handshake fails.
func (f *fixture) dialSocket(origin string) (socket *websocket.Conn, statusCode int) {
	f.t.Helper()
	header := http.Header{"Cookie": f.header["Cookie"], "Origin": {origin}}
	socket, handshake, err := websocket.DefaultDialer.Dial(strings.Replace(f.serverURL, "http", "ws", 1)+"/admin/uploads/live", header)
	if handshake == nil {
		f.t.Fatal(err)
	}
	defer handshake.Body.Close()
	if socket != nil {
		f.t.Cleanup(func() { _ = socket.Close() })
		f.requireNoError(socket.SetReadDeadline(time.Now().Add(time.Minute)))
	}
	return socket, handshake.StatusCode
}

func (f *fixture) readUploadList(socket *websocket.Conn) response {
	f.t.Helper()
	_, html, err := socket.ReadMessage()
	f.requireNoError(err)
	return response{body: string(html)}
}

func TestUploadIsQueuedWithItsContent(t *testing.T) {
	f := newSignedInFixture(t)

	f.assertStatusCode(f.uploadFile("july.pdf", []byte("content")), http.StatusAccepted)

	f.assertRowCount("uploads WHERE file_name = 'july.pdf' AND content = 'content' AND status = 'queued'", 1)
}

func TestUploadOverSizeLimitIsRejected(t *testing.T) {
	f := newSignedInFixture(t)

	f.assertStatusCode(f.uploadFile("large.pdf", make([]byte, offerfile.MaxFileBytes+1)), http.StatusRequestEntityTooLarge)

	f.assertRowCount("uploads", 0)
}

func TestUploadedFileNameIsShownAsText(t *testing.T) {
	f := newSignedInFixture(t)

	f.uploadFile("%3Cb%3E.pdf", nil)

	f.assertText(f.getPage("/admin/uploads"), "&lt;b&gt;.pdf")
}

func TestUploadPageWarnsWhenNoWorkerStartsUpload(t *testing.T) {
	f := newSignedInFixture(t)
	f.uploadFile("july.pdf", nil)

	f.database.Exec(t, `UPDATE uploads SET created_at = now() - interval '2 hours'`)

	f.assertText(f.getPage("/admin/uploads"), "No worker has picked these files up")
}

func TestSocketShowsProgressOfUploadToAnotherReplica(t *testing.T) {
	f := newSignedInFixture(t)
	socket, _ := f.dialSocket(f.serverURL)
	f.readUploadList(socket)
	f.switchToNewReplica()

	f.uploadFile("july.pdf", nil)
	f.assertText(f.readUploadList(socket), "0 of 1 file finished july.pdf Waiting")

	f.database.Exec(t, `UPDATE uploads SET status = 'imported', content = NULL`)
	f.assertText(f.readUploadList(socket), "1 of 1 file finished july.pdf Imported")
}

func TestSocketChecksOrigin(t *testing.T) {
	f := newSignedInFixture(t)
	f.options.PublicURL = "https://tierline.example"
	f.switchToNewReplica()

	for origin, expected := range map[string]int{
		"https://tierline.example": http.StatusSwitchingProtocols,
		"https://other.example":    http.StatusForbidden,
		"null":                     http.StatusForbidden,
	} {
		if _, actual := f.dialSocket(origin); actual != expected {
			t.Errorf("status code for origin %q = %d, expected %d", origin, actual, expected)
		}
	}
}

func TestSocketClosesWhenOperatorIsRemoved(t *testing.T) {
	f := newSignedInFixture(t)
	socket, _ := f.dialSocket(f.serverURL)
	f.readUploadList(socket)

	f.requireNoError(operator.Remove(t.Context(), f.database.DB, email))

	if _, _, err := socket.ReadMessage(); !websocket.IsCloseError(err, websocket.ClosePolicyViolation) {
		t.Errorf("error = %v, expected close code %d", err, websocket.ClosePolicyViolation)
	}
}
