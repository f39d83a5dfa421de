package offerfile

import (
	"slices"

	"tierline.app/server/internal/offerfile/pdftext"
)

const (
	// minRowCells is the number of cells that distinguishes a row from a title or footer.
	minRowCells              = 3
	maxHeaderSearchesPerPage = 50
)

// pdfListReader reads a list's pages in order. A page with no header uses the previous one.
type pdfListReader struct {
	content *content
	table   *pdfTable
	// next is the location of the next row.
	next location
	// headerlessRow is the first row seen before any header.
	headerlessRow location
}

func (r *pdfListReader) readPage(page pdftext.Page, pageNumber int) error {
	r.next = location{page: pageNumber, row: 1}
	if len(page.Runs) == 0 && page.HasImage {
		return location{page: pageNumber}.locate(newRejection(CauseScanned, "the page is a scan: it has an image but no text"))
	}
	lines := groupLines(page)
	for index, searchCount := 0, 0; index < len(lines) && searchCount < maxHeaderSearchesPerPage; index++ {
		if isOfferCode(lines[index][0]) || !slices.ContainsFunc(lines[index], isKnownHeader) {
			continue
		}
		searchCount++
		table, start, end := findHeader(lines, index)
		if table == nil {
			continue
		}
		r.readRows(lines[:start])
		if r.headerlessRow.page > 0 {
			return r.headerlessRow.locate(newRejection(CauseMissingColumn, "the row has no readable header above it"))
		}
		if err := table.header.validate(location{page: pageNumber}); err != nil {
			return err
		}
		r.table, lines, index = table, lines[end:], -1
	}
	r.readRows(lines)
	return nil
}

// readRows reads lines that contain no header.
func (r *pdfListReader) readRows(lines []line) {
	if r.table == nil {
		if r.headerlessRow.page == 0 && slices.ContainsFunc(lines, hasCodeAndDate) {
			r.headerlessRow = r.next
		}
		return
	}
	for _, cells := range r.table.assembleRows(lines) {
		if countNonEmptyCells(cells) >= minRowCells || isDate(cells[r.table.header.columnIndexes[fieldSailDate]]) {
			r.content.listRecords = append(r.content.listRecords, newRecord(r.table.header, cells, r.next))
			r.next.row++
		}
	}
}

func isOfferCode(part fragment) bool { return looksLikeOfferCode(part.text) }

func hasCodeAndDate(current line) bool {
	return len(current) > minRowCells &&
		slices.ContainsFunc(current, isOfferCode) &&
		slices.ContainsFunc(current, func(part fragment) bool { return isDate(part.text) })
}
