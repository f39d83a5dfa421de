package offerfile

import (
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"
	"golang.org/x/text/unicode/norm"

	"tierline.app/server/internal/catalog"
)

const (
	maxNights         = 365
	maxShipSlugLength = 100
)

var errEmptyCell = errors.New("the cell is empty")

var (
	wholeNumberPattern   = regexp.MustCompile(`^(\d{1,3}(?:[,. '’]\d{3})+|\d+)(?:[.,]00?)?$`)
	nightsPrefixPattern  = regexp.MustCompile(`(?i)^(\d+)[ -]?(?:nights?|nts?|n)\b[ .:,-]*`)
	nightsSuffixPattern  = regexp.MustCompile(`(?i) ?(?:nights?|nts?|n)$`)
	guestsSuffixPattern  = regexp.MustCompile(`(?i) ?guests?$`)
	trademarkReplacer    = strings.NewReplacer("®", "", "™", "", "℠", "", "(R)", "", "(r)", "")
	shipParticleReplacer = strings.NewReplacer(" Of The ", " of the ", " Of the ", " of the ", " of The ", " of the ")
	// The source cuts an itinerary at 40 characters, which can fall inside "Cruise".
	cruiseSuffixPattern = regexp.MustCompile(`(?i) cru(?:i|is|ise)?$`)
)

// cleanText removes trademark signs and invisible characters, expands ligatures and collapses whitespace.
func cleanText(text string) string {
	text = strings.Map(func(character rune) rune {
		if !unicode.IsSpace(character) && unicode.In(character, unicode.Cc, unicode.Cf) {
			return -1
		}
		return character
	}, trademarkReplacer.Replace(text))
	return strings.Join(strings.Fields(norm.NFKC.String(text)), " ")
}

// restoreTitleCase converts text that is all upper or all lower case, and keeps mixed case.
func restoreTitleCase(text string) string {
	if text != strings.ToUpper(text) && text != strings.ToLower(text) {
		return text
	}
	return cases.Title(language.English).String(text)
}

func parseWholeNumber(text string, minimum, maximum int) (int, error) {
	if text == "" {
		return 0, errEmptyCell
	}
	if match := wholeNumberPattern.FindStringSubmatch(text); match != nil {
		number, err := strconv.Atoi(reduceToLetters(match[1]))
		if err == nil && minimum <= number && number <= maximum {
			return number, nil
		}
	}
	return 0, fmt.Errorf("expected a whole number from %d to %d", minimum, maximum)
}

func parseListOfferCode(text string) (catalog.OfferCode, error) {
	code, err := catalog.ParseOfferCode(text)
	switch {
	case text == "":
		return code, errEmptyCell
	case err != nil:
		return code, errors.New("expected an offer code of 4 to 10 letters and digits")
	case code.IsChart():
		return code, errors.New("expected an offer's code, but this is a chart's code with no tier")
	}
	return code, nil
}

type shipName struct{ name, slug string }

func parseShip(text string) (shipName, error) {
	if text == "" {
		return shipName{}, errEmptyCell
	}
	ship := shipName{name: shipParticleReplacer.Replace(restoreTitleCase(text)), slug: catalog.Slugify(text)}
	if ship.slug == "" || len(ship.slug) > maxShipSlugLength {
		return ship, fmt.Errorf("expected a ship name of 1 to %d Latin letters and digits", maxShipSlugLength)
	}
	return ship, nil
}

func parsePort(text string) (string, error) {
	if text == "" {
		return "", errEmptyCell
	}
	return restoreTitleCase(text), nil
}

type itinerary struct {
	name string
	// nights is 0 if the text has no nights prefix.
	nights int
}

func parseItinerary(text string) (parsed itinerary, err error) {
	if match := nightsPrefixPattern.FindStringSubmatch(text); match != nil {
		if parsed.nights, err = parseWholeNumber(match[1], 1, maxNights); err != nil {
			return parsed, fmt.Errorf("nights: %w", err)
		}
		text = text[len(match[0]):]
	}
	if parsed.name = restoreTitleCase(cruiseSuffixPattern.ReplaceAllString(text, "")); parsed.name == "" {
		return parsed, errors.New("expected an itinerary such as \"7 Night Western Caribbean\"")
	}
	return parsed, nil
}

// parseNights returns 0 for an empty cell.
func parseNights(text string) (int, error) {
	if isBlank(text) {
		return 0, nil
	}
	return parseWholeNumber(nightsSuffixPattern.ReplaceAllString(text, ""), 1, maxNights)
}

// parseMaxGuests returns 0 for an empty cell.
func parseMaxGuests(text string) (int, error) {
	if isBlank(text) {
		return 0, nil
	}
	return parseWholeNumber(guestsSuffixPattern.ReplaceAllString(text, ""), 1, catalog.MaxGuestLimit)
}

// isBlank reports whether an optional cell is empty or holds a placeholder such as "-" or "N/A".
func isBlank(text string) bool {
	letters := reduceToLetters(text)
	return letters == "" || letters == "na" || letters == "none" || letters == "null"
}
