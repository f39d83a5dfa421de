package offerfile

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/png"
	"slices"
	"strings"
	"testing"

	"codeberg.org/go-pdf/fpdf"

	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/offerfile/offerfiletest"
)

var (
	chartTiers = []offerfiletest.Tier{{Code: "VIP2", MinPoints: 40000}, {Code: "02A", MinPoints: 9000}, {Code: "02", MinPoints: 15000}}

	expectedCharts = []catalog.Chart{{Code: "2607C", Month: "2026-07", Series: "C", Tiers: []catalog.Tier{
		{Code: "VIP2", OfferCode: "2607CVIP2", MinPoints: 40000, Rank: 3},
		{Code: "02", OfferCode: "2607C02", MinPoints: 15000, Rank: 2},
		{Code: "02A", OfferCode: "2607C02A", MinPoints: 9000, Rank: 1},
	}}}
)

func writeListPDF(table offerfiletest.Table) []byte {
	return offerfiletest.WriteListPDF(table, offerfiletest.ListLayout{})
}

// writeGridPDF draws each row of texts on one line.
func writeGridPDF(rows ...[]string) []byte {
	document := offerfiletest.NewPDF("P", "A4")
	for rowIndex, row := range rows {
		for columnIndex, text := range row {
			document.Text(float64(50+130*columnIndex), float64(50+20*rowIndex), text)
		}
	}
	return offerfiletest.EncodePDF(document)
}

func TestListPDFGivesTypedRows(t *testing.T) {
	expected := &Document{Format: FormatPDF, Offers: []Offer{{
		Code: catalog.OfferCode{Code: "2607C05", Month: "2026-07", Series: "C", TierCode: "05"},
		Rows: []Row{{
			Sailing: catalog.SailingVersion{
				SailingID: "ocean-star-2026-07-13", Ship: "Ocean Star", DeparturePort: "Miami, Florida",
				SailDate: "2026-07-13", Nights: 7, Itinerary: "Western Caribbean",
			},
			Reward: catalog.Reward{
				CabinType: "Balcony", CoveredGuestCount: 2, FreePlayUSD: 1500, OnboardCreditUSD: 100, OfferTypeText: "Cruise Fare For 2 Guests",
			},
		}},
	}}}
	assertEqual(t, expected, readDocument(t, "list.pdf", writeListPDF(newListTable(1))))
}

func TestListPDFLayoutDoesNotChangeRows(t *testing.T) {
	assertEveryLayoutMatchesCSV(t, newListTable(200).WithHeader("Stateroom Type", "Next Cruise Bonus Stateroom Type"))
}

func TestListPDFLayoutDoesNotChangeRowsWithAnEmptyColumn(t *testing.T) {
	assertEveryLayoutMatchesCSV(t, newListTable(30).WithColumn("Next Cruise Bonus", ""))
}

func assertEveryLayoutMatchesCSV(t *testing.T, table offerfiletest.Table) {
	t.Helper()
	expected := readTable(t, table).Offers
	alignments := []offerfiletest.Alignment{offerfiletest.AlignStart, offerfiletest.AlignCenter, offerfiletest.AlignEnd}
	for widthsName, widths := range map[string][]float64{
		"fitted":  nil,
		"uneven":  {34, 150, 72, 64, 190, 44, 78, 60, 40},
		"wrapped": {32, 34, 44, 40, 50, 36, 42, 36, 30},
	} {
		for _, horizontal := range alignments {
			for _, vertical := range alignments {
				for _, isVariant := range []bool{false, true} {
					layout := offerfiletest.ListLayout{
						ColumnWidths: widths, Horizontal: horizontal, Vertical: vertical,
						HasHeaderOnFirstPageOnly: isVariant, HasEmbeddedFont: isVariant,
					}
					t.Run(fmt.Sprint(widthsName, horizontal, vertical, isVariant), func(t *testing.T) {
						assertEqual(t, expected, readDocument(t, "list.pdf", offerfiletest.WriteListPDF(table, layout)).Offers)
					})
				}
			}
		}
	}
}

func TestListPDFColumnSetsMatchTheirCSV(t *testing.T) {
	table := newListTable(90)
	for name, variant := range map[string]offerfiletest.Table{
		"no bonus columns":       table.WithoutColumn("Next Cruise Bonus").WithoutColumn("Next Cruise OBC"),
		"empty bonus column":     table.WithColumn("Next Cruise Bonus", ""),
		"unknown column":         table.WithColumn("Notes", "Holiday", ""),
		"code in last column":    table.WithoutColumn("Offer Code").WithColumn("Code", "2607C05"),
		"two offers":             table.WithColumn("Offer Code", "2607C05", "26PAS603"),
		"long offer type header": table.WithHeader("Offer Type", "FARE FOR 1 OR 2, PAY TAXES OFFER TYPE"),
		"nights column":          table.WithHeader("Itinerary", "Destination").WithColumn("Destination", "Bermuda").WithColumn("Nights", "5"),
	} {
		t.Run(name, func(t *testing.T) {
			assertEqual(t, readTable(t, variant).Offers, readDocument(t, "list.pdf", writeListPDF(variant)).Offers)
		})
	}
}

func TestListPDFIgnoresCaptionsNextToRows(t *testing.T) {
	table := newListTable(2)
	withCaptions := table
	withCaptions.Rows = [][]string{table.Rows[0], {"", "", "", "", "AUGUST 2026", "", "", "", ""}, table.Rows[1], {"", "", "Page 1 of 1", "", "", "", "", "", ""}}
	assertEqual(t, readTable(t, table).Offers, readDocument(t, "list.pdf", writeListPDF(withCaptions)).Offers)
}

func TestListPDFReadsUnsettledDatesMonthFirst(t *testing.T) {
	document := readDocument(t, "list.pdf", writeListPDF(newListTable(1).WithColumn("Sail Date", "09-07-2025")))
	assertEqual(t, "2025-09-07", listSailings(document)[0].SailDate)
}

func TestListPDFWithUnreadableCellNamesItsLocation(t *testing.T) {
	for _, testCase := range []struct{ header, value, expected string }{
		{"Sail Date", "Soon", `page 1, row 3, column "Sail Date", value "Soon"`},
		{"Offer Code", "TBD", `page 1, row 3, column "Offer Code", value "TBD"`},
		{"Offer Code", "", `page 1, row 3, column "Offer Code": the cell is empty`},
		{"Ship", "", `page 1, row 3, column "Ship": the cell is empty`},
	} {
		assertRejected(t, "list.pdf", writeListPDF(newListTable(5).WithCell(2, testCase.header, testCase.value)), CauseInvalidValue, testCase.expected)
	}
}

func TestChartPDFRanksTiersByThreshold(t *testing.T) {
	for name, data := range map[string][]byte{
		"points below": offerfiletest.WriteChartPDF("2607C", chartTiers),
		"points above": writeGridPDF([]string{"40,000 Points", "9,000 Points"}, []string{"2607CVIP2", "2607C02A"}, []string{"15,000 Points"}, []string{"2607C02"}),
		"table":        writeGridPDF([]string{"Offer Code", "Points"}, []string{"2607CVIP2", "40,000"}, []string{"2607C02A", "9000"}, []string{"2607C02", "15,000"}),
		"points first": writeGridPDF([]string{"Points", "Offer Code"}, []string{"40,000", "2607CVIP2"}, []string{"9000", "2607C02A"}, []string{"15,000", "2607C02"}),
		"one label":    writeGridPDF([]string{"2607CVIP2 - 40,000 Points"}, []string{"2607C02A: 9,000 pts"}, []string{"2607C02 15000 POINTS"}),
	} {
		t.Run(name, func(t *testing.T) { assertEqual(t, expectedCharts, readDocument(t, "chart.pdf", data).Charts) })
	}
}

func TestUnusablePDFIsRejectedWithItsCause(t *testing.T) {
	list := writeListPDF(newListTable(100))
	damaged := slices.Clone(list)
	copy(damaged[bytes.Index(damaged, []byte("stream"))+200:], make([]byte, 50))
	writePDF := func(draw func(*fpdf.Fpdf)) []byte {
		document := offerfiletest.NewPDF("P", "A4")
		draw(document)
		return offerfiletest.EncodePDF(document)
	}
	drawImage := func(document *fpdf.Fpdf) {
		var encoded bytes.Buffer
		if err := png.Encode(&encoded, image.NewGray(image.Rect(0, 0, 8, 8))); err != nil {
			t.Fatal(err)
		}
		document.RegisterImageOptionsReader("scan", fpdf.ImageOptions{ImageType: "png"}, &encoded)
		document.Image("scan", 0, 0, 500, 500, false, "", 0, "")
	}
	for name, testCase := range map[string]struct {
		data         []byte
		cause        Cause
		expectedText string
	}{
		"no bytes":       {nil, CauseEmpty, "empty"},
		"blank page":     {writeGridPDF(), CauseEmpty, "no text"},
		"header only":    {writeListPDF(newListTable(0)), CauseEmpty, "no rows"},
		"HTML page":      {[]byte("<html>Not found</html>"), CauseUnsupportedFormat, "not a PDF"},
		"truncated":      {list[:len(list)/2], CauseTruncated, "truncated"},
		"damaged stream": {damaged, CauseDamaged, "page 1: the PDF is damaged"},
		"password":       {writePDF(func(document *fpdf.Fpdf) { document.SetProtection(0, "user", "owner") }), CausePasswordProtected, "password"},
		"scan":           {writePDF(drawImage), CauseScanned, "scan"},
		"scanned page": {writePDF(func(document *fpdf.Fpdf) {
			document.Text(50, 50, "Offers")
			document.AddPage()
			drawImage(document)
		}), CauseScanned, "page 2"},
		"unrelated":  {writeGridPDF([]string{"Invoice", "2026A17"}, []string{"Total", "40"}), CauseUnrelated, "not an offer file"},
		"over 20 MB": {slices.Concat(list, make([]byte, MaxFileBytes)), CauseLimitExceeded, "20 MB"},
		"501 pages": {writePDF(func(document *fpdf.Fpdf) {
			for range 500 {
				document.AddPage()
			}
		}), CauseLimitExceeded, "501 pages"},
		"page over 1 MB":      {writeGridPDF([]string{strings.Repeat("x", 1<<20)}), CauseLimitExceeded, "1 MB"},
		"missing column":      {writeListPDF(newListTable(3).WithoutColumn("Sail Date")), CauseMissingColumn, `"Sail Date"`},
		"code without points": {writeGridPDF([]string{"2607C01", "2607C02"}, []string{"900 Points"}), CauseInvalidValue, "2607C02"},
		"points without code": {writeGridPDF([]string{"2607C01"}, []string{"900 Points", "400 Points"}), CauseInvalidValue, "400 Points"},
	} {
		t.Run(name, func(t *testing.T) {
			assertRejected(t, "file.pdf", testCase.data, testCase.cause, testCase.expectedText)
		})
	}
}

func TestReadReturnsTheErrorOfACanceledContext(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	if _, err := Read(ctx, "list.pdf", writeListPDF(newListTable(1))); !errors.Is(err, context.Canceled) {
		t.Errorf("expected context.Canceled, actual %v", err)
	}
}
