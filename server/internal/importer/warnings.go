package importer

import (
	"fmt"
	"strconv"
	"strings"

	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/offerfile"
)

const maxValuesPerWarning = 20

// describeUnknownValues returns one warning for each kind of value in document
// that the reference data does not cover.
func describeUnknownValues(document *offerfile.Document, resolver *catalog.Resolver) []string {
	var versions []catalog.SailingVersion
	for _, offer := range document.Offers {
		for _, row := range offer.Rows {
			versions = append(versions, row.Sailing)
		}
	}
	unknown := resolver.FindUnknownValues(versions)
	var warnings []string
	warnings = appendWarning(warnings, "unknown ship", unknown.Ships)
	warnings = appendWarning(warnings, "unknown port", unknown.Ports)
	return appendWarning(warnings, "unknown region for itinerary", unknown.Itineraries)
}

func appendWarning(warnings []string, label string, values []string) []string {
	if len(values) == 0 {
		return warnings
	}
	var quoted []string
	for _, value := range values[:min(len(values), maxValuesPerWarning)] {
		quoted = append(quoted, strconv.Quote(value))
	}
	warning := label + " " + strings.Join(quoted, ", ")
	if omittedCount := len(values) - len(quoted); omittedCount > 0 {
		warning += fmt.Sprintf(" and %d more", omittedCount)
	}
	return append(warnings, warning)
}
