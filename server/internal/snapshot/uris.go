package snapshot

import "strings"

// The canonical request URIs of the resources that take no parameter.
const (
	ChartsURI  = "/offer-charts"
	ShipsURI   = "/ships"
	ProgramURI = "/program"
)

// FilesPath precedes a PDF's name in its URL.
const FilesPath = "/files/"

// FormatChartURI returns the canonical URI of month's chart in series, or of
// its default chart if series is empty.
func FormatChartURI(month, series string) string {
	if series == "" {
		return ChartsURI + "/" + month
	}
	return ChartsURI + "/" + month + "?series=" + strings.ToUpper(series)
}

// FormatOfferURI returns the canonical URI of the offer with code.
func FormatOfferURI(code string) string { return "/offers/" + strings.ToUpper(code) }

// FormatBundleURI returns the canonical URI of the bundle with code.
func FormatBundleURI(code string) string { return "/offer-bundles/" + strings.ToUpper(code) }
