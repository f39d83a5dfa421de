package catalog

import (
	"cmp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// SailingVersion is a sailing as one offer file describes it, before
// resolution against the reference data. It is comparable.
type SailingVersion struct {
	// SailingID is FormatSailingID(Ship, SailDate).
	SailingID     string
	Ship          string
	DeparturePort string
	// SailDate is YYYY-MM-DD.
	SailDate string
	Nights   int
	// Itinerary has no nights prefix and no trailing "Cruise".
	Itinerary string
	// MaxGuests is 0 if the file does not state it.
	MaxGuests int
}

// Sailing is a SailingVersion resolved against the reference data.
type Sailing struct {
	ID            string
	Ship          string
	ShipClass     string
	Region        string
	DeparturePort string
	SailDate      string
	Nights        int
	MaxGuests     int
	Itinerary     string
}

// FormatSailingID returns the id of the sailing of shipName on sailDate (YYYY-MM-DD).
func FormatSailingID(shipName, sailDate string) string {
	return Slugify(shipName) + "-" + sailDate
}

// Slugify reduces text to lower-case ASCII letters and digits joined by single
// hyphens. A ship's id is the slug of its name.
func Slugify(text string) string {
	var slug strings.Builder
	slug.Grow(len(text))
	needsHyphen := false
	for _, character := range norm.NFD.String(text) {
		character = unicode.ToLower(character)
		switch {
		case 'a' <= character && character <= 'z', '0' <= character && character <= '9':
			if needsHyphen {
				slug.WriteByte('-')
			}
			slug.WriteRune(character)
			needsHyphen = false
		case !unicode.Is(unicode.Mn, character):
			needsHyphen = slug.Len() > 0
		}
	}
	return slug.String()
}

// VersionSource identifies the offer that a SailingVersion came from.
type VersionSource struct {
	OfferCode string
	// Month is empty for a promotional offer.
	Month string
	// IsPartial is true if the offer came from a spreadsheet.
	IsPartial bool
}

// CompareVersionSources puts first the source whose version of a sailing is
// served: a PDF before a spreadsheet, then the newest month, then the greatest
// code. The result does not depend on import order.
func CompareVersionSources(a, b VersionSource) int {
	return cmp.Or(
		compareBools(a.IsPartial, b.IsPartial),
		cmp.Compare(b.Month, a.Month),
		cmp.Compare(b.OfferCode, a.OfferCode),
	)
}
