package catalog

import (
	"cmp"
	"maps"
	"slices"
	"strings"
)

// Resolver looks up source text in a Reference. It is safe for concurrent use.
type Resolver struct {
	shipsBySlug map[string]Ship
	portsBySlug map[string]Port
	// The rules hold each keyword in the form that formatWords returns.
	regionRules, fallbackRules []RegionRule
}

// NewResolver indexes reference.
func NewResolver(reference Reference) *Resolver {
	resolver := &Resolver{shipsBySlug: map[string]Ship{}, portsBySlug: map[string]Port{}}
	for _, ship := range reference.Ships {
		resolver.shipsBySlug[ship.ID()] = ship
	}
	for _, port := range reference.Ports {
		for _, alias := range port.Aliases {
			resolver.portsBySlug[Slugify(alias)] = port
		}
	}
	// Names are indexed last so that they take precedence over other ports' aliases.
	for _, port := range reference.Ports {
		resolver.portsBySlug[Slugify(port.Name)] = port
	}
	for _, rule := range reference.RegionRules {
		rule.Keyword = formatWords(rule.Keyword)
		switch {
		case rule.Keyword == formatWords(""):
			// An empty keyword would match every itinerary.
		case rule.IsFallback:
			resolver.fallbackRules = append(resolver.fallbackRules, rule)
		default:
			resolver.regionRules = append(resolver.regionRules, rule)
		}
	}
	return resolver
}

// formatWords puts a hyphen before every word, so that a substring match starts at a word.
func formatWords(text string) string { return "-" + Slugify(text) }

// ResolveShip returns the ship called name. An unknown ship keeps name and has
// class Other and DefaultMaxGuests.
func (r *Resolver) ResolveShip(name string) (ship Ship, isKnown bool) {
	if ship, isKnown = r.shipsBySlug[Slugify(name)]; isKnown {
		return ship, true
	}
	return Ship{Name: name, Class: Other, MaxGuests: DefaultMaxGuests}, false
}

// ResolvePort returns the port whose name or alias is name, or is name's part
// before the first comma. An unknown port keeps name and has region Other.
func (r *Resolver) ResolvePort(name string) (port Port, isKnown bool) {
	city, _, _ := strings.Cut(name, ",")
	for _, candidate := range []string{name, city} {
		if port, isKnown = r.portsBySlug[Slugify(candidate)]; isKnown {
			return port, true
		}
	}
	return Port{Name: name, Region: Other}, false
}

// ResolveRegion returns the region of the first rule that matches itinerary,
// else the region of the port called portName, else that of the first fallback
// rule that matches, else Other.
func (r *Resolver) ResolveRegion(itinerary, portName string) (region string, isKnown bool) {
	words := formatWords(itinerary)
	region = matchRegionRules(r.regionRules, words)
	if region == Other {
		port, _ := r.ResolvePort(portName)
		region = cmp.Or(port.Region, Other)
	}
	if region == Other {
		region = matchRegionRules(r.fallbackRules, words)
	}
	return region, region != Other
}

func matchRegionRules(rules []RegionRule, words string) (region string) {
	for _, rule := range rules {
		if strings.Contains(words, rule.Keyword) {
			return rule.Region
		}
	}
	return Other
}

// ResolveSailing returns version as the API serves it.
func (r *Resolver) ResolveSailing(version SailingVersion) Sailing {
	ship, _ := r.ResolveShip(version.Ship)
	port, _ := r.ResolvePort(version.DeparturePort)
	region, _ := r.ResolveRegion(version.Itinerary, version.DeparturePort)
	return Sailing{
		ID:            version.SailingID,
		Ship:          ship.Name,
		ShipClass:     ship.Class,
		Region:        region,
		DeparturePort: port.Name,
		SailDate:      version.SailDate,
		Nights:        version.Nights,
		MaxGuests:     cmp.Or(version.MaxGuests, ship.MaxGuests),
		Itinerary:     version.Itinerary,
	}
}

// UnknownValues lists, sorted and distinct, the source text that a Reference does not cover.
type UnknownValues struct {
	Ships []string
	Ports []string
	// Itineraries are those whose sailing has region Other.
	Itineraries []string
}

// FindUnknownValues returns the unknown values of versions.
func (r *Resolver) FindUnknownValues(versions []SailingVersion) UnknownValues {
	type route struct{ itinerary, port string }
	ships, ports, routes := map[string]bool{}, map[string]bool{}, map[route]bool{}
	for _, version := range versions {
		ships[version.Ship] = true
		ports[version.DeparturePort] = true
		routes[route{version.Itinerary, version.DeparturePort}] = true
	}
	maps.DeleteFunc(ships, func(name string, _ bool) bool {
		_, isKnown := r.ResolveShip(name)
		return isKnown
	})
	maps.DeleteFunc(ports, func(name string, _ bool) bool {
		_, isKnown := r.ResolvePort(name)
		return isKnown
	})
	itineraries := map[string]bool{}
	for route := range routes {
		if _, isKnown := r.ResolveRegion(route.itinerary, route.port); !isKnown {
			itineraries[route.itinerary] = true
		}
	}
	return UnknownValues{
		Ships:       slices.Sorted(maps.Keys(ships)),
		Ports:       slices.Sorted(maps.Keys(ports)),
		Itineraries: slices.Sorted(maps.Keys(itineraries)),
	}
}
