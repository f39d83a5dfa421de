package pdftext

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"sync"
	"sync/atomic"

	"github.com/ledongthuc/pdf"
)

const (
	// markerSearchBytes is how far from the file's ends readers look for %PDF- and %%EOF.
	markerSearchBytes = 1024
	maxPageTreeDepth  = 32
	maxReadCount      = 100_000
	// The library decodes an object stream again for each object that it reads from it.
	maxObjectStreamWorkBytes = 1 << 30
	maxPredictorWidth        = 1 << 16
)

var (
	headerMarker    = []byte("%PDF-")
	endMarker       = []byte("%%EOF")
	supportedHeader = []byte("%PDF-1.7\n")
)

// HasHeader reports whether data starts like a PDF.
func HasHeader(data []byte) bool { return findHeader(data) >= 0 }

func findHeader(data []byte) int {
	return bytes.Index(data[:min(len(data), markerSearchBytes)], headerMarker)
}

func openFile(ctx context.Context, data []byte) (*pdf.Reader, error) {
	data = data[max(findHeader(data), 0):]
	end := bytes.LastIndex(data, endMarker)
	if end < max(len(supportedHeader), len(data)-markerSearchBytes) {
		return nil, fmt.Errorf("%w: it has no end-of-file marker", ErrTruncated)
	}
	data = data[:end+len(endMarker)]
	reader, err := newGuardedReader(ctx, data)
	// The library reports encryption that it does not implement as a malformed file.
	if errors.Is(err, ErrDamaged) && bytes.Contains(data, []byte("/Encrypt")) {
		return nil, ErrEncrypted
	}
	return reader, err
}

func newGuardedReader(ctx context.Context, data []byte) (*pdf.Reader, error) {
	objectStreamOffsets, err := validateXref(data)
	if err != nil {
		return nil, err
	}
	source := &guardedFile{ctx: ctx, data: data, objectStreamChecks: map[int64]func() (int, error){}}
	for _, offset := range objectStreamOffsets {
		source.objectStreamChecks[int64(offset)] = sync.OnceValues(func() (int, error) { return validateObjectStream(data[offset:]) })
	}
	reader, err := pdf.NewReader(source, int64(len(data)))
	if err != nil {
		return nil, newDamagedError("%v", err)
	}
	if len(objectStreamOffsets) > 0 && !reader.Trailer().Key("Encrypt").IsNull() {
		// An encrypted object stream cannot be validated.
		return nil, ErrEncrypted
	}
	return reader, nil
}

// guardedFile ends the library's loops over cyclic references, which read
// the file on every iteration, and its work for a canceled context.
type guardedFile struct {
	ctx               context.Context
	data              []byte
	readCount         atomic.Int64
	objectStreamBytes atomic.Int64
	// objectStreamChecks run when the library first reads at their offset. Most
	// object streams hold accessibility tags and are never read.
	objectStreamChecks map[int64]func() (int, error)
}

func (r *guardedFile) ReadAt(buffer []byte, offset int64) (int, error) {
	if err := r.ctx.Err(); err != nil {
		return 0, err
	}
	if r.readCount.Add(1) > maxReadCount {
		return 0, errors.New("too many object references")
	}
	if check := r.objectStreamChecks[offset]; check != nil {
		decodedBytes, err := check()
		if err != nil {
			return 0, err
		}
		if r.objectStreamBytes.Add(int64(decodedBytes)) > maxObjectStreamWorkBytes {
			return 0, errors.New("too many references into object streams")
		}
	}
	byteCount, err := bytes.NewReader(r.data).ReadAt(buffer, offset)
	if offset == 0 {
		// The library rejects the PDF 2.0 header, although the syntax that is read here is the same.
		copy(buffer[:byteCount], supportedHeader)
	}
	return byteCount, err
}

// pageNode is a page with the resources that it has or inherits.
type pageNode struct {
	page, resources pdf.Value
}

// listPages replaces Reader.Page, which does not return on a page tree with a cycle.
func listPages(reader *pdf.Reader) ([]pageNode, error) {
	root := reader.Trailer().Key("Root").Key("Pages")
	declaredCount := root.Key("Count").Int64()
	if declaredCount > maxPageCount {
		return nil, fmt.Errorf("%w: it has %d pages, and the limit is %d", ErrLimitExceeded, declaredCount, maxPageCount)
	}
	var pages []pageNode
	var visit func(node, resources pdf.Value, depth int) error
	visit = func(node, resources pdf.Value, depth int) error {
		if node.Kind() != pdf.Dict || depth > maxPageTreeDepth {
			return newDamagedError("the page tree has a missing node or a cycle")
		}
		if own := node.Key("Resources"); !own.IsNull() {
			resources = own
		}
		kids := node.Key("Kids")
		if kids.IsNull() {
			pages = append(pages, pageNode{node, resources})
		}
		for index := 0; index < kids.Len() && len(pages) <= maxPageCount; index++ {
			if err := visit(kids.Index(index), resources, depth+1); err != nil {
				return err
			}
		}
		return nil
	}
	if err := visit(root, pdf.Value{}, 0); err != nil {
		return nil, err
	}
	if int64(len(pages)) != declaredCount {
		return nil, newDamagedError("the page tree does not hold the %d pages that it declares", declaredCount)
	}
	return pages, nil
}

// listContentStreams returns the streams that together form the page's content.
func (n pageNode) listContentStreams() []pdf.Value {
	if !slices.Contains(n.page.Keys(), "Contents") {
		return nil
	}
	return listElements(n.page.Key("Contents"))
}

// listElements returns the elements of an array, or any other value as the only element.
func listElements(value pdf.Value) []pdf.Value {
	if value.Kind() != pdf.Array {
		return []pdf.Value{value}
	}
	elements := make([]pdf.Value, value.Len())
	for index := range elements {
		elements[index] = value.Index(index)
	}
	return elements
}

// decodeStream appends at most maxBytes+1 decoded bytes of stream to output and returns their count.
func decodeStream(output *bytes.Buffer, stream pdf.Value, maxBytes int64) (int64, error) {
	// The library allocates a predictor row of the declared width.
	for _, parameters := range listElements(stream.Key("DecodeParms")) {
		if parameters.Key("Columns").Int64() > maxPredictorWidth {
			return 0, newDamagedError("a stream's predictor is wider than %d bytes", maxPredictorWidth)
		}
	}
	byteCount, err := output.ReadFrom(io.LimitReader(stream.Reader(), maxBytes+1))
	if err != nil {
		return 0, newDamagedError("decode stream: %v", err)
	}
	return byteCount, nil
}
