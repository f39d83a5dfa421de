package offerfile

import (
	"math"
	"regexp"
	"slices"

	"tierline.app/server/internal/offerfile/pdftext"
)

const (
	maxChartLabelCount = 500
	// maxLabelDistance is the vertical distance in ems from a code to its points.
	maxLabelDistance = 4
)

var (
	codeLabelPattern   = regexp.MustCompile(`(?i)^(?:offer(?: code)?:? )?(\d{4}[a-z][a-z0-9]{2,5})(?:[ :–—-]+(\d[\d,. ]*\+? ?(?:points|pts\.?)))?$`)
	pointsLabelPattern = regexp.MustCompile(`(?i)^\d[\d,. ]*\+? ?(points|pts\.?)?$`)
	chartHeader        = parseHeader([]string{"Offer Code", "Points"})
)

// chartLabels holds the text of a chart page that can belong to a tier.
type chartLabels struct {
	codes, points []fragment
	// combined holds the code and points of each label that has both.
	combined [][]string
}

// labelLayouts measure the distance from a code to points in each known
// arrangement: right, below, above and left. They return +Inf for another arrangement.
var labelLayouts = []func(code, points fragment) float64{
	measureDistanceRight,
	measureDistanceBelow,
	func(code, points fragment) float64 { return measureDistanceBelow(points, code) },
	func(code, points fragment) float64 { return measureDistanceRight(points, code) },
}

func measureDistanceRight(left, right fragment) float64 {
	if !left.isOnBaseline(right.y) || right.left < left.left {
		return math.Inf(1)
	}
	return right.left - left.left
}

func measureDistanceBelow(upper, lower fragment) float64 {
	distance := lower.y - upper.y
	if distance <= 0 || distance > maxLabelDistance*max(upper.fontSize, lower.fontSize) || upper.measureOverlap(lower.span) <= 0 {
		return math.Inf(1)
	}
	return distance
}

// readChartPage pairs each tier code on page with its points.
func readChartPage(page pdftext.Page, pageNumber int) ([]record, error) {
	at := location{page: pageNumber}
	labels := findChartLabels(page)
	if len(labels.codes)+len(labels.points)+len(labels.combined) > maxChartLabelCount || len(labels.combined) == 0 && (len(labels.codes) == 0 || len(labels.points) == 0) {
		return nil, nil
	}
	pointsIndexes := labels.pairLabels()
	rows := labels.combined
	for codeIndex, code := range labels.codes {
		if pointsIndexes[codeIndex] < 0 {
			return nil, at.locate(&RejectionError{Cause: CauseInvalidValue, Value: code.text, Detail: "the chart has no points next to this offer code"})
		}
		rows = append(rows, []string{code.text, labels.points[pointsIndexes[codeIndex]].text})
	}
	for pointsIndex, points := range labels.points {
		if !slices.Contains(pointsIndexes, pointsIndex) && pointsLabelPattern.FindStringSubmatch(points.text)[1] != "" {
			return nil, at.locate(&RejectionError{Cause: CauseInvalidValue, Value: points.text, Detail: "the chart has no offer code next to these points"})
		}
	}
	records := make([]record, len(rows))
	for index, cells := range rows {
		records[index] = newRecord(chartHeader, cells, at)
	}
	return records, nil
}

func findChartLabels(page pdftext.Page) chartLabels {
	var labels chartLabels
	fragments := slices.Concat(groupLines(page)...)
	// A bare number counts only if the page has its unit elsewhere, such as in a header.
	hasSeparateUnit := slices.ContainsFunc(fragments, func(part fragment) bool {
		match, isKnown := matchHeader(part.text)
		return isKnown && match.field == fieldPoints
	})
	for _, part := range fragments {
		codeMatch, pointsMatch := codeLabelPattern.FindStringSubmatch(part.text), pointsLabelPattern.FindStringSubmatch(part.text)
		switch {
		case pointsMatch != nil && (pointsMatch[1] != "" || hasSeparateUnit):
			labels.points = append(labels.points, part)
		case codeMatch != nil && codeMatch[2] != "":
			labels.combined = append(labels.combined, codeMatch[1:])
		case codeMatch != nil:
			part.text = codeMatch[1]
			labels.codes = append(labels.codes, part)
		}
	}
	return labels
}

// pairLabels returns each code's index in points, or -1, under the layout that pairs the most codes.
func (l chartLabels) pairLabels() []int {
	var best []int
	bestCount := -1
	for _, measureDistance := range labelLayouts {
		pointsIndexes, pairCount := slices.Repeat([]int{-1}, len(l.codes)), 0
		for codeIndex, code := range l.codes {
			nearest, nearestDistance := -1, math.Inf(1)
			for pointsIndex, points := range l.points {
				if distance := measureDistance(code, points); distance < nearestDistance {
					nearest, nearestDistance = pointsIndex, distance
				}
			}
			if nearest >= 0 && !slices.Contains(pointsIndexes, nearest) {
				pointsIndexes[codeIndex] = nearest
				pairCount++
			}
		}
		if pairCount > bestCount {
			best, bestCount = pointsIndexes, pairCount
		}
	}
	return best
}
