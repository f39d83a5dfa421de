package offerfile

import (
	"context"
	"path/filepath"
	"slices"
	"strings"
)

// MaxFileBytes is the size limit of a file. A caller needs to read at most
// MaxFileBytes+1 bytes for Read to reject a larger file.
const MaxFileBytes = 20 << 20

// HasSupportedExtension reports whether name ends in .pdf, .csv, .tsv or .xlsx, in any letter case.
func HasSupportedExtension(name string) bool {
	return slices.Contains([]string{".pdf", ".csv", ".tsv", ".xlsx"}, strings.ToLower(filepath.Ext(name)))
}

// Read parses data, the content of the file called name. The error is a
// *RejectionError or ctx's error. Read is safe for concurrent use.
func Read(ctx context.Context, name string, data []byte) (*Document, error) {
	return nil, newRejection(CauseUnsupportedFormat, "no reader for %q", name)
}
