package admin

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"tierline.app/server/internal/offerfile"
	"tierline.app/server/internal/postgres"
)

const (
	maxFileNameBytes = 1024
	// uploadTimeout replaces the server's timeouts, which suit only small requests.
	uploadTimeout = 10 * time.Minute
	// An upload that waits this long suggests that no worker is running.
	stalledUploadAge = 30 * time.Second
)

type uploadsPage struct {
	MaxFileBytes int
	MaxFileSize  string
	List         uploadList
}

type uploadList struct {
	Uploads       []importRow
	FinishedCount int
	IsStalled     bool
}

func (c *console) loadUploadList(ctx context.Context) (uploadList, error) {
	uploads, err := c.DB.ListRecentUploads(ctx)
	if err != nil {
		return uploadList{}, err
	}
	list := uploadList{Uploads: buildImportRows(uploads)}
	var hasOldQueuedUpload, isImporting bool
	for _, upload := range uploads {
		switch upload.Status {
		case postgres.UploadStatusQueued:
			// CreatedAt is from the database's clock, not from Options.Now.
			hasOldQueuedUpload = hasOldQueuedUpload || time.Since(upload.CreatedAt) > stalledUploadAge
		case postgres.UploadStatusImporting:
			isImporting = true
		default:
			list.FinishedCount++
		}
	}
	list.IsStalled = hasOldQueuedUpload && !isImporting
	return list, nil
}

func (c *console) showUploads(w http.ResponseWriter, r *http.Request) error {
	list, err := c.loadUploadList(r.Context())
	if err != nil {
		return err
	}
	return renderPage(w, r, http.StatusOK, "uploads", uploadsPage{
		MaxFileBytes: offerfile.MaxFileBytes,
		MaxFileSize:  fmt.Sprintf("%d MB", offerfile.MaxFileBytes>>20),
		List:         list,
	})
}

// createUpload queues the request's body under the query parameter "name".
// Its caller is upload.js, so it responds with a status rather than a page.
func (c *console) createUpload(w http.ResponseWriter, r *http.Request) error {
	fileName := r.URL.Query().Get("name")
	if fileName == "" || len(fileName) > maxFileNameBytes {
		http.Error(w, fmt.Sprintf("name must have 1 to %d bytes", maxFileNameBytes), http.StatusBadRequest)
		return nil
	}
	controller, deadline := http.NewResponseController(w), time.Now().Add(uploadTimeout)
	if err := errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline)); err != nil {
		return fmt.Errorf("extend deadlines for upload %q: %w", fileName, err)
	}

	content, err := io.ReadAll(http.MaxBytesReader(w, r.Body, offerfile.MaxFileBytes))
	if err != nil {
		statusCode := http.StatusBadRequest
		if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
			statusCode = http.StatusRequestEntityTooLarge
		}
		http.Error(w, err.Error(), statusCode)
		return nil
	}
	if err := c.DB.CreateUpload(r.Context(), fileName, content); err != nil {
		return err
	}
	c.Logger.InfoContext(r.Context(), "upload queued", "file", fileName, "operator", getSession(r).OperatorEmail)
	w.WriteHeader(http.StatusAccepted)
	return nil
}
