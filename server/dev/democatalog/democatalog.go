// Package democatalog generates a fictional offer catalog at the size of the
// real one, as PDF files for the importer. Its output is deterministic.
package democatalog

import (
	"sync"
	"time"

	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/offerfile/offerfiletest"
)

// scheduleMonthCount is the number of sail months that a chart covers.
const scheduleMonthCount = 17

var seriesCodes = []string{"A", "C"}

// File is one generated PDF. Name is its code followed by ".pdf".
type File struct {
	Name string
	Data []byte
}

// ListMonths returns the first days of the months before, of and after today.
func ListMonths(today time.Time) []time.Time {
	month := truncateToMonth(today)
	return []time.Time{month.AddDate(0, -1, 0), month, month.AddDate(0, 1, 0)}
}

// ListCodes returns the chart and offer codes of the files that GenerateMonth
// returns for month, in the same order, without generating the files.
func ListCodes(month time.Time) []string {
	var codes []string
	for _, series := range seriesCodes {
		chartCode := formatChartCode(month, series)
		codes = append(codes, chartCode)
		for _, tier := range tiers {
			codes = append(codes, chartCode+tier.code)
		}
	}
	return codes
}

// Generate returns the files of every month in ListMonths(today).
func Generate(today time.Time) []File {
	var files []File
	for _, month := range ListMonths(today) {
		files = append(files, GenerateMonth(month)...)
	}
	return files
}

// GenerateMonth returns the 2 charts and 26 lists of the month that contains month.
func GenerateMonth(month time.Time) []File {
	month = truncateToMonth(month)
	sailings := listSailings(month, month.AddDate(0, scheduleMonthCount, 0))
	files := make([]File, len(seriesCodes)*(1+len(tiers)))
	var waitGroup sync.WaitGroup
	for seriesIndex, series := range seriesCodes {
		chartCode := formatChartCode(month, series)
		seriesFiles := files[seriesIndex*(1+len(tiers)):]
		seriesFiles[0] = File{chartCode + ".pdf", offerfiletest.WriteChartPDF(chartCode, listChartTiers(series))}
		for tierIndex, tier := range tiers {
			waitGroup.Go(func() {
				table := offerfiletest.NewListTable(tier.selectRows(chartCode, sailings))
				seriesFiles[1+tierIndex] = File{chartCode + tier.code + ".pdf", offerfiletest.WriteListPDF(table, offerfiletest.ListLayout{})}
			})
		}
	}
	waitGroup.Wait()
	return files
}

func formatChartCode(month time.Time, series string) string {
	return catalog.FormatChartCode(month.Format("2006-01"), series)
}

func truncateToMonth(date time.Time) time.Time {
	return time.Date(date.Year(), date.Month(), 1, 0, 0, 0, 0, time.UTC)
}
