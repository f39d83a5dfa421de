package offerfile

import (
	"cmp"
	"errors"
	"fmt"
	"strings"
	"unicode/utf8"

	"tierline.app/server/internal/catalog"
)

const (
	maxCellLength = 200
	maxCellBytes  = maxCellLength * utf8.UTFMax
)

var errUndecodableText = errors.New("the text has a character that cannot be decoded; a CSV file must be saved as UTF-8")

// cellParser parses one column, once for each distinct text. A list repeats
// few values, so this avoids most of the parsing and shares the strings.
type cellParser[T any] struct {
	column field
	parse  func(cleanedText string) (T, error)
	values map[string]T
}

func newCellParser[T any](column field, parse func(string) (T, error)) cellParser[T] {
	return cellParser[T]{column, parse, map[string]T{}}
}

// parseCell stores a failure in *firstError unless that already holds one.
func (p cellParser[T]) parseCell(source *record, firstError *error) T {
	text := source.cells[p.column]
	value, isCached := p.values[text]
	if isCached || *firstError != nil {
		return value
	}
	var err error
	switch {
	case utf8.RuneCountInString(text) > maxCellLength:
		err = fmt.Errorf("the cell is longer than %d characters", maxCellLength)
	case strings.ContainsRune(text, utf8.RuneError):
		err = errUndecodableText
	default:
		// The clone keeps the result from retaining the text of a whole page or CSV line.
		value, err = p.parse(cleanText(strings.Clone(text)))
	}
	if err != nil {
		*firstError = source.rejectCell(p.column, CauseInvalidValue, err.Error())
		return value
	}
	p.values[text] = value
	return value
}

// rowParser converts a list's records to rows.
type rowParser struct {
	warnings       *warningList
	codes          cellParser[catalog.OfferCode]
	ships          cellParser[shipName]
	ports          cellParser[string]
	itineraries    cellParser[itinerary]
	nights         cellParser[int]
	maxGuests      cellParser[int]
	cabins         cellParser[cabin]
	offerTypes     cellParser[offerType]
	bonuses        cellParser[bonus]
	onboardCredits cellParser[bonus]
}

func newRowParser(warnings *warningList) *rowParser {
	newBonusParser := func(column field) cellParser[bonus] {
		return newCellParser(column, func(text string) (bonus, error) { return parseBonus(text, column) })
	}
	return &rowParser{
		warnings:       warnings,
		codes:          newCellParser(fieldOfferCode, parseListOfferCode),
		ships:          newCellParser(fieldShip, parseShip),
		ports:          newCellParser(fieldPort, parsePort),
		itineraries:    newCellParser(fieldItinerary, parseItinerary),
		nights:         newCellParser(fieldNights, parseNights),
		maxGuests:      newCellParser(fieldMaxGuests, parseMaxGuests),
		cabins:         newCellParser(fieldCabin, parseCabin),
		offerTypes:     newCellParser(fieldOfferType, parseOfferType),
		bonuses:        newBonusParser(fieldBonus),
		onboardCredits: newBonusParser(fieldOnboardCredit),
	}
}

// parseSailDates returns each record's date as YYYY-MM-DD.
func parseSailDates(records []record, format Format) (_ []string, err error) {
	parser := newCellParser(fieldSailDate, parseSailDate)
	readings := make([]sailDate, len(records))
	for index := range records {
		if readings[index] = parser.parseCell(&records[index], &err); err != nil {
			return nil, err
		}
	}
	isDayFirst, err := detectDayFirst(records, readings, format)
	if err != nil {
		return nil, err
	}
	dates := make([]string, len(records))
	for index, reading := range readings {
		if dates[index] = reading.monthFirst; isDayFirst {
			dates[index] = reading.dayFirst
		}
	}
	return dates, nil
}

func (p *rowParser) parseRow(source *record, sailDate string) (code catalog.OfferCode, row Row, err error) {
	if code = p.codes.parseCell(source, &err); err != nil {
		return code, row, err
	}
	if row.Sailing, err = p.parseSailing(source, sailDate); err != nil {
		return code, row, err
	}
	row.Reward, err = p.parseReward(source)
	return code, row, err
}

func (p *rowParser) parseSailing(source *record, sailDate string) (sailing catalog.SailingVersion, err error) {
	ship := p.ships.parseCell(source, &err)
	port := p.ports.parseCell(source, &err)
	route := p.itineraries.parseCell(source, &err)
	nights := p.nights.parseCell(source, &err)
	maxGuests := p.maxGuests.parseCell(source, &err)
	switch {
	case err != nil:
		return sailing, err
	case nights == 0 && route.nights == 0:
		return sailing, source.rejectCell(fieldItinerary, CauseInvalidValue, `the row has no length: expected a prefix such as "7 Night" or a value in a "Nights" column`)
	case nights != 0 && route.nights != 0 && nights != route.nights:
		return sailing, source.rejectCell(fieldNights, CauseInvalidValue, fmt.Sprintf("the itinerary states %d nights", route.nights))
	}
	return catalog.SailingVersion{
		SailingID:     catalog.FormatSailingID(ship.slug, sailDate),
		Ship:          ship.name,
		DeparturePort: port,
		SailDate:      sailDate,
		Nights:        cmp.Or(nights, route.nights),
		Itinerary:     route.name,
		MaxGuests:     maxGuests,
	}, nil
}

func (p *rowParser) parseReward(source *record) (reward catalog.Reward, err error) {
	stateroom := p.cabins.parseCell(source, &err)
	fare := p.offerTypes.parseCell(source, &err)
	perks := p.bonuses.parseCell(source, &err)
	credit := p.onboardCredits.parseCell(source, &err)
	switch {
	case err != nil:
		return reward, err
	case stateroom.cabinType == "" && fare.coveredGuestCount > 0:
		return reward, source.rejectCell(fieldCabin, CauseInvalidValue, "expected a cabin type")
	case stateroom.cabinType != "" && catalog.RankCabinType(stateroom.cabinType) == 0:
		p.warnings.add("unknown cabin type %q is kept as written", stateroom.cabinType)
	}
	if otherText := cmp.Or(perks.otherText, credit.otherText); otherText != "" {
		p.warnings.add("bonus %q has a perk that is neither free play nor onboard credit, which is not stored", otherText)
	}
	return catalog.Reward{
		CabinType:         cmp.Or(stateroom.cabinType, anyCabinType),
		IsGuaranteeCabin:  stateroom.isGuarantee,
		CoveredGuestCount: fare.coveredGuestCount,
		FreePlayUSD:       cmp.Or(perks.freePlayUSD, credit.freePlayUSD),
		OnboardCreditUSD:  cmp.Or(credit.onboardCreditUSD, perks.onboardCreditUSD),
		OfferTypeText:     fare.text,
	}, nil
}
