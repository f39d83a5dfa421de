package catalog

import (
	"slices"
	"testing"

	"github.com/google/go-cmp/cmp"
)

func assertEqual[T any](t *testing.T, expected, actual T) {
	t.Helper()
	if difference := cmp.Diff(expected, actual); difference != "" {
		t.Errorf("mismatch (-expected +actual):\n%s", difference)
	}
}

func TestParseOfferCodeSplitsMonthSeriesAndTier(t *testing.T) {
	for text, expected := range map[string]OfferCode{
		"2607c05":   {Code: "2607C05", Month: "2026-07", Series: "C", TierCode: "05"},
		"2607A02A":  {Code: "2607A02A", Month: "2026-07", Series: "A", TierCode: "02A"},
		"2612CVIP2": {Code: "2612CVIP2", Month: "2026-12", Series: "C", TierCode: "VIP2"},
		"2607C":     {Code: "2607C", Month: "2026-07", Series: "C"},
		"26PAS603":  {Code: "26PAS603"},
		"2613C05":   {Code: "2613C05"},
	} {
		actual, err := ParseOfferCode(text)
		assertEqual(t, nil, err)
		assertEqual(t, expected, actual)
	}
}

func TestParseOfferCodeRejectsMalformedText(t *testing.T) {
	for _, text := range []string{"", "A1", "2607-C05", "2607CVIP2345"} {
		if _, err := ParseOfferCode(text); err == nil {
			t.Errorf("expected an error for %q", text)
		}
	}
}

func TestChartCodeOmitsTheTier(t *testing.T) {
	for text, expected := range map[string]string{"2607C02A": "2607C", "2607C": "2607C", "26PAS603": ""} {
		code, _ := ParseOfferCode(text)
		assertEqual(t, expected, code.ChartCode())
	}
}

func TestSailingIDIgnoresCaseAccentsAndPunctuation(t *testing.T) {
	assertEqual(t, "etoile-of-the-bay-2026-07-12", FormatSailingID(" Étoile Of The  Bay®", "2026-07-12"))
}

func TestCabinTypesSortBestFirstWithoutDuplicates(t *testing.T) {
	assertEqual(t, []string{CabinGrandSuite, CabinBalcony, CabinInterior, "Loft"},
		SortCabinTypes([]string{"Loft", CabinInterior, CabinBalcony, CabinGrandSuite, CabinBalcony}))
}

func TestRewardsSortByCoveredFaresThenCabin(t *testing.T) {
	expected := []Reward{
		{CoveredGuestCount: 2, CabinType: CabinInterior},
		{CoveredGuestCount: 1, CabinType: CabinBalcony},
		{CoveredGuestCount: 1, CabinType: CabinBalcony, IsGuaranteeCabin: true},
		{CoveredGuestCount: 1, CabinType: CabinInterior},
	}
	actual := slices.Clone(expected)
	slices.Reverse(actual)
	slices.SortFunc(actual, CompareRewards)
	assertEqual(t, expected, actual)
}

func TestVersionSourcesSortByFormatThenMonthThenCode(t *testing.T) {
	expected := []VersionSource{
		{OfferCode: "2607C05", Month: "2026-07"},
		{OfferCode: "2607C03", Month: "2026-07"},
		{OfferCode: "2606C09", Month: "2026-06"},
		{OfferCode: "26PAS603"},
		{OfferCode: "2608C05", Month: "2026-08", IsPartial: true},
	}
	actual := slices.Clone(expected)
	slices.Reverse(actual)
	slices.SortFunc(actual, CompareVersionSources)
	assertEqual(t, expected, actual)
}
