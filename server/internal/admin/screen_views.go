package admin

import (
	"cmp"
	"maps"
	"net/http"
	"regexp"
	"slices"
	"time"

	"tierline.app/server/internal/postgres"
)

const screenViewDayCount = 30

type screenViewsPage struct {
	// Days run from today back.
	Days []screenViewDay
	// Screens are sorted by views, most first.
	Screens         []string
	TotalViewCount  int
	MaxDayViewCount int
}

type screenViewDay struct {
	Date               time.Time
	ViewCount          int
	ViewCountsByScreen map[string]int
}

// OldestDay returns the first day of the period.
func (p screenViewsPage) OldestDay() screenViewDay { return p.Days[len(p.Days)-1] }

var wordBoundaryPattern = regexp.MustCompile(`([a-z])([A-Z])`)

// formatScreenName turns "TierChart" into "Tier Chart".
func formatScreenName(screen string) string {
	return wordBoundaryPattern.ReplaceAllString(screen, "$1 $2")
}

func (c *console) showScreenViews(w http.ResponseWriter, r *http.Request) error {
	counts, err := c.DB.ListScreenViewCounts(r.Context(), screenViewDayCount)
	if err != nil {
		return err
	}
	return renderPage(w, r, http.StatusOK, "screen_views", buildScreenViewsPage(counts))
}

func buildScreenViewsPage(counts []postgres.ScreenViewCount) screenViewsPage {
	var page screenViewsPage
	viewCountsByScreen := map[string]int{}
	for _, count := range counts {
		if len(page.Days) == 0 || !page.OldestDay().Date.Equal(count.Day) {
			page.Days = append(page.Days, screenViewDay{Date: count.Day, ViewCountsByScreen: map[string]int{}})
		}
		if count.Screen == "" {
			continue
		}
		day := &page.Days[len(page.Days)-1]
		day.ViewCountsByScreen[count.Screen] = count.ViewCount
		day.ViewCount += count.ViewCount
		viewCountsByScreen[count.Screen] += count.ViewCount
		page.TotalViewCount += count.ViewCount
		page.MaxDayViewCount = max(page.MaxDayViewCount, day.ViewCount)
	}
	page.Screens = slices.SortedFunc(maps.Keys(viewCountsByScreen), func(a, b string) int {
		return cmp.Or(cmp.Compare(viewCountsByScreen[b], viewCountsByScreen[a]), cmp.Compare(a, b))
	})
	return page
}
