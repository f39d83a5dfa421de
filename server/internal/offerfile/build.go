package offerfile

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"maps"
	"regexp"
	"slices"

	"tierline.app/server/internal/catalog"
)

const maxPoints = 100_000_000

var pointsSuffixPattern = regexp.MustCompile(`(?i)\+? ?(?:points|pts\.?)?$`)

// content is the text that a format's reader found in a file.
type content struct {
	format       Format
	listRecords  []record
	chartRecords []record
	warnings     warningList
}

func (c *content) buildDocument(ctx context.Context) (*Document, error) {
	if len(c.listRecords) == 0 && len(c.chartRecords) == 0 {
		return nil, newRejection(CauseEmpty, "the file has a header but no rows")
	}
	charts, err := c.buildCharts()
	if err != nil {
		return nil, err
	}
	offers, err := c.buildOffers(ctx)
	if err != nil {
		return nil, err
	}
	return &Document{Format: c.format, Charts: charts, Offers: offers, Warnings: c.warnings.messages}, nil
}

// buildOffers keeps the best reward when an offer lists a sailing twice, since the player may book either.
func (c *content) buildOffers(ctx context.Context) ([]Offer, error) {
	sailDates, err := parseSailDates(c.listRecords, c.format)
	if err != nil {
		return nil, err
	}
	type rowKey struct{ offerCode, sailingID string }
	rowIndexes := make(map[rowKey]int, len(c.listRecords))
	offersByCode := map[string]Offer{}
	parser := newRowParser(&c.warnings)
	for index := range c.listRecords {
		if err := ctx.Err(); err != nil {
			return nil, err
		}
		code, row, err := parser.parseRow(&c.listRecords[index], sailDates[index])
		if err != nil {
			return nil, err
		}
		rows := offersByCode[code.Code].Rows
		key := rowKey{code.Code, row.Sailing.SailingID}
		if rowIndex, isDuplicate := rowIndexes[key]; isDuplicate {
			rows[rowIndex] = c.mergeDuplicateRows(code, rows[rowIndex], row)
			continue
		}
		rowIndexes[key] = len(rows)
		offersByCode[code.Code] = Offer{Code: code, Rows: append(rows, row)}
	}
	return slices.SortedFunc(maps.Values(offersByCode), func(a, b Offer) int { return cmp.Compare(a.Code.Code, b.Code.Code) }), nil
}

func (c *content) mergeDuplicateRows(code catalog.OfferCode, first, second Row) Row {
	resolution := "the best reward is kept"
	if first.Reward == second.Reward {
		resolution = "the first row is kept"
	}
	c.warnings.add("offer %s lists %s on %s more than once; %s", code.Code, first.Sailing.Ship, first.Sailing.SailDate, resolution)
	if catalog.CompareRewards(second.Reward, first.Reward) < 0 {
		return second
	}
	return first
}

func (c *content) buildCharts() (_ []catalog.Chart, err error) {
	codes := newCellParser(fieldOfferCode, parseTierOfferCode)
	thresholds := newCellParser(fieldPoints, parsePoints)
	pointsByCode := map[string]int{}
	chartsByCode := map[string]catalog.Chart{}
	for index := range c.chartRecords {
		source := &c.chartRecords[index]
		code, points := codes.parseCell(source, &err), thresholds.parseCell(source, &err)
		if err != nil {
			return nil, err
		}
		if earlierPoints, isDuplicate := pointsByCode[code.Code]; isDuplicate {
			if earlierPoints != points {
				return nil, source.rejectCell(fieldPoints, CauseInvalidValue, fmt.Sprintf("offer %s is also listed with %d points", code.Code, earlierPoints))
			}
			continue
		}
		pointsByCode[code.Code] = points
		tier := catalog.Tier{Code: code.TierCode, OfferCode: code.Code, MinPoints: points}
		tiers := chartsByCode[code.ChartCode()].Tiers
		chartsByCode[code.ChartCode()] = catalog.Chart{Code: code.ChartCode(), Month: code.Month, Series: code.Series, Tiers: append(tiers, tier)}
	}
	charts := slices.SortedFunc(maps.Values(chartsByCode), func(a, b catalog.Chart) int { return cmp.Compare(a.Code, b.Code) })
	for _, chart := range charts {
		catalog.RankTiers(chart.Tiers)
		for index, tier := range chart.Tiers[1:] {
			if higher := chart.Tiers[index]; higher.MinPoints == tier.MinPoints {
				return nil, newRejection(CauseInvalidValue, "offers %s and %s both need %d points, so their rank is ambiguous", higher.OfferCode, tier.OfferCode, tier.MinPoints)
			}
		}
	}
	return charts, nil
}

func parseTierOfferCode(text string) (catalog.OfferCode, error) {
	code, err := catalog.ParseOfferCode(text)
	if err != nil || code.TierCode == "" {
		return code, errors.New("expected a tier's offer code: year, month, series and tier, such as 2607C05")
	}
	return code, nil
}

func parsePoints(text string) (int, error) {
	return parseWholeNumber(pointsSuffixPattern.ReplaceAllString(text, ""), 1, maxPoints)
}
