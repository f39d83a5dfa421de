package offerfile

import (
	"errors"
	"regexp"
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"tierline.app/server/internal/offerfile/offerfiletest"
)

var sailingIDPattern = regexp.MustCompile(`^[a-z0-9-]{1,120}$`)

// assertRejectedOrValid checks what the database and the API schema rely on.
func assertRejectedOrValid(t *testing.T, name string, data []byte) {
	t.Helper()
	document, err := Read(t.Context(), name, data)
	if err != nil {
		if _, isRejection := errors.AsType[*RejectionError](err); !isRejection || !isStorable(err.Error()) {
			t.Fatalf("invalid error %q", err)
		}
		return
	}
	if len(document.Charts)+len(document.Offers) == 0 {
		t.Fatal("the document is empty")
	}
	for _, offer := range document.Offers {
		for _, row := range offer.Rows {
			_, dateErr := time.Parse(time.DateOnly, row.Sailing.SailDate)
			text := row.Sailing.Ship + row.Sailing.DeparturePort + row.Sailing.Itinerary + row.Reward.CabinType + row.Reward.OfferTypeText
			if dateErr != nil || row.Sailing.Nights < 1 || !sailingIDPattern.MatchString(row.Sailing.SailingID) || !isStorable(text) {
				t.Fatalf("invalid row %+v", row)
			}
		}
	}
}

func isStorable(text string) bool { return utf8.ValidString(text) && !strings.ContainsRune(text, 0) }

func FuzzReadPDF(f *testing.F) {
	f.Add(writeListPDF(newListTable(3)))
	f.Add(offerfiletest.WriteChartPDF("2607C", chartTiers))
	f.Fuzz(func(t *testing.T, data []byte) { assertRejectedOrValid(t, "file.pdf", data) })
}

// FuzzReadPDFLayout reaches the table layout, which compression hides from FuzzReadPDF.
func FuzzReadPDFLayout(f *testing.F) {
	f.Add("BT 30 500 Td [(Code)-2000(Ship)-2000(Port)-2000(Sail Date)-2000(Itinerary)-2000(Cabin)-2000(Guests)] TJ 0 -14 Td " +
		"[(26A1)-2000(Lark)-2000(Bay)-2000(2026-07-13)-2000(3n Cabo)-2000(Inside)-2000(2)] TJ 0 -14 Td (x) Tj ET")
	f.Add("BT 30 500 Td (2607C01) Tj 0 -14 Td (400 Points) Tj ET")
	f.Fuzz(func(t *testing.T, operators string) {
		document := offerfiletest.NewPDF("L", "Letter")
		document.RawWriteStr(operators)
		assertRejectedOrValid(t, "file.pdf", offerfiletest.EncodePDF(document))
	})
}

func FuzzReadCSV(f *testing.F) {
	f.Add(offerfiletest.WriteCSV(newListTable(3).WithColumn("Nights", "7", "4", "10").WithCell(0, "Sail Date", "07/23/26")))
	f.Add(offerfiletest.WriteCSV(offerfiletest.NewChartTable("2607C", chartTiers)))
	f.Fuzz(func(t *testing.T, data []byte) { assertRejectedOrValid(t, "file.csv", data) })
}

func FuzzReadXLSX(f *testing.F) {
	f.Add(offerfiletest.WriteXLSX(newListTable(3), offerfiletest.NewChartTable("2607C", chartTiers)))
	f.Fuzz(func(t *testing.T, data []byte) { assertRejectedOrValid(t, "file.xlsx", data) })
}
