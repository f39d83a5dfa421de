// Package snapshot holds the served catalog in memory, as one immutable value
// for each catalog revision. A reader therefore never sees part of an import.
package snapshot

import (
	"cmp"
	"maps"
	"slices"

	"tierline.app/server/internal/api"
	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/postgres"
)

// Snapshot is the catalog at one revision, resolved against its reference
// data. It is safe for concurrent use.
type Snapshot struct {
	publicURL    string
	offersByCode map[string]*offer
	// sailings are sorted by sail date, then id.
	sailings     []*sailing
	sailingsByID map[string]*sailing
	resources    map[string]*Resource
}

// New indexes stored. publicURL, which may be empty, prefixes each PDF's path.
func New(stored *postgres.Catalog, publicURL string) *Snapshot {
	s := &Snapshot{
		publicURL:    publicURL,
		offersByCode: map[string]*offer{},
		sailingsByID: map[string]*sailing{},
		resources:    map[string]*Resource{},
	}
	s.indexOffers(stored)
	s.indexSailings(stored)
	s.addChartResources(stored)
	s.addOfferResources()
	s.addResource(ShipsURI, func() any { return s.buildShipList(stored.Reference.Ships) })
	s.addResource(ProgramURI, func() any { return buildProgram(stored.Reference.Program) })
	return s
}

// FindResource returns the resource at a canonical request URI, or nil.
func (s *Snapshot) FindResource(uri string) *Resource { return s.resources[uri] }

func (s *Snapshot) addResource(uri string, build func() any) {
	s.resources[uri] = newCachedResource(build)
}

func (s *Snapshot) formatPDFURL(pdfName string) *string {
	if pdfName == "" {
		return nil
	}
	return new(s.publicURL + FilesPath + pdfName)
}

// buildShipList returns knownShips and the unknown ships that have a sailing.
func (s *Snapshot) buildShipList(knownShips []catalog.Ship) api.ShipList {
	shipsByID := map[string]api.Ship{}
	for _, sailing := range s.sailings {
		id := catalog.Slugify(sailing.Ship)
		shipsByID[id] = api.Ship{ID: id, Name: sailing.Ship, ShipClass: catalog.Other, MaxGuests: catalog.DefaultMaxGuests}
	}
	for _, ship := range knownShips {
		shipsByID[ship.ID()] = api.Ship{ID: ship.ID(), Name: ship.Name, ShipClass: ship.Class, MaxGuests: ship.MaxGuests}
	}
	ships := slices.SortedFunc(maps.Values(shipsByID), func(a, b api.Ship) int { return cmp.Compare(a.ID, b.ID) })
	return api.ShipList{Ships: ensureNonNil(ships)}
}

// buildProgram keeps a list that an operator removed from being encoded as null.
func buildProgram(program catalog.Program) catalog.Program {
	program.Series = ensureNonNil(program.Series)
	program.StatusLevels = ensureNonNil(program.StatusLevels)
	numbers := []catalog.ReservationsNumber{}
	for _, number := range program.ReservationsNumbers {
		number.CountryCodes = ensureNonNil(number.CountryCodes)
		numbers = append(numbers, number)
	}
	program.ReservationsNumbers = numbers
	return program
}

// ensureNonNil prevents an empty list from being encoded as null, which the contract forbids.
func ensureNonNil[T any](values []T) []T {
	if values == nil {
		return []T{}
	}
	return values
}
