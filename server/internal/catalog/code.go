// Package catalog defines the offer catalog's types and rules. It performs no I/O.
package catalog

import (
	"fmt"
	"regexp"
	"strings"
	"unicode"
)

const minCodeLength, maxCodeLength = 4, 10

var monthlyCodePattern = regexp.MustCompile(`^(\d\d)(0[1-9]|1[0-2])([A-Z])(\d\d[A-Z]?|VIP\d{0,2})?$`)

// OfferCode is a parsed code of one of three kinds: a chart's (2607C), a
// tier's (2607C02A) or a promotional offer's (26PAS603).
type OfferCode struct {
	// Code is the whole code in upper case.
	Code string
	// Month is YYYY-MM, or empty for a promotional code.
	Month string
	// Series is one letter, or empty for a promotional code.
	Series string
	// TierCode is empty for a chart's code and for a promotional code.
	TierCode string
}

// ParseOfferCode parses text, ignoring letter case and surrounding whitespace.
func ParseOfferCode(text string) (OfferCode, error) {
	code := strings.ToUpper(strings.TrimSpace(text))
	if !IsWellFormedCode(code) {
		return OfferCode{}, fmt.Errorf("offer code %q is not 4 to 10 letters and digits", text)
	}
	match := monthlyCodePattern.FindStringSubmatch(code)
	if match == nil {
		return OfferCode{Code: code}, nil
	}
	return OfferCode{Code: code, Month: "20" + match[1] + "-" + match[2], Series: match[3], TierCode: match[4]}, nil
}

// IsWellFormedCode reports whether text is 4 to 10 ASCII letters and digits.
func IsWellFormedCode(text string) bool {
	return minCodeLength <= len(text) && len(text) <= maxCodeLength && !strings.ContainsFunc(text, func(character rune) bool {
		return character > unicode.MaxASCII || !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
}

// IsPromotional reports whether the code belongs to no chart.
func (c OfferCode) IsPromotional() bool { return c.Month == "" }

// IsChart reports whether the code identifies a chart rather than an offer.
func (c OfferCode) IsChart() bool { return !c.IsPromotional() && c.TierCode == "" }

// ChartCode returns the code without its tier, or "" for a promotional code.
func (c OfferCode) ChartCode() string {
	if c.IsPromotional() {
		return ""
	}
	return strings.TrimSuffix(c.Code, c.TierCode)
}

// FormatChartCode returns the chart code for month (YYYY-MM) and series.
func FormatChartCode(month, series string) string {
	return month[2:4] + month[5:7] + strings.ToUpper(series)
}
