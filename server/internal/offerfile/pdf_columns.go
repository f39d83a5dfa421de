package offerfile

import (
	"math"
	"slices"
)

// pdfTable is a list's header with the horizontal extent of each column.
type pdfTable struct {
	header      *header
	headerSpans []span
	// columnSpans start as headerSpans and grow to cover the cells seen so far.
	columnSpans []span
}

// learnColumnSpans widens the columns to the cells of a row's line, since cells
// need not be aligned like their headers.
func (t *pdfTable) learnColumnSpans(current line) {
	if len(current) < minRowCells {
		return
	}
	// On a line with few cells the match is uncertain, so only a cell under its header counts.
	columnIndexes := t.matchColumns(current)
	for index, part := range current {
		if columnIndexes != nil && len(current) >= len(requiredListFields) {
			t.columnSpans[columnIndexes[index]] = t.columnSpans[columnIndexes[index]].extend(part.span)
		} else if countOverlaps(t.headerSpans, part.span) == 1 {
			columnIndex := findNearestSpan(t.headerSpans, part.span)
			t.columnSpans[columnIndex] = t.columnSpans[columnIndex].extend(part.span)
		}
	}
}

// findColumns returns the column of each fragment of current.
func (t *pdfTable) findColumns(current line) []int {
	if columnIndexes := t.matchColumns(current); columnIndexes != nil {
		return columnIndexes
	}
	columnIndexes := make([]int, len(current))
	for index, part := range current {
		columnIndexes[index] = findNearestSpan(t.columnSpans, part.span)
	}
	return columnIndexes
}

// matchColumns gives each fragment a column of its own, in order, with the
// least total distance. It returns nil if that is impossible. Unlike the nearest
// column of each fragment, this is right for a short text at a wide column's edge.
func (t *pdfTable) matchColumns(current line) []int {
	// Fragment i takes column i+skip, where skip counts the empty columns before it.
	skipCount := len(t.columnSpans) - len(current) + 1
	if skipCount < 1 {
		return nil
	}
	// costs[i*skipCount+skip] is the least total distance of the fragments from i on.
	costs := make([]float64, (len(current)+1)*skipCount)
	for index, part := range slices.Backward(current) {
		for skip := range skipCount {
			cost := math.Inf(1)
			if t.canHold(index+skip, part) {
				cost = max(0, -t.columnSpans[index+skip].measureOverlap(part.span))
			}
			costs[index*skipCount+skip] = cost + slices.Min(costs[(index+1)*skipCount+skip:(index+2)*skipCount])
		}
	}
	columnIndexes := make([]int, len(current))
	skip := 0
	for index := range current {
		candidates := costs[index*skipCount+skip : (index+1)*skipCount]
		leastCost := slices.Min(candidates)
		if math.IsInf(leastCost, 1) || math.IsNaN(leastCost) {
			return nil
		}
		skip += slices.Index(candidates, leastCost)
		columnIndexes[index] = index + skip
	}
	return columnIndexes
}

// canHold reports whether part lies between the headers on either side of a column.
func (t *pdfTable) canHold(columnIndex int, part fragment) bool {
	center := part.getCenter()
	return (columnIndex == 0 || center > t.headerSpans[columnIndex-1].right) &&
		(columnIndex+1 == len(t.headerSpans) || center < t.headerSpans[columnIndex+1].left)
}

// spansSeveralColumns identifies a title or footer.
func (t *pdfTable) spansSeveralColumns(part fragment) bool {
	return countOverlaps(t.columnSpans, part.span) > 1
}

// findNearestSpan returns the index of the span that overlaps target the most, or else of the closest one.
func findNearestSpan(spans []span, target span) int {
	nearest, nearestOverlap := 0, math.Inf(-1)
	for index, candidate := range spans {
		if overlap := candidate.measureOverlap(target); overlap > nearestOverlap {
			nearest, nearestOverlap = index, overlap
		}
	}
	return nearest
}

func countOverlaps(spans []span, target span) int {
	count := 0
	for _, candidate := range spans {
		if candidate.measureOverlap(target) > 0 {
			count++
		}
	}
	return count
}
