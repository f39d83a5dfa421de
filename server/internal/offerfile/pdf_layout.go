package offerfile

import (
	"cmp"
	"math"
	"slices"

	"tierline.app/server/internal/offerfile/pdftext"
)

// Vertical distances between baselines, in ems.
const (
	baselineTolerance = 0.3
	maxLineSpacing    = 1.6
)

// span is a horizontal interval in points.
type span struct{ left, right float64 }

// measureOverlap returns the length that s shares with other, or minus the gap between them.
func (s span) measureOverlap(other span) float64 {
	return min(s.right, other.right) - max(s.left, other.left)
}

func (s span) extend(other span) span {
	return span{min(s.left, other.left), max(s.right, other.right)}
}

func (s span) getCenter() float64 { return (s.left + s.right) / 2 }

// fragment is a run with its index in the page's drawing order.
type fragment struct {
	span
	text         string
	y, fontSize  float64
	drawingIndex int
}

// line holds the fragments of one baseline, from left to right.
type line []fragment

func (l line) getY() float64 { return l[0].y }

func listFragments(page pdftext.Page) []fragment {
	fragments := make([]fragment, len(page.Runs))
	for index, run := range page.Runs {
		fragments[index] = fragment{span{run.Left, run.Right}, run.Text, run.Y, run.FontSize, index}
	}
	return fragments
}

// groupLines returns the page's lines from top to bottom.
func groupLines(page pdftext.Page) []line {
	fragments := listFragments(page)
	slices.SortFunc(fragments, func(a, b fragment) int { return cmp.Compare(a.y, b.y) })
	var lines []line
	for len(fragments) > 0 {
		length := 1
		for length < len(fragments) && fragments[length].isOnBaseline(fragments[0].y) {
			length++
		}
		current := fragments[:length:length]
		slices.SortFunc(current, func(a, b fragment) int { return cmp.Compare(a.left, b.left) })
		lines = append(lines, slices.CompactFunc(current, isOverprint))
		fragments = fragments[length:]
	}
	return lines
}

func (f fragment) isOnBaseline(y float64) bool {
	return math.Abs(f.y-y) <= baselineTolerance*f.fontSize
}

// isDirectlyBelow reports whether f could continue the text of upper on the next line.
func (f fragment) isDirectlyBelow(upper fragment) bool {
	distance := (f.y - upper.y) / f.fontSize
	return baselineTolerance < distance && distance <= maxLineSpacing && f.measureOverlap(upper.span) > 0
}

// isOverprint detects text that is drawn twice to simulate bold or a shadow.
func isOverprint(a, b fragment) bool {
	return a.text == b.text && math.Abs(a.left-b.left) <= baselineTolerance*a.fontSize
}

func joinText(first, second string) string {
	if first == "" {
		return second
	}
	return first + " " + second
}
