package admin_test

import (
	"net/http"
	"net/url"
	"testing"

	"tierline.app/server/internal/catalog"
	"tierline.app/server/internal/offerfile/offerfiletest"
)

var unknownSailing = catalog.SailingVersion{Ship: "Ocean Star", DeparturePort: "Atlantis", Itinerary: "Getaway"}

func newCorrectionsFixture(t *testing.T) *fixture {
	f := newSignedInFixture(t)
	rows := offerfiletest.NewRows("2607C01", 1)
	rows[0].Ship, rows[0].DeparturePort, rows[0].Itinerary = unknownSailing.Ship, unknownSailing.DeparturePort, unknownSailing.Itinerary
	f.importSpreadsheet(rows)
	return f
}

func (f *fixture) saveCorrection(kind, name, value, maxGuests string) response {
	f.t.Helper()
	return f.postForm("/admin/corrections", url.Values{"kind": {kind}, "name": {name}, "value": {value}, "maxGuests": {maxGuests}})
}

func (f *fixture) resolveSailing(version catalog.SailingVersion) catalog.Sailing {
	f.t.Helper()
	reference, err := f.database.LoadReference(f.t.Context())
	f.requireNoError(err)
	return catalog.NewResolver(reference).ResolveSailing(version)
}

func TestCorrectionsListUnknownValues(t *testing.T) {
	f := newCorrectionsFixture(t)

	page := f.getPage("/admin/corrections")

	for _, expected := range []string{"Ocean Star Ship", "Atlantis Port", "Getaway Itinerary"} {
		f.assertText(page, expected)
	}
}

func TestShipCorrectionUsesSpellingOfExistingClass(t *testing.T) {
	f := newCorrectionsFixture(t)

	f.saveCorrection("ship", "Ocean Star", " oasis ", "6")

	if actual := f.resolveSailing(unknownSailing); actual.ShipClass != "Oasis" || actual.MaxGuests != 6 {
		t.Errorf("sailing = %+v, expected class Oasis and 6 guests", actual)
	}
}

func TestRegionCorrectionAppliesToImportedSailing(t *testing.T) {
	for kind, name := range map[string]string{"port": "Atlantis", "itinerary": "Getaway"} {
		t.Run(kind, func(t *testing.T) {
			f := newCorrectionsFixture(t)

			f.saveCorrection(kind, name, catalog.RegionHawaii, "")

			if actual := f.resolveSailing(unknownSailing).Region; actual != catalog.RegionHawaii {
				t.Errorf("region = %q, expected %q", actual, catalog.RegionHawaii)
			}
		})
	}
}

func TestItineraryCorrectionKeepsRegionOfKnownItinerary(t *testing.T) {
	f := newCorrectionsFixture(t)

	f.saveCorrection("itinerary", "Getaway", catalog.RegionHawaii, "")

	if actual := f.resolveSailing(catalog.SailingVersion{Itinerary: "Bahamas Getaway"}).Region; actual != catalog.RegionBahamas {
		t.Errorf("region = %q, expected %q", actual, catalog.RegionBahamas)
	}
}

func TestItineraryCorrectionKeepsRegionOfKnownPort(t *testing.T) {
	f := newCorrectionsFixture(t)

	f.saveCorrection("itinerary", "Getaway", catalog.RegionHawaii, "")

	version := catalog.SailingVersion{Itinerary: "Weekend Getaway", DeparturePort: "Sydney"}
	if actual := f.resolveSailing(version).Region; actual != catalog.RegionAustralia {
		t.Errorf("region = %q, expected %q", actual, catalog.RegionAustralia)
	}
}

func TestInvalidCorrectionNamesItsFault(t *testing.T) {
	f := newCorrectionsFixture(t)

	f.assertText(f.saveCorrection("ship", "Ocean Star", " ", "4"), "Enter a class")
	f.assertText(f.saveCorrection("ship", "Ocean Star", "Vista", "many"), "Enter from 1 to 20 guests.")
	f.assertText(f.saveCorrection("port", "Atlantis", "Moon", ""), "Choose a region.")
	f.assertNoText(f.getPage("/admin/corrections"), "Saved corrections")
}

func TestCorrectionOfKnownValueIsRejected(t *testing.T) {
	f := newCorrectionsFixture(t)
	f.saveCorrection("ship", "Ocean Star", "Vista", "4")

	f.assertStatusCode(f.saveCorrection("ship", "Ocean Star", "Oasis", "4"), http.StatusConflict)
}

func TestUndoMakesValueUnknownAgain(t *testing.T) {
	f := newCorrectionsFixture(t)
	f.saveCorrection("ship", "Ocean Star", "Vista", "4")

	f.postForm("/admin/corrections/undo", url.Values{"kind": {"ship"}, "name": {"Ocean Star"}})

	if actual := f.resolveSailing(unknownSailing).ShipClass; actual != catalog.Other {
		t.Errorf("class = %q, expected %q", actual, catalog.Other)
	}
}

func TestUndoKeepsDefaultReferenceData(t *testing.T) {
	f := newSignedInFixture(t)

	f.postForm("/admin/corrections/undo", url.Values{"kind": {"port"}, "name": {"Miami"}})

	f.assertRowCount("ports WHERE name = 'Miami'", 1)
}
