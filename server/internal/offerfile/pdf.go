package offerfile

import (
	"context"
	"errors"
	"slices"

	"tierline.app/server/internal/offerfile/pdftext"
)

func readPDF(ctx context.Context, data []byte) (*Document, error) {
	found, err := extractPDFContent(ctx, data)
	if err != nil {
		return nil, err
	}
	return found.buildDocument(ctx)
}

func extractPDFContent(ctx context.Context, data []byte) (*content, error) {
	pages, err := pdftext.Extract(ctx, data)
	if err != nil {
		return nil, convertExtractionError(err)
	}
	if !slices.ContainsFunc(pages, func(page pdftext.Page) bool { return len(page.Runs) > 0 }) {
		if slices.ContainsFunc(pages, func(page pdftext.Page) bool { return page.HasImage }) {
			return nil, newRejection(CauseScanned, "the PDF is a scan: it has images but no text")
		}
		return nil, newRejection(CauseEmpty, "the PDF is empty: its pages have no text")
	}
	found := &content{format: FormatPDF}
	list := &pdfListReader{content: found}
	for index, page := range pages {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		if err := list.readPage(page, index+1); err != nil {
			return nil, err
		}
	}
	if list.table != nil {
		return found, nil
	}
	for index, page := range pages {
		records, err := readChartPage(page, index+1)
		if err != nil {
			return nil, err
		}
		found.chartRecords = append(found.chartRecords, records...)
	}
	if len(found.chartRecords) == 0 {
		return nil, newRejection(CauseUnrelated, "the PDF is not an offer file: it has no offer list header and no offer codes with points")
	}
	return found, nil
}

func convertExtractionError(err error) error {
	for sentinel, cause := range map[error]Cause{
		pdftext.ErrTruncated:     CauseTruncated,
		pdftext.ErrDamaged:       CauseDamaged,
		pdftext.ErrEncrypted:     CausePasswordProtected,
		pdftext.ErrLimitExceeded: CauseLimitExceeded,
	} {
		if errors.Is(err, sentinel) {
			return newRejection(cause, "%v", err)
		}
	}
	return err
}
