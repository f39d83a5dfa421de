package offerfile

import (
	"context"
	"encoding/csv"
	"errors"
	"io"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const csvDelimiters = ",;\t|"

var newlineReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

func readCSV(ctx context.Context, data []byte) (*Document, error) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(unicode.UTF8.NewDecoder()), data)
	if err != nil {
		return nil, newRejection(CauseDamaged, "the text cannot be decoded: %v", err)
	}
	text := newlineReplacer.Replace(string(decoded))
	// The delimiter is the one under which a row is a header.
	var sheet *sheetReader
	for _, delimiter := range csvDelimiters {
		if strings.Count(text, string(delimiter)) > maxCellCount {
			return nil, newCellLimitRejection()
		}
		sheet = newSheetReader()
		if err := readDelimitedRows(ctx, sheet, text, delimiter); err != nil {
			return nil, err
		}
		if sheet.hasHeader {
			break
		}
	}
	return sheet.buildDocument(ctx)
}

func readDelimitedRows(ctx context.Context, sheet *sheetReader, text string, delimiter rune) error {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord, reader.ReuseRecord = delimiter, -1, true
	// With tabs, trimming would also remove empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	for ctx.Err() == nil && !sheet.isPastTitleRows() {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if parseError, isParseError := errors.AsType[*csv.ParseError](err); isParseError {
			if sheet.hasHeader {
				return location{row: parseError.StartLine}.locate(newRejection(CauseDamaged, "the row is cut off or badly quoted: %v", parseError.Err))
			}
			sheet.titleCount++
			continue
		}
		lineNumber, _ := reader.FieldPos(0)
		at := location{row: lineNumber}
		if err := sheet.readRow(cells, at); err != nil {
			return err
		}
		// An unquoted delimiter shifts the later cells into the wrong columns.
		if sheet.hasHeader && len(cells) > sheet.columnCount && countNonEmptyCells(cells[sheet.columnCount:]) > 0 {
			return at.locate(newRejection(CauseInvalidValue, "the row has %d cells and the header has %d; a value that contains %q needs quotes", len(cells), sheet.columnCount, delimiter))
		}
	}
	return ctx.Err()
}
