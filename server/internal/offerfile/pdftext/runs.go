package pdftext

import (
	"math"
	"unicode"
	"unicode/utf8"
)

// Distances between glyphs, in ems.
const (
	// minWordGap is the smallest gap that stands for a space in a file that draws no space glyphs.
	minWordGap = 0.17
	// maxRunGap is wider than a space and narrower than the padding of two table cells.
	maxRunGap = 0.36
	// maxBaselineShift keeps a superscript such as ® in its run.
	maxBaselineShift = 0.45
)

// runBytes is the size of a Run without its text.
const runBytes = 48

// direction is a writing direction as a coarsely rounded vector.
type direction struct{ x, y int8 }

// pendingRun is a Run whose text is still in the builder's buffer.
type pendingRun struct {
	Run
	textStart, textEnd int
	direction          direction
}

// runBuilder joins consecutive glyphs into runs.
type runBuilder struct {
	text []byte
	runs []pendingRun
	// isOpen is true while the last run can take more glyphs.
	isOpen bool
	// penX is the right edge of the last glyph, including a space.
	penX            float64
	hasPendingSpace bool
	// drawsSpaces is true once the page has drawn a space glyph.
	drawsSpaces bool
	// isRepositioned is true for the first glyph of a text operator.
	isRepositioned bool
	y, fontSize    float64
	direction      direction
}

// setBaseline applies to the glyphs that follow.
func (b *runBuilder) setBaseline(y, fontSize float64, textDirection direction) {
	if b.isOpen {
		last := &b.runs[len(b.runs)-1]
		b.isOpen = textDirection == last.direction && math.Abs(y-last.Y) <= maxBaselineShift*last.FontSize
	}
	b.y, b.fontSize, b.direction, b.isRepositioned = y, fontSize, textDirection, true
}

func (b *runBuilder) addGlyph(character rune, x, width float64) {
	gap := x - b.penX
	b.penX = x + width
	isWordGap := gap > minWordGap*b.fontSize
	// Where spaces are glyphs, a jump with no space leads to another cell, however close.
	isCellGap := isWordGap && b.isRepositioned && b.drawsSpaces && !b.hasPendingSpace
	b.isOpen, b.isRepositioned = b.isOpen && !isCellGap && math.Abs(gap) <= maxRunGap*b.fontSize, false
	if unicode.IsSpace(character) {
		b.hasPendingSpace, b.drawsSpaces = true, true
		return
	}
	if !b.isOpen {
		b.runs = append(b.runs, pendingRun{Run: Run{Left: x, Y: b.y, FontSize: b.fontSize}, textStart: len(b.text), direction: b.direction})
	} else if b.hasPendingSpace || isWordGap {
		b.text = append(b.text, ' ')
	}
	b.isOpen, b.hasPendingSpace = true, false
	b.text = utf8.AppendRune(b.text, character)
	last := &b.runs[len(b.runs)-1]
	last.Right, last.textEnd = b.penX, len(b.text)
}

// addLigatureText extends the text of the last glyph.
func (b *runBuilder) addLigatureText(text string) {
	if b.isOpen {
		b.text = append(b.text, text...)
		b.runs[len(b.runs)-1].textEnd = len(b.text)
	}
}

// takeRuns resets the builder and returns the runs in the page's most common
// direction, which drops diagonal watermarks and margin notes.
func (b *runBuilder) takeRuns() (runs []Run, retainedBytes int64) {
	counts := map[direction]int{}
	var mainDirection direction
	for _, run := range b.runs {
		if counts[run.direction]++; counts[run.direction] > counts[mainDirection] {
			mainDirection = run.direction
		}
	}
	text := string(b.text)
	runs = make([]Run, 0, counts[mainDirection])
	for _, run := range b.runs {
		if run.direction == mainDirection {
			run.Text = text[run.textStart:run.textEnd]
			runs = append(runs, run.Run)
		}
	}
	*b = runBuilder{text: b.text[:0], runs: b.runs[:0]}
	return runs, int64(len(text) + runBytes*len(runs))
}
