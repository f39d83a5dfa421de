package offerfile

import (
	"cmp"
	"math"
	"regexp"
	"slices"
)

// cellFragment is a fragment with its position in the table.
type cellFragment struct {
	fragment
	columnIndex int
	// rowIndex is unassignedRow unless the fragment is on a row's main line.
	rowIndex int
}

const unassignedRow = -1

// captionPattern matches a page number or month heading, which can be as close to a row as wrapped text.
var captionPattern = regexp.MustCompile(`(?i)^(?:page \d+(?: of \d+)?|[a-z]+ 20\d\d)$`)

// assembleRows returns the cell text of each row in lines. A row has one main
// line, which holds its code or date; other lines hold wrapped text, or titles
// and footers.
func (t *pdfTable) assembleRows(lines []line) [][]string {
	fragmentCount := 0
	for _, current := range lines {
		fragmentCount += len(current)
		// A footer can have several fragments too, but no offer code.
		if slices.ContainsFunc(current, isOfferCode) {
			t.learnColumnSpans(current)
		}
	}
	var baselines []float64
	parts := make([]cellFragment, 0, fragmentCount)
	for _, current := range lines {
		start := len(parts)
		for index, columnIndex := range t.findColumns(current) {
			parts = append(parts, cellFragment{current[index], columnIndex, unassignedRow})
		}
		if t.isMainLine(parts[start:]) {
			for index := start; index < len(parts); index++ {
				parts[index].rowIndex = len(baselines)
			}
			baselines = append(baselines, current.getY())
		}
	}
	if len(baselines) == 0 {
		return nil
	}
	t.assignWrappedText(parts, baselines)

	rows := slices.Collect(slices.Chunk(make([]string, len(baselines)*len(t.columnSpans)), len(t.columnSpans)))
	for _, part := range parts {
		// Text past the limit is dropped, since the cell is rejected for its length anyway.
		if part.rowIndex != unassignedRow && len(rows[part.rowIndex][part.columnIndex]) <= maxCellBytes {
			rows[part.rowIndex][part.columnIndex] = joinText(rows[part.rowIndex][part.columnIndex], part.text)
		}
	}
	return rows
}

// isMainLine needs only one of code and date, so that a row with an invalid
// value in the other is rejected rather than skipped.
func (t *pdfTable) isMainLine(parts []cellFragment) bool {
	return slices.ContainsFunc(parts, func(part cellFragment) bool {
		switch part.columnIndex {
		case t.header.columnIndexes[fieldOfferCode]:
			return looksLikeOfferCode(part.text) || len(parts) >= len(requiredListFields)
		case t.header.columnIndexes[fieldSailDate]:
			return len(parts) >= minRowCells && isDate(part.text)
		default:
			return false
		}
	})
}

// assignWrappedText sets the row of each fragment that continues a cell. By
// position alone, a line between two rows could end the upper cell or start the
// lower one, so it relies on a cell's lines being drawn consecutively.
func (t *pdfTable) assignWrappedText(parts []cellFragment, baselines []float64) {
	drawn := make([]*cellFragment, len(parts))
	for index := range parts {
		drawn[index] = &parts[index]
	}
	slices.SortFunc(drawn, func(a, b *cellFragment) int { return cmp.Compare(a.drawingIndex, b.drawingIndex) })
	for len(drawn) > 0 {
		length := 1
		for length < len(drawn) && drawn[length].columnIndex == drawn[0].columnIndex && drawn[length].isDirectlyBelow(drawn[length-1].fragment) {
			length++
		}
		t.assignBlock(drawn[:length], baselines)
		drawn = drawn[length:]
	}
}

// assignBlock assigns vertically adjacent fragments of one column.
func (t *pdfTable) assignBlock(block []*cellFragment, baselines []float64) {
	if len(block) == 1 && block[0].rowIndex != unassignedRow {
		return
	}
	tolerance := baselineTolerance * block[0].fontSize
	firstRow, _ := slices.BinarySearch(baselines, block[0].y-tolerance)
	endRow, _ := slices.BinarySearch(baselines, block[len(block)-1].y+tolerance)
	for _, part := range block {
		switch {
		case part.rowIndex != unassignedRow, t.spansSeveralColumns(part.fragment):
		case endRow-firstRow == 1:
			part.rowIndex = firstRow
		case !captionPattern.MatchString(part.text):
			part.rowIndex = findAdjacentRow(part.fragment, baselines)
		}
	}
}

// findAdjacentRow returns the nearest row within one line of part, preferring the upper of two.
func findAdjacentRow(part fragment, baselines []float64) int {
	nearest, _ := slices.BinarySearch(baselines, part.y)
	if nearest == len(baselines) || nearest > 0 && part.y-baselines[nearest-1] <= baselines[nearest]-part.y+baselineTolerance*part.fontSize {
		nearest--
	}
	if math.Abs(part.y-baselines[nearest]) > maxLineSpacing*part.fontSize {
		return unassignedRow
	}
	return nearest
}
