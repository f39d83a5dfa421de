package offerfiletest

import (
	"bytes"
	"encoding/csv"
	"time"

	"github.com/xuri/excelize/v2"
)

// WriteCSV returns table as comma-separated UTF-8.
func WriteCSV(table Table) []byte {
	var output bytes.Buffer
	panicOnError(csv.NewWriter(&output).WriteAll(append([][]string{table.Header}, table.Rows...)))
	return output.Bytes()
}

// WriteXLSX returns a workbook with one sheet for each table. As in a
// spreadsheet application, text such as "July 13, 2026" becomes a date cell.
func WriteXLSX(tables ...Table) []byte {
	workbook := excelize.NewFile()
	for tableIndex, table := range tables {
		sheet := "Sheet" + formatThousands(tableIndex+1)
		_, err := workbook.NewSheet(sheet)
		panicOnError(err)
		for rowIndex, row := range append([][]string{table.Header}, table.Rows...) {
			values := make([]any, len(row))
			for columnIndex, text := range row {
				values[columnIndex] = text
				if date, err := time.Parse(sailDateLayout, text); err == nil {
					values[columnIndex] = date
				}
			}
			firstCell, err := excelize.CoordinatesToCellName(1, rowIndex+1)
			panicOnError(err)
			panicOnError(workbook.SetSheetRow(sheet, firstCell, &values))
		}
	}
	output, err := workbook.WriteToBuffer()
	panicOnError(err)
	panicOnError(workbook.Close())
	return output.Bytes()
}
