package offerfile

import (
	"archive/zip"
	"bytes"
	"context"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"
)

const (
	maxUnzippedBytes = 50 << 20
	// excelize streams worksheets, but decodes other XML parts whole at many times their size.
	maxDecodedPartBytes = 2 << 20
)

// encryptedPackageName is the UTF-16LE name of the stream that holds an encrypted workbook.
var encryptedPackageName = []byte("E\x00n\x00c\x00r\x00y\x00p\x00t\x00e\x00d\x00P\x00a\x00c\x00k\x00a\x00g\x00e\x00")

func rejectCompoundFile(data []byte) *RejectionError {
	if bytes.Contains(data, encryptedPackageName) {
		return newRejection(CausePasswordProtected, "the workbook is password-protected")
	}
	return newRejection(CauseUnsupportedFormat, "the file is in a legacy Office format such as XLS; save it as XLSX or CSV")
}

func readXLSX(ctx context.Context, data []byte) (_ *Document, err error) {
	defer func() {
		if cause := recover(); cause != nil {
			err = newDamagedWorkbookRejection(cause)
		}
	}()
	if err := validateArchive(data); err != nil {
		return nil, err
	}
	// Equal limits keep excelize from writing temporary files, so the workbook needs no Close.
	workbook, err := excelize.OpenReader(bytes.NewReader(data), excelize.Options{UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxUnzippedBytes})
	if err != nil {
		return nil, newDamagedWorkbookRejection(err)
	}
	reader := &workbookReader{workbook: workbook, sheet: newSheetReader()}
	for _, name := range workbook.GetSheetList() {
		if err := reader.readSheet(ctx, name); err != nil {
			return nil, err
		}
	}
	if err := reader.convertSerialDates(); err != nil {
		return nil, err
	}
	return reader.sheet.buildDocument(ctx)
}

// validateArchive names causes that excelize reports only as text.
func validateArchive(data []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	if err != nil {
		return newRejection(CauseTruncated, "the workbook is truncated or damaged: %v", err)
	}
	var unzippedBytes uint64
	hasWorkbook := false
	for _, file := range archive.File {
		hasWorkbook = hasWorkbook || file.Name == "xl/workbook.xml"
		if unzippedBytes += min(file.UncompressedSize64, maxUnzippedBytes+1); unzippedBytes > maxUnzippedBytes {
			return newRejection(CauseLimitExceeded, "the workbook is larger than the limit of %d MB when unzipped", maxUnzippedBytes>>20)
		}
		if !strings.HasPrefix(file.Name, "xl/worksheets/") && !strings.HasPrefix(file.Name, "xl/media/") && file.UncompressedSize64 > maxDecodedPartBytes {
			return newRejection(CauseLimitExceeded, "the workbook's part %.80q is larger than the limit of %d MB; save the sheet as CSV", file.Name, maxDecodedPartBytes>>20)
		}
	}
	if !hasWorkbook {
		return newRejection(CauseUnsupportedFormat, "the file is a ZIP archive but not an XLSX workbook")
	}
	return nil
}

func newDamagedWorkbookRejection(cause any) *RejectionError {
	return newRejection(CauseDamaged, "the workbook is damaged: %.160v", cause)
}

type workbookReader struct {
	workbook  *excelize.File
	sheet     *sheetReader
	cellCount int
}

func (r *workbookReader) readSheet(ctx context.Context, name string) error {
	rows, err := r.workbook.Rows(name)
	if err != nil {
		return newDamagedWorkbookRejection(err)
	}
	r.sheet.startSheet()
	for rowNumber := 1; ctx.Err() == nil && !r.sheet.isPastTitleRows() && rows.Next(); rowNumber++ {
		// A formatted date depends on the cell's locale, whereas the raw serial number does not.
		cells, err := rows.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return newDamagedWorkbookRejection(err)
		}
		if r.cellCount += max(len(cells), 1); r.cellCount > maxCellCount {
			return newCellLimitRejection()
		}
		if err := r.sheet.readRow(cells, location{sheet: name, row: rowNumber}); err != nil {
			return err
		}
	}
	if err := rows.Error(); err != nil {
		return newDamagedWorkbookRejection(err)
	}
	return ctx.Err()
}

// convertSerialDates rewrites date cells, which hold a day count, as ISO dates.
func (r *workbookReader) convertSerialDates() error {
	// The range covers this century in both of a workbook's date systems.
	const minSerial, maxSerial = 35_000, 74_000
	properties, err := r.workbook.GetWorkbookProps()
	if err != nil {
		return newDamagedWorkbookRejection(err)
	}
	uses1904System := properties.Date1904 != nil && *properties.Date1904
	for index := range r.sheet.content.listRecords {
		cell := &r.sheet.content.listRecords[index].cells[fieldSailDate]
		if serial, err := strconv.ParseFloat(*cell, 64); err == nil && minSerial <= serial && serial <= maxSerial {
			if date, err := excelize.ExcelDateToTime(serial, uses1904System); err == nil {
				*cell = date.Format(time.DateOnly)
			}
		}
	}
	return nil
}
