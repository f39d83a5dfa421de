package offerfiletest

import (
	"cmp"
	"strings"

	"codeberg.org/go-pdf/fpdf"
	"golang.org/x/image/font/gofont/goregular"
)

// Alignment positions text in a cell along one axis, as a fraction of the free space.
type Alignment float64

// The alignments. The real lists center their cells.
const (
	AlignStart  Alignment = -0.5
	AlignCenter Alignment = 0
	AlignEnd    Alignment = 0.5
)

func (a Alignment) computeOffset(freeSpace float64) float64 { return freeSpace * (0.5 + float64(a)) }

// ListLayout varies a list's layout. The zero value is the layout of the real lists.
type ListLayout struct {
	// ColumnWidths are in points; longer text wraps. By default each column fits its text.
	ColumnWidths []float64
	// Horizontal applies to the rows. Headers are always centered.
	Horizontal Alignment
	Vertical   Alignment
	// HasHeaderOnFirstPageOnly omits the header from later pages.
	HasHeaderOnFirstPageOnly bool
	// HasEmbeddedFont writes two-byte glyph codes in a TrueType font instead of Helvetica.
	HasEmbeddedFont bool
	// FontSize is 6 by default.
	FontSize float64
}

const (
	pageWidth, pageHeight = 792.0, 612.0
	pageMargin            = 30.0
	footerHeight          = 40.0
	cellPadding           = 2.0
)

type listWriter struct {
	document   *fpdf.Fpdf
	layout     ListLayout
	encodeText func(string) string
	lineHeight float64
	y          float64
}

// WriteListPDF returns table as an offer list with a contact block, a title and page footers.
func WriteListPDF(table Table, layout ListLayout) []byte {
	layout.FontSize = cmp.Or(layout.FontSize, 6)
	document := NewPDF("L", "Letter")
	writer := &listWriter{document: document, layout: layout, lineHeight: 1.2 * layout.FontSize, y: pageMargin}
	writer.encodeText = document.UnicodeTranslatorFromDescriptor("")
	if layout.HasEmbeddedFont {
		document.AddUTF8FontFromBytes("Go", "", goregular.TTF)
		document.SetFont("Go", "", layout.FontSize)
		writer.encodeText = func(text string) string { return text }
	}
	document.SetFontSize(layout.FontSize)
	document.SetDrawColor(200, 200, 200)
	document.SetFillColor(220, 230, 244)
	if layout.ColumnWidths == nil {
		writer.layout.ColumnWidths = writer.fitColumns(table)
	}

	writer.writePreamble()
	writer.writeHeader(table.Header)
	for _, row := range table.Rows {
		cells, rowHeight := writer.wrapRow(row)
		if writer.y+rowHeight > pageHeight-pageMargin-footerHeight {
			writer.writeFooter()
			document.AddPage()
			writer.y = pageMargin
			if !layout.HasHeaderOnFirstPageOnly {
				writer.writeHeader(table.Header)
			}
		}
		writer.writeRow(cells, rowHeight, layout.Horizontal)
	}
	writer.writeFooter()
	return EncodePDF(document)
}

func (w *listWriter) measureText(text string) float64 {
	return w.document.GetStringWidth(w.encodeText(text))
}

// fitColumns gives each column its widest text plus an equal share of the remaining width.
func (w *listWriter) fitColumns(table Table) []float64 {
	widths := make([]float64, len(table.Header))
	freeWidth := pageWidth - 2*pageMargin
	for columnIndex, header := range table.Header {
		widths[columnIndex] = w.measureText(header)
		for _, row := range table.Rows {
			widths[columnIndex] = max(widths[columnIndex], w.measureText(row[columnIndex]))
		}
		freeWidth -= widths[columnIndex]
	}
	for columnIndex := range widths {
		widths[columnIndex] += freeWidth / float64(len(widths))
	}
	return widths
}

func (w *listWriter) wrapRow(row []string) (cells [][]string, rowHeight float64) {
	lineCount := 1
	for columnIndex, text := range row {
		lines := w.wrapText(text, w.layout.ColumnWidths[columnIndex]-2*cellPadding)
		cells = append(cells, lines)
		lineCount = max(lineCount, len(lines))
	}
	return cells, float64(lineCount) * w.lineHeight
}

func (w *listWriter) wrapText(text string, width float64) []string {
	if text != "" && w.measureText(text) <= width {
		return []string{text}
	}
	var lines []string
	for word := range strings.FieldsSeq(text) {
		if last := len(lines) - 1; last >= 0 && w.measureText(lines[last]+" "+word) <= width {
			lines[last] += " " + word
		} else {
			lines = append(lines, word)
		}
	}
	return lines
}

func (w *listWriter) writeHeader(header []string) {
	cells, rowHeight := w.wrapRow(header)
	w.document.Rect(pageMargin, w.y, pageWidth-2*pageMargin, rowHeight, "F")
	w.writeRow(cells, rowHeight, AlignCenter)
}

func (w *listWriter) writeRow(cells [][]string, rowHeight float64, horizontal Alignment) {
	x := pageMargin
	for columnIndex, lines := range cells {
		width := w.layout.ColumnWidths[columnIndex]
		y := w.y + w.layout.Vertical.computeOffset(rowHeight-float64(len(lines))*w.lineHeight)
		for _, line := range lines {
			w.writeText(x+cellPadding+horizontal.computeOffset(width-2*cellPadding-w.measureText(line)), y, line)
			y += w.lineHeight
		}
		x += width
	}
	w.y += rowHeight
	w.document.Line(pageMargin, w.y, pageWidth-pageMargin, w.y)
}

func (w *listWriter) writePreamble() {
	for _, line := range [][]string{
		{"Fictional sample. Contact your reservation center:"},
		{"US & Canada", "United Kingdom", "Australia"},
		{"Toll Free Number: 1 800 555 0142", "Local Number: 020 7946 0555", "Local Number: 02 5550 0142"},
	} {
		for index, text := range line {
			w.writeText(pageMargin+200*float64(index), w.y, text)
		}
		w.y += w.lineHeight
	}
	w.y += 2 * w.lineHeight
	w.writeBanner(w.y, "GUESTS PAY TAXES AND FEES ON EVERY SAILING IN THIS LIST")
	w.y += w.lineHeight
}

func (w *listWriter) writeFooter() {
	w.writeBanner(pageHeight-pageMargin-footerHeight/2, "TAXES AND FEES RANGE FROM $40.00 TO $350.00 AND ARE CONFIRMED WHEN YOU BOOK")
}

func (w *listWriter) writeBanner(y float64, text string) {
	w.writeText((pageWidth-w.measureText(text))/2, y, text)
}

// writeText draws one line whose top edge is at y.
func (w *listWriter) writeText(x, y float64, text string) {
	w.document.Text(x, y+0.95*w.layout.FontSize, w.encodeText(text))
}
