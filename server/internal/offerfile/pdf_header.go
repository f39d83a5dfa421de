package offerfile

import (
	"cmp"
	"slices"
)

const (
	// maxHeaderBaselines allows four wrapped lines beside vertically centered shorter headers.
	maxHeaderBaselines = 7
	maxPDFColumnCount  = 40
)

// findHeader looks for a header that includes lines[lineIndex], and returns it
// with the range of lines that it covers. Headers wrap, so each range of
// adjacent lines is tried: the most known columns win, then the most lines.
func findHeader(lines []line, lineIndex int) (table *pdfTable, start, end int) {
	bestCount := 0
	for first := lineIndex; first >= 0 && lineIndex-first < maxHeaderBaselines; first-- {
		for last := lineIndex; last < len(lines) && last-first < maxHeaderBaselines; last++ {
			candidate := buildTable(lines[first : last+1])
			if candidate == nil {
				break
			}
			count := candidate.header.knownCount
			if candidate.header.isList() && (count > bestCount || count == bestCount && last+1-first > end-start) {
				table, start, end, bestCount = candidate, first, last+1, count
			}
		}
	}
	return table, start, end
}

func isKnownHeader(candidate fragment) bool {
	_, isKnown := matchHeader(candidate.text)
	return isKnown
}

// buildTable stacks the fragments of lines into header cells. It returns nil
// if the lines are not adjacent or include a row.
func buildTable(lines []line) *pdfTable {
	var cells []fragment
	for index, current := range lines {
		if index > 0 && current.getY()-lines[index-1].getY() > maxLineSpacing*current[0].fontSize {
			return nil
		}
		for _, part := range current {
			cellIndex := slices.IndexFunc(cells, func(cell fragment) bool { return cell.measureOverlap(part.span) > 0 })
			switch {
			case looksLikeOfferCode(part.text), len(cells) > maxPDFColumnCount, len(current) > maxPDFColumnCount, len(part.text) > maxHeaderLength:
				return nil
			case cellIndex < 0:
				cells = append(cells, part)
			default:
				cells[cellIndex].text = joinText(cells[cellIndex].text, part.text)
				// The lowest line gives the extent, since a title above it can be wider than the column.
				cells[cellIndex].span = part.span
			}
		}
	}
	slices.SortFunc(cells, func(a, b fragment) int { return cmp.Compare(a.left, b.left) })
	texts, spans := make([]string, len(cells)), make([]span, len(cells))
	for index, cell := range cells {
		texts[index], spans[index] = cell.text, cell.span
	}
	return &pdfTable{header: parseHeader(texts), headerSpans: spans, columnSpans: slices.Clone(spans)}
}
