package catalog

import (
	"cmp"
	"slices"
)

// The standard cabin types. A reward keeps the source's text for any other cabin.
const (
	CabinInterior    = "Interior"
	CabinOceanView   = "Ocean View"
	CabinBalcony     = "Balcony"
	CabinJuniorSuite = "Junior Suite"
	CabinGrandSuite  = "Grand Suite"
)

var cabinTypesAscending = []string{CabinInterior, CabinOceanView, CabinBalcony, CabinJuniorSuite, CabinGrandSuite}

// Reward holds the terms of one offer on one sailing. It is comparable.
type Reward struct {
	CabinType        string
	IsGuaranteeCabin bool
	// CoveredGuestCount is 0 for money off.
	CoveredGuestCount int
	FreePlayUSD       int
	OnboardCreditUSD  int
	OfferTypeText     string
}

// RankCabinType returns 1 (Interior) to 5 (Grand Suite), or 0 for a nonstandard cabinType.
func RankCabinType(cabinType string) int {
	return slices.Index(cabinTypesAscending, cabinType) + 1
}

// SortCabinTypes returns the distinct cabinTypes, best first. Nonstandard
// types come last, in alphabetical order. The result is never nil.
func SortCabinTypes(cabinTypes []string) []string {
	sorted := append([]string{}, cabinTypes...)
	slices.SortFunc(sorted, compareCabinTypes)
	return slices.Compact(sorted)
}

func compareCabinTypes(a, b string) int {
	return cmp.Or(cmp.Compare(RankCabinType(b), RankCabinType(a)), cmp.Compare(a, b))
}

// CompareRewards is a total order that puts the best reward first: the most
// covered fares, the best cabin, an assigned cabin, then the largest bonuses.
func CompareRewards(a, b Reward) int {
	return cmp.Or(
		cmp.Compare(b.CoveredGuestCount, a.CoveredGuestCount),
		compareCabinTypes(a.CabinType, b.CabinType),
		compareBools(a.IsGuaranteeCabin, b.IsGuaranteeCabin),
		cmp.Compare(b.FreePlayUSD, a.FreePlayUSD),
		cmp.Compare(b.OnboardCreditUSD, a.OnboardCreditUSD),
		cmp.Compare(a.OfferTypeText, b.OfferTypeText),
	)
}

// compareBools orders false before true.
func compareBools(a, b bool) int {
	switch {
	case a == b:
		return 0
	case a:
		return 1
	default:
		return -1
	}
}
