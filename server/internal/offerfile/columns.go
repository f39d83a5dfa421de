package offerfile

import (
	"slices"
	"strings"
	"unicode"
)

// field is the meaning of a column. A column with no field is never read.
type field int

const (
	fieldOfferCode field = iota
	fieldShip
	fieldPort
	fieldSailDate
	fieldItinerary
	fieldCabin
	fieldOfferType
	fieldNights
	fieldMaxGuests
	fieldBonus
	fieldOnboardCredit
	fieldPoints
	fieldCount
)

// headerSpellings lists each field's headers. If a file has several, the earliest is read.
var headerSpellings = [fieldCount][]string{
	fieldOfferCode:     {"Offer Code", "Code"},
	fieldShip:          {"Ship", "Ship Name"},
	fieldPort:          {"Departure Port", "Departs", "Port"},
	fieldSailDate:      {"Sail Date", "Sailing Date", "Departure Date"},
	fieldItinerary:     {"Itinerary", "Destination"},
	fieldCabin:         {"Stateroom Type", "Next Cruise Bonus Stateroom Type", "Cabin Type", "Stateroom", "Cabin", "Category"},
	fieldOfferType:     {"Offer Type", "Guests"},
	fieldNights:        {"Nights"},
	fieldMaxGuests:     {"Max Guests", "Maximum Guests", "Max Occupancy"},
	fieldBonus:         {"Next Cruise Bonus", "Free Play", "Bonus", "Perks"},
	fieldOnboardCredit: {"Next Cruise OBC", "Onboard Credit", "OBC"},
	fieldPoints:        {"Points", "Min Points", "Minimum Points"},
}

var requiredListFields = []field{fieldOfferCode, fieldShip, fieldPort, fieldSailDate, fieldItinerary, fieldCabin, fieldOfferType}

const (
	// minListHeaderFields is the number of known headers that identifies a list's header row.
	minListHeaderFields = 3
	maxHeaderLength     = 300
)

type headerMatch struct {
	field field
	// precedence is lowest for the preferred spelling.
	precedence int
}

var headerMatches = indexHeaderSpellings()

func indexHeaderSpellings() map[string]headerMatch {
	matches := map[string]headerMatch{}
	for index, spellings := range headerSpellings {
		for precedence, spelling := range spellings {
			matches[reduceToLetters(spelling)] = headerMatch{field(index), precedence}
		}
	}
	return matches
}

// reduceToLetters returns the letters and digits of text in lower case.
func reduceToLetters(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, text)
}

func matchHeader(text string) (match headerMatch, isKnown bool) {
	if len(text) > maxHeaderLength {
		return headerMatch{}, false
	}
	key := reduceToLetters(text)
	if match, isKnown = headerMatches[key]; isKnown {
		return match, true
	}
	// Some lists print the fare's conditions inside this header.
	return headerMatch{fieldOfferType, len(headerSpellings[fieldOfferType])}, strings.HasSuffix(key, "offertype")
}

// header maps a table's columns to fields.
type header struct {
	// names holds each field's header as the file spells it, or "" if the field is absent.
	names         [fieldCount]string
	columnIndexes [fieldCount]int
	knownCount    int
	// duplicateName is a header that occurs twice, if any.
	duplicateName string
}

func parseHeader(cells []string) *header {
	parsed := &header{}
	var precedences [fieldCount]int
	for columnIndex, cell := range cells {
		match, isKnown := matchHeader(cell)
		switch {
		case !isKnown:
			continue
		case !parsed.hasField(match.field):
			parsed.knownCount++
		case match.precedence == precedences[match.field]:
			parsed.duplicateName = cleanText(cell)
			continue
		case match.precedence > precedences[match.field]:
			continue
		}
		parsed.names[match.field], parsed.columnIndexes[match.field] = cleanText(cell), columnIndex
		precedences[match.field] = match.precedence
	}
	return parsed
}

func (h *header) hasField(column field) bool { return h.names[column] != "" }

func (h *header) isChart() bool {
	return h.hasField(fieldOfferCode) && h.hasField(fieldPoints) && !h.hasField(fieldShip) && !h.hasField(fieldSailDate)
}

func (h *header) isList() bool { return !h.isChart() && h.knownCount >= minListHeaderFields }

// validate rejects a header that has a duplicate column or lacks a required one.
func (h *header) validate(at location) error {
	if h.duplicateName != "" {
		return at.locate(newRejection(CauseInvalidValue, "the header has two columns named %q", h.duplicateName))
	}
	if index := slices.IndexFunc(requiredListFields, func(column field) bool { return !h.hasField(column) }); h.isList() && index >= 0 {
		spellings := headerSpellings[requiredListFields[index]]
		return at.locate(newRejection(CauseMissingColumn, "the header has no %q column (or %s)", spellings[0], strings.Join(spellings[1:], ", ")))
	}
	return nil
}
