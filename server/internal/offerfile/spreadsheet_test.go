package offerfile

import (
	"archive/zip"
	"bytes"
	"fmt"
	"slices"
	"strings"
	"testing"

	"golang.org/x/text/encoding/unicode"

	"tierline.app/server/internal/offerfile/offerfiletest"
)

func TestSavedVariantsOfACSVGiveTheSameDocument(t *testing.T) {
	table := newListTable(6).WithColumn("Departure Port", "Miami").WithColumn("Sail Date", "2026-07-13", "2026-07-14").WithColumn("Next Cruise Bonus", "$50 FreePlay", "")
	clean := string(offerfiletest.WriteCSV(table))
	headerLine, _, _ := strings.Cut(clean, "\n")
	utf16Text, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(clean)
	if err != nil {
		t.Fatal(err)
	}
	for name, text := range map[string]string{
		"BOM":                 "\ufeff" + clean,
		"UTF-16":              utf16Text,
		"semicolons":          "sep=;\n" + strings.ReplaceAll(clean, ",", ";"),
		"tabs":                strings.ReplaceAll(clean, ",", "\t"),
		"CRLF":                strings.ReplaceAll(clean, "\n", "\r\n"),
		"CR":                  strings.ReplaceAll(clean, "\n", "\r"),
		"upper case":          strings.ToUpper(clean),
		"lower case":          strings.ToLower(clean),
		"empty rows":          "\n,,\n" + strings.ReplaceAll(clean, "\n", "\n,,,\n\n"),
		"title":               "My \"best\" offers, July\n" + clean,
		"padded cells":        strings.ReplaceAll(clean, ",", " , "),
		"trailing delimiters": strings.ReplaceAll(clean, "\n", ",,\n"),
		"repeated header":     clean + headerLine,
	} {
		t.Run(name, func(t *testing.T) { assertEqual(t, readTable(t, table), readDocument(t, "list.CSV", []byte(text))) })
	}
}

func TestXLSXWithDateCellsMatchesItsCSV(t *testing.T) {
	table := newListTable(30)
	assertEqual(t, readTable(t, table), readDocument(t, "list.xlsx", offerfiletest.WriteXLSX(table)))
}

func TestXLSXReadsEverySheetWithAHeader(t *testing.T) {
	notes := offerfiletest.Table{Header: []string{"Notes"}}
	document := readDocument(t, "month.xlsx", offerfiletest.WriteXLSX(notes, offerfiletest.NewChartTable("2607C", chartTiers), newListTable(2)))
	assertEqual(t, expectedCharts, document.Charts)
	assertEqual(t, 2, len(listSailings(document)))
}

func TestCSVChartRanksTiersByThreshold(t *testing.T) {
	assertEqual(t, &Document{Format: FormatSpreadsheet, Charts: expectedCharts}, readTable(t, offerfiletest.NewChartTable("2607C", chartTiers)))
}

func TestPlayerColumnsDoNotReachTheDocument(t *testing.T) {
	table := newListTable(3)
	withPlayer := table.WithColumn("Profile", "A. Player").WithColumn("Expires", "05/19/26").WithColumn("Points", "1,760").WithColumn("Balcony", "$410")
	assertEqual(t, readTable(t, table), readTable(t, withPlayer))
}

func TestNoteOrTotalIsSkippedWithAWarning(t *testing.T) {
	for _, row := range []string{"Exported by A. Player", "Total,,,,,,,1500,125"} {
		document := readDocument(t, "list.csv", append(offerfiletest.WriteCSV(newListTable(2)), row...))
		assertEqual(t, []string{"row 4 is skipped as a note or total: it has no offer code"}, document.Warnings)
	}
}

func TestDuplicateSailingKeepsTheBestRewardInAnyOrder(t *testing.T) {
	table := newListTable(2).WithColumn("Ship", "Ocean Star").WithColumn("Sail Date", "2026-07-13")
	for range 2 {
		slices.Reverse(table.Rows)
		document := readTable(t, table)
		assertEqual(t, readTable(t, newListTable(1)).Offers, document.Offers)
		assertEqual(t, []string{"offer 2607C05 lists Ocean Star on 2026-07-13 more than once; the best reward is kept"}, document.Warnings)
	}
}

func TestWarningCountIsBounded(t *testing.T) {
	var cabins []string
	for index := range 100 {
		cabins = append(cabins, fmt.Sprint("Loft ", index))
	}
	assertEqual(t, maxWarningCount+1, len(readTable(t, newListTable(100).WithColumn("Stateroom Type", cabins...)).Warnings))
}

func writeArchive(t *testing.T, name string, content []byte) []byte {
	t.Helper()
	var output bytes.Buffer
	archive := zip.NewWriter(&output)
	file, err := archive.Create(name)
	if err == nil {
		_, err = file.Write(content)
	}
	if err != nil || archive.Close() != nil {
		t.Fatalf("write archive: %v", err)
	}
	return output.Bytes()
}

func TestUnusableSpreadsheetIsRejectedWithItsCause(t *testing.T) {
	table := newListTable(3)
	list, workbook := offerfiletest.WriteCSV(table), offerfiletest.WriteXLSX(table)
	for name, testCase := range map[string]struct {
		data         []byte
		cause        Cause
		expectedText string
	}{
		"unrelated":          {[]byte("Name,Price\nTea,3\n"), CauseUnrelated, "not an offer file"},
		"header only":        {offerfiletest.WriteCSV(newListTable(0)), CauseEmpty, "no rows"},
		"missing column":     {offerfiletest.WriteCSV(table.WithoutColumn("Ship")), CauseMissingColumn, `no "Ship" column`},
		"duplicate column":   {offerfiletest.WriteCSV(table.WithHeader("Next Cruise OBC", "Ship")), CauseInvalidValue, `two columns named "Ship"`},
		"unterminated quote": {slices.Concat(list, []byte(`2607C05,"Ocean`)), CauseDamaged, "row 5"},
		"unquoted delimiter": {bytes.Replace(list, []byte(`"$1,500 FreePlay"`), []byte("$1,500 FreePlay"), 1), CauseInvalidValue, "row 2: the row has 10 cells"},
		"not UTF-8":          {bytes.Replace(list, []byte("Miami"), []byte("Col\xf3n"), 1), CauseInvalidValue, "UTF-8"},
		"too many rows":      {slices.Concat(list, bytes.Repeat([]byte("2607C05\n"), maxRowCount)), CauseLimitExceeded, "100000 rows"},
		"too many cells":     {bytes.Repeat([]byte(","), maxCellCount+1), CauseLimitExceeded, "cells"},
		"promotional tier":   {[]byte("Offer Code,Points\n26PAS603,400"), CauseInvalidValue, `row 2, column "Offer Code", value "26PAS603"`},
		"conflicting points": {[]byte("Offer Code,Points\n2607C01,400\n2607C01,500"), CauseInvalidValue, "also listed with 400"},
		"equal thresholds":   {[]byte("Offer Code,Points\n2607C01,400\n2607C02,400"), CauseInvalidValue, "both need 400"},
		"invalid XLSX cell":  {offerfiletest.WriteXLSX(table.WithCell(1, "Sail Date", "Soon")), CauseInvalidValue, `sheet "Sheet1", row 3, column "Sail Date"`},
		"truncated XLSX":     {workbook[:len(workbook)/2], CauseTruncated, "truncated"},
		"other archive":      {writeArchive(t, "notes.txt", nil), CauseUnsupportedFormat, "not an XLSX"},
		"oversized archive":  {writeArchive(t, "xl/workbook.xml", make([]byte, maxUnzippedBytes+1)), CauseLimitExceeded, "unzipped"},
		"oversized part":     {writeArchive(t, "xl/sharedStrings.xml", make([]byte, maxDecodedPartBytes+1)), CauseLimitExceeded, "sharedStrings"},
		"XLS":                {compoundFileSignature, CauseUnsupportedFormat, "XLS"},
		"encrypted XLSX":     {slices.Concat(compoundFileSignature, encryptedPackageName), CausePasswordProtected, "password"},
	} {
		t.Run(name, func(t *testing.T) {
			assertRejected(t, "file.csv", testCase.data, testCase.cause, testCase.expectedText)
		})
	}
}
