package offerfiletest

import (
	"bytes"
	"time"

	"codeberg.org/go-pdf/fpdf"
)

const fontFamily = "Helvetica"

// WriteChartPDF returns a chart in the real layout: a two-column grid in which
// each offer code stands above its points.
func WriteChartPDF(chartCode string, tiers []Tier) []byte {
	const margin, gap, cardWidth, cardHeight, firstCardY = 54.0, 20.0, 234.0, 68.0, 170.0
	document := NewPDF("P", "A4")
	writeCentered := func(x, y, width, fontSize float64, style, text string) {
		document.SetFont(fontFamily, style, fontSize)
		document.SetXY(x, y)
		document.CellFormat(width, fontSize, text, "", 0, "C", false, 0, "")
	}
	document.SetTextColor(20, 40, 80)
	writeCentered(margin, 70, 2*cardWidth+gap, 28, "B", "Reward Certificates")
	writeCentered(margin, 115, 2*cardWidth+gap, 13, "", "Fictional sample. Each offer code has its own list of sailings.")
	document.SetFillColor(20, 40, 80)
	document.SetTextColor(255, 255, 255)
	for index, tier := range tiers {
		x := margin + float64(index%2)*(cardWidth+gap)
		y := firstCardY + float64(index/2)*(cardHeight+gap)
		if index == len(tiers)-1 && index%2 == 0 {
			x += (cardWidth + gap) / 2
		}
		document.RoundedRect(x, y, cardWidth, cardHeight, 6, "1234", "F")
		writeCentered(x, y+11, cardWidth, 26, "B", chartCode+tier.Code)
		writeCentered(x, y+42, cardWidth, 15, "", formatThousands(tier.MinPoints)+" Points")
	}
	return EncodePDF(document)
}

// NewPDF returns a document with one empty page, a font, and points as its
// unit. orientation and pageSize take fpdf's values.
func NewPDF(orientation, pageSize string) *fpdf.Fpdf {
	document := fpdf.New(orientation, "pt", pageSize, "")
	// Fixed dates and a sorted catalog make the output reproducible.
	creationDate := time.Date(2026, time.January, 1, 0, 0, 0, 0, time.UTC)
	document.SetCreationDate(creationDate)
	document.SetModificationDate(creationDate)
	document.SetCatalogSort(true)
	document.SetAutoPageBreak(false, 0)
	document.SetFont(fontFamily, "", 12)
	document.AddPage()
	return document
}

// EncodePDF closes document and returns its bytes.
func EncodePDF(document *fpdf.Fpdf) []byte {
	var output bytes.Buffer
	panicOnError(document.Output(&output))
	return output.Bytes()
}
