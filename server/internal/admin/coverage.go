package admin

import (
	"net/http"

	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/postgres"
)

type coveragePage struct {
	Notice       string
	CurrentMonth monthCoverage
	NextMonth    monthCoverage
	Grid         coverageGrid
}

type monthCoverage struct {
	Month             string
	TierCount         int
	CompleteListCount int
}

func (c *console) showCoverage(w http.ResponseWriter, r *http.Request) error {
	inventory, err := c.DB.LoadInventory(r.Context())
	if err != nil {
		return err
	}
	months := catalog.ListCurrentMonths(c.Now())
	page := coveragePage{
		CurrentMonth: summarizeMonth(inventory, months[0]),
		NextMonth:    summarizeMonth(inventory, months[1]),
		Grid:         buildCoverageGrid(inventory),
	}
	if code, err := catalog.ParseOfferCode(r.URL.Query().Get("removed")); err == nil {
		page.Notice = code.Code + " was removed."
	}
	return renderPage(w, r, http.StatusOK, "coverage", page)
}

func summarizeMonth(inventory postgres.Inventory, month string) monthCoverage {
	summary := monthCoverage{Month: month}
	for _, chart := range inventory.ListMonthCharts(month) {
		summary.TierCount += len(chart.Tiers)
		summary.CompleteListCount += inventory.CountCompleteLists(chart)
	}
	return summary
}
