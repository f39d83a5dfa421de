package catalog

import (
	"testing"
	"time"
)

func TestCurrentMonthsAreThisOneAndTheNext(t *testing.T) {
	assertEqual(t, []string{"2027-01", "2027-02"}, ListCurrentMonths(time.Date(2027, time.January, 31, 0, 0, 0, 0, time.UTC)))
	assertEqual(t, []string{"2026-12", "2027-01"}, ListCurrentMonths(time.Date(2026, time.December, 1, 0, 0, 0, 0, time.UTC)))
}
