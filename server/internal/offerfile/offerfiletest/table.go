// Package offerfiletest writes fictional offer files in the layouts of the
// real ones, for tests and the demo catalog. The writers work in memory and
// are deterministic, so they panic instead of returning an error.
package offerfiletest

import (
	"fmt"
	"slices"
	"strconv"
	"time"
)

const sailDateLayout = "January 2, 2006"

// Row is one row of an offer list. Its text is written as given.
type Row struct {
	OfferCode     string
	Ship          string
	DeparturePort string
	SailDate      time.Time
	Nights        int
	Itinerary     string
	Cabin         string
	OfferType     string
	// A bonus of 0 is written as an empty cell.
	FreePlayUSD      int
	OnboardCreditUSD int
}

// Tier is one threshold of a chart.
type Tier struct {
	Code      string
	MinPoints int
}

// Table is the cell text of a file. Its methods return modified copies.
type Table struct {
	Header []string
	Rows   [][]string
}

// NewRows returns rowCount rows of offerCode. They cycle through three ships,
// with one sail date a day from 2026-07-13.
func NewRows(offerCode string, rowCount int) []Row {
	templates := []Row{
		{
			Ship: "Ocean Star", DeparturePort: "Miami, Florida", Nights: 7, Itinerary: "Western Caribbean Cruise",
			Cabin: "Balcony", OfferType: "Cruise Fare For 2 Guests", FreePlayUSD: 1500, OnboardCreditUSD: 100,
		},
		{
			Ship: "Aurora Bay", DeparturePort: "Port Canaveral, Florida", Nights: 4, Itinerary: "Bahamas Getaway Cruise",
			Cabin: "Interior - GTY", OfferType: "Cruise Fare For 1 Guest", OnboardCreditUSD: 25,
		},
		{
			Ship: "Coral Empress", DeparturePort: "Seattle, Washington", Nights: 10, Itinerary: "Northbound Alaska & Glacier Bay",
			Cabin: "Oceanview", OfferType: "Cruise Fare For 2 Guests", FreePlayUSD: 50,
		},
	}
	rows := make([]Row, rowCount)
	for index := range rows {
		rows[index] = templates[index%len(templates)]
		rows[index].OfferCode = offerCode
		rows[index].SailDate = time.Date(2026, time.July, 13+index, 0, 0, 0, 0, time.UTC)
	}
	return rows
}

// NewListTable returns rows with the headers and spellings of the real PDF lists.
func NewListTable(rows []Row) Table {
	table := Table{Header: []string{
		"Offer Code", "Ship", "Departure Port", "Sail Date", "Itinerary",
		"Stateroom Type", "Offer Type", "Next Cruise Bonus", "Next Cruise OBC",
	}}
	for _, row := range rows {
		table.Rows = append(table.Rows, []string{
			row.OfferCode, row.Ship, row.DeparturePort, row.SailDate.Format(sailDateLayout),
			fmt.Sprintf("%d Night %s", row.Nights, row.Itinerary), row.Cabin, row.OfferType,
			formatBonus(row.FreePlayUSD, " FreePlay"), formatBonus(row.OnboardCreditUSD, ""),
		})
	}
	return table
}

// NewChartTable returns the spreadsheet form of a chart.
func NewChartTable(chartCode string, tiers []Tier) Table {
	table := Table{Header: []string{"Offer Code", "Points"}}
	for _, tier := range tiers {
		table.Rows = append(table.Rows, []string{chartCode + tier.Code, formatThousands(tier.MinPoints)})
	}
	return table
}

// WithHeader renames the column called header to newHeader.
func (t Table) WithHeader(header, newHeader string) Table {
	t = t.clone()
	t.Header[t.findColumn(header)] = newHeader
	return t
}

// WithoutColumn removes the column called header.
func (t Table) WithoutColumn(header string) Table {
	t = t.clone()
	columnIndex := t.findColumn(header)
	t.Header = slices.Delete(t.Header, columnIndex, columnIndex+1)
	for rowIndex, row := range t.Rows {
		t.Rows[rowIndex] = slices.Delete(row, columnIndex, columnIndex+1)
	}
	return t
}

// WithColumn sets the cells of the column called header, which is appended if
// absent. The values repeat if there are fewer values than rows.
func (t Table) WithColumn(header string, values ...string) Table {
	t = t.clone()
	if !slices.Contains(t.Header, header) {
		t.Header = append(t.Header, header)
		for rowIndex := range t.Rows {
			t.Rows[rowIndex] = append(t.Rows[rowIndex], "")
		}
	}
	columnIndex := t.findColumn(header)
	for rowIndex, row := range t.Rows {
		row[columnIndex] = values[rowIndex%len(values)]
	}
	return t
}

// WithCell sets one cell. rowIndex counts from 0 and excludes the header.
func (t Table) WithCell(rowIndex int, header, value string) Table {
	t = t.clone()
	t.Rows[rowIndex][t.findColumn(header)] = value
	return t
}

func (t Table) findColumn(header string) int {
	columnIndex := slices.Index(t.Header, header)
	if columnIndex < 0 {
		panic(fmt.Sprintf("table has no column %q", header))
	}
	return columnIndex
}

func (t Table) clone() Table {
	clone := Table{Header: slices.Clone(t.Header)}
	for _, row := range t.Rows {
		clone.Rows = append(clone.Rows, slices.Clone(row))
	}
	return clone
}

func formatBonus(amountUSD int, suffix string) string {
	if amountUSD == 0 {
		return ""
	}
	return "$" + formatThousands(amountUSD) + suffix
}

func formatThousands(number int) string {
	if number < 1000 {
		return strconv.Itoa(number)
	}
	return fmt.Sprintf("%s,%03d", formatThousands(number/1000), number%1000)
}

func panicOnError(err error) {
	if err != nil {
		panic(fmt.Errorf("write fictional offer file: %w", err))
	}
}
