package offerfile

import (
	"strings"
	"unicode"

	"tierline.app/server/internal/catalog"
)

// location identifies a row. In a PDF, row counts the table rows of its page.
type location struct {
	sheet     string
	page, row int
}

func (l location) locate(rejection *RejectionError) *RejectionError {
	rejection.Sheet, rejection.Page, rejection.Row = l.sheet, l.page, l.row
	return rejection
}

// record is the text of one row, by field. Columns with no field, such as
// those that describe a player, are not copied into it.
type record struct {
	location location
	header   *header
	cells    [fieldCount]string
}

func newRecord(columns *header, cells []string, at location) record {
	created := record{location: at, header: columns}
	for column := range fieldCount {
		if index := columns.columnIndexes[column]; columns.hasField(column) && index < len(cells) {
			created.cells[column] = strings.TrimSpace(cells[index])
		}
	}
	return created
}

func (r *record) rejectCell(column field, cause Cause, detail string) *RejectionError {
	return r.location.locate(&RejectionError{Cause: cause, Column: r.header.names[column], Value: r.cells[column], Detail: detail})
}

func countNonEmptyCells(cells []string) int {
	count := 0
	for _, cell := range cells {
		if strings.TrimSpace(cell) != "" {
			count++
		}
	}
	return count
}

// looksLikeOfferCode distinguishes a code from a word such as "Total" or a number such as "2026".
func looksLikeOfferCode(text string) bool {
	return catalog.IsWellFormedCode(text) && strings.ContainsFunc(text, unicode.IsDigit) && !isDigits(text)
}
