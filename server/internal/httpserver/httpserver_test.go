package httpserver

import (
	"bufio"
	"context"
	"errors"
	"io"
	"log/slog"
	"net"
	"net/http"
	"os"
	"strings"
	"sync"
	"testing"
	"time"
)

const testTimeout = 30 * time.Second

// observedListener reports each accepted connection and its own closing.
type observedListener struct {
	net.Listener
	accepted chan struct{}
	closed   chan struct{}
}

func (l observedListener) Accept() (net.Conn, error) {
	connection, err := l.Listener.Accept()
	if err != nil {
		close(l.closed)
		return nil, err
	}
	l.accepted <- struct{}{}
	return connection, nil
}

type testServer struct {
	t          *testing.T
	listener   observedListener
	cancel     context.CancelFunc
	result     chan error
	connection net.Conn
	reader     *bufio.Reader
}

// startServer returns a server that has accepted one connection.
func startServer(t *testing.T, limits timeouts, handler http.HandlerFunc) *testServer {
	t.Helper()
	t.Parallel()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	ctx, cancel := context.WithCancel(t.Context())
	s := &testServer{
		t: t, cancel: cancel, result: make(chan error, 1),
		listener: observedListener{Listener: listener, accepted: make(chan struct{}), closed: make(chan struct{})},
	}
	go func() { s.result <- serve(ctx, s.listener, handler, slog.New(slog.DiscardHandler), limits) }()
	if s.connection, err = net.Dial("tcp", listener.Addr().String()); err != nil {
		t.Fatal(err)
	}
	t.Cleanup(func() { s.connection.Close() })
	_ = s.connection.SetDeadline(time.Now().Add(testTimeout))
	s.reader = bufio.NewReader(s.connection)
	<-s.listener.accepted
	return s
}

func (s *testServer) beginShutdown() {
	s.cancel()
	<-s.listener.closed
}

func (s *testServer) send(text string) {
	s.t.Helper()
	if _, err := io.WriteString(s.connection, text); err != nil {
		s.t.Fatal(err)
	}
}

func (s *testServer) assertStatus(expected int) (closesConnection bool) {
	s.t.Helper()
	response, err := http.ReadResponse(s.reader, nil)
	if err != nil {
		s.t.Fatal(err)
	}
	defer response.Body.Close()
	if response.StatusCode != expected {
		s.t.Errorf("status = %d, expected %d", response.StatusCode, expected)
	}
	return response.Close
}

const getRequest = "GET / HTTP/1.1\r\nHost: test\r\n\r\n"

func respondOK(http.ResponseWriter, *http.Request) {}

func TestShutdownFinishesARunningRequest(t *testing.T) {
	started, released := make(chan struct{}), make(chan struct{})
	s := startServer(t, timeouts{shutdown: testTimeout}, func(http.ResponseWriter, *http.Request) {
		close(started)
		<-released
	})
	s.send(getRequest)
	<-started

	s.beginShutdown()
	close(released)

	s.assertStatus(http.StatusOK)
	if err := <-s.result; err != nil {
		t.Error(err)
	}
}

func TestShutdownAnswersARequestThatArrivesOnAnAcceptedConnection(t *testing.T) {
	s := startServer(t, timeouts{drain: testTimeout, shutdown: testTimeout}, respondOK)

	s.beginShutdown()
	s.send(getRequest)

	if closesConnection := s.assertStatus(http.StatusOK); !closesConnection {
		t.Error("expected the response to close the connection")
	}
}

func TestShutdownUnderLoadDropsNoRequest(t *testing.T) {
	const clientCount = 16
	s := startServer(t, timeouts{drain: testTimeout, shutdown: testTimeout}, respondOK)
	s.connection.Close()
	var clients, firstResponses sync.WaitGroup
	for range clientCount {
		connection, err := net.Dial("tcp", s.listener.Addr().String())
		if err != nil {
			t.Fatal(err)
		}
		<-s.listener.accepted
		firstResponses.Add(1)
		clients.Go(func() {
			defer connection.Close()
			if err := requestUntilClosed(connection, sync.OnceFunc(firstResponses.Done)); err != nil {
				t.Error(err)
			}
		})
	}
	firstResponses.Wait()

	s.beginShutdown()

	clients.Wait()
	if err := <-s.result; err != nil {
		t.Error(err)
	}
}

// requestUntilClosed sends one request after another until a response closes the connection.
func requestUntilClosed(connection net.Conn, onAttempt func()) error {
	reader := bufio.NewReader(connection)
	for {
		// A failed write also fails the read.
		_, _ = io.WriteString(connection, getRequest)
		response, err := http.ReadResponse(reader, nil)
		onAttempt()
		if err != nil {
			return err
		}
		if err := response.Body.Close(); err != nil || response.Close {
			return err
		}
	}
}

func TestShutdownClosesAnIdleConnection(t *testing.T) {
	s := startServer(t, timeouts{shutdown: testTimeout}, respondOK)
	s.send(getRequest)
	s.assertStatus(http.StatusOK)

	s.beginShutdown()

	if err := <-s.result; err != nil {
		t.Error(err)
	}
}

func TestShutdownReportsARequestThatOutlastsItsTimeout(t *testing.T) {
	started := make(chan struct{})
	s := startServer(t, timeouts{shutdown: time.Millisecond}, func(_ http.ResponseWriter, r *http.Request) {
		close(started)
		<-r.Context().Done()
	})
	s.send(getRequest)
	<-started

	s.beginShutdown()

	if err := <-s.result; err == nil {
		t.Error("expected an error")
	}
}

func TestASlowRequestIsCutOff(t *testing.T) {
	for name, partialRequest := range map[string]string{
		"header": "GET / HTTP/1.1\r\nHost: test\r\n",
		"body":   "POST / HTTP/1.1\r\nHost: test\r\nContent-Length: 10\r\n\r\n{",
	} {
		t.Run(name, func(t *testing.T) {
			s := startServer(t, timeouts{readHeader: 200 * time.Millisecond, read: 200 * time.Millisecond}, respondOK)

			s.send(partialRequest)

			// If the timeout precedes the request, the connection ends with a reset instead of EOF.
			if _, err := io.ReadAll(s.reader); errors.Is(err, os.ErrDeadlineExceeded) {
				t.Errorf("error = %v, expected the server to close the connection", err)
			}
		})
	}
}

func TestAnOversizedHeaderIsRejected(t *testing.T) {
	s := startServer(t, defaultTimeouts, respondOK)

	s.send("GET /?" + strings.Repeat("a", 2*maxHeaderBytes) + " HTTP/1.1\r\nHost: test\r\n\r\n")

	s.assertStatus(http.StatusRequestHeaderFieldsTooLarge)
}
