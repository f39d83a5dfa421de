// Package httpserver runs an HTTP server with timeouts and a graceful shutdown.
package httpserver

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"sync/atomic"
	"time"
)

const maxHeaderBytes = 16 << 10

type timeouts struct {
	readHeader time.Duration
	read       time.Duration
	write      time.Duration
	idle       time.Duration
	// drain is how long an open connection may still start a request after shutdown begins.
	drain    time.Duration
	shutdown time.Duration
}

// The read and write timeouts allow for a PDF download on a ship's satellite link.
var defaultTimeouts = timeouts{
	readHeader: 10 * time.Second,
	read:       20 * time.Second,
	write:      2 * time.Minute,
	idle:       2 * time.Minute,
	drain:      time.Second,
	shutdown:   25 * time.Second,
}

// Serve serves handler on listener until ctx ends. It then closes listener and
// returns when every accepted request has been answered.
func Serve(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger) error {
	return serve(ctx, listener, handler, logger, defaultTimeouts)
}

func serve(ctx context.Context, listener net.Listener, handler http.Handler, logger *slog.Logger, limits timeouts) error {
	var isDraining atomic.Bool
	var connections sync.WaitGroup
	server := &http.Server{
		Handler: http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if isDraining.Load() {
				w.Header().Set("Connection", "close")
			}
			handler.ServeHTTP(w, r)
		}),
		ConnState: func(_ net.Conn, state http.ConnState) {
			switch state {
			case http.StateNew:
				connections.Add(1)
			case http.StateClosed, http.StateHijacked:
				connections.Done()
			}
		},
		ConnContext:       addConnectionToContext,
		ReadHeaderTimeout: limits.readHeader,
		ReadTimeout:       limits.read,
		WriteTimeout:      limits.write,
		IdleTimeout:       limits.idle,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelError),
	}

	logger.Info("listening", "address", listener.Addr().String())
	stopClosing := context.AfterFunc(ctx, func() {
		isDraining.Store(true)
		_ = listener.Close()
	})
	defer stopClosing()
	if err := server.Serve(corkableListener{listener}); !isDraining.Load() {
		return fmt.Errorf("serve on %s: %w", listener.Addr(), err)
	}

	// Server.Shutdown drops a request that it has not finished reading, so open
	// connections first get time to send theirs.
	logger.Info("shutting down")
	waitWithTimeout(&connections, limits.drain)
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), limits.shutdown)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		_ = server.Close()
		return fmt.Errorf("requests were still running %s after shutdown began: %w", limits.shutdown, err)
	}
	return nil
}

func waitWithTimeout(group *sync.WaitGroup, timeout time.Duration) {
	done := make(chan struct{})
	go func() {
		group.Wait()
		close(done)
	}()
	select {
	case <-done:
	case <-time.After(timeout):
	}
}
