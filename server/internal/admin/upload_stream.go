package admin

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/gorilla/websocket"
)

const (
	uploadPollInterval = 300 * time.Millisecond
	socketWriteTimeout = 10 * time.Second
	// Proxies commonly close a connection that is idle for a minute.
	socketPingInterval = 25 * time.Second
)

// streamUploads sends the rendered upload list whenever it changes. The list is
// polled from PostgreSQL, so it shows the work of every replica and worker.
func (c *console) streamUploads(w http.ResponseWriter, r *http.Request) error {
	upgrader := websocket.Upgrader{CheckOrigin: c.isOwnOrigin, HandshakeTimeout: socketWriteTimeout}
	socket, err := upgrader.Upgrade(w, r, nil)
	if err != nil {
		// Upgrade has written the error response.
		return nil
	}
	defer socket.Close()

	ctx, cancel := context.WithCancel(r.Context())
	defer cancel()
	// The client sends no messages. Reading processes its control frames and detects a disconnect.
	go func() {
		defer cancel()
		_, _, _ = socket.NextReader()
	}()

	if err := c.pushUploadLists(ctx, socket, getSession(r).ID); err != nil && ctx.Err() == nil {
		c.Logger.WarnContext(ctx, "upload stream ended", "error", err)
	}
	return nil
}

func (c *console) isOwnOrigin(r *http.Request) bool {
	origin, err := url.Parse(r.Header.Get("Origin"))
	return err == nil && origin.Host != "" && (strings.EqualFold(origin.Host, r.Host) || origin.String() == c.publicOrigin)
}

func (c *console) pushUploadLists(ctx context.Context, socket *websocket.Conn, sessionID string) error {
	var sentHTML string
	pollTicks, pingTicks := time.Tick(uploadPollInterval), time.Tick(socketPingInterval)
	for {
		session, err := c.DB.FindSession(ctx, sessionID)
		if err != nil {
			return err
		}
		if session == nil {
			closeMessage := websocket.FormatCloseMessage(websocket.ClosePolicyViolation, "session ended")
			return writeSocketMessage(socket, websocket.CloseMessage, closeMessage)
		}
		html, err := c.renderUploadList(ctx)
		if err != nil {
			return err
		}
		if html != sentHTML {
			if err := writeSocketMessage(socket, websocket.TextMessage, []byte(html)); err != nil {
				return err
			}
			sentHTML = html
		}

		select {
		case <-ctx.Done():
			return nil
		case <-pollTicks:
		case <-pingTicks:
			if err := writeSocketMessage(socket, websocket.PingMessage, nil); err != nil {
				return err
			}
		}
	}
}

func (c *console) renderUploadList(ctx context.Context) (string, error) {
	list, err := c.loadUploadList(ctx)
	if err != nil {
		return "", err
	}
	var html strings.Builder
	if err := pageTemplates["uploads"].ExecuteTemplate(&html, "upload-list", list); err != nil {
		return "", fmt.Errorf("render upload list: %w", err)
	}
	return html.String(), nil
}

func writeSocketMessage(socket *websocket.Conn, messageType int, data []byte) error {
	return errors.Join(socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)), socket.WriteMessage(messageType, data))
}
