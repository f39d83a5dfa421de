// Package offersync downloads the published charts and offer lists and imports them.
package offersync

import (
	"bytes"
	"context"
	"crypto/sha256"
	"errors"

	"golang.org/x/sync/errgroup"

	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/importer"
	"tierline.app/server/internal/postgres"
)

// Syncer copies a Source's files into the catalog.
type Syncer struct {
	db       *postgres.DB
	importer *importer.Importer
	source   *Source
}

// New returns a Syncer.
func New(db *postgres.DB, fileImporter *importer.Importer, source *Source) *Syncer {
	return &Syncer{db: db, importer: fileImporter, source: source}
}

// Options apply to one sync.
type Options struct {
	// Months are YYYY-MM.
	Months []string
	// Force also imports files that have not changed since the last sync.
	Force bool
}

// Sync requests each series' chart for options.Months, and then the list of
// each tier of those months' charts. A failed or rejected file does not stop the
// others. An error means that the database or the file store failed, or that ctx ended.
func (s *Syncer) Sync(ctx context.Context, options Options) ([]Result, error) {
	reference, err := s.db.LoadReference(ctx)
	if err != nil {
		return nil, err
	}
	var chartCodes []string
	for _, month := range options.Months {
		for _, series := range reference.Program.Series {
			chartCodes = append(chartCodes, catalog.FormatChartCode(month, series.Code))
		}
	}
	chartResults, err := s.syncFiles(ctx, chartCodes, options)
	if err != nil {
		return nil, err
	}

	// Tiers come from the catalog, because an unchanged chart is not downloaded.
	inventory, err := s.db.LoadInventory(ctx)
	if err != nil {
		return nil, err
	}
	var offerCodes []string
	for _, month := range options.Months {
		for _, chart := range inventory.ListMonthCharts(month) {
			for _, tier := range chart.Tiers {
				offerCodes = append(offerCodes, tier.OfferCode)
			}
		}
	}
	offerResults, err := s.syncFiles(ctx, offerCodes, options)
	if err != nil {
		return nil, err
	}
	return append(chartResults, offerResults...), nil
}

func (s *Syncer) syncFiles(ctx context.Context, codes []string, options Options) ([]Result, error) {
	results := make([]Result, len(codes))
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxConnectionCount)
	for index, code := range codes {
		group.Go(func() (err error) {
			results[index], err = s.syncFile(ctx, code, options)
			return err
		})
	}
	return results, group.Wait()
}

func (s *Syncer) syncFile(ctx context.Context, code string, options Options) (Result, error) {
	previous, err := s.db.GetSourceFile(ctx, s.source.formatFileURL(code))
	if err != nil {
		return Result{}, err
	}
	if options.Force {
		previous = postgres.SourceFile{URL: previous.URL}
	}
	report := importer.Report{FileName: formatFileName(code), Codes: []string{code}, Status: importer.StatusUnchanged}
	if previous.RejectionReason != "" {
		report.Status, report.RejectionReason = importer.StatusRejected, previous.RejectionReason
	}

	downloaded, err := s.source.downloadFile(ctx, code, validators{eTag: previous.ETag, lastModified: previous.LastModified})
	switch {
	case errors.Is(err, errNotModified):
		return Result{Report: report}, nil
	case errors.Is(err, errNotPublished):
		return Result{Report: importer.Report{FileName: report.FileName, Status: StatusNotPublished}}, nil
	case err != nil:
		return Result{Report: importer.Report{FileName: report.FileName, Status: StatusFailed}, DownloadError: err}, ctx.Err()
	}

	// The digest covers sources that ignore conditional requests.
	digest := sha256.Sum256(downloaded.content)
	if !bytes.Equal(digest[:], previous.SHA256) {
		// ExpectedCode keeps a list that is published under the wrong name from replacing another tier's list.
		importOptions := importer.Options{Source: importer.SourceSync, ExpectedCode: code}
		if report, err = s.importer.Import(ctx, report.FileName, downloaded.content, importOptions); err != nil {
			return Result{}, err
		}
	}
	// The version is saved after the import, so that an interrupted import is repeated.
	return Result{Report: report}, s.db.SaveSourceFile(ctx, postgres.SourceFile{
		URL:             previous.URL,
		ETag:            downloaded.validators.eTag,
		LastModified:    downloaded.validators.lastModified,
		SHA256:          digest[:],
		RejectionReason: report.RejectionReason,
	})
}
