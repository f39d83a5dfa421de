package offerfile

import (
	"errors"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"
)

var errInvalidDate = errors.New("expected a date such as 2026-07-13 or July 13, 2026")

var (
	timeOfDayPattern = regexp.MustCompile(`[t ,]+\d\d?:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m|z|[+-]\d\d:?\d\d)?$`)
	// ignoredWordPattern matches a weekday, an ordinal's suffix and "of".
	ignoredWordPattern = regexp.MustCompile(`^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|st|nd|rd|th|of)$`)
	datePartPattern    = regexp.MustCompile(`\d+|[a-z]+`)
)

// sailDate holds the YYYY-MM-DD readings of a date's text under both orders of
// day and month. A reading is empty if that order gives no valid date.
type sailDate struct {
	monthFirst, dayFirst string
}

func parseSailDate(text string) (sailDate, error) {
	if text == "" {
		return sailDate{}, errEmptyCell
	}
	parts := splitDate(text)
	if len(parts) != 3 {
		return sailDate{}, errInvalidDate
	}
	var date string
	switch {
	case len(parts[0]) == 4 && isDigits(parts[0]):
		date = formatDate(parts[0], parts[1], parts[2])
	case !isDigits(parts[0]):
		date = formatDate(parts[2], parts[0], parts[1])
	case !isDigits(parts[1]):
		date = formatDate(parts[2], parts[1], parts[0])
	default:
		return newSailDate(formatDate(parts[2], parts[0], parts[1]), formatDate(parts[2], parts[1], parts[0]))
	}
	return newSailDate(date, date)
}

func newSailDate(monthFirst, dayFirst string) (sailDate, error) {
	if monthFirst == "" && dayFirst == "" {
		return sailDate{}, errInvalidDate
	}
	return sailDate{monthFirst, dayFirst}, nil
}

func splitDate(text string) []string {
	text = strings.ToLower(text)
	if strings.Contains(text, ":") {
		text = timeOfDayPattern.ReplaceAllString(text, "")
	}
	if len(text) == len("20060102") && isDigits(text) {
		return []string{text[:4], text[4:6], text[6:]}
	}
	return slices.DeleteFunc(datePartPattern.FindAllString(text, -1), ignoredWordPattern.MatchString)
}

// formatDate returns "" unless the parts form a date in this century.
func formatDate(yearText, monthText, dayText string) string {
	if len(yearText) == 2 {
		yearText = "20" + yearText
	}
	year, yearErr := strconv.Atoi(yearText)
	day, dayErr := strconv.Atoi(dayText)
	month := parseMonth(monthText)
	date := time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
	if yearErr != nil || dayErr != nil || year/100 != 20 || date.Month() != month || date.Day() != day {
		return ""
	}
	return date.Format(time.DateOnly)
}

// parseMonth accepts a number, or three or more letters of an English name. It returns 0 otherwise.
func parseMonth(text string) time.Month {
	if number, err := strconv.Atoi(text); err == nil {
		return time.Month(number)
	}
	for month := time.January; month <= time.December && len(text) >= 3; month++ {
		if name := month.String(); len(text) <= len(name) && strings.EqualFold(name[:len(text)], text) {
			return month
		}
	}
	return 0
}

func isDigits(text string) bool { return text != "" && strings.Trim(text, "0123456789") == "" }

func isDate(text string) bool {
	_, err := parseSailDate(text)
	return err == nil
}

// detectDayFirst settles the order of day and month from all of a file's sail
// dates. The cruise line's PDFs are month first, so only a spreadsheet can be ambiguous.
func detectDayFirst(records []record, dates []sailDate, format Format) (bool, error) {
	monthFirstIndex := slices.IndexFunc(dates, func(date sailDate) bool { return date.dayFirst == "" })
	dayFirstIndex := slices.IndexFunc(dates, func(date sailDate) bool { return date.monthFirst == "" })
	ambiguousIndex := slices.IndexFunc(dates, func(date sailDate) bool { return date.monthFirst != date.dayFirst })
	switch {
	case monthFirstIndex >= 0 && dayFirstIndex >= 0:
		return false, records[max(monthFirstIndex, dayFirstIndex)].rejectCell(fieldSailDate, CauseAmbiguousDates,
			"the column mixes day-first and month-first dates; use ISO dates (YYYY-MM-DD)")
	case monthFirstIndex < 0 && dayFirstIndex < 0 && ambiguousIndex >= 0 && format == FormatSpreadsheet:
		return false, records[ambiguousIndex].rejectCell(fieldSailDate, CauseAmbiguousDates,
			"the dates are ambiguous: none shows whether the day or the month comes first; use ISO dates (YYYY-MM-DD)")
	}
	return dayFirstIndex >= 0, nil
}
