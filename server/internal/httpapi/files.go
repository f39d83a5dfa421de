package httpapi

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"time"

	"tierline.app/server/internal/filestore"
	"tierline.app/server/internal/importer"
)

const fileStoreTimeout = 10 * time.Second

// pdfNamePattern matches a code and a content digest, as the importer names a PDF.
var pdfNamePattern = regexp.MustCompile(`^([A-Z0-9]{4,10})-([0-9a-f]{32})\.pdf$`)

func (s *server) getFile(w http.ResponseWriter, r *http.Request) {
	name := r.PathValue("name")
	notFoundDetail := fmt.Sprintf("no file has name %.120q", name)
	match := pdfNamePattern.FindStringSubmatch(name)
	if match == nil {
		writeProblem(w, http.StatusNotFound, notFoundDetail)
		return
	}
	ctx, cancel := context.WithTimeout(r.Context(), fileStoreTimeout)
	defer cancel()
	content, err := s.Files.Get(ctx, importer.PDFKeyPrefix+name)
	if errors.Is(err, filestore.ErrNotFound) {
		writeProblem(w, http.StatusNotFound, notFoundDetail)
		return
	}
	if err != nil {
		s.Logger.Error("file store failed", "error", err)
		writeUnavailable(w, "the file store is unavailable")
		return
	}
	code, digest := match[1], match[2]
	header := w.Header()
	header.Set("Content-Type", "application/pdf")
	header.Set("Content-Disposition", fmt.Sprintf(`inline; filename="%s.pdf"`, code))
	header.Set("X-Content-Type-Options", "nosniff")
	header.Set("Cache-Control", "public, max-age=31536000, immutable")
	header.Set("ETag", `"`+digest+`"`)
	http.ServeContent(w, r, name, time.Time{}, bytes.NewReader(content))
}
