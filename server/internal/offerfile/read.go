package offerfile

import (
	"bytes"
	"context"
	"path/filepath"
	"slices"
	"strings"

	"tierline.app/server/internal/offerfile/pdftext"
)

// MaxFileBytes is the size limit of a file. A caller needs to read at most
// MaxFileBytes+1 bytes for Read to reject a larger file.
const MaxFileBytes = 20 << 20

var (
	zipSignature = []byte("PK\x03\x04")
	// compoundFileSignature starts an XLS file and an encrypted XLSX file.
	compoundFileSignature = []byte("\xd0\xcf\x11\xe0")
)

// HasSupportedExtension reports whether name ends in .pdf, .csv, .tsv or .xlsx, in any letter case.
func HasSupportedExtension(name string) bool {
	return slices.Contains([]string{".pdf", ".csv", ".tsv", ".xlsx"}, getExtension(name))
}

// Read parses data, the content of the file called name. The error is a
// *RejectionError or ctx's error. Read is safe for concurrent use.
func Read(ctx context.Context, name string, data []byte) (*Document, error) {
	if err := ctx.Err(); err != nil {
		return nil, err
	}
	switch extension := getExtension(name); {
	case len(data) > MaxFileBytes:
		return nil, newRejection(CauseLimitExceeded, "the file is larger than the limit of %d MB", MaxFileBytes>>20)
	case len(bytes.TrimSpace(data)) == 0:
		return nil, newRejection(CauseEmpty, "the file is empty")
	case bytes.HasPrefix(data, zipSignature):
		return readXLSX(ctx, data)
	case bytes.HasPrefix(data, compoundFileSignature):
		return nil, rejectCompoundFile(data)
	case pdftext.HasHeader(data):
		return readPDF(ctx, data)
	case extension == ".csv" || extension == ".tsv":
		return readCSV(ctx, data)
	case extension == ".pdf":
		return nil, newRejection(CauseUnsupportedFormat, "the file is not a PDF: it has no %%PDF header")
	default:
		return nil, newRejection(CauseUnsupportedFormat, "the file is not a PDF, an XLSX workbook, or text named .csv or .tsv")
	}
}

func getExtension(name string) string { return strings.ToLower(filepath.Ext(name)) }
