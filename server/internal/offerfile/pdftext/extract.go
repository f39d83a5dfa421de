// Package pdftext extracts positioned text from a PDF within fixed resource limits.
//
// github.com/ledongthuc/pdf parses the file structure. This package interprets
// the content streams itself, because the library allocates for every glyph
// and ignores word spacing and form XObjects.
package pdftext

import (
	"context"
	"errors"
	"fmt"
	"runtime"
	"sync"
	"sync/atomic"
)

const (
	maxPageCount        = 500
	maxPageContentBytes = 1 << 20
	maxFileContentBytes = 100 << 20
	// maxRetainedBytes bounds the memory of one file's runs and fonts.
	maxRetainedBytes = 48 << 20
)

// Every error of Extract, except a context's, wraps one of these.
var (
	ErrTruncated     = errors.New("the PDF is truncated")
	ErrDamaged       = errors.New("the PDF is damaged")
	ErrEncrypted     = errors.New("the PDF is password-protected")
	ErrLimitExceeded = errors.New("the PDF exceeds a limit")
)

// Page is the visible text of one page.
type Page struct {
	// Runs are in drawing order.
	Runs []Run
	// HasImage is true if the page draws a raster image.
	HasImage bool
}

// Run is text on one baseline with no gap wider than a space. Coordinates are
// in points along the text's own axes, and Y grows downward.
type Run struct {
	Text        string
	Left, Right float64
	Y           float64
	FontSize    float64
}

// Extract returns the pages of the PDF in data.
func Extract(ctx context.Context, data []byte) (pages []Page, err error) {
	defer func() {
		if ctx.Err() != nil {
			pages, err = nil, ctx.Err()
		}
	}()
	defer recoverAsDamaged(&err)
	reader, err := openFile(ctx, data)
	if err != nil {
		return nil, err
	}
	nodes, err := listPages(reader)
	if err != nil {
		return nil, err
	}
	return extractPages(ctx, nodes)
}

// extractPages hands out pages in order, so the first error does not depend on scheduling.
func extractPages(ctx context.Context, nodes []pageNode) ([]Page, error) {
	pages := make([]Page, len(nodes))
	pageErrors := make([]error, len(nodes))
	shared := &fileState{fonts: map[string]*font{}}
	var startedCount atomic.Int64
	var hasFailed atomic.Bool
	var waitGroup sync.WaitGroup
	for range min(runtime.GOMAXPROCS(0), len(nodes)) {
		waitGroup.Go(func() {
			interpreter := &interpreter{file: shared}
			for !hasFailed.Load() && ctx.Err() == nil {
				index := int(startedCount.Add(1)) - 1
				if index >= len(nodes) {
					return
				}
				pages[index], pageErrors[index] = interpreter.extractPage(nodes[index])
				if pageErrors[index] != nil || shared.checkLimits() != nil {
					hasFailed.Store(true)
				}
			}
		})
	}
	waitGroup.Wait()
	if err := shared.checkLimits(); err != nil {
		return nil, err
	}
	for index, err := range pageErrors {
		if err != nil {
			return nil, fmt.Errorf("page %d: %w", index+1, err)
		}
	}
	return pages, nil
}

// fileState is shared by the goroutines that read one file's pages.
type fileState struct {
	contentBytes  atomic.Int64
	retainedBytes atomic.Int64
	fontMutex     sync.Mutex
	fonts         map[string]*font
}

func (f *fileState) checkLimits() error {
	if f.contentBytes.Load() > maxFileContentBytes {
		return fmt.Errorf("%w: its pages have more than %d MB of decoded content", ErrLimitExceeded, maxFileContentBytes>>20)
	}
	if f.retainedBytes.Load() > maxRetainedBytes {
		return fmt.Errorf("%w: its text and fonts take more than %d MB of memory", ErrLimitExceeded, maxRetainedBytes>>20)
	}
	return nil
}

// recoverAsDamaged converts the library's panics on malformed input into an error.
func recoverAsDamaged(err *error) {
	if cause := recover(); cause != nil {
		*err = newDamagedError("%v", cause)
	}
}

// newDamagedError truncates its detail, since the library's messages can quote whole objects.
func newDamagedError(format string, arguments ...any) error {
	return fmt.Errorf("%w: %.160q", ErrDamaged, fmt.Sprintf(format, arguments...))
}
