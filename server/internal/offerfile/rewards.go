package offerfile

import (
	"errors"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"tierline.app/server/internal/catalog"
)

const (
	maxBonusUSD = 1_000_000
	// anyCabinType is the cabin of a money-off reward whose cabin cell is blank.
	anyCabinType = "Any Cabin"
)

var cabinTypesBySpelling = map[string]string{
	"interior":         catalog.CabinInterior,
	"inside":           catalog.CabinInterior,
	"oceanview":        catalog.CabinOceanView,
	"outside":          catalog.CabinOceanView,
	"balcony":          catalog.CabinBalcony,
	"oceanviewbalcony": catalog.CabinBalcony,
	"veranda":          catalog.CabinBalcony,
	"verandah":         catalog.CabinBalcony,
	"juniorsuite":      catalog.CabinJuniorSuite,
	"jrsuite":          catalog.CabinJuniorSuite,
	"grandsuite":       catalog.CabinGrandSuite,
}

var guestCountWords = []string{"one", "two", "three", "four"}

var (
	guaranteePattern   = regexp.MustCompile(`(?i)[ (–—-]*\b(?:gty|guaranteed?)\b[ )–—-]*`)
	cabinSuffixPattern = regexp.MustCompile(`(?i) (?:stateroom|cabin|room)$`)

	// The first of a guest count and a discount in the text decides the offer type.
	offerTypePattern = regexp.MustCompile(`(?i)(?:\bfor |^)([1-9]|one|two|three|four)(?:$|[ +]|,\D)|\b(?:off|discount|discounted|reduced|save|savings?)\b`)

	amountPattern         = regexp.MustCompile(`(?i)\d(?:[\d,.'’]*\d)?(?: \d{3}\b)*(?:k\b| ?%)?`)
	bareAmountPattern     = regexp.MustCompile(`(?i)^(?:usd? ?)?\$? ?\d[\d,. '’]*(?:\$|usd)?$`)
	bonusSeparatorPattern = regexp.MustCompile(`(?i)[+;&|/]|, | and `)
	wordPattern           = regexp.MustCompile(`\pL{3}`)
	freePlayPattern       = regexp.MustCompile(`(?i)free[ -]?play|\bfp\b`)
	onboardCreditPattern  = regexp.MustCompile(`(?i)\bobc\b|on[ -]?board credit`)
)

var errInvalidBonus = errors.New(`expected one dollar amount for each bonus, such as "$100 FreePlay"`)

type cabin struct {
	// cabinType is empty for a blank cell.
	cabinType   string
	isGuarantee bool
}

func parseCabin(text string) (cabin, error) {
	name := strings.TrimSpace(guaranteePattern.ReplaceAllString(text, " "))
	parsed := cabin{cabinType: restoreTitleCase(name), isGuarantee: name != text}
	if standardType, isStandard := cabinTypesBySpelling[reduceToLetters(cabinSuffixPattern.ReplaceAllString(name, ""))]; isStandard {
		parsed.cabinType = standardType
	} else if isBlank(name) {
		parsed.cabinType = ""
	}
	return parsed, nil
}

type offerType struct {
	text              string
	coveredGuestCount int
}

// parseOfferType rejects unknown text, because a guess would misstate what the player pays.
func parseOfferType(text string) (offerType, error) {
	if text == "" {
		return offerType{}, errEmptyCell
	}
	match := offerTypePattern.FindStringSubmatch(text)
	if match == nil {
		return offerType{}, errors.New(`expected the covered guests or money off, such as "Cruise Fare For 2 Guests" or "$250 Off"`)
	}
	guestCount, err := strconv.Atoi(match[1])
	if err != nil {
		guestCount = slices.Index(guestCountWords, strings.ToLower(match[1])) + 1
	}
	return offerType{text: restoreTitleCase(text), coveredGuestCount: guestCount}, nil
}

type bonus struct {
	freePlayUSD, onboardCreditUSD int
	// otherText is a perk that is neither free play nor onboard credit.
	otherText string
}

// parseBonus reads a cell such as "$100 FreePlay + $50 OBC". An amount with no
// label is onboard credit in that field's column, and otherwise free play.
func parseBonus(text string, column field) (bonus, error) {
	var parsed bonus
	if isBlank(text) {
		return parsed, nil
	}
	for _, part := range bonusSeparatorPattern.Split(text, -1) {
		part = strings.TrimSpace(part)
		isBare := bareAmountPattern.MatchString(part)
		var totalUSD *int
		switch {
		case onboardCreditPattern.MatchString(part), isBare && column == fieldOnboardCredit:
			totalUSD = &parsed.onboardCreditUSD
		case freePlayPattern.MatchString(part), isBare:
			totalUSD = &parsed.freePlayUSD
		case amountPattern.MatchString(part) && !wordPattern.MatchString(part):
			return parsed, errInvalidBonus
		default:
			parsed.otherText = text
			continue
		}
		amounts := amountPattern.FindAllString(part, 2)
		if len(amounts) != 1 {
			return parsed, errInvalidBonus
		}
		amountUSD, err := parseWholeNumber(amounts[0], 0, maxBonusUSD)
		if err != nil {
			return parsed, err
		}
		*totalUSD += amountUSD
	}
	return parsed, nil
}
