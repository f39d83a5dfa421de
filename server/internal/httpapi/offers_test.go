package httpapi_test

import (
	"net/http"
	"testing"

	"tierline.app/server/internal/api"
	"tierline.app/server/internal/offerfile/offerfiletest"
)

func TestATierWithoutAListIsAnOfferWithUnknownSailings(t *testing.T) {
	f := newJulyFixture(t)

	assertEqual(t, api.Offer{
		Code: "2607CVIP2", Month: new("2026-07"), Series: new("C"), TierCode: new("VIP2"), MinPoints: new(40000),
		CabinTypes: []string{}, BundleCode: "2607C",
	}, getJSON[api.Offer](f, "/offers/2607cvip2"))
}

func TestAPromotionalOfferFromASpreadsheetIsPartialAndHasNoTier(t *testing.T) {
	f := newFixture(t)
	f.importFiles(newListCSV(offerfiletest.NewRows("26PAS603", 1)))

	assertEqual(t,
		api.Offer{Code: "26PAS603", CabinTypes: []string{"Balcony"}, SailingCount: new(1), BundleCode: "26PAS603", IsPartial: true},
		getJSON[api.Offer](f, "/offers/26PAS603"))
}

func TestAnOfferWithoutAChartIsABundleOfItsOwn(t *testing.T) {
	f := newFixture(t)
	f.importFiles(newListPDF(offerfiletest.NewRows("2608C05", 2)))

	bundle := getJSON[api.OfferBundle](f, "/offer-bundles/"+getJSON[api.Offer](f, "/offers/2608C05").BundleCode)

	if bundle.Chart != nil || len(bundle.Offers) != 1 || len(bundle.Sailings) != 2 {
		t.Errorf("bundle = %+v, expected no chart, 1 offer and 2 sailings", bundle)
	}
}

func TestAnOfferThatItsChartOmitsIsABundleOfItsOwn(t *testing.T) {
	f := newJulyFixture(t)
	f.importFiles(newListPDF(offerfiletest.NewRows("2607C09", 2)))

	assertEqual(t, "2607C09", getJSON[api.Offer](f, "/offers/2607C09").BundleCode)
}

func TestAnOfferJoinsItsChartsBundleWhenTheChartArrives(t *testing.T) {
	f := newFixture(t)
	f.importFiles(newListPDF(offerfiletest.NewRows("2608C05", 2)))

	f.importFiles(newChartPDF("2608C"))

	assertEqual(t, "2608C", getJSON[api.Offer](f, "/offers/2608C05").BundleCode)
}

func TestABundleSendsEachSailingOnce(t *testing.T) {
	f := newJulyFixture(t)

	assertEqual(t, 6, len(getJSON[api.OfferBundle](f, "/offer-bundles/2607C").Sailings))
}

func TestABundleGroupsAnOffersSailingsByReward(t *testing.T) {
	f := newJulyFixture(t)

	rewards := getJSON[api.OfferBundle](f, "/offer-bundles/2607C").Offers[1].Rewards

	assertEqual(t, 3, len(rewards))
	assertEqual(t, api.BundleReward{
		CabinType: "Balcony", CoveredGuestCount: 2, FreePlayUSD: 1500, OnboardCreditUSD: 100,
		OfferTypeText: "Cruise Fare For 2 Guests", SailingIds: []string{oceanStarID, "ocean-star-2026-07-16"},
	}, rewards[0])
}

func TestARemovedOfferIsNoLongerServed(t *testing.T) {
	f := newFixture(t)
	f.importFiles(newListCSV(offerfiletest.NewRows("26PAS603", 1)))

	f.database.Exec(t, `DELETE FROM offers`)
	f.refreshCatalog()

	assertProblem(t, f.get("/sailings/"+oceanStarID), http.StatusNotFound)
}
