package postgrestest

import (
	"io"
	"math"
	"net"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"
)

// Proxy forwards TCP connections to a Database and can simulate its failure.
type Proxy struct {
	// URL reaches the database through the proxy.
	URL string

	target         string
	remainingBytes atomic.Int64

	mutex       sync.Mutex
	isStopped   bool
	connections []net.Conn
}

// StartProxy returns a Proxy on a loopback port that is closed when t ends.
func (d *Database) StartProxy(t testing.TB) *Proxy {
	t.Helper()
	databaseURL, err := url.Parse(d.URL)
	if err != nil {
		t.Fatal(err)
	}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	proxy := &Proxy{target: databaseURL.Host}
	if databaseURL.Port() == "" {
		proxy.target += ":5432"
	}
	databaseURL.Host = listener.Addr().String()
	proxy.URL = databaseURL.String()
	proxy.Resume()
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forward(client)
		}
	}()
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.Stop()
	})
	return proxy
}

// Stop closes every connection, and each new one until Resume is called.
func (p *Proxy) Stop() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isStopped = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

// StopAfter calls Stop once clients have sent byteCount more bytes. The
// database sees the same as when a client's process is killed at that point.
func (p *Proxy) StopAfter(byteCount int) { p.remainingBytes.Store(int64(byteCount)) }

// Resume accepts connections again and cancels StopAfter.
func (p *Proxy) Resume() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isStopped = false
	p.remainingBytes.Store(math.MaxInt64)
}

func (p *Proxy) forward(client net.Conn) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isStopped {
		_ = client.Close()
		return
	}
	server, err := net.Dial("tcp", p.target)
	if err != nil {
		_ = client.Close()
		return
	}
	p.connections = append(p.connections, client, server)
	go func() {
		_, _ = io.Copy(client, server)
		_ = client.Close()
	}()
	go func() {
		_, _ = io.Copy(meteredWriter{proxy: p, server: server}, client)
		_ = server.Close()
	}()
}

type meteredWriter struct {
	proxy  *Proxy
	server net.Conn
}

func (w meteredWriter) Write(data []byte) (int, error) {
	excess := -w.proxy.remainingBytes.Add(-int64(len(data)))
	if excess <= 0 {
		return w.server.Write(data)
	}
	byteCount, _ := w.server.Write(data[:max(0, int64(len(data))-excess)])
	w.proxy.Stop()
	return byteCount, net.ErrClosed
}
