package catalog

import (
	"slices"
	"testing"
)

var defaultResolver = NewResolver(DefaultReference())

func TestPortSpellingsResolveToOnePort(t *testing.T) {
	for text, expected := range map[string]string{
		"Miami, Florida": "Miami", "MIAMI": "Miami", "Orlando (Port Canaveral), FL": "Port Canaveral",
		"Cape Liberty (New York)": "Cape Liberty", "Venice, Italy": "Ravenna (Venice)", "Colon, Panama": "Colón",
	} {
		port, _ := defaultResolver.ResolvePort(text)
		assertEqual(t, expected, port.Name)
	}
}

func TestRegionComesFromTheFirstKeywordThenThePort(t *testing.T) {
	for _, testCase := range []struct{ itinerary, port, expected string }{
		{"Bermuda & Spain Transatlanic", "Miami", RegionOceanCrossing},
		{"Portugal & Spain", "Southampton", RegionMediterranean},
		{"Spanish Coast", "Southampton", RegionMediterranean},
		{"Weekend In France", "Southampton", RegionNorthernEurope},
		{"Perfect Day & South Carib", "Miami", RegionCaribbean},
		{"Perfect Day Getaway", "Miami", RegionBahamas},
		{"Getaway", "Sydney, Australia", RegionAustralia},
		{"Kabali Getaway", "Atlantis", Other},
	} {
		actual, _ := defaultResolver.ResolveRegion(testCase.itinerary, testCase.port)
		assertEqual(t, testCase.expected, actual)
	}
}

func TestGuestLimitComesFromTheFileThenTheShip(t *testing.T) {
	resolver := NewResolver(Reference{Ships: []Ship{{Name: "Island Lark", Class: "Harbor", MaxGuests: 2}}})
	assertEqual(t, 3, resolver.ResolveSailing(SailingVersion{Ship: "Island Lark", MaxGuests: 3}).MaxGuests)
	assertEqual(t, 2, resolver.ResolveSailing(SailingVersion{Ship: "ISLAND LARK"}).MaxGuests)
}

func TestUnknownValuesKeepTheirSourceText(t *testing.T) {
	assertEqual(t,
		Sailing{Ship: "Island Lark", ShipClass: Other, Region: Other, DeparturePort: "Atlantis", MaxGuests: DefaultMaxGuests},
		defaultResolver.ResolveSailing(SailingVersion{Ship: "Island Lark", DeparturePort: "Atlantis"}))
}

func TestUnknownValuesAreListedOnce(t *testing.T) {
	unknown := SailingVersion{Ship: "Island Lark", DeparturePort: "Atlantis", Itinerary: "Mystery"}
	known := SailingVersion{Ship: "Icon of the Seas", DeparturePort: "Miami", Itinerary: "Bahamas"}
	assertEqual(t, UnknownValues{Ships: []string{"Island Lark"}, Ports: []string{"Atlantis"}, Itineraries: []string{"Mystery"}},
		defaultResolver.FindUnknownValues([]SailingVersion{unknown, known, unknown}))
}

func TestDefaultReferenceUsesOnlyKnownRegions(t *testing.T) {
	reference := DefaultReference()
	var regions []string
	for _, port := range reference.Ports {
		regions = append(regions, port.Region)
	}
	for _, rule := range reference.RegionRules {
		regions = append(regions, rule.Region)
	}
	assertEqual(t, slices.Sorted(slices.Values(Regions())), slices.Compact(slices.Sorted(slices.Values(regions))))
}
