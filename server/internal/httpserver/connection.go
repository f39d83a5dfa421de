package httpserver

import (
	"context"
	"net"
	"net/http"
)

// WriteBody writes a whole response body to w. net/http sends a large body in
// two system calls and two TCP segments, because it first fills its 4 KB buffer
// with the header and the start of the body. WriteBody makes that one call.
func WriteBody(w http.ResponseWriter, r *http.Request, body []byte) {
	if connection, exists := r.Context().Value(connectionKey{}).(*corkableConnection); exists {
		connection.isCorked = true
		defer connection.uncork()
	}
	// An error means that the client has disconnected.
	_, _ = w.Write(body)
}

type connectionKey struct{}

func addConnectionToContext(ctx context.Context, connection net.Conn) context.Context {
	return context.WithValue(ctx, connectionKey{}, connection)
}

type corkableListener struct{ net.Listener }

func (l corkableListener) Accept() (net.Conn, error) {
	connection, err := l.Listener.Accept()
	if tcpConnection, isTCP := connection.(*net.TCPConn); isTCP {
		return &corkableConnection{TCPConn: tcpConnection}, nil
	}
	return connection, err
}

// maxDeferredBytes is the size of net/http's write buffer.
const maxDeferredBytes = 4 << 10

// corkableConnection, while corked, defers a small write and sends it with the
// next one. In HTTP/1, only the request's goroutine writes, so it needs no lock.
type corkableConnection struct {
	*net.TCPConn
	isCorked bool
	deferred []byte
}

func (c *corkableConnection) Write(data []byte) (int, error) {
	if len(c.deferred) > 0 {
		deferredCount := len(c.deferred)
		buffers := net.Buffers{c.deferred, data}
		c.deferred = c.deferred[:0]
		byteCount, err := buffers.WriteTo(c.TCPConn)
		return max(int(byteCount)-deferredCount, 0), err
	}
	if c.isCorked && len(data) <= maxDeferredBytes {
		c.deferred = append(c.deferred, data...)
		return len(data), nil
	}
	return c.TCPConn.Write(data)
}

func (c *corkableConnection) uncork() {
	c.isCorked = false
	if len(c.deferred) == 0 {
		return
	}
	if _, err := c.Write(nil); err != nil {
		// net/http counts the deferred bytes as sent, so it must not continue the response.
		_ = c.Close()
	}
}
