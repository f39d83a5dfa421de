package offerfile

import (
	"context"
	"regexp"
	"slices"
)

const (
	maxRowCount  = 100_000
	maxCellCount = 3_000_000
	// maxTitleRowCount is the number of non-empty rows that may precede the header.
	maxTitleRowCount = 100
)

var totalLabelPattern = regexp.MustCompile(`(?i)^\s*(?:grand |sub)?totals?\b`)

// sheetReader collects the records of a spreadsheet's rows.
type sheetReader struct {
	content content
	// header is the current sheet's latest header, and columnCount is its width.
	header      *header
	columnCount int
	hasHeader   bool
	titleCount  int
	rowCount    int
}

func newSheetReader() *sheetReader {
	return &sheetReader{content: content{format: FormatSpreadsheet}}
}

func (r *sheetReader) startSheet() { r.header, r.titleCount = nil, 0 }

// isPastTitleRows reports whether the sheet has too many rows before any header to be an offer table.
func (r *sheetReader) isPastTitleRows() bool {
	return r.header == nil && r.titleCount > maxTitleRowCount
}

func (r *sheetReader) readRow(cells []string, at location) error {
	if countNonEmptyCells(cells) == 0 {
		return nil
	}
	if r.rowCount++; r.rowCount > maxRowCount {
		return newRejection(CauseLimitExceeded, "the file has more than %d rows", maxRowCount)
	}
	var current record
	if r.header != nil {
		current = newRecord(r.header, cells, at)
	}
	if !looksLikeOfferCode(current.cells[fieldOfferCode]) {
		if candidate := parseHeader(cells); candidate.isList() || candidate.isChart() {
			r.header, r.columnCount, r.hasHeader = candidate, len(cells), true
			return candidate.validate(at)
		}
		if r.header == nil {
			r.titleCount++
			return nil
		}
		if isNote(&current, cells) {
			r.content.warnings.add("row %d is skipped as a note or total: it has no offer code", at.row)
			return nil
		}
	}
	if r.header.isChart() {
		r.content.chartRecords = append(r.content.chartRecords, current)
	} else {
		r.content.listRecords = append(r.content.listRecords, current)
	}
	return nil
}

// isNote identifies a subtitle, total or footnote among the rows with no offer code.
func isNote(current *record, cells []string) bool {
	if slices.ContainsFunc(cells, totalLabelPattern.MatchString) {
		return !isDate(current.cells[fieldSailDate])
	}
	if current.header.isChart() {
		return current.cells[fieldPoints] == ""
	}
	return countNonEmptyCells(cells) < minRowCells && !isDate(current.cells[fieldSailDate])
}

func (r *sheetReader) buildDocument(ctx context.Context) (*Document, error) {
	if !r.hasHeader {
		return nil, newRejection(CauseUnrelated,
			`the file is not an offer file: no row has a list's headers ("Offer Code", "Ship", "Sail Date", ...) or a chart's ("Offer Code", "Points")`)
	}
	return r.content.buildDocument(ctx)
}

func newCellLimitRejection() *RejectionError {
	return newRejection(CauseLimitExceeded, "the file has more than %d cells", maxCellCount)
}
