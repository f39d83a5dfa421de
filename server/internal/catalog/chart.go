package catalog

import (
	"cmp"
	"slices"
)

// Chart lists the point thresholds of one month and series.
type Chart struct {
	Code   string
	Month  string
	Series string
	// Tiers run from the highest threshold down.
	Tiers []Tier
}

// Tier is one threshold of a chart.
type Tier struct {
	Code      string
	OfferCode string
	MinPoints int
	// Rank is 1 for the lowest threshold.
	Rank int
}

// Name returns the tier's display name.
func (t Tier) Name() string { return "Tier " + t.Code }

// RankTiers sorts tiers from the highest threshold down and sets each Rank.
// Codes do not determine rank: VIP2 is above 01, and 02A is below 02.
func RankTiers(tiers []Tier) {
	slices.SortFunc(tiers, func(a, b Tier) int {
		return cmp.Or(cmp.Compare(b.MinPoints, a.MinPoints), cmp.Compare(a.Code, b.Code))
	})
	for index := range tiers {
		tiers[index].Rank = len(tiers) - index
	}
}
