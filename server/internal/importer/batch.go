package importer

import (
	"context"
	"fmt"
	"runtime"
	"slices"
	"sync"

	"golang.org/x/sync/errgroup"

	"tierline.app/server/internal/catalog"
)

// maxConcurrentFiles bounds memory use on machines with many cores.
const maxConcurrentFiles = 8

// task tracks one file's progress through a batch.
type task struct {
	// codes is set before prepared is closed.
	codes    []string
	prepared chan struct{}
	stored   chan struct{}
}

// ImportAll imports files concurrently, each as Import does, and calls onReport
// serially as each one finishes. Files that share a code are applied in slice
// order. A rejected file does not stop the others; an error does.
func (i *Importer) ImportAll(ctx context.Context, files []File, options Options, onReport func(Report)) error {
	reference, err := i.db.LoadReference(ctx)
	if err != nil {
		return err
	}
	resolver := catalog.NewResolver(reference)
	tasks := make([]task, len(files))
	var reportMutex sync.Mutex

	group, ctx := errgroup.WithContext(ctx)
	// Two extra files keep every core busy while others wait for the database.
	group.SetLimit(min(runtime.GOMAXPROCS(0)+2, maxConcurrentFiles))
	for index, file := range files {
		tasks[index] = task{prepared: make(chan struct{}), stored: make(chan struct{})}
		group.Go(func() error {
			report, err := i.runTask(ctx, file, resolver, options, &tasks[index], tasks[:index])
			if err != nil {
				return fmt.Errorf("import %q: %w", file.Name, err)
			}
			reportMutex.Lock()
			defer reportMutex.Unlock()
			onReport(report)
			return nil
		})
	}
	return group.Wait()
}

func (i *Importer) runTask(
	ctx context.Context, file File, resolver *catalog.Resolver, options Options, current *task, earlierTasks []task,
) (Report, error) {
	defer close(current.stored)
	prepared, err := i.prepareFile(ctx, file, resolver, options)
	current.codes = prepared.report.Codes
	close(current.prepared)
	if err != nil {
		return Report{}, err
	}
	for index := range earlierTasks {
		earlier := &earlierTasks[index]
		<-earlier.prepared
		if slices.ContainsFunc(earlier.codes, func(code string) bool { return slices.Contains(current.codes, code) }) {
			<-earlier.stored
		}
	}
	return i.storeFile(ctx, prepared, options)
}
