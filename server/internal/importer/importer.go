// Package importer adds offer files to the catalog, each in one transaction.
package importer

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"slices"
	"strings"

	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/filestore"
	"tierline.app/server/internal/offerfile"
	"tierline.app/server/internal/postgres"
)

// PDFKeyPrefix precedes a chart's or an offer's PDFName in the file store key
// of its original PDF.
const PDFKeyPrefix = "offers/"

// Importer imports files. It is safe for concurrent use.
type Importer struct {
	db    *postgres.DB
	files filestore.Store
}

// New returns an Importer that stores the catalog in db and original PDFs in files.
func New(db *postgres.DB, files filestore.Store) *Importer {
	return &Importer{db: db, files: files}
}

// Options apply to one import.
type Options struct {
	Source Source
	// DryRun reports the outcome but stores nothing, not even a history entry.
	DryRun bool
	// ExpectedCode, if set, rejects a file that holds any other chart or offer.
	ExpectedCode string
}

// Import imports content, the file called name, and records the outcome in the
// import history. Unreadable content gives a report with StatusRejected. An
// error means that the database or the file store failed, or that ctx ended;
// the import can then be retried.
func (i *Importer) Import(ctx context.Context, name string, content []byte, options Options) (Report, error) {
	var report Report
	err := i.ImportAll(ctx, []File{NewFile(name, content)}, options, func(result Report) { report = result })
	return report, err
}

// preparedFile is a file that has been parsed and is ready for its transaction.
type preparedFile struct {
	report Report
	// document is empty if the file was rejected.
	document offerfile.Document
	// pdfName is empty unless the file is a PDF.
	pdfName string
}

// prepareFile parses file and stores its PDF. The PDF is stored before the
// transaction so that the catalog never references a missing file.
func (i *Importer) prepareFile(ctx context.Context, file File, resolver *catalog.Resolver, options Options) (preparedFile, error) {
	content, err := file.Read()
	if err != nil {
		return rejectFile(file, err), nil
	}
	document, err := offerfile.Read(ctx, file.Name, content)
	if _, isRejection := errors.AsType[*offerfile.RejectionError](err); isRejection {
		return rejectFile(file, err), nil
	}
	if err != nil {
		return preparedFile{}, err
	}
	codes := listCodes(document)
	if options.ExpectedCode != "" && !slices.Equal(codes, []string{options.ExpectedCode}) {
		return rejectFile(file, fmt.Errorf("the file holds a code other than %s: %s", options.ExpectedCode, strings.Join(codes, ", "))), nil
	}
	prepared := preparedFile{document: *document, report: Report{
		FileName: file.Name,
		Status:   StatusUnchanged,
		Codes:    codes,
		Warnings: append(document.Warnings, describeUnknownValues(document, resolver)...),
	}}
	if document.Format != offerfile.FormatPDF {
		return prepared, nil
	}
	digest := sha256.Sum256(content)
	prepared.pdfName = fmt.Sprintf("%s-%x.pdf", codes[0], digest[:16])
	if options.DryRun {
		return prepared, nil
	}
	return prepared, i.files.Put(ctx, PDFKeyPrefix+prepared.pdfName, content)
}

func rejectFile(file File, cause error) preparedFile {
	return preparedFile{report: Report{FileName: file.Name, Status: StatusRejected, RejectionReason: cause.Error()}}
}

func listCodes(document *offerfile.Document) []string {
	var codes []string
	for _, chart := range document.Charts {
		codes = append(codes, chart.Code)
	}
	for _, offer := range document.Offers {
		codes = append(codes, offer.Code.Code)
	}
	return codes
}

func (i *Importer) storeFile(ctx context.Context, file preparedFile, options Options) (Report, error) {
	tx, err := i.db.BeginImport(ctx, file.report.Codes)
	if err != nil {
		return Report{}, err
	}
	defer tx.Rollback(ctx)
	merger := merger{tx: tx, pdfName: file.pdfName, report: file.report}
	for _, chart := range file.document.Charts {
		if err := merger.mergeChart(ctx, chart); err != nil {
			return Report{}, err
		}
	}
	for _, offer := range file.document.Offers {
		if err := merger.mergeOffer(ctx, offer); err != nil {
			return Report{}, err
		}
	}
	if options.DryRun {
		return merger.report, nil
	}
	return merger.report, tx.Commit(ctx, merger.report.ToRecord(options.Source))
}
