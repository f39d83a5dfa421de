package catalog

import (
	_ "embed"
	"encoding/json"
	"fmt"
)

const (
	// Other is the class of an unknown ship and the region of an unmatched sailing.
	Other = "Other"
	// DefaultMaxGuests is the guest limit of an unknown ship.
	DefaultMaxGuests = 4
	// MaxGuestLimit is the highest guest limit that a file or a correction may state.
	MaxGuestLimit = 20
)

// The regions that a sailing can have, besides Other.
const (
	RegionCaribbean      = "Caribbean"
	RegionBahamas        = "Bahamas"
	RegionBermuda        = "Bermuda"
	RegionMexico         = "Mexico & Pacific Coast"
	RegionAlaska         = "Alaska"
	RegionCanada         = "Canada & New England"
	RegionHawaii         = "Hawaii"
	RegionMediterranean  = "Mediterranean"
	RegionNorthernEurope = "Northern Europe"
	RegionAsia           = "Asia"
	RegionAustralia      = "Australia & South Pacific"
	RegionOceanCrossing  = "Ocean Crossing"
)

// Regions returns every region except Other.
func Regions() []string {
	return []string{
		RegionCaribbean, RegionBahamas, RegionBermuda, RegionMexico, RegionAlaska, RegionCanada,
		RegionHawaii, RegionMediterranean, RegionNorthernEurope, RegionAsia, RegionAustralia, RegionOceanCrossing,
	}
}

// Reference holds the facts that offer files do not state.
type Reference struct {
	Program Program `json:"program"`
	Ships   []Ship  `json:"ships"`
	Ports   []Port  `json:"ports"`
	// RegionRules are ordered: the first match applies.
	RegionRules []RegionRule `json:"regionRules"`
}

// Ship is a known ship.
type Ship struct {
	Name      string `json:"name"`
	Class     string `json:"class"`
	MaxGuests int    `json:"maxGuests"`
}

// ID returns the ship's slug.
func (s Ship) ID() string { return Slugify(s.Name) }

// Port is a known departure port.
type Port struct {
	Name    string   `json:"name"`
	Aliases []string `json:"aliases"`
	// Region applies to a sailing whose itinerary matches no RegionRule.
	Region string `json:"region"`
}

// RegionRule assigns Region to an itinerary that has a word starting with
// Keyword. Letter case, accents and punctuation are ignored.
type RegionRule struct {
	Keyword string `json:"keyword"`
	Region  string `json:"region"`
	// IsFallback limits the rule to sailings that no other rule and no port gives a region.
	IsFallback bool `json:"isFallback"`
}

//go:embed default_reference.json
var defaultReferenceJSON []byte

// DefaultReference returns a new copy of the embedded reference data.
func DefaultReference() Reference {
	var reference Reference
	if err := json.Unmarshal(defaultReferenceJSON, &reference); err != nil {
		panic(fmt.Errorf("decode embedded default_reference.json: %w", err))
	}
	return reference
}
