// Package offerfile reads offer charts and offer lists from PDF, CSV and XLSX files.
package offerfile

import "tierline.app/server/internal/catalog"

// Format is the kind of file that a Document was read from.
type Format string

// The formats. A PDF holds a complete list; a spreadsheet may hold part of one.
const (
	FormatPDF         Format = "pdf"
	FormatSpreadsheet Format = "spreadsheet"
)

// Document is the content of one file. It has at least one chart or offer.
type Document struct {
	Format Format
	// Charts are sorted by code, and their tiers are ranked.
	Charts []catalog.Chart
	// Offers are sorted by code.
	Offers []Offer
	// Warnings name duplicate rows and nonstandard cabins, offer types and
	// bonuses. Unknown ships and regions depend on the reference data, so they
	// come from catalog.Resolver.FindUnknownValues instead.
	Warnings []string
}

// Offer holds the rows of one offer code.
type Offer struct {
	// Code is a tier's code or a promotional code, never a chart's.
	Code catalog.OfferCode
	// Rows are in file order, and no two have the same SailingID.
	Rows []Row
}

// Row is one sailing of an offer with its reward.
type Row struct {
	Sailing catalog.SailingVersion
	Reward  catalog.Reward
}
