package httpapi_test

import (
	"fmt"
	"slices"
	"testing"

	"tierline.app/server/internal/api"
	"tierline.app/server/internal/importer"
	"tierline.app/server/internal/offerfile/offerfiletest"
)

func TestASailingIsResolvedAgainstTheReferenceData(t *testing.T) {
	f := newJulyFixture(t)

	assertEqual(t, api.Sailing{
		ID: oceanStarID, Ship: "Ocean Star", ShipClass: "Vista", Region: "Caribbean", DeparturePort: "Miami",
		SailDate: "2026-07-13", Nights: 7, MaxGuests: 4, Itinerary: "Western Caribbean", OfferCodes: []string{"2607C05", "2607C06"},
	}, getJSON[api.Sailing](f, "/sailings/"+oceanStarID))
}

func TestACorrectionAppliesToImportedSailings(t *testing.T) {
	f := newJulyFixture(t)

	f.database.Exec(t, `UPDATE ships SET class = 'Horizon' WHERE id = 'ocean-star'`)
	f.refreshCatalog()

	assertEqual(t, "Horizon", getJSON[api.Sailing](f, "/sailings/"+oceanStarID).ShipClass)
}

func TestTheServedVersionOfASailingDoesNotDependOnImportOrder(t *testing.T) {
	newRows := func(code string) []offerfiletest.Row {
		rows := offerfiletest.NewRows(code, 1)
		rows[0].Itinerary = "Caribbean " + code[2:4] + " " + code[5:]
		return rows
	}
	files := []importer.File{
		newListCSV(newRows("2609C06")), newListPDF(newRows("2608C06")), newListPDF(newRows("2608C05")), newListPDF(newRows("2607C09")),
	}
	for firstIndex := range files {
		t.Run(fmt.Sprint("starting at file ", firstIndex), func(t *testing.T) {
			f := newFixture(t)
			for _, file := range slices.Concat(files[firstIndex:], files[:firstIndex]) {
				f.importFiles(file)
			}

			assertEqual(t, "Caribbean 08 06", getJSON[api.Sailing](f, "/sailings/"+oceanStarID).Itinerary)
		})
	}
}

func TestTheOfferFilterAddsEachSailingsReward(t *testing.T) {
	f := newJulyFixture(t)

	assertEqual(t, &api.Reward{
		CabinType: "Interior", IsGuaranteeCabin: true, CoveredGuestCount: 1, OnboardCreditUSD: 25, OfferTypeText: "Cruise Fare For 1 Guest",
	}, getJSON[api.SailingPage](f, "/sailings?offer=2607C06").Sailings[1].Reward)
}

func TestAnEmptyFilterValueIsIgnored(t *testing.T) {
	f := newJulyFixture(t)

	page := getJSON[api.SailingPage](f, "/sailings?region=&ship=&class=&nights=&month=&port=&guests=&offer=&limit=&cursor=")

	assertEqual(t, 6, page.TotalCount)
}

func TestAPageHas50SailingsByDefault(t *testing.T) {
	f := newFixture(t)
	f.importFiles(newListCSV(offerfiletest.NewRows("2607C05", 60)))

	page := getJSON[api.SailingPage](f, "/sailings")

	assertEqual(t, []int{50, 60}, []int{len(page.Sailings), page.TotalCount})
}

func TestCursorsVisitEachSailingOnce(t *testing.T) {
	f := newJulyFixture(t)

	var actual []string
	pageCount := 0
	for cursor := new(""); cursor != nil; pageCount++ {
		page := getJSON[api.SailingPage](f, "/sailings?limit=2&cursor="+*cursor)
		actual, cursor = append(actual, listIDs(page)...), page.NextCursor
	}

	assertEqual(t, listIDs(getJSON[api.SailingPage](f, "/sailings")), actual)
	assertEqual(t, 3, pageCount)
}

func TestACursorSurvivesTheRemovalOfItsSailing(t *testing.T) {
	f := newFixture(t)
	rows := offerfiletest.NewRows("2607C05", 4)
	f.importFiles(newListPDF(rows))
	cursor := *getJSON[api.SailingPage](f, "/sailings?limit=2").NextCursor

	f.importFiles(newListPDF(rows[2:]))

	assertEqual(t, []string{"coral-empress-2026-07-15", "ocean-star-2026-07-16"}, listIDs(getJSON[api.SailingPage](f, "/sailings?cursor="+cursor)))
}

func TestShipsIncludeAnImportedShipThatIsUnknown(t *testing.T) {
	f := newJulyFixture(t)

	f.database.Exec(t, `DELETE FROM ships WHERE id <> 'coral-empress'`)
	f.refreshCatalog()

	assertEqual(t, []api.Ship{
		{ID: "aurora-bay", Name: "Aurora Bay", ShipClass: "Other", MaxGuests: 4},
		{ID: "coral-empress", Name: "Coral Empress", ShipClass: "Empress", MaxGuests: 3},
		{ID: "ocean-star", Name: "Ocean Star", ShipClass: "Other", MaxGuests: 4},
	}, getJSON[api.ShipList](f, "/ships").Ships)
}
