package catalog

import "time"

// MonthLayout is the time layout of a month, YYYY-MM.
const MonthLayout = "2006-01"

// ListCurrentMonths returns the UTC month of now and the next one.
func ListCurrentMonths(now time.Time) []string {
	year, month, _ := now.UTC().Date()
	firstDay := time.Date(year, month, 1, 0, 0, 0, 0, time.UTC)
	return []string{firstDay.Format(MonthLayout), firstDay.AddDate(0, 1, 0).Format(MonthLayout)}
}

// FormatMonthName turns "2026-07" into "July 2026". It returns other text unchanged.
func FormatMonthName(month string) string {
	firstDay, err := time.Parse(MonthLayout, month)
	if err != nil {
		return month
	}
	return firstDay.Format("January 2006")
}
